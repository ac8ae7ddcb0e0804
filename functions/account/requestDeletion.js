// Deactivates an account at once. purgeAccounts.js erases its data later.
import { ignoreMissingRecord } from '../auth/accounts.js';
import { consumeReSignIn } from '../auth/reSignIn.js';
import { readDocument, readQuery } from '../core/documents.js';
import { runOptimisticTransaction } from '../core/optimisticTransaction.js';
import { assertActiveUser, getUserRef } from '../core/users.js';
import { ACTIVE_ORDER_STATUSES, ErrorCode, ShopError } from '../domain/index.js';
import { revokeBillingKeys } from '../payments/revokeBillingKeys.js';
import { verifyPin } from '../payments/verifyPin.js';

async function assertNoActiveOrders(db, userId) {
  const activeOrders = await readQuery(
    db
      .collection('orders')
      .where('userId', '==', userId)
      .where('status', 'in', ACTIVE_ORDER_STATUSES)
      .orderBy('createdAt', 'desc')
      .limit(1),
  );
  if (activeOrders.length > 0) throw new ShopError(ErrorCode.ACTIVE_ORDERS);
}

// Creating an order writes the user document too, so of a payment and a deletion only one commits.
function markAccountDeleted({ db, getNow }, userId) {
  const userRef = getUserRef(db, userId);
  return runOptimisticTransaction(db, async (transaction) => {
    assertActiveUser(await readDocument(userRef, transaction));
    await assertNoActiveOrders(db, userId);
    const operator = await transaction.get(db.collection('operators').doc(userId));
    if (operator.exists) transaction.delete(operator.ref);
    transaction.update(userRef, { deletionRequestedAt: getNow() });
  });
}

/** Disables sign-in and revokes the billing keys. Idempotent. */
export async function revokeAccess(context, userId) {
  await Promise.all([
    context.auth.updateUser(userId, { disabled: true }).catch(ignoreMissingRecord),
    revokeBillingKeys(context, userId),
  ]);
}

/** Without `pin`, the caller must have just signed in again. */
export async function requestDeletion(context, caller, { pin }) {
  const { userId } = caller;
  // Checked first too, so that a refusal spends no PIN attempt or re-sign-in.
  await assertNoActiveOrders(context.db, userId);
  if (pin) await verifyPin(context, userId, pin);
  else await consumeReSignIn(context, caller);

  await markAccountDeleted(context, userId);
  await revokeAccess(context, userId).catch((error) =>
    context.logger.error('Access revocation failed; the purge job will repeat it', error),
  );
  return {};
}
