// An ordered collection in pages that all stay live, with one listener a page.
import { MINUTE_MS, PAGE_SIZE } from '@showcart/domain';
import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { useQueryCache } from '@/context/QueryContext';
import { getSourceQueryKey } from '@/services/queryCache';

/** Returns null unless `page` is loaded and full. Only the sort fields enter the query key. */
function getNextCursor(page, orderBy) {
  const lastDocument = page?.[PAGE_SIZE - 1];
  if (!lastDocument) return null;
  const fields = ['id', ...orderBy.map(([field]) => field)];
  return Object.fromEntries(fields.map((field) => [field, lastDocument[field]]));
}

/**
 * Returns what PagedList reads. Each page starts after the current end of the previous one, so an
 * insertion or removal leaves no gap or duplicate. Remount the caller when `source` changes.
 */
export function useLivePagedQuery(source) {
  const { queryClient, buildLiveQueryOptions } = useQueryCache();
  const [pageCount, setPageCount] = useState(1);

  function buildPageOptions(startAfter) {
    const pageSource = { ...source, limit: PAGE_SIZE, startAfter };
    const options = buildLiveQueryOptions(pageSource);
    if (!startAfter) return options;
    // Only the first page is stored offline: later keys change with their cursors and would pile up.
    return { ...options, queryKey: getSourceQueryKey('livePage', pageSource), gcTime: MINUTE_MS };
  }

  const queries = [];
  let cursor = null;
  do {
    const options = buildPageOptions(cursor);
    queries.push(options);
    cursor = getNextCursor(queryClient.getQueryData(options.queryKey), source.orderBy);
  } while (cursor && queries.length < pageCount);

  const pages = useQueries({ queries });
  const lastPage = pages[pages.length - 1];
  return {
    data: pages[0].data && pages.flatMap((page) => page.data ?? []),
    error: lastPage.error,
    refetch: lastPage.refetch,
    hasNextPage: cursor !== null,
    isFetchingNextPage: pages.length > 1 && lastPage.isLoading,
    isFetchNextPageError: pages.length > 1 && lastPage.isError,
    fetchNextPage: () => (lastPage.isError ? lastPage.refetch() : setPageCount(pages.length + 1)),
  };
}
