// Reciprocal rank fusion. `rankings` is `[{ weight, entries }]`.
import { getRankScore } from '../../domain/index.js';

/** Returns a Map from each item id to its score. */
export function fuseRankings(rankings) {
  const scoresById = new Map();
  for (const { weight, entries } of rankings) {
    entries.forEach(({ itemId }, index) => {
      scoresById.set(itemId, (scoresById.get(itemId) ?? 0) + weight * getRankScore(index));
    });
  }
  return scoresById;
}

/** The reason of the ranking that gave `itemId` most, among those that have one. */
export function findStrongestReason(rankings, itemId) {
  const contributions = [];
  for (const { weight, entries } of rankings) {
    const index = entries.findIndex((entry) => entry.itemId === itemId);
    if (index !== -1)
      contributions.push({ score: weight * getRankScore(index), entry: entries[index] });
  }
  contributions.sort((first, second) => second.score - first.score);
  for (const { entry } of contributions) {
    const reason = entry.getReason();
    if (reason) return reason;
  }
  return null;
}
