import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { pick, range } from 'es-toolkit';
import { traceFirestore } from '../../bench/pay/traceFirestore.js';
import { SAMPLE_ADDRESS } from '../../dev/fixtures/accounts.js';
import { createPayingShopper, grantPoints } from '../../dev/fixtures/payments.js';
import { createPaymentShop, interceptCommit, PAY_COMMITS } from '../support/paymentShop.js';

test('a 50,000 won item is paid at 45,000 with 4,500 points pending', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  const { orderId, status } = await shop.pay();

  assert.equal(status, 'paid');
  assert.deepEqual(pick(await shop.readOrder(orderId), ['status', 'total', 'pointsEarned']), {
    status: 'paid',
    total: 45_000,
    pointsEarned: 4500,
  });
  assert.deepEqual(shop.listCharges(), [45_000]);
  assert.deepEqual(pick(await shop.readUser(), ['pointsBalance', 'pointsPending']), {
    pointsBalance: 0,
    pointsPending: 4500,
  });
});

test('the order number starts with the Korean date', async (testContext) => {
  const shop = await createPaymentShop(testContext, { now: Date.parse('2028-01-08T00:30+09:00') });

  const order = await shop.placeOrder();

  assert.match(order.orderNumber, /^280108-[0-9A-Z]{4}-[0-9A-Z]{4}$/);
});

test('a replay returns the same order without a second charge', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const idempotencyKey = randomUUID();
  const firstResult = await shop.pay({ idempotencyKey });

  assert.deepEqual(await shop.pay({ idempotencyKey }), firstResult);
  assert.deepEqual(shop.listCharges(), [45_000]);
  assert.equal(await shop.readStock(), 99);
});

test('the same request sent three times at once creates one order and one charge', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const idempotencyKey = randomUUID();

  await Promise.all(range(3).map(() => shop.pay({ idempotencyKey })));

  assert.equal((await shop.listPath('orders')).length, 1);
  assert.deepEqual(shop.listCharges(), [45_000]);
  assert.equal(await shop.readStock(), 99);
});

test('the same key with another cart is refused', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const idempotencyKey = randomUUID();
  const { orderId } = await shop.pay({ idempotencyKey });
  const lines = [{ productId: shop.product.id, quantity: 2 }];

  await assert.rejects(shop.pay({ idempotencyKey, lines, expectedTotal: 90_000 }), {
    code: 'IDEMPOTENCY_CONFLICT',
    details: { orderId },
  });
});

test('the same key with another recipient, gift flag or card is refused', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const idempotencyKey = randomUUID();
  await shop.pay({ idempotencyKey });
  const recipient = { name: 'Jiwoo Park', phone: '010-9876-5432', address: SAMPLE_ADDRESS };

  for (const change of [{ recipient }, { isGift: true }, { paymentMethodId: 'another' }]) {
    await assert.rejects(shop.pay({ idempotencyKey, ...change }), { code: 'IDEMPOTENCY_CONFLICT' });
  }
});

test('two shoppers with the same key get separate orders', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const otherShopper = await createPayingShopper(shop.server);
  const idempotencyKey = randomUUID();

  const firstResult = await shop.pay({ idempotencyKey });
  const secondResult = await shop.payAs(otherShopper, { idempotencyKey });

  assert.notEqual(firstResult.orderId, secondResult.orderId);
});

test('another payment is refused until the earlier outcome is acknowledged', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { orderId } = await shop.pay();
  await assert.rejects(shop.pay(), { code: 'ORDER_PENDING', details: { orderId } });

  await shop.callAsShopper('acknowledgeOrder', { orderId });

  assert.equal((await shop.pay()).status, 'paid');
});

test('a request that another device overtakes is refused, even after acknowledgement', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const context = interceptCommit(shop.server, PAY_COMMITS.order, () => shop.placeOrder());

  await assert.rejects(shop.pay({ lastOrderId: null }, context), { code: 'ORDER_PENDING' });

  assert.deepEqual(shop.listCharges(), [45_000]);
});

test('a request with an outdated lastOrderId is refused with the id of the newest order', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const olderOrder = await shop.placeOrder();
  const newestOrder = await shop.placeOrder();

  await assert.rejects(shop.pay({ lastOrderId: olderOrder.id }), {
    code: 'ORDER_PENDING',
    details: { orderId: newestOrder.id },
  });
});

test('a request whose lastOrderId is the newest order is paid', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const order = await shop.placeOrder();

  assert.equal((await shop.pay({ lastOrderId: order.id })).status, 'paid');
});

test('a replay is not refused because its own order is now the newest', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const fields = { idempotencyKey: randomUUID(), lastOrderId: null };
  const firstResult = await shop.pay(fields);

  assert.deepEqual(await shop.pay(fields), firstResult);
});

test('a pending order cannot be acknowledged', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const order = await shop.placeOrder({ status: 'pending' });

  await assert.rejects(shop.callAsShopper('acknowledgeOrder', { orderId: order.id }), {
    code: 'ORDER_PENDING',
  });
});

test('acknowledging an old order again leaves a newer order open', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const oldOrder = await shop.placeOrder();
  const { orderId } = await shop.pay();

  await shop.callAsShopper('acknowledgeOrder', { orderId: oldOrder.id });

  assert.equal((await shop.readUser()).openOrderId, orderId);
});

test('points that cover everything pay with no gateway call', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await grantPoints(shop.server, shop.shopper, 45_000);

  const { status } = await shop.pay({ pointsUsed: 45_000, expectedTotal: 0 });

  assert.equal(status, 'paid');
  assert.deepEqual(shop.gateway.ledger.listPayments(), []);
});

test('a total of 0 still needs the PIN', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await grantPoints(shop.server, shop.shopper, 45_000);

  await assert.rejects(shop.pay({ pointsUsed: 45_000, expectedTotal: 0, pin: '000001' }), {
    code: 'PIN_WRONG',
  });
});

test('points that leave 50 won are refused', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await grantPoints(shop.server, shop.shopper, 44_950);

  await assert.rejects(shop.pay({ pointsUsed: 44_950, expectedTotal: 50 }), {
    code: 'AMOUNT_TOO_SMALL',
  });
  assert.equal((await shop.readUser()).pointsBalance, 44_950);
});

test('points that another order spends during checkout cannot be spent again', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await grantPoints(shop.server, shop.shopper, 1000);
  const context = interceptCommit(shop.server, PAY_COMMITS.order, () =>
    shop.placeOrder({ pointsUsed: 1000 }),
  );

  await assert.rejects(shop.pay({ pointsUsed: 1000, expectedTotal: 44_000 }, context), {
    code: 'POINTS_EXCEEDED',
  });
  assert.equal((await shop.readUser()).pointsBalance, 0);
});

test('a gift order stores its recipient with a normalised phone number', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const recipient = {
    name: 'Jiwoo Park',
    phone: '010-9876-5432',
    address: SAMPLE_ADDRESS,
    message: '생일 축하해요',
  };

  const order = await shop.placeOrder({ isGift: true, recipient });

  assert.equal(order.isGift, true);
  assert.deepEqual(order.recipient, { ...recipient, phone: '+821098765432' });
});

test('one Pay takes 8 sequential round trips, 13 reads and 9 writes', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  const { sequentialRoundTrips, reads, writtenPaths } = await traceFirestore(() => shop.pay());

  assert.deepEqual([sequentialRoundTrips, reads, writtenPaths.length], [8, 13, 9]);
});
