// Stores live queries on the device, so the app paints at once and opens offline.
import { isLiveQuery } from './queryEviction';
import { createQueryPersister } from './queryPersister';

// Raise this when the shape of a cached document changes. Older caches are then discarded.
const CACHE_FORMAT_VERSION = 1;

export function createPersistOptions() {
  return {
    persister: createQueryPersister(CACHE_FORMAT_VERSION),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isLiveQuery(query) && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

/** Cached products reveal what the shopper viewed, so they count as personal here. */
export function removePersonalQueries(queryClient) {
  queryClient.removeQueries({
    predicate: ({ queryKey: [scope, , source] }) =>
      scope === 'personal' || Boolean(source?.document?.startsWith('products/')),
  });
}
