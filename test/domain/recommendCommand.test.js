import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { range, without } from 'es-toolkit';
import { scoreLists } from '../../bench/recommendations/metrics.js';

const COMMAND_PATH = fileURLToPath(
  new URL('../../bench/recommendations/recommend.js', import.meta.url),
);
const ITEM_IDS = range(12).map((index) => `00${index}`);
const TABLES = {
  items: ['item,category,name,price', ...ITEM_IDS.map((itemId) => `${itemId},,,`)],
  events: [
    'user,item,type,at',
    'ann,000,purchase,2028-01-02',
    'ann,005,purchase,2028-01-02',
    'bob,000,purchase,2028-01-03T10:00:00Z',
    'cho,001,view,2028-01-01',
  ],
};

function runCommand(testContext, tables) {
  const directory = mkdtempSync(join(tmpdir(), 'recommend-'));
  testContext.after(() => rmSync(directory, { recursive: true }));
  for (const [name, rows] of Object.entries(tables)) {
    writeFileSync(join(directory, `${name}.csv.gz`), gzipSync(rows.join('\n')));
  }
  const outputPath = join(directory, 'lists.json');
  const result = spawnSync(
    process.execPath,
    [COMMAND_PATH, '--data', directory, '--out', outputPath],
    { encoding: 'utf8' },
  );
  return { ...result, readLists: () => JSON.parse(readFileSync(outputPath, 'utf8')) };
}

test('every user gets the items that they have not bought', (testContext) => {
  const lists = runCommand(testContext, TABLES).readLists();

  assert.deepEqual(Object.keys(lists), ['ann', 'bob', 'cho']);
  assert.deepEqual(new Set(lists.ann), new Set(without(ITEM_IDS, '000', '005')));
});

test('the scores are printed where there is a truth file', (testContext) => {
  const { stdout } = runCommand(testContext, { ...TABLES, truth: ['user,item', 'bob,005'] });

  assert.match(stdout, /^NDCG@10 1\.0000$/m);
});

test('a faulty row is named with its cause', (testContext) => {
  const events = [...TABLES.events, 'dan,001,view,yesterday'];

  const { status, stderr } = runCommand(testContext, { ...TABLES, events });

  assert.equal(status, 1);
  assert.match(stderr, /events\.csv\.gz, row 6: "at" is not an ISO 8601 time/);
});

test('a missing file is named', (testContext) => {
  const { status, stderr } = runCommand(testContext, { items: TABLES.items });

  assert.equal(status, 1);
  assert.match(stderr, /Cannot read .*events\.csv\.gz/);
});

test('NDCG discounts a hit by its rank, and counts a user without a list as zero', () => {
  const truth = new Map([
    ['ann', new Set(['b', 'z'])],
    ['bob', new Set(['a'])],
  ]);

  const scores = scoreLists(new Map([['ann', ['a', 'c', 'b']]]), truth);

  assert.equal(scores['NDCG@10'], 0.5 / (1 + 1 / Math.log2(3)) / 2);
});
