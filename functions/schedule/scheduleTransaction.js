// Serialises slot writes, and makes sure that every write is published.
import { union } from 'es-toolkit';
import { readDocument, readQuery } from '../core/documents.js';
import { publishDays } from './publishSchedule.js';

function getLockRef(db) {
  return db.doc('locks/schedule');
}

/** Publishes the days that slot writes have touched. As a job, it recovers from a crash. */
export async function publishPendingDays(context) {
  const lockRef = getLockRef(context.db);
  const lock = await readDocument(lockRef);
  if (!lock?.pendingDayKeys.length) return;
  await publishDays(context, lock.pendingDayKeys);
  await context.db.runTransaction(async (transaction) => {
    // After a newer write, clearing the list is left to that write's publisher.
    const { revision } = await readDocument(lockRef, transaction);
    if (revision === lock.revision) transaction.update(lockRef, { pendingDayKeys: [] });
  });
}

/**
 * Runs `writeSlots(transaction)`, which resolves to `{ dayKeys, ...result }`. Every such
 * transaction writes one lock document, so two operators cannot both pass the overlap check.
 */
export async function runScheduleTransaction(context, writeSlots) {
  const lockRef = getLockRef(context.db);
  const committedResult = await context.db.runTransaction(async (transaction) => {
    const lock = (await readDocument(lockRef, transaction)) ?? { revision: 0, pendingDayKeys: [] };
    const { dayKeys, ...result } = await writeSlots(transaction);
    transaction.set(lockRef, {
      revision: lock.revision + 1,
      pendingDayKeys: union(lock.pendingDayKeys, dayKeys),
    });
    return result;
  });
  await publishPendingDays(context);
  return committedResult;
}

/** Reads the stored slots that overlap `{ startAt, endAt }`, sorted by start. */
export async function readSlotsInPeriod(db, { startAt, endAt }, transaction) {
  const slots = db.collection('slots');
  // Stored slots never overlap, so only the last one that starts earlier can reach into the period.
  const queries = [
    slots.where('startAt', '<', startAt).orderBy('startAt', 'desc').limit(1),
    slots.where('startAt', '>=', startAt).where('startAt', '<', endAt).orderBy('startAt'),
  ];
  const results = await Promise.all(queries.map((query) => readQuery(query, transaction)));
  return results.flat().filter((slot) => slot.endAt > startAt);
}
