// Searches the whole window by product name. It reads nothing, so it works offline.
import {
  filterByName,
  listMatchingAirings,
  SCHEDULE_FUTURE_DAYS,
  SCHEDULE_PAST_DAYS,
} from '@showcart/domain';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  EmptyState,
  ListSkeleton,
  QueryState,
  Screen,
  ScreenHeader,
  SearchField,
} from '@/components';
import { useSchedule } from '@/context/ScheduleContext';
import { useScheduleDay } from '@/hooks/useScheduleQueries';
import { spacing } from '@/theme';
import { SlotList } from './SlotList';

function SearchResults({ queryText, onSearchShop }) {
  const { t } = useTranslation('schedule');
  const { slots, productsById } = useSchedule();
  const listRef = useRef(null);
  const airings = useMemo(() => {
    const products = filterByName([...productsById.values()], queryText);
    const productIds = new Set(products.map(({ id }) => id));
    return listMatchingAirings(slots, (productId) => productIds.has(productId));
  }, [productsById, queryText, slots]);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [queryText]);

  if (airings.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('search.emptyTitle', { queryText })}
        message={t('search.emptyMessage')}
        action={{ label: t('search.searchShop'), onPress: onSearchShop }}
      />
    );
  }
  return (
    <>
      <AppText role="status" aria-live="polite" variant="bodyStrong" style={styles.inset}>
        {t('search.resultCount', { count: airings.length })}
      </AppText>
      <SlotList ref={listRef} airings={airings} hasDayLabels />
    </>
  );
}

export function ScheduleSearchScreen({ navigation }) {
  const { t } = useTranslation('schedule');
  const todayQuery = useScheduleDay(useSchedule().todayKey);
  const [typedText, setTypedText] = useState('');
  const queryText = useDeferredValue(typedText.trim());
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader>
          <SearchField
            label={t('search.label')}
            value={typedText}
            onChangeText={setTypedText}
            autoFocus
          />
        </ScreenHeader>
      }
    >
      {queryText === '' ? (
        <EmptyState
          icon="tv-outline"
          title={t('search.promptTitle')}
          message={t('search.promptMessage', {
            pastDays: SCHEDULE_PAST_DAYS,
            futureDays: SCHEDULE_FUTURE_DAYS,
          })}
        />
      ) : (
        <QueryState query={todayQuery} skeleton={<ListSkeleton style={styles.inset} />}>
          {() => (
            <SearchResults
              queryText={queryText}
              onSearchShop={() => navigation.navigate('Search', { text: queryText })}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
