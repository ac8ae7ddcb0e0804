// Reads the sheets of an .xlsx file as text.
import { HOUR_MS, SECOND_MS } from '@showcart/domain';
import { mapValues } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { FileFault } from './FileFault.js';
import { FILE_LIMITS } from './limits.js';

const MAX_UNZIPPED_BYTES = 30 * 1024 * 1024;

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

function getAttribute(tag, name) {
  return tag.match(new RegExp(`\\s${name}="([^"]*)"`))?.[1];
}

/** Returns the digit count of each cell style whose number format is all zeros, by style index. */
function listPaddingWidths(stylesXml) {
  const formatTags = stylesXml.match(/<numFmt\s[^>]*formatCode="00+"[^>]*>/g) ?? [];
  const widthsByFormatId = new Map(
    formatTags.map((tag) => [
      getAttribute(tag, 'numFmtId'),
      getAttribute(tag, 'formatCode').length,
    ]),
  );
  const styleTags = stylesXml.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^>]*>/g) ?? [];
  return styleTags.map((tag) => widthsByFormatId.get(getAttribute(tag, 'numFmtId')));
}

/**
 * read-excel-file reads an error such as #N/A as an empty cell, and 412 under the format "00000" as
 * 412. Both kinds of cell are rewritten as the text that the author saw.
 */
function rewriteAsDisplayed(entries) {
  const widths = listPaddingWidths(strFromU8(entries['xl/styles.xml'] ?? new Uint8Array()));
  function padCell(cellXml, tag, digits) {
    const width = widths[getAttribute(tag, 's')];
    if (!width || (getAttribute(tag, 't') ?? 'n') !== 'n') return cellXml;
    return `<c r="${getAttribute(tag, 'r')}" t="str"><v>${digits.padStart(width, '0')}</v>`;
  }
  function rewriteSheet(sheetXml) {
    return sheetXml
      .replace(/(<c\s[^>]*)\bt="e"/g, '$1t="str"')
      .replace(/(<c\s[^>]*>)<v>(\d+)(?:\.0)?<\/v>/g, padCell);
  }
  return mapValues(entries, (content, path) =>
    /^xl\/worksheets\/.*\.xml$/.test(path) ? strToU8(rewriteSheet(strFromU8(content))) : content,
  );
}

function formatCell(value) {
  if (!(value instanceof Date)) return String(value ?? '');
  const time = Math.round(value.getTime() / SECOND_MS) * SECOND_MS;
  const text = new Date(time).toISOString().slice(0, 19).replace('T', ' ');
  if (value.getUTCFullYear() > LAST_EPOCH_YEAR) return text;
  const epoch = WORKBOOK_EPOCHS.find((candidate) => candidate <= time);
  return `${Math.floor((time - epoch) / HOUR_MS)}:${text.slice(-5)}`;
}

/** Resolves to the rows of each sheet. */
export async function readWorkbook(bytes) {
  try {
    const paddedBytes = zipSync(rewriteAsDisplayed(unzipWorkbook(bytes)), { level: 0 });
    const sheets = await readExcelFile(paddedBytes.buffer);
    return sheets.map(({ data }) => data.map((row) => row.map(formatCell)));
  } catch (error) {
    throw error instanceof FileFault ? error : new FileFault('unreadableWorkbook');
  }
}
