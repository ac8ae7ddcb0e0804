// Features from the personal signals, each as the logarithm of its lift over the mean.
import { crossFeatures, crossWithSales } from './itemFeatures.js';

const LIFT_SCALE = 2;

function defineSignalFeature(signalName, evidence, prior) {
  function computeColumn({ signals, candidates }) {
    const { scores } = signals[signalName];
    const total = signals[signalName].getTotal();
    if (total === 0) return null;
    const scale = (LIFT_SCALE * scores.length) / total;
    return candidates.map((item) => Math.log1p(scores[item] * scale));
  }
  return { evidence, prior, computeColumn };
}

function computeIsNewSinceLastVisit({ model, profile, candidates }) {
  const { firstSeenTimes, shopperCounts } = model.statistics;
  return candidates.map((item) =>
    Number(shopperCounts[item] > 0 && firstSeenTimes[item] > profile.lastVisitAt),
  );
}

const CO_PURCHASE_LONG = defineSignalFeature('coPurchaseLong', 'coOccurrence', 0.3);
const BASKET_LONG = defineSignalFeature('basketLong', 'coOccurrence', 0.2);
const NAME_LONG = defineSignalFeature('nameLong', 'name', 0.1);
const SIMILAR_SHOPPERS_LONG = defineSignalFeature('similarShoppersLong', 'similarShoppers', 0.15);
const IS_NEW_SINCE_LAST_VISIT = { prior: 0, computeColumn: computeIsNewSinceLastVisit };

export const SIGNAL_FEATURES = [
  CO_PURCHASE_LONG,
  defineSignalFeature('coPurchaseShort', 'coOccurrence', 0.1),
  BASKET_LONG,
  defineSignalFeature('basketShort', 'coOccurrence', 0.1),
  NAME_LONG,
  defineSignalFeature('nameShort', 'name', 0.05),
  SIMILAR_SHOPPERS_LONG,
  defineSignalFeature('similarShoppersShort', 'similarShoppers', 0.15),
  crossWithSales(SIMILAR_SHOPPERS_LONG),
  // A signal says more about an item that the shopper has not yet had the chance to buy.
  crossFeatures(CO_PURCHASE_LONG, IS_NEW_SINCE_LAST_VISIT),
  crossFeatures(BASKET_LONG, IS_NEW_SINCE_LAST_VISIT),
  crossFeatures(NAME_LONG, IS_NEW_SINCE_LAST_VISIT),
  IS_NEW_SINCE_LAST_VISIT,
];
