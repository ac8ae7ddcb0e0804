// A shopper's views and hidden products: one bounded document, with the latest entries first.
import { HOUR_MS } from '../common/time.js';

// firestore.rules repeats both limits.
export const MAX_VIEW_COUNT = 100;
export const MAX_HIDDEN_COUNT = 200;

/** `viewTimes` runs parallel to `viewedProductIds`, because rules cannot check a list of maps. */
export const EMPTY_BROWSING_HISTORY = Object.freeze({
  viewedProductIds: [],
  viewTimes: [],
  hiddenProductIds: [],
  clearedAt: null,
});

export function listViews({ viewedProductIds, viewTimes }) {
  return viewedProductIds.map((productId, index) => ({ productId, at: viewTimes[index] }));
}

/** The view replaces one of the same product within the last hour. */
export function addView(history, productId, now) {
  const earlierViews = listViews(history).filter(
    (view) => view.productId !== productId || now - view.at >= HOUR_MS,
  );
  const views = [{ productId, at: now }, ...earlierViews].slice(0, MAX_VIEW_COUNT);
  return {
    ...history,
    viewedProductIds: views.map((view) => view.productId),
    viewTimes: views.map((view) => view.at),
  };
}

/** Adds the views of `guestHistory` made since `history` was cleared. Repeating it changes nothing. */
export function mergeViews(history, guestHistory) {
  const guestViews = listViews(guestHistory).filter(({ at }) => at > (history.clearedAt ?? 0));
  const views = [...listViews(history), ...guestViews].sort(
    (first, second) => first.at - second.at,
  );
  const emptyHistory = { ...history, viewedProductIds: [], viewTimes: [] };
  return views.reduce((merged, { productId, at }) => addView(merged, productId, at), emptyHistory);
}

export function removeHiddenProduct(history, productId) {
  const hiddenProductIds = history.hiddenProductIds.filter((hiddenId) => hiddenId !== productId);
  return { ...history, hiddenProductIds };
}

export function addHiddenProduct(history, productId) {
  const { hiddenProductIds: otherIds } = removeHiddenProduct(history, productId);
  return { ...history, hiddenProductIds: [productId, ...otherIds].slice(0, MAX_HIDDEN_COUNT) };
}

/** Removes the views, and marks earlier purchases as no longer to be used. */
export function clearBrowsingHistory(history, now) {
  return { ...history, viewedProductIds: [], viewTimes: [], clearedAt: now };
}

const RECENTLY_VIEWED_COUNT = 10;

export function listRecentlyViewedIds(history) {
  return [...new Set(history.viewedProductIds)].slice(0, RECENTLY_VIEWED_COUNT);
}
