// The Pay button. Where it is disabled, the reason and a way forward stand above it.
import { useNavigation } from '@react-navigation/native';
import { formatNumber, isBelowMinimumCharge, suggestPointsAdjustment } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePinState } from '@/hooks/usePin';
import { describePinLock } from '../payment/PinEntry';

/** Returns `{ message, action? }` for the first thing that prevents paying, or null. */
function usePayBlocker({ lines, quote, updateChoices }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const { openOrderId } = useSession().user;
  const pinState = usePinState();
  const isOnline = useIsOnline();

  if (!isOnline) return { message: t('blocked.offline') };
  if (openOrderId) {
    const onPress = () => navigation.navigate('OrderResult', { orderId: openOrderId });
    return { message: t('errors:ORDER_PENDING'), action: { label: t('result.view'), onPress } };
  }
  if (lines.some((line) => !line.isAvailable)) {
    return {
      message: t('blocked.unavailable'),
      action: { label: t('changeItems'), onPress: navigation.goBack },
    };
  }
  if (pinState.isLocked) {
    const onPress = () => navigation.navigate('Pin', { mode: 'reset' });
    return {
      message: describePinLock(t, pinState),
      action: { label: t('payment:pin.reset'), onPress },
    };
  }
  if (isBelowMinimumCharge(quote.breakdown.total)) {
    const message = t('errors:AMOUNT_TOO_SMALL');
    const points = suggestPointsAdjustment(quote.breakdown);
    if (points === null) return { message };
    return {
      message,
      action: {
        label: t('points.adjust', { points: formatNumber(points) }),
        onPress: () => updateChoices({ points }),
      },
    };
  }
  return null;
}

export function PayFooter({ checkout, onPay }) {
  const { t } = useTranslation('checkout');
  const { formatWon } = useFormat();
  const blocker = usePayBlocker(checkout);
  return (
    <>
      {blocker && <Notice tone="warning" {...blocker} />}
      <Button
        icon="lock-closed"
        label={t('pay', { amount: formatWon(checkout.quote.breakdown.total) })}
        disabled={blocker !== null}
        onPress={onPay}
      />
    </>
  );
}
