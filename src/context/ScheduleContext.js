// The eleven published days, merged once for every screen that shows a slot or a live price.
import { listWindowDayKeys } from '@showcart/domain';
import { createContext, useContext, useMemo } from 'react';
import { useLiveQueries } from '@/hooks/useSourceQuery';
import { useBoundaryTime, useTodayKey } from '@/hooks/useTime';
import { getScheduleDaySource } from '@/services/catalogue';

const ScheduleContext = createContext(null);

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
  const { values: days } = useLiveQueries(dayKeys.map(getScheduleDaySource));
  const mergedDays = useMemo(() => mergeDays(days), [days]);
  const slotTime = useBoundaryTime(mergedDays.boundaries);

  const schedule = useMemo(
    () => ({ ...mergedDays, todayKey, dayKeys, slotTime }),
    [mergedDays, todayKey, dayKeys, slotTime],
  );
  return <ScheduleContext value={schedule}>{children}</ScheduleContext>;
}

/**
 * Returns `{ slots, slotsById, productsById, boundaries, todayKey, dayKeys, slotTime }`. Pass
 * `slotTime` as `now` to the slot rules: it changes only when a slot starts or ends.
 */
export function useSchedule() {
  return useContext(ScheduleContext);
}
