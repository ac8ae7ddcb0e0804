import { formatNumber } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { AmountRow, AppText, Card, Divider, ListRow, Row } from '@/components';
import { useFormat } from '@/hooks/useFormat';

/** What a refund of `order` gives back: the charge, the points and the coupon. */
export function RefundLines({ order }) {
  const { t } = useTranslation('orders');
  const { formatCard } = useFormat();
  return (
    <>
      {order.total > 0 && (
        <AmountRow
          label={t('refund.toCard', { card: formatCard(order.card) })}
          amount={order.total}
        />
      )}
      {order.pointsUsed > 0 && (
        <Row isSpread role="group" aria-label={t('refund.points')}>
          <AppText color="textSecondary">{t('refund.points')}</AppText>
          <AppText variant="bodyStrong">
            {t('points.amount', { points: formatNumber(order.pointsUsed) })}
          </AppText>
        </Row>
      )}
      {order.couponId && (
        <AppText variant="caption" color="textSecondary">
          {t('refund.coupon')}
        </AppText>
      )}
    </>
  );
}

export function RefundCard({ order }) {
  const { t } = useTranslation('orders');
  if (order.status !== 'cancelled' && !order.refundStatus) return null;
  const isPending = order.refundStatus === 'pending';
  const status = isPending ? 'pending' : 'refunded';
  return (
    <Card>
      <ListRow
        icon={isPending ? 'time' : 'checkmark-circle'}
        tone={isPending ? 'warning' : 'success'}
        title={t(`refund.${status}`)}
        subtitle={order.total > 0 && t(`refund.${status}Message`)}
      />
      <Divider />
      <RefundLines order={order} />
    </Card>
  );
}
