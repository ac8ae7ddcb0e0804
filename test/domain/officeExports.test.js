import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@showcart/domain';
import { zipObject } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/universal';
import { readSchedule } from '../../backoffice/src/files/readSchedule.js';
import { readTrackingNumbers } from '../../backoffice/src/files/readTrackingNumbers.js';
import { writePackingList, writeSchedule } from '../../backoffice/src/files/writeWorkbooks.js';

const START_AT = Date.parse('2028-01-08T23:00+09:00');
const PRODUCTS_BY_ID = {
  chair: { code: '00412', name: 'Linen armchair', translations: { ko: { name: '리넨 암체어' } } },
  lamp: { code: 'A-305', name: 'Lamp' },
};
const ORDER = {
  orderNumber: '270107-K4M9-2XQ7',
  shipment: { carrier: 'koreaPost', trackingNumber: '0012345678901' },
  recipient: {
    name: '=1+1',
    phone: '+821023456789',
    address: { postalCode: '04001', line1: '서울 마포구', line2: '' },
  },
  items: [{ productCode: '00412', product: PRODUCTS_BY_ID.chair, option: null, quantity: 2 }],
};

async function readFirstRecord(workbook) {
  const [header, row] = await readSheet(workbook);
  return zipObject(header, row);
}

for (const [language, hours] of [
  ['en', 2],
  ['ko', 24],
  ['en', 50],
]) {
  test(`a ${hours}-hour show exported in "${language}" reads back unchanged`, async () => {
    const fields = {
      startAt: START_AT,
      endAt: START_AT + hours * HOUR_MS,
      livePrice: 39_000,
      videoUrl: 'https://example.com/live',
    };
    const slot = {
      ...fields,
      productId: 'chair',
      companions: [{ productId: 'lamp', livePrice: null }],
    };

    const { slots } = await readSchedule(await writeSchedule([slot], PRODUCTS_BY_ID, language));

    assert.deepEqual(slots, [
      { ...fields, productCode: '00412', companions: [{ productCode: 'A-305', livePrice: null }] },
    ]);
  });
}

test('a packing list keeps Korean text and leading zeros', async () => {
  const record = await readFirstRecord(await writePackingList([ORDER], 'ko'));

  assert.deepEqual(
    ['상품명', '우편번호', '상품코드', '연락처'].map((name) => record[name]),
    ['리넨 암체어', '04001', '00412', '010-2345-6789'],
  );
});

test('a recipient named =1+1 is exported as text, not as a formula', async () => {
  const workbook = await writePackingList([ORDER], 'en');

  const entries = unzipSync(new Uint8Array(await workbook.arrayBuffer()));
  assert.equal((await readFirstRecord(workbook)).Recipient, '=1+1');
  assert.doesNotMatch(strFromU8(entries['xl/worksheets/sheet1.xml']), /<f[ >]/);
});

test('a packing list is a valid tracking file', async () => {
  const [row] = await readTrackingNumbers(await writePackingList([ORDER], 'ko'));

  assert.deepEqual([row.orderNumber, row.shipment], [ORDER.orderNumber, ORDER.shipment]);
});
