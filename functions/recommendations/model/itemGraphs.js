// Item-to-item graphs: each row holds an item's nearest neighbours.
import { ScoreAccumulator } from './ScoreAccumulator.js';
import {
  createMatrixBuilder,
  forEachInRow,
  getRowLength,
  mapMatrix,
  sumColumns,
  transposeMatrix,
} from './sparseMatrix.js';

/** The product of an item-by-group and a group-by-item matrix, pruned and without its diagonal. */
export function buildNeighbourGraph(itemGroups, groupItems, { neighbourCount, maxGroupSize }) {
  const itemCount = itemGroups.rowCount;
  const builder = createMatrixBuilder();
  const accumulator = new ScoreAccumulator(itemCount);
  for (let item = 0; item < itemCount; item += 1) {
    accumulator.clear();
    forEachInRow(itemGroups, item, (group, weight) =>
      accumulator.addRow(groupItems, group, weight, maxGroupSize),
    );
    for (const neighbour of accumulator.selectTop(neighbourCount + 1)) {
      if (neighbour !== item) builder.addEntry(neighbour, accumulator.scores[neighbour]);
    }
    builder.endRow();
  }
  return builder.build(itemCount);
}

/**
 * RP3beta: the probability of a walk from an item through a group (a shopper or a basket) to
 * another item, discounted by that item's popularity. `groupItems` holds time-decayed weights.
 */
export function buildCoOccurrenceGraph(groupItems, settings) {
  const popularity = sumColumns(groupItems);
  const sourceScales = popularity.map((total) => (total + 1) ** -settings.sourceExponent);
  const targetScales = popularity.map((total) => (total + 1) ** -settings.targetExponent);
  // Each step takes the root, so a pair weighs the geometric mean of its two weights.
  const firstSteps = mapMatrix(
    groupItems,
    (weight, _, item) => Math.sqrt(weight) * sourceScales[item],
  );
  const secondSteps = mapMatrix(
    groupItems,
    (weight, group, item) =>
      (Math.sqrt(weight) * targetScales[item]) / getRowLength(groupItems, group),
  );
  return buildNeighbourGraph(transposeMatrix(firstSteps), secondSteps, settings);
}
