import { listRecentlyViewedIds } from '@showcart/domain';
import { useBrowsingHistory } from './useBrowsingHistory';
import { useProducts } from './useCatalogue';

/**
 * A shopper's summaries come with their list, as `listedProducts`. Any other product is read on its
 * own: a guest's, or one viewed since the list was built.
 */
export function useRecentlyViewed(listedProducts) {
  const productIds = listRecentlyViewedIds(useBrowsingHistory().history);
  const listedIds = listedProducts.map(({ id }) => id);
  const { values: unlistedProducts } = useProducts(
    productIds.filter((id) => !listedIds.includes(id)),
  );
  const products = [...listedProducts, ...unlistedProducts.filter(Boolean)];
  return productIds.map((productId) => products.find(({ id }) => id === productId)).filter(Boolean);
}
