// The order state machine.

const NEXT_STATUSES = {
  pending: ['paid', 'failed'],
  paid: ['preparing', 'cancelled'],
  preparing: ['shipped', 'cancelled'],
  shipped: ['delivered'],
  delivered: [],
  cancelled: [],
  failed: [],
};

export const ORDER_STATUSES = Object.keys(NEXT_STATUSES);

/** The statuses of an order whose charge stands, in fulfilment order. */
export const FULFILMENT_STATUSES = ['paid', 'preparing', 'shipped', 'delivered'];

/** An order in one of these statuses blocks account deletion. */
export const ACTIVE_ORDER_STATUSES = ['pending', 'paid', 'preparing', 'shipped'];

export function canTransitionOrder(fromStatus, toStatus) {
  return NEXT_STATUSES[fromStatus].includes(toStatus);
}
