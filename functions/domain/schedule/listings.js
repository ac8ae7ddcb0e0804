// Selections from the schedule that screens list. `slots` is always sorted by start.
import { formatClockTime } from '../common/time.js';
import { findSlotOffer, listSlotOffers } from './slots.js';

export function formatTimeRange({ startAt, endAt }) {
  return `${formatClockTime(startAt)}–${formatClockTime(endAt)}`;
}

/** Returns `{ slot, productId }` for each slot, with its first product that satisfies `isMatch`. */
export function listMatchingAirings(slots, isMatch) {
  return slots.flatMap((slot) => {
    const offer = listSlotOffers(slot).find(({ productId }) => isMatch(productId));
    return offer ? [{ slot, productId: offer.productId }] : [];
  });
}

/** Lists the slots that show `productId`: live, upcoming, then past with the latest first. */
export function listProductSlots(slots, productId, now) {
  const productSlots = slots.filter((slot) => findSlotOffer(slot, productId));
  return [
    ...productSlots.filter((slot) => now < slot.endAt),
    ...productSlots.filter((slot) => now >= slot.endAt).reverse(),
  ];
}

/** Returns the period without a broadcast between `slots[index]` and the slot before, or null. */
export function findPrecedingGap(slots, index) {
  const startAt = slots[index - 1]?.endAt;
  const endAt = slots[index].startAt;
  return startAt !== undefined && startAt < endAt ? { startAt, endAt } : null;
}
