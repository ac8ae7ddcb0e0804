// Reciprocal rank fusion.
import { getRankScore } from '../../domain/index.js';

/**
 * `rankings` is `[{ weight, entries }]`. Returns `{ itemId, score, getReason }` for each item, with
 * the reason of the ranking that gave it most.
 */
export function fuseRankings(rankings) {
  const fusedById = new Map();
  for (const { weight, entries } of rankings) {
    entries.forEach(({ itemId, getReason }, index) => {
      const contribution = weight * getRankScore(index);
      const fused = fusedById.get(itemId) ?? { itemId, score: 0, maxContribution: 0, getReason };
      fused.score += contribution;
      if (contribution > fused.maxContribution) {
        fused.maxContribution = contribution;
        fused.getReason = getReason;
      }
      fusedById.set(itemId, fused);
    });
  }
  return [...fusedById.values()];
}
