// Bulk status moves, tracking corrections and cancellation.
import { isEqual } from 'es-toolkit';
import { readDocument, requireDocument } from '../core/documents.js';
import { ErrorCode, listFulfilmentSteps, ShopError, toShopError } from '../domain/index.js';
import { advanceOrder } from '../orders/advanceOrder.js';
import { cancelOrder } from '../orders/cancelOrder.js';
import { listChanges } from './activity.js';

/** Resolves to false if the order was already in that state, so a repeated request is harmless. */
async function moveOrder(context, order, status, shipment) {
  if (!order) throw new ShopError(ErrorCode.NOT_FOUND, { collection: 'orders' });
  if (order.status === status && (!shipment || isEqual(order.shipment, shipment))) return false;
  const steps = listFulfilmentSteps(order.status, status);
  if (steps.length === 0)
    throw new ShopError(ErrorCode.INVALID_TRANSITION, { reason: order.status });
  for (const step of steps) {
    const shipmentField = step === 'shipped' ? { shipment } : {};
    await advanceOrder(context, { orderId: order.id, status: step, ...shipmentField });
  }
  return true;
}

/** Each order moves on its own: one that was cancelled meanwhile does not hold up the rest. */
export async function moveOrders(context, caller, { status, orders }) {
  const movedNumbers = [];
  const failures = [];
  await Promise.all(
    orders.map(async ({ orderId, shipment }) => {
      try {
        const order = await readDocument(context.db.collection('orders').doc(orderId));
        if (await moveOrder(context, order, status, shipment)) movedNumbers.push(order.orderNumber);
      } catch (error) {
        const { code, details } = toShopError(error);
        if (code === ErrorCode.INTERNAL)
          context.logger.error(`Moving order ${orderId} failed`, error);
        failures.push({ orderId, code, details });
      }
    }),
  );
  const activity = {
    subject: movedNumbers.sort().join(', '),
    count: movedNumbers.length,
    changes: [{ field: 'orderStatus', to: status }],
  };
  return { failures, activity: movedNumbers.length > 0 ? activity : null };
}

export function correctShipment({ db }, caller, { orderId, shipment }) {
  const orderRef = db.collection('orders').doc(orderId);
  return db.runTransaction(async (transaction) => {
    const order = await requireDocument(orderRef, transaction);
    if (order.status !== 'shipped') {
      throw new ShopError(ErrorCode.INVALID_TRANSITION, { reason: order.status });
    }
    transaction.update(orderRef, { shipment });
    return {
      activity: { subject: order.orderNumber, changes: listChanges(order.shipment, shipment) },
    };
  });
}

export async function cancelOrderAsOperator(context, caller, { orderId }) {
  const { orderNumber } = await requireDocument(context.db.collection('orders').doc(orderId));
  await cancelOrder(context, { orderId });
  return { activity: { subject: orderNumber } };
}
