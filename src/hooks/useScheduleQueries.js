// The schedule as queries, for screens that show its loading, error and offline states.
import { useSchedule } from '@/context/ScheduleContext';
import { getScheduleDaySource } from '@/services/catalogue';
import { useLiveQueries } from './useSourceQuery';

/** Shares the schedule's listeners. `data` is undefined until all eleven days have loaded. */
export function useScheduleWindow() {
  return useLiveQueries(useSchedule().dayKeys.map(getScheduleDaySource));
}

/** `data` is the slot, or null once the whole window has loaded without it. */
export function useSlot(slotId) {
  const { slotsById } = useSchedule();
  const { data: days, error, refetch } = useScheduleWindow();
  return { data: slotsById.get(slotId) ?? (days ? null : undefined), error, refetch };
}
