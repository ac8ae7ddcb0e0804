import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { ErrorCode } from '@showcart/domain';
import { createProduct } from '../../dev/fixtures/catalogue.js';
import { publishProduct } from '../../functions/catalogue/publishProduct.js';
import { readDocument } from '../../functions/core/documents.js';
import { REFRESH_RATE_LIMIT } from '../../functions/recommendations/refreshRecommendations.js';
import {
  getManifestRef,
  loadSnapshot,
  saveSnapshot,
} from '../../functions/recommendations/snapshotStore.js';
import { createRecommendationShop } from '../support/recommendationShop.js';
import { createTestServer } from '../support/testServer.js';

/** Mina chose Garden after the night's run. */
async function createShopAfterSurvey(testContext) {
  const shop = await createRecommendationShop(testContext);
  await shop.runJob();
  await shop.setUser('mina', { preferredCategories: ['garden'] });
  return shop;
}

async function readRefreshedList(shop) {
  await shop.refreshList('mina');
  return shop.readList('mina');
}

test('a refresh gives exactly the list of the nightly job', async (testContext) => {
  const shop = await createShopAfterSurvey(testContext);
  await shop.setView('mina', 'tent');
  await shop.addOrder('mina', 'armchair');
  await shop.runJob();
  const nightlyList = await shop.readList('mina');
  await shop.db.doc('users/mina/recommendations/current').delete();

  assert.deepEqual(await readRefreshedList(shop), nightlyList);
});

test('a refresh applies a survey saved since the night', async (testContext) => {
  const shop = await createShopAfterSurvey(testContext);

  const { productIds } = await readRefreshedList(shop);

  assert.equal(productIds[0], 'bonsai');
});

test('a refresh applies a view made since the night', async (testContext) => {
  const shop = await createShopAfterSurvey(testContext);
  await shop.setView('mina', 'tent');

  const { productIds } = await readRefreshedList(shop);

  assert.equal(productIds[0], 'tent');
});

test('a refresh works before the job has ever run', async (testContext) => {
  const shop = await createRecommendationShop(testContext);
  await shop.setUser('mina', { preferredCategories: ['garden'] });

  const { productIds } = await readRefreshedList(shop);

  assert.equal(productIds[0], 'bonsai');
});

test('a refresh leaves out what sold out since the night', async (testContext) => {
  const shop = await createShopAfterSurvey(testContext);
  await shop.updateProduct('lamp', { status: 'soldOut' });

  const { productIds } = await readRefreshedList(shop);

  assert.deepEqual(productIds, ['bonsai', 'armchair', 'tent']);
});

test('a refresh offers a product created since the night', async (testContext) => {
  const shop = await createShopAfterSurvey(testContext);
  await createProduct(shop, { id: 'orchid', name: 'Orchid', categoryId: 'garden' });
  await publishProduct(shop, 'orchid');

  const { productIds } = await readRefreshedList(shop);

  assert.ok(productIds.includes('orchid'));
});

test('a guest cannot refresh', async (testContext) => {
  const server = createTestServer(testContext);

  await assert.rejects(server.callAs(null, 'refreshRecommendations'), {
    code: ErrorCode.UNAUTHENTICATED,
  });
});

test('refreshes beyond the rate limit are refused', async (testContext) => {
  const shop = await createShopAfterSurvey(testContext);
  for (let count = 0; count < REFRESH_RATE_LIMIT.maxCount; count += 1)
    await shop.refreshList('mina');

  await assert.rejects(shop.refreshList('mina'), { code: ErrorCode.RATE_LIMITED });
});

test('a snapshot larger than one document is restored intact', async (testContext) => {
  const { db, getNow } = createTestServer(testContext);
  const snapshot = { values: new Uint8Array(randomBytes(2_000_000)) };

  await saveSnapshot(db, snapshot, getNow());

  assert.deepEqual(await loadSnapshot(db, await readDocument(getManifestRef(db))), snapshot);
});
