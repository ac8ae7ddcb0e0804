// The nightly job. Each list is one document that is replaced whole, and nothing is removed until
// all are written, so a run that dies or repeats leaves every list usable.
import { EMPTY_BROWSING_HISTORY } from '../domain/index.js';
import { readAllProducts, readScheduledIds } from './catalogue.js';
import { createListBuilder } from './lists/shopperList.js';
import { buildSnapshot } from './lists/snapshot.js';
import { buildPopularList, createSimilarListBuilder } from './lists/storefrontLists.js';
import { writeInBatches } from './paging.js';
import { pruneProductUpdates } from './productUpdates.js';
import { getRecommendationRef, readAllShoppers } from './shoppers.js';
import { saveSnapshot } from './snapshotStore.js';

function hasActivity({ preferredCategories, history, orders }) {
  return preferredCategories.length > 0 || history !== EMPTY_BROWSING_HISTORY || orders.length > 0;
}

function writeSimilarLists(db, snapshot, now) {
  const buildSimilarList = createSimilarListBuilder(snapshot);
  return writeInBatches(db, [...snapshot.products.entries()], (batch, [item, product]) =>
    batch.set(db.collection('similarProducts').doc(product.id), buildSimilarList(item, now)),
  );
}

function writeShopperLists(db, snapshot, shoppers, now) {
  const buildList = createListBuilder(snapshot);
  return writeInBatches(db, shoppers, (batch, shopper) =>
    batch.set(getRecommendationRef(db, shopper.id), buildList(shopper, now)),
  );
}

export async function computeRecommendations({ db, getNow }) {
  const now = getNow();
  const [products, scheduledIds, allShoppers] = await Promise.all([
    readAllProducts(db),
    readScheduledIds(db, now),
    readAllShoppers(db, now),
  ]);
  const shoppers = allShoppers.filter(hasActivity);
  const snapshot = buildSnapshot({ products, shoppers, scheduledIds, now });

  await saveSnapshot(db, snapshot, now);
  await db.doc('storefront/popular').set(buildPopularList(snapshot, now));
  await writeSimilarLists(db, snapshot, now);
  await writeShopperLists(db, snapshot, shoppers, now);
  await pruneProductUpdates(db, now);
}
