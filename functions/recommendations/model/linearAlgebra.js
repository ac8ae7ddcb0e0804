// Dense vector and matrix operations for the ranker.

export function computeDotProduct(first, second) {
  let total = 0;
  for (let index = 0; index < first.length; index += 1) total += first[index] * second[index];
  return total;
}

/** Gauss-Jordan elimination. `matrix` must be positive definite, so it needs no pivoting. */
export function solveLinearSystem(matrix, vector) {
  const rows = matrix.map((row, index) => [...row, vector[index]]);
  rows.forEach((pivotRow, pivot) => {
    for (const row of rows) {
      if (row === pivotRow) continue;
      const factor = row[pivot] / pivotRow[pivot];
      for (let column = pivot; column < row.length; column += 1) {
        row[column] -= factor * pivotRow[column];
      }
    }
  });
  return rows.map((row, index) => row.at(-1) / row[index]);
}
