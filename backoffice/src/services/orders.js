// Sources and bulk reads of orders.
import {
  DAY_MS,
  getDayStart,
  MAX_IN_FILTER_VALUES,
  normalizeOrderNumber,
  normalizePhone,
  trackingNumberField,
} from '@showcart/domain';
import { chunk, difference } from 'es-toolkit';
import { OPEN_REFUNDS_SOURCE, ORDERS_TO_SHIP_SOURCE } from './queues.js';

export const MAX_BULK_ORDERS = 2000;

const STATUS_FILTERS = [
  'paid',
  'preparing',
  'shipped',
  'delivered',
  'cancelled',
  'pending',
  'failed',
];

/** The `where` clauses of each filter, in display order. */
export const ORDER_FILTERS = new Map([
  ['toShip', ORDERS_TO_SHIP_SOURCE.where],
  ...STATUS_FILTERS.map((status) => [status, [['status', '==', status]]]),
  ['refunding', OPEN_REFUNDS_SOURCE.where],
  ['all', []],
]);

function buildSearchClause(text) {
  const orderNumber = normalizeOrderNumber(text);
  if (orderNumber) return ['orderNumber', '==', orderNumber];
  const phone = /^[0+]/.test(text) && normalizePhone(text);
  // A Korean number has at most 10 digits after +82. Longer ones are tracking numbers.
  if (phone && !/^\+82\d{11}/.test(phone)) return ['recipient.phone', '==', phone];
  if (trackingNumberField.isValidSync(text)) {
    return ['shipment.trackingNumber', '==', trackingNumberField.cast(text)];
  }
  return ['recipient.name', '==', text.normalize('NFC')];
}

/** A search covers every order, so it replaces the filter and the day. */
export function getOrdersSource({ filter, dayKey, searchText }) {
  const where = searchText ? [buildSearchClause(searchText)] : [...ORDER_FILTERS.get(filter)];
  if (dayKey && !searchText) {
    const dayStart = getDayStart(dayKey);
    where.push(['createdAt', '>=', dayStart], ['createdAt', '<', dayStart + DAY_MS]);
  }
  return { collection: 'orders', where, orderBy: [['createdAt', 'desc']] };
}

export function readOldestOrdersToShip(backend) {
  return backend.readSource({
    ...ORDERS_TO_SHIP_SOURCE,
    orderBy: [['createdAt', 'asc']],
    limit: MAX_BULK_ORDERS,
  });
}

export async function readOrdersByNumber(backend, orderNumbers) {
  const numbers = new Set(orderNumbers);
  // A long list is mostly the queue, which one query reads in place of one for every 30 numbers.
  const queue = numbers.size > MAX_IN_FILTER_VALUES ? await readOldestOrdersToShip(backend) : [];
  const queuedOrders = queue.filter((order) => numbers.has(order.orderNumber));
  const otherNumbers = difference(
    [...numbers],
    queuedOrders.map((order) => order.orderNumber),
  );
  const pages = await Promise.all(
    chunk(otherNumbers, MAX_IN_FILTER_VALUES).map((pageNumbers) =>
      backend.readSource({ collection: 'orders', where: [['orderNumber', 'in', pageNumbers]] }),
    ),
  );
  return [...queuedOrders, ...pages.flat()];
}
