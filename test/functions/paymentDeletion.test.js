import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@showcart/domain';
import { callAs } from '../../dev/fixtures/callAs.js';
import { buildPayRequest } from '../../dev/fixtures/payments.js';
import { TEST_PIN } from '../../dev/shop/testLogins.js';
import { jobs } from '../../functions/endpoints.js';
import { createPaymentShop, interceptCommit, PAY_COMMITS } from '../support/paymentShop.js';

function requestDeletion(shop, context = shop.server) {
  return callAs(context, shop.shopper, 'requestDeletion', { pin: TEST_PIN });
}

test("a deletion during Pay's PIN check stops the order", async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const context = interceptCommit(shop.server, PAY_COMMITS.order, () => requestDeletion(shop));

  await assert.rejects(shop.pay({}, context), { code: 'ACCOUNT_DELETED' });
  assert.deepEqual(await shop.listPath('orders'), []);
});

test("an order created during the deletion's PIN check stops the deletion", async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const pinResetCommitIndex = 1;
  const context = interceptCommit(shop.server, pinResetCommitIndex, () =>
    shop.placeOrder({ status: 'pending' }),
  );

  await assert.rejects(requestDeletion(shop, context), { code: 'ACTIVE_ORDERS' });
});

test('every payment callable refuses a guest and a deleted account', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { id: orderId, paymentMethodId } = await shop.placeOrder({ status: 'cancelled' });
  await requestDeletion(shop);
  const inputsByCallable = {
    acknowledgeOrder: { orderId },
    beginCardRegistration: { language: 'en' },
    cancelOrder: { orderId },
    downloadCoupon: { couponId: 'welcome' },
    registerCard: { registrationId: 'registration', token: 'token' },
    removeCard: { paymentMethodId },
    setDefaultCard: { paymentMethodId },
    setPin: { pin: '052817', currentPin: TEST_PIN },
    verifyCurrentPin: { currentPin: TEST_PIN },
    verifyPinAndPay: buildPayRequest(shop.shopper, { lines: shop.lines, expectedTotal: 45_000 }),
  };

  for (const [name, input] of Object.entries(inputsByCallable)) {
    await assert.rejects(shop.server.callAs(null, name, input), { code: 'UNAUTHENTICATED' }, name);
    await assert.rejects(shop.callAsShopper(name, input), { code: 'ACCOUNT_DELETED' }, name);
  }
});

test('an open refund is completed after the account is purged', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  shop.gateway.faults.refundPayment = 'unavailable';
  await shop.placeOrder({ status: 'cancelled' });
  await requestDeletion(shop);
  shop.server.advanceClock(6 * DAY_MS);
  await jobs.purgeAccounts.run(shop.server);
  assert.equal(await shop.readUser(), null);
  shop.gateway.faults.refundPayment = null;

  await shop.sweepAfter(HOUR_MS);

  assert.deepEqual(shop.listCharges(), []);
});
