// The signed-in shopper. A sign-out, from any cause, clears their data from the device.
import { ErrorCode, toShopError } from '@showcart/domain';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useLiveQuery } from '@/hooks/useSourceQuery';
import { useStoredValue } from '@/hooks/useStoredValue';
import {
  DEVICE_SESSION_KEY,
  readUnlockedUserId,
  reconcileDeviceSession,
} from '@/services/deviceSession';
import { recordBackgroundError } from '@/services/diagnostics';
import { getUserSource } from '@/services/users';
import { useAdapters } from './AdaptersContext';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const { authService, biometricStore, mediaPicker } = useAdapters();
  const queryClient = useQueryClient();
  // Undefined until the stored session has been read, then a uid or null.
  const [userId, setUserId] = useState(undefined);
  const [signOutReason, setSignOutReason] = useState(null);
  const { value: deviceSession, setValue: setDeviceSession } = useStoredValue(DEVICE_SESSION_KEY);
  const { data: user = null, error } = useLiveQuery(userId ? getUserSource(userId) : null);
  const isLoaded = userId !== undefined;
  const isBiometricEnabled = deviceSession?.isBiometricEnabled ?? false;
  const isAccessRefused = error !== null && toShopError(error).code === ErrorCode.FORBIDDEN;

  useEffect(() => {
    let previousUserId;

    // Firebase checks a stored session with the server before it reports it. On a slow network
    // that takes up to a minute, so the app opens with the last shopper meanwhile.
    async function assumeLastUserId() {
      previousUserId = await readUnlockedUserId();
      setUserId(previousUserId);
    }

    async function applyUserId(nextUserId) {
      const dependencies = { biometricStore, mediaPicker, queryClient };
      const change = { userId: nextUserId, isColdStart: previousUserId === undefined };
      try {
        const nextDeviceSession = await reconcileDeviceSession(dependencies, change);
        setDeviceSession(nextDeviceSession).catch(recordBackgroundError);
      } catch (storageError) {
        recordBackgroundError(storageError);
      }
      if (nextUserId) setSignOutReason(null);
      else if (previousUserId) setSignOutReason((reason) => reason ?? 'expired');
      previousUserId = nextUserId;
      setUserId(nextUserId);
    }

    let changeQueue = assumeLastUserId().catch(recordBackgroundError);
    return authService.watchUserId((nextUserId) => {
      changeQueue = changeQueue.then(() => applyUserId(nextUserId));
    });
  }, [authService, biometricStore, mediaPicker, queryClient, setDeviceSession]);

  // With biometric sign-in on, the only stored token is the one behind the biometric check.
  useEffect(() => {
    if (isLoaded) authService.setSessionPersisted(!isBiometricEnabled).catch(recordBackgroundError);
  }, [authService, isLoaded, isBiometricEnabled]);

  // The rules refuse an account that was deleted on another device. The refresh then signs out.
  useEffect(() => {
    if (isAccessRefused) authService.refreshIdToken().catch(recordBackgroundError);
  }, [authService, isAccessRefused]);

  const session = useMemo(
    () => ({
      userId,
      user,
      isLocked: userId === null && isBiometricEnabled,
      signOutReason: userId === null ? signOutReason : null,
      signOut(reason) {
        setSignOutReason(reason);
        return authService.signOut();
      },
    }),
    [authService, userId, user, isBiometricEnabled, signOutReason],
  );

  return isLoaded ? <SessionContext value={session}>{children}</SessionContext> : null;
}

/**
 * - `userId` is null for a guest. `user` is the live user document, or null until it loads.
 * - `isLocked` marks a guest whose device holds a session behind a biometric check.
 * - `signOutReason` is why the last session ended: "requested", "deleted" or "expired".
 */
export function useSession() {
  return useContext(SessionContext);
}
