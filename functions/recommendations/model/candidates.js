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

function takeMatches(values, count, isMatch) {
  const matches = [];
  for (const value of values) {
    if (matches.length === count) break;
    if (isMatch(value)) matches.push(value);
  }
  return matches;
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
    const isCandidate = (item) => !profile.purchasedItems.has(item) && isEligible(item);

    const lists = [
      profile.sources.map((source) => source.item),
      ...SIGNAL_NAMES.map((name) => signals[name].selectTop(CANDIDATES.perSignal)),
      takeMatches(trendingItems, CANDIDATES.trending, isCandidate),
      ...[...categoryIds, ...listTopCategories(model, profile)].map((categoryId) =>
        takeMatches(trendingByCategory.get(categoryId) ?? [], CANDIDATES.perCategory, isCandidate),
      ),
    ];
    const listedItems = new Set();
    for (const list of lists) list.forEach((item) => listedItems.add(item));
    const candidates = [...listedItems].filter(isCandidate);
    return {
      profile,
      candidates,
      features: computeFeatures({ profile, signals }, candidates),
    };
  };
}
