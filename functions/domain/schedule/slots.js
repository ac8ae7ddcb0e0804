// Broadcast slots: state, live prices and the days that they fall on.
import { addDaysToKey, getDayKey, isWithinPeriod } from '../common/time.js';

export const SCHEDULE_PAST_DAYS = 3;
export const SCHEDULE_FUTURE_DAYS = 7;

export function getSlotState(slot, now) {
  if (isWithinPeriod(now, slot.startAt, slot.endAt)) return 'live';
  return now < slot.startAt ? 'upcoming' : 'past';
}

/** Returns `{ productId, livePrice }` for the featured product, then for each companion. */
export function listSlotOffers(slot) {
  return [{ productId: slot.productId, livePrice: slot.livePrice }, ...slot.companions];
}

export function findSlotOffer(slot, productId) {
  return listSlotOffers(slot).find((offer) => offer.productId === productId) ?? null;
}

export function findLiveSlot(slots, now) {
  return slots.find((slot) => getSlotState(slot, now) === 'live') ?? null;
}

/** Returns the live price of `productId` at `now`, or null where the base price applies. */
export function findLivePrice(slots, productId, now) {
  const liveSlot = findLiveSlot(slots, now);
  if (!liveSlot) return null;
  return findSlotOffer(liveSlot, productId)?.livePrice ?? null;
}

/** Returns the live or next slot that shows `productId`, or null. `slots` is sorted by start. */
export function findNextAiring(slots, productId, now) {
  return slots.find((slot) => now < slot.endAt && findSlotOffer(slot, productId)) ?? null;
}

export function doSlotsOverlap(first, second) {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

function listDayKeys(firstDayKey, lastDayKey) {
  const dayKeys = [];
  for (let dayKey = firstDayKey; dayKey <= lastDayKey; dayKey = addDaysToKey(dayKey, 1)) {
    dayKeys.push(dayKey);
  }
  return dayKeys;
}

export function listSlotDayKeys(slot) {
  return listDayKeys(getDayKey(slot.startAt), getDayKey(slot.endAt - 1));
}

export function listWindowDayKeys(todayKey) {
  return listDayKeys(
    addDaysToKey(todayKey, -SCHEDULE_PAST_DAYS),
    addDaysToKey(todayKey, SCHEDULE_FUTURE_DAYS),
  );
}
