// Reminders: when they fire, and how they follow their slots.
import { MINUTE_MS } from '../common/time.js';
import { findSlotOffer } from './slots.js';

export const REMINDER_LEAD_MINUTES = 10;
export const MAX_REMINDERS = 100;

/** `notifyAt` is the lead time before the start, or the start itself once that has passed. */
export function buildReminder(slot, productId, now) {
  const leadTime = slot.startAt - REMINDER_LEAD_MINUTES * MINUTE_MS;
  return {
    slotId: slot.id,
    productId,
    startAt: slot.startAt,
    notifyAt: leadTime > now ? leadTime : slot.startAt,
  };
}

/** Returns null if the slot is not in the schedule or no longer shows the reminder's product. */
export function findReminderSlot(reminder, slotsById) {
  const slot = slotsById.get(reminder.slotId);
  return slot && findSlotOffer(slot, reminder.productId) ? slot : null;
}

/**
 * Returns the rebuilt reminders of slots that moved, and the slot ids of reminders that are over.
 * A reminder without a slot stays until its start: the slot may have moved to a day that is
 * published a moment later, or that is not in the window yet.
 */
export function reconcileReminders(reminders, slotsById, now) {
  const movedReminders = [];
  const expiredSlotIds = [];
  for (const reminder of reminders) {
    const slot = findReminderSlot(reminder, slotsById);
    if (now >= (slot?.endAt ?? reminder.startAt)) {
      expiredSlotIds.push(reminder.slotId);
    } else if (slot && slot.startAt !== reminder.startAt) {
      movedReminders.push(buildReminder(slot, reminder.productId, now));
    }
  }
  return { movedReminders, expiredSlotIds };
}
