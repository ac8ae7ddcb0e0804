// Features of an item alone: its trends, its age and who buys it.
import { sum } from 'es-toolkit';
import { TRENDS } from '../constants.js';
import { getDecay } from '../history.js';

const COUNT_SMOOTHING = 0.3;
const MEAN_SMOOTHING = 3;
const CROSS_SCALE = 0.25;
const NOVELTY_HALF_LIFE = 14;

function defineCountFeature(prior, selectCounts) {
  function bindFeature({ model }) {
    const counts = selectCounts(model.statistics);
    return (item) => Math.log(COUNT_SMOOTHING + counts[item]);
  }
  return { prior, isShared: true, bindFeature };
}

/** A feature times the item's log buyer count, so that it can weigh differently for best sellers. */
export function crossWithSales({ bindFeature, evidence, isShared }) {
  function bindProduct(context) {
    const getValue = bindFeature(context);
    const { buyerCounts } = context.model.statistics;
    return (item) => CROSS_SCALE * getValue(item) * Math.log(Math.max(1, buyerCounts[item]));
  }
  return { prior: 0, evidence, isShared, bindFeature: bindProduct };
}

function bindNovelty({ model }) {
  const { firstSeenTimes, shopperCounts } = model.statistics;
  return (item) =>
    shopperCounts[item] > 0 ? getDecay(model.builtAt - firstSeenTimes[item], NOVELTY_HALF_LIFE) : 0;
}

/** Positive for an item that mostly heavy shoppers choose. */
function bindShopperActivity({ model }) {
  const { logHistoryLengthTotals, shopperCounts } = model.statistics;
  const overallMean = sum(logHistoryLengthTotals) / Math.max(1, sum(shopperCounts));
  return (item) =>
    (logHistoryLengthTotals[item] - overallMean * shopperCounts[item]) /
    (shopperCounts[item] + MEAN_SMOOTHING);
}

export const ITEM_FEATURES = [
  ...TRENDS.purchaseHalfLives.map((_, index) =>
    defineCountFeature(0.2, ({ purchaseTrends }) => purchaseTrends[index]),
  ),
  ...TRENDS.viewHalfLives.map((_, index) =>
    defineCountFeature(0, ({ viewTrends }) => viewTrends[index]),
  ),
  defineCountFeature(0, ({ buyerCounts }) => buyerCounts),
  defineCountFeature(0, ({ newBuyerTrend }) => newBuyerTrend),
  crossWithSales(defineCountFeature(0, ({ buyerCounts }) => buyerCounts)),
  crossWithSales(defineCountFeature(0, ({ purchaseTrends }) => purchaseTrends.at(-1))),
  { prior: 0, isShared: true, bindFeature: bindNovelty },
  { prior: 0, isShared: true, bindFeature: bindShopperActivity },
];
