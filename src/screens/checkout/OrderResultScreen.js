// The outcome of a payment: being checked, failed or complete. It follows the order live.
import { useNavigation, useNavigationState } from '@react-navigation/native';
import { encodeLines } from '@showcart/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, QueryState, Row, Screen } from '@/components';
import { useOrderOutcome } from '@/hooks/useOrderOutcome';
import { openTab } from '@/navigation/navigationRef';
import { spacing } from '@/theme';
import { OrderOutcome } from './OrderOutcome';

/** Removes the checkout of `encodedLines`, so Back cannot return to a paid purchase. */
function removePaidCheckout(navigation, encodedLines) {
  const { routes } = navigation.getState();
  const remainingRoutes = routes.filter(
    ({ name, params }) => name !== 'Checkout' || params?.lines !== encodedLines,
  );
  if (remainingRoutes.length === routes.length) return;
  navigation.reset({ index: remainingRoutes.length - 1, routes: remainingRoutes });
}

function ResultActions({ orderId, isSettled, isAcknowledging }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const isCheckoutOpen = useNavigationState(({ routes }) =>
    routes.some((route) => route.name === 'Checkout'),
  );

  if (isSettled && isCheckoutOpen) {
    return (
      <Button
        label={t('result.backToCheckout')}
        isLoading={isAcknowledging}
        onPress={() => navigation.popTo('Checkout', {}, { merge: true })}
      />
    );
  }
  return (
    <Row isWrapping>
      <Button
        variant="outline"
        isFlexible
        label={t('result.viewOrder')}
        onPress={() => navigation.replace('OrderDetail', { orderId })}
      />
      <Button isFlexible label={t('result.backToSchedule')} onPress={() => openTab('Schedule')} />
    </Row>
  );
}

export function OrderResultScreen({ navigation, route }) {
  const { orderId } = route.params;
  const { top } = useSafeAreaInsets();
  const { query, isAcknowledging } = useOrderOutcome(orderId);
  const order = query.data;
  const paidLines = order?.statusTimes.paid ? encodeLines(order.items) : null;

  useEffect(() => {
    if (paidLines) removePaidCheckout(navigation, paidLines);
  }, [navigation, paidLines]);

  return (
    <Screen
      header={<View style={{ height: top + spacing.xl }} />}
      footer={
        <ResultActions
          orderId={orderId}
          isSettled={order !== undefined && order.status !== 'pending'}
          isAcknowledging={isAcknowledging}
        />
      }
    >
      <QueryState query={query}>{() => <OrderOutcome order={order} />}</QueryState>
    </Screen>
  );
}
