// Every page, panel and dialog of the back office, apart from inquiries and reviews.
import { addDaysToKey, getDayKey, MINUTE_MS } from '@showcart/domain';
import { callAs } from '../../../dev/fixtures/callAs.js';
import { readQuery } from '../../../functions/core/documents.js';
import { chooseOption, getField, uploadCsv } from '../../e2e/support/backOffice.js';
import { createScene, fillField, waitForText } from '../officeScene.js';

const selectPage = ({ page }) => page.getByLabel('Select this page').check();

function uploadSchedule({ page, server }) {
  const dayKey = addDaysToKey(getDayKey(server.getNow()), 30);
  return uploadCsv(page, 'next-month.csv', [
    'date,start,end,product,live price',
    `${dayKey},20:00,21:00,00101,790000`,
    `${dayKey},21:00,22:30,00108,199000`,
    `${dayKey},22:00,23:00,00115,99000`,
    `${dayKey},23:00,25:00,115,99000`,
    `${dayKey},25:00,26:00,00115,free`,
  ]);
}

async function uploadTrackingNumbers({ page, server }) {
  const orders = await readQuery(server.db.collection('orders').where('status', '==', 'paid'));
  const rows = orders.map((order, index) => `${order.orderNumber},한진,0${41234567800 + index}`);
  await uploadCsv(page, 'hanjin.csv', ['order number,carrier,tracking number', ...rows]);
}

async function recordChanges({ server, shop: { products, accounts } }) {
  const runAction = (action, input) =>
    callAs(server, accounts.operator, 'runOperatorAction', { action, input });
  const [product] = products;
  const [order] = await readQuery(server.db.collection('orders').where('status', '==', 'paid'));
  await runAction('saveProduct', { ...product, basePrice: product.basePrice - 40_000 });
  await runAction('changeStock', { adjustmentId: 'gallery', productId: product.id, delta: 120 });
  await runAction('moveOrders', { status: 'preparing', orders: [{ orderId: order.id }] });
}

function recordErrors({ server }) {
  const errorCodes = ['PIN_WRONG', 'TIMEOUT', 'PIN_WRONG', 'SOLD_OUT', 'PIN_WRONG', 'TIMEOUT'];
  const event = {
    deviceModel: 'Galaxy S24',
    osVersion: '15',
    appVersion: '1.0.0',
    screen: 'Checkout',
  };
  return Promise.all(
    errorCodes.map((errorCode, index) =>
      server.db
        .collection('diagnostics')
        .add({ ...event, errorCode, at: server.getNow() - index * 17 * MINUTE_MS }),
    ),
  );
}

const ORDER_NUMBER = /^\d{6}-/;

export const scenes = [
  { ...createScene('sign-in', ''), user: undefined },
  {
    ...createScene(
      'sign-in-code',
      '',
      fillField('E-mail address', 'sora@example.com'),
      'Send code',
      waitForText('Enter your code'),
    ),
    user: undefined,
  },
  { ...createScene('no-role', '', waitForText('not an operator')), user: 'mina' },
  createScene('on-air', 'on-air', waitForText('in the last 24 hours')),
  createScene('offline', 'coupons', waitForText('Home week'), ({ page }) =>
    page.context().setOffline(true),
  ),
  createScene('schedule', 'schedule', waitForText(/\d sold|ON AIR/)),
  createScene(
    'schedule-gaps',
    'schedule',
    'Next week',
    'Next week',
    waitForText('Gap · add a slot'),
  ),
  createScene('slot', 'schedule', /ON AIR/, 'Add a companion'),
  createScene(
    'slot-overlap',
    'schedule',
    /ON AIR/,
    async ({ page, server }) => {
      await getField(page, 'End').fill(`${addDaysToKey(getDayKey(server.getNow()), 2)}T00:00`);
    },
    'Save',
    waitForText('This overlaps'),
  ),
  createScene('slot-removal', 'schedule', /ON AIR/, 'Remove slot'),
  createScene('copy-day', 'schedule', 'Copy a day'),
  createScene('import-faults', 'schedule', 'Import', uploadSchedule, waitForText('have a fault')),
  createScene('products', 'products', waitForText(/\d left/)),
  createScene(
    'products-no-match',
    'products',
    fillField('Search by name or code', 'piano'),
    waitForText('No product matches'),
  ),
  createScene('product', 'products', fillField('Search by name or code', '00115'), /^Edit Café/),
  createScene(
    'product-errors',
    'products',
    'New product',
    'Save',
    waitForText('at least one image'),
  ),
  createScene(
    'stock',
    'products',
    fillField('Search by name or code', '00115'),
    /^Adjust stock: Café/,
  ),
  createScene('categories', 'products', 'Categories'),
  createScene('orders', 'orders', selectPage),
  createScene('orders-empty', 'orders?filter=refunding', waitForText('No orders here')),
  createScene('order', 'orders?filter=shipped', ORDER_NUMBER),
  createScene('order-cancel', 'orders', ORDER_NUMBER, 'Cancel order'),
  createScene('order-ship', 'orders', selectPage, 'Ship'),
  createScene(
    'tracking-import',
    'orders',
    'Import tracking numbers',
    uploadTrackingNumbers,
    waitForText('Ready to ship'),
  ),
  createScene('coupons', 'coupons', waitForText('Home week')),
  createScene('coupon', 'coupons', 'Edit Prime time'),
  createScene('card-benefits', 'card-discounts', waitForText('Shinhan')),
  createScene('card-discount', 'card-discounts', 'Edit Samsung'),
  createScene('instalment-offer', 'card-discounts', 'Edit Lotte', ({ page }) =>
    chooseOption(page, 'Card issuer', 'Hana'),
  ),
  createScene('activity', 'activity', recordChanges, waitForText('Moved 1 order')),
  createScene('diagnostics', 'diagnostics', recordErrors, waitForText('Galaxy S24')),
];
