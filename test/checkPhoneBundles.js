// Exports the production entry for Android and iOS, and fails if tooling code is inside.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const TOOLING_PATH_PATTERN = /^\/(dev|test|bench)\//;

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
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/, test/ or bench/`,
  );
}
