import { formatClockTime, getSlotState, HOUR_MS } from '@showcart/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Countdown, ProductImage, Row } from '@/components';
import { useClockValue } from '@/context/ClockContext';
import { useSchedule } from '@/context/ScheduleContext';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { OfferArea, OfferFooter } from '@/screens/schedule/Offer';
import { RemindButton } from '@/screens/schedule/RemindButton';
import { SlotBadge } from '@/screens/schedule/SlotBadge';
import { SlotProgress } from '@/screens/schedule/SlotProgress';
import { WatchButton } from '@/screens/schedule/WatchButton';
import { radius, spacing } from '@/theme';

/** The time left while live, a countdown within an hour of the start, else the day and time. */
function TimeBadge({ slot, isLive }) {
  const { formatRelativeDay } = useFormat();
  const { todayKey } = useSchedule();
  const hasCountdown = useClockValue((now) => slot.startAt - now < HOUR_MS);
  if (!hasCountdown) {
    const label = `${formatRelativeDay(slot.startAt, todayKey)} ${formatClockTime(slot.startAt)}`;
    return <Badge tone="onImage" icon="tv-outline" label={label} />;
  }
  const countdownProps = isLive
    ? { endAt: slot.endAt }
    : { endAt: slot.startAt, textKey: 'home:banner.startsIn' };
  return (
    <Badge tone="onImage" icon="time-outline">
      <Countdown variant="badge" color="onImage" {...countdownProps} />
    </Badge>
  );
}

/** The photo takes the height that the details leave. Only the current card takes keyboard focus. */
export function BannerCard({ slot, isCurrent, onDetailsLayout }) {
  const { colors } = useTheme();
  const { localizeField } = useFormat();
  const { productsById, slotTime } = useSchedule();
  const product = productsById.get(slot.productId);
  const name = localizeField(product, 'name');
  const isLive = getSlotState(slot, slotTime) === 'live';
  const tabIndex = isCurrent ? 0 : -1;
  return (
    <OfferArea
      product={product}
      label={name}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <View style={styles.photo}>
        <ProductImage uri={product.images[0]} style={StyleSheet.absoluteFill} />
        <Row isSpread isWrapping>
          <SlotBadge slot={slot} />
          <TimeBadge slot={slot} isLive={isLive} />
        </Row>
        <Row style={styles.watch}>
          <WatchButton slot={slot} isOnImage tabIndex={tabIndex} />
        </Row>
      </View>
      {isLive && <SlotProgress slot={slot} />}
      <View style={styles.details} onLayout={onDetailsLayout}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <OfferFooter slot={slot} product={product} isProminent tabIndex={tabIndex}>
          <RemindButton slot={slot} tabIndex={tabIndex} />
        </OfferFooter>
      </View>
    </OfferArea>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  photo: { flex: 1, justifyContent: 'space-between', padding: spacing.md },
  watch: { justifyContent: 'flex-end' },
  details: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
