// The eleven date cards. The selected one scrolls to the centre.
import { getDayStart } from '@showcart/domain';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText, Touchable } from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { MAX_BAR_TEXT_SCALE, radius, spacing } from '@/theme';

const DayTab = memo(function DayTab({ dayKey, isToday, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const dayStart = getDayStart(dayKey);
  const dateText = formatDate(dayStart, 'weekdayMonthDay');
  const colorStyle = {
    backgroundColor: isSelected ? colors.primary : colors.card,
    borderColor: isSelected || isToday ? colors.primary : colors.border,
  };
  const weekdayColor = isToday ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={isToday ? `${t('time.today')}, ${dateText}` : dateText}
      style={[styles.tab, colorStyle]}
      onPress={() => onSelect(dayKey)}
    >
      <AppText
        maxScale={MAX_BAR_TEXT_SCALE}
        variant="captionStrong"
        color={isSelected ? 'onPrimary' : weekdayColor}
      >
        {isToday ? t('time.today') : formatDate(dayStart, 'weekday')}
      </AppText>
      <AppText
        maxScale={MAX_BAR_TEXT_SCALE}
        variant="section"
        color={isSelected ? 'onPrimary' : 'text'}
      >
        {Number(dayKey.slice(-2))}
      </AppText>
    </Touchable>
  );
});

export function DayStrip({ selectedDayKey, onSelect }) {
  const { t } = useTranslation('schedule');
  const { dayKeys, todayKey } = useSchedule();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedFraction = (dayKeys.indexOf(selectedDayKey) + 0.5) / dayKeys.length;

  useEffect(() => {
    if (viewportWidth === 0 || contentWidth === 0) return;
    const tabCenter = spacing.gutter + (contentWidth - 2 * spacing.gutter) * selectedFraction;
    scrollViewRef.current.scrollTo({
      x: Math.max(0, tabCenter - viewportWidth / 2),
      animated: hasScrolledRef.current && !isMotionReduced,
    });
    hasScrolledRef.current = true;
  }, [contentWidth, isMotionReduced, selectedFraction, viewportWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      aria-label={t('days')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
    >
      {dayKeys.map((dayKey) => (
        <DayTab
          key={dayKey}
          dayKey={dayKey}
          isToday={dayKey === todayKey}
          isSelected={dayKey === selectedDayKey}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: 10 },
  tab: {
    minWidth: 54,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
});
