// Adds many slots, all or nothing. A slot that is already stored is skipped.
import { isEqual, sortBy } from 'es-toolkit';
import {
  DAY_MS,
  doSlotsOverlap,
  ErrorCode,
  getDayKey,
  getDayStart,
  listSlotOffers,
  ShopError,
} from '../domain/index.js';
import { readSlotsInPeriod, runScheduleTransaction } from './scheduleTransaction.js';
import { buildSlotDocument } from './slotDocument.js';
import { createOverlapError } from './slotPeriods.js';

function isSameShow(storedSlot, slot) {
  return (
    storedSlot.startAt === slot.startAt &&
    storedSlot.endAt === slot.endAt &&
    isEqual(listSlotOffers(storedSlot), listSlotOffers(slot)) &&
    (slot.videoUrl === null || storedSlot.videoUrl === slot.videoUrl)
  );
}

export function getCoveringPeriod(slots) {
  return {
    startAt: Math.min(...slots.map((slot) => slot.startAt)),
    endAt: Math.max(...slots.map((slot) => slot.endAt)),
  };
}

/** Returns `{ isStored, conflictingSlot }` for each of `slots`. */
export async function compareWithSchedule(db, slots, transaction) {
  const storedSlots = await readSlotsInPeriod(db, getCoveringPeriod(slots), transaction);
  return slots.map((slot) => {
    const storedSlot = storedSlots.find((other) => doSlotsOverlap(other, slot)) ?? null;
    const isStored = storedSlot !== null && isSameShow(storedSlot, slot);
    return { isStored, conflictingSlot: isStored ? null : storedSlot };
  });
}

function assertDisjoint(slots) {
  sortBy(slots, ['startAt']).forEach((slot, index, sortedSlots) => {
    if (index > 0 && doSlotsOverlap(sortedSlots[index - 1], slot)) throw createOverlapError(slot);
  });
}

/** `subject` names the change in the activity log. */
export function addSlots(context, slots, subject) {
  const { db } = context;
  assertDisjoint(slots);
  return runScheduleTransaction(context, async (transaction) => {
    const comparisons = await compareWithSchedule(db, slots, transaction);
    const conflict = comparisons.find(({ conflictingSlot }) => conflictingSlot);
    if (conflict) throw createOverlapError(conflict.conflictingSlot);

    const newSlots = slots
      .filter((slot, index) => !comparisons[index].isStored)
      .map(buildSlotDocument);
    for (const slot of newSlots) transaction.create(db.collection('slots').doc(), slot);
    return {
      dayKeys: newSlots.flatMap((slot) => slot.dayKeys),
      addedCount: newSlots.length,
      activity: newSlots.length > 0 ? { subject, count: newSlots.length } : null,
    };
  });
}

/** Copies the slots that start on one day. A video belongs to its own show, so it is not copied. */
export async function copyDay(context, caller, { sourceDay, targetDay }) {
  const [sourceDayKey, targetDayKey] = [sourceDay, targetDay].map(getDayKey);
  const startAt = getDayStart(sourceDayKey);
  const offsetMs = getDayStart(targetDayKey) - startAt;
  const sourceSlots = await readSlotsInPeriod(context.db, { startAt, endAt: startAt + DAY_MS });
  const copies = sourceSlots
    .filter((slot) => slot.startAt >= startAt)
    .map((slot) => ({
      ...slot,
      startAt: slot.startAt + offsetMs,
      endAt: slot.endAt + offsetMs,
      videoUrl: null,
      revision: 1,
    }));
  if (copies.length === 0) throw new ShopError(ErrorCode.NOT_FOUND, { reason: 'emptyDay' });
  return addSlots(context, copies, `${sourceDayKey} → ${targetDayKey}`);
}
