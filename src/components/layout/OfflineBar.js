import { formatClockTime } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClock } from '@/context/ClockContext';
import { useSchedule, useScheduleWindow } from '@/context/ScheduleContext';
import { useTheme } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { MAX_BAR_TEXT_SCALE, spacing } from '@/theme';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { Row } from './Row';

function LastUpdateTime() {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const clock = useClock();
  const { todayKey } = useSchedule();
  const { dataUpdatedAt } = useScheduleWindow();
  if (!dataUpdatedAt) return null;
  const updatedAt = clock.toServerTime(dataUpdatedAt);
  return (
    <AppText maxScale={MAX_BAR_TEXT_SCALE} variant="caption" color="warning">
      {t('offline.updatedAt', {
        day: formatRelativeDay(updatedAt, todayKey),
        time: formatClockTime(updatedAt),
      })}
    </AppText>
  );
}

export function OfflineBar({ style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (useIsOnline()) return null;
  return (
    <Row
      role="status"
      aria-live="polite"
      isWrapping
      style={[styles.bar, { backgroundColor: colors.warningTint }, style]}
    >
      <Icon name="cloud-offline" size={16} color="warning" />
      <AppText maxScale={MAX_BAR_TEXT_SCALE} variant="captionStrong" color="warning">
        {t('offline.label')}
      </AppText>
      <LastUpdateTime />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
