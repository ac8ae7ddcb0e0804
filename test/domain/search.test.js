import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildComposingTextFilters,
  buildSearchFilters,
  buildSearchTokens,
  filterByName,
  matchesComposingText,
  matchesProductName,
  rankSearchResults,
} from '@showcart/domain';
import * as fc from 'fast-check';

const SOFA = {
  name: 'Tan leather three-seat sofa',
  translations: { ko: { name: '탄 가죽 3인용 소파' } },
  status: 'onSale',
};

function buildProduct(name) {
  return { name, translations: {}, status: 'onSale' };
}

function passesFilters(product, queryText, buildFilters = buildSearchFilters) {
  const tokens = buildSearchTokens(product);
  return buildFilters(queryText).every(([field]) => tokens[field.split('.')[1]]);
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
  ['ignores the dot of a Cheonjiin vowel', SOFA, '가죽 ㅅㆍ'],
  ['finds the singular of an English plural', SOFA, 'leather sofas'],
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

test('a short word that ends in "s" is not taken for a plural', () => {
  assert.equal(matchesProductName(buildProduct('Silent mouse'), 'lens'), false);
});

const COMPOSING_CASES = [
  ['a final consonant that starts the next syllable', '가죽 소파', '가죽 솦'],
  ['a double final consonant that splits', '철물 세트', '첢'],
  ['a syllable without its final consonant', '가죽 소파', '가주'],
  ['the first half of a compound vowel', '쿠션 러닝화', '러닝호'],
];

for (const [title, name, queryText] of COMPOSING_CASES) {
  test(`composing text matches with ${title}`, () => {
    assert.ok(buildComposingTextFilters(queryText).length > 0);
    assert.ok(passesFilters(buildProduct(name), queryText, buildComposingTextFilters));
    assert.ok(matchesComposingText(buildProduct(name), queryText));
  });
}

test('composing text does not match a name that continues with another key', () => {
  assert.equal(matchesComposingText(buildProduct('소형 의자'), '솦'), false);
});

test('Latin text has no composing filters', () => {
  assert.deepEqual(buildComposingTextFilters('sofa'), []);
});

test('filterByName omits composing matches where an exact one exists', () => {
  assert.deepEqual(filterByName([buildProduct('소판 접시'), SOFA], '소파'), [SOFA]);
});

test('filterByName finds a name after every key that types it', () => {
  for (const queryText of ['ㄱ', '가', '갖', '가주', '가죽', '가죿', '가죽소', '가죽솦']) {
    assert.equal(filterByName([buildProduct('가죽 소파')], queryText).length, 1, queryText);
  }
});

test('results rank from the exact name down to a match inside a word', () => {
  const products = ['Table', 'Oak table', 'Tablet pen', 'Slim tablet', 'Stabled horse'].map(
    buildProduct,
  );

  assert.deepEqual(rankSearchResults(products.toReversed(), 'table'), products);
});

test('a name with the whole text ranks above one with its words apart', () => {
  const products = [SOFA, buildProduct('천연 가죽 소파')];

  assert.deepEqual(rankSearchResults(products, '가죽소파'), products.toReversed());
});

test('a sold-out product ranks below an equal match', () => {
  const products = [{ ...buildProduct('Oak table'), status: 'soldOut' }, buildProduct('Ash table')];

  assert.deepEqual(rankSearchResults(products, 'table'), products.toReversed());
});
