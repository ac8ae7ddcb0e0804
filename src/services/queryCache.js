// The react-query client, and the Firestore listeners that keep its live queries current.
import { ErrorCode, MINUTE_MS, toShopError } from '@showcart/domain';
import { hashKey, QueryClient } from '@tanstack/react-query';
import { evictIdleQueries, findEarlierDayState } from './queryEviction';

// A listener outlives its last screen briefly, so going back and forth costs no reads.
const IDLE_LISTENER_TIMEOUT_MS = MINUTE_MS;
const MAX_RETRY_COUNT = 2;

/** A source outside `users/` marks itself with `isPersonal`. */
function isPersonalSource(source) {
  return Boolean(source.isPersonal) || (source.document ?? source.collection).startsWith('users/');
}

/** Every query key starts with "personal" or "public". Sign-out removes the personal ones. */
export function getSourceQueryKey(kind, source) {
  return [source && isPersonalSource(source) ? 'personal' : 'public', kind, source];
}

/** False while a query still holds its stored copy and awaits the server's first answer. */
export function hasServerData(query) {
  return query.isSuccess && query.fetchStatus === 'idle';
}

function shouldRetryQuery(failureCount, error) {
  return failureCount < MAX_RETRY_COUNT && toShopError(error).code !== ErrorCode.FORBIDDEN;
}

export function createQueryCache(backend) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: MINUTE_MS, retry: shouldRetryQuery },
    },
  });
  const listeners = new Map();
  let evictionTimer = null;

  function closeListener(queryHash) {
    const listener = listeners.get(queryHash);
    if (!listener) return;
    clearTimeout(listener.idleTimer);
    listener.unsubscribe();
    listeners.delete(queryHash);
  }

  function closeIfIdle(query) {
    if (query.getObserversCount() > 0) return;
    closeListener(query.queryHash);
    // A first snapshot that is still awaited can no longer arrive.
    query.cancel({ revert: true });
  }

  function restartIdleTimer(query) {
    const listener = listeners.get(query.queryHash);
    if (!listener) return;
    clearTimeout(listener.idleTimer);
    listener.idleTimer = setTimeout(() => closeIfIdle(query), IDLE_LISTENER_TIMEOUT_MS);
  }

  /** Resolves with the first snapshot, and writes later ones straight to the cache. */
  function openListener(queryKey, source) {
    const queryHash = hashKey(queryKey);
    closeListener(queryHash);
    return new Promise((resolve, reject) => {
      let hasResolved = false;
      function handleData(data) {
        if (hasResolved) queryClient.setQueryData(queryKey, data);
        hasResolved = true;
        resolve(data);
      }
      function handleError(error) {
        closeListener(queryHash);
        if (hasResolved) queryClient.invalidateQueries({ queryKey, exact: true });
        reject(error);
      }
      listeners.set(queryHash, {
        unsubscribe: backend.watchSource(source, handleData, handleError),
      });
      // A fetch that was paused offline may resume after its screen has closed.
      restartIdleTimer(queryClient.getQueryCache().get(queryHash));
    });
  }

  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'removed') closeListener(query.queryHash);
    if (type === 'observerRemoved') restartIdleTimer(query);
    if (type === 'observerAdded' || type === 'observerRemoved') {
      // Deferred until the render has attached all of its observers.
      clearTimeout(evictionTimer);
      evictionTimer = setTimeout(() => evictIdleQueries(queryClient), 0);
    }
  });

  function buildLiveQueryOptions(source) {
    return {
      queryKey: getSourceQueryKey('live', source),
      queryFn: ({ queryKey }) => openListener(queryKey, source),
      enabled: source !== null,
      // With 0, data stored before the device's clock was set back would count as fresh.
      staleTime: (query) => (listeners.has(query.queryHash) ? Infinity : -Infinity),
      // evictIdleQueries bounds these by count, not by age.
      gcTime: Infinity,
      initialData: () => findEarlierDayState(queryClient, source)?.data,
      initialDataUpdatedAt: () => findEarlierDayState(queryClient, source)?.dataUpdatedAt,
    };
  }

  return { queryClient, buildLiveQueryOptions };
}
