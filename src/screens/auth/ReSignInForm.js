// Proves again that the shopper controls the account, before a PIN reset or a deletion.
import { formatDestination, getSignInDestination } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useCodeSignIn } from '@/hooks/useCodeSignIn';
import { CodeForm } from './CodeForm';
import { ProviderButton } from './ProviderButton';
import { ScreenIntro } from './ScreenIntro';

export function ReSignInForm({ title, onVerified }) {
  const { t } = useTranslation('auth');
  const destination = getSignInDestination(useSession().user);
  const codeSignIn = useCodeSignIn({ onSignedIn: onVerified });
  const { sentCode, sendAction } = codeSignIn;
  const canSendCode = destination !== null && !sentCode;

  return (
    <>
      <ScreenIntro
        icon="shield-checkmark"
        title={title ?? t('reSignIn.title')}
        message={
          canSendCode && t('reSignIn.message', { destination: formatDestination(destination) })
        }
      />
      {canSendCode && (
        <>
          <ErrorNotice error={sendAction.error} />
          <Button
            label={t('code.send')}
            isLoading={sendAction.isPending}
            onPress={() => sendAction.run(destination)}
          />
        </>
      )}
      {sentCode ? <CodeForm codeSignIn={codeSignIn} /> : <ProviderButton onSignedIn={onVerified} />}
    </>
  );
}
