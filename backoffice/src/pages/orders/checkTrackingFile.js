// Reads a tracking file and compares it with the orders that it names.
import { groupBy, isEqual, keyBy, uniqBy } from 'es-toolkit';
import { catchFault, FileFault } from '../../files/FileFault.js';
import { readTrackingNumbers } from '../../files/readTrackingNumbers.js';
import { readOrdersByNumber } from '../../services/orders.js';
import { UNSHIPPED_STATUSES } from '../../services/queues.js';

function compareWithOrder({ shipment }, order) {
  if (!order) throw new FileFault('unknownOrder');
  if (!shipment) return { outcome: 'noTrackingNumber', isSkipped: true };
  if (isEqual(order.shipment, shipment)) return { outcome: 'alreadyShipped', isSkipped: true };
  if (order.shipment) throw new FileFault('shippedDifferently', order.shipment);
  if (!UNSHIPPED_STATUSES.includes(order.status)) throw new FileFault('notShippable');
  return {
    outcome: 'readyToShip',
    recipient: order.recipient,
    move: { orderId: order.id, orderNumber: order.orderNumber, shipment },
  };
}

/** Orders may share a parcel only if they go to one address. `rows` have one carrier. */
function markSharedNumbers(rows) {
  const parcels = Object.values(groupBy(rows, (row) => row.shipment.trackingNumber));
  for (const [firstRow, ...otherRows] of parcels) {
    for (const row of otherRows) {
      if (isEqual(row.recipient.address, firstRow.recipient.address)) continue;
      row.fault = new FileFault('sharedTrackingNumber', { row: firstRow.rowNumber });
    }
  }
}

/** Sets `warnings` on numbers that a spreadsheet may have altered. `rows` have one carrier. */
function markSuspectNumbers(rows) {
  const maxLength = Math.max(...rows.map((row) => row.shipment.trackingNumber.length));
  for (const row of rows) {
    const { trackingNumber } = row.shipment;
    row.warnings = [
      trackingNumber.length < maxLength && 'shortTrackingNumber',
      trackingNumber.endsWith('00000') && 'roundTrackingNumber',
    ].filter(Boolean);
  }
}

/** Resolves to the preview `rows`, and one entry of `moves` for each order to ship. */
export async function checkTrackingFile(backend, { file, carrier }) {
  const fileRows = await readTrackingNumbers(file, carrier);
  const orderNumbers = fileRows.filter((row) => !row.fault).map((row) => row.orderNumber);
  const ordersByNumber = keyBy(
    await readOrdersByNumber(backend, orderNumbers),
    (order) => order.orderNumber,
  );
  const rows = fileRows.map((row) =>
    row.fault
      ? row
      : { ...row, ...catchFault(() => compareWithOrder(row, ordersByNumber[row.orderNumber])) },
  );
  const shippableRows = rows.filter((row) => row.move);
  for (const carrierRows of Object.values(groupBy(shippableRows, (row) => row.shipment.carrier))) {
    markSharedNumbers(carrierRows);
    markSuspectNumbers(carrierRows);
  }
  const moves = shippableRows.map((row) => row.move);
  return { rows, moves: uniqBy(moves, (move) => move.orderId) };
}
