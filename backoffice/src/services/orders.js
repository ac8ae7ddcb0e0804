// Sources and bulk reads of orders.
import {
  DAY_MS,
  getDayStart,
  MAX_IN_FILTER_VALUES,
  normalizeOrderNumber,
  normalizePhone,
  trackingNumberField,
} from '@showcart/domain';
import { capitalize, chunk, difference, uniq } from 'es-toolkit';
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

/** An order holds the name as its shopper typed it, and Firestore compares text exactly. */
function listNameSpellings(text) {
  const words = text.normalize('NFC').split(/\s+/);
  const name = words.join(' ');
  const unspacedName = words.join('');
  if (/^[가-힣]{2,}$/.test(unspacedName)) {
    return uniq([name, unspacedName, `${unspacedName[0]} ${unspacedName.slice(1)}`]);
  }
  return uniq([name, words.map(capitalize).join(' '), name.toLowerCase(), name.toUpperCase()]);
}

/** Digits can be valid as several kinds of number, so each valid reading gets a clause. */
function listSearchClauses(text) {
  const trackingNumber = trackingNumberField.isValidSync(text) && trackingNumberField.cast(text);
  return [
    ['orderNumber', '==', normalizeOrderNumber(text)],
    ['recipient.phone', '==', normalizePhone(text)],
    ['shipment.trackingNumber', '==', trackingNumber],
    ['recipient.name', 'in', listNameSpellings(text)],
  ].filter(([, , value]) => value);
}

/** A search covers every order, so it replaces the filter and the day. */
export function getOrdersSource({ filter, dayKey, searchText }) {
  const source = { collection: 'orders', orderBy: [['createdAt', 'desc']] };
  if (searchText) return { ...source, where: listSearchClauses(searchText), matchesAny: true };
  const where = [...ORDER_FILTERS.get(filter)];
  if (dayKey) {
    const dayStart = getDayStart(dayKey);
    where.push(['createdAt', '>=', dayStart], ['createdAt', '<', dayStart + DAY_MS]);
  }
  return { ...source, where };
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
