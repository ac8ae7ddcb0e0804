// Live catalogue documents.
import { CATEGORIES_SOURCE, getProductSource } from '@/services/catalogue';
import { useLiveQueries, useLiveQuery } from './useSourceQuery';

const NO_CATEGORIES = [];

export function useCategories() {
  return useLiveQuery(CATEGORIES_SOURCE).data?.items ?? NO_CATEGORIES;
}

export function useProduct(productId) {
  return useLiveQuery(getProductSource(productId));
}

/** `productIds` must be distinct. `data` has null for a missing product. */
export function useProducts(productIds) {
  return useLiveQueries(productIds.map(getProductSource));
}
