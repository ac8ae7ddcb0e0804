// Reads a schedule file and compares it with the catalogue and the stored schedule.
import { FileFault } from '../../files/FileFault.js';
import { getShowKey, readSchedule } from '../../files/readSchedule.js';

function annotateRow(row, { isStored, conflictingPeriod }, unknownCodes) {
  if (unknownCodes.includes(row.productCode)) {
    return { ...row, fault: new FileFault('unknownProduct', { text: row.productCode }) };
  }
  if (conflictingPeriod) {
    return { ...row, fault: new FileFault('overlapsSchedule', { period: conflictingPeriod }) };
  }
  return { ...row, outcome: isStored ? 'alreadyScheduled' : 'new', isSkipped: isStored };
}

/** Resolves to the preview `rows`, the `slots` to send and how many of them are new. */
export async function checkScheduleFile(runOperatorAction, file) {
  const { rows, slots } = await readSchedule(file);
  if (slots.length === 0) return { rows, slots, newCount: 0 };
  const preview = await runOperatorAction('previewScheduleImport', { slots });
  const comparisons = new Map(slots.map((slot, index) => [getShowKey(slot), preview.slots[index]]));
  return {
    rows: rows.map((row) =>
      row.fault ? row : annotateRow(row, comparisons.get(getShowKey(row)), preview.unknownCodes),
    ),
    slots,
    newCount: preview.slots.filter(({ isStored }) => !isStored).length,
  };
}
