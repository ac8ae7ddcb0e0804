// Reads what lists are built from, as `{ id, preferredCategories, history, orders }`.
import { readDocument, readQuery } from '../core/documents.js';
import { getUserRef } from '../core/users.js';
import { EMPTY_BROWSING_HISTORY } from '../domain/index.js';
import { HISTORY_PERIOD_MS } from './lists/shopperEvents.js';
import { readInPages } from './paging.js';

const MAX_REFRESH_ORDER_COUNT = 50;

export function getRecommendationRef(db, userId) {
  return getUserRef(db, userId).collection('recommendations').doc('current');
}

export function getBrowsingHistoryRef(db, userId) {
  return getUserRef(db, userId).collection('browsingHistory').doc('current');
}

function queryRecentOrders(db, now) {
  return db
    .collection('orders')
    .where('createdAt', '>=', now - HISTORY_PERIOD_MS)
    .orderBy('createdAt', 'desc')
    .select('userId', 'status', 'createdAt', 'items');
}

export async function readShopper(db, { id, preferredCategories }, now) {
  const [history, orders] = await Promise.all([
    readDocument(getBrowsingHistoryRef(db, id)),
    readQuery(queryRecentOrders(db, now).where('userId', '==', id).limit(MAX_REFRESH_ORDER_COUNT)),
  ]);
  return { id, preferredCategories, history: history ?? EMPTY_BROWSING_HISTORY, orders };
}

/** Every shopper, apart from those who asked for deletion. */
export async function readAllShoppers(db, now) {
  const shoppersById = new Map();
  const usersQuery = db.collection('users').select('preferredCategories', 'deletionRequestedAt');
  for await (const user of readInPages(usersQuery)) {
    const { preferredCategories, deletionRequestedAt } = user.data();
    if (deletionRequestedAt !== null) continue;
    shoppersById.set(user.id, {
      id: user.id,
      preferredCategories,
      history: EMPTY_BROWSING_HISTORY,
      orders: [],
    });
  }

  for await (const history of readInPages(db.collectionGroup('browsingHistory'))) {
    const shopper = shoppersById.get(history.ref.parent.parent.id);
    if (shopper) shopper.history = history.data();
  }

  for await (const order of readInPages(queryRecentOrders(db, now))) {
    const { userId, status, createdAt, items } = order.data();
    // Dropping the embedded summaries keeps a year of orders within memory.
    const itemIds = items.map(({ productId }) => ({ productId }));
    shoppersById.get(userId)?.orders.push({ status, createdAt, items: itemIds });
  }
  return [...shoppersById.values()];
}
