import { getCurrentSummary } from '@showcart/domain';
import { hasServerData } from '@/services/queryCache';
import { PRODUCT_UPDATES_SOURCE } from '@/services/recommendations';
import { useLiveQuery } from './useSourceQuery';

/**
 * Applies later changes of price and status to a query of products that was read once. Home
 * listens to the same document, so this costs no read.
 */
export function useUpdatedProducts(query) {
  const updatesQuery = useLiveQuery(PRODUCT_UPDATES_SOURCE);
  // A stored copy may be older than the products.
  const updates = hasServerData(updatesQuery) ? updatesQuery.data : null;
  const data = query.data
    ?.map((product) => getCurrentSummary(product, updates) ?? product)
    .filter((product) => product.status !== 'ended');
  return { ...query, data };
}
