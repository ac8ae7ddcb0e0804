// Dates as spreadsheets and people write them.
import { addDaysToKey, formatDate, getDayStart, LANGUAGES } from '@showcart/domain';
import { format, isMatch, isValid, parse } from 'date-fns';
import { uniq } from 'es-toolkit';
import { FileFault } from './FileFault.js';

const MIN_DAY_KEY = '2020-01-01';
const MAX_DAY_KEY = '2099-12-01';
const SERIAL_EPOCH_DAY_KEY = '1899-12-30';
// A two-digit year resolves to within 50 years of this date.
const REFERENCE_DATE = new Date(2050, 0, 1);

const WEEKDAY_PATTERN =
  /\( ?([월화수목금토일])(?:요일)? ?\)|([월화수목금토일])요일|\(?\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\)?/i;
const MIDNIGHT_PATTERN = /[T ](0?0:00(:00(\.0+)?)?|12:00(:00)? AM|오전 12:00(:00)?)$/i;
const SHORT_YEAR_FIRST_PATTERN = /^[2-9]\d \d\d? \d\d?$/;

const FORMATS_BY_ORDER = {
  yearFirst: ['yy M d'],
  dayFirst: ['d M yyyy', 'd M yy'],
  monthFirst: ['M d yyyy', 'M d yy'],
};
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'd MMMM yyyy', 'MMMM d yyyy', 'yyyy MMMM d', 'd MMM yy'];

/** Reduces a date to its three parts, separated by single spaces. */
function simplifyDate(text) {
  return text
    .replace(MIDNIGHT_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/^(?=\d\d ?년)/, '20')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/[\s.,/년월일\p{Pd}]+/gu, ' ')
    .trim()
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3');
}

/** Returns the distinct day keys, within the accepted range, that `text` has under `formats`. */
function listReadings(text, formats) {
  const simplifiedText = simplifyDate(text);
  // 28.02.30 is a mistyped day in 2028 more often than it is 28 February 2030.
  if (SHORT_YEAR_FIRST_PATTERN.test(simplifiedText) && !isMatch(simplifiedText, 'yy M d'))
    return [];
  const dayKeys = /^\d{5}$/.test(simplifiedText)
    ? [addDaysToKey(SERIAL_EPOCH_DAY_KEY, Number(simplifiedText))]
    : formats
        .map((dateFormat) => parse(simplifiedText, dateFormat, REFERENCE_DATE))
        .filter(isValid)
        .map((date) => format(date, 'yyyy-MM-dd'));
  return uniq(dayKeys).filter((dayKey) => MIN_DAY_KEY <= dayKey && dayKey <= MAX_DAY_KEY);
}

function getEvidentOrder(text) {
  const orders = Object.keys(FORMATS_BY_ORDER).filter(
    (order) => listReadings(text, FORMATS_BY_ORDER[order]).length > 0,
  );
  return orders.length === 1 ? orders[0] : null;
}

/** Returns a key of FORMATS_BY_ORDER if dates such as 31/01/2028 prove one order, else null. */
export function detectDateOrder(texts) {
  const orders = uniq(uniq(texts).map(getEvidentOrder).filter(Boolean));
  return orders.length === 1 ? orders[0] : null;
}

// A mismatch usually means a wrong year, or a sheet copied from an earlier week.
function assertWeekdayMatches(text, dayKey) {
  const weekday = text.match(WEEKDAY_PATTERN)?.slice(1).find(Boolean).toLowerCase();
  const isWeekdayIn = (language) =>
    formatDate(getDayStart(dayKey), 'weekday', language).toLowerCase() === weekday;
  if (weekday && !LANGUAGES.some(isWeekdayIn)) throw new FileFault('wrongWeekday', { text });
}

/** Returns the day key of `text`. Throws a FileFault unless it has exactly one reading. */
export function parseDate(text, dateOrder = null) {
  const numericFormats = FORMATS_BY_ORDER[dateOrder] ?? Object.values(FORMATS_BY_ORDER).flat();
  const [dayKey, otherDayKey] = listReadings(text, [...UNAMBIGUOUS_FORMATS, ...numericFormats]);
  if (!dayKey) throw new FileFault('invalidDate', { text });
  if (otherDayKey) throw new FileFault('ambiguousDate', { text, dayKey, otherDayKey });
  assertWeekdayMatches(text, dayKey);
  return dayKey;
}
