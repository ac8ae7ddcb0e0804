// My page's three counts: orders, usable coupons and wishes.
import { useNavigation } from '@react-navigation/native';
import { getUserCouponState } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Touchable } from '@/components';
import { useOrders } from '@/hooks/useOrders';
import { useUnexpiredUserCoupons } from '@/hooks/usePromotions';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { useBoundaryTime } from '@/hooks/useTime';
import { useWishes } from '@/hooks/useWishList';
import { spacing } from '@/theme';

/** `count` is undefined while it loads. */
function Tile({ routeName, icon, label, count = '–' }) {
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  const countText = <AppText variant="title">{count}</AppText>;
  return (
    <Touchable
      aria-label={`${label}, ${count}`}
      style={!isStacked && styles.flexible}
      onPress={() => navigation.navigate(routeName)}
    >
      <Card style={[styles.tile, isStacked && styles.row]}>
        <Icon name={icon} size={24} color="primary" />
        {!isStacked && countText}
        <AppText
          variant="caption"
          color="textSecondary"
          align={isStacked ? 'left' : 'center'}
          isFlexible={isStacked}
        >
          {label}
        </AppText>
        {isStacked && countText}
      </Card>
    </Touchable>
  );
}

function useUsableCouponCount() {
  const { data: coupons } = useUnexpiredUserCoupons();
  const now = useBoundaryTime(coupons?.map((coupon) => coupon.validTo) ?? []);
  return coupons?.filter((coupon) => getUserCouponState(coupon, now) === 'owned').length;
}

export function ActivityTiles() {
  const { t } = useTranslation('account', { keyPrefix: 'myPage' });
  const isStacked = useIsStackedLayout();
  // The first page of Orders, so that screen then opens at once.
  const { data: orders, hasNextPage } = useOrders('all');
  const orderCount = hasNextPage ? `${orders.length}+` : orders?.length;
  const couponCount = useUsableCouponCount();
  const wishCount = useWishes().data?.length;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <Tile routeName="Orders" icon="cube-outline" label={t('orders')} count={orderCount} />
      <Tile routeName="MyCoupons" icon="ticket-outline" label={t('coupons')} count={couponCount} />
      <Tile routeName="WishList" icon="heart-outline" label={t('wishList')} count={wishCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  tile: { flexGrow: 1, alignItems: 'center', gap: 0, paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
});
