import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProduct, createSlots } from '../../dev/fixtures/catalogue.js';
import { publishProduct } from '../../functions/catalogue/publishProduct.js';
import { readQuery } from '../../functions/core/documents.js';
import { createTestServer } from '../support/testServer.js';

const START_AT = Date.parse('2028-01-08T22:30+09:00');
const END_AT = Date.parse('2028-01-09T01:00+09:00');

async function createOvernightSlot(testContext) {
  const server = createTestServer(testContext, { now: START_AT });
  const product = await createProduct(server);
  await createSlots(server, [{ productId: product.id, startAt: START_AT, endAt: END_AT }]);
  return { server, product };
}

test('a slot that crosses midnight is published on both days', async (testContext) => {
  const { server } = await createOvernightSlot(testContext);

  const days = await readQuery(server.db.collection('scheduleDays'));

  assert.deepEqual(
    days.map((day) => [day.id, day.slots.length]),
    [
      ['2028-01-08', 1],
      ['2028-01-09', 1],
    ],
  );
});

test('a product change reaches every day that shows the product', async (testContext) => {
  const { server, product } = await createOvernightSlot(testContext);

  await server.db.doc(`products/${product.id}`).update({ status: 'soldOut' });
  await publishProduct(server, product.id);

  const days = await readQuery(server.db.collection('scheduleDays'));
  assert.deepEqual(
    days.map((day) => day.products[0].status),
    ['soldOut', 'soldOut'],
  );
});
