// Why an item was ranked: the signal, and the item of the history, that added most to its score.
import { maxBy } from 'es-toolkit';
import { FEATURES } from './features.js';
import { isPurchased } from './history.js';
import { getPopularity } from './itemStatistics.js';
import { getEntry } from './sparseMatrix.js';

// A signal that adds less than this to the score did not put the item in the list.
const MIN_CONTRIBUTION = 0.2;

/** Returns the `evidence` whose features added most for candidate `row`, or null. */
export function findStrongestEvidence(features, weights, row) {
  const contributions = new Map();
  FEATURES.forEach(({ evidence }, feature) => {
    if (!evidence) return;
    const contribution = weights[feature] * features[feature][row];
    contributions.set(evidence, (contributions.get(evidence) ?? 0) + contribution);
  });
  const [strongestEvidence, total] = maxBy([...contributions], ([, contribution]) => contribution);
  return total >= MIN_CONTRIBUTION ? strongestEvidence : null;
}

function findStrongestSource(graph, profile, item) {
  const getInfluence = (source) =>
    (source.longWeight + source.shortWeight) * getEntry(graph, source.item, item);
  return maxBy(profile.sources, getInfluence).item;
}

/** Returns `{ type, sourceId?, categoryId? }`, or null for an item that only fills the list. */
export function buildReason(model, profile, item, evidence) {
  switch (evidence) {
    case 'coPurchaseGraph':
    case 'basketGraph': {
      const source = findStrongestSource(model[evidence], profile, item);
      const type = isPurchased(profile.interactionsByItem.get(source)) ? 'goesWith' : 'viewedWith';
      return { type, sourceId: model.items[source].id };
    }
    case 'nameGraph': {
      const source = findStrongestSource(model.nameGraph, profile, item);
      return { type: 'similarTo', sourceId: model.items[source].id };
    }
    case 'category':
      return { type: 'sameCategory', categoryId: model.items[item].categoryId };
    case 'viewed':
    case 'similarShoppers':
      return { type: evidence };
    default:
      return getPopularity(model.statistics, item) > 0 ? { type: 'popular' } : null;
  }
}
