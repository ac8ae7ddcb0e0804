// The permissions in the native projects that Expo would generate from app.config.js.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

const config = JSON.parse(
  execFileSync('npx', ['--no', '--', 'expo', 'config', '--type=introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
  }),
);
const { android, ios } = config._internal.modResults;
const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

test('Android declares only the permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  assert.deepEqual(permissions.sort(), [
    'INTERNET',
    'READ_CONTACTS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS declares only the permissions that the app uses', () => {
  const names = usageKeys.map((key) => key.replace(/^NS|UsageDescription$/g, ''));

  assert.deepEqual(names.sort(), ['Camera', 'Contacts', 'FaceID', 'Microphone', 'PhotoLibrary']);
  assert.deepEqual(ios.entitlements, {});
});

test('every iOS permission has a Korean text', () => {
  for (const key of usageKeys) assert.match(config.locales.ko.ios[key], /[가-힣]/);
});
