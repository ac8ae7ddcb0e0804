// Recommendation lists and the browsing history that they are built from.
import { SECOND_MS } from '@showcart/domain';

const REFRESH_TIMEOUT_MS = 10 * SECOND_MS;

export const POPULAR_SOURCE = { document: 'storefront/popular' };
export const PRODUCT_UPDATES_SOURCE = { document: 'storefront/productUpdates' };

/** Replaces POPULAR_SOURCE until the nightly job has run once. */
export const NEWEST_PRODUCTS_SOURCE = {
  collection: 'products',
  orderBy: [['createdAt', 'desc']],
  limit: 6,
};

export function getSimilarProductsSource(productId) {
  return { document: `similarProducts/${productId}` };
}

export function getCategoryProductsSource(categoryId) {
  return {
    collection: 'products',
    where: [
      ['categoryId', '==', categoryId],
      ['status', '==', 'onSale'],
    ],
    limit: 8,
  };
}

export function getRecommendationSource(userId) {
  return { document: `users/${userId}/recommendations/current` };
}

export function getBrowsingHistorySource(userId) {
  return { document: `users/${userId}/browsingHistory/current` };
}

export function getLatestOrdersSource(userId) {
  return {
    collection: 'orders',
    where: [['userId', '==', userId]],
    orderBy: [['createdAt', 'desc']],
    limit: 2,
    isPersonal: true,
  };
}

export function saveBrowsingHistory(backend, userId, history) {
  const { viewedProductIds, viewTimes, hiddenProductIds, clearedAt } = history;
  const data = { viewedProductIds, viewTimes, hiddenProductIds, clearedAt };
  return backend.commitWrites([
    { type: 'set', path: getBrowsingHistorySource(userId).document, data },
  ]);
}

/** Resolves to `{ inputKey }` of the list that the server wrote. */
export function refreshRecommendations(backend) {
  return backend.callFunction('refreshRecommendations', {}, { timeoutMs: REFRESH_TIMEOUT_MS });
}
