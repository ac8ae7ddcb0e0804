import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createPointsSchema,
  decodeLines,
  encodeLines,
  planCartAddition,
  quoteOrder,
  suggestPointsAdjustment,
} from '@showcart/domain';

const PERIOD = { validFrom: 0, validTo: 100 };

function buildCoupon(id, overrides) {
  return {
    id,
    state: 'owned',
    type: 'amount',
    value: 1000,
    minSpend: 0,
    validTo: 100,
    ...overrides,
  };
}

function buildQuote(overrides) {
  return quoteOrder({
    lines: [{ productId: 'a', unitPrice: 100_000, quantity: 1 }],
    userCoupons: [],
    paymentMethods: [
      { id: 'kb', issuer: 'kb', isDefault: false },
      { id: 'shinhan', issuer: 'shinhan', isDefault: true },
    ],
    cardDiscounts: [],
    instalmentOffers: [],
    pointsBalance: 0,
    now: 10,
    ...overrides,
  });
}

test('the coupon that saves most is selected', () => {
  const userCoupons = [buildCoupon('small'), buildCoupon('large', { type: 'rate', value: 5 })];
  assert.equal(buildQuote({ userCoupons }).coupon.id, 'large');
});

test('of two equal coupons, the one that expires first is selected', () => {
  const userCoupons = [buildCoupon('later'), buildCoupon('sooner', { validTo: 50 })];
  assert.equal(buildQuote({ userCoupons }).coupon.id, 'sooner');
});

test('used and expired coupons are not offered', () => {
  const userCoupons = [
    buildCoupon('used', { state: 'used' }),
    buildCoupon('expired', { validTo: 10 }),
  ];
  assert.deepEqual(buildQuote({ userCoupons }).couponOffers, []);
});

test('a coupon above the subtotal is listed with its refusal and not applied', () => {
  const quote = buildQuote({ userCoupons: [buildCoupon('big', { minSpend: 100_001 })] });
  assert.deepEqual([quote.coupon, quote.couponOffers[0].refusal], [null, 'minSpend']);
});

test('a null couponId applies no coupon', () => {
  assert.equal(
    buildQuote({ userCoupons: [buildCoupon('a')], choices: { couponId: null } }).coupon,
    null,
  );
});

test('another card that saves more is offered and not selected', () => {
  const cardDiscounts = [
    { id: 'd', issuer: 'kb', rate: 5, maxAmount: 3000, minSpend: 0, ...PERIOD },
  ];
  const { paymentMethod, betterCardOffer } = buildQuote({ cardDiscounts });
  assert.deepEqual(
    [paymentMethod.id, betterCardOffer.paymentMethod.id, betterCardOffer.amount],
    ['shinhan', 'kb', 3000],
  );
});

test('chosen points are limited to the amount due', () => {
  const { breakdown } = buildQuote({ pointsBalance: 200_000, choices: { points: 150_000 } });
  assert.equal(breakdown.pointsUsed, 90_000);
});

test('instalments lapse when the total falls under 50,000', () => {
  const instalmentOffers = [{ issuer: 'shinhan', months: [3], ...PERIOD }];
  const getMonths = (points) =>
    buildQuote({
      instalmentOffers,
      pointsBalance: points,
      choices: { instalmentMonths: 3, points },
    }).instalmentMonths;
  assert.deepEqual([getMonths(40_000), getMonths(40_001)], [3, 0]);
});

test('a total of 50 is covered with points where the balance allows', () => {
  assert.equal(suggestPointsAdjustment({ total: 50, pointsUsed: 950, maxPoints: 1000 }), 1000);
});

test('a total of 50 is raised to 100 where the balance is spent', () => {
  assert.equal(suggestPointsAdjustment({ total: 50, pointsUsed: 950, maxPoints: 950 }), 900);
});

test('typed points may contain separators', () => {
  assert.deepEqual(createPointsSchema(5000).validateSync({ points: ' 1,200 ' }), { points: 1200 });
});

test('typed points may be full-width digits', () => {
  assert.deepEqual(createPointsSchema(5000).validateSync({ points: '１，２００' }), {
    points: 1200,
  });
});

for (const points of ['1.000', '1e3', '0x10']) {
  test(`typed points "${points}" are refused`, () => {
    assert.equal(createPointsSchema(5000).isValidSync({ points }), false);
  });
}

test('lines survive encoding for a route', () => {
  const lines = [
    { productId: 'a-1', optionId: 'b_2', quantity: 10 },
    { productId: 'c', optionId: null, quantity: 1 },
  ];
  assert.deepEqual(decodeLines(encodeLines(lines)), lines);
});

for (const text of [undefined, 'a', 'a:0', 'a/b:1', 'a:6,a:5']) {
  test(`the route parameter ${text} gives no lines`, () => {
    assert.deepEqual(decodeLines(text), []);
  });
}

test('adding to a cart line stops at ten', () => {
  const cartItems = [{ id: 'a', quantity: 8, addedAt: 1 }];
  const addition = planCartAddition({
    cartItems,
    lines: [{ productId: 'a', quantity: 3 }],
    now: 2,
  });
  assert.deepEqual([addition.items[0].quantity, addition.isQuantityCapped], [10, true]);
});

test('a 51st cart line exceeds the limit', () => {
  const cartItems = Array.from({ length: 50 }, (_, index) => ({ id: `product-${index}` }));
  assert.ok(
    planCartAddition({ cartItems, lines: [{ productId: 'a', quantity: 1 }], now: 0 })
      .exceedsLineLimit,
  );
});

test('an existing line can grow in a cart that is already over the limit', () => {
  const cartItems = Array.from({ length: 52 }, (_, index) => ({
    id: `product-${index}`,
    quantity: 1,
  }));
  const lines = [{ productId: 'product-0', quantity: 1 }];
  assert.equal(planCartAddition({ cartItems, lines, now: 0 }).exceedsLineLimit, false);
});
