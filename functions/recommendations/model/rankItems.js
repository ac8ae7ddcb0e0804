// Ranks items for one shopper with a trained model.
import { createCandidateSelector } from './candidates.js';
import { rankCandidates } from './cascade.js';
import { createReasonBuilder, findStrongestEvidence } from './reasons.js';

/**
 * Returns `rankItems({ events, now, categoryIds?, isEligible? })`, which lists items that the
 * shopper has not bought, best first, as `{ itemId, categoryId, isPersonal, getReason }`.
 */
export function createItemRanker(model) {
  const selectCandidates = createCandidateSelector(model);
  const buildReason = createReasonBuilder(model);

  return function rankItems(request) {
    const { profile, candidates, features } = selectCandidates(request);
    const evidence = findStrongestEvidence(features, model.cascade.weights, candidates.length);
    return rankCandidates(features, model.cascade, candidates.length).map((row) => {
      const item = candidates[row];
      return {
        itemId: model.items[item].id,
        categoryId: model.items[item].categoryId,
        isPersonal: evidence[row] !== null,
        // Deferred, because it searches the history and most candidates are never shown.
        getReason: () => buildReason(profile, item, evidence[row]),
      };
    });
  };
}
