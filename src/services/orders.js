// The shopper's orders and points ledger.
import { ACTIVE_ORDER_STATUSES } from '@showcart/domain';

const NEWEST_FIRST = [['createdAt', 'desc']];

const STATUS_FILTERS = {
  all: [],
  active: [['status', 'in', ACTIVE_ORDER_STATUSES]],
  delivered: [['status', '==', 'delivered']],
  cancelled: [['status', 'in', ['cancelled', 'failed']]],
};

export const ORDER_FILTERS = Object.keys(STATUS_FILTERS);

export function getOrderSource(orderId) {
  return { document: `orders/${orderId}`, isPersonal: true };
}

/** `filter` is one of ORDER_FILTERS. */
export function getOrdersSource(userId, filter) {
  return {
    collection: 'orders',
    where: [['userId', '==', userId], ...STATUS_FILTERS[filter]],
    orderBy: NEWEST_FIRST,
    isPersonal: true,
  };
}

export function getPointsLedgerSource(userId) {
  return { collection: `users/${userId}/pointsLedger`, orderBy: NEWEST_FIRST };
}

export function cancelOrder(backend, orderId) {
  return backend.callFunction('cancelOrder', { orderId });
}
