import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDayStart } from '@showcart/domain';
import { checkScheduleFile } from '../../backoffice/src/pages/schedule/checkScheduleFile.js';
import { HEADER } from '../support/scheduleFiles.js';

const NOW = getDayStart('2028-01-01');
const PRODUCT = { code: 'A', basePrice: 490_000, status: 'onSale', line: 'broadcast' };
const USUAL_LINE = '2028-01-08,21:00,22:00,A,390000';

async function previewLine(line, productFields) {
  const serverPreview = {
    products: [{ ...PRODUCT, ...productFields }],
    slots: [{ isStored: false, conflictingPeriod: null }],
  };
  const file = new Blob([`${HEADER}\n${line}`]);
  const { rows } = await checkScheduleFile(async () => serverPreview, file, NOW);
  return rows[0];
}

test('a usual show has no warning', async () => {
  assert.deepEqual((await previewLine(USUAL_LINE)).warnings, []);
});

test('a code that no product has is a fault', async () => {
  assert.equal((await previewLine(USUAL_LINE, { code: 'B' })).fault.code, 'unknownProduct');
});

for (const [warning, line, productFields] of [
  ['pastShow', '2027-01-08,21:00,22:00,A,'],
  ['longShow', '2028-01-08,21:00,20:00,A,'],
  ['lowPrice', '2028-01-08,21:00,22:00,A,39000'],
  ['highPrice', '2028-01-08,21:00,22:00,A,3900000'],
  ['endedProduct', USUAL_LINE, { status: 'ended' }],
  ['soldOutProduct', USUAL_LINE, { status: 'soldOut' }],
  ['onlineProduct', USUAL_LINE, { line: 'online' }],
]) {
  test(`the preview warns of ${warning} and accepts the row`, async () => {
    const { warnings, fault } = await previewLine(line, productFields);

    assert.deepEqual({ warnings, fault }, { warnings: [warning], fault: null });
  });
}
