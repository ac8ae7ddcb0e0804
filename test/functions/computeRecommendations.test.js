import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildUser, DAY_MS, HOUR_MS } from '@showcart/domain';
import { range } from 'es-toolkit';
import { createSlots } from '../../dev/fixtures/catalogue.js';
import { readDocument } from '../../functions/core/documents.js';
import { getProductUpdatesRef } from '../../functions/recommendations/productUpdates.js';
import { createRecommendationShop } from '../support/recommendationShop.js';

const POPULAR_PATH = 'storefront/popular';

/** Runs the job with every write to a shopper's list failing. */
async function runInterruptedJob(testContext, shop) {
  const batchPrototype = Object.getPrototypeOf(shop.db.batch());
  const originalSet = batchPrototype.set;
  const setMock = testContext.mock.method(batchPrototype, 'set', function set(ref, ...args) {
    if (ref.parent.id === 'recommendations') throw new Error('Injected write failure');
    return originalSet.call(this, ref, ...args);
  });
  await assert.rejects(shop.runJob(), /Injected write failure/);
  setMock.mock.restore();
}

test('a shop with no sales lists scheduled products first, then the newest', async (testContext) => {
  const shop = await createRecommendationShop(testContext);
  const startAt = shop.getNow() + DAY_MS;
  await createSlots(shop, [{ productId: 'bonsai', startAt, endAt: startAt + HOUR_MS }]);

  await shop.runJob();

  assert.deepEqual(await shop.readProductIds(POPULAR_PATH), ['bonsai', 'armchair', 'lamp', 'tent']);
});

test('the online list holds only the non-broadcast line', async (testContext) => {
  const shop = await createRecommendationShop(testContext);

  await shop.runJob();

  assert.deepEqual(await shop.readProductIds(POPULAR_PATH, 'onlineProducts'), ['lamp']);
});

test('cancelled, failed and pending orders do not count as sales', async (testContext) => {
  const shop = await createRecommendationShop(testContext);
  await shop.setUser('mina');
  await shop.addOrder('mina', 'tent');
  for (const status of ['cancelled', 'failed', 'pending'])
    await shop.addOrder('mina', 'bonsai', status);

  await shop.runJob();

  assert.deepEqual(await shop.readProductIds(POPULAR_PATH), ['tent', 'armchair', 'lamp', 'bonsai']);
});

test('a list follows the views, purchases and preferred categories of its shopper', async (testContext) => {
  const shop = await createRecommendationShop(testContext);
  await shop.setUser('mina', { preferredCategories: ['garden'] });
  await shop.setView('mina', 'tent');
  await shop.addOrder('mina', 'armchair');

  await shop.runJob();

  const { entries } = await shop.readList('mina');
  const reasons = entries.map(({ product, reason }) => [product.id, reason.type]);
  assert.deepEqual(Object.fromEntries(reasons), {
    tent: 'viewed',
    lamp: 'premiere',
    bonsai: 'preferred',
  });
});

test('each product gets a list of similar products', async (testContext) => {
  const shop = await createRecommendationShop(testContext);

  await shop.runJob();

  assert.deepEqual(await shop.readProductIds('similarProducts/armchair'), ['lamp']);
});

test('a shopper who asked for deletion gets no list', async (testContext) => {
  const shop = await createRecommendationShop(testContext);
  await shop.setUser('mina', { preferredCategories: ['garden'], deletionRequestedAt: 1 });

  await shop.runJob();

  assert.equal(await shop.readList('mina'), null);
});

test('shoppers and orders beyond the first page are read', async (testContext) => {
  const shop = await createRecommendationShop(testContext);
  const createdAt = shop.getNow();
  const batch = shop.db.batch();
  for (const userId of range(520).map(String)) {
    batch.set(shop.db.doc(`users/${userId}`), buildUser({ userId, now: createdAt }));
    batch.set(shop.db.doc(`orders/${userId}`), {
      userId,
      status: 'paid',
      items: [{ productId: 'lamp' }],
      createdAt,
    });
  }
  await batch.commit();

  await shop.runJob();

  const lists = await shop.db.collectionGroup('recommendations').count().get();
  assert.equal(lists.data().count, 520);
});

test('a second run writes the same list', async (testContext) => {
  const shop = await createRecommendationShop(testContext);
  await shop.setUser('mina', { preferredCategories: ['garden'] });
  await shop.runJob();
  const firstList = await shop.readList('mina');

  await shop.runJob();

  assert.deepEqual(await shop.readList('mina'), firstList);
});

test('an interrupted run leaves the previous list and the updates that it needs', async (testContext) => {
  const shop = await createRecommendationShop(testContext);
  await shop.setUser('mina', { preferredCategories: ['garden'] });
  await shop.runJob();
  await shop.updateProduct('bonsai', { basePrice: 61_000 });
  const readState = () =>
    Promise.all([shop.readList('mina'), readDocument(getProductUpdatesRef(shop.db))]);
  const previousState = await readState();
  shop.advanceClock(DAY_MS);

  await runInterruptedJob(testContext, shop);

  assert.deepEqual(await readState(), previousState);
});

test('only the current and the previous model are kept', async (testContext) => {
  const shop = await createRecommendationShop(testContext);

  for (let night = 0; night < 4; night += 1) {
    await shop.runJob();
    shop.advanceClock(DAY_MS);
  }

  assert.equal((await shop.db.collectionGroup('modelChunks').get()).size, 2);
});
