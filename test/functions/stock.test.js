import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@showcart/domain';
import { pick, range } from 'es-toolkit';
import { runPayRush } from '../../bench/rush/payRush.js';
import { createProduct, createSlots } from '../../dev/fixtures/catalogue.js';
import { createPayingShopper } from '../../dev/fixtures/payments.js';
import { adjustStock } from '../../functions/stock/adjustStock.js';
import {
  createPaymentShop,
  interceptCommit,
  PAY_COMMITS,
  simulateCrash,
} from '../support/paymentShop.js';

const OPTIONS = [
  { id: 'small', label: 'Small', stock: 1 },
  { id: 'large', label: 'Large', stock: 5 },
];

function adjustProductStock(shop, delta, adjustmentId = randomUUID()) {
  return adjustStock(shop.server, { productId: shop.product.id, delta, adjustmentId });
}

function readProduct(shop) {
  return shop.readPath(`products/${shop.product.id}`);
}

function scheduleProduct({ server, product }) {
  const startAt = server.getNow();
  return createSlots(server, [{ productId: product.id, startAt, endAt: startAt + HOUR_MS }]);
}

test('20 buyers at once on a stock of 100 all get an order', async () => {
  const rush = await runPayRush({ buyerCount: 20, productCount: 1, stock: 100 });

  assert.deepEqual(pick(rush, ['unitsSold', 'stockLeft', 'errors']), {
    unitsSold: 20,
    stockLeft: 80,
    errors: 0,
  });
});

test('60 buyers on eight instances buy exactly the stock of 25', async () => {
  const rush = await runPayRush({ buyerCount: 60, productCount: 1, stock: 25 });

  assert.deepEqual(pick(rush, ['unitsSold', 'stockLeft', 'soldOutAnswers', 'unmatchedCharges']), {
    unitsSold: 25,
    stockLeft: 0,
    soldOutAnswers: 35,
    unmatchedCharges: 0,
  });
});

test('of two orders of 3 at once on a stock of 5, one is sold out and uncharged', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { stock: 5 } });
  const otherShopper = await createPayingShopper(shop.server);
  const fields = { lines: [{ productId: shop.product.id, quantity: 3 }], expectedTotal: 135_000 };
  const context = interceptCommit(shop.server, PAY_COMMITS.reservation, () =>
    shop.payAs(otherShopper, fields),
  );

  const { orderId } = await shop.pay(fields, context);

  assert.deepEqual((await shop.readOrder(orderId)).failure, {
    code: 'SOLD_OUT',
    details: { productId: shop.product.id, optionId: null, available: 2 },
  });
  assert.equal(await shop.readStock(), 2);
  assert.deepEqual(shop.listCharges(), [135_000]);
});

test('an order with one line that sells out releases its other lines', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await createProduct(shop.server, { id: 'lamp', stock: 1 });
  const context = interceptCommit(shop.server, PAY_COMMITS.order, () =>
    adjustStock(shop.server, { productId: 'lamp', delta: -1, adjustmentId: 'damaged' }),
  );
  const lines = [...shop.lines, { productId: 'lamp', quantity: 1 }];

  const { status } = await shop.pay({ lines, expectedTotal: 90_000 }, context);

  assert.equal(status, 'failed');
  assert.deepEqual([await shop.readStock(), await shop.readStock('lamp')], [100, 0]);
});

test('a reservation that cannot commit fails as BUSY and not as SOLD_OUT', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const context = interceptCommit(shop.server, PAY_COMMITS.reservation, simulateCrash);

  const { orderId } = await shop.pay({}, context);

  assert.equal((await shop.readOrder(orderId)).failure.code, 'BUSY');
  assert.deepEqual(shop.listCharges(), []);
});

test('a sold-out option is refused before an order exists', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { options: OPTIONS } });
  const item = { productId: shop.product.id, optionId: 'small' };

  await assert.rejects(shop.pay({ lines: [{ ...item, quantity: 2 }], expectedTotal: 90_000 }), {
    code: 'SOLD_OUT',
    details: { ...item, available: 1 },
  });
  assert.deepEqual(await shop.listPath('orders'), []);
});

test('an ended product is refused although it has stock', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { status: 'ended' } });

  await assert.rejects(shop.pay(), { code: 'SOLD_OUT' });
});

test('the last unit of an option flags only that option', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { options: OPTIONS } });

  await shop.pay({ lines: [{ productId: shop.product.id, optionId: 'small', quantity: 1 }] });

  const { status, options } = await readProduct(shop);
  assert.equal(status, 'onSale');
  assert.deepEqual(
    options.map((option) => option.isSoldOut),
    [true, false],
  );
});

test('the last unit marks the product sold out in the published schedule', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { stock: 1 } });
  await scheduleProduct(shop);

  await shop.pay();

  const [day] = await shop.listPath('scheduleDays');
  assert.equal(day.products[0].status, 'soldOut');
});

test('cancelling the last unit puts the product on sale again', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { stock: 1 } });

  await shop.placeOrder({ status: 'cancelled' });

  assert.deepEqual(pick(await readProduct(shop), ['status', 'revision']), {
    status: 'onSale',
    revision: 1,
  });
});

test('a sale writes no document that viewers listen to', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await scheduleProduct(shop);
  async function listUpdateTimes() {
    const snapshots = await Promise.all(
      ['products', 'scheduleDays', 'storefront'].map((id) => shop.server.db.collection(id).get()),
    );
    return snapshots.flatMap(({ docs }) => docs.map((snapshot) => snapshot.updateTime));
  }
  const updateTimesBefore = await listUpdateTimes();

  await shop.pay();

  assert.deepEqual(await listUpdateTimes(), updateTimesBefore);
});

test('the sweep sets a sold-out flag that a crash left unset', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { stock: 1 } });
  const server = interceptCommit(shop.server, 1, simulateCrash);
  await adjustProductStock({ ...shop, server }, -1);
  assert.equal((await readProduct(shop)).status, 'onSale');

  await shop.sweepAfter(MINUTE_MS);

  assert.equal((await readProduct(shop)).status, 'soldOut');
});

test('an adjustment sent three times at once applies once', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await Promise.all(range(3).map(() => adjustProductStock(shop, 10, 'delivery')));

  assert.equal(await shop.readStock(), 110);
});

test('an adjustment stops at 0', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { stock: 3 } });

  assert.deepEqual(await adjustProductStock(shop, -10), { available: 0, delta: -3 });
});

test('an adjustment creates a missing stock document', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { stock: 0 } });
  await shop.server.db.doc(`stock/${shop.product.id}`).delete();

  await adjustProductStock(shop, 4);

  assert.equal(await shop.readStock(), 4);
  assert.equal((await readProduct(shop)).status, 'onSale');
});

test('a restock leaves an ended product ended', async (testContext) => {
  const shop = await createPaymentShop(testContext, { product: { stock: 0, status: 'ended' } });

  await adjustProductStock(shop, 4);

  assert.equal((await readProduct(shop)).status, 'ended');
});
