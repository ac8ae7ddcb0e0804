import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createRulesEnvironment } from '../support/rulesEnvironment.js';

const { guest, owner, operator } = await createRulesEnvironment();

test('a signed-in user can read their own role, even where it is absent', async () => {
  await assertSucceeds(operator.doc('operators/operator').get());
  await assertSucceeds(owner.doc('operators/owner').get());
});

test("nobody can read another user's role", async () => {
  await assertFails(guest.doc('operators/operator').get());
  await assertFails(owner.doc('operators/operator').get());
  await assertFails(operator.collection('operators').get());
});

test('no client can grant or revoke a role', async () => {
  for (const db of [owner, operator]) {
    await assertFails(db.doc('operators/owner').set({ email: 'owner@example.com', grantedAt: 0 }));
    await assertFails(db.doc('operators/operator').delete());
  }
});

test('only operators read the activity log', async () => {
  await assertSucceeds(operator.collection('activity').get());
  await assertFails(owner.collection('activity').get());
  await assertFails(guest.collection('activity').get());
});

test('an operator writes nothing directly', async () => {
  const collections = ['activity', 'locks', 'slots', 'products', 'stock', 'coupons', 'orders'];
  for (const collection of collections)
    await assertFails(operator.doc(`${collection}/id`).set({ revision: 1 }));
});
