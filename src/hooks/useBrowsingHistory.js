// A shopper's browsing history is in Firestore. A guest's stays on the device.
import { EMPTY_BROWSING_HISTORY } from '@showcart/domain';
import { useAdapters } from '@/context/AdaptersContext';
import { useQueryCache } from '@/context/QueryContext';
import { useSession } from '@/context/SessionContext';
import { getBrowsingHistorySource, saveBrowsingHistory } from '@/services/recommendations';
import { useLiveQuery } from './useSourceQuery';
import { useStoredValue } from './useStoredValue';

export function useGuestBrowsingHistory() {
  return useStoredValue('personal:guestBrowsingHistory', EMPTY_BROWSING_HISTORY);
}

/** `updateHistory(transformHistory)` saves the result of one of the domain's history functions. */
export function useBrowsingHistory() {
  const { backend } = useAdapters();
  const { queryClient, buildLiveQueryOptions } = useQueryCache();
  const { userId } = useSession();
  const source = userId ? getBrowsingHistorySource(userId) : null;
  const { data: storedHistory } = useLiveQuery(source);
  const guestHistory = useGuestBrowsingHistory();

  async function updateStoredHistory(transformHistory) {
    const queryOptions = buildLiveQueryOptions(source);
    // Waits for the server's copy, so an old cached one never undoes a change from another device.
    await queryClient.fetchQuery(queryOptions);
    // The cache changes at once, so a concurrent update builds on this one.
    const history = queryClient.setQueryData(queryOptions.queryKey, (latestHistory) =>
      transformHistory(latestHistory ?? EMPTY_BROWSING_HISTORY),
    );
    await saveBrowsingHistory(backend, userId, history);
  }

  if (userId) {
    return {
      history: storedHistory ?? EMPTY_BROWSING_HISTORY,
      isLoaded: storedHistory !== undefined,
      updateHistory: updateStoredHistory,
    };
  }
  return {
    history: guestHistory.value,
    isLoaded: guestHistory.isLoaded,
    updateHistory: (transformHistory) =>
      guestHistory.setValue(transformHistory(guestHistory.value)),
  };
}
