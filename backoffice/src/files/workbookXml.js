// What read-excel-file leaves out of a workbook, taken from its XML.
import { strFromU8, strToU8 } from 'fflate';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

// Some writers give every element a namespace prefix, as in <x:c>.
function readXml(entries, path) {
  return strFromU8(entries[path] ?? new Uint8Array()).replace(/<(\/?)\w+:/g, '<$1');
}

function listTags(xml, name) {
  return xml.match(new RegExp(`<${name}\\b[^>]*>`, 'g')) ?? [];
}

function getAttribute(tag, name) {
  return tag.match(new RegExp(`[\\s:]${name}="([^"]*)"`))?.[1];
}

/** Returns the archive path of each sheet, in the workbook's order. */
export function listSheetPaths(entries) {
  const relationTags = listTags(readXml(entries, 'xl/_rels/workbook.xml.rels'), 'Relationship');
  return listTags(readXml(entries, 'xl/workbook.xml'), 'sheet').map((sheetTag) => {
    const relationId = getAttribute(sheetTag, 'id');
    const relationTag = relationTags.find((tag) => getAttribute(tag, 'Id') === relationId);
    return getAttribute(relationTag, 'Target').replace(/^(\/xl\/)?/, 'xl/');
  });
}

/** Returns the digit count of each cell style whose number format is all zeros, by style index. */
function listPaddingWidths(stylesXml) {
  const widthsByFormatId = new Map(
    listTags(stylesXml, 'numFmt').map((tag) => [
      getAttribute(tag, 'numFmtId'),
      getAttribute(tag, 'formatCode')?.match(/^00+$/)?.[0].length,
    ]),
  );
  const styleTags = listTags(stylesXml.split(/<\/?cellXfs/)[1] ?? '', 'xf');
  return styleTags.map((tag) => widthsByFormatId.get(getAttribute(tag, 'numFmtId')));
}

function buildTextCell(tag, text) {
  return `<c r="${getAttribute(tag, 'r')}" t="str"><v>${text}</v></c>`;
}

/**
 * read-excel-file reads an error such as #N/A and a formula without a stored result as empty cells,
 * and 412 under the format "00000" as 412. Returns the sheet at `path` with such cells as text.
 */
export function rewriteSheet(entries, path) {
  const widths = listPaddingWidths(readXml(entries, 'xl/styles.xml'));
  function rewriteCell(cellXml, tag, content) {
    const type = getAttribute(tag, 't') ?? 'n';
    const width = widths[getAttribute(tag, 's')];
    const [, value] = content.match(/<v>([^<]+)/) ?? [];
    const [, formula] = content.match(/<f\b[^>]*>([^<]+)/) ?? [];
    if (type === 'e') return buildTextCell(tag, value);
    if (type !== 'n') return cellXml;
    if (formula && !value) return buildTextCell(tag, `=${formula}`);
    if (!width || !Number.isInteger(Number(value))) return cellXml;
    return buildTextCell(tag, String(Number(value)).padStart(width, '0'));
  }
  return strToU8(readXml(entries, path).replace(/(<c\s[^>]*[^/>]>)(.*?)<\/c>/gs, rewriteCell));
}

function getColumnIndex(letters) {
  const toNumber = (number, letter) =>
    number * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1;
  return [...letters].reduce(toNumber, 0) - 1;
}

/** Returns `{ columnIndex, firstRowIndex, lastRowIndex }` for each merged range's first column. */
export function listMergedRanges(entries, path) {
  const matches = readXml(entries, path).matchAll(/<mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g);
  return Array.from(matches, ([, letters, firstRowNumber, lastRowNumber]) => ({
    columnIndex: getColumnIndex(letters),
    firstRowIndex: Number(firstRowNumber) - 1,
    lastRowIndex: Number(lastRowNumber) - 1,
  }));
}
