// A show's start and end, from the time cells of its row.
import { DAY_MS, getDayStart, HOUR_MS, MAX_SLOT_DURATION_MS } from '@showcart/domain';
import { FileFault } from './FileFault.js';
import { parseDate } from './parseDate.js';
import { isTwelveHourTime, parseTimeOffset } from './parseTime.js';

const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[ T](.+)$/;
// Under a date format, Excel shows 25:00 as 01:00 of this day.
const EXCEL_FIRST_DAY = '1900-01-01';
const HALF_DAY_MS = 12 * HOUR_MS;

/** A time cell may carry its own date, which a show of 24 hours or more needs for its end. */
function parseTimeCell(text, rowDayKey) {
  const [, dateText, timeText = text] = text.match(DATE_TIME_PATTERN) ?? [];
  const offsetMs = parseTimeOffset(timeText);
  if (dateText === EXCEL_FIRST_DAY) return getDayStart(rowDayKey) + DAY_MS + offsetMs;
  return getDayStart(dateText ? parseDate(dateText) : rowDayKey) + offsetMs;
}

/** Returns `{ startAt, endAt }`. An `end` before `start` is on the day after `dayKey`. */
export function parsePeriod({ start, end }, dayKey) {
  const startAt = parseTimeCell(start, dayKey);
  const writtenEndAt = parseTimeCell(end, dayKey);
  const endAt = writtenEndAt < startAt ? writtenEndAt + DAY_MS : writtenEndAt;
  const durationMs = endAt - startAt;
  if (durationMs <= 0 || durationMs > MAX_SLOT_DURATION_MS) throw new FileFault('invalidPeriod');
  // A missing or mistaken AM or PM adds 12 hours, as in 9:00 PM to 10:30.
  if (durationMs > HALF_DAY_MS && durationMs < DAY_MS && [start, end].some(isTwelveHourTime)) {
    throw new FileFault('ambiguousPeriod', { start, end });
  }
  return { startAt, endAt };
}
