// Adds, changes and removes one slot.
import { requireDocument } from '../core/documents.js';
import { listChanges } from '../operator/activity.js';
import { readAtRevision } from '../operator/revisions.js';
import { readSlotsInPeriod, runScheduleTransaction } from './scheduleTransaction.js';
import { buildSlotDocument } from './slotDocument.js';
import { createOverlapError, describePeriod } from './slotPeriods.js';

export async function saveSlot(context, caller, { id, revision, ...fields }) {
  const { db } = context;
  const slotRef = db.collection('slots').doc(id);
  const slot = buildSlotDocument({ ...fields, revision: revision + 1 });
  // Products are never deleted, so this check needs no transaction.
  const [featuredProduct] = await Promise.all(
    slot.productIds.map((productId) => requireDocument(db.collection('products').doc(productId))),
  );

  return runScheduleTransaction(context, async (transaction) => {
    const previousSlot = await readAtRevision(slotRef, revision, transaction);
    const overlappingSlots = await readSlotsInPeriod(db, slot, transaction);
    const conflictingSlot = overlappingSlots.find((other) => other.id !== id);
    if (conflictingSlot) throw createOverlapError(conflictingSlot);

    transaction.set(slotRef, slot);
    return {
      dayKeys: [...slot.dayKeys, ...(previousSlot?.dayKeys ?? [])],
      activity: {
        subject: `${describePeriod(slot)} · ${featuredProduct.name}`,
        changes: listChanges(previousSlot, fields),
        isCreation: !previousSlot,
      },
    };
  });
}

export function removeSlot(context, caller, { id, revision }) {
  const slotRef = context.db.collection('slots').doc(id);
  return runScheduleTransaction(context, async (transaction) => {
    const slot = await readAtRevision(slotRef, revision, transaction);
    transaction.delete(slotRef);
    return { dayKeys: slot.dayKeys, activity: { subject: describePeriod(slot) } };
  });
}
