// A linear softmax ranker, fitted by Newton's method.
// An example is `{ features, targets }`: a column for each feature and a target for each candidate.
// A null column stands for zeros, such as the view features of a shopper with no views.
import { sum, sumBy } from 'es-toolkit';
import { computeDotProduct, solveLinearSystem } from './linearAlgebra.js';
import { sampleEvenly } from './sampling.js';

const MAX_ITERATION_COUNT = 12;
const MAX_HESSIAN_EXAMPLE_COUNT = 400;
const MIN_STEP_SIZE = 1 / 64;
const RELATIVE_TOLERANCE = 2e-3;

export function scoreCandidates(features, weights, rowCount) {
  const scores = new Float64Array(rowCount);
  features.forEach((column, feature) => {
    if (column === null) return;
    const weight = weights[feature];
    for (let row = 0; row < scores.length; row += 1) scores[row] += weight * column[row];
  });
  return scores;
}

function computeProbabilities({ features, targets }, weights) {
  const scores = scoreCandidates(features, weights, targets.length);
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
  const probabilities = computeProbabilities({ features, targets }, weights);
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

function computeGradient({ examples, priors, regularization }, weights) {
  const gradient = weights.map((weight, feature) => regularization * (weight - priors[feature]));
  for (const { features, targets } of examples) {
    const targetTotal = sum(targets);
    const residuals = computeProbabilities({ features, targets }, weights);
    for (let row = 0; row < targets.length; row += 1) {
      residuals[row] = targetTotal * residuals[row] - targets[row];
    }
    features.forEach((column, feature) => {
      if (column !== null) gradient[feature] += computeDotProduct(column, residuals);
    });
  }
  return gradient;
}

function addToHessian(hessian, { features, targets }, weights, exampleWeight) {
  const probabilities = computeProbabilities({ features, targets }, weights);
  const scale = exampleWeight * sum(targets);
  const deviations = new Float32Array(targets.length);
  const nonZeroFeatures = [];
  features.forEach((column, feature) => {
    if (column === null) return;
    nonZeroFeatures.push(feature);
    const mean = computeDotProduct(column, probabilities);
    for (let row = 0; row < column.length; row += 1) {
      deviations[row] = probabilities[row] * (column[row] - mean);
    }
    for (const other of nonZeroFeatures) {
      hessian[feature][other] += scale * computeDotProduct(deviations, features[other]);
      hessian[other][feature] = hessian[feature][other];
    }
  });
}

/** From a sample, since it is the costly part. The gradient is exact, so the optimum is the same. */
function estimateHessian({ examples, regularization }, weights) {
  const hessian = weights.map((_, feature) => weights.map(() => 0).with(feature, regularization));
  const sample = sampleEvenly(examples, MAX_HESSIAN_EXAMPLE_COUNT);
  for (const example of sample)
    addToHessian(hessian, example, weights, examples.length / sample.length);
  return hessian;
}

function computeNewtonStep(problem, weights) {
  return solveLinearSystem(estimateHessian(problem, weights), computeGradient(problem, weights));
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
