// Sources of the work that waits for an operator.

export const UNSHIPPED_STATUSES = ['paid', 'preparing'];

export const ORDERS_TO_SHIP_SOURCE = {
  collection: 'orders',
  where: [['status', 'in', UNSHIPPED_STATUSES]],
};

export const OPEN_INQUIRIES_SOURCE = { collection: 'inquiries', where: [['status', '==', 'open']] };
