// Tracking corrections and cancellation.
import { requireDocument } from '../core/documents.js';
import { ErrorCode, ShopError } from '../domain/index.js';
import { cancelOrder } from '../orders/cancelOrder.js';
import { getOrderRef } from '../orders/orderDocument.js';
import { listChanges } from './activity.js';

export function correctShipment({ db }, caller, { orderId, shipment }) {
  const orderRef = getOrderRef(db, orderId);
  return db.runTransaction(async (transaction) => {
    const order = await requireDocument(orderRef, transaction);
    if (order.status !== 'shipped') {
      throw new ShopError(ErrorCode.INVALID_TRANSITION, { reason: order.status });
    }
    transaction.update(orderRef, { shipment });
    // A tracking number leads to a person and the log outlives an account, so it has no values.
    const changes = listChanges(order.shipment, shipment).map(({ field }) => ({ field }));
    return { activity: { subject: order.orderNumber, changes } };
  });
}

export async function cancelOrderAsOperator(context, caller, { orderId }) {
  const { orderNumber } = await requireDocument(getOrderRef(context.db, orderId));
  await cancelOrder(context, { orderId });
  return { activity: { subject: orderNumber } };
}
