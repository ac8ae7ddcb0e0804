// Cancels a whole order: points and coupon at once, then stock and the refund.
import { readDocument } from '../core/documents.js';
import { runOptimisticTransaction } from '../core/optimisticTransaction.js';
import { getUserRef } from '../core/users.js';
import { returnCouponAndPoints } from './holds.js';
import {
  addStatusChange,
  assertTransition,
  requireOrder,
  SWEEP_DELAY_MS,
} from './orderDocument.js';
import { completeReversal } from './reversal.js';

function recordCancellation(context, { orderId, userId }) {
  const { db, getNow } = context;
  return runOptimisticTransaction(db, async (transaction) => {
    const order = await requireOrder(db, transaction, { orderId, userId });
    if (order.status === 'cancelled') return order;
    assertTransition(order, 'cancelled');

    const userRef = getUserRef(db, order.userId);
    const user = await readDocument(userRef, transaction);
    transaction.update(userRef, {
      ...returnCouponAndPoints(context, transaction, user, order),
      pointsPending: user.pointsPending - order.pointsEarned,
    });
    const changes = {
      status: 'cancelled',
      refundStatus: order.total > 0 ? 'pending' : null,
      sweepAt: getNow() + SWEEP_DELAY_MS,
    };
    return addStatusChange(context, transaction, { order, user }, changes);
  });
}

/** Idempotent. Without `userId` the caller is an operator, who may cancel any order. */
export async function cancelOrder(context, { orderId, userId }) {
  const cancelledOrder = await recordCancellation(context, { orderId, userId });
  const order = await completeReversal(context, cancelledOrder).catch((error) => {
    context.logger.warn(`Reversal of order ${orderId} failed and is left to the sweep`, error);
    return cancelledOrder;
  });
  return { orderId, status: order.status, refundStatus: order.refundStatus };
}
