// The three ways to sign in: a code, a biometric check and an OpenID Connect provider.
import { readDocument } from '../core/documents.js';
import { assertActiveUser, getUserRef } from '../core/users.js';
import { buildUser, ErrorCode, normalizeDestination, ShopError } from '../domain/index.js';
import { findOrCreateAccount } from './accounts.js';
import { getProviderIdentity, getProviderIdentityRef } from './reSignIn.js';
import { consumeSignInCode } from './signInCodes.js';

const CODES_BY_TOKEN_ERROR = {
  'auth/argument-error': ErrorCode.UNAUTHENTICATED,
  'auth/id-token-expired': ErrorCode.UNAUTHENTICATED,
  'auth/id-token-revoked': ErrorCode.UNAUTHENTICATED,
  'auth/user-disabled': ErrorCode.ACCOUNT_DELETED,
  'auth/user-not-found': ErrorCode.ACCOUNT_DELETED,
};

async function verifyUnrevokedToken(auth, idToken) {
  try {
    return await auth.verifyIdToken(idToken, true);
  } catch (error) {
    const errorCode = CODES_BY_TOKEN_ERROR[error.code];
    throw errorCode ? new ShopError(errorCode) : error;
  }
}

export async function verifySignInCode(context, caller, input) {
  await consumeSignInCode(context, caller, input);
  const user = await findOrCreateAccount(context, input.destination);
  assertActiveUser(user);
  const claims = { codeVerifiedAt: context.getNow() };
  return { customToken: await context.auth.createCustomToken(user.id, claims) };
}

/** The token has no `codeVerifiedAt` claim, so it never counts as a re-sign-in. */
export async function createBiometricToken({ auth, db }, caller, { idToken }) {
  const { uid: userId } = await verifyUnrevokedToken(auth, idToken);
  assertActiveUser(await readDocument(getUserRef(db, userId)));
  return { customToken: await auth.createCustomToken(userId, { isBiometric: true }) };
}

/** Creates the user document at a provider account's first sign-in. */
export async function completeProviderSignIn({ auth, db, getNow }, caller, { idToken }) {
  const token = await verifyUnrevokedToken(auth, idToken);
  if (!token.firebase.sign_in_provider.startsWith('oidc.')) {
    throw new ShopError(ErrorCode.FORBIDDEN);
  }
  const email = token.email_verified ? normalizeDestination(token.email) : null;
  const userRef = getUserRef(db, token.uid);
  await db.runTransaction(async (transaction) => {
    const user = await readDocument(userRef, transaction);
    if (user) {
      assertActiveUser(user);
      return;
    }
    transaction.create(userRef, buildUser({ userId: token.uid, email, now: getNow() }));
    transaction.create(getProviderIdentityRef(db, token.uid), getProviderIdentity(token));
  });
  return {};
}
