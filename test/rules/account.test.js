import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createRulesEnvironment } from '../support/rulesEnvironment.js';

const clients = await createRulesEnvironment();
const MESSAGE_PATH = 'users/owner/inbox/message';
const MESSAGE = { type: 'pinChanged', subjectId: null, values: {}, isRead: false, createdAt: 1 };

test('the owner lists their inbox and marks a message read', async () => {
  await clients.seedDocuments({ [MESSAGE_PATH]: MESSAGE });

  await assertSucceeds(clients.owner.collection('users/owner/inbox').get());
  await assertSucceeds(clients.owner.doc(MESSAGE_PATH).update({ isRead: true }));
});

test('the owner can change nothing in the inbox but the read mark', async () => {
  await clients.seedDocuments({ [MESSAGE_PATH]: MESSAGE });

  await assertFails(clients.owner.doc(MESSAGE_PATH).update({ isRead: true, type: 'orderStatus' }));
  await assertFails(clients.owner.doc(MESSAGE_PATH).update({ isRead: 'yes' }));
  await assertFails(clients.owner.doc(MESSAGE_PATH).delete());
  await assertFails(clients.owner.doc('users/owner/inbox/new').set(MESSAGE));
});

for (const caller of ['guest', 'other', 'operator']) {
  test(`caller "${caller}" has no access to a shopper's inbox`, async () => {
    await clients.seedDocuments({ [MESSAGE_PATH]: MESSAGE });

    await assertFails(clients[caller].doc(MESSAGE_PATH).get());
    await assertFails(clients[caller].doc(MESSAGE_PATH).update({ isRead: true }));
  });
}

test("a deleted account's token reads none of its documents", async () => {
  const documents = {
    'users/deleted/inbox/message': MESSAGE,
    'users/deleted/addresses/home': {},
    'orders/order': { userId: 'deleted' },
    'inquiries/inquiry': { userId: 'deleted' },
  };
  await clients.seedDocuments(documents);

  for (const path of ['users/deleted', ...Object.keys(documents)]) {
    await assertFails(clients.deleted.doc(path).get());
  }
});

test("a deleted account's token cannot undo the deletion", async () => {
  await assertFails(clients.deleted.doc('users/deleted').update({ deletionRequestedAt: null }));
});

test('only an operator reads diagnostics', async () => {
  await assertSucceeds(clients.operator.collection('diagnostics').get());
  await assertFails(clients.owner.collection('diagnostics').get());
  await assertFails(clients.guest.collection('diagnostics').get());
});

for (const caller of ['guest', 'owner', 'operator']) {
  test(`caller "${caller}" cannot write diagnostics`, async () => {
    await assertFails(clients[caller].doc('diagnostics/event').set({ screen: 'Home' }));
  });

  test(`caller "${caller}" has no access to sign-in codes or rate limits`, async () => {
    for (const path of ['signInCodes/code', 'rateLimits/counter']) {
      await assertFails(clients[caller].doc(path).get());
      await assertFails(clients[caller].doc(path).set({}));
    }
  });
}
