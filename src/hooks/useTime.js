// Views of the clock that change rarely, so that a tick renders only the countdowns.
import { getDayKey } from '@showcart/domain';
import { useClockValue } from '@/context/ClockContext';

export function useTodayKey() {
  return useClockValue(getDayKey);
}

/**
 * Returns the latest of `boundaries` that has passed. A rule that compares the time only with
 * those boundaries gives the same result for this value as for the current time.
 */
export function useBoundaryTime(boundaries) {
  return useClockValue((now) =>
    boundaries.reduce((latest, time) => (time <= now && time > latest ? time : latest), 0),
  );
}
