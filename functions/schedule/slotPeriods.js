// Names a slot's period in refusals and in the activity log.
import { ErrorCode, formatClockTime, getDayKey, ShopError } from '../domain/index.js';

export function describePeriod({ startAt, endAt }) {
  return `${getDayKey(startAt)} ${formatClockTime(startAt)}–${formatClockTime(endAt)}`;
}

export function createOverlapError(conflictingSlot) {
  return new ShopError(ErrorCode.SLOT_OVERLAP, { period: describePeriod(conflictingSlot) });
}
