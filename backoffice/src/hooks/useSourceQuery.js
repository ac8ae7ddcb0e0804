// Reads a source (see the app's services/backend.js). A null source reads nothing.
import { PAGE_SIZE, SECOND_MS } from '@showcart/domain';
import { hashKey, useQueries, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from './useServices.js';

/** Queries under this key have no listener, so every operator action invalidates them. */
export const POLLED_QUERY_KEY = 'polled';
const POLL_INTERVAL_MS = 15 * SECOND_MS;

export function useLiveQuery(source) {
  return useQuery(useServices().buildLiveQueryOptions(source));
}

/** `data` is an array in the order of `queries`, undefined until each has loaded. */
export function combineQueries(queries) {
  const failedQuery = queries.find((query) => query.error);
  const values = queries.map((query) => query.data);
  return {
    data: values.includes(undefined) ? undefined : values,
    error: failedQuery?.error ?? null,
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}

export function useLiveQueries(sources) {
  const { buildLiveQueryOptions } = useServices();
  return useQueries({ queries: sources.map(buildLiveQueryOptions), combine: combineQueries });
}

export function useCountQuery(source) {
  const { backend } = useServices();
  return useQuery({
    queryKey: [POLLED_QUERY_KEY, 'count', source],
    queryFn: () => backend.countDocuments(source),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    placeholderData: (previousCount) => previousCount,
  });
}

/** Follows one page of an ordered `source`. A different source starts again at the first page. */
export function usePagedQuery(source) {
  const sourceHash = hashKey([source]);
  const [paging, setPaging] = useState({ sourceHash, cursors: [] });
  if (paging.sourceHash !== sourceHash) setPaging({ sourceHash, cursors: [] });
  const { cursors } = paging;

  // The extra document shows whether a next page exists.
  const pageSource = source && { ...source, limit: PAGE_SIZE + 1, startAfter: cursors.at(-1) };
  const { data: documents, error, refetch } = useLiveQuery(pageSource);
  const rows = documents?.slice(0, PAGE_SIZE);
  return {
    data: rows,
    error,
    refetch,
    pageIndex: cursors.length,
    hasNextPage: documents?.length > PAGE_SIZE,
    showNextPage: () => setPaging({ sourceHash, cursors: [...cursors, rows.at(-1)] }),
    showPreviousPage: () => setPaging({ sourceHash, cursors: cursors.slice(0, -1) }),
  };
}
