import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { addDaysToKey, MAX_IMPORT_SLOTS } from '@showcart/domain';
import { range } from 'es-toolkit';
import { zipSync } from 'fflate';
import { readSchedule } from '../../backoffice/src/files/readSchedule.js';
import {
  assertReadsExpectedSlots,
  EXPECTED_SLOTS,
  getCasePath,
  HEADER,
  listFaults,
} from '../support/scheduleFiles.js';

const COMMAND_PATH = fileURLToPath(
  new URL('../../backoffice/commands/checkSchedule.js', import.meta.url),
);
const CLEAN_TEXT = readFileSync(getCasePath('clean.csv'), 'utf8');
const KOREAN_TEXT = CLEAN_TEXT.replace(HEADER, '방송일,시작,종료,상품코드,방송가(원)');

function runCommand(caseName) {
  return spawnSync(process.execPath, [COMMAND_PATH, getCasePath(caseName)], { encoding: 'utf8' });
}

function readLines(...lines) {
  return readSchedule(new Blob([[HEADER, ...lines].join('\n')]));
}

for (const caseName of ['clean.csv', 'broadcast-hours.csv', 'korean-excel.csv']) {
  test(`schedule:check prints the slots of ${caseName}`, () => {
    assert.deepEqual(JSON.parse(runCommand(caseName).stdout), EXPECTED_SLOTS);
  });
}

for (const [caseName, expectedMessage] of [
  ['refused-ambiguous-date.csv', /^Row 2: The date "01\/08\/2028" is ambiguous/],
  ['refused-overlap.csv', /^Row 3: This show overlaps the show in row 2/],
  ['absent.csv', /absent\.csv is not a file/],
]) {
  test(`schedule:check refuses ${caseName} and names the cause`, () => {
    const { status, stderr } = runCommand(caseName);

    assert.equal(status, 1);
    assert.match(stderr, expectedMessage);
  });
}

const EQUIVALENT_CONTENTS = {
  'UTF-8 with a byte order mark': `\ufeff${KOREAN_TEXT}`,
  "Excel's Unicode text": Buffer.from(`\ufeff${KOREAN_TEXT.replaceAll(',', '\t')}`, 'utf16le'),
  'decomposed Hangul': KOREAN_TEXT.normalize('NFD'),
  'mixed line ends': CLEAN_TEXT.replace('\n', '\r\n').replace('39000\n', '39000\r'),
  'semicolons under a title with commas': `Week 2, draft, v3\n\n${CLEAN_TEXT.replaceAll(',', ';')}`,
  'reversed columns': CLEAN_TEXT.replace(/.+/g, (line) => line.split(',').reverse().join()),
  'upper case': CLEAN_TEXT.toUpperCase(),
  'lower case': CLEAN_TEXT.toLowerCase(),
  'a quoted price after a space': CLEAN_TEXT.replace(',39000', ', "39,000"'),
  'a code protected by a formula': CLEAN_TEXT.replace('00412', '="00412"'),
  'a repeated header': CLEAN_TEXT.replace('2028-01-09', `${HEADER}\n2028-01-09`),
  'a total and a footnote': `${CLEAN_TEXT}합계,,,,168000\n※ 편성은 바뀔 수 있습니다`,
  'numbered rows left blank': `No,${CLEAN_TEXT.replaceAll('\n', '\n7,')}`,
};

for (const [description, content] of Object.entries(EQUIVALENT_CONTENTS)) {
  test(`a schedule with ${description} gives the same slots`, () =>
    assertReadsExpectedSlots(content));
}

test('rows with the same period are one show, featuring the first', async () => {
  const { slots } = await readLines('2028-01-08,25:00,26:00,B,5000', '2028-01-09,01:00,02:00,A,');

  assert.deepEqual(
    slots.map((slot) => [slot.productCode, slot.companions]),
    [['B', [{ productCode: 'A', livePrice: null }]]],
  );
});

test('one unambiguous date settles the order of day and month for the file', async () => {
  const { slots } = await readLines('1/8/2028,21:00,22:00,A,', '1/14/2028,21:00,22:00,A,');

  assert.equal(slots[0].startAt, Date.parse('2028-01-08T21:00+09:00'));
});

