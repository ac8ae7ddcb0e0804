// The second stage: two rankers in sequence. One orders all candidates. The other is fitted to
// that order's shortlist alone, because what separates the best few differs from what finds them.
import { range } from 'es-toolkit';
import { SHORTLIST_LENGTH, TRAINING } from './constants.js';
import { FEATURES } from './features/index.js';
import { fitWeights, scoreCandidates } from './ranker.js';

function sortRows(scores, rows = range(scores.length)) {
  return rows.sort((first, second) => scores[second] - scores[first]);
}

function toShortlistExample({ features, targets }, weights) {
  const rows = sortRows(scoreCandidates(features, weights, targets.length)).slice(
    0,
    SHORTLIST_LENGTH,
  );
  const selectRows = (column) => column && new Float32Array(rows.map((row) => column[row]));
  return { features: features.map(selectRows), targets: selectRows(targets) };
}

export function fitCascade(examples) {
  const { regularization } = TRAINING;
  const weights = fitWeights({
    examples,
    priors: FEATURES.map((feature) => feature.prior),
    regularization,
  });
  const shortlistExamples = examples
    .map((example) => toShortlistExample(example, weights))
    .filter(({ targets }) => targets.some(Boolean));
  return {
    weights,
    shortlistWeights: fitWeights({ examples: shortlistExamples, priors: weights, regularization }),
  };
}

/** Returns the candidates' row indexes, best first. */
export function rankCandidates(features, { weights, shortlistWeights }, rowCount) {
  const rows = sortRows(scoreCandidates(features, weights, rowCount));
  const shortlistScores = scoreCandidates(features, shortlistWeights, rowCount);
  const shortlist = sortRows(shortlistScores, rows.slice(0, SHORTLIST_LENGTH));
  return [...shortlist, ...rows.slice(SHORTLIST_LENGTH)];
}
