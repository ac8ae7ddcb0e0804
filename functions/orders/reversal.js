// What follows a failure or a cancellation outside its transaction: stock release and refund.
// `order.sweepAt` stays set until both are done, so the sweep completes an interrupted reversal.
import { clamp } from 'es-toolkit';
import { readDocument } from '../core/documents.js';
import { runOptimisticTransaction } from '../core/optimisticTransaction.js';
import { DAY_MS, ErrorCode, HOUR_MS } from '../domain/index.js';
import { releaseStock } from '../stock/reservations.js';
import { getOrderRef, SWEEP_DELAY_MS } from './orderDocument.js';

const LATE_APPROVAL_WINDOW_MS = DAY_MS;
const RETRY_DELAY_FACTOR = 0.5;

/** True for an order that timed out: its charge may still be approved, with no webhook. */
export function mayBeApprovedLate(order) {
  return (
    order.failure?.code === ErrorCode.TIMEOUT && order.total > 0 && order.refundStatus === null
  );
}

function getNextSweepTime(order, now) {
  const elapsedMs = now - order.statusTimes[order.status];
  const needsLookup = mayBeApprovedLate(order) && elapsedMs < LATE_APPROVAL_WINDOW_MS;
  if (order.refundStatus !== 'pending' && !needsLookup) return null;
  return now + clamp(Math.round(elapsedMs * RETRY_DELAY_FACTOR), SWEEP_DELAY_MS, HOUR_MS);
}

function updateRefundStatus({ db, getNow }, orderId, getRefundStatus) {
  const orderRef = getOrderRef(db, orderId);
  return runOptimisticTransaction(db, async (transaction) => {
    const order = await readDocument(orderRef, transaction);
    const refundStatus = getRefundStatus(order);
    const sweepAt = getNextSweepTime({ ...order, refundStatus }, getNow());
    transaction.update(orderRef, { refundStatus, sweepAt });
    return { ...order, refundStatus, sweepAt };
  });
}

/** Records that a failed order was charged after all. Resolves to the current order. */
export function requestLateRefund(context, orderId) {
  return updateRefundStatus(context, orderId, (order) => order.refundStatus ?? 'pending');
}

async function tryRefund({ gateway, logger }, orderId) {
  try {
    await gateway.refundPayment(orderId);
    return true;
  } catch (error) {
    logger.warn(`Refund of order ${orderId} failed and will be retried`, error);
    return false;
  }
}

/** Idempotent. `order` is failed or cancelled. Resolves to the current order. */
export async function completeReversal(context, order) {
  if (order.sweepAt === null) return order;
  await releaseStock(context, order);
  const isRefunded = order.refundStatus === 'pending' && (await tryRefund(context, order.id));
  return updateRefundStatus(context, order.id, ({ refundStatus }) =>
    isRefunded ? 'refunded' : refundStatus,
  );
}
