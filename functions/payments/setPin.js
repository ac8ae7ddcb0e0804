// Sets the first PIN, or replaces one given the current PIN or a re-sign-in.
import { randomUUID } from 'node:crypto';
import { addInboxMessage } from '../account/inbox.js';
import { consumeReSignIn } from '../auth/reSignIn.js';
import { readDocument } from '../core/documents.js';
import { runOptimisticTransaction } from '../core/optimisticTransaction.js';
import { assertActiveUser, getUserRef } from '../core/users.js';
import { CLEARED_PIN_ATTEMPTS, ErrorCode, isAcceptablePin, ShopError } from '../domain/index.js';
import { getPinCredentialRef } from './paymentRefs.js';
import { hashPin } from './pinHash.js';
import { toPinStatus, verifyPin } from './verifyPin.js';

/** Lets the app refuse a wrong PIN before it asks for a new one. It authorises nothing. */
export function verifyCurrentPin(context, { userId }, { currentPin }) {
  return verifyPin(context, userId, currentPin);
}

function authorizeReplacement(context, caller, currentPin) {
  return currentPin
    ? verifyPin(context, caller.userId, currentPin)
    : consumeReSignIn(context, caller);
}

export async function setPin(context, caller, { pin, currentPin }) {
  if (!isAcceptablePin(pin)) throw new ShopError(ErrorCode.PIN_TOO_SIMPLE);
  const isReplacement = caller.user.pinStatus !== null;
  if (isReplacement) await authorizeReplacement(context, caller, currentPin);

  const { db, keys } = context;
  const credential = { ...(await hashPin(keys, pin)), ...CLEARED_PIN_ATTEMPTS };
  const userRef = getUserRef(db, caller.userId);
  const notice = { id: `pinChanged_${randomUUID()}`, type: 'pinChanged' };
  await runOptimisticTransaction(db, async (transaction) => {
    const user = await readDocument(userRef, transaction);
    assertActiveUser(user);
    // A concurrent request set the first PIN, so this one would be an unauthorised replacement.
    if (user.pinStatus && !isReplacement) throw new ShopError(ErrorCode.RE_SIGN_IN_REQUIRED);
    transaction.update(userRef, { pinStatus: toPinStatus(credential) });
    transaction.set(getPinCredentialRef(db, user.id), credential);
    if (isReplacement) addInboxMessage(context, transaction, user, notice);
  });
}
