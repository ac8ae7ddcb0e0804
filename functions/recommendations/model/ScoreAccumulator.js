// A reusable sparse vector of positive scores. Its cost follows the entries in use, not its size.

/** Quickselect: moves the `count` indexes with the highest scores to the front, in any order. */
function partitionByScore(indexes, scores, count) {
  let low = 0;
  let high = indexes.length - 1;
  while (low < high) {
    const pivot = scores[indexes[count]];
    let left = low;
    let right = high;
    while (left <= right) {
      while (scores[indexes[left]] > pivot) left += 1;
      while (scores[indexes[right]] < pivot) right -= 1;
      if (left > right) break;
      const leftIndex = indexes[left];
      indexes[left] = indexes[right];
      indexes[right] = leftIndex;
      left += 1;
      right -= 1;
    }
    if (right < count) low = left;
    if (count < left) high = right;
  }
}

export class ScoreAccumulator {
  constructor(size) {
    this.scores = new Float64Array(size);
    this.usedIndexes = new Int32Array(size);
    this.usedCount = 0;
  }

  /** Adds `weight` times the first `maxLength` entries of a sparse matrix row. */
  addRow({ offsets, columns, values }, row, weight, maxLength = columns.length) {
    const { scores, usedIndexes } = this;
    let { usedCount } = this;
    const end = Math.min(offsets[row + 1], offsets[row] + maxLength);
    for (let entry = offsets[row]; entry < end; entry += 1) {
      const index = columns[entry];
      const increment = weight * values[entry];
      if (scores[index] === 0 && increment > 0) {
        usedIndexes[usedCount] = index;
        usedCount += 1;
      }
      scores[index] += increment;
    }
    this.usedCount = usedCount;
  }

  removeScores(indexes) {
    const { scores, usedIndexes, usedCount } = this;
    for (const index of indexes) scores[index] = 0;
    this.usedCount = 0;
    for (let used = 0; used < usedCount; used += 1) {
      if (scores[usedIndexes[used]] === 0) continue;
      usedIndexes[this.usedCount] = usedIndexes[used];
      this.usedCount += 1;
    }
  }

  getTotal() {
    let total = 0;
    for (let used = 0; used < this.usedCount; used += 1)
      total += this.scores[this.usedIndexes[used]];
    return total;
  }

  /** Returns the indexes of the `count` highest scores, in no particular order. */
  selectTop(count) {
    const indexes = this.usedIndexes.subarray(0, this.usedCount);
    if (indexes.length > count) partitionByScore(indexes, this.scores, count);
    return indexes.slice(0, count);
  }

  clear() {
    for (let used = 0; used < this.usedCount; used += 1) this.scores[this.usedIndexes[used]] = 0;
    this.usedCount = 0;
  }
}
