// What the gateway's record of a payment means for a pending order.
import { ErrorCode } from '../common/errors.js';
import { MINUTE_MS } from '../common/time.js';

export const CURRENCY = 'KRW';
export const PENDING_ORDER_TIMEOUT_MS = 15 * MINUTE_MS;

function matchesOrder(payment, order) {
  return (
    payment?.orderId === order.id && payment.amount === order.total && payment.currency === CURRENCY
  );
}

/**
 * Returns the `{ status, failure }` of a pending `order`, given the gateway's `payment` (null if
 * the gateway has none).
 */
export function decidePaymentOutcome(order, payment, now) {
  const paymentStatus = matchesOrder(payment, order) ? payment.status : null;
  if (paymentStatus === 'approved') return { status: 'paid', failure: null };
  if (paymentStatus === 'declined') {
    const details = { reason: payment.declineReason ?? null };
    return { status: 'failed', failure: { code: ErrorCode.CARD_DECLINED, details } };
  }
  if (paymentStatus !== 'processing' && now >= order.createdAt + PENDING_ORDER_TIMEOUT_MS) {
    return { status: 'failed', failure: { code: ErrorCode.TIMEOUT, details: {} } };
  }
  return { status: 'pending', failure: null };
}
