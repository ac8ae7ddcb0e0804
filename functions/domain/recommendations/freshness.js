// Keeps stored lists true between two nights: product changes, new orders and new history.
import { DAY_MS } from '../common/time.js';
import { EMPTY_BROWSING_HISTORY } from './browsingHistory.js';

const JUST_BOUGHT_PERIOD_MS = 30 * DAY_MS;

/** A pending order counts, since it may yet be paid. */
export function listJustBoughtIds(orders, now) {
  return orders
    .filter(({ status }) => status !== 'cancelled' && status !== 'failed')
    .filter(({ createdAt }) => now - createdAt < JUST_BOUGHT_PERIOD_MS)
    .flatMap((order) => order.items.map((item) => item.productId));
}

/**
 * Returns the current form of a stored summary. `updates` is `storefront/productUpdates` or null.
 * Null means that the product changed and `updates` had no room for its summary.
 */
export function getCurrentSummary(product, updates) {
  const update = updates?.products[product.id];
  return update ? update.summary : product;
}

/** The current form of `products`, followed by the other products created or changed since. */
export function mergeProductUpdates(products, updates) {
  const summariesById = new Map(products.map((product) => [product.id, product]));
  for (const [productId, { summary }] of Object.entries(updates?.products ?? {})) {
    summariesById.set(productId, summary);
  }
  return [...summariesById.values()].filter(Boolean);
}

/** False for a list so old that `updates` no longer holds every change since. */
export function isCoveredByUpdates(list, updates) {
  return list.generatedAt >= (updates?.since ?? 0);
}

/** Changes with every edit of a shopper's preferences or browsing history. */
export function getRecommendationInputKey({ preferredCategories, history }) {
  const { viewedProductIds, viewTimes, hiddenProductIds, clearedAt } = history;
  return [
    preferredCategories.join(),
    viewedProductIds[0],
    viewTimes[0],
    hiddenProductIds[0],
    hiddenProductIds.length,
    clearedAt,
  ].join('|');
}

const EMPTY_INPUT = { preferredCategories: [], history: EMPTY_BROWSING_HISTORY };

/** `shopper` is `{ preferredCategories, history, orders }`. `list` is null where none exists. */
export function isRecommendationOutdated(list, shopper) {
  const listInputKey = list?.inputKey ?? getRecommendationInputKey(EMPTY_INPUT);
  return (
    listInputKey !== getRecommendationInputKey(shopper) ||
    shopper.orders.some((order) => order.createdAt > (list?.generatedAt ?? 0))
  );
}
