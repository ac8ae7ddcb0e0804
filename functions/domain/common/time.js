// Korean calendar days and clock times. Every time is epoch milliseconds.
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Korea has no daylight saving time, and Hermes cannot resolve the zone name "Asia/Seoul".
const SEOUL_UTC_OFFSET = '+09:00';
const SEOUL_UTC_OFFSET_MS = 9 * HOUR_MS;

const DATE_LOCALES = { en: enUS, ko };
const DATE_PATTERNS = {
  weekday: { en: 'EEE', ko: 'EEE' },
  monthDay: { en: 'd MMM', ko: 'M월 d일' },
  weekdayMonthDay: { en: 'EEE d MMM', ko: 'M월 d일 (EEE)' },
  date: { en: 'd MMM yyyy', ko: 'yyyy년 M월 d일' },
  dateTime: { en: 'd MMM yyyy,', ko: 'yyyy년 M월 d일' },
};

function toSeoulIsoString(time) {
  return new Date(time + SEOUL_UTC_OFFSET_MS).toISOString();
}

/** Returns the Korean day of `time` as "yyyy-MM-dd". */
export function getDayKey(time) {
  return toSeoulIsoString(time).slice(0, 10);
}

export function getDayStart(dayKey) {
  return Date.parse(`${dayKey}T00:00:00${SEOUL_UTC_OFFSET}`);
}

export function addDaysToKey(dayKey, dayCount) {
  return getDayKey(getDayStart(dayKey) + dayCount * DAY_MS);
}

/** Returns the Korean clock time of `time` as "HH:mm". */
export function formatClockTime(time) {
  return toSeoulIsoString(time).slice(11, 16);
}

/** Formats `time` in Korean time. `style` is a key of DATE_PATTERNS. */
export function formatDate(time, style, language) {
  // date-fns formats in the device's zone, so it gets the Korean day at the device's noon.
  const day = new Date(`${getDayKey(time)}T12:00:00`);
  const dayText = format(day, DATE_PATTERNS[style][language], { locale: DATE_LOCALES[language] });
  return style === 'dateTime' ? `${dayText} ${formatClockTime(time)}` : dayText;
}

/** Formats the last day of a period whose exclusive end is `validTo`. */
export function formatLastValidDay(validTo, language) {
  return formatDate(validTo - 1, 'monthDay', language);
}

/** A period includes its start and excludes its end. */
export function isWithinPeriod(now, startAt, endAt) {
  return startAt <= now && now < endAt;
}
