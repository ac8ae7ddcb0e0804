import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  addView,
  EMPTY_BROWSING_HISTORY,
  MAX_HIDDEN_COUNT,
  MAX_VIEW_COUNT,
} from '@showcart/domain';
import { range } from 'es-toolkit';
import { createRulesEnvironment } from '../support/rulesEnvironment.js';

const { seedDocuments, ...clients } = await createRulesEnvironment();

const NOW = Date.parse('2028-01-07T20:00+09:00');
const HISTORY_PATH = 'users/owner/browsingHistory/current';
const LIST_PATH = 'users/owner/recommendations/current';
const HISTORY = addView(EMPTY_BROWSING_HISTORY, 'lamp', NOW);

function listIds(count) {
  return range(count).map((index) => `product-${index}`);
}

function buildViews(count) {
  return { viewedProductIds: listIds(count), viewTimes: range(NOW, NOW + count) };
}

test('the owner writes and reads an empty history', async () => {
  await assertSucceeds(clients.owner.doc(HISTORY_PATH).set(EMPTY_BROWSING_HISTORY));
  await assertSucceeds(clients.owner.doc(HISTORY_PATH).get());
});

test('the owner writes a history at its limits', async () => {
  const history = {
    ...buildViews(MAX_VIEW_COUNT),
    hiddenProductIds: listIds(MAX_HIDDEN_COUNT),
    clearedAt: NOW,
  };

  await assertSucceeds(clients.owner.doc(HISTORY_PATH).set(history));
});

const INVALID_FIELDS = {
  'too many views': buildViews(MAX_VIEW_COUNT + 1),
  'too many hidden products': { hiddenProductIds: listIds(MAX_HIDDEN_COUNT + 1) },
  'a view without a time': { viewTimes: [] },
  'a view time that is not a number': { viewTimes: ['today'] },
  'a product id that is a path': { viewedProductIds: ['a/b'] },
  'a clearing time that is not a number': { clearedAt: 'today' },
  'an unknown field': { weight: 100 },
};

for (const [description, fields] of Object.entries(INVALID_FIELDS)) {
  test(`a history with ${description} is refused on create and on update`, async () => {
    await assertFails(clients.owner.doc(HISTORY_PATH).set({ ...HISTORY, ...fields }));
    await seedDocuments({ [HISTORY_PATH]: HISTORY });
    await assertFails(clients.owner.doc(HISTORY_PATH).update(fields));
  });
}

test('a shopper cannot keep a second history document', async () => {
  await assertFails(clients.owner.doc('users/owner/browsingHistory/second').set(HISTORY));
});

test('a deleted account cannot record a view', async () => {
  await assertFails(clients.deleted.doc('users/deleted/browsingHistory/current').set(HISTORY));
});

for (const caller of ['guest', 'other', 'operator']) {
  test(`caller "${caller}" has no access to a shopper's history or list`, async () => {
    await assertFails(clients[caller].doc(HISTORY_PATH).set(HISTORY));
    await assertFails(clients[caller].doc(HISTORY_PATH).get());
    await assertFails(clients[caller].doc(LIST_PATH).get());
  });
}

test('only the owner sets preferred categories', async () => {
  const fields = { preferredCategories: ['garden'] };

  await assertSucceeds(clients.owner.doc('users/owner').update(fields));
  await assertFails(clients.other.doc('users/owner').update(fields));
});

test('the owner reads their list and cannot write it', async () => {
  await assertSucceeds(clients.owner.doc(LIST_PATH).get());
  await assertFails(clients.owner.doc(LIST_PATH).set({ productIds: ['lamp'] }));
});

for (const path of ['storefront/popular', 'storefront/productUpdates', 'similarProducts/lamp']) {
  test(`anyone reads ${path} and no client writes it`, async () => {
    await assertSucceeds(clients.guest.doc(path).get());
    await assertFails(clients.owner.doc(path).set({ products: [] }));
    await assertFails(clients.operator.doc(path).set({ products: [] }));
  });
}

test('no client reads the stored model', async () => {
  await assertFails(clients.owner.doc('recommendationModel/current').get());
  await assertFails(clients.operator.collection('recommendationModel/current/modelChunks').get());
});
