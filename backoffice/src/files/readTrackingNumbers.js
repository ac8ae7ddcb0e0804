// Reads tracking numbers from a carrier's file, or from a packing list with them filled in.
import { findCarrierId, normalizeOrderNumber, trackingNumberField } from '@showcart/domain';
import { isEqual } from 'es-toolkit';
import { FileFault } from './FileFault.js';
import { castCell, readTable } from './readTable.js';

export const TRACKING_COLUMNS = {
  orderNumber: { names: ['Order number', '주문번호', 'order', 'order no', '고객주문번호'] },
  carrier: { names: ['Carrier', '택배사', 'courier', '배송사'], isOptional: true },
  trackingNumber: {
    names: ['Tracking number', '운송장번호', 'tracking', 'tracking no', '송장번호'],
  },
};

/** Undoes a spreadsheet's number formats. Excel saves a long number as 6.8E+11, losing digits. */
function removeNumberFormat(text) {
  const [, mantissa, exponent] = text.match(/^(\d(?:[.,]\d+)?)e\+?(\d{1,2})$/i) ?? [];
  if (!mantissa) return text.replace(/\.00?$|[.,](?=\d{3}\b)/g, '');
  const digits = mantissa.replace(/\D/, '');
  if (digits.length !== Number(exponent) + 1) throw new FileFault('roundedNumber', { text });
  return digits;
}

function parseShipment(cells, defaultCarrier) {
  const carrier = cells.carrier ? findCarrierId(cells.carrier) : defaultCarrier;
  if (!cells.carrier && !carrier) throw new FileFault('missingCarrier');
  if (!carrier) throw new FileFault('unknownCarrier', { text: cells.carrier });
  const text = removeNumberFormat(cells.trackingNumber);
  return { carrier, trackingNumber: castCell(trackingNumberField, text, 'invalidTrackingNumber') };
}

function parseRow(cells, defaultCarrier) {
  const orderNumber = normalizeOrderNumber(cells.orderNumber);
  if (!orderNumber) throw new FileFault('invalidOrderNumber', { text: cells.orderNumber });
  return {
    orderNumber,
    shipment: cells.trackingNumber ? parseShipment(cells, defaultCarrier) : null,
  };
}

/**
 * Resolves to the file's rows (see readTable), each with `orderNumber` and `shipment`, which is
 * null without a tracking number. `defaultCarrier` applies to rows that name no carrier.
 */
export async function readTrackingNumbers(file, defaultCarrier = null) {
  const rows = await readTable(
    file,
    TRACKING_COLUMNS,
    () => (cells) => parseRow(cells, defaultCarrier),
  );
  const firstRowsByNumber = new Map();
  for (const row of rows.filter(({ shipment }) => shipment)) {
    const firstRow = firstRowsByNumber.get(row.orderNumber) ?? row;
    firstRowsByNumber.set(row.orderNumber, firstRow);
    if (!isEqual(firstRow.shipment, row.shipment)) {
      row.fault = new FileFault('conflictingShipment', { row: firstRow.rowNumber });
    }
  }
  return rows;
}
