// The user document, which is the root of everything that a shopper owns.
import { ErrorCode, ShopError } from '../domain/index.js';

export function getUserRef(db, userId) {
  return db.collection('users').doc(userId);
}

/** An ID token outlives its account by up to an hour, so the user document decides. */
export function assertActiveUser(user) {
  if (!user || user.deletionRequestedAt !== null) throw new ShopError(ErrorCode.ACCOUNT_DELETED);
}
