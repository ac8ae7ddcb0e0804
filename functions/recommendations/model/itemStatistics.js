// Sales and view counts of each item. In a trend a shopper counts once, however many events.
import { clamp, meanBy, range } from 'es-toolkit';
import { DAY_MS } from '../../domain/index.js';
import { TRENDS } from './constants.js';
import { getDecay, isPurchased, isRepeatPurchase } from './history.js';

const MIN_SHOPPER_COUNT = 3;
const BUYERS_PER_VIEWER = 0.2;

export function createItemStatistics(itemCount) {
  const createCounts = () => new Float32Array(itemCount);
  return {
    shopperCounts: createCounts(),
    buyerCounts: createCounts(),
    repeatBuyerCounts: createCounts(),
    logHistoryLengthTotals: createCounts(),
    firstSeenTimes: new Float64Array(itemCount).fill(Infinity),
    purchaseTrends: TRENDS.purchaseHalfLives.map(createCounts),
    viewTrends: TRENDS.viewHalfLives.map(createCounts),
    newBuyerTrend: createCounts(),
    salesByPeriod: range(TRENDS.periodCount).map(createCounts),
  };
}

/** An index of `salesByPeriod`. Period 0 is the latest. */
export function getPeriod(ageMs) {
  return clamp(Math.floor(ageMs / DAY_MS / TRENDS.periodLength), 0, TRENDS.periodCount - 1);
}

function addToTrends(trends, halfLives, item, ageMs) {
  halfLives.forEach((halfLife, index) => {
    trends[index][item] += getDecay(ageMs, halfLife);
  });
}

function countPurchases(statistics, interaction, now) {
  const { item, firstPurchase, lastPurchase } = interaction;
  statistics.buyerCounts[item] += 1;
  if (isRepeatPurchase(interaction)) statistics.repeatBuyerCounts[item] += 1;
  addToTrends(statistics.purchaseTrends, TRENDS.purchaseHalfLives, item, now - lastPurchase.at);
  statistics.newBuyerTrend[item] += getDecay(now - firstPurchase.at, TRENDS.newBuyerHalfLife);
}

/** Adds every purchase of one shopper, repeats included. */
export function countSales({ salesByPeriod }, events, indexByItemId, now) {
  for (const { itemId, type, at } of events) {
    const item = indexByItemId.get(itemId);
    if (type === 'purchase' && item !== undefined) salesByPeriod[getPeriod(now - at)][item] += 1;
  }
}

/** Adds one shopper's interactions. */
export function countInteractions(statistics, interactions, now) {
  const logHistoryLength = Math.log(interactions.length);
  for (const interaction of interactions) {
    const { item, firstEvent, lastView } = interaction;
    statistics.shopperCounts[item] += 1;
    statistics.logHistoryLengthTotals[item] += logHistoryLength;
    statistics.firstSeenTimes[item] = Math.min(statistics.firstSeenTimes[item], firstEvent.at);
    if (isPurchased(interaction)) countPurchases(statistics, interaction, now);
    if (lastView) {
      addToTrends(statistics.viewTrends, TRENDS.viewHalfLives, item, now - lastView.at);
    }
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
