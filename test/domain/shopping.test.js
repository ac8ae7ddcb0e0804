import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  groupCardBenefits,
  listCouponOffers,
  rankCouponOffers,
  sortByCurrentPrice,
} from '@showcart/domain';

const NOW = 1000;

function listIds(entities) {
  return entities.map(({ id }) => id);
}

function buildCoupon(id, overrides) {
  const terms = { type: 'amount', value: 3000, minSpend: 0, maxDiscount: null, validTo: NOW + 1 };
  return { id, ...terms, totalQuantity: 10, issuedCount: 0, ...overrides };
}

function listOffers(coupons, userCoupons = []) {
  return listCouponOffers({ coupons, userCoupons, now: NOW });
}

test('a coupon is not offered from validTo onwards', () => {
  assert.deepEqual(listOffers([buildCoupon('expired', { validTo: NOW })]), []);
});

test('a used coupon is not offered', () => {
  assert.deepEqual(listOffers([buildCoupon('used')], [{ id: 'used', state: 'used' }]), []);
});

test('an owned coupon keeps the terms of its download', () => {
  const [offer] = listOffers(
    [buildCoupon('edited', { value: 9000 })],
    [{ id: 'edited', state: 'owned', value: 3000 }],
  );

  assert.equal(offer.value, 3000);
});

test('coupons rank by saving, with unusable and all-claimed ones last', () => {
  const offers = listOffers([
    buildCoupon('claimed', { value: 30_000, issuedCount: 10 }),
    buildCoupon('belowMinimum', { value: 20_000, minSpend: 100_001 }),
    buildCoupon('rate', { type: 'rate', value: 10 }),
    buildCoupon('amount', { value: 9500 }),
  ]);

  assert.deepEqual(listIds(rankCouponOffers(offers, 100_000)), [
    'amount',
    'rate',
    'belowMinimum',
    'claimed',
  ]);
});

function listIssuers(cardDiscounts, ownIssuers = []) {
  const groups = groupCardBenefits({
    cardDiscounts: cardDiscounts.map((discount) => ({
      validFrom: NOW,
      validTo: NOW + 9,
      ...discount,
    })),
    instalmentOffers: [],
    ownIssuers,
    now: NOW,
  });
  return groups.map(({ issuer }) => issuer);
}

test("the issuer of the shopper's card comes first", () => {
  assert.deepEqual(listIssuers([{ issuer: 'shinhan' }, { issuer: 'lotte' }], ['lotte']), [
    'lotte',
    'shinhan',
  ]);
});

test('a card benefit outside its period is omitted', () => {
  assert.deepEqual(
    listIssuers([
      { issuer: 'kb', validFrom: NOW + 1 },
      { issuer: 'bc', validTo: NOW },
    ]),
    [],
  );
});

const CHEAP = { id: 'cheap', basePrice: 10_000 };
const MIDDLE = { id: 'middle', basePrice: 50_000 };
const ON_AIR = { id: 'onAir', basePrice: 90_000 };

function sortIds(products, direction, hasNextPage) {
  const slots = [
    { productId: 'onAir', livePrice: 30_000, companions: [], startAt: NOW, endAt: NOW + 1 },
  ];
  return listIds(
    sortByCurrentPrice({
      products,
      onAirProducts: [ON_AIR],
      direction,
      hasNextPage,
      slots,
      now: NOW,
    }),
  );
}

test('an on-air product sorts by its live price', () => {
  assert.deepEqual(sortIds([CHEAP, MIDDLE, ON_AIR], 'asc', false), ['cheap', 'onAir', 'middle']);
});

test('an on-air product joins the page that its live price falls in', () => {
  assert.deepEqual(sortIds([CHEAP, MIDDLE], 'asc', true), ['cheap', 'onAir', 'middle']);
});

test('an on-air product is omitted until the page of its live price loads', () => {
  assert.deepEqual(sortIds([ON_AIR, MIDDLE], 'desc', true), ['middle']);
});
