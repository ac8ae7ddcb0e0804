// Showing a payment's outcome, and recording that the shopper has seen it.
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { useSession } from '@/context/SessionContext';
import { navigationRef } from '@/navigation/navigationRef';
import { getOrderSource } from '@/services/orders';
import { acknowledgeOrder } from '@/services/payments';
import { showToast } from '@/services/toast';
import { useAction } from './useAction';
import { useIsOnline } from './useIsOnline';
import { useLiveQuery } from './useSourceQuery';

function isSettled(order) {
  return Boolean(order) && order.status !== 'pending';
}

/** The live order. Its final outcome is acknowledged once it is on screen. */
export function useOrderOutcome(orderId) {
  const { backend } = useAdapters();
  const query = useLiveQuery(getOrderSource(orderId));
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const shouldAcknowledge = useIsOnline() && isFocused && isAppActive && isSettled(query.data);
  // A failure needs no message: the order stays open and its outcome is shown again.
  const acknowledgement = useAction(() => acknowledgeOrder(backend, orderId), {
    isErrorInline: true,
  });
  const startAcknowledgement = useEffectEvent(() => acknowledgement.run());

  useEffect(() => {
    if (shouldAcknowledge) startAcknowledgement();
  }, [shouldAcknowledge, orderId]);

  return { query, isAcknowledging: acknowledgement.isPending };
}

/**
 * Opens the result of an order that the shopper has not seen: at start, at sign-in, and when a
 * payment's response is lost. If they leave while it is pending, a toast announces its outcome.
 */
export function useOpenOrderWatcher() {
  const { t } = useTranslation('checkout');
  const orderId = useSession().user?.openOrderId ?? null;
  const hasOutcome = isSettled(useLiveQuery(orderId && getOrderSource(orderId)).data);

  const announceOutcome = useEffectEvent(() => {
    if (navigationRef.getCurrentRoute().name === 'OrderResult') return;
    const onPress = () => navigationRef.navigate('OrderResult', { orderId });
    showToast(t('result.ready'), { action: { label: t('result.view'), onPress } });
  });

  useEffect(() => {
    if (orderId) navigationRef.navigate('OrderResult', { orderId });
  }, [orderId]);

  useEffect(() => {
    if (hasOutcome) announceOutcome();
  }, [hasOutcome]);
}
