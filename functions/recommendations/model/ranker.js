// A linear softmax ranker, fitted by Newton's method.
// An example is `{ features, targets }`: a column for each feature and a target for each candidate.
import { sum, sumBy } from 'es-toolkit';
import { computeDotProduct, solveLinearSystem } from './linearAlgebra.js';

const MAX_ITERATION_COUNT = 12;
const MIN_STEP_SIZE = 1 / 64;
const RELATIVE_TOLERANCE = 2e-3;

export function scoreCandidates(features, weights) {
  const scores = new Float64Array(features[0].length);
  features.forEach((column, feature) => {
    const weight = weights[feature];
    for (let row = 0; row < scores.length; row += 1) scores[row] += weight * column[row];
  });
  return scores;
}

function computeProbabilities(features, weights) {
  const scores = scoreCandidates(features, weights);
  const probabilities = new Float32Array(scores.length);
  let maxScore = -Infinity;
  for (const score of scores) maxScore = Math.max(maxScore, score);
  let total = 0;
  for (let row = 0; row < scores.length; row += 1) {
    probabilities[row] = Math.exp(scores[row] - maxScore);
    total += probabilities[row];
  }
  for (let row = 0; row < scores.length; row += 1) probabilities[row] /= total;
  return probabilities;
}

function computeCrossEntropy({ features, targets }, weights) {
  const probabilities = computeProbabilities(features, weights);
  let crossEntropy = 0;
  for (let row = 0; row < targets.length; row += 1) {
    if (targets[row] > 0) crossEntropy -= targets[row] * Math.log(probabilities[row]);
  }
  return crossEntropy;
}

/** Cross-entropy, plus a penalty on the distance from the priors. */
function computeLoss({ examples, priors, regularization }, weights) {
  const crossEntropy = sumBy(examples, (example) => computeCrossEntropy(example, weights));
  const squaredDistance = sum(weights.map((weight, feature) => (weight - priors[feature]) ** 2));
  return crossEntropy + (regularization / 2) * squaredDistance;
}

function addDerivatives({ features, targets }, weights, gradient, hessian) {
  const probabilities = computeProbabilities(features, weights);
  const targetTotal = sum(targets);
  const deviations = new Float32Array(targets.length);
  // Many columns are all zero, such as the view features of a shopper with no views.
  const nonZeroFeatures = [];
  features.forEach((column, feature) => {
    if (computeDotProduct(column, column) === 0) return;
    nonZeroFeatures.push(feature);
    const mean = computeDotProduct(column, probabilities);
    gradient[feature] += targetTotal * mean - computeDotProduct(column, targets);
    for (let row = 0; row < column.length; row += 1) {
      deviations[row] = probabilities[row] * (column[row] - mean);
    }
    for (const other of nonZeroFeatures) {
      hessian[feature][other] += targetTotal * computeDotProduct(deviations, features[other]);
      hessian[other][feature] = hessian[feature][other];
    }
  });
}

function computeNewtonStep({ examples, priors, regularization }, weights) {
  const gradient = weights.map((weight, feature) => regularization * (weight - priors[feature]));
  const hessian = weights.map((_, feature) => weights.map(() => 0).with(feature, regularization));
  for (const example of examples) addDerivatives(example, weights, gradient, hessian);
  return solveLinearSystem(hessian, gradient);
}

/** Halves the Newton step until it lowers the loss. Returns `current` if no step does. */
function improveFit(problem, current) {
  const step = computeNewtonStep(problem, current.weights);
  for (let stepSize = 1; stepSize >= MIN_STEP_SIZE; stepSize /= 2) {
    const weights = current.weights.map((weight, feature) => weight - stepSize * step[feature]);
    const loss = computeLoss(problem, weights);
    if (loss < current.loss) return { weights, loss };
  }
  return current;
}

/** `problem` is `{ examples, priors, regularization }`. With no examples it returns the priors. */
export function fitWeights(problem) {
  let fit = { weights: problem.priors, loss: computeLoss(problem, problem.priors) };
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const previousLoss = fit.loss;
    fit = improveFit(problem, fit);
    if (previousLoss - fit.loss <= RELATIVE_TOLERANCE * previousLoss) break;
  }
  return fit.weights;
}
