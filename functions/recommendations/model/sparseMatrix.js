// Matrices in compressed sparse row form. Row r spans offsets[r] to offsets[r + 1].

export function createMatrixBuilder() {
  const offsets = [0];
  const columns = [];
  const values = [];
  return {
    addEntry(column, value) {
      columns.push(column);
      values.push(value);
    },
    endRow: () => offsets.push(columns.length),
    build: (columnCount) => ({
      rowCount: offsets.length - 1,
      columnCount,
      offsets: new Int32Array(offsets),
      columns: new Int32Array(columns),
      values: new Float32Array(values),
    }),
  };
}

export function forEachInRow({ offsets, columns, values }, row, visitEntry) {
  for (let entry = offsets[row]; entry < offsets[row + 1]; entry += 1) {
    visitEntry(columns[entry], values[entry]);
  }
}

export function getRowLength({ offsets }, row) {
  return offsets[row + 1] - offsets[row];
}

export function getEntry({ offsets, columns, values }, row, column) {
  for (let entry = offsets[row]; entry < offsets[row + 1]; entry += 1) {
    if (columns[entry] === column) return values[entry];
  }
  return 0;
}

/** Returns a matrix of the same shape whose values are `mapValue(value, row, column)`. */
export function mapMatrix(matrix, mapValue) {
  const { rowCount, offsets, columns } = matrix;
  const values = new Float32Array(columns.length);
  for (let row = 0; row < rowCount; row += 1) {
    for (let entry = offsets[row]; entry < offsets[row + 1]; entry += 1) {
      values[entry] = mapValue(matrix.values[entry], row, columns[entry]);
    }
  }
  return { ...matrix, values };
}

export function sumColumns({ columnCount, columns, values }) {
  const sums = new Float64Array(columnCount);
  for (let entry = 0; entry < columns.length; entry += 1) sums[columns[entry]] += values[entry];
  return sums;
}

export function transposeMatrix(matrix) {
  const offsets = new Int32Array(matrix.columnCount + 1);
  for (const column of matrix.columns) offsets[column + 1] += 1;
  for (let column = 0; column < matrix.columnCount; column += 1) {
    offsets[column + 1] += offsets[column];
  }

  const columns = new Int32Array(matrix.columns.length);
  const values = new Float32Array(matrix.columns.length);
  const nextEntries = offsets.slice();
  for (let row = 0; row < matrix.rowCount; row += 1) {
    forEachInRow(matrix, row, (column, value) => {
      columns[nextEntries[column]] = row;
      values[nextEntries[column]] = value;
      nextEntries[column] += 1;
    });
  }
  return { rowCount: matrix.columnCount, columnCount: matrix.rowCount, offsets, columns, values };
}
