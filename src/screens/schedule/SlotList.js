// A recycling list of shows, so that a day of any length costs one screen of rows.
import { FlashList } from '@shopify/flash-list';
import { formatTimeRange, getDayKey, getSlotState } from '@showcart/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, GroupLabel, Icon, Row } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useFormat } from '@/hooks/useFormat';
import { useRecommendedIds } from '@/hooks/useRecommendedIds';
import { sizes, spacing } from '@/theme';
import { SlotCard } from './SlotCard';

// Clears the floating "On air" button.
const BOTTOM_PADDING = sizes.touchTarget + spacing.xl;
// About a row and a half beyond each edge. A day switch renders all of these again.
const DRAW_DISTANCE = 200;

function GapRow({ gap }) {
  const { t } = useTranslation('schedule');
  return (
    <Row style={styles.gap}>
      <Icon name="moon-outline" size={16} color="textSecondary" />
      <AppText variant="captionStrong" color="textSecondary">
        {t('gap', { timeRange: formatTimeRange(gap) })}
      </AppText>
    </Row>
  );
}

function isFirstOfDay(airings, index) {
  return (
    index === 0 ||
    getDayKey(airings[index - 1].slot.startAt) !== getDayKey(airings[index].slot.startAt)
  );
}

/** `airings` is `[{ slot, productId, precedingGap? }]`. Other props go to FlashList. */
export function SlotList({ airings, hasDayLabels, highlightedSlotId, ...listProps }) {
  const { formatRelativeDay } = useFormat();
  const { slotTime, todayKey } = useSchedule();
  const recommendedIds = useRecommendedIds();
  const bottomInset = useBottomInset();
  const [isExpandedBySlotId, setIsExpandedBySlotId] = useState({});
  const toggleCompanions = useCallback(
    (slotId) => setIsExpandedBySlotId((previous) => ({ ...previous, [slotId]: !previous[slotId] })),
    [],
  );

  function renderAiring({ item: { slot, productId, precedingGap }, index }) {
    return (
      <View style={styles.item}>
        {hasDayLabels && isFirstOfDay(airings, index) && (
          <GroupLabel title={formatRelativeDay(slot.startAt, todayKey)} />
        )}
        {precedingGap && <GapRow gap={precedingGap} />}
        <SlotCard
          slot={slot}
          productId={productId}
          isRecommended={recommendedIds.has(productId)}
          isHighlighted={slot.id === highlightedSlotId}
          isExpanded={isExpandedBySlotId[slot.id] === true}
          onToggle={toggleCompanions}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={airings}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderAiring}
      keyExtractor={({ slot }) => slot.id}
      getItemType={({ slot }) => (getSlotState(slot, slotTime) === 'live' ? 'live' : 'row')}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: BOTTOM_PADDING + bottomInset }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  item: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: 2,
    paddingBottom: spacing.sm,
  },
  gap: { justifyContent: 'center', paddingVertical: spacing.sm },
});
