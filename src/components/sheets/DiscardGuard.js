import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before Back while `form` has unsaved text. With `onBack`, Back calls it and the screen stays. */
export function DiscardGuard({ form, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const hasUnsavedText = form.dirty && !form.isSubmitting;
  usePreventRemove(hasUnsavedText || Boolean(onBack), ({ data }) => {
    if (hasUnsavedText) setBlockedAction(data.action);
    else onBack();
  });

  // On iOS, presenting a modal while a back swipe is being reverted can freeze the screen.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasUnsavedText });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, hasUnsavedText]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={onBack ?? (() => navigation.dispatch(blockedAction))}
      onClose={() => setBlockedAction(null)}
    />
  );
}
