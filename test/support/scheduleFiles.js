// The sample schedule files, and assertions on what the reader makes of a file.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readSchedule } from '../../backoffice/src/files/readSchedule.js';

export const HEADER = 'date,start,end,product,live price';

export const getCasePath = (name) =>
  fileURLToPath(new URL(`../cases/schedule/${name}`, import.meta.url));

export const EXPECTED_SLOTS = JSON.parse(readFileSync(getCasePath('expected.json'), 'utf8'));

export function listFaults({ rows }) {
  return rows.filter((row) => row.fault).map((row) => [row.rowNumber, row.fault.code]);
}

export async function assertReadsExpectedSlots(content) {
  const schedule = await readSchedule(new Blob([content]));
  const slots = schedule.slots.map(({ startAt, endAt, productCode, livePrice }) => ({
    startAt: new Date(startAt).toISOString(),
    endAt: new Date(endAt).toISOString(),
    productCode,
    livePrice,
  }));
  assert.deepEqual(listFaults(schedule), []);
  assert.deepEqual(slots, EXPECTED_SLOTS);
}
