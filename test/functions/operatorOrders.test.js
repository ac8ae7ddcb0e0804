import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@showcart/domain';
import { createSlots } from '../../dev/fixtures/catalogue.js';
import { createPayingShopper, placeOrder, SAMPLE_SHIPMENT } from '../../dev/fixtures/payments.js';
import { createOperatorServer, listOutcomes } from '../support/operatorServer.js';

const OTHER_SHIPMENT = { carrier: 'hanjin', trackingNumber: '000111222333' };

async function createOrderServer(testContext) {
  const office = await createOperatorServer(testContext);
  const shopper = await createPayingShopper(office.server);
  return {
    ...office,
    shopper,
    createOrder: (status, quantity = 1) =>
      placeOrder(office.server, shopper, { status, lines: [{ productId: 'chair', quantity }] }),
    readOrder: (order) => office.readPath(`orders/${order.id}`),
    moveOrders: (status, orders, shipment) =>
      office.runAction('moveOrders', {
        status,
        orders: orders.map(({ id }) => ({ orderId: id, shipment })),
      }),
  };
}

test('shipping a paid order passes through preparing and keeps leading zeros', async (testContext) => {
  const { createOrder, moveOrders, readOrder } = await createOrderServer(testContext);
  const order = await createOrder('paid');

  await moveOrders('shipped', [order], { carrier: 'hanjin', trackingNumber: '0001-1122-2333' });

  const { status, statusTimes, shipment } = await readOrder(order);
  assert.deepEqual([status, shipment], ['shipped', OTHER_SHIPMENT]);
  assert.ok(statusTimes.preparing);
});

test('shipping without a tracking number is refused', async (testContext) => {
  const { createOrder, moveOrders } = await createOrderServer(testContext);

  await assert.rejects(moveOrders('shipped', [await createOrder('paid')]), {
    code: 'INVALID_INPUT',
  });
});

test('a bulk move names a cancelled order and moves the rest', async (testContext) => {
  const { createOrder, moveOrders, readOrder } = await createOrderServer(testContext);
  const orders = [await createOrder('cancelled'), await createOrder('paid')];

  const { failures } = await moveOrders('preparing', orders);

  assert.deepEqual(failures, [
    { orderId: orders[0].id, code: 'INVALID_TRANSITION', details: { reason: 'cancelled' } },
  ]);
  assert.equal((await readOrder(orders[1])).status, 'preparing');
});

test("a repeated bulk delivery credits each of a shopper's orders once", async (testContext) => {
  const { shopper, createOrder, moveOrders, readPath } = await createOrderServer(testContext);
  const orders = [
    await createOrder('shipped'),
    await createOrder('shipped'),
    await createOrder('shipped'),
  ];

  const results = [await moveOrders('delivered', orders), await moveOrders('delivered', orders)];

  assert.deepEqual(results, [{ failures: [] }, { failures: [] }]);
  assert.equal((await readPath(`users/${shopper.id}`)).pointsBalance, 3 * 4500);
});

test('of a shipment and a cancellation at once, exactly one succeeds', async (testContext) => {
  const { server, shopper, createOrder, moveOrders, readOrder } =
    await createOrderServer(testContext);
  const order = await createOrder('paid');

  const [{ failures }, [cancelOutcome]] = await Promise.all([
    moveOrders('shipped', [order], OTHER_SHIPMENT),
    listOutcomes([server.callAs(shopper, 'cancelOrder', { orderId: order.id })]),
  ]);

  const expectedByStatus = { shipped: [0, 'INVALID_TRANSITION'], cancelled: [1, 'ok'] };
  const { status } = await readOrder(order);
  assert.deepEqual([failures.length, cancelOutcome], expectedByStatus[status]);
});

test('shipping again never replaces a tracking number', async (testContext) => {
  const { createOrder, moveOrders, readOrder } = await createOrderServer(testContext);
  const order = await createOrder('shipped');

  const { failures } = await moveOrders('shipped', [order], OTHER_SHIPMENT);

  assert.equal(failures[0].code, 'INVALID_TRANSITION');
  assert.deepEqual((await readOrder(order)).shipment, SAMPLE_SHIPMENT);
});

test("a shipped order's tracking number can be corrected", async (testContext) => {
  const { createOrder, runAction, readOrder } = await createOrderServer(testContext);
  const order = await createOrder('shipped');

  await runAction('correctShipment', { orderId: order.id, shipment: OTHER_SHIPMENT });

  assert.deepEqual((await readOrder(order)).shipment, OTHER_SHIPMENT);
});

test('the activity log keeps no tracking number', async (testContext) => {
  const { createOrder, runAction, readCollection } = await createOrderServer(testContext);
  const order = await createOrder('shipped');

  await runAction('correctShipment', { orderId: order.id, shipment: OTHER_SHIPMENT });

  const [entry] = await readCollection('activity');
  assert.deepEqual(entry.changes.map(Object.keys), [['field'], ['field']]);
});

test("an operator's cancellation refunds the order", async (testContext) => {
  const { createOrder, runAction, readOrder } = await createOrderServer(testContext);
  const order = await createOrder('preparing');

  await runAction('cancelOrder', { orderId: order.id });

  const { status, refundStatus } = await readOrder(order);
  assert.deepEqual([status, refundStatus], ['cancelled', 'refunded']);
});

test("a slot's sales count only orders placed on air whose charge stands", async (testContext) => {
  const { server, createOrder, runAction } = await createOrderServer(testContext);
  const startAt = server.getNow();
  await createSlots(server, [
    { id: 'show', productId: 'chair', startAt, endAt: startAt + HOUR_MS, livePrice: 39_000 },
  ]);
  for (const status of ['paid', 'delivered', 'cancelled', 'failed']) await createOrder(status, 2);
  server.advanceClock(HOUR_MS);
  await createOrder('paid');

  const { salesBySlotId } = await runAction('getSlotSales', { slotIds: ['show'] });

  assert.deepEqual(salesBySlotId, { show: { quantity: 4, amount: 156_000 } });
});
