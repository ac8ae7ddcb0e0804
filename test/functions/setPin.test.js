import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createShopper } from '../../dev/fixtures/accounts.js';
import { TEST_PIN } from '../../dev/shop/testLogins.js';
import { verifyPin } from '../../functions/payments/verifyPin.js';
import { countOutcomes, createPaymentShop } from '../support/paymentShop.js';
import { createTestServer } from '../support/testServer.js';

const NEW_PIN = '052817';

async function createNewcomer(testContext) {
  const server = createTestServer(testContext);
  return { server, shopper: await createShopper(server) };
}

test('the first PIN needs no other proof and keeps its leading zero', async (testContext) => {
  const { server, shopper } = await createNewcomer(testContext);
  await assert.rejects(verifyPin(server, shopper.id, NEW_PIN), { code: 'PIN_NOT_SET' });

  await server.callAs(shopper, 'setPin', { pin: NEW_PIN });

  await assert.doesNotReject(verifyPin(server, shopper.id, NEW_PIN));
});

test('a repeated or sequential PIN is refused', async (testContext) => {
  const { server, shopper } = await createNewcomer(testContext);

  for (const pin of ['111111', '123456', '654321']) {
    await assert.rejects(server.callAs(shopper, 'setPin', { pin }), { code: 'PIN_TOO_SIMPLE' });
  }
});

test('a PIN that is not a string of six ASCII digits is refused', async (testContext) => {
  const { server, shopper } = await createNewcomer(testContext);

  for (const pin of [482913, '48291', '4829130', '48291a', '４８２９１３', '482913\n', null]) {
    await assert.rejects(server.callAs(shopper, 'setPin', { pin }), { code: 'INVALID_INPUT' });
  }
});

test('of two first PINs at once, one is set', async (testContext) => {
  const { server, shopper } = await createNewcomer(testContext);

  const outcomes = await countOutcomes(
    [TEST_PIN, NEW_PIN].map((pin) => server.callAs(shopper, 'setPin', { pin })),
  );

  assert.deepEqual(outcomes, { resolved: 1, RE_SIGN_IN_REQUIRED: 1 });
});

test('the current PIN authorises a new one and stops working', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await shop.callAsShopper('setPin', { pin: NEW_PIN, currentPin: TEST_PIN });

  await assert.rejects(shop.pay({ pin: TEST_PIN }), { code: 'PIN_WRONG' });
  assert.equal((await shop.pay({ pin: NEW_PIN })).status, 'paid');
});

test('replacing a PIN leaves one notice in the inbox', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await shop.callAsShopper('setPin', { pin: NEW_PIN, currentPin: TEST_PIN });

  assert.deepEqual(
    (await shop.listOwned('inbox')).map((message) => message.type),
    ['pinChanged'],
  );
});

test('replacing a PIN needs the current PIN or a re-sign-in', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await assert.rejects(shop.callAsShopper('setPin', { pin: NEW_PIN, currentPin: null }), {
    code: 'RE_SIGN_IN_REQUIRED',
  });
});

test('verifying the current PIN resets the count of wrong attempts', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await assert.rejects(shop.callAsShopper('verifyCurrentPin', { currentPin: NEW_PIN }), {
    code: 'PIN_WRONG',
  });

  await shop.callAsShopper('verifyCurrentPin', { currentPin: TEST_PIN });

  assert.equal((await shop.readUser()).pinStatus.failedAttempts, 0);
});

test('verifying the current PIN does not authorise a later replacement', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await shop.callAsShopper('verifyCurrentPin', { currentPin: TEST_PIN });

  await assert.rejects(shop.callAsShopper('setPin', { pin: NEW_PIN }), {
    code: 'RE_SIGN_IN_REQUIRED',
  });
});

test('one re-sign-in replaces the PIN once', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const caller = { ...shop.shopper, claims: { codeVerifiedAt: shop.server.getNow() } };

  await shop.server.callAs(caller, 'setPin', { pin: NEW_PIN });

  await assert.rejects(shop.server.callAs(caller, 'setPin', { pin: TEST_PIN }), {
    code: 'RE_SIGN_IN_REQUIRED',
  });
});

test('the PIN is stored as argon2id with 19 MiB and two passes', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  const { pinHash } = await shop.readPath(`users/${shop.shopper.id}/private/pin`);

  assert.match(pinHash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('the stored hash does not match under another server key', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  shop.server.keys = { ...shop.server.keys, pin: { 1: 'another-key' } };

  await assert.rejects(shop.pay(), { code: 'PIN_WRONG' });
});

test('a PIN moves to the current key version when it is next entered', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { keys } = shop.server;
  shop.server.keys = { ...keys, currentPinVersion: '2', pin: { ...keys.pin, 2: 'second-key' } };

  await shop.placeOrder();

  delete shop.server.keys.pin[1];
  assert.equal((await shop.pay()).status, 'paid');
});
