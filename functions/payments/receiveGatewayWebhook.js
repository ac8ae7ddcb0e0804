// The gateway's webhook. It only names an order: the outcome comes from a payment lookup.
import { readDocument } from '../core/documents.js';
import { idField } from '../domain/index.js';
import { getOrderRef } from '../orders/orderDocument.js';
import { settlePayment } from '../orders/settleOrder.js';

/** Resolves to an HTTP status. The gateway retries after any status but 200. */
export async function receiveGatewayWebhook(context, request) {
  const { db, gateway, logger } = context;
  const event = gateway.verifyWebhook(request);
  if (!event) return 401;
  if (!idField.isValidSync(event.orderId, { strict: true })) return 200;

  try {
    const order = await readDocument(getOrderRef(db, event.orderId));
    // A failed order is looked up too, because a late approval must be refunded.
    if (order?.status === 'pending' || order?.status === 'failed') {
      await settlePayment(context, order, await gateway.findPayment(order.id));
    }
    return 200;
  } catch (error) {
    logger.warn(`Webhook for order ${event.orderId} failed`, error);
    return 503;
  }
}
