// The database sorts by base price, but a list must be in the order of the prices that it shows.
import { calculateUnitPrice } from '../pricing/lines.js';

/**
 * `products` are the pages loaded so far, in `direction` of base price. Each of `onAirProducts`
 * moves to the position of its live price, or is omitted while that position is on a later page.
 */
export function sortByCurrentPrice({
  products,
  onAirProducts,
  direction,
  hasNextPage,
  slots,
  now,
}) {
  const sign = direction === 'asc' ? 1 : -1;
  const getSortKey = (product) => sign * calculateUnitPrice({ product, slots, now });
  const maxSortKey = hasNextPage ? sign * products[products.length - 1].basePrice : Infinity;
  const loadedIds = new Set(products.map(({ id }) => id));
  return [...products, ...onAirProducts.filter(({ id }) => !loadedIds.has(id))]
    .map((product) => ({ product, sortKey: getSortKey(product) }))
    .filter(({ sortKey }) => sortKey <= maxSortKey)
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ product }) => product);
}
