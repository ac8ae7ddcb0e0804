// Pay. docs/payments.md describes each step and what the sweep does after a crash between them.
import { runOptimisticTransaction } from '../core/optimisticTransaction.js';
import { CURRENCY, mergeLines } from '../domain/index.js';
import { holdCouponAndPoints } from '../orders/holds.js';
import { buildPendingOrder, deriveOrderId, getOrderRef } from '../orders/orderDocument.js';
import { reconcileOrder, settleOrder, settlePayment } from '../orders/settleOrder.js';
import { reserveStock } from '../stock/reservations.js';
import { readPayerState } from './payerState.js';
import { getPinCredentialRef } from './paymentRefs.js';
import { priceRequest } from './priceRequest.js';
import { addPinAttemptsReset, checkPin, resetPinAttempts } from './verifyPin.js';

async function addPendingOrder(context, transaction, request, price) {
  const { db } = context;
  const { user, card, existingOrder } = await readPayerState(db, transaction, request);
  if (existingOrder) {
    addPinAttemptsReset(db, transaction, user.id);
    return { order: existingOrder, isReplay: true };
  }

  const fields = buildPendingOrder(request, price, card);
  const order = { id: request.orderId, ...fields };
  transaction.create(getOrderRef(db, order.id), fields);
  const userChanges = holdCouponAndPoints(context, transaction, user, order);
  addPinAttemptsReset(db, transaction, user.id, {
    ...userChanges,
    openOrderId: order.id,
    lastOrderId: order.id,
  });
  return { order, isReplay: false };
}

// The PIN has matched, so its counted attempt is reset whether or not the order is created.
async function createOrder(context, request, price, prefetchedSnapshots) {
  try {
    return await runOptimisticTransaction(
      context.db,
      (transaction) => addPendingOrder(context, transaction, request, price),
      prefetchedSnapshots,
    );
  } catch (error) {
    await resetPinAttempts(context.db, request.userId);
    throw error;
  }
}

// Only the request that created the order runs this, so an order is charged at most once.
async function reserveAndCharge(context, order, { gatewayBillingKey }) {
  const failure = await reserveStock(context, order);
  if (failure) return settleOrder(context, order, { status: 'failed', failure });
  if (order.total === 0) return settleOrder(context, order, { status: 'paid', failure: null });

  const payment = await context.gateway.chargeCard({
    orderId: order.id,
    billingKey: gatewayBillingKey,
    amount: order.total,
    currency: CURRENCY,
    instalmentMonths: order.instalmentMonths,
  });
  return settlePayment(context, order, payment);
}

// Once the order exists, an error is an unknown outcome, which the webhook or the sweep resolves.
async function reportOutcome({ logger }, order, settlement) {
  try {
    return { orderId: order.id, status: (await settlement).status };
  } catch (error) {
    logger.warn(`Order ${order.id} was not settled by Pay and is left to the sweep`, error);
    return { orderId: order.id, status: order.status };
  }
}

/** Throws only if no order was created. `status` is the order's; see `order.failure` for why. */
export async function verifyPinAndPay(context, { userId }, { pin, idempotencyKey, ...input }) {
  const orderId = deriveOrderId(userId, idempotencyKey);
  const request = { ...input, userId, orderId, lines: mergeLines(input.lines) };
  const replayOrder = (order) => reportOutcome(context, order, reconcileOrder(context, order));

  const { db } = context;
  const payer = await readPayerState(db, db, request, [getPinCredentialRef(db, userId)]);
  if (payer.existingOrder) return replayOrder(payer.existingOrder);
  const price = await priceRequest(context, request, payer);
  await checkPin(context, userId, pin, payer.snapshots);

  const { order, isReplay } = await createOrder(context, request, price, payer.snapshots);
  if (isReplay) return replayOrder(order);
  return reportOutcome(context, order, reserveAndCharge(context, order, payer.billingKey));
}
