import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../cards/Notice';
import { AppText } from '../text/AppText';
import { Sheet } from './Sheet';

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isPending,
  error,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      <ErrorNotice error={error} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button variant="plain" label={cancelLabel ?? t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
