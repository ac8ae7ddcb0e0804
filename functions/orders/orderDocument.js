// The order document: its ids, its initial state and its status changes.
import { createHash } from 'node:crypto';
import { pick } from 'es-toolkit';
import { addInboxMessage } from '../account/inbox.js';
import { readDocument } from '../core/documents.js';
import {
  canTransitionOrder,
  ErrorCode,
  getDayKey,
  SECOND_MS,
  ShopError,
  summarizeSlotSale,
} from '../domain/index.js';

/** How long the sweep leaves an order to the request that is working on it. */
export const SWEEP_DELAY_MS = 30 * SECOND_MS;

// Crockford's base 32, which has no I, L, O or U to misread.
const ORDER_NUMBER_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const PRICE_FIELDS = [
  'subtotal',
  'appDiscount',
  'couponDiscount',
  'cardDiscount',
  'pointsUsed',
  'total',
  'pointsEarned',
];
const REQUEST_FIELDS = [
  'userId',
  'couponId',
  'recipient',
  'deliveryNote',
  'isGift',
  'isFromCart',
  'paymentMethodId',
  'instalmentMonths',
];

export function getOrderRef(db, orderId) {
  return db.collection('orders').doc(orderId);
}

export function deriveOrderId(userId, idempotencyKey) {
  return createHash('sha256').update(`${userId}/${idempotencyKey}`).digest('hex').slice(0, 32);
}

function buildOrderNumber(orderId, createdAt) {
  const date = getDayKey(createdAt).replaceAll('-', '').slice(2);
  const symbols = Array.from(
    Buffer.from(orderId, 'hex'),
    (byte) => ORDER_NUMBER_ALPHABET[byte % ORDER_NUMBER_ALPHABET.length],
  ).join('');
  return `${date}-${symbols.slice(0, 4)}-${symbols.slice(4, 8)}`;
}

export function buildPendingOrder(request, { items, breakdown, pricedAt }, card) {
  return {
    ...pick(request, REQUEST_FIELDS),
    ...pick(breakdown, PRICE_FIELDS),
    items,
    slotSale: summarizeSlotSale(items),
    card: pick(card, ['issuer', 'cardBrand', 'last4']),
    orderNumber: buildOrderNumber(request.orderId, pricedAt),
    createdAt: pricedAt,
    status: 'pending',
    statusTimes: { pending: pricedAt },
    failure: null,
    refundStatus: null,
    shipment: null,
    sweepAt: pricedAt + SWEEP_DELAY_MS,
  };
}

/** Reads an order. With `userId`, another shopper's order is NOT_FOUND, like a missing one. */
export async function requireOrder(db, transaction, { orderId, userId }) {
  const order = await readDocument(getOrderRef(db, orderId), transaction);
  if (!order || (userId !== undefined && order.userId !== userId)) {
    throw new ShopError(ErrorCode.NOT_FOUND, { collection: 'orders' });
  }
  return order;
}

export function assertTransition(order, status) {
  if (!canTransitionOrder(order.status, status)) {
    throw new ShopError(ErrorCode.INVALID_TRANSITION, { reason: order.status });
  }
}

/** Adds `changes`, which include the new `status`, and its notice. Returns the changed order. */
export function addStatusChange(context, transaction, { order, user }, changes) {
  const { status } = changes;
  const fields = { ...changes, statusTimes: { ...order.statusTimes, [status]: context.getNow() } };
  transaction.update(getOrderRef(context.db, order.id), fields);
  addInboxMessage(context, transaction, user, {
    id: `${order.id}_${status}`,
    type: 'orderStatus',
    subjectId: order.id,
    values: { status, product: order.items[0].product, otherItemCount: order.items.length - 1 },
  });
  return { ...order, ...fields };
}
