// The first stage: a few hundred items for one shopper, each with its feature values.
import { range } from 'es-toolkit';
import { CANDIDATES } from './constants.js';
import { FEATURES } from './features.js';
import { isPurchased } from './history.js';
import { getPopularity } from './itemStatistics.js';
import { buildProfile } from './profile.js';
import { createSignalComputer } from './signals.js';

function groupByCategory(itemIndexes, items) {
  const groups = new Map(items.map(({ categoryId }) => [categoryId, []]));
  for (const item of itemIndexes) groups.get(items[item].categoryId).push(item);
  return groups;
}

function listTopCategories({ categoryShares }) {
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

/** Returns one column of values for each feature. */
function computeFeatures(shopper, candidates) {
  const values = new Float32Array(FEATURES.length * candidates.length);
  return FEATURES.map((feature, featureIndex) => {
    const getValue = feature.bind(shopper);
    const start = featureIndex * candidates.length;
    const column = values.subarray(start, start + candidates.length);
    for (let row = 0; row < candidates.length; row += 1) column[row] = getValue(candidates[row]);
    return column;
  });
}

/**
 * Returns `selectCandidates({ events, now, categoryIds, isEligible })`. Candidates are items that
 * the shopper has not bought and that pass `isEligible(item)`; `categoryIds` are always covered.
 */
export function createCandidateSelector(model) {
  const computeSignals = createSignalComputer(model);
  const demand = model.items.map((_, item) => getPopularity(model.statistics, item));
  const trendingItems = range(model.items.length).sort(
    (first, second) => demand[second] - demand[first],
  );
  const trendingByCategory = groupByCategory(trendingItems, model.items);

  return function selectCandidates({ events, now, categoryIds = [], isEligible = () => true }) {
    const profile = buildProfile(model, events, now);
    const signals = computeSignals(profile.sources);
    const isCandidate = (item) =>
      !isPurchased(profile.interactionsByItem.get(item)) && isEligible(item);
    for (const signal of Object.values(signals))
      for (const [item, interaction] of profile.interactionsByItem)
        if (isPurchased(interaction)) {
          if (CANDIDATES.subtract ?? 1) signal.total -= signal.scores[item];
          signal.scores[item] = 0;
        }

    const lists = [
      profile.sources.map((source) => source.item),
      ...Object.values(signals).map((signal) => signal.selectTop(CANDIDATES.perSignal)),
      takeMatches(trendingItems, CANDIDATES.trending, isCandidate),
      ...[...categoryIds, ...listTopCategories(profile)].map((categoryId) =>
        takeMatches(trendingByCategory.get(categoryId) ?? [], CANDIDATES.perCategory, isCandidate),
      ),
    ];
    const listedItems = new Set();
    for (const list of lists) list.forEach((item) => listedItems.add(item));
    const candidates = [...listedItems].filter(isCandidate);
    return {
      profile,
      candidates,
      features: computeFeatures({ model, profile, signals }, candidates),
    };
  };
}
