// PIN verification. An attempt is counted as failed before the hash is checked, so parallel
// guesses cannot exceed the limit. `user.pinStatus` is the copy of the count that the app shows.
import { isEqual, pick } from 'es-toolkit';
import { readDocument, readDocuments } from '../core/documents.js';
import { runOptimisticTransaction } from '../core/optimisticTransaction.js';
import { getUserRef } from '../core/users.js';
import {
  addFailedPinAttempt,
  CLEARED_PIN_ATTEMPTS,
  ErrorCode,
  getPinState,
  ShopError,
} from '../domain/index.js';
import { getPinCredentialRef } from './paymentRefs.js';
import { hashPin, matchesPinHash } from './pinHash.js';

export function toPinStatus(credential) {
  return pick(credential, ['failedAttempts', 'lockedUntil', 'requiresReset']);
}

function createPinError(credential, now) {
  const { isLocked, lockedUntil, requiresReset, attemptsLeft } = getPinState(credential, now);
  if (!isLocked) return new ShopError(ErrorCode.PIN_WRONG, { attemptsLeft });
  const details = requiresReset ? { lockedUntil, reason: 'requiresReset' } : { lockedUntil };
  return new ShopError(ErrorCode.PIN_LOCKED, details);
}

async function countAttempt(transaction, credentialRef, now) {
  const credential = await readDocument(credentialRef, transaction);
  if (!credential) throw new ShopError(ErrorCode.PIN_NOT_SET);
  if (getPinState(credential, now).isLocked) return { credential, isCounted: false };
  const attemptFields = addFailedPinAttempt(credential, now);
  transaction.update(credentialRef, attemptFields);
  return { credential: { ...credential, ...attemptFields }, isCounted: true };
}

function publishPinStatus(db, userId) {
  const userRef = getUserRef(db, userId);
  const credentialRef = getPinCredentialRef(db, userId);
  return runOptimisticTransaction(db, async (transaction) => {
    const [user, credential] = await readDocuments(transaction, [userRef, credentialRef]);
    const pinStatus = toPinStatus(credential);
    if (isEqual(user.pinStatus, pinStatus)) return;
    transaction.update(userRef, { pinStatus });
    // Changes nothing, but fails the commit if the count has changed since the read.
    transaction.update(credentialRef, pinStatus);
  });
}

async function rehashWithCurrentKey({ db, keys }, credentialRef, { pinHash }, pin) {
  const hashFields = await hashPin(keys, pin);
  await runOptimisticTransaction(db, async (transaction) => {
    const credential = await readDocument(credentialRef, transaction);
    if (credential.pinHash === pinHash) transaction.update(credentialRef, hashFields);
  });
}

/** Like verifyPin, but a match stays counted until the caller commits addPinAttemptsReset. */
export async function checkPin(context, userId, pin, prefetchedSnapshots) {
  const { db, keys } = context;
  const now = context.getNow();
  const credentialRef = getPinCredentialRef(db, userId);
  const { credential, isCounted } = await runOptimisticTransaction(
    db,
    (transaction) => countAttempt(transaction, credentialRef, now),
    prefetchedSnapshots,
  );

  const isMatch = isCounted && (await matchesPinHash(keys, credential, pin));
  if (!isMatch) {
    await publishPinStatus(db, userId);
    throw createPinError(credential, now);
  }
  if (credential.keyVersion !== keys.currentPinVersion) {
    await rehashWithCurrentKey(context, credentialRef, credential, pin);
  }
}

/** Adds the writes that follow a matching PIN to `writer` (a transaction or batch). */
export function addPinAttemptsReset(db, writer, userId, userChanges = {}) {
  const pinStatus = toPinStatus(CLEARED_PIN_ATTEMPTS);
  writer.update(getUserRef(db, userId), { ...userChanges, pinStatus });
  writer.update(getPinCredentialRef(db, userId), CLEARED_PIN_ATTEMPTS);
}

export async function resetPinAttempts(db, userId) {
  const batch = db.batch();
  addPinAttemptsReset(db, batch, userId);
  await batch.commit();
}

/** Resolves if `pin` is the user's. Throws PIN_NOT_SET, PIN_WRONG or PIN_LOCKED. */
export async function verifyPin(context, userId, pin) {
  await checkPin(context, userId, pin);
  await resetPinAttempts(context.db, userId);
}
