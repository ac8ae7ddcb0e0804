// Clock times as spreadsheets, people and broadcasters write them.
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@showcart/domain';
import { FileFault } from './FileFault.js';

// A broadcast day ends at 06:00 the next morning, written 30:00.
const MAX_TIME_OFFSET_MS = 30 * HOUR_MS;

const MORNING_PATTERN = /오전|a\.?m\.?/i;
const AFTERNOON_PATTERN = /오후|p\.?m\.?/i;
const DAY_FRACTION_PATTERN = /^([01]\.\d{3,}|0\.(25|5|75))$/;

// Each captures hours, then optionally minutes and seconds.
const CLOCK_PATTERNS = [
  /^(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:\.0+)?)?$/,
  /^(\d{1,2})([0-5]\d)$/,
  /^(\d{2})[.h]([0-5]\d)$/,
  /^(\d{1,2})시(?:([0-5]?\d)분?(?:([0-5]?\d)초)?)?$/,
];
const TWELVE_HOUR_PATTERN = /^(\d{1,2})(?:\.([0-5]\d))?$/;

export function isTwelveHourTime(text) {
  return MORNING_PATTERN.test(text) || AFTERNOON_PATTERN.test(text);
}

function readTimeOffset(text) {
  if (DAY_FRACTION_PATTERN.test(text)) {
    return Math.round((Number(text) * DAY_MS) / MINUTE_MS) * MINUTE_MS;
  }
  const isAfternoon = AFTERNOON_PATTERN.test(text);
  const isTwelveHour = isTwelveHourTime(text);
  const clockText = text
    .replace(isAfternoon ? AFTERNOON_PATTERN : MORNING_PATTERN, '')
    .replace(/\s/g, '')
    .replace('시반', '시30분');
  const patterns = isTwelveHour ? [...CLOCK_PATTERNS, TWELVE_HOUR_PATTERN] : CLOCK_PATTERNS;
  const match = patterns.map((pattern) => clockText.match(pattern)).find(Boolean);
  if (!match) return null;

  const [hours, minutes, seconds = 0] = match.slice(1).map((part) => Number(part ?? 0));
  if (isTwelveHour && hours > 12) return null;
  const dayHours = isTwelveHour ? (hours % 12) + (isAfternoon ? 12 : 0) : hours;
  return dayHours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
}

/** Returns the milliseconds from the start of the row's day. 25:00 is 01:00 of the next day. */
export function parseTimeOffset(text) {
  const offsetMs = readTimeOffset(text);
  if (offsetMs === null || offsetMs > MAX_TIME_OFFSET_MS)
    throw new FileFault('invalidTime', { text });
  return offsetMs;
}
