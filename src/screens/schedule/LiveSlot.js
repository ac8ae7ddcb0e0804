import { formatTimeRange } from '@showcart/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Countdown, OnAirBadge, ProductImage, Row } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { radius, spacing } from '@/theme';
import { OfferArea, OfferFooter } from './Offer';
import { ShareSlotButton } from './ShareButton';
import { SlotProgress } from './SlotProgress';
import { WatchButton } from './WatchButton';

/** The slot on air, large, with its progress and time left. */
export function LiveSlot({ slot, product, label }) {
  const { localizeField } = useFormat();
  return (
    <OfferArea product={product} label={label}>
      <View style={styles.photo}>
        <ProductImage uri={product.images[0]} style={StyleSheet.absoluteFill} />
        <OnAirBadge />
        <Row gap={6} style={styles.photoButtons}>
          <WatchButton slot={slot} isOnImage />
          <ShareSlotButton slot={slot} product={product} color="onImage" background="imageScrim" />
        </Row>
      </View>
      <View style={styles.details}>
        <Row isSpread isWrapping>
          <AppText variant="bodyStrong">{formatTimeRange(slot)}</AppText>
          <Countdown endAt={slot.endAt} variant="bodyStrong" color="onAir" />
        </Row>
        <SlotProgress slot={slot} style={styles.progress} />
        <AppText variant="bodyStrong">{localizeField(product, 'name')}</AppText>
        <OfferFooter slot={slot} product={product} isProminent />
      </View>
    </OfferArea>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    alignContent: 'space-between',
    padding: spacing.md,
  },
  photoButtons: { marginLeft: 'auto' },
  details: { padding: spacing.md },
  progress: { marginTop: 6, marginBottom: spacing.md, borderRadius: radius.round },
});
