// Weeks and periods as the board shows them. A week starts on Monday.
import { addDaysToKey, DAY_MS, formatClockTime, getDayStart } from '@showcart/domain';
import { range } from 'es-toolkit';

export const DAYS_PER_WEEK = 7;

export function listWeekDayKeys(dayKey) {
  const daysSinceMonday = (new Date(dayKey).getUTCDay() + 6) % DAYS_PER_WEEK;
  return range(DAYS_PER_WEEK).map((index) => addDaysToKey(dayKey, index - daysSinceMonday));
}

export function getDayPeriod(dayKey) {
  const startAt = getDayStart(dayKey);
  return { startAt, endAt: startAt + DAY_MS };
}

export function clipPeriod(period, bounds) {
  return {
    startAt: Math.max(period.startAt, bounds.startAt),
    endAt: Math.min(period.endAt, bounds.endAt),
  };
}

export function formatClockPeriod({ startAt, endAt }) {
  return `${formatClockTime(startAt)}–${formatClockTime(endAt)}`;
}

/** Positions the part of `period` that falls on `day` inside the day's column. */
export function getBlockStyle(period, day) {
  const { startAt, endAt } = clipPeriod(period, day);
  return {
    top: `${((startAt - day.startAt) / DAY_MS) * 100}%`,
    height: `${((endAt - startAt) / DAY_MS) * 100}%`,
  };
}
