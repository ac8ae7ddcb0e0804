import { test } from 'node:test';
import { assertFails } from '@firebase/rules-unit-testing';
import { createRulesEnvironment } from '../support/rulesEnvironment.js';

const { seedDocuments, guest, owner, other, operator } = await createRulesEnvironment();

const SERVER_ONLY_PATHS = [
  'users/owner/private/pin',
  'users/owner/billingKeys/card',
  'users/owner/cardRegistrations/registration',
  'billingKeyRevocations/revocation',
  'stock/chair/reservations/order',
  'stock/chair/adjustments/delivery',
  'soldOutRefreshes/chair',
];

for (const path of SERVER_ONLY_PATHS) {
  test(`no client reads, lists or writes ${path}`, async () => {
    await seedDocuments({ [path]: { value: 1 } });

    for (const db of [guest, owner, other, operator]) {
      await assertFails(db.doc(path).get());
      await assertFails(db.doc(path).parent.get());
      await assertFails(db.doc(path).parent.add({ value: 2 }));
      await assertFails(db.doc(path).update({ value: 2 }));
      await assertFails(db.doc(path).delete());
    }
  });
}
