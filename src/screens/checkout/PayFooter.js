// The Pay button. Where it is disabled, the reason and a way forward stand above it.
import { useNavigation } from '@react-navigation/native';
import {
  formatNumber,
  getStockId,
  isBelowMinimumCharge,
  suggestPointsAdjustment,
} from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { useSession } from '@/context/SessionContext';
import { useCartItems } from '@/hooks/useCart';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePinState } from '@/hooks/usePin';
import { describePinLock } from '../payment/PinEntry';

/** True once a line of a cart purchase has left the cart, as when another device paid for it. */
function useIsCartChanged({ mode, lines }) {
  const { data: cartItems } = useCartItems();
  if (mode !== 'cart' || !cartItems) return false;
  const quantities = new Map(
    cartItems.map((item) => [getStockId(item.productId, item.optionId), item.quantity]),
  );
  return lines.some((line) => line.quantity > (quantities.get(line.stockId) ?? 0));
}

/** Returns `{ message, action? }` for the first thing that prevents paying, or null. */
function usePayBlocker({ mode, lines, quote, updateChoices }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const { openOrderId } = useSession().user;
  const pinState = usePinState();
  const isOnline = useIsOnline();
  const isCartChanged = useIsCartChanged({ mode, lines });

  if (!isOnline) return { message: t('blocked.offline') };
  if (openOrderId) {
    const onPress = () => navigation.navigate('OrderResult', { orderId: openOrderId });
    return { message: t('errors:ORDER_PENDING'), action: { label: t('result.view'), onPress } };
  }
  if (isCartChanged) {
    return {
      message: t('blocked.cartChanged'),
      action: { label: t('cart:viewCart'), onPress: navigation.goBack },
    };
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
