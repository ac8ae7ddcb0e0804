// Re-sign-in: a code or provider sign-in within five minutes, valid for one use.
import { readDocument } from '../core/documents.js';
import { getUserRef } from '../core/users.js';
import { ErrorCode, MINUTE_MS, SECOND_MS, ShopError } from '../domain/index.js';

const RE_SIGN_IN_WINDOW_MS = 5 * MINUTE_MS;

// A biometric sign-in also resets auth_time, so a custom token counts only through the
// codeVerifiedAt claim that code sign-in adds.
function getVerificationTime(token) {
  if (token.firebase.sign_in_provider === 'custom') return token.codeVerifiedAt ?? 0;
  return token.auth_time * SECOND_MS;
}

/** Consumes the caller's recent sign-in, or throws RE_SIGN_IN_REQUIRED. */
export async function consumeReSignIn({ db, getNow }, caller) {
  const verifiedAt = getVerificationTime(caller.token);
  if (getNow() >= verifiedAt + RE_SIGN_IN_WINDOW_MS) {
    throw new ShopError(ErrorCode.RE_SIGN_IN_REQUIRED);
  }
  const consumedRef = getUserRef(db, caller.userId).collection('private').doc('reSignIn');
  await db.runTransaction(async (transaction) => {
    const consumed = await readDocument(consumedRef, transaction);
    if (consumed?.verifiedAt >= verifiedAt) throw new ShopError(ErrorCode.RE_SIGN_IN_REQUIRED);
    transaction.set(consumedRef, { verifiedAt });
  });
}
