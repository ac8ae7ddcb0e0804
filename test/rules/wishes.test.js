import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createRulesEnvironment } from '../support/rulesEnvironment.js';

const clients = await createRulesEnvironment();
const WISHES_PATH = 'users/owner/wishes';
const WISH_PATH = `${WISHES_PATH}/lamp`;
const WISH = { addedAt: 1 };

test('the owner adds, lists and removes a wish', async () => {
  await assertSucceeds(clients.owner.doc(WISH_PATH).set(WISH));
  await assertSucceeds(clients.owner.collection(WISHES_PATH).get());
  await assertSucceeds(clients.owner.doc(WISH_PATH).delete());
});

for (const caller of ['guest', 'other', 'operator']) {
  test(`caller "${caller}" has no access to a shopper's wishes`, async () => {
    await assertFails(clients[caller].doc(WISH_PATH).set(WISH));
    await assertFails(clients[caller].collection(WISHES_PATH).get());
    await assertFails(clients[caller].doc(WISH_PATH).delete());
  });
}

test('a deleted account cannot add a wish', async () => {
  await assertFails(clients.deleted.doc('users/deleted/wishes/lamp').set(WISH));
});

for (const wish of [{}, { addedAt: '1' }, { addedAt: 1.5 }, { addedAt: 1, note: 'x' }]) {
  test(`the wish ${JSON.stringify(wish)} is refused on create and on update`, async () => {
    await assertFails(clients.owner.doc(WISH_PATH).set(wish));
    await clients.seedDocuments({ [WISH_PATH]: WISH });
    await assertFails(clients.owner.doc(WISH_PATH).set(wish));
  });
}

test('a wish whose id is not a product id is refused', async () => {
  await assertFails(clients.owner.doc(`${WISHES_PATH}/not an id`).set(WISH));
});
