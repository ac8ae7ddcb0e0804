// One day's shows, scrolled to the linked or live one, with the "On air" button over them.
import { findLiveSlot } from '@showcart/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon, Touchable } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useTheme } from '@/context/ThemeContext';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { radius, shadows, sizes, spacing } from '@/theme';
import { SlotList } from './SlotList';
import { useDayAirings } from './useDayAirings';
import { useListAnchor } from './useListAnchor';

const MIN_TALL_SCREEN_HEIGHT = 780;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 25, minimumViewTime: 150 };

function OnAirButton({ onPress }) {
  const { t } = useTranslation('schedule');
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('goToLive')}
      style={[styles.onAirButton, { backgroundColor: colors.onAirBadge }]}
      onPress={onPress}
    >
      <Icon name="radio" size={18} color="onImage" />
      <AppText variant="bodyStrong" color="onImage">
        {t('goToLive')}
      </AppText>
    </Touchable>
  );
}

/** The linked show; else, today, the live or next one; else the first. */
function findAnchorIndex(airings, { linkedSlot, isToday, slotTime }) {
  if (linkedSlot) return airings.findIndex(({ slot }) => slot.id === linkedSlot.id);
  if (!isToday) return 0;
  const pastCount = airings.filter(({ slot }) => slot.endAt <= slotTime).length;
  return Math.min(pastCount, airings.length - 1);
}

/** A tall screen has room for the show before: a viewer often wants what has just ended. */
function useLeadingRowCount() {
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return useIsStackedLayout() || height - top - bottom < MIN_TALL_SCREEN_HEIGHT ? 0 : 1;
}

export function DayList({ selection, emptyState }) {
  const { dayKey, filter, linkedSlot, resetSelection } = selection;
  const { slots, slotTime, todayKey } = useSchedule();
  const airings = useDayAirings(dayKey, filter);
  const isMotionReduced = useReducedMotion();
  const leadingRowCount = useLeadingRowCount();
  const listRef = useRef(null);
  const [viewableIndexes, setViewableIndexes] = useState(null);

  const liveSlot = findLiveSlot(slots, slotTime);
  const liveIndex = airings.findIndex(({ slot }) => slot.id === liveSlot?.id);
  const isLiveSlotVisible = liveIndex !== -1 && (viewableIndexes?.includes(liveIndex) ?? true);
  const anchorIndex = findAnchorIndex(airings, {
    linkedSlot,
    isToday: dayKey === todayKey,
    slotTime,
  });
  const anchorKey = [dayKey, filter, linkedSlot?.id, airings.length === 0].join();
  const anchorProps = useListAnchor(listRef, anchorKey, anchorIndex - leadingRowCount);

  function showLiveSlot() {
    const index = Math.max(0, liveIndex - leadingRowCount);
    if (liveIndex === -1) resetSelection();
    else listRef.current.scrollToIndex({ index, animated: !isMotionReduced });
  }

  return (
    <>
      <SlotList
        ref={listRef}
        airings={airings}
        highlightedSlotId={linkedSlot?.id}
        // FlashList holds a visible key in position, so no key may outlive its day and filter.
        keyExtractor={({ slot }) => `${dayKey}:${filter}:${slot.id}`}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setViewableIndexes(viewableItems.map(({ index }) => index))
        }
        ListEmptyComponent={emptyState}
        {...anchorProps}
      />
      {liveSlot && !isLiveSlotVisible && <OnAirButton onPress={showLiveSlot} />}
    </>
  );
}

const styles = StyleSheet.create({
  onAirButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    boxShadow: shadows.raised,
  },
});
