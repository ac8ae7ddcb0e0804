// Browsing and searching the catalogue. Ended products are left out.
import {
  buildComposingTextFilters,
  buildSearchFilters,
  matchesComposingText,
  matchesProductName,
  PAGE_SIZE,
  rankSearchResults,
} from '@showcart/domain';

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

function readCandidates(backend, filters, startAfter) {
  return backend.readSource({
    collection: 'products',
    where: [LISTED_FILTER, ...filters],
    limit: PAGE_SIZE,
    startAfter,
  });
}

async function fetchMatches(backend, queryText, startAfter) {
  const candidates = await readCandidates(backend, buildSearchFilters(queryText), startAfter);
  const products = candidates.filter((product) => matchesProductName(product, queryText));
  const cursor = candidates[PAGE_SIZE - 1] ?? null;
  if (products.length === 0 && cursor) return fetchMatches(backend, queryText, cursor);
  return { products, cursor };
}

/** Reads one page at most, since the next key replaces these results. */
async function fetchComposingMatches(backend, queryText) {
  const filters = buildComposingTextFilters(queryText);
  const candidates = filters.length > 0 ? await readCandidates(backend, filters) : [];
  return candidates.filter((product) => matchesComposingText(product, queryText));
}

/**
 * Resolves to `{ products, cursor }`, where `cursor` is null after the last page. `products` is
 * empty only if no later page has a match. Each page is ranked alone, so loaded rows never move.
 */
export async function fetchSearchPage(backend, queryText, startAfter) {
  const { products, cursor } = await fetchMatches(backend, queryText, startAfter);
  const hasNoMatch = products.length === 0 && !startAfter;
  const results = hasNoMatch ? await fetchComposingMatches(backend, queryText) : products;
  return { products: rankSearchResults(results, queryText), cursor };
}
