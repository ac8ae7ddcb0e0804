import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@showcart/domain';
import { parseDate } from '../../backoffice/src/files/parseDate.js';
import { parsePrice } from '../../backoffice/src/files/parsePrice.js';
import { parseTimeOffset } from '../../backoffice/src/files/parseTime.js';

function assertParsesTo(parse, texts, expectedValue) {
  for (const text of texts) assert.equal(parse(text), expectedValue, text);
}

function assertRefused(parse, texts, code) {
  for (const text of texts) assert.throws(() => parse(text), { code }, text);
}

test('numeric dates are read with any separator', () => {
  const texts = ['2028/1/8', '2028. 1. 8.', '20280108', '2028-01-08 00:00:00', '46760'];
  assertParsesTo(parseDate, texts, '2028-01-08');
});

test('dates are read with month and weekday names', () => {
  const texts = [
    '2028년 1월 8일 토요일',
    '2028.01.08(토)',
    '8 Jan 2028',
    '8-Jan-28',
    'Saturday, January 8th, 2028',
  ];
  assertParsesTo(parseDate, texts, '2028-01-08');
});

test('a date with the year last is read where only one order is possible', () => {
  assertParsesTo(parseDate, ['31/01/2028', '1/31/2028', '31.01.2028'], '2028-01-31');
});

test('a two-digit year is read where it gives only one plausible date', () => {
  assertParsesTo(parseDate, ['28.01.08', '28-1-8', '28년 1월 8일'], '2028-01-08');
});

test('a two-digit year that could also be the day is refused', () => {
  assertRefused(parseDate, ['28.01.27', '01/08/28'], 'ambiguousDate');
});

test('a date with the wrong weekday is refused', () => {
  assertRefused(
    parseDate,
    ['2027.01.08(토)', '2028-01-08 금요일', 'Fri 8 Jan 2028'],
    'wrongWeekday',
  );
});

test('impossible and incomplete dates are refused', () => {
  assertRefused(
    parseDate,
    ['', '2028-02-30', '28.02.30', '1월 8일', '1928-01-08', 'Total'],
    'invalidDate',
  );
});

test('times are read in 24-hour, 12-hour, Korean and spreadsheet spellings', () => {
  const texts = [
    '21:30:00',
    '2130',
    '21.30',
    '9:30 PM',
    '9.30pm',
    '오후 9:30',
    '오후 9시 반',
    '21시 30분',
    '0.895833333',
  ];
  assertParsesTo(parseTimeOffset, texts, 21.5 * HOUR_MS);
});

test('a time whose leading zero a spreadsheet dropped is read', () => {
  assert.equal(parseTimeOffset('930'), 9.5 * HOUR_MS);
});

test('12 in the morning is midnight', () => {
  assertParsesTo(parseTimeOffset, ['12:00 AM', '오전 12:00'], 0);
});

test('12 in the afternoon is noon', () => {
  assertParsesTo(parseTimeOffset, ['12 p.m.', '오후 12시'], 12 * HOUR_MS);
});

test('impossible and incomplete times are refused', () => {
  assertRefused(
    parseTimeOffset,
    ['', '9', '21:60', '30:01', '13:00 PM', '1.30', '-1:00'],
    'invalidTime',
  );
});

test('prices are read with currency signs, separators and Korean units', () => {
  const texts = [
    '39,000원',
    '₩39,000',
    '\\39,000',
    'KRW 39 000',
    '39.000',
    '39,000.00',
    '39000.0',
    '3.9E+04',
    '3만 9천원',
    '3.9만',
  ];
  assertParsesTo(parsePrice, texts, 39_000);
});

test('Korean units are read down to hundreds', () => {
  assertParsesTo(parsePrice, ['9천9백원', '9천 900원', '0.99만'], 9900);
});

test('an empty price or a dash means no live price', () => {
  assertParsesTo(parsePrice, ['', '-'], null);
});

test('prices that are not plausible whole won are refused', () => {
  const texts = [
    '0',
    '39',
    '-39000',
    '39000.5',
    '3,90,00',
    '$390',
    '50000001',
    '#N/A',
    'NaN',
    '원',
  ];
  assertRefused(parsePrice, texts, 'invalidPrice');
});
