// A reusable sparse vector of scores. Its cost follows the entries in use, not its size.

export class ScoreAccumulator {
  constructor(size) {
    this.scores = new Float64Array(size);
    this.usedFlags = new Uint8Array(size);
    // addRow writes one element past the last index in use.
    this.usedIndexes = new Int32Array(size + 1);
    this.usedCount = 0;
  }

  /** Adds `weight` times the first `maxLength` entries of a sparse matrix row. */
  addRow({ offsets, columns, values }, row, weight, maxLength = columns.length) {
    const { scores, usedFlags, usedIndexes } = this;
    let { usedCount } = this;
    const end = Math.min(offsets[row + 1], offsets[row] + maxLength);
    for (let entry = offsets[row]; entry < end; entry += 1) {
      const index = columns[entry];
      scores[index] += weight * values[entry];
      // Appends `index` only if it is new. An `if` here is mispredicted, and triples the time.
      usedIndexes[usedCount] = index;
      usedCount += 1 - usedFlags[index];
      usedFlags[index] = 1;
    }
    this.usedCount = usedCount;
  }

  resetScores(indexes) {
    for (const index of indexes) this.scores[index] = 0;
  }

  getTotal() {
    const { scores, usedIndexes, usedCount } = this;
    let total = 0;
    for (let used = 0; used < usedCount; used += 1) total += scores[usedIndexes[used]];
    return total;
  }

  /** Returns the indexes of the `count` highest positive scores, highest first. */
  selectTop(count) {
    const { scores, usedIndexes, usedCount } = this;
    const topIndexes = [];
    let minScore = 0;
    for (let used = 0; used < usedCount; used += 1) {
      const score = scores[usedIndexes[used]];
      if (score <= minScore) continue;
      // An insertion sort. Once the list is full, it overwrites the lowest.
      let position = Math.min(topIndexes.length, count - 1);
      for (; position > 0 && scores[topIndexes[position - 1]] < score; position -= 1) {
        topIndexes[position] = topIndexes[position - 1];
      }
      topIndexes[position] = usedIndexes[used];
      if (topIndexes.length === count) minScore = scores[topIndexes[count - 1]];
    }
    return topIndexes;
  }

  clear() {
    const { scores, usedFlags, usedIndexes, usedCount } = this;
    for (let used = 0; used < usedCount; used += 1) {
      scores[usedIndexes[used]] = 0;
      usedFlags[usedIndexes[used]] = 0;
    }
    this.usedCount = 0;
  }
}
