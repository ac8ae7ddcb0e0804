import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, getUserCouponState, HOUR_MS, MINUTE_MS } from '@showcart/domain';
import { pick } from 'es-toolkit';
import { grantPoints, SAMPLE_SHIPMENT } from '../../dev/fixtures/payments.js';
import { advanceOrder } from '../../functions/orders/advanceOrder.js';
import { cancelOrder } from '../../functions/orders/cancelOrder.js';
import { createPaymentShop, interceptCommit, simulateCrash } from '../support/paymentShop.js';

function cancelAsShopper(shop, order) {
  return shop.callAsShopper('cancelOrder', { orderId: order.id });
}

test('cancelling refunds the charge and returns stock, coupon and points', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await grantPoints(shop.server, shop.shopper, 1000);
  const couponId = await shop.addOwnedCoupon();
  const order = await shop.placeOrder({ couponId, pointsUsed: 1000 });

  const result = await cancelAsShopper(shop, order);

  assert.deepEqual(result, { orderId: order.id, status: 'cancelled', refundStatus: 'refunded' });
  assert.deepEqual(shop.listCharges(), []);
  assert.equal(await shop.readStock(), 100);
  assert.deepEqual(pick(await shop.readUser(), ['pointsBalance', 'pointsPending']), {
    pointsBalance: 1000,
    pointsPending: 0,
  });
  assert.equal((await shop.listOwned('userCoupons'))[0].state, 'owned');
  assert.equal((await shop.readPath(`coupons/${couponId}`)).issuedCount, 1);
});

test('a coupon that expired before the cancellation is not usable again', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const couponId = await shop.addOwnedCoupon({ validTo: shop.server.getNow() + HOUR_MS });
  const order = await shop.placeOrder({ couponId });
  shop.server.advanceClock(HOUR_MS);

  await cancelAsShopper(shop, order);

  const [userCoupon] = await shop.listOwned('userCoupons');
  assert.equal(getUserCouponState(userCoupon, shop.server.getNow()), 'expired');
});

test('the cancellation completes if the gateway says "already refunded"', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const order = await shop.placeOrder();
  await shop.gateway.ledger.refundPayment(order.id);

  assert.equal((await cancelAsShopper(shop, order)).refundStatus, 'refunded');
});

test('two cancellations and a webhook at once return 1,000 points and the stock once', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await grantPoints(shop.server, shop.shopper, 1000);
  const order = await shop.placeOrder({ pointsUsed: 1000 });

  await Promise.all([
    cancelAsShopper(shop, order),
    cancelAsShopper(shop, order),
    shop.deliverWebhook(shop.gateway.sentWebhooks[0]),
  ]);

  assert.equal((await shop.readUser()).pointsBalance, 1000);
  assert.equal(await shop.readStock(), 100);
});

test('a refund that fails stays pending until the sweep completes it', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const order = await shop.placeOrder();
  shop.gateway.faults.refundPayment = 'unavailable';
  assert.equal((await cancelAsShopper(shop, order)).refundStatus, 'pending');
  await shop.sweepAfter(7 * DAY_MS);
  shop.gateway.faults.refundPayment = null;

  await shop.sweepAfter(HOUR_MS);

  assert.deepEqual(pick(await shop.readOrder(order.id), ['refundStatus', 'sweepAt']), {
    refundStatus: 'refunded',
    sweepAt: null,
  });
  assert.deepEqual(shop.listCharges(), []);
});

test('the sweep restocks and refunds a cancellation whose handler crashed', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const order = await shop.placeOrder();
  await cancelOrder(interceptCommit(shop.server, 1, simulateCrash), { orderId: order.id });
  assert.equal(await shop.readStock(), 99);

  await shop.sweepAfter(MINUTE_MS);

  assert.equal(await shop.readStock(), 100);
  assert.deepEqual(shop.listCharges(), []);
});

test('cancelling an order paid wholly in points needs no refund', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await grantPoints(shop.server, shop.shopper, 45_000);
  const order = await shop.placeOrder({ pointsUsed: 45_000 });

  assert.equal((await cancelAsShopper(shop, order)).refundStatus, null);
  assert.equal((await shop.readUser()).pointsBalance, 45_000);
});

for (const status of ['pending', 'failed', 'shipped', 'delivered']) {
  test(`a ${status} order cannot be cancelled`, async (testContext) => {
    const shop = await createPaymentShop(testContext);
    const order = await shop.placeOrder({ status });

    await assert.rejects(cancelAsShopper(shop, order), {
      code: 'INVALID_TRANSITION',
      details: { reason: status },
    });
  });
}

test('a cancellation that loses the race to shipping is told why and refunds nothing', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { id: orderId } = await shop.placeOrder({ status: 'preparing' });
  const context = interceptCommit(shop.server, 0, () =>
    advanceOrder(shop.server, { orderId, status: 'shipped', shipment: SAMPLE_SHIPMENT }),
  );

  await assert.rejects(cancelOrder(context, { orderId }), {
    code: 'INVALID_TRANSITION',
    details: { reason: 'shipped' },
  });
  assert.deepEqual(shop.listCharges(), [45_000]);
});

test('shipping that loses the race to a cancellation is told why', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { id: orderId } = await shop.placeOrder({ status: 'preparing' });
  const context = interceptCommit(shop.server, 0, () => cancelOrder(shop.server, { orderId }));

  await assert.rejects(
    advanceOrder(context, { orderId, status: 'shipped', shipment: SAMPLE_SHIPMENT }),
    { code: 'INVALID_TRANSITION', details: { reason: 'cancelled' } },
  );
  assert.equal((await shop.readOrder(orderId)).shipment, null);
});
