// An order's hold on stock. A reservation's path derives from the item and the order, so reserving
// and releasing are each idempotent.
import { ErrorCode } from '../domain/index.js';
import { changeStock } from './changeStock.js';
import { getStockRef } from './stockItems.js';

function getReservationRef(db, orderId, item) {
  return getStockRef(db, item).collection('reservations').doc(orderId);
}

function reserveItem(context, orderId, item) {
  const { quantity } = item;
  const reservationRef = getReservationRef(context.db, orderId, item);
  return changeStock(context, item, reservationRef, (transaction, available, reservation) => {
    if (reservation) return { delta: 0, isReserved: reservation.state === 'reserved' };
    if (available < quantity) return { delta: 0, isReserved: false };
    transaction.create(reservationRef, { quantity, state: 'reserved' });
    return { delta: -quantity, isReserved: true };
  });
}

function releaseItem(context, orderId, item) {
  const reservationRef = getReservationRef(context.db, orderId, item);
  return changeStock(context, item, reservationRef, (transaction, available, reservation) => {
    // The tombstone refuses a delayed reservation, which nothing would release.
    if (!reservation) transaction.create(reservationRef, { quantity: 0, state: 'released' });
    if (reservation?.state !== 'reserved') return { delta: 0 };
    transaction.update(reservationRef, { state: 'released' });
    return { delta: reservation.quantity };
  });
}

async function tryReserveItem(context, orderId, item) {
  try {
    const { isReserved, available } = await reserveItem(context, orderId, item);
    if (isReserved) return null;
    const { productId, optionId } = item;
    return { code: ErrorCode.SOLD_OUT, details: { productId, optionId, available } };
  } catch (error) {
    context.logger.warn(`Stock reservation for order ${orderId} failed`, error);
    return { code: ErrorCode.BUSY, details: {} };
  }
}

/**
 * Resolves to null if every item of `order` is reserved. Otherwise it resolves to a failure
 * (SOLD_OUT or BUSY), and the other items stay reserved until releaseStock.
 */
export async function reserveStock(context, order) {
  const failures = await Promise.all(
    order.items.map((item) => tryReserveItem(context, order.id, item)),
  );
  return failures.find(Boolean) ?? null;
}

export async function releaseStock(context, order) {
  await Promise.all(order.items.map((item) => releaseItem(context, order.id, item)));
}
