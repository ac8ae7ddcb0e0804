import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTrackingNumbers } from '../../backoffice/src/files/readTrackingNumbers.js';
import { checkTrackingFile } from '../../backoffice/src/pages/orders/checkTrackingFile.js';

const ORDER_NUMBER = '270107-K4M9-2XQ7';
const SHIPMENT = { carrier: 'cj', trackingNumber: '012345678901' };
const VALID_LINE = `${ORDER_NUMBER},cj,012345678901`;

function createFile(...lines) {
  return new Blob([['주문번호,택배사,송장 번호', ...lines].join('\n')]);
}

function checkAgainstOrder(order, ...lines) {
  const orders = order
    ? [
        {
          id: 'order',
          orderNumber: ORDER_NUMBER,
          recipient: { address: {} },
          shipment: null,
          ...order,
        },
      ]
    : [];
  return checkTrackingFile({ readSource: async () => orders }, { file: createFile(...lines) });
}

/** Resolves to the preview of a second order's row, which follows VALID_LINE. */
async function checkSecondOrder({ address, trackingNumber }) {
  const orders = [
    { id: 'first', orderNumber: ORDER_NUMBER, recipient: { address: { line1: 'Seoul' } } },
    { id: 'second', orderNumber: '270107-AAAA-BBBB', recipient: { address: { line1: address } } },
  ].map((order) => ({ ...order, status: 'paid', shipment: null }));
  const file = createFile(VALID_LINE, `${orders[1].orderNumber},cj,${trackingNumber}`);
  const { rows } = await checkTrackingFile({ readSource: async () => orders }, { file });
  return rows[1];
}

test('order numbers, carriers and tracking numbers are read in any spelling', async () => {
  const [row] = await readTrackingNumbers(createFile('270107k4m92xq7,CJ 대한통운,0123-4567-8901'));

  assert.deepEqual([row.orderNumber, row.shipment], [ORDER_NUMBER, SHIPMENT]);
});

for (const text of ['681234567890.0', '"681,234,567,890"', '6.81234567890E+11']) {
  test(`the number format of ${text} is removed`, async () => {
    const [row] = await readTrackingNumbers(createFile(`${ORDER_NUMBER},cj,${text}`));

    assert.equal(row.shipment.trackingNumber, '681234567890');
  });
}

test('the default carrier applies to a file without a carrier column', async () => {
  const file = new Blob([`Tracking No.;Order No.\n012345678901;${ORDER_NUMBER}`]);

  const [row] = await readTrackingNumbers(file, 'cj');

  assert.deepEqual(row.shipment, SHIPMENT);
});

for (const [line, code] of [
  [`${ORDER_NUMBER},cj,6.80123E+11`, 'roundedNumber'],
  [`${ORDER_NUMBER},cj,pending`, 'invalidTrackingNumber'],
  [`${ORDER_NUMBER},cj,1234567890 1234567891`, 'invalidTrackingNumber'],
  [`${ORDER_NUMBER},cj,CJ 012345678901`, 'invalidTrackingNumber'],
  [`${ORDER_NUMBER},Pigeon,012345678901`, 'unknownCarrier'],
  [`${ORDER_NUMBER},,012345678901`, 'missingCarrier'],
  [`${ORDER_NUMBER},cj,999999999999`, 'conflictingShipment'],
  ['270107-K4M9,cj,012345678901', 'invalidOrderNumber'],
]) {
  test(`the row "${line}" has the fault ${code}`, async () => {
    const [, row] = await readTrackingNumbers(createFile(VALID_LINE, line));

    assert.equal(row.fault.code, code);
  });
}

test('an order with several lines in the file is shipped once', async () => {
  const { moves } = await checkAgainstOrder(
    { status: 'paid' },
    VALID_LINE,
    VALID_LINE,
    `${ORDER_NUMBER},,`,
  );

  assert.deepEqual(moves, [{ orderId: 'order', orderNumber: ORDER_NUMBER, shipment: SHIPMENT }]);
});

test('one tracking number for two addresses is refused', async () => {
  const row = await checkSecondOrder({ address: 'Busan', trackingNumber: SHIPMENT.trackingNumber });

  assert.equal(row.fault.code, 'sharedTrackingNumber');
});

test('two orders to one address may share a parcel', async () => {
  const row = await checkSecondOrder({ address: 'Seoul', trackingNumber: SHIPMENT.trackingNumber });

  assert.deepEqual([row.fault, row.warnings], [null, []]);
});

for (const [trackingNumber, warning] of [
  ['12345678902', 'shortTrackingNumber'],
  ['681235000000', 'roundTrackingNumber'],
]) {
  test(`the number ${trackingNumber} has the warning ${warning}`, async () => {
    const row = await checkSecondOrder({ address: 'Busan', trackingNumber });

    assert.deepEqual(row.warnings, [warning]);
  });
}

for (const [order, expectedResult] of [
  [null, 'unknownOrder'],
  [{ status: 'cancelled' }, 'notShippable'],
  [{ status: 'shipped', shipment: { ...SHIPMENT, carrier: 'hanjin' } }, 'shippedDifferently'],
  [{ status: 'shipped', shipment: SHIPMENT }, 'alreadyShipped'],
]) {
  test(`the preview reports ${expectedResult} and ships nothing`, async () => {
    const { rows, moves } = await checkAgainstOrder(order, VALID_LINE);

    assert.equal(rows[0].fault?.code ?? rows[0].outcome, expectedResult);
    assert.deepEqual(moves, []);
  });
}
