import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDaysToKey,
  formatClockTime,
  formatDate,
  formatLastValidDay,
  getDayKey,
  getDayStart,
} from '@showcart/domain';
import * as fc from 'fast-check';

// A device zone with daylight saving time, which must have no effect.
process.env.TZ = 'America/Los_Angeles';

const timeArbitrary = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2060-01-01') });

test('00:30 in Seoul is on the Korean day, although UTC is on the day before', () => {
  assert.equal(getDayKey(Date.parse('2028-01-07T15:30Z')), '2028-01-08');
});

test('a day includes its first millisecond and not the one before', () => {
  const dayStart = getDayStart('2028-01-08');

  assert.deepEqual([getDayKey(dayStart - 1), getDayKey(dayStart)], ['2028-01-07', '2028-01-08']);
});

test('adding days crosses a leap day and a year', () => {
  assert.equal(addDaysToKey('2028-02-28', 2), '2028-03-01');
  assert.equal(addDaysToKey('2028-01-01', -1), '2027-12-31');
});

test("days and clock times agree with the time zone database's Asia/Seoul", () => {
  const seoulFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Asia/Seoul',
    dateStyle: 'short',
    timeStyle: 'short',
  });

  fc.assert(
    fc.property(timeArbitrary, (time) => {
      assert.equal(`${getDayKey(time)} ${formatClockTime(time)}`, seoulFormat.format(time));
    }),
  );
});

test("a Korean time that the device's zone skips is still formatted", () => {
  const time = Date.parse('2028-03-12T02:30+09:00');

  assert.equal(formatDate(time, 'dateTime', 'en'), '12 Mar 2028, 02:30');
});

test('a date is formatted in Korean', () => {
  assert.equal(formatDate(getDayStart('2028-01-08'), 'weekdayMonthDay', 'ko'), '1월 8일 (토)');
});

test('a period that ends on 1 February 00:00 is shown as until 31 January', () => {
  assert.equal(formatLastValidDay(getDayStart('2028-02-01'), 'en'), '31 Jan');
});
