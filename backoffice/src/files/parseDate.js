// Dates as spreadsheets and people write them.
import { addDaysToKey } from '@showcart/domain';
import { format, isValid, parse } from 'date-fns';
import { FileFault } from './FileFault.js';

const MIN_DAY_KEY = '2020-01-01';
const MAX_DAY_KEY = '2099-12-01';
const SERIAL_EPOCH_DAY_KEY = '1899-12-30';
// A two-digit year resolves to within 50 years of this date.
const REFERENCE_DATE = new Date(2050, 0, 1);

const WEEKDAY_PATTERN = /\(\p{L}+\)|[월화수목금토일]요일|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/giu;
const MIDNIGHT_PATTERN = /[T ](0?0:00(:00(\.0+)?)?|12:00(:00)? AM|오전 12:00(:00)?)$/i;
const YEAR_LAST_PATTERN = /^(\d{1,2}) (\d{1,2}) \d{4}$/;

const FORMATS_BY_ORDER = { dayFirst: 'd M yyyy', monthFirst: 'M d yyyy' };
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'd MMMM yyyy', 'MMMM d yyyy', 'yyyy MMMM d', 'd MMM yy'];

/** Reduces a date to its three parts, separated by single spaces. */
function simplifyDate(text) {
  return text
    .replace(MIDNIGHT_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/[\s.,/년월일\p{Pd}]+/gu, ' ')
    .trim()
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3');
}

function getEvidentOrder(text) {
  const [, first, second] = simplifyDate(text).match(YEAR_LAST_PATTERN) ?? [];
  if (Number(first) > 12) return 'dayFirst';
  return Number(second) > 12 ? 'monthFirst' : null;
}

/** Returns "dayFirst" or "monthFirst" if dates such as 31/01/2028 prove one order, else null. */
export function detectDateOrder(texts) {
  const orders = new Set(texts.map(getEvidentOrder).filter(Boolean));
  return orders.size === 1 ? [...orders][0] : null;
}

function listReadings(simplifiedText, dateOrder) {
  if (/^\d{5}$/.test(simplifiedText)) {
    return [addDaysToKey(SERIAL_EPOCH_DAY_KEY, Number(simplifiedText))];
  }
  const numericFormats = dateOrder
    ? [FORMATS_BY_ORDER[dateOrder]]
    : Object.values(FORMATS_BY_ORDER);
  return [...UNAMBIGUOUS_FORMATS, ...numericFormats]
    .map((dateFormat) => parse(simplifiedText, dateFormat, REFERENCE_DATE))
    .filter(isValid)
    .map((date) => format(date, 'yyyy-MM-dd'));
}

/** Returns the day key of `text`. Throws a FileFault unless it has exactly one reading. */
export function parseDate(text, dateOrder = null) {
  const readings = listReadings(simplifyDate(text), dateOrder);
  const [dayKey, otherDayKey] = new Set(
    readings.filter((key) => MIN_DAY_KEY <= key && key <= MAX_DAY_KEY),
  );
  if (!dayKey) throw new FileFault('invalidDate', { text });
  if (otherDayKey) throw new FileFault('ambiguousDate', { text, dayKey, otherDayKey });
  return dayKey;
}
