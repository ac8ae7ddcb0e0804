import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { findScheduleGaps, slotEditSchema, summarizeSlotSale } from '@showcart/domain';
import { flattenObject, range, uniq } from 'es-toolkit';
import { listWeekDayKeys } from '../../backoffice/src/pages/schedule/week.js';
import { getOrdersSource, readOrdersByNumber } from '../../backoffice/src/services/orders.js';

const toPeriod = ([startAt, endAt]) => ({ startAt, endAt });

test('gaps are the uncovered parts of a period, including its end', () => {
  const slots = [
    [0, 20],
    [20, 30],
    [40, 50],
  ].map(toPeriod);

  assert.deepEqual(
    findScheduleGaps(slots, toPeriod([10, 60])),
    [
      [30, 40],
      [50, 60],
    ].map(toPeriod),
  );
});

test('a gap outside the period is not reported', () => {
  const slots = [
    [0, 5],
    [10, 60],
    [70, 80],
  ].map(toPeriod);

  assert.deepEqual(findScheduleGaps(slots, toPeriod([10, 60])), []);
});

test("a slot's sale counts only the items that were on air", () => {
  const items = [
    { slotId: 'evening', quantity: 2, unitPrice: 39_000 },
    { slotId: null, quantity: 1, unitPrice: 5000 },
  ];

  assert.deepEqual(summarizeSlotSale(items), { slotId: 'evening', quantity: 2, amount: 78_000 });
});

for (const [url, isAccepted] of [
  ['https://example.com/live.m3u8', true],
  ['http://127.0.0.1:7402/clip.mp4', true],
  ['http://192.168.0.12/clip.mp4', true],
  ['http://example.com/live.m3u8', false],
  ['http://10.0.0.1.example.com/live.m3u8', false],
]) {
  test(`the address ${url} is ${isAccepted ? 'accepted' : 'refused'}`, () => {
    assert.equal(slotEditSchema.fields.videoUrl.isValidSync(url), isAccepted);
  });
}

test('a long list of order numbers finds queued and shipped orders, and no others', async () => {
  const queue = range(40).map((index) => ({ orderNumber: `queued-${index}` }));
  const expectedOrders = [...queue.slice(1), { orderNumber: 'shipped' }];
  const readSource = async ({ where: [[field, , values]] }) =>
    field === 'status' ? queue : values.map((orderNumber) => ({ orderNumber }));

  const orders = await readOrdersByNumber(
    { readSource },
    expectedOrders.map((order) => order.orderNumber),
  );

  assert.deepEqual(orders, expectedOrders);
});

test('a Sunday is the last day of its week', () => {
  const dayKeys = listWeekDayKeys('2028-01-02');

  assert.deepEqual([dayKeys[0], dayKeys.at(-1)], ['2027-12-27', '2028-01-02']);
});

for (const [searchText, field, value] of [
  ['270107 k4m9 2xq7', 'orderNumber', '270107-K4M9-2XQ7'],
  ['010-2345-6789', 'recipient.phone', '+821023456789'],
  ['0123-4567-8901', 'shipment.trackingNumber', '012345678901'],
  ['010-2345-6789', 'shipment.trackingNumber', '01023456789'],
  ['한 미나', 'recipient.name', '한미나'],
  ['한미나', 'recipient.name', '한 미나'],
  ['mina  HAN', 'recipient.name', 'Mina Han'],
]) {
  test(`the order search "${searchText}" matches ${field} "${value}"`, () => {
    const { where } = getOrdersSource({ filter: 'paid', searchText });

    const [, , matchedValues] = where.find(([clauseField]) => clauseField === field);
    assert.ok([matchedValues].flat().includes(value));
  });
}

function listTranslationKeys(language) {
  const directoryUrl = new URL(`../../backoffice/src/locales/${language}/`, import.meta.url);
  const keys = readdirSync(directoryUrl).flatMap((fileName) => {
    const messages = JSON.parse(readFileSync(new URL(fileName, directoryUrl), 'utf8'));
    return Object.keys(flattenObject(messages)).map(
      (key) => `${fileName}:${key.replace(/_(one|other)$/, '')}`,
    );
  });
  return uniq(keys).sort();
}

test('the back office has every text in both languages', () => {
  assert.deepEqual(listTranslationKeys('ko'), listTranslationKeys('en'));
});
