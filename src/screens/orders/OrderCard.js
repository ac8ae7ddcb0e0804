import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Badge,
  Card,
  ItemRow,
  OrderProgress,
  OrderStatusBadge,
  Row,
  Touchable,
} from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

/** An order in the list, shown by its first item. */
export function OrderCard({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { formatDate, formatWon } = useFormat();
  const [firstItem, ...otherItems] = order.items;
  return (
    <Touchable onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <Card style={styles.card}>
        <Row isWrapping gap={6}>
          <AppText variant="captionStrong" color="textSecondary" style={styles.date}>
            {formatDate(order.createdAt, 'date')}
          </AppText>
          {order.isGift && <Badge icon="gift-outline" label={t('gift')} />}
          {order.refundStatus === 'pending' && <Badge tone="warning" label={t('refund.pending')} />}
          <OrderStatusBadge status={order.status} />
        </Row>
        <ItemRow
          product={firstItem.product}
          option={firstItem.option}
          nameSuffix={otherItems.length > 0 && t('moreItems', { count: otherItems.length })}
          details={[t('quantity', { quantity: firstItem.quantity })]}
          hasChevron
        >
          <AppText variant="button">{formatWon(order.total)}</AppText>
        </ItemRow>
        {order.status !== 'delivered' && <OrderProgress status={order.status} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, date: { flexGrow: 1 } });
