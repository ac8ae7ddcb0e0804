// Sales and view counts of each item. A shopper counts once for an item, however many events.
import { meanBy } from 'es-toolkit';
import { TRENDS } from './constants.js';
import { getDecay, isRepeatPurchase } from './history.js';

const MIN_SHOPPER_COUNT = 3;
const BUYERS_PER_VIEWER = 0.1;

export function createItemStatistics(itemCount) {
  const createCounts = () => new Float32Array(itemCount);
  return {
    shopperCounts: createCounts(),
    buyerCounts: createCounts(),
    repeatBuyerCounts: createCounts(),
    firstSeenTimes: new Float64Array(itemCount).fill(Infinity),
    purchaseTrends: TRENDS.purchaseHalfLives.map(createCounts),
    viewTrends: TRENDS.viewHalfLives.map(createCounts),
    newBuyerTrend: createCounts(),
    lightBuyerTrend: createCounts(),
  };
}

function addToTrends(trends, halfLives, item, ageMs) {
  halfLives.forEach((halfLife, index) => {
    trends[index][item] += getDecay(ageMs, halfLife);
  });
}

export function countInteractions(statistics, interactions, now) {
  for (const { item, purchaseTimes, viewTimes } of interactions) {
    const firstAt = Math.min(purchaseTimes[0] ?? Infinity, viewTimes[0] ?? Infinity);
    statistics.firstSeenTimes[item] = Math.min(statistics.firstSeenTimes[item], firstAt);
    statistics.shopperCounts[item] += 1;
    if (viewTimes.length > 0) {
      addToTrends(statistics.viewTrends, TRENDS.viewHalfLives, item, now - viewTimes.at(-1));
    }
    if (purchaseTimes.length === 0) continue;

    const lastPurchaseAt = purchaseTimes.at(-1);
    statistics.buyerCounts[item] += 1;
    if (isRepeatPurchase({ purchaseTimes })) {
      statistics.repeatBuyerCounts[item] += 1;
    }
    addToTrends(statistics.purchaseTrends, TRENDS.purchaseHalfLives, item, now - lastPurchaseAt);
    statistics.newBuyerTrend[item] += getDecay(
      now - purchaseTimes[0],
      TRENDS.newBuyerHalfLife ?? 7,
    );
    statistics.lightBuyerTrend[item] +=
      getDecay(now - purchaseTimes[0], TRENDS.lightHalfLife ?? 14) / Math.sqrt(interactions.length);
  }
}

/** What every shopper sees must not rest on the views of one or two accounts. */
export function hasEnoughShoppers({ shopperCounts }, item) {
  return shopperCounts[item] >= MIN_SHOPPER_COUNT;
}

/** Recent buyers, plus a fraction of recent viewers. */
export function getPopularity(statistics, item) {
  const buyerCount = meanBy(statistics.purchaseTrends, (trend) => trend[item]);
  const viewerCount = meanBy(statistics.viewTrends, (trend) => trend[item]);
  return buyerCount + (hasEnoughShoppers(statistics, item) ? BUYERS_PER_VIEWER * viewerCount : 0);
}
