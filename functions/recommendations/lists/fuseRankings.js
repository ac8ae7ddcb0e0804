// Reciprocal rank fusion.
import { sumBy } from 'es-toolkit';
import { getRankScore } from '../../domain/index.js';

function findStrongestReason(contributions) {
  for (const { getReason } of contributions.toSorted(
    (first, second) => second.score - first.score,
  )) {
    const reason = getReason();
    if (reason) return reason;
  }
  return null;
}

/**
 * `rankings` is `[{ weight, entries }]`. Returns `{ itemId, score, getReason }` for each item, with
 * the reason of the ranking that gave it most.
 */
export function fuseRankings(rankings) {
  const contributionsById = new Map();
  for (const { weight, entries } of rankings) {
    entries.forEach(({ itemId, getReason }, index) => {
      if (!contributionsById.has(itemId)) contributionsById.set(itemId, []);
      contributionsById.get(itemId).push({ score: weight * getRankScore(index), getReason });
    });
  }
  return Array.from(contributionsById, ([itemId, contributions]) => ({
    itemId,
    score: sumBy(contributions, (contribution) => contribution.score),
    getReason: () => findStrongestReason(contributions),
  }));
}
