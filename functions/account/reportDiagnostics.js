// Stores a batch of DiagnosticEvents. Nothing links an event to its caller.
import { Timestamp } from 'firebase-admin/firestore';
import { enforceRateLimit } from '../core/rateLimit.js';
import { DAY_MS, MINUTE_MS } from '../domain/index.js';

const RETENTION_MS = 30 * DAY_MS;
const BATCH_LIMIT = { name: 'diagnosticBatches', maxCount: 20, windowMs: 10 * MINUTE_MS };

export async function reportDiagnostics(context, caller, { events }) {
  await enforceRateLimit(context, BATCH_LIMIT, caller.userId ?? caller.ipAddress);
  const now = context.getNow();
  const expireAt = Timestamp.fromMillis(now + RETENTION_MS);
  const batch = context.db.batch();
  for (const event of events) {
    // A time in the future would keep the event at the top of the operators' list.
    const at = Math.min(event.at, now);
    batch.create(context.db.collection('diagnostics').doc(), { ...event, at, expireAt });
  }
  await batch.commit();
  return {};
}
