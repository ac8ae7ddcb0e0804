// Browsing and searching the catalogue. Ended products are left out.
import { buildSearchFilters, matchesProductName, PAGE_SIZE } from '@showcart/domain';

const LISTED_FILTER = ['status', 'in', ['onSale', 'soldOut']];

/** Maps each sort to its `[field, direction]`. */
export const PRODUCT_SORTS = {
  newest: ['createdAt', 'desc'],
  lowestPrice: ['basePrice', 'asc'],
  highestPrice: ['basePrice', 'desc'],
};

/** A null `line` or `categoryId` selects all. */
export function getShopSource({ line, categoryId, sort }) {
  const where = [LISTED_FILTER];
  if (line) where.push(['line', '==', line]);
  if (categoryId) where.push(['categoryId', '==', categoryId]);
  return { collection: 'products', where, orderBy: [PRODUCT_SORTS[sort]] };
}

/**
 * Resolves to `{ products, cursor }`, where `cursor` is null after the last page. `products` is
 * empty only if no later page has a match.
 */
export async function fetchSearchPage(backend, queryText, startAfter) {
  const candidates = await backend.readSource({
    collection: 'products',
    where: [LISTED_FILTER, ...buildSearchFilters(queryText)],
    limit: PAGE_SIZE,
    startAfter,
  });
  const products = candidates.filter((product) => matchesProductName(product, queryText));
  const cursor = candidates[PAGE_SIZE - 1] ?? null;
  if (products.length === 0 && cursor) return fetchSearchPage(backend, queryText, cursor);
  return { products, cursor };
}