test("a video address on a companion's row belongs to the show", async () => {
  const videoUrl = 'https://example.com/show.m3u8';
  const lines = [
    `${HEADER},video`,
    '2028-01-08,21:00,22:00,A,,',
    `2028-01-08,21:00,22:00,B,,${videoUrl}`,
  ];

  const { slots } = await readSchedule(new Blob([lines.join('\n')]));

  assert.equal(slots[0].videoUrl, videoUrl);
});

test('shows that run on past midnight under the same date are refused', async () => {
  const schedule = await readLines(
    '2028-01-08,22:50,23:50,A,',
    '2028-01-08,0:00,2:00,B,',
    '2028-01-08,2:00,3:00,C,',
  );

  assert.deepEqual(listFaults(schedule), [
    [3, 'ambiguousDay'],
    [4, 'ambiguousDay'],
  ]);
});

test('an early show that is merely out of order keeps its date', async () => {
  const { slots } = await readLines('2028-01-08,14:00,15:00,A,', '2028-01-08,01:00,02:00,B,');

  assert.equal(slots[0].startAt, Date.parse('2028-01-08T01:00+09:00'));
});

test('a missing or mistaken AM or PM is refused', async () => {
  const schedule = await readLines(
    '2028-01-08,오후 9:00,10:30,A,',
    '2028-01-10,오후 11시,오후 12시,A,',
    '2028-01-12,9:00,10:30 PM,A,',
  );

  assert.deepEqual(
    listFaults(schedule),
    [2, 3, 4].map((rowNumber) => [rowNumber, 'ambiguousPeriod']),
  );
});

test('an unquoted price that spills into a named column is refused', async () => {
  const file = new Blob([`${HEADER},note\n2028-01-08,21:00,22:00,A,129,000`]);

  assert.deepEqual(listFaults(await readSchedule(file)), [[2, 'extraCells']]);
});

test('every faulty row is named, by its number in the file', async () => {
  const schedule = await readLines(
    '2028-01-08,08:00,12:00,A,',
    '',
    '2028-01-08,09:00,10:00,B,',
    '2028-01-08,11:00,11:30,B,',
    '2028-01-08,08:00,12:00,a,',
    '2028-01-08,13:00,13:00,B,',
    '2028-01-08,14:00,15:00,,',
    '2028-01-08,15:00,16:00,B,129,000',
  );

  assert.deepEqual(listFaults(schedule), [
    [4, 'overlapsRow'],
    [5, 'overlapsRow'],
    [6, 'repeatedProduct'],
    [7, 'invalidPeriod'],
    [8, 'invalidProductCode'],
    [9, 'extraCells'],
  ]);
});

const EXCESS_SHOW_LINES = range(MAX_IMPORT_SLOTS + 1).map(
  (index) => `${addDaysToKey('2028-01-01', index)},09:00,10:00,A,`,
);

for (const [description, content, code] of [
  ['no content', '', 'noRows'],
  ['only a header', HEADER, 'noRows'],
  ['no price column', 'date,start,end,product\n2028-01-08,21:00,22:00,A', 'missingColumns'],
  ['two price columns', CLEAN_TEXT.replace(HEADER, `${HEADER},방송가`), 'repeatedColumn'],
  ['prices in thousands', KOREAN_TEXT.replace('(원)', '(천원)'), 'unsupportedUnit'],
  ['a unit in its title', `편성표,(단위 : 천원)\n${KOREAN_TEXT}`, 'unsupportedUnit'],
  ['times in UTC', CLEAN_TEXT.replace('start', 'start (UTC)'), 'unsupportedUnit'],
  ['an unclosed quote', CLEAN_TEXT.replace('39000', '"39000'), 'brokenQuotes'],
  ['the legacy Excel format', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), 'unreadableWorkbook'],
  ['a truncated archive', Uint8Array.of(0x50, 0x4b, 0x03, 0x04), 'unreadableWorkbook'],
  ['more than 2 MB', new Uint8Array(2 ** 21 + 1), 'fileTooLarge'],
  [
    '32 MB once unzipped',
    zipSync({ 'sheet.xml': new Uint8Array(2 ** 25) }, { level: 1 }),
    'fileTooLarge',
  ],
  ['too many shows', [HEADER, ...EXCESS_SHOW_LINES].join('\n'), 'tooManyShows'],
]) {
  test(`a file with ${description} is refused as ${code}`, () =>
    assert.rejects(readSchedule(new Blob([content])), { code }));
}
