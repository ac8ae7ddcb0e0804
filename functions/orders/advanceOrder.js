// Fulfilment: paid, preparing, shipped, delivered. Delivery credits the order's points.
import { addInboxMessage } from '../account/inbox.js';
import { readDocument } from '../core/documents.js';
import { runOptimisticTransaction } from '../core/optimisticTransaction.js';
import { getUserRef } from '../core/users.js';
import { ErrorCode, ShopError } from '../domain/index.js';
import { addStatusChange, assertTransition, requireOrder } from './orderDocument.js';
import { addLedgerEntry } from './pointsLedger.js';

const TARGET_STATUSES = ['preparing', 'shipped', 'delivered'];

function creditPoints(context, transaction, user, order) {
  const entry = { orderId: order.id, cause: 'earned', amount: order.pointsEarned };
  transaction.update(getUserRef(context.db, user.id), {
    pointsBalance: addLedgerEntry(context, transaction, user, entry),
    pointsPending: user.pointsPending - order.pointsEarned,
  });
  addInboxMessage(context, transaction, user, {
    id: `${order.id}_pointsCredited`,
    type: 'pointsCredited',
    subjectId: order.id,
    values: { points: order.pointsEarned },
  });
}

/**
 * Moves an order one step, to `status`, and resolves to the changed order. "shipped" requires
 * `shipment` ({ carrier, trackingNumber }).
 */
export async function advanceOrder(context, { orderId, status, shipment }) {
  if (!TARGET_STATUSES.includes(status)) {
    throw new ShopError(ErrorCode.INVALID_INPUT, { path: 'status' });
  }
  if (status === 'shipped' && !shipment) {
    throw new ShopError(ErrorCode.INVALID_INPUT, { path: 'shipment' });
  }

  const { db } = context;
  return runOptimisticTransaction(db, async (transaction) => {
    const order = await requireOrder(db, transaction, { orderId });
    assertTransition(order, status);
    const user = await readDocument(getUserRef(db, order.userId), transaction);
    if (status === 'delivered' && order.pointsEarned > 0) {
      creditPoints(context, transaction, user, order);
    }
    const changes = status === 'shipped' ? { status, shipment } : { status };
    return addStatusChange(context, transaction, { order, user }, changes);
  });
}
