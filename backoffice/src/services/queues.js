// Sources of the work that waits for an operator.
import { MINUTE_MS } from '@showcart/domain';

// The sweep settles a pending order within a minute unless the gateway gives no answer.
const STUCK_PAYMENT_AGE_MS = 2 * MINUTE_MS;

export const UNSHIPPED_STATUSES = ['paid', 'preparing'];

export const ORDERS_TO_SHIP_SOURCE = {
  collection: 'orders',
  where: [['status', 'in', UNSHIPPED_STATUSES]],
};

export const OPEN_INQUIRIES_SOURCE = { collection: 'inquiries', where: [['status', '==', 'open']] };

export const OPEN_REFUNDS_SOURCE = {
  collection: 'orders',
  where: [['refundStatus', '==', 'pending']],
};

export function getStuckPaymentsSource(now) {
  return {
    collection: 'orders',
    where: [
      ['status', '==', 'pending'],
      ['createdAt', '<', now - STUCK_PAYMENT_AGE_MS],
    ],
  };
}
