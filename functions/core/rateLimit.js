// Fixed-window rate limits, counted in Firestore so that they hold across instances.
import { createHmac } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { ErrorCode, ShopError } from '../domain/index.js';

/**
 * Counts one use of limit `name` by `subject` and throws RATE_LIMITED above `maxCount` per
 * `windowMs`. The subject is stored only as a keyed hash. An increment takes no lock, so a burst
 * is refused without queueing.
 */
export async function enforceRateLimit(context, { name, maxCount, windowMs }, subject) {
  const retryAt = (Math.floor(context.getNow() / windowMs) + 1) * windowMs;
  const counterId = createHmac('sha256', context.keys.signInCode)
    .update(`rateLimit:${name}:${retryAt}:${subject}`)
    .digest('hex');
  const counterRef = context.db.collection('rateLimits').doc(counterId);
  await counterRef.set(
    { count: FieldValue.increment(1), expireAt: Timestamp.fromMillis(retryAt) },
    { merge: true },
  );
  const counter = await counterRef.get();
  if (counter.get('count') > maxCount) throw new ShopError(ErrorCode.RATE_LIMITED, { retryAt });
}
