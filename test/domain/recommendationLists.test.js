import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, EMPTY_BROWSING_HISTORY, HOUR_MS, MAX_VIEW_COUNT } from '@showcart/domain';
import { range } from 'es-toolkit';
import { createListBuilder } from '../../functions/recommendations/lists/shopperList.js';
import { buildSnapshot } from '../../functions/recommendations/lists/snapshot.js';
import {
  buildPopularList,
  createSimilarListBuilder,
} from '../../functions/recommendations/lists/storefrontLists.js';

const NOW = Date.parse('2028-01-07T04:00+09:00');

function buildProduct(id, name, categoryId, fields) {
  const defaults = {
    translations: {},
    images: [],
    basePrice: 50_000,
    line: 'broadcast',
    status: 'onSale',
    createdAt: 0,
  };
  return { ...defaults, id, name, categoryId, ...fields };
}

const PRODUCTS = [
  buildProduct('tent', 'Dome tent', 'sports'),
  buildProduct('armchair', 'Linen armchair', 'living'),
  buildProduct('coffee', 'Coffee beans', 'food'),
  buildProduct('lamp', 'Pendant lamp', 'lighting'),
  buildProduct('bonsai', 'Juniper bonsai', 'garden'),
];

function buildOrder(productIds, ageInDays, status = 'delivered') {
  return {
    status,
    items: productIds.map((productId) => ({ productId })),
    createdAt: NOW - ageInDays * DAY_MS,
  };
}

function buildShopper({ history, ...fields }) {
  return {
    id: 'mina',
    preferredCategories: [],
    orders: [],
    history: { ...EMPTY_BROWSING_HISTORY, ...history },
    ...fields,
  };
}

function buildBuyers(orders) {
  return range(3).map(() => buildShopper({ orders }));
}

function trainSnapshot(shoppers, extraProducts = []) {
  return buildSnapshot({
    products: [...PRODUCTS, ...extraProducts],
    shoppers,
    scheduledIds: new Set(),
    now: NOW,
  });
}

function buildList(shopperFields, { others = [], extraProducts } = {}) {
  const shopper = buildShopper(shopperFields);
  return createListBuilder(trainSnapshot([shopper, ...others], extraProducts))(shopper, NOW);
}

/** `[productId, reason type, what the reason names]` of the first entry. */
function describeFirstEntry({ entries: [{ product, reason }] }) {
  return [product.id, reason.type, reason.source?.name ?? reason.categoryId];
}

test('what others bought with a purchase comes first, and names that purchase', () => {
  const others = buildBuyers([buildOrder(['armchair', 'lamp'], 5)]);

  const list = buildList(
    { orders: [buildOrder(['armchair'], 4), buildOrder(['tent'], 2)] },
    { others },
  );

  assert.deepEqual(describeFirstEntry(list), ['lamp', 'goesWith', 'Linen armchair']);
});

test('a reason does not claim that a viewed product was bought', () => {
  const others = buildBuyers([buildOrder(['armchair', 'lamp'], 5)]);

  const { entries } = buildList(
    { history: { viewedProductIds: ['armchair'], viewTimes: [NOW] } },
    { others },
  );

  assert.equal(entries.find(({ product }) => product.id === 'lamp').reason.type, 'viewedWith');
});

test('a word shared across categories is not given as a reason', () => {
  const extraProducts = [buildProduct('dome-lamp', 'Dome lamp', 'lighting')];
  const shopper = { preferredCategories: ['garden'], orders: [buildOrder(['tent'], 4)] };

  const { entries } = buildList(shopper, { extraProducts });

  assert.equal(entries.find(({ product }) => product.id === 'dome-lamp').reason, null);
});

test('a viewed product that was not bought is recommended', () => {
  const list = buildList({ history: { viewedProductIds: ['lamp'], viewTimes: [NOW] } });

  assert.deepEqual(describeFirstEntry(list), ['lamp', 'viewed', null]);
});

test("today's view outweighs a long history", () => {
  const bestSellers = range(20).map((index) => buildProduct(`plant-${index}`, 'Plant', 'garden'));
  const extraProducts = [...bestSellers, buildProduct('stove', 'Camping stove', 'sports')];
  const bestSellerIds = bestSellers.map(({ id }) => id);
  const others = buildBuyers([buildOrder(bestSellerIds, 2)]);
  const shopper = {
    orders: [buildOrder(bestSellerIds.slice(0, 10), 2)],
    history: { viewedProductIds: ['tent'], viewTimes: [NOW] },
  };

  const { productIds } = buildList(shopper, { others, extraProducts });

  assert.ok(productIds.slice(0, 4).includes('stove'));
});

