import { MINUTE_MS } from '@showcart/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '@/context/AdaptersContext';
import { useClock } from '@/context/ClockContext';
import { sendDiagnostics } from '@/services/diagnostics';
import { useIsOnline } from './useIsOnline';

const SEND_INTERVAL_MS = MINUTE_MS;

/** Sends the queued DiagnosticEvents each minute, and when the app leaves the foreground. */
export function useDiagnosticsSender() {
  const { backend, deviceInfo } = useAdapters();
  const clock = useClock();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    const sendBatch = () => sendDiagnostics({ backend, clock, deviceInfo });
    const timer = setInterval(sendBatch, SEND_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') sendBatch();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [backend, clock, deviceInfo, isOnline]);
}
