// One order, live: its timeline, items, delivery, payment and what can still be done with it.
import { useTranslation } from 'react-i18next';
import { GroupLabel, PriceBreakdown, QueryState, Screen } from '@/components';
import { useOrder } from '@/hooks/useOrders';
import { isOwnDocumentMissing } from '@/hooks/useSourceQuery';
import { MissingOrder } from './MissingOrder';
import { OrderActions } from './OrderActions';
import { OrderHelp } from './OrderHelp';
import { OrderItems } from './OrderItems';
import { OrderNotice } from './OrderNotice';
import { OrderPayment } from './OrderPayment';
import { OrderRecipient } from './OrderRecipient';
import { OrderTimeline } from './OrderTimeline';
import { RefundCard } from './RefundCard';
import { ShipmentCard } from './ShipmentCard';

function OrderSections({ order }) {
  const { t } = useTranslation('orders');
  return (
    <>
      <OrderNotice order={order} />
      <OrderTimeline order={order} />
      <RefundCard order={order} />
      {order.shipment && <ShipmentCard shipment={order.shipment} />}
      <GroupLabel title={t('detail.items')} />
      <OrderItems order={order} />
      <GroupLabel title={t(order.isGift ? 'detail.giftRecipient' : 'detail.recipient')} />
      <OrderRecipient order={order} />
      <GroupLabel title={t('detail.payment')} />
      <PriceBreakdown breakdown={order} hasPointsNote={false} />
      <OrderPayment order={order} />
      <OrderHelp order={order} />
    </>
  );
}

export function OrderDetailScreen({ route }) {
  const { t } = useTranslation('orders');
  const query = useOrder(route.params.orderId);

  if (isOwnDocumentMissing(query)) {
    return (
      <Screen title={t('detail.title')}>
        <MissingOrder />
      </Screen>
    );
  }
  return (
    <Screen title={t('detail.title')} footer={query.data && <OrderActions order={query.data} />}>
      <QueryState query={query}>{(order) => <OrderSections order={order} />}</QueryState>
    </Screen>
  );
}
