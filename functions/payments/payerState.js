// The shopper's own documents that a Pay request depends on.
import { isEqual, sortBy, zipObject } from 'es-toolkit';
import { toDocument } from '../core/documents.js';
import { assertActiveUser, getUserRef } from '../core/users.js';
import { getUserCouponRef } from '../coupons/downloadCoupon.js';
import { ErrorCode, mergeLines, ShopError } from '../domain/index.js';
import { getOrderRef } from '../orders/orderDocument.js';
import { getBillingKeysRef, getPaymentMethodsRef } from './paymentRefs.js';

// Coupon, points and total are not compared: the first attempt's holds change what Checkout offers.
function toComparablePurchase(lines, { recipient, isGift, paymentMethodId }) {
  const sortedLines = sortBy(mergeLines(lines), ['productId', 'optionId']);
  return { lines: sortedLines, recipient, isGift, paymentMethodId };
}

function assertSamePurchase(order, request) {
  const orderedPurchase = toComparablePurchase(order.items, order);
  if (!isEqual(orderedPurchase, toComparablePurchase(request.lines, request))) {
    throw new ShopError(ErrorCode.IDEMPOTENCY_CONFLICT, { orderId: order.id });
  }
}

// A delayed request can arrive after another order was both created and acknowledged.
function assertNoUnseenOrder({ openOrderId, lastOrderId = null }, request) {
  const isOutdated = request.lastOrderId !== undefined && request.lastOrderId !== lastOrderId;
  const orderId = openOrderId ?? (isOutdated ? lastOrderId : null);
  if (orderId) throw new ShopError(ErrorCode.ORDER_PENDING, { orderId });
}

function assertCanCreateOrder({ user, card, coupon }, request) {
  assertNoUnseenOrder(user, request);
  if (!card) throw new ShopError(ErrorCode.NOT_FOUND, { reason: 'card' });
  if (request.couponId && coupon?.state !== 'owned') {
    throw new ShopError(ErrorCode.COUPON_NOT_APPLICABLE, { reason: 'notOwned' });
  }
  if (request.pointsUsed > user.pointsBalance) {
    throw new ShopError(ErrorCode.POINTS_EXCEEDED, { maxPoints: user.pointsBalance });
  }
}

/**
 * Reads the documents in one round trip through `reader` (a database or transaction), and throws
 * if they refuse `request`. `existingOrder` is set if the request is a replay. `snapshots` has
 * all that was read, including `prefetchRefs`.
 */
export async function readPayerState(db, reader, request, prefetchRefs = []) {
  const { userId, orderId, paymentMethodId, couponId } = request;
  const refsByName = {
    user: getUserRef(db, userId),
    existingOrder: getOrderRef(db, orderId),
    card: getPaymentMethodsRef(db, userId).doc(paymentMethodId),
    billingKey: getBillingKeysRef(db, userId).doc(paymentMethodId),
    ...(couponId && { coupon: getUserCouponRef(db, userId, couponId) }),
  };
  const snapshots = await reader.getAll(...Object.values(refsByName), ...prefetchRefs);
  const documents = zipObject(Object.keys(refsByName), snapshots.map(toDocument));

  assertActiveUser(documents.user);
  if (documents.existingOrder) assertSamePurchase(documents.existingOrder, request);
  else assertCanCreateOrder(documents, request);
  return { ...documents, snapshots };
}
