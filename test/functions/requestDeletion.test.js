import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@showcart/domain';
import { createOperator } from '../../dev/fixtures/accounts.js';
import { uploadMedia } from '../../dev/fixtures/feedback.js';
import { buildPayRequest, placeOrder } from '../../dev/fixtures/payments.js';
import { TEST_PIN } from '../../dev/shop/testLogins.js';
import { callables } from '../../functions/endpoints.js';
import { createPaymentShop } from '../support/paymentShop.js';
import { signInWithCode } from '../support/signIn.js';
import { createTestServer } from '../support/testServer.js';

function deleteWithPin(shop, pin = TEST_PIN) {
  return shop.callAsShopper('requestDeletion', { pin });
}

test('a valid sign-in says that the account is deleted', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await deleteWithPin(shop);

  await assert.rejects(signInWithCode(shop.server, shop.shopper.email), {
    code: 'ACCOUNT_DELETED',
  });
});

test('a deletion disables the sign-in record', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await deleteWithPin(shop);

  assert.equal((await shop.server.auth.getUser(shop.shopper.id)).disabled, true);
});

test('a deletion revokes the billing keys at once', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const deleteBillingKey = testContext.mock.method(shop.server.gateway, 'deleteBillingKey');

  await deleteWithPin(shop);

  assert.equal(deleteBillingKey.mock.callCount(), 1);
  assert.deepEqual(await shop.listOwned('paymentMethods'), []);
});

test('a deletion shares the PIN counter with Pay', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await assert.rejects(shop.pay({ pin: '730514' }), { code: 'PIN_WRONG' });

  await assert.rejects(deleteWithPin(shop, '730514'), { details: { attemptsLeft: 3 } });

  assert.equal((await shop.readUser()).deletionRequestedAt, null);
});

test('a re-sign-in confirms a deletion in place of the PIN', async (testContext) => {
  const { server, shopper, readUser } = await createPaymentShop(testContext);
  const caller = await signInWithCode(server, shopper.email);

  await server.callAs(caller, 'requestDeletion');

  assert.equal((await readUser()).deletionRequestedAt, server.getNow());
});

test('a sign-in five minutes old does not confirm a deletion', async (testContext) => {
  const { server, shopper } = await createPaymentShop(testContext);
  const caller = await signInWithCode(server, shopper.email);

  server.advanceClock(5 * MINUTE_MS);

  await assert.rejects(server.callAs(caller, 'requestDeletion'), { code: 'RE_SIGN_IN_REQUIRED' });
});

for (const status of ['pending', 'paid', 'preparing', 'shipped']) {
  test(`a ${status} order blocks a deletion`, async (testContext) => {
    const shop = await createPaymentShop(testContext);
    await placeOrder(shop.server, shop.shopper, { lines: shop.lines, status });

    await assert.rejects(deleteWithPin(shop), { code: 'ACTIVE_ORDERS' });
  });
}

test('an open refund is finished after the deletion', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const order = await placeOrder(shop.server, shop.shopper, { lines: shop.lines });
  shop.gateway.faults.refundPayment = 'unavailable';
  await shop.callAsShopper('cancelOrder', { orderId: order.id });

  await deleteWithPin(shop);
  assert.deepEqual(shop.listCharges(), [45_000]);
  delete shop.gateway.faults.refundPayment;
  await shop.sweepAfter(10 * MINUTE_MS);

  assert.deepEqual(shop.listCharges(), []);
});

test('of a payment and a deletion at once, exactly one succeeds', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  const [payment, deletion] = await Promise.allSettled([shop.pay(), deleteWithPin(shop)]);

  const outcome = [payment.reason?.code, deletion.reason?.code, shop.listCharges()];
  const isPaid = payment.status === 'fulfilled';
  const expectedOutcome = isPaid
    ? [undefined, 'ACTIVE_ORDERS', [45_000]]
    : ['ACCOUNT_DELETED', undefined, []];
  assert.deepEqual(outcome, expectedOutcome);
});

test('every shopper callable refuses a token issued before the deletion', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { server, shopper, lines } = shop;
  const order = await placeOrder(server, shopper, { lines, status: 'delivered' });
  // These check the account in their handlers, after validating the input.
  const validInputs = {
    acknowledgeOrder: { orderId: order.id },
    signMediaUrls: { mediaUrls: [await uploadMedia(server, shopper)] },
    verifyPinAndPay: buildPayRequest(shopper, { lines, expectedTotal: 45_000 }),
  };

  await deleteWithPin(shop);

  for (const [name, { access }] of Object.entries(callables)) {
    if (['public', 'operator'].includes(access)) continue;
    await assert.rejects(
      shop.callAsShopper(name, validInputs[name]),
      { code: 'ACCOUNT_DELETED' },
      name,
    );
  }
});

test('a deleted operator loses the role at once', async (testContext) => {
  const server = createTestServer(testContext);
  const operator = await createOperator(server);
  const caller = await signInWithCode(server, operator.email);

  await server.callAs(caller, 'requestDeletion');

  await assert.rejects(server.callAs(caller, 'runOperatorAction'), { code: 'FORBIDDEN' });
});
