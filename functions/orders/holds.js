// The coupon and points that an order holds. Each function adds its writes to `transaction` and
// returns the changes that the caller must write to the user document.
import { getUserCouponRef } from '../coupons/downloadCoupon.js';
import { addLedgerEntry } from './pointsLedger.js';

function updateCoupon({ db }, transaction, order, changes) {
  if (!order.couponId) return;
  transaction.update(getUserCouponRef(db, order.userId, order.couponId), changes);
}

export function holdCouponAndPoints(context, transaction, user, order) {
  updateCoupon(context, transaction, order, { state: 'used', usedOrderId: order.id });
  const entry = { orderId: order.id, cause: 'used', amount: -order.pointsUsed };
  return { pointsBalance: addLedgerEntry(context, transaction, user, entry) };
}

/** A returned coupon that is past `validTo` reads as expired, and cannot be used again. */
export function returnCouponAndPoints(context, transaction, user, order) {
  updateCoupon(context, transaction, order, { state: 'owned', usedOrderId: null });
  const entry = { orderId: order.id, cause: 'refunded', amount: order.pointsUsed };
  return { pointsBalance: addLedgerEntry(context, transaction, user, entry) };
}
