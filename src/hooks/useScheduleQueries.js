// Parts of the schedule as queries, for screens that show loading, error and offline states.
import { useSchedule, useScheduleWindow } from '@/context/ScheduleContext';

/** `dayKey` must be in the window. `data` is null for a day with nothing published. */
export function useScheduleDay(dayKey) {
  const { dayKeys } = useSchedule();
  const { values: days, error, refetch } = useScheduleWindow();
  return { data: days[dayKeys.indexOf(dayKey)], error, refetch };
}

/** `data` is the slot, or null once the whole window has loaded without it. */
export function useSlot(slotId) {
  const { slotsById } = useSchedule();
  const { data: days, error, refetch } = useScheduleWindow();
  return { data: slotsById.get(slotId) ?? (days ? null : undefined), error, refetch };
}
