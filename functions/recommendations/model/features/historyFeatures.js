// Features that compare an item with the shopper's own categories, prices and visits.
import { sumBy } from 'es-toolkit';
import { getPeriod } from '../itemStatistics.js';
import { getCategoryShares } from '../profile.js';
import { crossWithSales } from './itemFeatures.js';

const EXPOSURE_SMOOTHING = 0.1;

function defineCategoryFeature(weighting) {
  function computeColumn({ model: { items }, profile, candidates }) {
    const shares = getCategoryShares(items, profile.sources, weighting);
    if (shares.size === 0) return null;
    return candidates.map((item) => Math.sqrt(shares.get(items[item].categoryId) ?? 0));
  }
  return { prior: 0.5, evidence: 'category', computeColumn };
}

/** The distance from the shopper's usual price, on a logarithmic scale. */
function computePriceGap({ model: { items }, profile, candidates }) {
  const pricedSources = profile.sources.filter(({ item }) => items[item].price > 0);
  if (pricedSources.length === 0) return null;
  const meanLogPrice =
    sumBy(pricedSources, ({ item, longWeight }) => longWeight * Math.log(items[item].price)) /
    sumBy(pricedSources, ({ longWeight }) => longWeight);
  return candidates.map((item) =>
    items[item].price > 0 ? Math.abs(Math.log(items[item].price) - meanLogPrice) : 0,
  );
}

/**
 * How often an average shopper would have bought the item by shopping when this one did.
 * A high value means that they had many chances and passed it over.
 */
function computeExposure({ model, profile, candidates }) {
  const purchaseCounts = new Map();
  for (const { at } of profile.purchases) {
    const period = getPeriod(model.builtAt - at);
    purchaseCounts.set(period, (purchaseCounts.get(period) ?? 0) + 1);
  }
  const periods = [...purchaseCounts].map(([period, purchaseCount]) => ({
    sales: model.statistics.salesByPeriod[period],
    share: purchaseCount / Math.max(1, model.periodSalesTotals[period]),
  }));
  return candidates.map((item) => {
    let exposure = EXPOSURE_SMOOTHING;
    for (const { sales, share } of periods) exposure += share * sales[item];
    return Math.log(exposure);
  });
}

const CATEGORY_LONG = defineCategoryFeature('longWeight');

export const HISTORY_FEATURES = [
  CATEGORY_LONG,
  defineCategoryFeature('shortWeight'),
  crossWithSales(CATEGORY_LONG),
  { prior: -0.2, computeColumn: computePriceGap },
  { prior: 0, computeColumn: computeExposure },
];
