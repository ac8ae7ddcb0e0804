// The back office's orders, with their panels and dialogs.
import { createPayingShopper, placeOrder } from '../../../dev/fixtures/payments.js';
import { uploadCsv } from '../../e2e/support/backOffice.js';
import {
  createScene,
  fillField,
  readOrders,
  runOperatorAction,
  waitForText,
} from '../officeScene.js';

const ORDER_NUMBER = /^\d{6}-/;

const selectPage = ({ page }) => page.getByLabel('Select this page').check();

async function uploadTrackingNumbers({ page, server }) {
  const orders = await readOrders(server, 'paid');
  const rows = orders.map((order, index) => `${order.orderNumber},한진,0${41234567800 + index}`);
  await uploadCsv(page, 'hanjin.csv', ['order number,carrier,tracking number', ...rows]);
}

const uploadOtherFile = ({ page }) => uploadCsv(page, 'stock.csv', ['code,count', '00101,12']);

async function createOrderPath({ server }) {
  const lines = [{ productId: 'armchair', quantity: 1 }];
  const order = await placeOrder(server, await createPayingShopper(server), { lines });
  return `orders?order=${order.id}`;
}

function cancelOpenOrder(scene) {
  const orderId = new URL(scene.page.url()).searchParams.get('order');
  return runOperatorAction(scene, 'cancelOrder', { orderId });
}

export const scenes = [
  createScene('queue', 'orders', selectPage),
  createScene(
    'no-match',
    'orders',
    fillField(/^Order number/, 'Kim'),
    waitForText('No order matches'),
  ),
  createScene('paid', 'orders?filter=paid', ORDER_NUMBER),
  createScene('shipped', 'orders?filter=shipped', ORDER_NUMBER),
  createScene('correction', 'orders?filter=shipped', ORDER_NUMBER, 'Correct tracking'),
  createScene('deliver', 'orders?filter=shipped', selectPage, 'Mark delivered'),
  createScene('cancel', 'orders', ORDER_NUMBER, 'Cancel order'),
  createScene(
    'ship-errors',
    'orders',
    selectPage,
    'Ship',
    /^Ship \d/,
    waitForText('Please fill this in'),
  ),
  createScene(
    'import',
    'orders',
    'Import tracking numbers',
    uploadTrackingNumbers,
    waitForText('Ready to ship'),
  ),
  createScene(
    'import-refused',
    'orders',
    'Import tracking numbers',
    uploadOtherFile,
    waitForText('missing these columns'),
  ),
  createScene(
    'prepare-refused',
    createOrderPath,
    'Start preparing',
    cancelOpenOrder,
    /^Prepare \d/,
    waitForText('already been cancelled'),
  ),
  createScene('all', 'orders?filter=all', waitForText(ORDER_NUMBER)),
];
