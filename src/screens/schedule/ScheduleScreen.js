// The broadcast schedule, a day at a time.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  IconButton,
  ListSkeleton,
  Notice,
  PillBar,
  QueryState,
  Screen,
} from '@/components';
import { useScheduleDay } from '@/hooks/useScheduleQueries';
import { spacing } from '@/theme';
import { DayList } from './DayList';
import { DayStrip } from './DayStrip';
import { useFilterOptions } from './useDayAirings';
import { useScheduleSelection } from './useScheduleSelection';

export function ScheduleScreen({ navigation }) {
  const { t } = useTranslation('schedule');
  const selection = useScheduleSelection();
  const filterOptions = useFilterOptions();
  const dayQuery = useScheduleDay(selection.dayKey);

  const emptyState =
    selection.filter === null ? (
      <EmptyState
        icon="tv-outline"
        title={t('emptyDay.title')}
        message={t('emptyDay.message')}
        action={{ label: t('browseShop'), onPress: () => navigation.navigate('Shop') }}
      />
    ) : (
      <EmptyState
        icon="funnel-outline"
        title={t('filter.emptyTitle')}
        message={t('filter.emptyMessage')}
        action={{ label: t('filter.clear'), onPress: () => selection.selectFilter(null) }}
      />
    );

  return (
    <Screen
      title={t('common:tabs.Schedule')}
      isScrollable={false}
      actions={
        <IconButton
          icon="search"
          label={t('search.label')}
          onPress={() => navigation.navigate('ScheduleSearch')}
        />
      }
    >
      <DayStrip selectedDayKey={selection.dayKey} onSelect={selection.selectDay} />
      <PillBar
        label={t('filter.label')}
        options={filterOptions}
        value={selection.filter}
        onChange={selection.selectFilter}
      />
      {selection.isLinkedSlotMissing && (
        <View style={styles.inset}>
          <Notice tone="warning" message={t('linkedSlotMissing')} />
        </View>
      )}
      <QueryState query={dayQuery} skeleton={<ListSkeleton rowCount={5} style={styles.inset} />}>
        {() => <DayList selection={selection} emptyState={emptyState} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
