// Matrices in compressed sparse row form. Row r spans offsets[r] to offsets[r + 1].

const INITIAL_CAPACITY = 1024;

function doubleCapacity(array) {
  const largerArray = new array.constructor(2 * array.length);
  largerArray.set(array);
  return largerArray;
}

export function createMatrixBuilder() {
  const offsets = [0];
  let columns = new Int32Array(INITIAL_CAPACITY);
  let values = new Float32Array(INITIAL_CAPACITY);
  let entryCount = 0;
  return {
    addEntry(column, value) {
      if (entryCount === columns.length) {
        columns = doubleCapacity(columns);
        values = doubleCapacity(values);
      }
      columns[entryCount] = column;
      values[entryCount] = value;
      entryCount += 1;
    },
    endRow: () => offsets.push(entryCount),
    build: (columnCount) => ({
      rowCount: offsets.length - 1,
      columnCount,
      offsets: new Int32Array(offsets),
      columns: columns.slice(0, entryCount),
      values: values.slice(0, entryCount),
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
