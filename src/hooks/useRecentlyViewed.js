import { listRecentlyViewedIds } from '@showcart/domain';
import { useSession } from '@/context/SessionContext';
import { useBrowsingHistory } from './useBrowsingHistory';
import { useProducts } from './useCatalogue';

/** A shopper's summaries come with their list, as `listedProducts`. A guest reads each product. */
export function useRecentlyViewed(listedProducts) {
  const { userId } = useSession();
  const productIds = listRecentlyViewedIds(useBrowsingHistory().history);
  const { values: guestProducts } = useProducts(userId ? [] : productIds);
  const products = userId
    ? productIds.map((productId) => listedProducts.find(({ id }) => id === productId))
    : guestProducts;
  return products.filter(Boolean);
}
