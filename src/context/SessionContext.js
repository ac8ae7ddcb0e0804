// The signed-in shopper. A sign-out, from any cause, clears their data from the device.
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useLiveQuery } from '@/hooks/useSourceQuery';
import { removePersonalValues } from '@/services/deviceStorage';
import { removePersonalQueries } from '@/services/queryPersistence';
import { getUserSource } from '@/services/users';
import { useAdapters } from './AdaptersContext';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const { authService } = useAdapters();
  const queryClient = useQueryClient();
  // Undefined until the stored session has been read, then a uid or null.
  const [userId, setUserId] = useState(undefined);
  const { data: user = null } = useLiveQuery(userId ? getUserSource(userId) : null);

  useEffect(() => {
    let previousUserId = null;
    return authService.watchUserId(async (nextUserId) => {
      const hasUserLeft = previousUserId !== null && previousUserId !== nextUserId;
      previousUserId = nextUserId;
      if (hasUserLeft) {
        await removePersonalValues();
        removePersonalQueries(queryClient);
      }
      setUserId(nextUserId);
    });
  }, [authService, queryClient]);

  const session = useMemo(() => ({ userId, user }), [userId, user]);

  return userId === undefined ? null : <SessionContext value={session}>{children}</SessionContext>;
}

/** `userId` is null for a guest. `user` is the live user document, or null until it loads. */
export function useSession() {
  return useContext(SessionContext);
}
