// A shopper's browsing history is in Firestore. A guest's stays on the device.
import { EMPTY_BROWSING_HISTORY } from '@showcart/domain';
import { useAdapters } from '@/context/AdaptersContext';
import { useQueryCache } from '@/context/QueryContext';
import { useSession } from '@/context/SessionContext';
import { getBrowsingHistorySource, saveBrowsingHistory } from '@/services/recommendations';
import { useLiveQuery } from './useSourceQuery';
import { useStoredValue } from './useStoredValue';

const GUEST_HISTORY_KEY = 'personal:guestBrowsingHistory';

/** `updateHistory(transformHistory)` saves the result of one of the domain's history functions. */
export function useBrowsingHistory() {
  const { backend } = useAdapters();
  const { queryClient, buildLiveQueryOptions } = useQueryCache();
  const { userId } = useSession();
  const source = userId ? getBrowsingHistorySource(userId) : null;
  const { data: storedHistory } = useLiveQuery(source);
  const guestHistory = useStoredValue(GUEST_HISTORY_KEY, EMPTY_BROWSING_HISTORY);

  async function updateStoredHistory(transformHistory) {
    // Waits for the server's copy, so an old cached one never undoes a change from another device.
    const history = await queryClient.fetchQuery(buildLiveQueryOptions(source));
    await saveBrowsingHistory(backend, userId, transformHistory(history ?? EMPTY_BROWSING_HISTORY));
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
