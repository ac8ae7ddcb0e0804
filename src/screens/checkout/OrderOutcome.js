// The content of the order result screen.
import { formatNumber } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Badge,
  Card,
  IconTile,
  ItemRow,
  ListRow,
  OrderProgress,
  OrderStatusBadge,
  Row,
} from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { radius, spacing } from '@/theme';
import { NextShowCard } from '../recommendations/NextShowCard';

const POINTS_PENDING_STATUSES = ['paid', 'preparing', 'shipped'];

function useOutcomeSummary(order) {
  const { t } = useTranslation('checkout');
  const { formatCard, formatWon } = useFormat();
  switch (order.status) {
    case 'pending':
      return {
        icon: 'hourglass',
        tone: 'warning',
        title: t('result.pendingTitle'),
        message: t('result.pendingMessage'),
      };
    case 'failed': {
      const reason = t(`result.failure.${order.failure.code}`, {
        context: order.failure.details?.reason,
      });
      return {
        icon: 'close-circle',
        tone: 'error',
        title: t('result.failedTitle'),
        message: `${reason} ${t(order.refundStatus ? 'result.lateApproval' : 'result.notCharged')}`,
      };
    }
    case 'cancelled':
      return {
        icon: 'arrow-undo-circle',
        tone: 'warning',
        title: t('result.cancelledTitle'),
        message: t('result.cancelledMessage'),
      };
    default: {
      const messageKey = order.total === 0 ? 'result.paidWithoutCard' : 'result.paidWithCard';
      const message = t(messageKey, {
        amount: formatWon(order.total),
        card: formatCard(order.card),
      });
      return { icon: 'checkmark-circle', tone: 'success', title: t('result.paidTitle'), message };
    }
  }
}

export function OrderOutcome({ order }) {
  const { t } = useTranslation('checkout');
  const { colors } = useTheme();
  const { icon, tone, title, message } = useOutcomeSummary(order);
  const hasPendingPoints = POINTS_PENDING_STATUSES.includes(order.status) && order.pointsEarned > 0;
  return (
    <>
      <Card style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={88} isRound />
        <AppText role="heading" aria-live="polite" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
        <View style={[styles.reference, { backgroundColor: colors.primaryTint }]}>
          <AppText variant="caption" color="textSecondary">
            {t('result.orderNumber')}
          </AppText>
          <AppText variant="section" color="primary" align="center" selectable>
            {order.orderNumber}
          </AppText>
        </View>
      </Card>
      <Card style={styles.items}>
        <Row isSpread isWrapping>
          <AppText variant="captionStrong" color="textSecondary">
            {t(order.isGift ? 'gift.for' : 'result.recipient', { name: order.recipient.name })}
          </AppText>
          <OrderStatusBadge status={order.status} />
        </Row>
        {order.items.map((item) => (
          <ItemRow
            key={`${item.productId}.${item.optionId}`}
            product={item.product}
            option={item.option}
            details={[t('quantity', { quantity: item.quantity })]}
            imageSize={60}
          />
        ))}
        <OrderProgress status={order.status} />
      </Card>
      {hasPendingPoints && (
        <Card isList>
          <ListRow
            icon="sparkles"
            title={t('points.amount', { points: formatNumber(order.pointsEarned) })}
            subtitle={t('result.pointsHint')}
            detail={<Badge tone="warning" label={t('result.pointsPending')} />}
          />
        </Card>
      )}
      {order.status === 'paid' && <NextShowCard />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', padding: spacing.lg, paddingTop: spacing.xl },
  reference: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.button,
  },
  items: { gap: spacing.md },
});
