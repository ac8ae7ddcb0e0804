// The second stage: a linear softmax ranker, fitted by Newton's method.
// An example is `{ features, targets }`: a column for each feature and a target for each candidate.
import { sum, sumBy } from 'es-toolkit';
import { dotProduct, solveLinearSystem } from './linearAlgebra.js';

const MAX_ITERATION_COUNT = 12;
const MIN_STEP_SIZE = 1 / 64;
const RELATIVE_TOLERANCE = 3e-4;

export function scoreCandidates(features, weights) {
  const scores = new Float64Array(features[0].length);
  features.forEach((column, feature) => {
    const weight = weights[feature];
    for (let row = 0; row < scores.length; row += 1) scores[row] += weight * column[row];
  });
  return scores;
}

function computeLogProbabilities(features, weights) {
  const scores = scoreCandidates(features, weights);
  const maxScore = Math.max(...scores);
  const logTotal = maxScore + Math.log(sumBy(scores, (score) => Math.exp(score - maxScore)));
  return new Float32Array(scores).map((score) => score - logTotal);
}

/** Cross-entropy, plus a penalty on the distance from the priors. */
function computeLoss({ examples, priors, regularization }, weights) {
  const crossEntropy = sumBy(
    examples,
    ({ features, targets }) => -dotProduct(targets, computeLogProbabilities(features, weights)),
  );
  const squaredDistance = sum(weights.map((weight, feature) => (weight - priors[feature]) ** 2));
  return crossEntropy + (regularization / 2) * squaredDistance;
}

function addDerivatives({ features, targets }, weights, gradient, hessian) {
  const probabilities = computeLogProbabilities(features, weights).map(Math.exp);
  const targetTotal = sum(targets);
  const means = features.map((column) => dotProduct(column, probabilities));
  const deviations = new Float32Array(targets.length);
  features.forEach((column, feature) => {
    gradient[feature] += targetTotal * means[feature] - dotProduct(column, targets);
    for (let row = 0; row < column.length; row += 1) {
      deviations[row] = probabilities[row] * (column[row] - means[feature]);
    }
    for (let other = 0; other <= feature; other += 1) {
      hessian[feature][other] += targetTotal * dotProduct(deviations, features[other]);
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
