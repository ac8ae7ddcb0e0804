// The shopper's reminder documents. The id of each is its slot's id.
import { MAX_REMINDERS } from '@showcart/domain';

export const REMINDER_CONSTRAINTS = { orderBy: [['notifyAt', 'asc']], limit: MAX_REMINDERS };

function getReminderPath(userId, slotId) {
  return `users/${userId}/reminders/${slotId}`;
}

export async function saveReminders(backend, userId, reminders) {
  if (reminders.length === 0) return;
  await backend.commitWrites(
    reminders.map((data) => ({ type: 'set', path: getReminderPath(userId, data.slotId), data })),
  );
}

export async function deleteReminders(backend, userId, slotIds) {
  if (slotIds.length === 0) return;
  await backend.commitWrites(
    slotIds.map((slotId) => ({ type: 'delete', path: getReminderPath(userId, slotId) })),
  );
}
