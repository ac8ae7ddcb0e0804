import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS } from '@showcart/domain';
import { range } from 'es-toolkit';
import { runOnCluster } from '../../bench/cluster.js';
import { createShopper } from '../../dev/fixtures/accounts.js';
import { callAs } from '../../dev/fixtures/callAs.js';
import { createCoupon } from '../../dev/fixtures/catalogue.js';
import {
  countOutcomes,
  createPaymentShop,
  interceptCommit,
  PAY_COMMITS,
} from '../support/paymentShop.js';

const END_OF_JANUARY = Date.parse('2028-02-01T00:00+09:00');

test('200 shoppers at once on 100 coupons get exactly 100', () =>
  runOnCluster(async ({ context, getInstance, createShoppers }) => {
    const { id: couponId } = await createCoupon(context, { totalQuantity: 100 });
    const shoppers = await createShoppers(200);

    const outcomes = await countOutcomes(
      shoppers.map((shopper, index) =>
        callAs(getInstance(index), shopper, 'downloadCoupon', { couponId }),
      ),
    );

    assert.deepEqual(outcomes, { resolved: 100, ALL_CLAIMED: 100 });
    assert.equal((await context.db.collectionGroup('userCoupons').get()).size, 100);
    assert.equal((await context.db.doc(`coupons/${couponId}`).get()).get('issuedCount'), 100);
  }));

test('five downloads at once by one shopper issue one coupon', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { id: couponId } = await createCoupon(shop.server);

  const outcomes = await countOutcomes(
    range(5).map(() => shop.callAsShopper('downloadCoupon', { couponId })),
  );

  assert.deepEqual(outcomes, { resolved: 1, ALREADY_OWNED: 4 });
  assert.equal((await shop.readPath(`coupons/${couponId}`)).issuedCount, 1);
});

test("an all-claimed coupon adds nothing to the shopper's coupons", async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const { id: couponId } = await createCoupon(shop.server, { totalQuantity: 5, issuedCount: 5 });

  await assert.rejects(shop.callAsShopper('downloadCoupon', { couponId }), { code: 'ALL_CLAIMED' });
  assert.deepEqual(await shop.listOwned('userCoupons'), []);
});

test('a download checks already owned, then expired, then all claimed', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const otherShopper = await createShopper(shop.server);
  const couponId = await shop.addOwnedCoupon({
    totalQuantity: 1,
    validTo: shop.server.getNow() + 1,
  });
  shop.server.advanceClock(1);

  await assert.rejects(shop.callAsShopper('downloadCoupon', { couponId }), {
    code: 'ALREADY_OWNED',
  });
  await assert.rejects(shop.server.callAs(otherShopper, 'downloadCoupon', { couponId }), {
    code: 'COUPON_EXPIRED',
  });
});

test('a coupon that does not exist is not found', async (testContext) => {
  const shop = await createPaymentShop(testContext);

  await assert.rejects(shop.callAsShopper('downloadCoupon', { couponId: 'missing' }), {
    code: 'NOT_FOUND',
  });
});

test('one coupon in two checkouts at once is used once', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const couponId = await shop.addOwnedCoupon();

  const outcomes = await countOutcomes(
    range(2).map(() => shop.pay({ couponId, expectedTotal: 42_000 })),
  );

  assert.deepEqual(outcomes, { paid: 1, ORDER_PENDING: 1 });
});

test('a coupon that another order uses during the PIN check is refused', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const couponId = await shop.addOwnedCoupon();
  const context = interceptCommit(shop.server, PAY_COMMITS.order, () =>
    shop.placeOrder({ couponId }),
  );

  await assert.rejects(shop.pay({ couponId, expectedTotal: 42_000 }, context), {
    code: 'COUPON_NOT_APPLICABLE',
  });
  assert.deepEqual(shop.listCharges(), [42_000]);
});

test('a coupon valid through 31 January is accepted at 23:59:59 Korean time', async (testContext) => {
  const shop = await createPaymentShop(testContext, { now: END_OF_JANUARY - SECOND_MS });
  const couponId = await shop.addOwnedCoupon({ validTo: END_OF_JANUARY });

  assert.equal((await shop.pay({ couponId, expectedTotal: 42_000 })).status, 'paid');
});

test('a coupon valid through 31 January is expired a second later', async (testContext) => {
  const shop = await createPaymentShop(testContext, { now: END_OF_JANUARY - SECOND_MS });
  const couponId = await shop.addOwnedCoupon({ validTo: END_OF_JANUARY });

  shop.server.advanceClock(SECOND_MS);

  await assert.rejects(shop.pay({ couponId, expectedTotal: 42_000 }), {
    code: 'COUPON_NOT_APPLICABLE',
    details: { reason: 'expired' },
  });
});

test('a coupon is refused below its minimum spend', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const couponId = await shop.addOwnedCoupon({ minSpend: 50_001 });

  await assert.rejects(shop.pay({ couponId, expectedTotal: 42_000 }), {
    code: 'COUPON_NOT_APPLICABLE',
    details: { reason: 'minSpend' },
  });
});

test('an owned coupon keeps the terms that it was downloaded with', async (testContext) => {
  const shop = await createPaymentShop(testContext);
  const couponId = await shop.addOwnedCoupon({ value: 3000 });
  await shop.server.db.doc(`coupons/${couponId}`).update({ value: 1000 });

  assert.equal((await shop.placeOrder({ couponId })).couponDiscount, 3000);
});
