import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick, range } from 'es-toolkit';
import { advanceOrder } from '../../functions/orders/advanceOrder.js';
import { countOutcomes, createPaymentShop } from '../support/paymentShop.js';

test('delivery moves the pending points into the balance through the ledger', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  const order = await shop.placeOrder({ status: 'delivered' });

  assert.deepEqual(pick(await shop.readUser(), ['pointsBalance', 'pointsPending']), {
    pointsBalance: 4500,
    pointsPending: 0,
  });
  const entries = await shop.listOwned('pointsLedger');
  assert.deepEqual(
    entries.map((entry) => [entry.id, entry.amount]),
    [[`${order.id}_earned`, 4500]],
  );
});

test('two deliveries at once credit the points once', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { id: orderId } = await shop.placeOrder({ status: 'shipped' });

  const outcomes = await countOutcomes(
    range(2).map(() => advanceOrder(shop.server, { orderId, status: 'delivered' })),
  );

  assert.deepEqual(outcomes, { delivered: 1, INVALID_TRANSITION: 1 });
  assert.equal((await shop.readUser()).pointsBalance, 4500);
});

test("deliveries of several orders at once all reach one shopper's balance", async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const orders = [];
  while (orders.length < 3) orders.push(await shop.placeOrder({ status: 'shipped' }));

  await Promise.all(
    orders.map(({ id }) => advanceOrder(shop.server, { orderId: id, status: 'delivered' })),
  );

  assert.equal((await shop.readUser()).pointsBalance, 13_500);
});

test('a tracking number keeps its leading zeros', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const shipment = { carrier: 'cj', trackingNumber: '000123456789' };

  assert.deepEqual((await shop.placeOrder({ status: 'shipped', shipment })).shipment, shipment);
});

test('shipping requires a shipment', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { id: orderId } = await shop.placeOrder({ status: 'preparing' });

  await assert.rejects(advanceOrder(shop.server, { orderId, status: 'shipped' }), {
    code: 'INVALID_INPUT',
  });
});

test('a status cannot be skipped', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { id: orderId } = await shop.placeOrder();

  await assert.rejects(advanceOrder(shop.server, { orderId, status: 'delivered' }), {
    code: 'INVALID_TRANSITION',
    details: { reason: 'paid' },
  });
});

test('an operator cannot mark a pending order paid', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { id: orderId } = await shop.placeOrder({ status: 'pending' });

  await assert.rejects(advanceOrder(shop.server, { orderId, status: 'paid' }), {
    code: 'INVALID_INPUT',
  });
});

test('each status and the points credit leave one notice in the inbox', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await shop.placeOrder({ status: 'delivered' });

  const messages = await shop.listOwned('inbox');
  assert.deepEqual(messages.map(({ type, values }) => values.status ?? type).sort(), [
    'delivered',
    'paid',
    'pointsCredited',
    'preparing',
    'shipped',
  ]);
});
