// Categories, product search and stock counts.
import {
  buildSearchFilters,
  matchesProductName,
  normalizeProductCode,
  PAGE_SIZE,
} from '@showcart/domain';
import { sumBy, uniqBy } from 'es-toolkit';
import { CATEGORIES_SOURCE, useFormat } from '../appModules.js';
import { useLiveQueries, useLiveQuery } from './useSourceQuery.js';

/** Returns the categories as `{ value, label }`. */
export function useCategoryOptions() {
  const { localizeField } = useFormat();
  const { data: categories } = useLiveQuery(CATEGORIES_SOURCE);
  return (categories?.items ?? []).map((item) => ({
    value: item.id,
    label: localizeField(item, 'name'),
  }));
}

function listSearchSources(text) {
  const code = normalizeProductCode(text);
  const codeFilters = [
    ['code', '>=', code],
    ['code', '<', `${code}\uf8ff`],
  ];
  return [codeFilters, buildSearchFilters(text)]
    .filter((where) => where.length > 0)
    .map((where) => ({ collection: 'products', where, limit: PAGE_SIZE }));
}

/** One page of the products whose code starts with `text` or whose name matches it. */
export function useProductSearch(text) {
  const query = useLiveQueries(text === null ? [] : listSearchSources(text));
  if (!query.data) return query;
  const [codeMatches = [], nameCandidates = []] = query.data;
  const nameMatches = nameCandidates.filter((product) => matchesProductName(product, text));
  const products = uniqBy([...codeMatches, ...nameMatches], (product) => product.id);
  return { ...query, data: products.slice(0, PAGE_SIZE) };
}

/**
 * Follows the stock of up to 30 products. `getStock(product, optionId?)` returns the option's
 * count or the product's total, or undefined while loading.
 */
export function useStockLookup(productIds) {
  const source = { collection: 'stock', where: [['productId', 'in', productIds]] };
  const { data: stocks } = useLiveQuery(productIds.length > 0 ? source : null);
  return function getStock(product, optionId = null) {
    // A removed option keeps its stock document, which must not count towards the total.
    const isTotal = optionId === null && product.options.length > 0;
    const optionIds = isTotal ? product.options.map((option) => option.id) : [optionId];
    const isCounted = (stock) =>
      stock.productId === product.id && optionIds.includes(stock.optionId);
    return stocks && sumBy(stocks.filter(isCounted), (stock) => stock.available);
  };
}
