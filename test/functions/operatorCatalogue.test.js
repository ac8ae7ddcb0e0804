import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSearchTokens, HOUR_MS } from '@showcart/domain';
import { createSlots } from '../../dev/fixtures/catalogue.js';
import { createPayingShopper, placeOrder } from '../../dev/fixtures/payments.js';
import { createOperatorServer, listOutcomes } from '../support/operatorServer.js';

const NEW_PRODUCT = {
  id: 'lamp',
  revision: 0,
  code: 'a-305',
  name: 'Dome lamp',
  line: 'online',
  categoryId: 'living',
  basePrice: 29_000,
  images: ['https://example.com/lamp.jpg'],
  initialStock: 5,
};

test('a new product is on sale and searchable', async (testContext) => {
  const { runAction, readPath } = await createOperatorServer(testContext);

  await runAction('saveProduct', NEW_PRODUCT);

  const product = await readPath('products/lamp');
  assert.deepEqual([product.code, product.status, product.revision], ['A-305', 'onSale', 1]);
  assert.deepEqual(product.searchTokens, buildSearchTokens(product));
});

test('each new option gets its opening stock', async (testContext) => {
  const { runAction, readPath } = await createOperatorServer(testContext);
  const options = [
    { id: 'teal', label: 'Teal', extraPrice: 0, initialStock: 7 },
    { id: 'gold', label: 'Gold', extraPrice: 3000, initialStock: 0 },
  ];

  await runAction('saveProduct', { ...NEW_PRODUCT, options });

  const product = await readPath('products/lamp');
  assert.equal((await readPath('stock/lamp.teal')).available, 7);
  assert.deepEqual(
    product.options.map((option) => option.isSoldOut),
    [false, true],
  );
});

test('editing a product leaves its stock alone', async (testContext) => {
  const { product, runAction, readPath } = await createOperatorServer(testContext);

  await runAction('saveProduct', { ...product, initialStock: 3 });

  assert.equal((await readPath('stock/chair')).available, 100);
});

test('removing every option does not revive the stock from before them', async (testContext) => {
  const { product, runAction, readPath } = await createOperatorServer(testContext);
  const options = [{ id: 'teal', label: 'Teal', extraPrice: 0, initialStock: 7 }];
  await runAction('saveProduct', { ...product, options });

  await runAction('saveProduct', { ...product, revision: 2, options: [] });

  assert.equal((await readPath('stock/chair')).available, 0);
  assert.equal((await readPath('products/chair')).status, 'soldOut');
});

test("a stale edit is refused and keeps the colleague's change", async (testContext) => {
  const { product, runAction, readPath } = await createOperatorServer(testContext);
  await runAction('saveProduct', { ...product, basePrice: 45_000 });

  await assert.rejects(runAction('saveProduct', { ...product, name: 'Wool armchair' }), {
    code: 'STALE_EDIT',
  });

  assert.equal((await readPath('products/chair')).basePrice, 45_000);
});

test('of two products saved at once with one code, one is refused', async (testContext) => {
  const { runAction } = await createOperatorServer(testContext);

  const outcomes = await listOutcomes([
    runAction('saveProduct', NEW_PRODUCT),
    runAction('saveProduct', { ...NEW_PRODUCT, id: 'other', code: 'A-305' }),
  ]);

  assert.deepEqual(outcomes, ['DUPLICATE_CODE', 'ok']);
});

test('ending a product reaches the published schedule', async (testContext) => {
  const { server, product, runAction, readCollection } = await createOperatorServer(testContext);
  const startAt = server.getNow();
  await createSlots(server, [{ productId: 'chair', startAt, endAt: startAt + HOUR_MS }]);

  await runAction('saveProduct', { ...product, isEnded: true });

  const [day] = await readCollection('scheduleDays');
  assert.equal(day.products[0].status, 'ended');
});

test('a product in an unknown category is refused', async (testContext) => {
  const { runAction } = await createOperatorServer(testContext);

  await assert.rejects(runAction('saveProduct', { ...NEW_PRODUCT, categoryId: 'absent' }), {
    code: 'NOT_FOUND',
  });
});

test('a stock change and a sale at the same moment both count', async (testContext) => {
  const { server, runAction, readPath } = await createOperatorServer(testContext);
  const shopper = await createPayingShopper(server);

  await Promise.all([
    placeOrder(server, shopper, { lines: [{ productId: 'chair', quantity: 3 }] }),
    runAction('changeStock', { adjustmentId: 'restock', productId: 'chair', delta: 20 }),
  ]);

  assert.equal((await readPath('stock/chair')).available, 117);
});

test('a repeated stock change is applied and logged once', async (testContext) => {
  const { runAction, readCollection } = await createOperatorServer(testContext);
  const adjustment = { adjustmentId: 'damage', productId: 'chair', delta: -10 };
  await runAction('changeStock', adjustment);

  assert.deepEqual(await runAction('changeStock', adjustment), { available: 90 });
  assert.equal((await readCollection('activity')).length, 1);
});

test('the activity log records who changed which field, and when', async (testContext) => {
  const { server, operator, product, runAction, readPath, readCollection } =
    await createOperatorServer(testContext);
  await runAction('saveProduct', product);
  server.advanceClock(HOUR_MS);

  await runAction('saveProduct', { ...(await readPath('products/chair')), basePrice: 45_000 });

  const entry = (await readCollection('activity')).find(
    ({ createdAt }) => createdAt === server.getNow(),
  );
  assert.equal(entry.operatorEmail, operator.email);
  assert.deepEqual(entry.changes, [{ field: 'basePrice', from: 50_000, to: 45_000 }]);
});

test('a category without products can be removed', async (testContext) => {
  const { runAction, readPath } = await createOperatorServer(testContext);

  await runAction('saveCategories', {
    revision: 0,
    items: [{ id: 'living', name: 'Home', icon: 'bed' }],
  });

  const { items } = await readPath('storefront/categories');
  assert.deepEqual(
    items.map((item) => item.name),
    ['Home'],
  );
});

test('a category with products cannot be removed', async (testContext) => {
  const { runAction } = await createOperatorServer(testContext);

  await assert.rejects(runAction('saveCategories', { revision: 0, items: [] }), {
    details: { reason: 'categoryInUse', name: 'Living' },
  });
});
