import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PAYMENT_METHODS, MINUTE_MS } from '@showcart/domain';
import { addTestCard, submitCardForm } from '../../dev/fixtures/payments.js';
import { TEST_CARDS } from '../../dev/standIns/gateway/testCards.js';
import { revokeBillingKeys } from '../../functions/payments/revokeBillingKeys.js';
import { createPaymentShop, interceptCommit, PAY_COMMITS } from '../support/paymentShop.js';

async function listDefaultCardIds(shop) {
  const cards = await shop.listOwned('paymentMethods');
  return cards.filter((card) => card.isDefault).map((card) => card.id);
}

function removeFirstCard(shop) {
  return shop.callAsShopper('removeCard', { paymentMethodId: shop.shopper.paymentMethodId });
}

test("a payment method holds the gateway's card details and no billing key", async (testContext) => {
  const shop = await createPaymentShop(testContext);

  assert.deepEqual(await shop.listOwned('paymentMethods'), [
    {
      id: shop.shopper.paymentMethodId,
      issuer: 'shinhan',
      cardBrand: 'Visa',
      last4: '4821',
      isDefault: true,
      createdAt: shop.server.getNow(),
    },
  ]);
});

test('a card of an unknown issuer is registered and can pay', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { registrationId } = await shop.callAsShopper('beginCardRegistration', { language: 'ko' });
  const token = shop.gateway.ledger.issueToken(registrationId, {
    ...TEST_CARDS.approves,
    issuer: 'overseas',
  });

  const { paymentMethodId } = await shop.callAsShopper('registerCard', { registrationId, token });

  const order = await shop.placeOrder({ paymentMethodId });
  assert.deepEqual([order.status, order.card.issuer], ['paid', null]);
});

test('another card becomes the default only on request', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const secondCard = await addTestCard(shop.server, shop.shopper, 'kb');
  assert.deepEqual(await listDefaultCardIds(shop), [shop.shopper.paymentMethodId]);

  await shop.callAsShopper('setDefaultCard', { paymentMethodId: secondCard.id });

  assert.deepEqual(await listDefaultCardIds(shop), [secondCard.id]);
});

test('registering the default card again makes the new registration the default', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  const renewedCard = await addTestCard(shop.server, shop.shopper, 'approves');

  assert.deepEqual(await listDefaultCardIds(shop), [renewedCard.id]);
});

test('a repeated registration request adds one card', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const input = await submitCardForm(shop.server, shop.shopper, 'kb');
  const firstResult = await shop.callAsShopper('registerCard', input);

  assert.deepEqual(await shop.callAsShopper('registerCard', input), firstResult);
  assert.equal((await shop.listOwned('paymentMethods')).length, 2);
});

test('a registration expires after 30 minutes', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const input = await submitCardForm(shop.server, shop.shopper, 'kb');

  shop.server.advanceClock(30 * MINUTE_MS);

  await assert.rejects(shop.callAsShopper('registerCard', input), {
    code: 'CARD_REGISTRATION_FAILED',
  });
});

test('a card above the limit is refused and its billing key is revoked', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const input = await submitCardForm(shop.server, shop.shopper, 'kb');
  for (let cardCount = 1; cardCount < MAX_PAYMENT_METHODS; cardCount += 1) {
    await addTestCard(shop.server, shop.shopper, 'kb');
  }

  await assert.rejects(shop.callAsShopper('registerCard', input), { code: 'LIMIT_EXCEEDED' });
  assert.equal(shop.gateway.ledger.listBillingKeys().length, MAX_PAYMENT_METHODS);
});

test('the 21st registration in an hour is rate limited', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const beginRegistration = () => shop.callAsShopper('beginCardRegistration', { language: 'en' });
  for (let registrationCount = 1; registrationCount < 20; registrationCount += 1) {
    await beginRegistration();
  }

  await assert.rejects(beginRegistration(), { code: 'RATE_LIMITED' });
});

test('removing a card deletes its billing key here and at the gateway', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await removeFirstCard(shop);

  assert.deepEqual(await shop.listOwned('paymentMethods'), []);
  assert.deepEqual(await shop.listOwned('billingKeys'), []);
  assert.deepEqual(shop.gateway.ledger.listBillingKeys(), []);
});

test('removing the default card makes another the default', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const secondCard = await addTestCard(shop.server, shop.shopper, 'kb');

  await removeFirstCard(shop);

  assert.deepEqual(await listDefaultCardIds(shop), [secondCard.id]);
});

test('a card with a pending order cannot be removed', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await shop.placeOrder({ status: 'pending' });

  await assert.rejects(removeFirstCard(shop), { code: 'CARD_IN_USE' });
});

test('a card that is removed during the PIN check gets no order', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const context = interceptCommit(shop.server, PAY_COMMITS.order, () => removeFirstCard(shop));

  await assert.rejects(shop.pay({}, context), { code: 'NOT_FOUND', details: { reason: 'card' } });
  assert.deepEqual(await shop.listPath('orders'), []);
});

test('removing a card does not block a refund', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const order = await shop.placeOrder();
  await removeFirstCard(shop);

  await shop.callAsShopper('cancelOrder', { orderId: order.id });

  assert.deepEqual(shop.listCharges(), []);
});

test('the sweep revokes billing keys that a gateway outage left valid', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  shop.gateway.faults.deleteBillingKey = 'unavailable';
  await revokeBillingKeys(shop.server, shop.shopper.id);
  assert.equal(shop.gateway.ledger.listBillingKeys().length, 1);
  shop.gateway.faults.deleteBillingKey = null;

  await shop.sweepAfter(MINUTE_MS);

  assert.deepEqual(shop.gateway.ledger.listBillingKeys(), []);
  assert.deepEqual(await shop.listPath('billingKeyRevocations'), []);
});
