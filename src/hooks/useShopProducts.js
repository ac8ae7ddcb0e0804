import { findLiveSlot, listSlotOffers, sortByCurrentPrice } from '@showcart/domain';
import { useSchedule } from '@/context/ScheduleContext';
import { getShopSource, PRODUCT_SORTS } from '@/services/products';
import { usePagedQuery } from './useSourceQuery';
import { useUpdatedProducts } from './useUpdatedProducts';

function useSortedProducts({ line, categoryId, sort }) {
  const { slots, slotTime, productsById } = useSchedule();
  const query = usePagedQuery(getShopSource({ line, categoryId, sort }));
  const [sortField, direction] = PRODUCT_SORTS[sort];
  if (sortField !== 'basePrice' || !query.data) return query;

  const liveSlot = findLiveSlot(slots, slotTime);
  const onAirProducts = (liveSlot ? listSlotOffers(liveSlot) : [])
    .map(({ productId }) => productsById.get(productId))
    .filter((product) => product && product.status !== 'ended')
    .filter((product) => !line || product.line === line)
    .filter((product) => !categoryId || product.categoryId === categoryId);
  const data = sortByCurrentPrice({
    products: query.data,
    onAirProducts,
    direction,
    hasNextPage: query.hasNextPage,
    slots,
    now: slotTime,
  });
  return { ...query, data };
}

/** The Shop tab's paged products. A null `line` or `categoryId` selects all. */
export function useShopProducts({ line, categoryId, sort }) {
  return useUpdatedProducts(useSortedProducts({ line, categoryId, sort }));
}
