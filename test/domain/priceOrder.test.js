import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { priceOrder } from '@showcart/domain';
import * as fc from 'fast-check';

const CASES = JSON.parse(readFileSync(new URL('../cases/pricing.json', import.meta.url), 'utf8'));
const PROPERTY_OPTIONS = { seed: 20_280_108, numRuns: 2000 };

for (const { name, input, expected } of CASES) {
  test(`priceOrder: ${name}`, () => {
    if (expected.error) {
      assert.throws(() => priceOrder(input), { code: expected.error });
      return;
    }
    const breakdown = priceOrder(input);
    assert.deepEqual(breakdown, { ...breakdown, ...expected });
  });
}

const lineArbitrary = fc.record({
  productId: fc.constantFrom('a', 'b'),
  unitPrice: fc.integer({ min: 1, max: 1_000_000 }),
  quantity: fc.integer({ min: 1, max: 10 }),
});
const couponArbitrary = fc
  .oneof(
    fc.record({ type: fc.constant('rate'), value: fc.integer({ min: 1, max: 100 }) }),
    fc.record({ type: fc.constant('amount'), value: fc.integer({ min: 1, max: 2_000_000 }) }),
  )
  .map((coupon) => ({ ...coupon, minSpend: 0, maxDiscount: null, validTo: 1 }));
const cardDiscountArbitrary = fc
  .record({ basisPoints: fc.integer({ min: 1, max: 10_000 }), productIds: fc.subarray(['a', 'b']) })
  .map(({ basisPoints, productIds }) => ({
    id: `discount-${basisPoints}`,
    issuer: 'kb',
    rate: basisPoints / 100,
    maxAmount: 1e9,
    minSpend: 0,
    validFrom: 0,
    validTo: 1,
    productIds,
  }));
const orderArbitrary = fc.record({
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 5 }),
  coupon: fc.option(couponArbitrary),
  cardDiscounts: fc.array(cardDiscountArbitrary, { maxLength: 3 }),
  issuer: fc.constant('kb'),
  now: fc.constant(0),
});

function assertForAnyOrder(predicate) {
  fc.assert(fc.property(orderArbitrary, predicate), PROPERTY_OPTIONS);
}

test('any total is a non-negative integer', () => {
  assertForAnyOrder((order) => {
    const { total } = priceOrder(order);
    return Number.isInteger(total) && total >= 0;
  });
});

test('the discounts and the total add up to the subtotal', () => {
  assertForAnyOrder((order) => {
    const { subtotal, appDiscount, couponDiscount, cardDiscount, total } = priceOrder(order);
    return appDiscount + couponDiscount + cardDiscount + total === subtotal;
  });
});

test('a coupon never raises the total', () => {
  assertForAnyOrder(
    (order) => priceOrder(order).total <= priceOrder({ ...order, coupon: null }).total,
  );
});

const LINE = { productId: 'a', unitPrice: 10_000, quantity: 1 };

for (const quantity of [0, -1, 1.5, 11, '2', NaN]) {
  test(`quantity ${typeof quantity} ${quantity} is refused`, () => {
    assert.throws(() => priceOrder({ lines: [{ ...LINE, quantity }], now: 0 }), {
      code: 'INVALID_INPUT',
    });
  });
}

for (const pointsUsed of [-1, 0.5]) {
  test(`pointsUsed ${pointsUsed} is refused`, () => {
    assert.throws(() => priceOrder({ lines: [LINE], pointsUsed, pointsBalance: 10, now: 0 }), {
      code: 'INVALID_INPUT',
    });
  });
}

test('a subtotal above 50,000,000 is refused', () => {
  assert.throws(() => priceOrder({ lines: [{ ...LINE, unitPrice: 50_000_001 }], now: 0 }), {
    code: 'ORDER_TOO_LARGE',
  });
});
