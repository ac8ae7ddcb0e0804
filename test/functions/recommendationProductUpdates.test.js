import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, SECOND_MS } from '@showcart/domain';
import { range } from 'es-toolkit';
import { publishProduct } from '../../functions/catalogue/publishProduct.js';
import { readDocument } from '../../functions/core/documents.js';
import {
  getProductUpdatesRef,
  MAX_UPDATED_SUMMARY_COUNT,
  pruneProductUpdates,
} from '../../functions/recommendations/productUpdates.js';
import { createRecommendationShop } from '../support/recommendationShop.js';

async function readUpdatedProducts(shop) {
  const updates = await readDocument(getProductUpdatesRef(shop.db));
  return updates.products;
}

async function createShopWithPriceChange(testContext) {
  const shop = await createRecommendationShop(testContext);
  await shop.updateProduct('lamp', { basePrice: 61_000 });
  return shop;
}

test('a price change is published for the stored lists', async (testContext) => {
  const shop = await createShopWithPriceChange(testContext);

  assert.equal((await readUpdatedProducts(shop)).lamp.summary.basePrice, 61_000);
});

test('publishing an unchanged product writes nothing', async (testContext) => {
  const shop = await createShopWithPriceChange(testContext);
  const previousUpdates = await readUpdatedProducts(shop);
  shop.advanceClock(SECOND_MS);

  await publishProduct(shop, 'lamp');

  assert.deepEqual(await readUpdatedProducts(shop), previousUpdates);
});

test('the job removes the updates that its lists include', async (testContext) => {
  const shop = await createShopWithPriceChange(testContext);
  shop.advanceClock(DAY_MS);

  await shop.runJob();

  assert.deepEqual(await readUpdatedProducts(shop), {});
});

test('an update made while the job runs is kept', async (testContext) => {
  const shop = await createShopWithPriceChange(testContext);
  const jobStartAt = shop.getNow() - SECOND_MS;

  await pruneProductUpdates(shop.db, jobStartAt);

  assert.deepEqual(Object.keys(await readUpdatedProducts(shop)), ['lamp']);
});

test('a change beyond the limit is recorded without its summary', async (testContext) => {
  const shop = await createRecommendationShop(testContext);
  const entries = range(MAX_UPDATED_SUMMARY_COUNT).map((index) => [
    `product-${index}`,
    { summary: {}, updatedAt: 0 },
  ]);
  await getProductUpdatesRef(shop.db).set({ products: Object.fromEntries(entries) });

  await shop.updateProduct('lamp', { basePrice: 61_000 });

  assert.equal((await readUpdatedProducts(shop)).lamp.summary, null);
});
