// The server's optional features and its clock.
import { useInterval } from '@mantine/hooks';
import { MINUTE_MS, SECOND_MS } from '@showcart/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchServerStatus } from '../appModules.js';
import { useServices } from './useServices.js';

const DEFAULT_STATUS = { clockOffsetMs: 0, isMediaEnabled: false };

/** `isFetched` is true once the first request has succeeded or failed. */
export function useServerStatus() {
  const { backend } = useServices();
  const { data = DEFAULT_STATUS, isFetched } = useQuery({
    queryKey: ['serverStatus'],
    queryFn: () => fetchServerStatus(backend),
    staleTime: 10 * MINUTE_MS,
  });
  return { ...data, isFetched };
}

/** Returns the server's time, floored to `resolutionMs`, and renders again when that changes. */
export function useNow(resolutionMs = MINUTE_MS) {
  const { clockOffsetMs } = useServerStatus();
  const readClock = () => Math.floor((Date.now() + clockOffsetMs) / resolutionMs) * resolutionMs;
  const [now, setNow] = useState(readClock);
  useInterval(() => setNow(readClock()), SECOND_MS, { autoInvoke: true });
  return now;
}
