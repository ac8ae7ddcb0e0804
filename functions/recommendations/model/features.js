// The ranker's inputs. `bind({ model, profile, signals })` returns a function from item to value.
// `prior` is the weight before any training, and `evidence` groups features for the reasons.
import { TRENDS } from './constants.js';
import { getDecay } from './history.js';

/** The logarithm of a signal's lift over its mean. */
function defineSignalFeature(name, evidence, prior) {
  function bind({ signals }) {
    const { scores, total } = signals[name];
    const inverseMean = total > 0 ? (scores.length / total) * (TRENDS.lift ?? 1) : 0;
    return (item) => Math.log1p(scores[item] * inverseMean);
  }
  return { name, evidence, prior, bind };
}

function defineCountFeature(name, prior, selectCounts, smoothing = 0.3) {
  function bind({ model }) {
    const counts = selectCounts(model.statistics);
    const s = smoothing * (TRENDS.smooth ?? 1);
    return (item) => Math.log(s + counts[item]);
  }
  return { name, prior, bind };
}

function defineViewFeature(name, prior, getValue) {
  function bind({ profile }) {
    return (item) => {
      const viewTimes = profile.interactionsByItem.get(item)?.viewTimes;
      return viewTimes
        ? getValue(
            profile.now - viewTimes.at(-1),
            viewTimes.length,
            profile.lastAt - viewTimes.at(-1),
          )
        : 0;
    };
  }
  return { name, evidence: 'viewed', prior, bind };
}

function bindCategoryShare({ model, profile }) {
  return (item) => Math.sqrt(profile.categoryShares.get(model.items[item].categoryId) ?? 0);
}

function bindPriceGap({ model, profile }) {
  return (item) => {
    const { price } = model.items[item];
    return price > 0 && profile.meanLogPrice !== null
      ? Math.abs(Math.log(price) - profile.meanLogPrice)
      : 0;
  };
}

function bindNovelty({ model, profile }) {
  const { firstSeenTimes, shopperCounts } = model.statistics;
  return (item) => (shopperCounts[item] > 0 ? getDecay(profile.now - firstSeenTimes[item], 14) : 0);
}

function bindArrivalSinceLastVisit({ model, profile }) {
  const { firstSeenTimes, shopperCounts } = model.statistics;
  return (item) => Number(shopperCounts[item] > 0 && firstSeenTimes[item] > profile.lastAt);
}

export const FEATURES = [
  defineSignalFeature('coPurchaseLong', 'coPurchaseGraph', 0.4),
  defineSignalFeature('coPurchaseShort', 'coPurchaseGraph', 0.2),
  defineSignalFeature('basketLong', 'basketGraph', 0.2),
  defineSignalFeature('basketShort', 'basketGraph', 0.1),
  defineSignalFeature('nameLong', 'nameGraph', 0.2),
  defineSignalFeature('nameShort', 'nameGraph', 0.1),
  defineSignalFeature('similarShoppers', 'similarShoppers', 0.2),
  ...TRENDS.purchaseHalfLives.map((halfLife, index) =>
    defineCountFeature(
      `purchaseTrend${halfLife}`,
      0.2,
      ({ purchaseTrends }) => purchaseTrends[index],
    ),
  ),
  ...TRENDS.viewHalfLives.map((halfLife, index) =>
    defineCountFeature(`viewTrend${halfLife}`, 0, ({ viewTrends }) => viewTrends[index]),
  ),
  defineCountFeature('buyerCount', 0, ({ buyerCounts }) => buyerCounts),
  defineCountFeature('repeatBuyerCount', 0, ({ repeatBuyerCounts }) => repeatBuyerCounts, 1),
  defineCountFeature('newBuyerTrend', 0, ({ newBuyerTrend }) => newBuyerTrend),
  defineCountFeature('lightBuyerTrend', 0, ({ lightBuyerTrend }) => lightBuyerTrend, 0.1),
  defineViewFeature('viewedLately', 1, (ageMs) => getDecay(ageMs, 2)),
  defineViewFeature('viewed', 1, (ageMs) => getDecay(ageMs, 30)),
  defineViewFeature('viewCount', 0.5, (ageMs, viewCount) => Math.log1p(viewCount)),
  defineViewFeature('viewedLast', 0.5, (ageMs, viewCount, gap) => getDecay(gap, 0.02)),
  { name: 'categoryShare', evidence: 'category', prior: 1, bind: bindCategoryShare },
  { name: 'priceGap', prior: -0.2, bind: bindPriceGap },
  { name: 'novelty', prior: 0, bind: bindNovelty },
  { name: 'arrivalSinceLastVisit', prior: 0, bind: bindArrivalSinceLastVisit },
];
