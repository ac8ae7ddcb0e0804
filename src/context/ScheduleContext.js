// The eleven published days, merged once for every screen that shows a slot or a live price.
import { listWindowDayKeys } from '@showcart/domain';
import { useQueries } from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { combineQueries } from '@/hooks/useSourceQuery';
import { useBoundaryTime, useTodayKey } from '@/hooks/useTime';
import { getScheduleDaySource } from '@/services/catalogue';
import { hasServerData } from '@/services/queryCache';
import { useQueryCache } from './QueryContext';

const ScheduleContext = createContext(null);
const WindowQueryContext = createContext(null);

function combineDayQueries(queries) {
  return {
    ...combineQueries(queries),
    isCurrent: queries.every(hasServerData),
    dataUpdatedAt: Math.max(...queries.map((query) => query.dataUpdatedAt)),
  };
}

function indexById(entities) {
  return new Map(entities.map((entity) => [entity.id, entity]));
}

function mergeDays(days) {
  const publishedDays = days.filter(Boolean);
  const slotsById = indexById(publishedDays.flatMap((day) => day.slots));
  const slots = [...slotsById.values()].sort((first, second) => first.startAt - second.startAt);
  return {
    slots,
    slotsById,
    productsById: indexById(publishedDays.flatMap((day) => day.products)),
    boundaries: slots.flatMap((slot) => [slot.startAt, slot.endAt]),
  };
}

export function ScheduleProvider({ children }) {
  const todayKey = useTodayKey();
  const dayKeys = useMemo(() => listWindowDayKeys(todayKey), [todayKey]);
  const { buildLiveQueryOptions } = useQueryCache();
  const windowQuery = useQueries({
    queries: dayKeys.map(getScheduleDaySource).map(buildLiveQueryOptions),
    combine: combineDayQueries,
  });
  const days = windowQuery.values;
  const mergedDays = useMemo(() => mergeDays(days), [days]);
  const slotTime = useBoundaryTime(mergedDays.boundaries);

  const schedule = useMemo(
    () => ({ ...mergedDays, todayKey, dayKeys, slotTime }),
    [mergedDays, todayKey, dayKeys, slotTime],
  );
  return (
    <ScheduleContext value={schedule}>
      <WindowQueryContext value={windowQuery}>{children}</WindowQueryContext>
    </ScheduleContext>
  );
}

/**
 * Returns `{ slots, slotsById, productsById, boundaries, todayKey, dayKeys, slotTime }`. Pass
 * `slotTime` as `now` to the slot rules: it changes only when a slot starts or ends.
 */
export function useSchedule() {
  return useContext(ScheduleContext);
}

/**
 * The query behind useSchedule, from the same render. `data` is undefined until all eleven days
 * have loaded, and `isCurrent` is false while any of them is only a stored copy.
 */
export function useScheduleWindow() {
  return useContext(WindowQueryContext);
}
