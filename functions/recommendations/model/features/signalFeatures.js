// Features from the personal signals, each as the logarithm of its lift over the mean.
import { crossWithSales } from './itemFeatures.js';

const LIFT_SCALE = 2;

function bindLogLift(signal) {
  const { scores } = signal;
  const total = signal.getTotal();
  const scale = total > 0 ? (LIFT_SCALE * scores.length) / total : 0;
  return (item) => Math.log1p(scores[item] * scale);
}

function bindIsNewSinceLastVisit({ model, profile }) {
  const { firstSeenTimes, shopperCounts } = model.statistics;
  return (item) => Number(shopperCounts[item] > 0 && firstSeenTimes[item] > profile.lastVisitAt);
}

function defineSignalFeature(signalName, evidence, prior) {
  return { evidence, prior, bindFeature: ({ signals }) => bindLogLift(signals[signalName]) };
}

/** A signal says more about an item that the shopper has not yet had the chance to buy. */
function defineNewItemFeature(signalName, evidence) {
  function bindFeature(context) {
    const getLogLift = bindLogLift(context.signals[signalName]);
    const isNew = bindIsNewSinceLastVisit(context);
    return (item) => (isNew(item) ? getLogLift(item) : 0);
  }
  return { evidence, prior: 0, bindFeature };
}

export const SIGNAL_FEATURES = [
  defineSignalFeature('coPurchaseLong', 'coOccurrence', 0.3),
  defineSignalFeature('coPurchaseShort', 'coOccurrence', 0.1),
  defineSignalFeature('basketLong', 'coOccurrence', 0.2),
  defineSignalFeature('basketShort', 'coOccurrence', 0.1),
  defineSignalFeature('nameLong', 'name', 0.1),
  defineSignalFeature('nameShort', 'name', 0.05),
  defineSignalFeature('similarShoppersLong', 'similarShoppers', 0.15),
  defineSignalFeature('similarShoppersShort', 'similarShoppers', 0.15),
  crossWithSales(defineSignalFeature('similarShoppersLong', 'similarShoppers', 0)),
  defineNewItemFeature('coPurchaseLong', 'coOccurrence'),
  defineNewItemFeature('basketLong', 'coOccurrence'),
  defineNewItemFeature('nameLong', 'name'),
  { prior: 0, bindFeature: bindIsNewSinceLastVisit },
];
