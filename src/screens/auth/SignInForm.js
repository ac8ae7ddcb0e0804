// Sign-in and sign-up, which are the same steps: a destination, then the code sent to it.
import { usePreventRemove } from '@react-navigation/native';
import {
  emailSignInSchema,
  isEmailDestination,
  PURGE_DELAY_DAYS,
  requestSignInCodeSchema,
} from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, FormField, Notice } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useBiometricSignIn } from '@/hooks/useBiometricSignIn';
import { useCodeSignIn } from '@/hooks/useCodeSignIn';
import { useForm } from '@/hooks/useForm';
import { useServerStatus } from '@/hooks/useServerStatus';
import { CodeForm } from './CodeForm';
import { LegalLinks } from './LegalLinks';
import { ProviderButton } from './ProviderButton';
import { ScreenIntro } from './ScreenIntro';

const NOTICE_TONES = new Map([
  ['deleted', 'primary'],
  ['expired', 'warning'],
  ['biometricsChanged', 'warning'],
  ['biometricsFailed', 'warning'],
  ['biometricsLockedOut', 'warning'],
]);

export function SignInForm({ initialNotice }) {
  const { t } = useTranslation('auth');
  const { isLocked, userId } = useSession();
  // Until the server has answered, a number is accepted and the server decides.
  const isSmsEnabled = useServerStatus().data?.isSmsEnabled;
  const [notice, setNotice] = useState(initialNotice);
  const biometricAction = useBiometricSignIn(setNotice);
  const codeSignIn = useCodeSignIn();
  const { sentCode, sendAction, verifyAction, discardCode } = codeSignIn;
  const form = useForm({
    schema: isSmsEnabled === false ? emailSignInSchema : requestSignInCodeSchema,
    initialValues: { destination: '' },
    onSubmit: ({ destination }) => sendAction.run(destination),
  });
  const textOptions = { context: isSmsEnabled ? 'sms' : undefined };

  // Back from the code returns to the destination, and keeps the purchase that asked for sign-in.
  usePreventRemove(sentCode !== null && !verifyAction.isPending && !userId, discardCode);

  if (sentCode) {
    return (
      <>
        <ScreenIntro
          icon={isEmailDestination(sentCode.destination) ? 'mail-unread' : 'chatbubble-ellipses'}
          title={t('code.title')}
        />
        <CodeForm codeSignIn={codeSignIn} />
        <Button variant="plain" label={t('code.changeDestination')} onPress={discardCode} />
      </>
    );
  }

  return (
    <>
      {NOTICE_TONES.has(notice) && (
        <Notice
          tone={NOTICE_TONES.get(notice)}
          message={t(`notice.${notice}`, { days: PURGE_DELAY_DAYS })}
        />
      )}
      <ScreenIntro title={t('welcome')} message={t('intro')} />
      {isLocked && (
        <Button
          variant="tinted"
          icon="finger-print"
          label={t('biometric.signIn')}
          isLoading={biometricAction.isPending}
          onPress={biometricAction.run}
        />
      )}
      <FormField
        form={form}
        name="destination"
        label={t('destination.label', textOptions)}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <ErrorNotice error={sendAction.error} />
      <Button label={t('code.send')} isLoading={sendAction.isPending} onPress={form.submitForm} />
      <ProviderButton />
      <LegalLinks />
    </>
  );
}
