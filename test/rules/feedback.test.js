import { beforeEach, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createRulesEnvironment } from '../support/rulesEnvironment.js';

const { seedDocuments, guest, owner, other, deleted, operator } = await createRulesEnvironment();

const PUBLIC_COLLECTIONS = ['reviews', 'productRatings'];
const PRIVATE_COLLECTIONS = ['reviewRecords', 'inquiries'];
const COLLECTIONS = [...PUBLIC_COLLECTIONS, ...PRIVATE_COLLECTIONS, 'mediaUploads'];

beforeEach(() =>
  seedDocuments(
    Object.fromEntries(COLLECTIONS.map((name) => [`${name}/first`, { userId: 'owner' }])),
  ),
);

for (const name of PUBLIC_COLLECTIONS) {
  test(`a guest reads ${name}`, () => assertSucceeds(guest.collection(name).get()));
}

for (const name of PRIVATE_COLLECTIONS) {
  test(`a shopper lists their own ${name}`, () =>
    assertSucceeds(owner.collection(name).where('userId', '==', 'owner').get()));

  test(`an operator lists all ${name}`, () => assertSucceeds(operator.collection(name).get()));

  test(`nobody else reads a shopper's ${name}`, async () => {
    await assertFails(guest.doc(`${name}/first`).get());
    await assertFails(other.doc(`${name}/first`).get());
    await assertFails(other.collection(name).get());
  });

  test(`a deleted account cannot read its ${name}`, async () => {
    await seedDocuments({ [`${name}/second`]: { userId: 'deleted' } });

    await assertFails(deleted.doc(`${name}/second`).get());
  });
}

test('no client reads mediaUploads', async () => {
  await assertFails(owner.doc('mediaUploads/first').get());
  await assertFails(operator.doc('mediaUploads/first').get());
});

for (const name of COLLECTIONS) {
  test(`no client writes ${name}`, async () => {
    for (const db of [guest, owner, operator]) {
      await assertFails(db.doc(`${name}/new`).set({ userId: 'owner' }));
      await assertFails(db.doc(`${name}/first`).update({ text: 'Changed by a client' }));
      await assertFails(db.doc(`${name}/first`).delete());
    }
  });
}
