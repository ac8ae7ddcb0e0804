import { PAGE_SIZE } from '@showcart/domain';
import { useState } from 'react';
import { useProducts } from './useCatalogue';
import { useIsOnline } from './useIsOnline';

/** The live products of `productIds`, read `pageSize` at a time. Returns what PagedList reads. */
export function usePagedProducts(productIds, pageSize = PAGE_SIZE) {
  const isOnline = useIsOnline();
  const [pageCount, setPageCount] = useState(1);
  const { data, values, error, refetch } = useProducts(productIds.slice(0, pageCount * pageSize));
  const products = values.filter(Boolean);
  const isLoading = data === undefined && isOnline && !error;

  return {
    data: data || products.length > 0 ? products : undefined,
    error,
    refetch,
    hasNextPage: productIds.length > values.length,
    isFetching: isLoading,
    isFetchingNextPage: isLoading,
    isFetchNextPageError: error !== null,
    fetchNextPage: () => (error ? refetch() : setPageCount(pageCount + 1)),
  };
}
