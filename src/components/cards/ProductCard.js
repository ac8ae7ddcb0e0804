import { useNavigation } from '@react-navigation/native';
import {
  calculateUnitPrice,
  findNextAiring,
  formatClockTime,
  getSlotState,
} from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSchedule } from '@/context/ScheduleContext';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../text/AppText';
import { Price } from '../text/Price';
import { Badge } from './Badge';
import { OnAirBadge } from './OnAirBadge';
import { ProductImage } from './ProductImage';

function AvailabilityBadge({ product }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const { slots, slotTime, todayKey } = useSchedule();
  if (product.status !== 'onSale')
    return <Badge tone="onImage" label={t(`productStatus.${product.status}`)} />;

  const airing = findNextAiring(slots, product.id, slotTime);
  if (!airing) return null;
  if (getSlotState(airing, slotTime) === 'live') return <OnAirBadge />;
  const label = `${formatRelativeDay(airing.startAt, todayKey)} ${formatClockTime(airing.startAt)}`;
  return <Badge tone="onImage" icon="tv-outline" label={label} />;
}

/**
 * A product or its summary in a rail or grid, with its current price and next airing.
 * `cornerControl` is drawn over the photo, outside the card's own button.
 */
export function ProductCard({ product, caption, cornerControl, style }) {
  const navigation = useNavigation();
  const { localizeField } = useFormat();
  const { slots, slotTime } = useSchedule();
  return (
    <View style={style}>
      <Touchable onPress={() => navigation.push('Product', { productId: product.id })}>
        <ProductImage uri={product.images[0]} style={styles.image} />
        <AppText variant="bodyStrong" numberOfLines={2}>
          {localizeField(product, 'name')}
        </AppText>
        <Price
          variant="button"
          price={calculateUnitPrice({ product, slots, now: slotTime })}
          basePrice={product.basePrice}
        />
        {Boolean(caption) && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
        <View style={styles.badge}>
          <AvailabilityBadge product={product} />
        </View>
      </Touchable>
      {cornerControl && <View style={styles.corner}>{cornerControl}</View>}
    </View>
  );
}

const IMAGE_ASPECT_RATIO = 1.12;

const styles = StyleSheet.create({
  image: {
    width: '100%',
    aspectRatio: IMAGE_ASPECT_RATIO,
    marginBottom: spacing.sm,
    borderRadius: 16,
  },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: 0,
    alignItems: 'flex-start',
  },
  corner: {
    position: 'absolute',
    width: '100%',
    aspectRatio: IMAGE_ASPECT_RATIO,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
