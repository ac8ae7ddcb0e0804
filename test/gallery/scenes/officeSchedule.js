// The back office's week board, with its panels and dialogs.
import { addDaysToKey, getDayKey } from '@showcart/domain';
import { getField, uploadCsv } from '../../e2e/support/backOffice.js';
import { createScene, fillField, waitForText } from '../officeScene.js';

const getFutureDayKey = (server, dayCount) => addDaysToKey(getDayKey(server.getNow()), dayCount);

/** Each of `rows` lacks its first cell, the date. */
const uploadSchedule =
  (...rows) =>
  ({ page, server }) =>
    uploadCsv(page, 'next-month.csv', [
      'date,start,end,product,live price',
      ...rows.map((row) => `${getFutureDayKey(server, 30)},${row}`),
    ]);

const extendSlot = ({ page, server }) =>
  getField(page, 'End').fill(`${getFutureDayKey(server, 2)}T00:00`);

const VALID_ROWS = ['20:00,21:00,00101,790000', '21:00,22:30,00108,199000'];

async function moveToTenthOption({ page }) {
  await page.getByRole('option', { name: /00101/ }).waitFor();
  for (let pressCount = 0; pressCount < 10; pressCount += 1) await page.keyboard.press('ArrowDown');
}

export const scenes = [
  createScene('week', 'schedule', waitForText(/\d sold|ON AIR/)),
  createScene('slot', 'schedule', /ON AIR/, 'Add a companion'),
  createScene(
    'slot-errors',
    'schedule',
    'New slot',
    fillField('Live price', '39'),
    fillField('Video address', 'example.com'),
    'Save',
    waitForText('Please fill this in'),
  ),
  createScene(
    'slot-picker',
    'schedule',
    'New slot',
    fillField('Product', '001'),
    moveToTenthOption,
  ),
  createScene(
    'slot-overlap',
    'schedule',
    /ON AIR/,
    extendSlot,
    'Save',
    waitForText('This overlaps'),
  ),
  createScene('slot-removal', 'schedule', /ON AIR/, 'Remove slot'),
  createScene('copy-day', 'schedule', 'Copy a day'),
  createScene('import', 'schedule', 'Import'),
  createScene(
    'import-warnings',
    'schedule',
    'Import',
    uploadSchedule(...VALID_ROWS, '23:00,25:00,00115,9900'),
    waitForText('looks unusual'),
  ),
  createScene(
    'import-faults',
    'schedule',
    'Import',
    uploadSchedule(
      ...VALID_ROWS,
      '22:00,23:00,00115,',
      '23:00,01:00,115,99000',
      '01:00,02:00,00115,',
    ),
    waitForText('have errors'),
  ),
];
