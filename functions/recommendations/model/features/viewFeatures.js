// Features of an item that the shopper viewed and did not buy. They are 0 for any other item.
import { getDecay } from '../history.js';
import { getPopularity } from '../itemStatistics.js';

const HALF_HOUR_IN_DAYS = 1 / 48;

/** `getValue` receives `{ item, lastAt, count, index }`, where index 0 is the latest item viewed. */
function defineViewFeature(prior, getValue) {
  function computeColumn(context) {
    const { viewsByItem } = context.profile;
    if (viewsByItem.size === 0) return null;
    return context.candidates.map((item) =>
      viewsByItem.has(item) ? getValue(viewsByItem.get(item), context) : 0,
    );
  }
  return { prior, evidence: 'viewed', computeColumn };
}

export const VIEW_FEATURES = [
  defineViewFeature(1.5, () => 1),
  defineViewFeature(1, ({ count }) => Math.log(count)),
  defineViewFeature(-0.5, ({ index }) => Math.log1p(index)),
  defineViewFeature(0, ({ index }) => Number(index === 0)),
  defineViewFeature(1, ({ lastAt }, { profile }) => getDecay(profile.now - lastAt, 2)),
  defineViewFeature(2, ({ lastAt }, { profile }) => getDecay(profile.now - lastAt, 30)),
  defineViewFeature(0.5, ({ lastAt }, { profile }) =>
    getDecay(profile.lastVisitAt - lastAt, HALF_HOUR_IN_DAYS),
  ),
  // For an item already seen, buyers per viewer matter more than popularity does.
  defineViewFeature(0, ({ item }, { model }) => Math.log1p(model.statistics.buyerCounts[item])),
  defineViewFeature(0, ({ item }, { model }) => Math.log1p(model.statistics.shopperCounts[item])),
  defineViewFeature(0, ({ item }, { model }) => Math.log1p(getPopularity(model.statistics, item))),
];
