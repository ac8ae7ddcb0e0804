import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { MINUTE_MS } from '@showcart/domain';
import { range } from 'es-toolkit';
import { TEST_PIN } from '../../dev/shop/testLogins.js';
import { verifyPin } from '../../functions/payments/verifyPin.js';
import {
  countOutcomes,
  createPaymentShop,
  interceptCommit,
  PAY_COMMITS,
} from '../support/paymentShop.js';

const WRONG_PIN = '739154';
const LOCK_DURATION_MS = 30 * MINUTE_MS;

async function enterWrongPins({ server, shopper }, attemptCount) {
  const errors = [];
  while (errors.length < attemptCount) {
    errors.push(await verifyPin(server, shopper.id, WRONG_PIN).catch((error) => error));
  }
  return errors;
}

async function lockAndExpirePin(shop) {
  await enterWrongPins(shop, 5);
  shop.server.advanceClock(LOCK_DURATION_MS);
}

test('a wrong PIN creates no order', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await assert.rejects(shop.pay({ pin: WRONG_PIN }), { code: 'PIN_WRONG' });

  assert.deepEqual(await shop.listPath('orders'), []);
});

test('four wrong PINs count down and the fifth locks for 30 minutes', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  const errors = await enterWrongPins(shop, 5);

  assert.deepEqual(
    errors.map(({ code, details }) => [code, details]),
    [
      ['PIN_WRONG', { attemptsLeft: 4 }],
      ['PIN_WRONG', { attemptsLeft: 3 }],
      ['PIN_WRONG', { attemptsLeft: 2 }],
      ['PIN_WRONG', { attemptsLeft: 1 }],
      ['PIN_LOCKED', { lockedUntil: shop.server.getNow() + LOCK_DURATION_MS }],
    ],
  );
});

test('the user document shows the lock', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await enterWrongPins(shop, 5);

  const lockedUntil = shop.server.getNow() + LOCK_DURATION_MS;
  assert.deepEqual((await shop.readUser()).pinStatus, {
    failedAttempts: 5,
    lockedUntil,
    requiresReset: false,
  });
});

test('the right PIN is refused until the lock ends', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await enterWrongPins(shop, 5);

  shop.server.advanceClock(LOCK_DURATION_MS - 1);
  await assert.rejects(shop.pay(), { code: 'PIN_LOCKED' });
  shop.server.advanceClock(1);

  assert.equal((await shop.pay()).status, 'paid');
});

test('the end of a lock restores five attempts', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await lockAndExpirePin(shop);

  await assert.rejects(shop.pay({ pin: WRONG_PIN }), { details: { attemptsLeft: 4 } });
});

test('the right PIN on the fifth attempt pays and resets the count', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await enterWrongPins(shop, 4);

  await shop.placeOrder();

  assert.equal((await shop.readUser()).pinStatus.failedAttempts, 0);
  await assert.rejects(shop.pay({ pin: WRONG_PIN }), { details: { attemptsLeft: 4 } });
});

test('the right PIN resets the count even if its order is then refused', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const context = interceptCommit(shop.server, PAY_COMMITS.order, () =>
    shop.server.db.doc(`users/${shop.shopper.id}`).update({ openOrderId: 'another' }),
  );
  await assert.rejects(shop.pay({}, context), { code: 'ORDER_PENDING' });

  const [error] = await enterWrongPins(shop, 1);

  assert.deepEqual(error.details, { attemptsLeft: 4 });
});

test('three locks in a row outlast their 30 minutes', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await lockAndExpirePin(shop);
  await lockAndExpirePin(shop);
  await lockAndExpirePin(shop);

  await assert.rejects(shop.pay(), {
    code: 'PIN_LOCKED',
    details: { lockedUntil: shop.server.getNow(), reason: 'requiresReset' },
  });
});

test('a right PIN between locks restarts the count of locks', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await lockAndExpirePin(shop);
  await lockAndExpirePin(shop);
  await verifyPin(shop.server, shop.shopper.id, TEST_PIN);
  await lockAndExpirePin(shop);

  assert.equal((await shop.pay()).status, 'paid');
});

test('a reset through re-sign-in ends the third lock', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  await lockAndExpirePin(shop);
  await lockAndExpirePin(shop);
  await enterWrongPins(shop, 5);
  const caller = { ...shop.shopper, claims: { codeVerifiedAt: shop.server.getNow() } };

  await shop.server.callAs(caller, 'setPin', { pin: '052817' });

  assert.equal((await shop.pay({ pin: '052817' })).status, 'paid');
});

test('Pay, PIN change and account deletion share one count', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await assert.rejects(shop.pay({ pin: WRONG_PIN }), { details: { attemptsLeft: 4 } });
  await assert.rejects(shop.callAsShopper('setPin', { pin: '052817', currentPin: WRONG_PIN }), {
    details: { attemptsLeft: 3 },
  });
  await assert.rejects(shop.callAsShopper('requestDeletion', { pin: WRONG_PIN }), {
    details: { attemptsLeft: 2 },
  });
  await assert.rejects(shop.callAsShopper('verifyCurrentPin', { currentPin: WRONG_PIN }), {
    details: { attemptsLeft: 1 },
  });
});

test('of 50 parallel wrong PINs, only five are checked', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  // Each hash check reads the HMAC key once.
  const readKey = testContext.mock.fn(Reflect.get);
  const { keys } = shop.server;
  shop.server.keys = { ...keys, pin: new Proxy(keys.pin, { get: readKey }) };

  const outcomes = await countOutcomes(
    range(50).map((index) => shop.pay({ pin: String(700_100 + index) })),
  );

  assert.equal(readKey.mock.callCount(), 5);
  assert.deepEqual(outcomes, { PIN_WRONG: 4, PIN_LOCKED: 46 });
});

test('no log entry, error or document holds a PIN', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  shop.gateway.faults.chargeCard = 'unavailable';

  const results = await Promise.allSettled([
    shop.pay({ pin: WRONG_PIN }),
    shop.pay({ pin: Number(TEST_PIN) }),
    shop.pay({ pin: `${TEST_PIN}0` }),
    shop.callAsShopper('setPin', { pin: TEST_PIN, currentPin: WRONG_PIN }),
  ]);
  const { orderId } = await shop.pay();

  const documents = [
    await shop.readOrder(orderId),
    await shop.readUser(),
    await shop.listOwned('private'),
  ];
  const output = inspect([results, shop.server.logEntries, documents], { depth: null });
  assert.notEqual(shop.server.logEntries.length, 0);
  assert.doesNotMatch(output, new RegExp(`\\b(${TEST_PIN}|${WRONG_PIN})`));
});
