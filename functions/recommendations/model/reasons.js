// Why an item was ranked: the signal, and the item of the history, that added most to its score.
import { maxBy } from 'es-toolkit';
import { FEATURES } from './features/index.js';
import { getPopularity } from './itemStatistics.js';
import { scoreCandidates } from './ranker.js';
import { getEntry } from './sparseMatrix.js';

// Evidence that adds less than this to the score did not put the item in the list.
const MIN_CONTRIBUTION = 0.2;

// Similar shoppers name nothing that the shopper recognises, so they must be far the strongest.
const EVIDENCE_SCALES = {
  viewed: 1,
  coOccurrence: 1,
  name: 1,
  category: 1,
  similarShoppers: 1 / 3,
};

/** Returns, for each candidate, the evidence whose features added most to its score, or null. */
export function findStrongestEvidence(features, weights) {
  const rowCount = features[0].length;
  const strongestEvidence = new Array(rowCount).fill(null);
  const maxContributions = new Float64Array(rowCount).fill(MIN_CONTRIBUTION);
  for (const [evidence, scale] of Object.entries(EVIDENCE_SCALES)) {
    const isEvidenceFeature = (_, feature) => FEATURES[feature].evidence === evidence;
    const contributions = scoreCandidates(
      features.filter(isEvidenceFeature),
      weights.filter(isEvidenceFeature),
    );
    for (let row = 0; row < rowCount; row += 1) {
      if (scale * contributions[row] <= maxContributions[row]) continue;
      maxContributions[row] = scale * contributions[row];
      strongestEvidence[row] = evidence;
    }
  }
  return strongestEvidence;
}

function findStrongestSource({ sources }, getLinkStrength) {
  return maxBy(
    sources,
    ({ item, longWeight, shortWeight }) => (longWeight + shortWeight) * getLinkStrength(item),
  ).item;
}

/** Returns `{ type, sourceId?, categoryId? }`, or null for an item that only fills the list. */
export function buildReason(model, profile, item, evidence) {
  const { items, coPurchaseGraph, basketGraph, nameGraph } = model;
  switch (evidence) {
    case 'coOccurrence': {
      const source = findStrongestSource(
        profile,
        (other) => getEntry(coPurchaseGraph, other, item) + getEntry(basketGraph, other, item),
      );
      const type = profile.purchasedItems.has(source) ? 'goesWith' : 'viewedWith';
      return { type, sourceId: items[source].id };
    }
    case 'name': {
      const source = findStrongestSource(
        profile,
        (other) => getEntry(nameGraph, other, item) || getEntry(nameGraph, item, other),
      );
      // Across categories a shared word is usually chance: "set of two" and "two-person tent".
      const isSameCategory = items[source].categoryId === items[item].categoryId;
      return isSameCategory ? { type: 'similarTo', sourceId: items[source].id } : null;
    }
    case 'category':
      return { type: 'sameCategory', categoryId: items[item].categoryId };
    case 'viewed':
    case 'similarShoppers':
      return { type: evidence };
    default:
      return getPopularity(model.statistics, item) > 0 ? { type: 'popular' } : null;
  }
}
