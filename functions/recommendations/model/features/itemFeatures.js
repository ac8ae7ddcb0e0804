// Features of an item alone: its trends, its age and who buys it.
import { sum } from 'es-toolkit';
import { TRENDS } from '../constants.js';
import { getDecay } from '../history.js';

const COUNT_SMOOTHING = 0.3;
const MEAN_SMOOTHING = 3;
const CROSS_SCALE = 0.25;
const NOVELTY_HALF_LIFE = 14;

function defineCountFeature(prior, selectCounts) {
  function computeColumn({ model, candidates }) {
    const counts = selectCounts(model.statistics);
    return candidates.map((item) => Math.log(COUNT_SMOOTHING + counts[item]));
  }
  return { prior, isShared: true, computeColumn };
}

function computeSalesScale({ model, candidates }) {
  const { buyerCounts } = model.statistics;
  return candidates.map((item) => CROSS_SCALE * Math.log(Math.max(1, buyerCounts[item])));
}

const SALES_SCALE = { isShared: true, computeColumn: computeSalesScale };

/** The product of two features, which supports the evidence of the first. */
export function crossFeatures(feature, factor) {
  function computeColumn({ getColumn }) {
    const factors = getColumn(factor);
    return getColumn(feature)?.map((value, row) => value * factors[row]) ?? null;
  }
  const isShared = feature.isShared && factor.isShared;
  return { prior: 0, evidence: feature.evidence, isShared, computeColumn };
}

/** A feature times the item's log buyer count, so that it can weigh differently for best sellers. */
export function crossWithSales(feature) {
  return crossFeatures(feature, SALES_SCALE);
}

function computeNovelty({ model, candidates }) {
  const { firstSeenTimes, shopperCounts } = model.statistics;
  return candidates.map((item) =>
    shopperCounts[item] > 0 ? getDecay(model.builtAt - firstSeenTimes[item], NOVELTY_HALF_LIFE) : 0,
  );
}

/** Positive for an item that mostly heavy shoppers choose. */
function computeShopperActivity({ model, candidates }) {
  const { logHistoryLengthTotals, shopperCounts } = model.statistics;
  const overallMean = sum(logHistoryLengthTotals) / Math.max(1, sum(shopperCounts));
  return candidates.map(
    (item) =>
      (logHistoryLengthTotals[item] - overallMean * shopperCounts[item]) /
      (shopperCounts[item] + MEAN_SMOOTHING),
  );
}

const BUYER_COUNT = defineCountFeature(0, ({ buyerCounts }) => buyerCounts);
const PURCHASE_TRENDS = TRENDS.purchaseHalfLives.map((_, index) =>
  defineCountFeature(0.2, ({ purchaseTrends }) => purchaseTrends[index]),
);

export const ITEM_FEATURES = [
  ...PURCHASE_TRENDS,
  ...TRENDS.viewHalfLives.map((_, index) =>
    defineCountFeature(0, ({ viewTrends }) => viewTrends[index]),
  ),
  BUYER_COUNT,
  defineCountFeature(0, ({ newBuyerTrend }) => newBuyerTrend),
  crossWithSales(BUYER_COUNT),
  crossWithSales(PURCHASE_TRENDS.at(-1)),
  { prior: 0, isShared: true, computeColumn: computeNovelty },
  { prior: 0, isShared: true, computeColumn: computeShopperActivity },
];
