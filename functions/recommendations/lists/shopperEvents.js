// Converts a shopper's documents to the model's events.
// A shopper is `{ id, preferredCategories, history, orders }`.
import { DAY_MS, FULFILMENT_STATUSES, HOUR_MS, listViews } from '../../domain/index.js';

export const HISTORY_PERIOD_MS = 365 * DAY_MS;

// The client writes view times. One further ahead than this would otherwise stay fresh for ever.
const MAX_CLOCK_SKEW_MS = HOUR_MS;

/** Returns `{ itemId, type, at }` in time order, without what "Clear my history" covers. */
export function listShopperEvents({ history, orders }, now) {
  const views = listViews(history)
    .filter(({ at }) => Number.isInteger(at) && at <= now + MAX_CLOCK_SKEW_MS)
    .map(({ productId, at }) => ({ itemId: productId, type: 'view', at: Math.min(at, now) }));
  const purchases = orders
    .filter(({ status }) => FULFILMENT_STATUSES.includes(status))
    .filter(({ createdAt }) => createdAt > (history.clearedAt ?? 0))
    .flatMap(({ items, createdAt }) =>
      items.map(({ productId }) => ({ itemId: productId, type: 'purchase', at: createdAt })),
    );
  return [...views, ...purchases]
    .filter(({ at }) => at >= now - HISTORY_PERIOD_MS)
    .sort((first, second) => first.at - second.at);
}
