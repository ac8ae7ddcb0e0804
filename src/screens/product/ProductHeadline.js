// The product's name, rating and unit price, with the countdown while it is on air.
import { findLiveSlot, findSlotOffer } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Countdown, Icon, OnAirBadge, Price, Row } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useFormat } from '@/hooks/useFormat';
import { useProductRating } from '@/hooks/useProductRating';
import { spacing } from '@/theme';

function OnAirRow({ line }) {
  const { slots, slotTime } = useSchedule();
  const liveSlot = findLiveSlot(slots, slotTime);
  if (!liveSlot || !findSlotOffer(liveSlot, line.productId)) return null;
  return (
    <Row isWrapping style={styles.onAir}>
      <OnAirBadge />
      <Countdown
        endAt={liveSlot.endAt}
        textKey={line.livePriceEndAt ? 'product:livePriceEndsIn' : 'time.left'}
        variant="captionStrong"
        color="onAir"
      />
    </Row>
  );
}

export function ProductHeadline({ line }) {
  const { t } = useTranslation('product');
  const { localizeField } = useFormat();
  const { product, option, unitPrice } = line;
  const rating = useProductRating(product.id);
  const basePrice = product.basePrice + (option?.extraPrice ?? 0);
  const discountPercent = Math.floor(((basePrice - unitPrice) * 100) / basePrice);
  const facts = [rating && t('reviewCount', { count: rating.count }), t('freeShipping')];
  return (
    <View style={styles.headline}>
      <OnAirRow line={line} />
      <AppText role="heading" variant="title">
        {localizeField(product, 'name')}
      </AppText>
      <Row gap={spacing.xs}>
        {rating && <Icon name="star" size={14} color="rating" />}
        <AppText variant="caption" color="textSecondary">
          {rating && <AppText variant="captionStrong">{`${rating.average.toFixed(1)} · `}</AppText>}
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </Row>
      <Row isWrapping role="group" aria-label={t('price')}>
        {discountPercent > 0 && (
          <AppText variant="title" color="onAir">
            {discountPercent}%
          </AppText>
        )}
        <Price variant="amount" price={unitPrice} basePrice={basePrice} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  onAir: { marginBottom: spacing.xs },
});
