// The points ledger. An entry's id derives from its order and cause, so none is recorded twice.
import { getUserRef } from '../core/users.js';

/**
 * Adds an entry of signed `amount` to `transaction`, and returns the user's new balance, which the
 * caller must write in the same transaction.
 */
export function addLedgerEntry({ db, getNow }, transaction, user, { orderId, cause, amount }) {
  if (amount !== 0) {
    const entryRef = getUserRef(db, user.id).collection('pointsLedger').doc(`${orderId}_${cause}`);
    transaction.create(entryRef, { orderId, cause, amount, createdAt: getNow() });
  }
  return user.pointsBalance + amount;
}
