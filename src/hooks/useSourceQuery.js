// Reads a source (see services/backend.js) through react-query. A null source reads nothing.
import { ErrorCode, PAGE_SIZE, toShopError } from '@showcart/domain';
import { useInfiniteQuery, useQueries, useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/context/AdaptersContext';
import { useQueryCache } from '@/context/QueryContext';
import { getSourceQueryKey } from '@/services/queryCache';

/** Follows the server through one shared listener, and is stored for offline use. */
export function useLiveQuery(source) {
  return useQuery(useQueryCache().buildLiveQueryOptions(source));
}

/** Merges queries into one whose `data` is an array, undefined until every query has data. */
export function combineQueries(queries) {
  const values = queries.map((query) => query.data);
  const failedQueries = queries.filter((query) => query.error);
  return {
    values,
    data: values.includes(undefined) ? undefined : values,
    error: failedQueries[0]?.error ?? null,
    refetch: () => Promise.all(failedQueries.map((query) => query.refetch())),
  };
}

export function useLiveQueries(sources) {
  const { buildLiveQueryOptions } = useQueryCache();
  return useQueries({ queries: sources.map(buildLiveQueryOptions), combine: combineQueries });
}

/** Reads once and opens no listener. For data that changes too often to listen to. */
export function useFetchedQuery(source, options) {
  const { backend } = useAdapters();
  return useQuery({
    queryKey: getSourceQueryKey('fetched', source),
    queryFn: () => backend.readSource(source),
    enabled: source !== null,
    ...options,
  });
}

function flattenPages({ pages }) {
  return pages.flat();
}

/** Reads an ordered collection a page at a time. `data` is every document loaded so far. */
export function usePagedQuery(source, options) {
  const { backend } = useAdapters();
  return useInfiniteQuery({
    queryKey: getSourceQueryKey('paged', source),
    queryFn: ({ pageParam }) =>
      backend.readSource({ ...source, limit: PAGE_SIZE, startAfter: pageParam }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage[PAGE_SIZE - 1],
    select: flattenPages,
    enabled: source !== null,
    ...options,
  });
}

/** For an order or an inquiry, the rules deny a missing document and another shopper's alike. */
export function isOwnDocumentMissing(query) {
  return query.data === null || toShopError(query.error).code === ErrorCode.FORBIDDEN;
}
