// Provides the clock and keeps its offset in step with the server.
import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServerStatus } from '@/hooks/useServerStatus';
import { createClock } from '@/services/clock';
import { readStoredValue, writeStoredValue } from '@/services/deviceStorage';

const OFFSET_STORAGE_KEY = 'clockOffsetMs';

const ClockContext = createContext(null);

export function ClockProvider({ children }) {
  const [clock] = useState(createClock);
  const [hasOffset, setHasOffset] = useState(false);
  const { data: serverStatus, refetch } = useServerStatus();
  const measuredOffsetMs = serverStatus?.clockOffsetMs;

  // The stored offset serves until the server answers, and throughout an offline start.
  useEffect(() => {
    readStoredValue(OFFSET_STORAGE_KEY)
      .then((storedOffsetMs) => clock.setOffset(storedOffsetMs ?? 0))
      .finally(() => setHasOffset(true));
  }, [clock]);

  useEffect(() => {
    if (!hasOffset || measuredOffsetMs === undefined) return;
    clock.setOffset(measuredOffsetMs);
    writeStoredValue(OFFSET_STORAGE_KEY, measuredOffsetMs);
  }, [clock, hasOffset, measuredOffsetMs]);

  useEffect(() => {
    clock.startTicking(refetch);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') clock.startTicking(refetch);
    });
    return () => {
      subscription.remove();
      clock.stopTicking();
    };
  }, [clock, refetch]);

  return hasOffset ? <ClockContext value={clock}>{children}</ClockContext> : null;
}

/** For event handlers: `useClock().getNow()`. It causes no render. */
export function useClock() {
  return useContext(ClockContext);
}

/** Returns `selectValue(now)`, a primitive, and renders again only when that value changes. */
export function useClockValue(selectValue) {
  const clock = useClock();
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.getTickTime()));
}
