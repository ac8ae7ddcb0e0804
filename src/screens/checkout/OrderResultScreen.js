// The outcome of a payment: being checked, failed or complete. It follows the order live.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, QueryState, Row, Screen } from '@/components';
import { useOrderOutcome } from '@/hooks/useOrderOutcome';
import { openTab } from '@/navigation/navigationRef';
import { spacing } from '@/theme';
import { OrderOutcome } from './OrderOutcome';

/** Leaves only the tabs beneath this screen, so Back cannot return to a paid checkout. */
function removePurchaseRoutes(navigation, resultRouteKey) {
  const { routes } = navigation.getState();
  const resultIndex = routes.findIndex((route) => route.key === resultRouteKey);
  if (resultIndex <= 1) return;
  const remainingRoutes = [routes[0], ...routes.slice(resultIndex)];
  navigation.reset({ index: remainingRoutes.length - 1, routes: remainingRoutes });
}

function ResultActions({ orderId, hasFailed, isAcknowledging }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const isCheckoutOpen = navigation.getState().routes.some((route) => route.name === 'Checkout');

  if (hasFailed && isCheckoutOpen) {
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
  const wasPaid = Boolean(query.data?.statusTimes.paid);

  useEffect(() => {
    if (wasPaid) removePurchaseRoutes(navigation, route.key);
  }, [navigation, route.key, wasPaid]);

  return (
    <Screen
      header={<View style={{ height: top + spacing.xl }} />}
      footer={
        <ResultActions
          orderId={orderId}
          hasFailed={query.data?.status === 'failed'}
          isAcknowledging={isAcknowledging}
        />
      }
    >
      <QueryState query={query}>{(order) => <OrderOutcome order={order} />}</QueryState>
    </Screen>
  );
}
