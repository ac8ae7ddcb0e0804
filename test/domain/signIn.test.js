import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractSignInCode, normalizeDestination } from '@showcart/domain';

const DESTINATION_CASES = [
  [' Mina@Example.COM ', 'mina@example.com'],
  ['ｍｉｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'mina@example.com'],
  ['010-2345-6789', '+821023456789'],
  ['+82 010 2345 6789', '+821023456789'],
  ['010-2345', null],
  ['mina.han@example', null],
  ['mina@example.com, joon@example.com', null],
  ['', null],
  [undefined, null],
];

for (const [text, expected] of DESTINATION_CASES) {
  test(`the destination "${text}" normalises to ${expected}`, () => {
    assert.equal(normalizeDestination(text), expected);
  });
}

test('an address over 254 characters is not a destination', () => {
  assert.equal(normalizeDestination(`${'a'.repeat(243)}@example.com`), null);
});

const CODE_CASES = [
  ['04', '04'],
  ['048 213', '048213'],
  ['０４８２１３', '048213'],
  ['0482139', '048213'],
  ['[쇼카트] 인증번호 [048213] 5분 안에 입력해 주세요.', '048213'],
  ['Valid for 5 minutes: 048213', '048213'],
  ['code', ''],
];

for (const [text, expected] of CODE_CASES) {
  test(`the code in "${text}" is "${expected}"`, () => {
    assert.equal(extractSignInCode(text), expected);
  });
}
