// Reads the sheets of an .xlsx file as text.
import { HOUR_MS, SECOND_MS } from '@showcart/domain';
import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { FileFault } from './FileFault.js';
import { FILE_LIMITS } from './limits.js';
import { listMergedRanges, listSheetPaths, rewriteSheet } from './workbookXml.js';

const MAX_UNZIPPED_BYTES = 30 * 1024 * 1024;
// Excel stores =49000*1.1 as 53900.00000000001, and shows this many digits of it.
const EXCEL_PRECISION = 15;

// A time-only cell is a date at the start of the workbook's calendar: 1904 on old Macs, else 1900.
const WORKBOOK_EPOCHS = [Date.UTC(1904, 0, 1), Date.UTC(1899, 11, 30)];
const LAST_EPOCH_YEAR = 1904;

function unzipWorkbook(bytes) {
  let unzippedBytes = 0;
  function checkSize({ originalSize }) {
    unzippedBytes += originalSize;
    if (unzippedBytes > MAX_UNZIPPED_BYTES) throw new FileFault('fileTooLarge', FILE_LIMITS);
    return true;
  }
  return unzipSync(bytes, { filter: checkSize });
}

function formatCell(value) {
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_PRECISION)));
  if (!(value instanceof Date)) return String(value ?? '');
  const time = Math.round(value.getTime() / SECOND_MS) * SECOND_MS;
  const text = new Date(time).toISOString().slice(0, 19).replace('T', ' ');
  if (value.getUTCFullYear() > LAST_EPOCH_YEAR) return text;
  const epoch = WORKBOOK_EPOCHS.find((candidate) => candidate <= time);
  return `${Math.floor((time - epoch) / HOUR_MS)}:${text.slice(-5)}`;
}

/** A merged range stores its value in its first row only, but the author meant it for every row. */
function toTextRows(data, mergedRanges) {
  const rows = data.map((row) => row.map(formatCell));
  for (const { columnIndex, firstRowIndex, lastRowIndex } of mergedRanges) {
    const [firstRow, ...coveredRows] = rows.slice(firstRowIndex, lastRowIndex + 1);
    for (const row of coveredRows) row[columnIndex] = firstRow[columnIndex] ?? '';
  }
  return rows;
}

/** Resolves to the rows of each sheet. */
export async function readWorkbook(bytes) {
  try {
    const entries = unzipWorkbook(bytes);
    const paths = listSheetPaths(entries);
    for (const path of paths) entries[path] = rewriteSheet(entries, path);
    const sheets = await readExcelFile(zipSync(entries, { level: 0 }).buffer);
    return sheets.map(({ data }, index) =>
      toTextRows(data, listMergedRanges(entries, paths[index])),
    );
  } catch (error) {
    throw error instanceof FileFault ? error : new FileFault('unreadableWorkbook');
  }
}
