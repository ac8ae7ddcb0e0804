// The personal signals: scores over all items that follow from one shopper's history.
import { SIMILAR_SHOPPERS } from './constants.js';
import { ScoreAccumulator } from './ScoreAccumulator.js';
import { getRowLength } from './sparseMatrix.js';

// The latest visit weighs 0.3 or more, so a source below this barely changes a score.
const MIN_SOURCE_WEIGHT = 0.001;

// Each spreads the shopper's history, under one of its two weightings, over an item graph.
const GRAPH_SIGNALS = {
  coPurchaseLong: { graph: 'coPurchaseGraph', weighting: 'longWeight' },
  coPurchaseShort: { graph: 'coPurchaseGraph', weighting: 'shortWeight' },
  basketLong: { graph: 'basketGraph', weighting: 'longWeight' },
  basketShort: { graph: 'basketGraph', weighting: 'shortWeight' },
  nameLong: { graph: 'nameGraph', weighting: 'longWeight' },
  nameCoverage: { graph: 'nameCoverageGraph', weighting: 'longWeight' },
  nameShort: { graph: 'nameGraph', weighting: 'shortWeight' },
};

export const SIGNAL_NAMES = [
  ...Object.keys(GRAPH_SIGNALS),
  'similarShoppersLong',
  'similarShoppersShort',
];

function addGraphSignals(model, sources, signals) {
  for (const [name, { graph, weighting }] of Object.entries(GRAPH_SIGNALS)) {
    for (const source of sources) {
      if (source[weighting] < MIN_SOURCE_WEIGHT) continue;
      signals[name].addRow(model[graph], source.item, source[weighting]);
    }
  }
}

function addSimilarShopperSignals(model, sources, signals, similarities) {
  const { maxShoppersPerItem, neighbourCount, similarityExponent } = SIMILAR_SHOPPERS;
  similarities.clear();
  for (const { item, longWeight } of sources) {
    const rarity = 1 / Math.sqrt(1 + getRowLength(model.itemShoppers, item));
    similarities.addRow(model.itemShoppers, item, longWeight * rarity, maxShoppersPerItem);
  }
  for (const shopper of similarities.selectTop(neighbourCount)) {
    const weight = similarities.scores[shopper] ** similarityExponent;
    signals.similarShoppersLong.addRow(model.shopperItems, shopper, weight);
    signals.similarShoppersShort.addRow(model.recentShopperItems, shopper, weight);
  }
}

/**
 * Returns `computeSignals(profile)`, which gives an accumulator for each of SIGNAL_NAMES, and one
 * for the history's name tokens. Each call overwrites those of the previous one.
 */
export function createSignalComputer(model) {
  const itemCount = model.items.length;
  const similarities = new ScoreAccumulator(model.shopperItems.rowCount);
  const signals = {
    ...Object.fromEntries(SIGNAL_NAMES.map((name) => [name, new ScoreAccumulator(itemCount)])),
    historyTokens: new ScoreAccumulator(model.itemTokens.columnCount),
  };

  return function computeSignals({ sources }) {
    for (const signal of Object.values(signals)) signal.clear();
    for (const { item, longWeight } of sources) {
      signals.historyTokens.addRow(model.itemTokens, item, longWeight);
    }
    addGraphSignals(model, sources, signals);
    addSimilarShopperSignals(model, sources, signals, similarities);
    // The graphs include this shopper, so the items of their own history score each other.
    const sourceItems = sources.map((source) => source.item);
    for (const name of SIGNAL_NAMES) signals[name].resetScores(sourceItems);
    return signals;
  };
}