test('a preferred category outranks the best seller', () => {
  const others = buildBuyers([buildOrder(['tent'], 1)]);

  const list = buildList({ preferredCategories: ['garden'] }, { others });

  assert.deepEqual(describeFirstEntry(list), ['bonsai', 'preferred', 'garden']);
});

test('a premiere is recommended through its name', () => {
  const extraProducts = [buildProduct('throw', 'Linen throw', 'bedding', { createdAt: NOW })];

  const list = buildList({ orders: [buildOrder(['armchair'], 4)] }, { extraProducts });

  assert.deepEqual(describeFirstEntry(list), ['throw', 'similarTo', 'Linen armchair']);
});

test('a premiere reaches the first four of a category that is full of best sellers', () => {
  const bestSellers = range(20).map((index) => buildProduct(`plant-${index}`, 'Plant', 'garden'));
  const extraProducts = [
    ...bestSellers,
    buildProduct('orchid', 'Orchid', 'garden', { createdAt: NOW }),
  ];
  const others = buildBuyers(bestSellers.map(({ id }) => buildOrder([id], 1)));

  const { productIds } = buildList({ preferredCategories: ['garden'] }, { others, extraProducts });

  assert.ok(productIds.slice(0, 4).includes('orchid'));
});

test('a product that others buy repeatedly is offered again after a month', () => {
  const others = buildBuyers([buildOrder(['coffee', 'armchair'], 70), buildOrder(['coffee'], 35)]);

  const list = buildList({ orders: [buildOrder(['coffee', 'armchair'], 31)] }, { others });

  assert.deepEqual(describeFirstEntry(list), ['coffee', 'buyAgain', null]);
  assert.ok(!list.productIds.includes('armchair'));
});

const EXCLUSIONS = {
  'sold out': [{ status: 'soldOut' }, {}],
  ended: [{ status: 'ended' }, {}],
  hidden: [{}, { history: { hiddenProductIds: ['seeds'] } }],
  'just bought again': [{}, { orders: [buildOrder(['seeds'], 60), buildOrder(['seeds'], 29)] }],
  'in a pending order': [{}, { orders: [buildOrder(['seeds'], 0, 'pending')] }],
};

for (const [description, [productFields, shopperFields]] of Object.entries(EXCLUSIONS)) {
  test(`a product that is ${description} is left out`, () => {
    const extraProducts = [buildProduct('seeds', 'Seeds', 'garden', productFields)];

    const { productIds } = buildList(
      { preferredCategories: ['garden'], ...shopperFields },
      { extraProducts },
    );

    assert.deepEqual(new Set(productIds), new Set(PRODUCTS.map(({ id }) => id)));
  });
}

test('purchases before "Clear my history" give no list', () => {
  const others = buildBuyers([buildOrder(['armchair', 'lamp'], 5)]);

  const list = buildList(
    { orders: [buildOrder(['armchair'], 4)], history: { clearedAt: NOW } },
    { others },
  );

  assert.deepEqual(list.entries, []);
});

test('a view dated in the future is ignored', () => {
  const list = buildList({ history: { viewedProductIds: ['lamp'], viewTimes: [NOW + DAY_MS] } });

  assert.deepEqual(list.entries, []);
});

test("one account's views and hidden products change no shared list", () => {
  const history = {
    viewedProductIds: range(MAX_VIEW_COUNT).map((index) => (index % 2 ? 'bonsai' : 'tent')),
    viewTimes: range(MAX_VIEW_COUNT).map((index) => NOW - index * HOUR_MS),
    hiddenProductIds: ['armchair'],
  };
  const buildSharedLists = (snapshot) => [
    buildPopularList(snapshot, NOW),
    createSimilarListBuilder(snapshot)(0, NOW),
  ];

  assert.deepEqual(
    buildSharedLists(trainSnapshot([buildShopper({ history })])),
    buildSharedLists(trainSnapshot([])),
  );
});

test('fifty orders of one account count for less than three buyers', () => {
  const bulkBuyer = buildShopper({ orders: range(50).map(() => buildOrder(['tent'], 1)) });

  const snapshot = trainSnapshot([bulkBuyer, ...buildBuyers([buildOrder(['bonsai'], 1)])]);

  assert.equal(buildPopularList(snapshot, NOW).products[0].id, 'bonsai');
});
