// The log of who changed what, and when.
import { isEqual, isPrimitive } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '../domain/index.js';

const RETENTION_MS = 365 * DAY_MS;

/** Lists the `fields` that differ from `previous`. Only primitive values keep `from` and `to`. */
export function listChanges(previous, fields) {
  if (!previous) return [];
  return Object.entries(fields)
    .filter(([field, value]) => !isEqual(previous[field], value))
    .map(([field, to]) => (isPrimitive(to) ? { field, from: previous[field], to } : { field }));
}

/** `activity` has a `subject` text, `changes` (see listChanges), a `count` and `isCreation`. */
export async function recordActivity(context, operator, action, activity = {}) {
  const { subject = '', changes = [], count = null, isCreation = false } = activity;
  const createdAt = context.getNow();
  await context.db.collection('activity').add({
    operatorEmail: operator.email,
    action,
    subject,
    changes,
    count,
    isCreation,
    createdAt,
    expireAt: Timestamp.fromMillis(createdAt + RETENTION_MS),
  });
}
