// The Schedule's filters, and the shows of a day that pass one.
import {
  DAY_MS,
  doSlotsOverlap,
  findPrecedingGap,
  getDayStart,
  listMatchingAirings,
} from '@showcart/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchedule } from '@/context/ScheduleContext';
import { useCategories } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useRecommendedIds } from '@/hooks/useRecommendedIds';

// A filter is null for every show, this value, or a category id, which cannot contain "*".
const RECOMMENDED_FILTER = '*recommended';

export function useFilterOptions() {
  const { t } = useTranslation('schedule');
  const { localizeField } = useFormat();
  const categories = useCategories();
  const hasRecommendations = useRecommendedIds().size > 0;
  return [
    { value: null, label: t('filter.all') },
    ...(hasRecommendations ? [{ value: RECOMMENDED_FILTER, label: t('forYou') }] : []),
    ...categories.map((category) => ({
      value: category.id,
      label: localizeField(category, 'name'),
    })),
  ];
}

/** Returns the `airings` of a SlotList. A show that matches by a companion is led by it. */
export function useDayAirings(dayKey, filter) {
  const { slots, productsById } = useSchedule();
  const recommendedIds = useRecommendedIds();
  return useMemo(() => {
    const day = { startAt: getDayStart(dayKey), endAt: getDayStart(dayKey) + DAY_MS };
    const daySlots = slots.filter((slot) => doSlotsOverlap(slot, day));
    if (filter === null) {
      return daySlots.map((slot, index) => ({
        slot,
        productId: slot.productId,
        precedingGap: findPrecedingGap(daySlots, index),
      }));
    }
    return listMatchingAirings(daySlots, (productId) =>
      filter === RECOMMENDED_FILTER
        ? recommendedIds.has(productId)
        : productsById.get(productId).categoryId === filter,
    );
  }, [dayKey, filter, productsById, recommendedIds, slots]);
}
