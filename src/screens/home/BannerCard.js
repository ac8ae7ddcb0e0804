import { formatClockTime, getSlotState, HOUR_MS } from '@showcart/domain';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Countdown, ProductImage, Row } from '@/components';
import { useClockValue } from '@/context/ClockContext';
import { useSchedule } from '@/context/ScheduleContext';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { OfferArea, OfferFooter, useOpenProduct } from '@/screens/schedule/Offer';
import { RemindButton } from '@/screens/schedule/RemindButton';
import { SlotBadge } from '@/screens/schedule/SlotBadge';
import { SlotProgress } from '@/screens/schedule/SlotProgress';
import { WatchButton } from '@/screens/schedule/WatchButton';
import { radius, spacing } from '@/theme';

export const SWIPE_THRESHOLD = 10;

/** Press handlers that ignore a swipe, which ends on the card because the card moves with it. */
function useTapHandlers(onTap) {
  const pressRef = useRef({ startX: 0, endX: 0 });
  return {
    onPressIn({ nativeEvent: { pageX } }) {
      pressRef.current = { startX: pageX, endX: pageX };
    },
    onPressOut({ nativeEvent: { pageX } }) {
      pressRef.current.endX = pageX;
    },
    onPress() {
      const { startX, endX } = pressRef.current;
      const isSwipe = Math.abs(endX - startX) > SWIPE_THRESHOLD;
      if (!isSwipe) onTap();
    },
  };
}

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
  const tapHandlers = useTapHandlers(useOpenProduct(product));
  const tabIndex = isCurrent ? 0 : -1;
  return (
    <OfferArea
      product={product}
      label={name}
      style={[styles.card, { backgroundColor: colors.card }]}
      {...tapHandlers}
    >
      <View style={styles.photo}>
        <ProductImage uri={product.images[0]} style={StyleSheet.absoluteFill} draggable={false} />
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
