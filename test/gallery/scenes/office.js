// The back office's entry pages, dashboard, activity log and diagnostics.
import { MINUTE_MS } from '@showcart/domain';
import { once } from 'es-toolkit';
import { uniqueId } from 'es-toolkit/compat';
import { getField } from '../../e2e/support/backOffice.js';
import {
  createScene,
  fillField,
  goOffline,
  readOrders,
  runOperatorAction,
  waitForText,
} from '../officeScene.js';

const createGuestScene = (name, ...steps) => ({
  ...createScene(name, '', ...steps),
  user: undefined,
});

// Codes are limited per address, and a scene is opened once for each viewport.
const enterNewAddress = ({ page }) =>
  getField(page, 'E-mail address').fill(`${uniqueId('sora')}@example.com`);

async function recordChanges(scene) {
  const [product] = scene.shop.products;
  const [order] = await readOrders(scene.server, 'paid');
  await runOperatorAction(scene, 'saveProduct', {
    ...product,
    basePrice: product.basePrice - 40_000,
  });
  await runOperatorAction(scene, 'changeStock', {
    adjustmentId: 'gallery',
    productId: product.id,
    delta: 120,
  });
  await runOperatorAction(scene, 'moveOrders', {
    status: 'preparing',
    orders: [{ orderId: order.id }],
  });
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

export const scenes = [
  createGuestScene('sign-in'),
  createGuestScene(
    'sign-in-wrong-code',
    enterNewAddress,
    'Send code',
    fillField('Six-digit code', '000000'),
    'Sign in',
    waitForText('not right'),
  ),
  { ...createScene('no-role', '', waitForText('not an operator')), user: 'mina' },
  createScene('on-air', 'on-air', waitForText('in the last 24 hours')),
  createScene('on-air-offline', 'on-air', waitForText('in the last 24 hours'), goOffline),
  createScene('activity', 'activity', once(recordChanges), waitForText('Updated 1 order')),
  createScene('diagnostics', 'diagnostics', once(recordErrors), waitForText('Galaxy S24')),
];
