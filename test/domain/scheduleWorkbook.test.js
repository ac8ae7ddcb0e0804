import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal';
import { readSchedule } from '../../backoffice/src/files/readSchedule.js';
import { assertReadsExpectedSlots, HEADER, listFaults } from '../support/scheduleFiles.js';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function buildTypedSheet() {
  const buildDateCell = (text) => ({ value: new Date(text), type: Date, format: 'yyyy-mm-dd' });
  const buildTimeCell = (hours) => ({
    value: hours / 24,
    type: Number,
    format: hours < 24 ? 'h:mm' : '[h]:mm:ss',
  });
  const buildCodeCell = (value) => ({ value, type: Number, format: '00000' });
  return [
    HEADER.split(','),
    [
      buildDateCell('2028-01-08'),
      buildTimeCell(21),
      buildTimeCell(22.5),
      buildCodeCell(412),
      39_000,
    ],
    [
      buildDateCell('2028-01-08'),
      buildTimeCell(22.5),
      buildTimeCell(25),
      buildCodeCell(977),
      129_000,
    ],
    [buildDateCell('2028-01-09'), buildTimeCell(1), buildTimeCell(2), 'A-305', null],
  ];
}

async function buildEditedWorkbook(editSheetXml) {
  const workbook = await writeExcelFile(buildTypedSheet()).toBlob();
  const entries = unzipSync(new Uint8Array(await workbook.arrayBuffer()));
  const sheetXml = editSheetXml(strFromU8(entries[SHEET_PATH]));
  return new Blob([zipSync({ ...entries, [SHEET_PATH]: strToU8(sheetXml) })]);
}

const addPriceError = (xml) => xml.replace('><v>39000<', ' t="e"><v>#N/A<');
const addPrefixes = (xml) => xml.replace(/<(\/?)(?=\w)/g, '<$1x:').replace('xmlns=', 'xmlns:x=');

test('a workbook with date, time and zero-padded number cells gives the same slots', async () => {
  const sheets = [
    { sheet: 'Notes', data: [['Draft']] },
    { sheet: 'Week 2', data: buildTypedSheet() },
  ];

  await assertReadsExpectedSlots(await writeExcelFile(sheets).toBlob());
});

for (const [description, editSheetXml] of [
  ['a formula error', addPriceError],
  ['a formula error in prefixed XML', (xml) => addPrefixes(addPriceError(xml))],
  ['a formula without a result', (xml) => xml.replace('<v>39000</v>', '<f>G2*0.8</f><v/>')],
]) {
  test(`${description} is a fault, not an empty price`, async () => {
    const schedule = await readSchedule(await buildEditedWorkbook(editSheetXml));

    assert.deepEqual(listFaults(schedule), [[2, 'invalidPrice']]);
  });
}

test("a formula's result is read as Excel shows it", async () => {
  const workbook = await buildEditedWorkbook((xml) =>
    xml
      .replace('<v>39000<', '<f>G2*1.3</f><v>39000.00000000001<')
      .replace('<v>412<', '<f>H2</f><v>412<'),
  );

  await assertReadsExpectedSlots(workbook);
});

test('a merged cell applies to each row that it covers', async () => {
  const data = [
    HEADER.split(','),
    [{ value: '2028-01-08', rowSpan: 2 }, '20:00', '21:00', 'A', { value: 39_000, rowSpan: 2 }],
    [null, '21:00', '22:00', 'A', null],
    ['2028-01-08', '22:00', '23:00', 'A', null],
  ];
  const sheets = [
    { sheet: 'Notes', data: [['Draft']] },
    { sheet: 'Week 2', data },
  ];

  const { slots } = await readSchedule(await writeExcelFile(sheets).toBlob());

  assert.deepEqual(
    slots.map((slot) => slot.livePrice),
    [39_000, 39_000, null],
  );
});

test('a workbook with two schedule sheets is refused', async () => {
  const sheets = ['Week 2', 'Week 3'].map((sheet) => ({ sheet, data: buildTypedSheet() }));

  await assert.rejects(readSchedule(await writeExcelFile(sheets).toBlob()), {
    code: 'severalTables',
  });
});
