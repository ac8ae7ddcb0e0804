// Settlement: the one idempotent step by which Pay, the webhook and the sweep end a pending order.
import { readDocuments } from '../core/documents.js';
import { runOptimisticTransaction } from '../core/optimisticTransaction.js';
import { getUserRef } from '../core/users.js';
import { decidePaymentOutcome, getStockId } from '../domain/index.js';
import { returnCouponAndPoints } from './holds.js';
import { addStatusChange, getOrderRef } from './orderDocument.js';
import { completeReversal, mayBeApprovedLate, requestLateRefund } from './reversal.js';

// A quantity that the shopper added after checking out stays in the cart.
function removeFromCart(transaction, cartItemRef, cartItem, boughtQuantity) {
  if (!cartItem) return;
  const quantity = cartItem.quantity - boughtQuantity;
  if (quantity > 0) transaction.update(cartItemRef, { quantity });
  else transaction.delete(cartItemRef);
}

function recordOutcome(context, { id, userId, items, isFromCart }, outcome) {
  const { db } = context;
  const userRef = getUserRef(db, userId);
  const cartItemRefs = (isFromCart ? items : []).map(({ productId, optionId }) =>
    userRef.collection('cartItems').doc(getStockId(productId, optionId)),
  );

  return runOptimisticTransaction(db, async (transaction) => {
    const refs = [getOrderRef(db, id), userRef, ...cartItemRefs];
    const [order, user, ...cartItems] = await readDocuments(transaction, refs);
    if (order.status !== 'pending') return order;

    if (outcome.status === 'failed') {
      transaction.update(userRef, returnCouponAndPoints(context, transaction, user, order));
      return addStatusChange(context, transaction, { order, user }, outcome);
    }
    transaction.update(userRef, { pointsPending: user.pointsPending + order.pointsEarned });
    cartItemRefs.forEach((cartItemRef, index) =>
      removeFromCart(transaction, cartItemRef, cartItems[index], items[index].quantity),
    );
    return addStatusChange(context, transaction, { order, user }, { ...outcome, sweepAt: null });
  });
}

/**
 * Gives `order` the outcome `{ status, failure }` unless it already has one, and resolves to the
 * current order. `isCharged` states that the gateway holds the shopper's money for it.
 */
export async function settleOrder(context, order, outcome, { isCharged = false } = {}) {
  const isDecided = order.status === 'pending' && outcome.status !== 'pending';
  const settledOrder = isDecided ? await recordOutcome(context, order, outcome) : order;
  if (settledOrder.status !== 'failed') return settledOrder;
  const failedOrder = isCharged ? await requestLateRefund(context, order.id) : settledOrder;
  return completeReversal(context, failedOrder);
}

/** Settles `order` by the gateway's `payment`, which is null if the gateway has none. */
export function settlePayment(context, order, payment) {
  const outcome = decidePaymentOutcome(order, payment, context.getNow());
  const isCharged = payment?.status === 'approved';
  if (isCharged && outcome.status !== 'paid') {
    context.logger.error(
      `Order ${order.id} has total ${order.total}, but its payment is ${payment.amount} ${payment.currency}`,
    );
  }
  return settleOrder(context, order, outcome, { isCharged });
}

/** Continues whatever is unfinished on `order`, and resolves to the current order. */
export async function reconcileOrder(context, order) {
  if (order.sweepAt === null) return order;
  if (order.status !== 'pending' && !mayBeApprovedLate(order)) {
    return completeReversal(context, order);
  }
  const payment = order.total > 0 ? await context.gateway.findPayment(order.id) : null;
  return settlePayment(context, order, payment);
}
