// The shows as swipeable cards. It never advances by itself, so the live price stays in view.
import { formatClockTime, getDayKey } from '@showcart/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText, Icon, Row, Touchable } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { radius, sizes, spacing } from '@/theme';
import { BannerCard, SWIPE_THRESHOLD } from './BannerCard';

export const BANNER_PHOTO_HEIGHT = 180;
const MIN_DETAILS_HEIGHT = 93;
// An ordinary flick then travels one card.
const SNAP_MOMENTUM_SECONDS = 0.25;

/** Leaves vertical drags to the page. */
function configurePanGesture(gesture) {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
  gesture.config.touchAction = 'pan-y';
}

function PageDots({ slots, currentIndex }) {
  const { colors } = useTheme();
  return (
    <Row gap={spacing.xs}>
      {slots.map((slot, index) => (
        <View
          key={slot.id}
          style={[
            styles.dot,
            { backgroundColor: colors.onGradient },
            index === currentIndex && styles.currentDot,
          ]}
        />
      ))}
    </Row>
  );
}

/** Names the following show and turns to it: the alternative to a swipe. */
function NextPageButton({ slots, currentIndex, onSelect }) {
  const { t } = useTranslation('home');
  const { formatRelativeDay, localizeField } = useFormat();
  const { productsById, todayKey } = useSchedule();
  const nextIndex = (currentIndex + 1) % slots.length;
  const nextSlot = slots[nextIndex];
  const nextKey =
    getDayKey(nextSlot.startAt) === todayKey ? 'banner.next' : 'banner.nextOnLaterDay';
  const label = t(nextIndex === 0 ? 'banner.first' : nextKey, {
    day: formatRelativeDay(nextSlot.startAt, todayKey),
    time: formatClockTime(nextSlot.startAt),
    name: localizeField(productsById.get(nextSlot.productId), 'name'),
  });
  return (
    <Touchable style={styles.nextButton} onPress={() => onSelect(nextIndex)}>
      <PageDots slots={slots} currentIndex={currentIndex} />
      <AppText
        variant="captionStrong"
        color="onGradient"
        align="right"
        numberOfLines={2}
        isFlexible
      >
        {label}
      </AppText>
      <Icon
        name={nextIndex === 0 ? 'return-up-back' : 'chevron-forward'}
        size={16}
        color="onGradient"
      />
    </Touchable>
  );
}

export function BannerCarousel({ slots }) {
  const carouselRef = useRef(null);
  // The screen's width serves until the first layout, so the first frame has the banner.
  const [width, setWidth] = useState(useSafeAreaFrame().width);
  const [currentIndex, setCurrentIndex] = useState(0);
  const [detailsHeightsBySlotId, setDetailsHeightsBySlotId] = useState({});
  // The carousel needs a fixed height, and the details' depends on the names and the text size.
  const detailsHeight = Math.max(MIN_DETAILS_HEIGHT, ...Object.values(detailsHeightsBySlotId));

  function renderCard({ item: slot, index }) {
    return (
      <BannerCard
        slot={slot}
        isCurrent={index === currentIndex}
        onDetailsLayout={({ nativeEvent: { layout } }) =>
          setDetailsHeightsBySlotId((previous) => ({ ...previous, [slot.id]: layout.height }))
        }
      />
    );
  }

  return (
    <View
      style={slots.length === 1 && styles.singleCard}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
    >
      <Carousel
        ref={carouselRef}
        data={slots}
        renderItem={renderCard}
        keyExtractor={(slot) => slot.id}
        loop={false}
        // "page" springs back from a slow drag, however far it went.
        snapMode="nearest"
        snapMomentum={SNAP_MOMENTUM_SECONDS}
        style={{ width, height: BANNER_PHOTO_HEIGHT + detailsHeight }}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setCurrentIndex}
      />
      {slots.length > 1 && (
        <NextPageButton
          slots={slots}
          currentIndex={currentIndex}
          onSelect={(index) => carouselRef.current.scrollTo({ index, animated: true })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  singleCard: { marginBottom: spacing.lg },
  nextButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round, opacity: 0.5 },
  currentDot: { width: 18, opacity: 1 },
});
