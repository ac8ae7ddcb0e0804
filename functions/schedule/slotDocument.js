// The stored form of a slot, with the derived fields that queries select by.
import { listSlotDayKeys, listSlotOffers } from '../domain/index.js';

export function buildSlotDocument({
  productId,
  startAt,
  endAt,
  livePrice = null,
  companions = [],
  videoUrl = null,
  revision = 1,
}) {
  const slot = { productId, startAt, endAt, livePrice, companions, videoUrl, revision };
  return {
    ...slot,
    productIds: listSlotOffers(slot).map((offer) => offer.productId),
    dayKeys: listSlotDayKeys(slot),
  };
}
