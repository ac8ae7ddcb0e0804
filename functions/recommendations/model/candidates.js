// The first stage: a few hundred items for one shopper, each with its feature values.
import { range } from 'es-toolkit';
import { CANDIDATES } from './constants.js';
import { createFeatureComputer } from './features/index.js';
import { getPopularity } from './itemStatistics.js';
import { buildProfile, getCategoryShares } from './profile.js';
import { createSignalComputer, SIGNAL_NAMES } from './signals.js';

function groupByCategory(itemIndexes, items) {
  const groups = new Map(items.map(({ categoryId }) => [categoryId, []]));
  for (const item of itemIndexes) groups.get(items[item].categoryId).push(item);
  return groups;
}

function listTopCategories({ items }, { sources }) {
  const categoryShares = getCategoryShares(items, sources, 'shortWeight');
  return [...categoryShares.keys()]
    .sort((first, second) => categoryShares.get(second) - categoryShares.get(first))
    .slice(0, CANDIDATES.categoryCount);
}

/**
 * Returns `selectCandidates({ events, now, categoryIds, isEligible })`. Candidates are items that
 * the shopper has not bought and that pass `isEligible(item)`; `categoryIds` are always covered.
 */
export function createCandidateSelector(model) {
  const computeSignals = createSignalComputer(model);
  const computeFeatures = createFeatureComputer(model);
  const popularity = model.items.map((_, item) => getPopularity(model.statistics, item));
  const trendingItems = range(model.items.length).sort(
    (first, second) => popularity[second] - popularity[first],
  );
  const trendingByCategory = groupByCategory(trendingItems, model.items);

  return function selectCandidates({ events, now, categoryIds = [], isEligible = () => true }) {
    const profile = buildProfile(model, events, now);
    const signals = computeSignals(profile);
    const candidateSet = new Set();

    /** Takes the first `maxCount` eligible `items`, whether or not they are candidates already. */
    function addCandidates(items, maxCount = items.length) {
      let count = 0;
      for (const item of items) {
        if (count === maxCount) return;
        if (!candidateSet.has(item)) {
          if (profile.purchasedItems.has(item) || !isEligible(item)) continue;
          candidateSet.add(item);
        }
        count += 1;
      }
    }

    addCandidates(profile.sources.map((source) => source.item));
    for (const name of SIGNAL_NAMES) addCandidates(signals[name].selectTop(CANDIDATES.perSignal));
    addCandidates(trendingItems, CANDIDATES.trending);
    for (const categoryId of [...categoryIds, ...listTopCategories(model, profile)]) {
      addCandidates(trendingByCategory.get(categoryId) ?? [], CANDIDATES.perCategory);
    }

    const candidates = [...candidateSet];
    return {
      profile,
      candidates,
      features: computeFeatures({ profile, signals, candidates }),
    };
  };
}
