// Reads a schedule file and compares it with the catalogue and the stored schedule.
import { keyBy } from 'es-toolkit';
import { FileFault } from '../../files/FileFault.js';
import { getShowKey, readSchedule } from '../../files/readSchedule.js';
import { listOfferWarnings, listPeriodWarnings } from './slotWarnings.js';

function checkRow(row, { product, isStored, conflictingPeriod, now }) {
  if (!product) return { fault: new FileFault('unknownProduct', { text: row.productCode }) };
  if (conflictingPeriod) {
    return { fault: new FileFault('overlapsSchedule', { period: conflictingPeriod }) };
  }
  if (isStored) return { outcome: 'alreadyScheduled', isSkipped: true };
  return {
    outcome: 'new',
    warnings: [...listPeriodWarnings(row, now), ...listOfferWarnings(row, product)],
  };
}

/** Resolves to the preview `rows`, the `slots` to send and how many of them are new. */
export async function checkScheduleFile(runOperatorAction, file, now) {
  const { rows, slots } = await readSchedule(file);
  if (slots.length === 0) return { rows, slots, newCount: 0 };
  const preview = await runOperatorAction('previewScheduleImport', { slots });
  const comparisons = new Map(slots.map((slot, index) => [getShowKey(slot), preview.slots[index]]));
  const productsByCode = keyBy(preview.products, (product) => product.code);
  function annotateRow(row) {
    const product = productsByCode[row.productCode];
    const result = checkRow(row, { ...comparisons.get(getShowKey(row)), product, now });
    return { ...row, product, ...result };
  }
  return {
    rows: rows.map((row) => (row.fault ? row : annotateRow(row))),
    slots,
    newCount: preview.slots.filter(({ isStored }) => !isStored).length,
  };
}
