import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { ErrorCode } from '@showcart/domain';
import { flattenObject, uniq } from 'es-toolkit';

const LOCALE_DIRECTORIES = ['src/locales', 'backoffice/src/locales'];

/** Lists a file's keys without their plural suffixes, which differ between the languages. */
function listKeys(filePath) {
  const keys = Object.keys(flattenObject(JSON.parse(readFileSync(filePath, 'utf8'))));
  return uniq(keys.map((key) => key.replace(/_(zero|one|other)$/, ''))).sort();
}

for (const directory of LOCALE_DIRECTORIES) {
  for (const fileName of readdirSync(`${directory}/en`).filter((name) => name.endsWith('.json'))) {
    test(`${directory}: ${fileName} has the same keys in English and Korean`, () => {
      assert.deepEqual(
        listKeys(`${directory}/ko/${fileName}`),
        listKeys(`${directory}/en/${fileName}`),
      );
    });
  }
}

test('every error code has a message', () => {
  const messageKeys = listKeys('src/locales/en/errors.json');
  assert.deepEqual(
    Object.keys(ErrorCode).filter((code) => !messageKeys.includes(code)),
    [],
  );
});
