import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@showcart/domain';
import { pick, range } from 'es-toolkit';
import { grantPoints } from '../../dev/fixtures/payments.js';
import { DEV_GATEWAY_CREDENTIALS } from '../../dev/stack/devClients.js';
import { buildSignedWebhook } from '../../dev/standIns/gateway/webhooks.js';
import {
  createPaymentShop,
  interceptCommit,
  PAY_COMMITS,
  simulateCrash,
} from '../support/paymentShop.js';

const PENDING_TIMEOUT_MS = 15 * MINUTE_MS;

async function payWithFault(shop, fault, fields) {
  shop.gateway.faults.chargeCard = fault;
  const { orderId } = await shop.pay(fields);
  return orderId;
}

async function readStatus(shop, orderId) {
  return (await shop.readOrder(orderId)).status;
}

test('paying again after an approval whose answer was lost gives one order and one charge', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const idempotencyKey = randomUUID();
  const orderId = await payWithFault(shop, 'loseAnswer', { idempotencyKey });
  assert.equal(await readStatus(shop, orderId), 'pending');

  assert.deepEqual(await shop.pay({ idempotencyKey }), { orderId, status: 'paid' });
  assert.deepEqual(shop.listCharges(), [45_000]);
});

test('a new key after a lost answer is refused, so there is no second charge', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const orderId = await payWithFault(shop, 'loseAnswer');

  await assert.rejects(shop.pay(), { code: 'ORDER_PENDING', details: { orderId } });
  assert.deepEqual(shop.listCharges(), [45_000]);
});

test("a webhook before the charge's answer, and again after it, pays the order once", async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const webhookStatuses = [];
  shop.gateway.onWebhook = async (webhook) =>
    webhookStatuses.push(await shop.deliverWebhook(webhook));

  const { status } = await shop.pay();
  await shop.gateway.onWebhook(shop.gateway.sentWebhooks[0]);

  assert.equal(status, 'paid');
  assert.deepEqual(webhookStatuses, [200, 200]);
  assert.equal((await shop.readUser()).pointsPending, 4500);
});

test('a gateway timeout leaves the order pending with its stock held', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  shop.server.gateway = shop.gateway.createClient({ timeoutMs: 50 });
  shop.gateway.faults.chargeCard = 'hang';

  assert.equal((await shop.pay()).status, 'pending');
  assert.equal(await shop.readStock(), 99);
});

test('a decline releases stock, coupon and points exactly once', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await grantPoints(shop.server, shop.shopper, 1000);
  const couponId = await shop.addOwnedCoupon();
  shop.gateway.onWebhook = shop.deliverWebhook;

  const orderId = await payWithFault(shop, 'decline', {
    couponId,
    pointsUsed: 1000,
    expectedTotal: 41_000,
  });
  await shop.sweepAfter(HOUR_MS);

  assert.deepEqual((await shop.readOrder(orderId)).failure, {
    code: 'CARD_DECLINED',
    details: { reason: 'insufficientFunds' },
  });
  assert.equal(await shop.readStock(), 100);
  assert.equal((await shop.readUser()).pointsBalance, 1000);
  assert.equal((await shop.listOwned('userCoupons'))[0].state, 'owned');
});

test('a late webhook pays a pending order', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  shop.gateway.onWebhook = shop.deliverWebhook;
  const orderId = await payWithFault(shop, 'stayProcessing');

  await shop.gateway.ledger.approvePayment(orderId);

  assert.equal(await readStatus(shop, orderId), 'paid');
});

test('the sweep pays an approved order whose webhook never came, even after 15 minutes', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const orderId = await payWithFault(shop, 'loseAnswer');

  await shop.sweepAfter(HOUR_MS);

  assert.equal(await readStatus(shop, orderId), 'paid');
});

test('an order with no charge fails at 15 minutes and not before', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const orderId = await payWithFault(shop, 'unavailable');

  await shop.sweepAfter(PENDING_TIMEOUT_MS - 1);
  assert.equal(await readStatus(shop, orderId), 'pending');
  await shop.sweepAfter(1);

  assert.equal((await shop.readOrder(orderId)).failure.code, 'TIMEOUT');
  assert.equal(await shop.readStock(), 100);
});

test('an order stays pending for as long as the payment lookup fails', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const orderId = await payWithFault(shop, 'loseAnswer');
  shop.gateway.faults.findPayment = 'unavailable';

  await shop.sweepAfter(HOUR_MS);

  assert.equal(await readStatus(shop, orderId), 'pending');
});

