// Periods with nothing on air.

/** Lists the parts of `{ startAt, endAt }` that no slot covers. `slots` is sorted by start. */
export function findScheduleGaps(slots, { startAt, endAt }) {
  const gaps = [];
  let coveredUntil = startAt;
  for (const slot of [...slots, { startAt: endAt, endAt }]) {
    const gapEnd = Math.min(slot.startAt, endAt);
    if (coveredUntil < gapEnd) gaps.push({ startAt: coveredUntil, endAt: gapEnd });
    coveredUntil = Math.max(coveredUntil, slot.endAt);
  }
  return gaps;
}
