// Features from the words of item names.
import { sumBy } from 'es-toolkit';
import { getTokenShares } from '../names.js';
import { forEachInRow, getRowLength } from '../sparseMatrix.js';
import { crossWithSales } from './itemFeatures.js';

const AFFINITY_SMOOTHING = 0.5;
const SHARE_SMOOTHING = 0.002;

/** How much of the item's name neighbourhood is already in the shopper's history. */
function computeNameCoverage({ signals, candidates }) {
  const { scores } = signals.nameCoverage;
  return candidates.map((item) => Math.sqrt(scores[item]));
}

/** How much more often the item's words occur in the shopper's history than in everyone's. */
function computeWordAffinity({ model, profile, signals, candidates }) {
  const { itemTokens, tokenShares } = model;
  const { offsets, columns: tokens } = itemTokens;
  const historyCounts = signals.historyTokens.scores;
  const historySize = sumBy(profile.sources, (source) => source.longWeight);
  return candidates.map((item) => {
    let lift = 1;
    for (let entry = offsets[item]; entry < offsets[item + 1]; entry += 1) {
      const token = tokens[entry];
      const expectedCount = historySize * tokenShares[token];
      lift *= (historyCounts[token] + AFFINITY_SMOOTHING) / (expectedCount + AFFINITY_SMOOTHING);
    }
    return Math.log(lift) / Math.sqrt(Math.max(1, getRowLength(itemTokens, item)));
  });
}

/** Whether the item's words sell more than usual, as "christmas" does in November. */
function computeWordTrend({ model, candidates }) {
  const { itemTokens, statistics } = model;
  const recentShares = getTokenShares(itemTokens, statistics.newBuyerTrend);
  const usualShares = getTokenShares(itemTokens, statistics.buyerCounts);
  return candidates.map((item) => {
    let total = 0;
    forEachInRow(itemTokens, item, (token) => {
      total += Math.log(
        (recentShares[token] + SHARE_SMOOTHING) / (usualShares[token] + SHARE_SMOOTHING),
      );
    });
    return total / Math.max(1, getRowLength(itemTokens, item));
  });
}

const WORD_AFFINITY = { prior: 0.1, computeColumn: computeWordAffinity };

export const NAME_FEATURES = [
  { prior: 0.5, evidence: 'name', computeColumn: computeNameCoverage },
  WORD_AFFINITY,
  crossWithSales(WORD_AFFINITY),
  { prior: 0, isShared: true, computeColumn: computeWordTrend },
];
