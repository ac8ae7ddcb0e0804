import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addHiddenProduct,
  addView,
  boostAiringEntries,
  clearBrowsingHistory,
  DAY_MS,
  EMPTY_BROWSING_HISTORY,
  getRankScore,
  HOUR_MS,
  isRecommendationOutdated,
  MAX_HIDDEN_COUNT,
  MAX_VIEW_COUNT,
  mergeProductUpdates,
  mergeViews,
  orderEntries,
} from '@showcart/domain';
import { range } from 'es-toolkit';

const NOW = Date.parse('2028-01-07T20:00+09:00');
const NEW_SHOPPER = { preferredCategories: [], history: EMPTY_BROWSING_HISTORY, orders: [] };

function buildEntries(categoryIds, reason = null) {
  return categoryIds.map((categoryId, index) => ({
    product: { id: `product-${index}`, categoryId },
    score: getRankScore(index),
    reason,
  }));
}

function getAiringBoost(startAt) {
  const slot = { productId: 'lamp', companions: [], startAt, endAt: startAt + HOUR_MS };
  return boostAiringEntries([{ product: { id: 'lamp' }, score: 1 }], [slot], NOW)[0].score;
}

test('a history keeps only the latest views', () => {
  const history = range(MAX_VIEW_COUNT + 1).reduce(
    (previous, index) => addView(previous, `product-${index}`, NOW + index),
    EMPTY_BROWSING_HISTORY,
  );

  assert.equal(history.viewTimes.length, MAX_VIEW_COUNT);
  assert.equal(history.viewedProductIds.at(-1), 'product-1');
});

test('views of one product count once an hour', () => {
  const history = addView(EMPTY_BROWSING_HISTORY, 'lamp', NOW);

  assert.deepEqual(addView(history, 'lamp', NOW + 1).viewTimes, [NOW + 1]);
  assert.deepEqual(addView(history, 'lamp', NOW + HOUR_MS).viewTimes, [NOW + HOUR_MS, NOW]);
});

test('a history keeps only the latest hidden products', () => {
  const { hiddenProductIds } = range(MAX_HIDDEN_COUNT + 1).reduce(
    (previous, index) => addHiddenProduct(previous, `product-${index}`),
    EMPTY_BROWSING_HISTORY,
  );

  assert.equal(hiddenProductIds.length, MAX_HIDDEN_COUNT);
  assert.equal(hiddenProductIds.at(-1), 'product-1');
});

test('no category takes more than four of the first ten', () => {
  const entries = orderEntries(buildEntries([...'aaaaaabbbbbcc']));

  assert.equal(entries.map(({ product }) => product.categoryId).join(''), 'aaaabbbbccaab');
});

test('viewed products take at most two of the first ten', () => {
  const entries = orderEntries([
    ...buildEntries([...'abc'], { type: 'viewed' }),
    { product: { id: 'other', categoryId: 'd' }, score: 0.01, reason: null },
  ]);

  assert.equal(entries.map(({ product }) => product.categoryId).join(''), 'abdc');
});

test('being on air counts for more than airing soon', () => {
  assert.ok(getAiringBoost(NOW) > getAiringBoost(NOW + HOUR_MS));
  assert.ok(getAiringBoost(NOW + HOUR_MS) > 1);
});

test('a past or distant show gives no boost', () => {
  assert.equal(getAiringBoost(NOW - HOUR_MS), 1);
  assert.equal(getAiringBoost(NOW + DAY_MS), 1);
});

test('a changed product whose summary is unknown is left out', () => {
  const updates = { products: { lamp: { summary: null } } };

  assert.deepEqual(mergeProductUpdates([{ id: 'lamp' }, { id: 'tent' }], updates), [
    { id: 'tent' },
  ]);
});

test('a shopper with no activity needs no list', () => {
  assert.equal(isRecommendationOutdated(null, NEW_SHOPPER), false);
});

const ACTIVITIES = {
  'a survey answer': { preferredCategories: ['garden'] },
  'a view': { history: addView(EMPTY_BROWSING_HISTORY, 'lamp', NOW) },
  'a hidden product': { history: addHiddenProduct(EMPTY_BROWSING_HISTORY, 'lamp') },
  'a cleared history': { history: clearBrowsingHistory(EMPTY_BROWSING_HISTORY, NOW) },
  'an order': { orders: [{ createdAt: NOW }] },
};

for (const [description, fields] of Object.entries(ACTIVITIES)) {
  test(`${description} makes the list outdated`, () => {
    assert.equal(isRecommendationOutdated(null, { ...NEW_SHOPPER, ...fields }), true);
  });
}

const GUEST_HISTORY = addView(EMPTY_BROWSING_HISTORY, 'lamp', NOW);

test("a guest's views merge in time order", () => {
  const history = addView(addView(EMPTY_BROWSING_HISTORY, 'sofa', NOW - 1), 'tent', NOW + 1);

  assert.deepEqual(mergeViews(history, GUEST_HISTORY).viewedProductIds, ['tent', 'lamp', 'sofa']);
});

test('merging the same views again changes nothing', () => {
  assert.deepEqual(mergeViews(GUEST_HISTORY, GUEST_HISTORY), GUEST_HISTORY);
});

test("a guest's views from before Clear my history are not merged", () => {
  const history = clearBrowsingHistory(EMPTY_BROWSING_HISTORY, NOW + 1);

  assert.deepEqual(mergeViews(history, GUEST_HISTORY), history);
});
