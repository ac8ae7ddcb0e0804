import { getCurrentSummary, isCoveredByUpdates, isPurchasable } from '@showcart/domain';
import {
  getCategoryProductsSource,
  getSimilarProductsSource,
  PRODUCT_UPDATES_SOURCE,
} from '@/services/recommendations';
import { useBrowsingHistory } from './useBrowsingHistory';
import { combineQueries, useFetchedQuery, useLiveQuery } from './useSourceQuery';

/** The night's similar products, or products of the same category for one added since. */
export function useSimilarProducts({ id: productId, categoryId }) {
  const { hiddenProductIds } = useBrowsingHistory().history;
  // Fetched, so that the stored cache does not reveal which products were opened.
  const listQuery = combineQueries([
    useFetchedQuery(getSimilarProductsSource(productId)),
    useLiveQuery(PRODUCT_UPDATES_SOURCE),
  ]);
  const [list, updates] = listQuery.data ?? [];
  const hasNoList = list === null || (list !== undefined && !isCoveredByUpdates(list, updates));
  const categoryQuery = useFetchedQuery(hasNoList ? getCategoryProductsSource(categoryId) : null);

  const { error, refetch } = hasNoList ? categoryQuery : listQuery;
  const data = (hasNoList ? categoryQuery.data : list?.products)
    ?.map((product) => getCurrentSummary(product, updates))
    .filter((product) => product !== null && isPurchasable(product))
    .filter(({ id }) => id !== productId && !hiddenProductIds.includes(id));
  return { data, error, refetch };
}
