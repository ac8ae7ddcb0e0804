// Search without a search service: products store tokens, and a query selects by one of them.
import { normalizeSearchText } from '../common/text.js';
import { listProductNames } from './products.js';

const MAX_TOKEN_LENGTH = 4;

/** Every substring of up to MAX_TOKEN_LENGTH characters of the product's normalised names. */
export function buildSearchTokens(product) {
  const tokens = new Set();
  for (const name of listProductNames(product)) {
    const characters = Array.from(normalizeSearchText(name));
    for (let start = 0; start < characters.length; start += 1) {
      for (let length = 1; length <= MAX_TOKEN_LENGTH; length += 1) {
        tokens.add(characters.slice(start, start + length).join(''));
      }
    }
  }
  return [...tokens];
}

/** Returns a token that every match of `queryText` stores, or null for an empty query. */
export function selectSearchToken(queryText) {
  const words = queryText.split(/\s+/).map(normalizeSearchText);
  const [longestWord] = words.sort((first, second) => second.length - first.length);
  return Array.from(longestWord).slice(0, MAX_TOKEN_LENGTH).join('') || null;
}
