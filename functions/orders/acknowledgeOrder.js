// Records that the shopper has seen an order's final outcome, which allows the next payment.
import { readDocument } from '../core/documents.js';
import { runOptimisticTransaction } from '../core/optimisticTransaction.js';
import { assertActiveUser, getUserRef } from '../core/users.js';
import { ErrorCode, ShopError } from '../domain/index.js';
import { requireOrder } from './orderDocument.js';

export async function acknowledgeOrder({ db }, { userId }, { orderId }) {
  const userRef = getUserRef(db, userId);
  await runOptimisticTransaction(db, async (transaction) => {
    const user = await readDocument(userRef, transaction);
    assertActiveUser(user);
    const order = await requireOrder(db, transaction, { orderId, userId });
    if (order.status === 'pending') throw new ShopError(ErrorCode.ORDER_PENDING, { orderId });
    if (user.openOrderId === orderId) transaction.update(userRef, { openOrderId: null });
  });
}
