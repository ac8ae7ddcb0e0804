// The second step of a code sign-in. The sixth digit submits it.
import {
  ErrorCode,
  formatDestination,
  SECOND_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Countdown, ErrorNotice, Notice } from '@/components';
import { useClockValue } from '@/context/ClockContext';
import { sizes } from '@/theme';
import { CodeField } from './CodeField';

const RESEND_DELAY_MS = 20 * SECOND_MS;

/** `codeSignIn` is the result of useCodeSignIn. */
export function CodeForm({ codeSignIn: { sentCode, code, changeCode, sendAction, verifyAction } }) {
  const { t } = useTranslation('auth');
  const { destination, sentAt } = sentCode;
  const expiresAt = sentAt + SIGN_IN_CODE_LIFETIME_MS;
  const resendAt = sentAt + RESEND_DELAY_MS;
  const error = sendAction.error ?? verifyAction.error;
  const hasTimedOut = useClockValue((now) => now >= expiresAt);
  const isExpired = hasTimedOut || verifyAction.error?.code === ErrorCode.CODE_EXPIRED;
  const canResend = useClockValue((now) => now >= resendAt) || isExpired;

  return (
    <>
      <AppText color="textSecondary" align="center">
        {t('code.sentTo', { destination: formatDestination(destination) })}
      </AppText>
      <CodeField value={code} onChange={changeCode} />
      {!isExpired && (
        <Countdown endAt={expiresAt} variant="caption" color="textSecondary" align="center" />
      )}
      {hasTimedOut && !error && <Notice tone="warning" message={t('errors:CODE_EXPIRED')} />}
      <ErrorNotice error={error} />
      <Button
        label={t('code.confirm')}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verifyAction.isPending}
        onPress={() => verifyAction.run(code)}
      />
      <View style={styles.resend}>
        {canResend ? (
          <Button
            variant="tinted"
            label={t('code.resend')}
            isLoading={sendAction.isPending}
            onPress={() => sendAction.run(destination)}
          />
        ) : (
          <Countdown
            endAt={resendAt}
            textKey="auth:code.resendIn"
            color="textSecondary"
            align="center"
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  resend: { minHeight: sizes.mainButton, justifyContent: 'center' },
});
