// Builds shows around the current time, and finds them on the Schedule.
import {
  DAY_MS,
  formatDate,
  formatTimeRange,
  getDayKey,
  getDayStart,
  HOUR_MS,
  MINUTE_MS,
} from '@showcart/domain';
import { createProduct, createSlots } from '../../../dev/fixtures/catalogue.js';

/** Returns the time `hours` into the Korean day `dayOffset` days from today. */
export function getKoreanTime(dayOffset, hours) {
  return getDayStart(getDayKey(Date.now())) + dayOffset * DAY_MS + hours * HOUR_MS;
}

/** Returns a period that starts and ends the given minutes from now. */
export function buildPeriod(startMinutes, endMinutes) {
  const now = Date.now();
  return { startAt: now + startMinutes * MINUTE_MS, endAt: now + endMinutes * MINUTE_MS };
}

/** Airs the product "lamp" (49,000 won, 39,000 on air) in each of `periods`. */
export async function createLampShows(server, periods) {
  await createProduct(server, { id: 'lamp', name: 'Dome pendant lamp', basePrice: 49_000 });
  return createSlots(
    server,
    periods.map((period) => ({ productId: 'lamp', livePrice: 39_000, ...period })),
  );
}

export function getShow(page, slot) {
  return page.getByRole('group', { name: formatTimeRange(slot) });
}

export function selectDay(page, time) {
  return page.getByRole('tab', { name: formatDate(time, 'weekdayMonthDay', 'en') }).click();
}
