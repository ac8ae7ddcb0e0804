import { ErrorCode, formatClockTime } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { usePinState } from '@/hooks/usePin';
import { PinPad } from './PinPad';

export function describePinLock(t, { requiresReset, lockedUntil }) {
  if (requiresReset) return t('errors:PIN_LOCKED_requiresReset');
  return t('payment:pin.lockedUntil', { time: formatClockTime(lockedUntil) });
}

export function PinErrorText({ message }) {
  useAnnouncement(message);
  return (
    <AppText
      role="alert"
      aria-live="assertive"
      variant="captionStrong"
      color="error"
      align="center"
    >
      {message}
    </AppText>
  );
}

/** Asks for the existing PIN, and shows the attempts left or the lock. */
export function PinEntry({ error, ...padProps }) {
  const { t } = useTranslation('payment');
  const { formatError } = useFormat();
  const pinState = usePinState();

  function renderStatus() {
    if (pinState.isLocked) return <PinErrorText message={describePinLock(t, pinState)} />;
    // A PIN_LOCKED error outlives its lock.
    if (error && error.code !== ErrorCode.PIN_LOCKED)
      return <PinErrorText message={formatError(error)} />;
    return (
      <AppText variant="caption" color="textSecondary">
        {t('pin.attemptsLeft', { count: pinState.attemptsLeft })}
      </AppText>
    );
  }

  return <PinPad disabled={pinState.isLocked} renderStatus={renderStatus} {...padProps} />;
}
