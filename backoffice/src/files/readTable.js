// Finds a table in a file by its column names, whatever stands above it and in whichever order.
import { normalizeSearchText } from '@showcart/domain';
import { mapValues, maxBy } from 'es-toolkit';
import { catchFault, FileFault } from './FileFault.js';
import { FILE_LIMITS } from './limits.js';
import { readGrids } from './readGrids.js';

const MAX_FILE_BYTES = FILE_LIMITS.maxMegabytes * 1024 * 1024;
const MAX_HEADER_ROW_INDEX = 50;
const TOTAL_PATTERN = /^([합총소] *계|(sub|grand )?total)$/i;
const FOOTNOTE_PATTERN = /^[※*]/;

// "Live price (KRW)" and "live_price" name the same column.
function normalizeColumnName(text) {
  return normalizeSearchText(text.replace(/[([].*[)\]]/, ''));
}

/** Returns the row of `grid` with the most known column names, as the column key of each cell. */
function findHeader(grid, keysByName) {
  const candidates = grid.rows.slice(0, MAX_HEADER_ROW_INDEX).map((row, rowIndex) => {
    const keys = row.map((cell) => keysByName.get(normalizeColumnName(cell)));
    return { grid, rowIndex, keys, matchCount: new Set(keys.filter(Boolean)).size };
  });
  return maxBy(candidates, (candidate) => candidate.matchCount);
}

function selectHeader(grids, columns) {
  const columnEntries = Object.entries(columns);
  const keysByName = new Map(
    columnEntries.flatMap(([key, { names }]) =>
      names.map((name) => [normalizeColumnName(name), key]),
    ),
  );
  const listMissingNames = ({ keys }) =>
    columnEntries
      .filter(([key, { isOptional }]) => !isOptional && !keys.includes(key))
      .map(([, { names }]) => `${names[0]} (${names[1]})`);

  const headers = grids.map((grid) => findHeader(grid, keysByName)).filter(Boolean);
  if (headers.length === 0) throw new FileFault('noRows');
  const [header, otherHeader] = headers.filter(
    (candidate) => listMissingNames(candidate).length === 0,
  );
  if (otherHeader) throw new FileFault('severalTables');
  if (!header) {
    const closestHeader = maxBy(headers, (candidate) => candidate.matchCount);
    throw new FileFault('missingColumns', { names: listMissingNames(closestHeader).join(', ') });
  }
  const repeatedKey = header.keys.find((key, index) => key && header.keys.indexOf(key) !== index);
  if (repeatedKey) {
    const names = header.grid.rows[header.rowIndex].filter(
      (name, index) => header.keys[index] === repeatedKey,
    );
    throw new FileFault('repeatedColumn', { names: names.join(', ') });
  }
  return header;
}

/** Refuses a note such as "(천원)" or "(UTC)", in a title row or in its column's own name. */
function assertSupportedUnits({ grid, rowIndex, keys }, columns) {
  const titleCells = grid.rows.slice(0, rowIndex).flat();
  for (const [key, { unsupportedUnitPattern }] of Object.entries(columns)) {
    const notes = [grid.rows[rowIndex][keys.indexOf(key)], ...titleCells];
    const text = notes.find((note) => unsupportedUnitPattern?.test(note));
    if (text) throw new FileFault('unsupportedUnit', { text });
  }
}

// People keep leading zeros in a spreadsheet by typing '00412 or ="00412".
function cleanCell(text) {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^(?:'(.*)|="(.*)")$/, '$1$2');
}

// An unquoted 129,000 becomes two cells, and would otherwise be read as 129.
function hasExtraCells(row, headerCells, amountIndex) {
  const namedCellCount = headerCells.findLastIndex(Boolean) + 1;
  const hasSplitNumber = row.some(
    (cell, index) =>
      /^\d{3}\D*$/.test(cell) &&
      /^\D?\d{1,3}$/.test(row[index - 1]) &&
      (index - 1 === amountIndex || index >= namedCellCount || row.length > headerCells.length),
  );
  return hasSplitNumber || row.slice(headerCells.length).some(Boolean);
}

function isTotalOrFootnote(row) {
  const [firstCell, ...otherCells] = row.filter(Boolean);
  return (
    TOTAL_PATTERN.test(firstCell) || (FOOTNOTE_PATTERN.test(firstCell) && otherCells.length === 0)
  );
}

/**
 * Reads the table in `file`, a Blob. `columns` maps a key to `{ names, isOptional?, isAmount?,
 * unsupportedUnitPattern? }`, where `names` starts with the English and the Korean name.
 * `createRowParser(allCells)` returns `parseRow(cells)`. Resolves to `{ rowNumber, cells, fault,
 * ...parseRow(cells) }` for each data row. Rejects with a FileFault if there is no usable table.
 */
export async function readTable(file, columns, createRowParser) {
  if (file.size > MAX_FILE_BYTES) throw new FileFault('fileTooLarge', FILE_LIMITS);
  const header = selectHeader(await readGrids(file), columns);
  assertSupportedUnits(header, columns);
  const { grid, rowIndex, keys } = header;
  if (grid.errors.length > 0) throw new FileFault('brokenQuotes', { row: grid.errors[0].row + 1 });

  const headerCells = grid.rows[rowIndex].map(cleanCell);
  // False for an empty row, a repeated header, and a row that fills only unknown columns.
  const hasData = (row) =>
    row.some((cell, index) => keys[index] && cell && cell !== headerCells[index]);
  const records = grid.rows
    .map((row, index) => ({ rowNumber: index + 1, row: row.map(cleanCell) }))
    .slice(rowIndex + 1)
    .filter(({ row }) => hasData(row) && !isTotalOrFootnote(row));
  if (records.length === 0) throw new FileFault('noRows');
  if (records.length > FILE_LIMITS.maxRows) throw new FileFault('fileTooLarge', FILE_LIMITS);

  const allCells = records.map(({ row }) =>
    mapValues(columns, (column, key) => row[keys.indexOf(key)] ?? ''),
  );
  const parseRow = createRowParser(allCells);
  const amountIndex = keys.findIndex((key) => columns[key]?.isAmount);
  return records.map(({ rowNumber, row }, index) => ({
    rowNumber,
    cells: allCells[index],
    ...catchFault(() => {
      if (hasExtraCells(row, headerCells, amountIndex)) throw new FileFault('extraCells');
      return parseRow(allCells[index]);
    }),
  }));
}

/** Casts `text` with the yup `field`, or throws the FileFault `faultCode`. */
export function castCell(field, text, faultCode) {
  if (!field.isValidSync(text)) throw new FileFault(faultCode, { text });
  return field.cast(text);
}