test('an order stays pending for as long as its charge is processing', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const orderId = await payWithFault(shop, 'stayProcessing');

  await shop.sweepAfter(HOUR_MS);

  assert.equal(await readStatus(shop, orderId), 'pending');
});

const LATE_APPROVAL_TRIGGERS = {
  webhook: (shop) => shop.deliverWebhook(shop.gateway.sentWebhooks[0]),
  sweep: (shop) => shop.sweepAfter(HOUR_MS),
};

for (const [triggerName, runTrigger] of Object.entries(LATE_APPROVAL_TRIGGERS)) {
  test(`the ${triggerName} refunds an approval that follows the timeout`, async (testContext) => {
    const shop = await createPaymentShop(testContext);
    const orderId = await payWithFault(shop, 'stayQueued');
    await shop.sweepAfter(PENDING_TIMEOUT_MS);
    await shop.gateway.ledger.approvePayment(orderId);

    await runTrigger(shop);

    assert.deepEqual(pick(await shop.readOrder(orderId), ['status', 'refundStatus']), {
      status: 'failed',
      refundStatus: 'refunded',
    });
    assert.deepEqual(shop.listCharges(), []);
  });
}

for (const mismatch of [{ amount: 100 }, { currency: 'USD' }]) {
  test(`an approval with another ${Object.keys(mismatch)} never pays the order, and is refunded`, async (testContext) => {
    const shop = await createPaymentShop(testContext);
    const orderId = await payWithFault(shop, 'loseAnswer');
    Object.assign(shop.gateway.ledger.findPayment(orderId), mismatch);

    await shop.deliverWebhook(shop.gateway.sentWebhooks[0]);
    await shop.sweepAfter(PENDING_TIMEOUT_MS);

    assert.equal(await readStatus(shop, orderId), 'failed');
    assert.deepEqual(shop.listCharges(), []);
  });
}

test('a webhook whose body differs from the signed one is refused', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const orderId = await payWithFault(shop, 'loseAnswer');
  const [{ rawBody, headers }] = shop.gateway.sentWebhooks;

  assert.equal(await shop.deliverWebhook({ rawBody: `${rawBody} `, headers }), 401);
  assert.equal(await readStatus(shop, orderId), 'pending');
});

test('a signed webhook does not pay an order that the gateway has not charged', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const orderId = await payWithFault(shop, 'unavailable');

  await shop.deliverWebhook(buildSignedWebhook(DEV_GATEWAY_CREDENTIALS.webhookSecret, orderId));

  assert.equal(await readStatus(shop, orderId), 'pending');
});

test('a signed webhook for an unknown or malformed order id is acknowledged', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  for (const orderId of ['unknown-order', 'orders/a/b', null]) {
    const webhook = buildSignedWebhook(DEV_GATEWAY_CREDENTIALS.webhookSecret, orderId);
    assert.equal(await shop.deliverWebhook(webhook), 200);
  }
});

test('a webhook asks for a retry while the payment lookup fails', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await payWithFault(shop, 'loseAnswer');
  shop.gateway.faults.findPayment = 'unavailable';

  assert.equal(await shop.deliverWebhook(shop.gateway.sentWebhooks[0]), 503);
});

test('the sweep pays an order whose handler crashed after the charge', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const context = interceptCommit(shop.server, PAY_COMMITS.settlement, simulateCrash);
  const { orderId, status } = await shop.pay({}, context);
  assert.equal(status, 'pending');

  await shop.sweepAfter(MINUTE_MS);

  assert.equal(await readStatus(shop, orderId), 'paid');
});

test('a handler that resumes after its order timed out reserves and charges nothing', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const context = interceptCommit(shop.server, PAY_COMMITS.reservation, () =>
    shop.sweepAfter(PENDING_TIMEOUT_MS),
  );

  assert.equal((await shop.pay({}, context)).status, 'failed');
  assert.equal(await shop.readStock(), 100);
  assert.deepEqual(shop.gateway.ledger.listPayments(), []);
});

test('the sweep reaches an order behind more than a page of orders that it cannot process', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const batch = shop.server.db.batch();
  for (const index of range(60))
    batch.set(shop.server.db.doc(`orders/malformed-${index}`), { sweepAt: 0 });
  await batch.commit();
  const orderId = await payWithFault(shop, 'loseAnswer');

  await shop.sweepAfter(MINUTE_MS);

  assert.equal(await readStatus(shop, orderId), 'paid');
});
