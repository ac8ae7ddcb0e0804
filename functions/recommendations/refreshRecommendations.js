// Rebuilds one shopper's list during the day, from the night's model and their latest history.
import { isEqual } from 'es-toolkit';
import { readDocuments } from '../core/documents.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { MINUTE_MS } from '../domain/index.js';
import { readNewestProducts } from './catalogue.js';
import { createListBuilder } from './lists/shopperList.js';
import { buildSnapshot } from './lists/snapshot.js';
import { getProductUpdatesRef } from './productUpdates.js';
import { getRecommendationRef, readShopper } from './shoppers.js';
import { getManifestRef, isLoadableManifest, loadSnapshot } from './snapshotStore.js';

export const REFRESH_RATE_LIMIT = {
  name: 'refreshRecommendations',
  maxCount: 20,
  windowMs: MINUTE_MS,
};
const FIRST_DAY_PRODUCT_COUNT = 200;

// This instance's copy of the current snapshot: `{ snapshotId, snapshot, updates, buildList }`.
// `snapshot` is a promise, so that concurrent requests share one load.
let cache = null;

async function loadCachedListBuilder(db, manifest, updates) {
  if (cache?.snapshotId !== manifest.snapshotId) {
    cache = { snapshotId: manifest.snapshotId, snapshot: loadSnapshot(db, manifest) };
  }
  const entry = cache;
  try {
    const snapshot = await entry.snapshot;
    if (!isEqual(entry.updates, updates)) {
      entry.buildList = createListBuilder(snapshot, updates);
      entry.updates = updates;
    }
    return entry.buildList;
  } catch (error) {
    cache = null;
    throw error;
  }
}

async function loadListBuilder(db, now) {
  // One read of both, so the updates are never those pruned for a later snapshot.
  const [manifest, updates] = await readDocuments(db, [
    getManifestRef(db),
    getProductUpdatesRef(db),
  ]);
  if (isLoadableManifest(manifest)) return loadCachedListBuilder(db, manifest, updates);

  // Before the first night, names and categories are all that the model has.
  const products = await readNewestProducts(db, FIRST_DAY_PRODUCT_COUNT);
  return createListBuilder(buildSnapshot({ products, shoppers: [], scheduledIds: new Set(), now }));
}

export async function refreshRecommendations(context, user) {
  const { db } = context;
  await enforceRateLimit(context, REFRESH_RATE_LIMIT, user.id);
  const now = context.getNow();
  const [buildList, shopper] = await Promise.all([
    loadListBuilder(db, now),
    readShopper(db, user, now),
  ]);
  const list = buildList(shopper, now);
  await getRecommendationRef(db, user.id).set(list);
  return { inputKey: list.inputKey };
}
