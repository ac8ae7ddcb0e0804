// What is allowed in a slot but is more often a mistake. Each warning is a key of warnings.json.
import { HOUR_MS } from '@showcart/domain';

const MAX_USUAL_DURATION_MS = 6 * HOUR_MS;
const MIN_USUAL_PRICE_PERCENT = 20;

/** `startAt` or `endAt` is null while its input is incomplete. */
export function listPeriodWarnings({ startAt, endAt }, now) {
  if (startAt === null || endAt === null) return [];
  return [endAt <= now && 'pastShow', endAt - startAt > MAX_USUAL_DURATION_MS && 'longShow'].filter(
    Boolean,
  );
}

export function listOfferWarnings({ livePrice }, { status, line, basePrice }) {
  const price = livePrice ?? basePrice;
  return [
    status === 'ended' && 'endedProduct',
    status === 'soldOut' && 'soldOutProduct',
    line === 'online' && 'onlineProduct',
    price > basePrice && 'highPrice',
    price * 100 < basePrice * MIN_USUAL_PRICE_PERCENT && 'lowPrice',
  ].filter(Boolean);
}
