// npm run -s schedule:check -- FILE
// Prints the file's slots as JSON, or names each faulty row and its cause and exits with 1.
import { openAsBlob, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { FileFault, formatFault } from '../src/files/FileFault.js';
import { readSchedule } from '../src/files/readSchedule.js';

const MESSAGES_URL = new URL('../src/locales/en/files.json', import.meta.url);

const t = await createInstance().init({
  lng: 'en',
  resources: { en: { files: JSON.parse(readFileSync(MESSAGES_URL, 'utf8')) } },
  interpolation: { escapeValue: false },
});

function toOutputSlot({ startAt, endAt, productCode, livePrice, companions, videoUrl }) {
  return {
    startAt: new Date(startAt).toISOString(),
    endAt: new Date(endAt).toISOString(),
    productCode,
    livePrice,
    ...(companions.length > 0 && { companions }),
    ...(videoUrl && { videoUrl }),
  };
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

async function checkFile(file) {
  try {
    const { rows, slots } = await readSchedule(file);
    const faultyRows = rows.filter((row) => row.fault);
    for (const { rowNumber, fault } of faultyRows)
      reportFailure(`Row ${rowNumber}: ${formatFault(t, fault)}`);
    if (faultyRows.length === 0) console.log(JSON.stringify(slots.map(toOutputSlot), null, 2));
  } catch (error) {
    if (!(error instanceof FileFault)) throw error;
    reportFailure(formatFault(t, error));
  }
}

const args = process.argv.slice(2);
// npm runs a script in the project's root. INIT_CWD is the directory of the caller.
const filePath = path.resolve(process.env.INIT_CWD ?? '', args[0] ?? '');

if (args.length !== 1) reportFailure('Usage: npm run -s schedule:check -- FILE');
else if (!statSync(filePath, { throwIfNoEntry: false })?.isFile())
  reportFailure(`${filePath} is not a file`);
else await checkFile(await openAsBlob(filePath));
