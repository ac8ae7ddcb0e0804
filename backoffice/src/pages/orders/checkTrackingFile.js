// Reads a tracking file and compares it with the orders that it names.
import { isEqual, keyBy, uniqBy } from 'es-toolkit';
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
    move: { orderId: order.id, orderNumber: order.orderNumber, shipment },
  };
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
  return {
    rows,
    moves: uniqBy(
      rows.flatMap((row) => row.move ?? []),
      (move) => move.orderId,
    ),
  };
}
