import { isPersonalEntry } from '@showcart/domain';
import { useMemo } from 'react';
import { useSchedule } from '@/context/ScheduleContext';
import { useSession } from '@/context/SessionContext';
import { useRecommendations } from './useRecommendations';

// A mark on most shows would say nothing.
const MAX_MARKED_SHARE = 0.25;
const MIN_MARKED_COUNT = 3;

/** The Set of scheduled products that suit the shopper best. It is empty without a personal list. */
export function useRecommendedIds() {
  const { productsById } = useSchedule();
  const { userId } = useSession();
  const entries = useRecommendations({ isEnabled: userId !== null }).data?.entries;
  return useMemo(() => {
    const scheduledIds = (entries ?? [])
      .filter((entry) => isPersonalEntry(entry) && productsById.has(entry.product.id))
      .sort((first, second) => second.score - first.score)
      .map((entry) => entry.product.id);
    const maxCount = Math.max(MIN_MARKED_COUNT, Math.ceil(MAX_MARKED_SHARE * productsById.size));
    return new Set(scheduledIds.slice(0, maxCount));
  }, [entries, productsById]);
}
