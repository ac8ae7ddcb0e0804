// Turns the bytes of a CSV or .xlsx file into grids of text.
import { analyse } from 'chardet';
import Papa from 'papaparse';
import { FileFault } from './FileFault.js';
import { readWorkbook } from './readWorkbook.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// Legacy .xls files and password-protected workbooks.
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const UNICODE_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
const KOREAN_EXCEL_ENCODING = 'EUC-KR';
const DELIMITERS = [',', ';', '\t', '|'];

function hasSignature(bytes, signature) {
  return signature.every((byte, index) => bytes[index] === byte);
}

// Title rows defeat delimiter detection, so the caller picks the grid that has its header.
function readDelimitedText(bytes) {
  const match = analyse(bytes).find(({ name }) => UNICODE_ENCODINGS.includes(name));
  const text = new TextDecoder(match?.name ?? KOREAN_EXCEL_ENCODING).decode(bytes);
  const unixText = text.replace(/\r\n?/g, '\n');
  return DELIMITERS.map((delimiter) => {
    // The parser recognises an opening quote only directly after the delimiter.
    const unpaddedText = unixText.replaceAll(`${delimiter} "`, `${delimiter}"`);
    const { data, errors } = Papa.parse(unpaddedText, { delimiter, newline: '\n' });
    return { rows: data, errors };
  });
}

/** Resolves to `{ rows, errors }` for each sheet of a workbook, or for each delimiter of a text. */
export async function readGrids(file) {
  const bytes = new Uint8Array(await file.arrayBuffer());
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) throw new FileFault('unreadableWorkbook');
  if (!hasSignature(bytes, ZIP_SIGNATURE)) return readDelimitedText(bytes);
  const sheets = await readWorkbook(bytes);
  return sheets.map((rows) => ({ rows, errors: [] }));
}
