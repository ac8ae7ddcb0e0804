// Proves again that the shopper controls the account, before a PIN reset or a deletion.
import { formatDestination, getSignInDestination } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ErrorNotice } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useCodeSignIn } from '@/hooks/useCodeSignIn';
import { CodeForm } from './CodeForm';
import { ProviderButton } from './ProviderButton';

export function ReSignInForm({ onVerified }) {
  const { t } = useTranslation('auth');
  const destination = getSignInDestination(useSession().user);
  const codeSignIn = useCodeSignIn({ onSignedIn: onVerified });
  const { sentCode, sendAction } = codeSignIn;

  if (sentCode) return <CodeForm codeSignIn={codeSignIn} />;
  return (
    <>
      {destination && (
        <>
          <AppText color="textSecondary">
            {t('reSignIn', { destination: formatDestination(destination) })}
          </AppText>
          <ErrorNotice error={sendAction.error} />
          <Button
            label={t('code.send')}
            isLoading={sendAction.isPending}
            onPress={() => sendAction.run(destination)}
          />
        </>
      )}
      <ProviderButton onSignedIn={onVerified} />
    </>
  );
}
