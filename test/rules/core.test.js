import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildUser } from '@showcart/domain';
import { createRulesEnvironment } from '../support/rulesEnvironment.js';

const { seedDocuments, ...clients } = await createRulesEnvironment();

const EVERYONE = Object.keys(clients);
const RECIPIENT = {
  name: 'Mina',
  phone: '+821023456789',
  address: { postalCode: '04001', line1: '12 Example-ro', line2: '' },
};

const READERS_BY_SERVER_WRITTEN_PATH = {
  'products/a': EVERYONE,
  'storefront/categories': EVERYONE,
  'scheduleDays/2028-01-08': EVERYONE,
  'coupons/a': EVERYONE,
  'cardDiscounts/a': EVERYONE,
  'instalmentOffers/a': EVERYONE,
  'slots/a': ['operator'],
  'stock/a': ['operator'],
  'orders/a': ['owner', 'operator'],
  'users/owner/paymentMethods/a': ['owner'],
  'users/owner/userCoupons/a': ['owner'],
  'users/owner/pointsLedger/a': ['owner'],
  'users/owner/private/pin': [],
  'rateLimits/a': [],
  'unlisted/a': [],
};

const OWNER_WRITTEN_DOCUMENTS = {
  'addresses/a': {
    data: { ...RECIPIENT, label: 'Home', deliveryNote: '', createdAt: 1 },
    invalidChanges: [
      { name: '' },
      { phone: '010' },
      { label: 'x'.repeat(21) },
      { address: 'Seoul' },
      { extra: 1 },
    ],
  },
  'recipients/a': {
    data: { ...RECIPIENT, usedAt: 1 },
    invalidChanges: [{ usedAt: 'now' }, { extra: 1 }],
  },
  'cartItems/a.b': {
    data: { productId: 'a', optionId: 'b', quantity: 1, addedAt: 1 },
    invalidChanges: [
      { quantity: 0 },
      { quantity: 11 },
      { quantity: 1.5 },
      { productId: 'c' },
      { unitPrice: 1 },
    ],
  },
};

async function assertOnlyAllowed(allowedNames, performOperation) {
  for (const [name, db] of Object.entries(clients)) {
    const assertOutcome = allowedNames.includes(name) ? assertSucceeds : assertFails;
    await assertOutcome(performOperation(db));
  }
}

for (const [path, readers] of Object.entries(READERS_BY_SERVER_WRITTEN_PATH)) {
  test(`${path} is read only by [${readers}]`, async () => {
    await seedDocuments({ [path]: { userId: 'owner' } });
    await assertOnlyAllowed(readers, (db) => db.doc(path).get());
  });

  test(`${path} is written by no client`, async () => {
    await assertOnlyAllowed([], (db) => db.doc(path).set({ userId: 'owner' }));
    await seedDocuments({ [path]: { userId: 'owner' } });
    await assertOnlyAllowed([], (db) => db.doc(path).update({ total: 0 }));
    await assertOnlyAllowed([], (db) => db.doc(path).delete());
  });
}

for (const [subPath, { data, invalidChanges }] of Object.entries(OWNER_WRITTEN_DOCUMENTS)) {
  const path = `users/owner/${subPath}`;

  test(`${subPath} is accessible only to its owner`, async () => {
    await assertOnlyAllowed(['owner'], (db) => db.doc(path).set(data));
    await assertOnlyAllowed(['owner'], (db) => db.doc(path).get());
    await assertOnlyAllowed(['owner'], (db) => db.doc(path).delete());
  });

  test(`${subPath} refuses invalid fields on create and on update`, async () => {
    const ref = clients.owner.doc(path);
    for (const changes of invalidChanges) await assertFails(ref.set({ ...data, ...changes }));
    await seedDocuments({ [path]: data });
    for (const changes of invalidChanges) await assertFails(ref.update(changes));
  });

  test(`${subPath} is closed to a deleted account`, async () => {
    await assertFails(clients.deleted.doc(`users/deleted/${subPath}`).set(data));
  });
}

test('a user document is read only by its owner', async () => {
  await assertOnlyAllowed(['owner'], (db) => db.doc('users/owner').get());
});

test('a profile is updated only by its owner', async () => {
  const profile = {
    name: '한민아',
    phone: RECIPIENT.phone,
    preferredCategories: ['living', 'garden'],
  };
  await assertOnlyAllowed(['owner'], (db) => db.doc('users/owner').update(profile));
});

test('a text limit counts an emoji as one character', async () => {
  const userRef = clients.owner.doc('users/owner');
  await assertSucceeds(userRef.update({ name: '😀'.repeat(40) }));
  await assertFails(userRef.update({ name: '😀'.repeat(41) }));
});

const REFUSED_USER_CHANGES = [
  { pointsBalance: 1_000_000 },
  { pointsPending: 1 },
  { role: 'operator' },
  { pinStatus: { failedAttempts: 0 } },
  { openOrderId: 'a' },
  { lastOrderId: 'a' },
  { email: 'other@example.com' },
  { deletionRequestedAt: 1 },
  { name: 7 },
  { preferredCategories: [1] },
  { notificationSettings: { reminders: 'yes' } },
];

for (const changes of REFUSED_USER_CHANGES) {
  test(`an owner cannot write ${JSON.stringify(changes)}`, async () => {
    await assertFails(clients.owner.doc('users/owner').update(changes));
  });
}

test('a client cannot create its own user document', async () => {
  await assertFails(
    clients.operator.doc('users/operator').set(buildUser({ userId: 'operator', now: 0 })),
  );
});

test('a client cannot delete a user document', async () => {
  await assertOnlyAllowed([], (db) => db.doc('users/owner').delete());
});

test('no client can grant the operator role', async () => {
  await assertOnlyAllowed([], (db) => db.doc('operators/owner').set({ grantedAt: 1 }));
});

test("a shopper's orders are listed only by that shopper and operators", async () => {
  await assertOnlyAllowed(['owner', 'operator'], (db) =>
    db.collection('orders').where('userId', '==', 'owner').get(),
  );
});
