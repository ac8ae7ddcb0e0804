// Why an item was ranked: the signal, and the item of the history, that added most to its score.
import { maxBy } from 'es-toolkit';
import { FEATURES } from './features/index.js';
import { getPopularity } from './itemStatistics.js';
import { scoreCandidates } from './ranker.js';
import { forEachInRow, transposeMatrix } from './sparseMatrix.js';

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
export function findStrongestEvidence(features, weights, rowCount) {
  const strongestEvidence = new Array(rowCount).fill(null);
  const maxContributions = new Float64Array(rowCount).fill(MIN_CONTRIBUTION);
  for (const [evidence, scale] of Object.entries(EVIDENCE_SCALES)) {
    const isEvidenceFeature = (_, feature) => FEATURES[feature].evidence === evidence;
    const contributions = scoreCandidates(
      features.filter(isEvidenceFeature),
      weights.filter(isEvidenceFeature),
      rowCount,
    );
    for (let row = 0; row < rowCount; row += 1) {
      if (scale * contributions[row] <= maxContributions[row]) continue;
      maxContributions[row] = scale * contributions[row];
      strongestEvidence[row] = evidence;
    }
  }
  return strongestEvidence;
}

/** Returns `findSource(sources, item)`. Row `item` of each graph holds the links that lead to it. */
function createSourceFinder(inboundGraphs) {
  const sourceWeights = new Float64Array(inboundGraphs[0].rowCount);
  return function findSource(sources, item) {
    for (const source of sources)
      sourceWeights[source.item] = source.longWeight + source.shortWeight;
    const strengths = new Map();
    for (const graph of inboundGraphs) {
      forEachInRow(graph, item, (other, value) => {
        if (sourceWeights[other] === 0) return;
        strengths.set(other, (strengths.get(other) ?? 0) + sourceWeights[other] * value);
      });
    }
    for (const source of sources) sourceWeights[source.item] = 0;
    return maxBy([...strengths.keys()], (other) => strengths.get(other));
  };
}

/**
 * Returns `buildReason(profile, item, evidence)`, which gives `{ type, sourceId?, categoryId? }`, or
 * null for an item that only fills the list.
 */
export function createReasonBuilder({
  items,
  statistics,
  coPurchaseGraph,
  basketGraph,
  nameGraph,
}) {
  const findCoOccurrenceSource = createSourceFinder(
    [coPurchaseGraph, basketGraph].map(transposeMatrix),
  );
  const findNameSource = createSourceFinder([nameGraph, transposeMatrix(nameGraph)]);

  return function buildReason(profile, item, evidence) {
    switch (evidence) {
      case 'coOccurrence': {
        const source = findCoOccurrenceSource(profile.sources, item);
        const type = profile.purchasedItems.has(source) ? 'goesWith' : 'viewedWith';
        return { type, sourceId: items[source].id };
      }
      case 'name': {
        const source = findNameSource(profile.sources, item);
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
        return getPopularity(statistics, item) > 0 ? { type: 'popular' } : null;
    }
  };
}
