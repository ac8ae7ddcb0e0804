import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice } from '@/components';
import { useProviderSignIn } from '@/hooks/useProviderSignIn';

/** Renders nothing where the shop, or the signed-in account, has no identity provider. */
export function ProviderButton({ onSignedIn }) {
  const { t } = useTranslation('auth');
  const { providerName, signInAction } = useProviderSignIn({ onSignedIn });
  const refusalReason = signInAction.error?.details.reason;
  if (!providerName) return null;
  return (
    <>
      <Button
        variant="outline"
        label={t('continueWith', { providerName })}
        isLoading={signInAction.isPending}
        onPress={signInAction.run}
      />
      {refusalReason ? (
        <Notice tone="error" message={t(`providerRefusal.${refusalReason}`)} />
      ) : (
        <ErrorNotice error={signInAction.error} />
      )}
    </>
  );
}
