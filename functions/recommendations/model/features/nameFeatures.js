// Features from the words of item names.
import { sumBy } from 'es-toolkit';
import { getTokenShares } from '../names.js';
import { forEachInRow, getRowLength } from '../sparseMatrix.js';
import { crossWithSales } from './itemFeatures.js';

const AFFINITY_SMOOTHING = 0.5;
const SHARE_SMOOTHING = 0.002;

/** How much of the item's name neighbourhood is already in the shopper's history. */
function bindNameCoverage({ signals }) {
  return (item) => Math.sqrt(signals.nameCoverage.scores[item]);
}

/** How much more often the item's words occur in the shopper's history than in everyone's. */
function bindWordAffinity({ model, profile, signals }) {
  const { itemTokens, tokenShares } = model;
  const historySize = sumBy(profile.sources, (source) => source.longWeight);
  return (item) => {
    let lift = 1;
    forEachInRow(itemTokens, item, (token) => {
      const expectedCount = historySize * tokenShares[token];
      lift *=
        (signals.historyTokens.scores[token] + AFFINITY_SMOOTHING) /
        (expectedCount + AFFINITY_SMOOTHING);
    });
    return Math.log(lift) / Math.sqrt(Math.max(1, getRowLength(itemTokens, item)));
  };
}

/** Whether the item's words sell more than usual, as "christmas" does in November. */
function bindWordTrend({ model }) {
  const { itemTokens, statistics } = model;
  const recentShares = getTokenShares(itemTokens, statistics.newBuyerTrend);
  const usualShares = getTokenShares(itemTokens, statistics.buyerCounts);
  return (item) => {
    let total = 0;
    forEachInRow(itemTokens, item, (token) => {
      total += Math.log(
        (recentShares[token] + SHARE_SMOOTHING) / (usualShares[token] + SHARE_SMOOTHING),
      );
    });
    return total / Math.max(1, getRowLength(itemTokens, item));
  };
}

export const NAME_FEATURES = [
  { prior: 0.5, evidence: 'name', bindFeature: bindNameCoverage },
  { prior: 0.1, bindFeature: bindWordAffinity },
  crossWithSales({ bindFeature: bindWordAffinity }),
  { prior: 0, isShared: true, bindFeature: bindWordTrend },
];
