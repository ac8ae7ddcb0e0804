// Re-sign-in: a code or provider sign-in within five minutes, valid for one use.
import { readDocument } from '../core/documents.js';
import { getUserRef } from '../core/users.js';
import { ErrorCode, MINUTE_MS, SECOND_MS, ShopError } from '../domain/index.js';

const RE_SIGN_IN_WINDOW_MS = 5 * MINUTE_MS;

export function getProviderIdentityRef(db, userId) {
  return getUserRef(db, userId).collection('private').doc('providerIdentity');
}

/** The provider that ID token `token` was signed in with, and the user's id there. */
export function getProviderIdentity(token) {
  const { sign_in_provider: providerId, identities } = token.firebase;
  return { providerId, subject: identities?.[providerId]?.[0] };
}

/** Resolves to the time of the caller's last proof of identity, or to 0 if there is none. */
async function readVerificationTime(db, { userId, token }) {
  const { providerId, subject } = getProviderIdentity(token);
  // A biometric sign-in also resets auth_time, so a custom token counts only through the
  // codeVerifiedAt claim that code sign-in adds.
  if (providerId === 'custom') return token.codeVerifiedAt ?? 0;

  // Any session can link an identity of its own, so only the one that created the account counts.
  const identity = await readDocument(getProviderIdentityRef(db, userId));
  const isOriginalIdentity = identity?.providerId === providerId && identity.subject === subject;
  return isOriginalIdentity ? token.auth_time * SECOND_MS : 0;
}

/** Consumes the caller's recent sign-in, or throws RE_SIGN_IN_REQUIRED. */
export async function consumeReSignIn({ db, getNow }, caller) {
  const verifiedAt = await readVerificationTime(db, caller);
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
