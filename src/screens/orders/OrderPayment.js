import { formatNumber, FULFILMENT_STATUSES } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow } from '@/components';
import { useFormat } from '@/hooks/useFormat';

/** How the order was paid, and the points that it earns. */
export function OrderPayment({ order }) {
  const { t } = useTranslation('orders');
  const { formatCard } = useFormat();
  const { instalmentMonths: months } = order;
  const isDelivered = order.status === 'delivered';
  const hasPoints = order.pointsEarned > 0 && FULFILMENT_STATUSES.includes(order.status);
  return (
    <Card isList>
      {order.total > 0 ? (
        <ListRow
          icon="card-outline"
          title={formatCard(order.card)}
          subtitle={months > 0 ? t('detail.instalments', { months }) : t('detail.singlePayment')}
        />
      ) : (
        <ListRow icon="pricetag-outline" title={t('detail.noCharge')} />
      )}
      {hasPoints && (
        <ListRow
          icon="sparkles"
          title={t('points.amount', { points: formatNumber(order.pointsEarned) })}
          subtitle={t(isDelivered ? 'points.credited' : 'points.creditedOnDelivery')}
          detail={!isDelivered && <Badge tone="warning" label={t('points.pendingBadge')} />}
        />
      )}
    </Card>
  );
}
