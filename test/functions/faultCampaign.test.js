import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCampaign } from '../../bench/faults/campaign.js';
import { findViolations } from '../../bench/faults/findViolations.js';
import { readShopState } from '../../bench/faults/readShopState.js';
import { grantPoints } from '../../dev/fixtures/payments.js';
import { TEST_CARDS } from '../../dev/standIns/gateway/testCards.js';
import { createPaymentShop } from '../support/paymentShop.js';

test('a short seeded campaign injects faults and ends with no violation', async () => {
  const results = await runCampaign({ seed: 1, stepCount: 300 });

  assert.deepEqual(results.violationDetails, []);
  assert.ok(results.faults >= 15, `only ${results.faults} steps had a fault`);
  assert.ok(results.orders >= 15, `only ${results.orders} orders were created`);
});

// Each entry corrupts a consistent shop with one paid order that used a coupon and 1,000 points.
const PLANTED_VIOLATIONS = [
  [
    'a paid order whose charge was refunded',
    'charge',
    ({ ledger, order }) => ledger.refundPayment(order.id),
  ],
  [
    'a charge of the wrong amount',
    'charge',
    ({ ledger, order }) => Object.assign(ledger.findPayment(order.id), { amount: 100 }),
  ],
  [
    'a charge with no order',
    'charge',
    ({ ledger }) =>
      ledger.approvePayment(ledger.startPayment({ orderId: 'unknown', amount: 100 }).orderId),
  ],
  ['an oversold unit', 'stock', ({ db }) => db.doc('stock/chair').update({ available: 100 })],
  [
    'a false sold-out flag',
    'soldOutFlag',
    ({ db }) => db.doc('products/chair').update({ status: 'soldOut' }),
  ],
  [
    'an over-issued coupon',
    'couponIssue',
    ({ db }) => db.doc('coupons/welcome').update({ totalQuantity: 0 }),
  ],
  [
    'an uncounted coupon',
    'couponIssue',
    ({ db }) => db.doc('users/other/userCoupons/welcome').set({ state: 'owned' }),
  ],
  [
    'a coupon used twice',
    'couponUse',
    ({ db, order }) =>
      db
        .doc('orders/second')
        .set({ ...order, id: 'second', items: [], total: 0, pointsUsed: 0, pointsEarned: 0 }),
  ],
  [
    'a coupon held with no order',
    'couponUse',
    ({ userRef }) =>
      userRef.collection('userCoupons').doc('held').set({ state: 'used', usedOrderId: 'failed' }),
  ],
  [
    'a balance that differs from its ledger',
    'points',
    ({ userRef }) => userRef.update({ pointsBalance: 1 }),
  ],
  [
    'a negative balance',
    'points',
    ({ userRef }) =>
      Promise.all([
        userRef.update({ pointsBalance: -1 }),
        userRef.collection('pointsLedger').add({ amount: -1 }),
      ]),
  ],
  ['wrong pending points', 'points', ({ userRef }) => userRef.update({ pointsPending: 0 })],
  [
    'an order that stays pending',
    'unfinishedOrder',
    ({ db }) => db.doc('orders/second').set({ status: 'pending' }),
  ],
  [
    'a refund that stays pending',
    'unfinishedOrder',
    ({ db }) => db.doc('orders/second').set({ status: 'cancelled', refundStatus: 'pending' }),
  ],
  [
    'stock held with no order',
    'reservation',
    ({ db }) => db.doc('stock/chair/reservations/failed').set({ state: 'reserved', quantity: 1 }),
  ],
  [
    'a billing key that was not revoked',
    'billingKey',
    ({ ledger }) => ledger.addBillingKey(TEST_CARDS.kb),
  ],
];

for (const [description, expectedKind, plantViolation] of PLANTED_VIOLATIONS) {
  test(`the checker reports ${description}`, async (testContext) => {
    const shop = await createPaymentShop(testContext, { product: { id: 'chair', stock: 100 } });
    const { db } = shop.server;
    const { ledger } = shop.gateway;
    await grantPoints(shop.server, shop.shopper, 1000);
    const couponId = await shop.addOwnedCoupon({ id: 'welcome' });
    const order = await shop.placeOrder({ couponId, pointsUsed: 1000 });

    await plantViolation({ db, ledger, order, userRef: db.doc(`users/${order.userId}`) });

    const violations = findViolations(await readShopState(db, ledger), { chair: 100 });
    assert.deepEqual(
      violations.map((violation) => violation.kind),
      [expectedKind],
    );
  });
}
