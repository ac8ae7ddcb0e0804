// Stores live queries on the device, so the app paints at once and opens offline.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

// Raise this when the shape of a cached document changes. Older caches are then discarded.
const CACHE_FORMAT_VERSION = '1';

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'showcart:queryCache' }),
  buster: CACHE_FORMAT_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ queryKey, state }) =>
      queryKey[1] === 'live' && state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};

/** Cached products reveal what the shopper viewed, so they count as personal here. */
export function removePersonalQueries(queryClient) {
  queryClient.removeQueries({
    predicate: ({ queryKey: [scope, , source] }) =>
      scope === 'personal' || Boolean(source?.document?.startsWith('products/')),
  });
}
