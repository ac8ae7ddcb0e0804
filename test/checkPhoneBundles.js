// Exports the production entry for Android and iOS, and fails on tooling or surplus modules.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const TOOLING_PATH_PATTERN = /^\/(dev|test|bench)\//;

const EXPECTED_MODULE_COUNTS = [
  // One import from either package's root adds every icon set or locale.
  { pattern: /vector-icons\/.*\.ttf$/, count: 1 },
  { pattern: /date-fns\/locale\/[\w-]+\.js$/, count: 2 },
  // With two copies, Firebase's services register on different instances and fail at start.
  { pattern: /@firebase\/app\//, count: 1 },
];

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// Hermes' compiler has no build for Linux on Arm.
const bytecodeArgs =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  'expo',
  ['export', '--source-maps', ...bytecodeArgs, ...platformArgs, '--output-dir', OUTPUT_DIRECTORY],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  assert.ok(sources.includes('/App.js'), `The ${platform} source map does not list /App.js`);
  assert.deepEqual(
    sources.filter((source) => TOOLING_PATH_PATTERN.test(source)),
    [],
  );
  for (const { pattern, count } of EXPECTED_MODULE_COUNTS) {
    const matches = sources.filter((source) => pattern.test(source));
    assert.equal(matches.length, count, `Expected ${count} of ${pattern}, found: ${matches}`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/, test/ or bench/`,
  );
}
