import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSearchFilters, buildSearchTokens, matchesProductName } from '@showcart/domain';
import * as fc from 'fast-check';

const SOFA = {
  name: 'Tan leather three-seat sofa',
  translations: { ko: { name: '탄 가죽 3인용 소파' } },
};

function buildProduct(name) {
  return { name, translations: {} };
}

function passesFilters(product, queryText) {
  const tokens = buildSearchTokens(product);
  return buildSearchFilters(queryText).every(([field]) => tokens[field.split('.')[1]]);
}

const MATCHING_CASES = [
  ['ignores case', SOFA, 'LEATHER'],
  ['ignores word order', SOFA, 'sofa tan'],
  ['ignores punctuation', SOFA, 'three seat'],
  ['ignores extra spaces', buildProduct('가죽소파'), ' 가 죽  소파 '],
  ['ignores missing spaces', SOFA, 'tanleather'],
  ['ignores accents', buildProduct('Café chairs'), 'cafe'],
  ['accepts full-width letters', SOFA, 'ＳＯＦＡ'],
  ['accepts decomposed Hangul', SOFA, '소파'.normalize('NFD')],
  ['finds the end of a Korean word', buildProduct('가죽소파'), '소파'],
  ['finds one syllable', SOFA, '탄'],
  ['finds a Korean compound whose parts are apart', SOFA, '가죽소파'],
  ['finds an English compound whose parts are apart', SOFA, 'leathersofa'],
  ['finds a word of mixed scripts', buildProduct('USB 충전 케이블'), 'usb케이블'],
  ['finds words of two languages', SOFA, 'leather 소파'],
  ['ignores the consonant of an unfinished syllable', SOFA, '소ㅍ'],
];

for (const [title, product, queryText] of MATCHING_CASES) {
  test(`search ${title}`, () => {
    assert.ok(passesFilters(product, queryText));
    assert.ok(matchesProductName(product, queryText));
  });
}

test('the filters exclude a product that has only one of two words', () => {
  assert.equal(passesFilters(SOFA, 'leather lamp'), false);
});

test('scattered syllables do not match a word', () => {
  assert.equal(matchesProductName(buildProduct('파란 소형 의자'), '소파'), false);
});

test('a query of punctuation has no filters and no match', () => {
  assert.deepEqual(buildSearchFilters(' ./[*]`~ 🙂'), []);
  assert.equal(matchesProductName(SOFA, ' ./[*]`~ 🙂'), false);
});

test('a query of many words has at most 12 filters', () => {
  assert.equal(buildSearchFilters([...'abcdefghijklmnopqrstuvwxyz'].join(' ')).length, 12);
});

test('the filters never exclude a matching product', () => {
  const createText = (maxLength) =>
    fc.string({ unit: fc.constantFrom(...'aB1소파 '), maxLength, size: 'max' });
  fc.assert(
    fc.property(createText(40), createText(12), (name, queryText) => {
      fc.pre(matchesProductName(buildProduct(name), queryText));
      return passesFilters(buildProduct(name), queryText);
    }),
    { numRuns: 2000 },
  );
});
