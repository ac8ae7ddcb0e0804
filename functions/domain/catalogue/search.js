// Search without a search service. A product stores the short substrings of its names as the keys
// of a map, and a query requires several of them. Firestore serves equality filters by merging
// single-field indexes, so a query reads only products that contain every word.
import { normalizeSearchText } from '../common/text.js';
import { endsWithHangul, removeComposingPart, removeTrailingJamo, toKeystrokes } from './hangul.js';
import { listProductNames } from './products.js';

const LATIN_TOKEN_LENGTH = 4;
const HANGUL_TOKEN_LENGTH = 2;
const MAX_FILTER_COUNT = 12;

// A shorter stem would match too much: "lens" is not the plural of "len".
const ENGLISH_PLURAL_PATTERN = /^([a-z]{3,}[a-rt-z])s$/;

/** The length of the longest token of `text`, and of the shortest part of a compound word. */
function getTokenLength(text) {
  return /^[a-z0-9]*$/.test(text) ? LATIN_TOKEN_LENGTH : HANGUL_TOKEN_LENGTH;
}

function listNormalizedNames(product) {
  return listProductNames(product).map(normalizeSearchText);
}

function listQueryWords(queryText) {
  return removeTrailingJamo(queryText)
    .split(/\s+/)
    .map((word) => normalizeSearchText(word).replace(ENGLISH_PLURAL_PATTERN, '$1'))
    .filter(Boolean);
}

/** Returns `{ [token]: true }` for a product's `searchTokens`. */
export function buildSearchTokens(product) {
  const tokens = {};
  for (const name of listNormalizedNames(product)) {
    const characters = Array.from(name);
    for (let start = 0; start < characters.length; start += 1) {
      for (let length = 1; length <= LATIN_TOKEN_LENGTH; length += 1) {
        const token = characters.slice(start, start + length).join('');
        if (length <= getTokenLength(token)) tokens[token] = true;
      }
    }
  }
  return tokens;
}

/** Returns `[field, "==", true]` filters that every match passes, or none for an empty query. */
export function buildSearchFilters(queryText) {
  const edgeTokens = [];
  const innerTokens = [];
  for (const word of listQueryWords(queryText)) {
    const characters = Array.from(word);
    const length = getTokenLength(word);
    // A compound word can split anywhere but within its first and last token.
    edgeTokens.push(characters.slice(0, length).join(''), characters.slice(-length).join(''));
    innerTokens.push(...characters.slice(length, -length));
  }
  return [...new Set([...edgeTokens, ...innerTokens])]
    .slice(0, MAX_FILTER_COUNT)
    .map((token) => [`searchTokens.${token}`, '==', true]);
}

/** True if `word` occurs in `names`, or is a compound of parts that each do. */
function containsWord(names, word) {
  const hasSubstring = (text) => names.some((name) => name.includes(text));
  if (hasSubstring(word)) return true;

  const characters = Array.from(word);
  const minPartLength = getTokenLength(word);
  const splitIndexes = [0];
  for (let end = minPartLength; end <= characters.length; end += 1) {
    const isPartEnd = splitIndexes.some(
      (start) =>
        end - start >= minPartLength && hasSubstring(characters.slice(start, end).join('')),
    );
    if (isPartEnd) splitIndexes.push(end);
  }
  return splitIndexes.includes(characters.length);
}

/** True if the product's names contain each word of `queryText`. "가죽소파" matches "가죽 3인용 소파". */
export function matchesProductName(product, queryText) {
  const names = listNormalizedNames(product);
  const words = listQueryWords(queryText);
  return words.length > 0 && words.every((word) => containsWord(names, word));
}

/** The filters for matchesComposingText, or none where `queryText` does not end in Hangul. */
export function buildComposingTextFilters(queryText) {
  return endsWithHangul(queryText) ? buildSearchFilters(removeComposingPart(queryText)) : [];
}

/** Like matchesProductName, where the last syllable is still being typed: "솦" matches "소파". */
export function matchesComposingText(product, queryText) {
  const nameKeystrokes = listNormalizedNames(product).map(toKeystrokes);
  return listQueryWords(queryText)
    .map(toKeystrokes)
    .every((wordKeystrokes) => nameKeystrokes.some((name) => name.includes(wordKeystrokes)));
}

/** The `products` that match `queryText`, or failing any, those that its next keys may match. */
export function filterByName(products, queryText) {
  const matches = products.filter((product) => matchesProductName(product, queryText));
  if (matches.length > 0 || !endsWithHangul(queryText)) return matches;
  return products.filter((product) => matchesComposingText(product, queryText));
}
