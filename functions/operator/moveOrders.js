// Bulk status moves. An order that cannot move is reported, and does not hold up the rest.
import { isEqual, uniqBy } from 'es-toolkit';
import { readDocuments } from '../core/documents.js';
import { runOptimisticTransaction } from '../core/optimisticTransaction.js';
import { getUserRef } from '../core/users.js';
import { canMoveOrder, ErrorCode, ShopError, toShopError } from '../domain/index.js';
import { advanceOrder } from '../orders/advanceOrder.js';
import { addStatusChange, getOrderRef } from '../orders/orderDocument.js';

/**
 * Resolves to `{ orderId, shipment, order, error }` for each request. An order that is already in
 * the requested state is left out, so a repeat is harmless.
 */
async function planMoves(db, reader, { status, orders: requests }) {
  const orderRefs = requests.map(({ orderId }) => getOrderRef(db, orderId));
  const orders = await readDocuments(reader, orderRefs);
  return requests.flatMap(({ orderId, shipment }, index) => {
    const order = orders[index];
    if (!order) return { orderId, error: new ShopError(ErrorCode.NOT_FOUND) };
    if (canMoveOrder(order.status, status)) return { orderId, shipment, order };
    if (order.status === status && (!shipment || isEqual(order.shipment, shipment))) return [];
    return {
      orderId,
      error: new ShopError(ErrorCode.INVALID_TRANSITION, { reason: order.status }),
    };
  });
}

/** One commit for the whole request. A cancellation that wins the race makes it plan again. */
function prepareOrShipOrders(context, input) {
  const { db, getNow } = context;
  return runOptimisticTransaction(db, async (transaction) => {
    const moves = await planMoves(db, transaction, input);
    const validMoves = moves.filter((move) => !move.error);
    const userRefs = validMoves.map(({ order }) => getUserRef(db, order.userId));
    const users = await readDocuments(transaction, userRefs);
    validMoves.forEach(({ order, shipment }, index) => {
      // An order shipped straight from paid passes through preparing, without a second notice.
      const statusTimes = { preparing: getNow(), ...order.statusTimes };
      const subject = { order: { ...order, statusTimes }, user: users[index] };
      const changes = { status: input.status, ...(shipment && { shipment }) };
      addStatusChange(context, transaction, subject, changes);
    });
    return moves;
  });
}

/** Delivery credits points to a balance that other orders share, so each commits on its own. */
async function deliverOrders(context, input) {
  async function deliverOrder(move) {
    try {
      await advanceOrder(context, { orderId: move.orderId, status: 'delivered' });
      return move;
    } catch (error) {
      context.logger.warn(`Delivery of order ${move.orderId} failed`, error);
      return { ...move, error: toShopError(error) };
    }
  }
  const moves = await planMoves(context.db, context.db, input);
  return Promise.all(moves.map((move) => (move.error ? move : deliverOrder(move))));
}

export async function moveOrders(context, caller, { status, orders }) {
  const applyMoves = status === 'delivered' ? deliverOrders : prepareOrShipOrders;
  const distinctOrders = uniqBy(orders, ({ orderId }) => orderId);
  const moves = await applyMoves(context, { status, orders: distinctOrders });

  const failures = moves
    .filter((move) => move.error)
    .map(({ orderId, error: { code, details } }) => ({ orderId, code, details }));
  const movedNumbers = moves.filter((move) => !move.error).map(({ order }) => order.orderNumber);
  const activity = {
    subject: movedNumbers.join(', '),
    count: movedNumbers.length,
    changes: [{ field: 'orderStatus', to: status }],
  };
  return { failures, activity: movedNumbers.length > 0 ? activity : null };
}
