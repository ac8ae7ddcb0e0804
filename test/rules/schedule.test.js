import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createRulesEnvironment } from '../support/rulesEnvironment.js';

const REMINDER_PATH = 'users/owner/reminders/evening';
const REMINDER = { slotId: 'evening', productId: 'tent', startAt: 2000, notifyAt: 1000 };
const DAY_PATH = 'scheduleDays/2028-01-08';

const INVALID_FIELDS_BY_FAULT = {
  'an extra field': { note: 'x' },
  "another slot's id": { slotId: 'morning' },
  'a path as its product id': { productId: 'products/tent' },
  'a time as text': { notifyAt: '1000' },
  'a notification after the start': { notifyAt: 2001 },
};

const { seedDocuments, ...clients } = await createRulesEnvironment();

test('the owner creates, lists, updates and deletes a reminder', async () => {
  const reminderRef = clients.owner.doc(REMINDER_PATH);

  await assertSucceeds(reminderRef.set(REMINDER));
  await assertSucceeds(reminderRef.parent.orderBy('notifyAt').get());
  await assertSucceeds(reminderRef.update({ notifyAt: 2000 }));
  await assertSucceeds(reminderRef.delete());
});

for (const caller of ['guest', 'other', 'operator']) {
  test(`"${caller}" has no access to the owner's reminder`, async () => {
    await seedDocuments({ [REMINDER_PATH]: REMINDER });
    const reminderRef = clients[caller].doc(REMINDER_PATH);

    await assertFails(reminderRef.get());
    await assertFails(reminderRef.set(REMINDER));
    await assertFails(reminderRef.delete());
  });
}

test('a deleted account cannot set a reminder', async () => {
  await assertFails(clients.deleted.doc('users/deleted/reminders/evening').set(REMINDER));
});

for (const [fault, fields] of Object.entries(INVALID_FIELDS_BY_FAULT)) {
  test(`a reminder with ${fault} is refused on create and on update`, async () => {
    const reminderRef = clients.owner.doc(REMINDER_PATH);
    await assertFails(reminderRef.set({ ...REMINDER, ...fields }));

    await seedDocuments({ [REMINDER_PATH]: REMINDER });
    await assertFails(reminderRef.update(fields));
  });
}

test('a guest reads a published day', async () => {
  await assertSucceeds(clients.guest.doc(DAY_PATH).get());
});

for (const caller of ['guest', 'owner', 'operator']) {
  test(`"${caller}" cannot write the schedule`, async () => {
    await assertFails(clients[caller].doc(DAY_PATH).set({ slots: [] }));
    await assertFails(clients[caller].doc('slots/evening').set({ livePrice: 100 }));
  });
}
