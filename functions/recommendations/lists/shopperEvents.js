// Converts a shopper's documents to the model's events.
// A shopper is `{ id, preferredCategories, history, orders }`.
import { DAY_MS, FULFILMENT_STATUSES, HOUR_MS, listViews } from '../../domain/index.js';

export const HISTORY_PERIOD_MS = 365 * DAY_MS;

// The client writes view times. One further ahead than this would otherwise stay fresh for ever.
const MAX_CLOCK_SKEW_MS = HOUR_MS;

/** Returns `{ itemId, type, at }` in time order, without what "Clear my history" covers. */
export function listShopperEvents({ history, orders }, now) {
  const events = [];
  function addEvent(itemId, type, at) {
    if (at >= now - HISTORY_PERIOD_MS) events.push({ itemId, type, at });
  }

  for (const { productId, at } of listViews(history)) {
    if (!Number.isInteger(at) || at > now + MAX_CLOCK_SKEW_MS) continue;
    addEvent(productId, 'view', Math.min(at, now));
  }
  for (const { status, createdAt, items } of orders) {
    if (!FULFILMENT_STATUSES.includes(status) || createdAt <= (history.clearedAt ?? 0)) continue;
    for (const { productId } of items) addEvent(productId, 'purchase', createdAt);
  }
  return events.sort((first, second) => first.at - second.at);
}
