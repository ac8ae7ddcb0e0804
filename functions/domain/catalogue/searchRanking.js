// The order of search results.
import { normalizeSearchText } from '../common/text.js';
import { isPurchasable, listProductNames } from './products.js';

const WORD_SEPARATOR_PATTERN = /[\s,/()[\]-]+/;

/** The indexes in `words.join('')` at which a word starts or ends. */
function listWordBoundaries(words) {
  const boundaries = [0];
  for (const word of words) boundaries.push(boundaries[boundaries.length - 1] + word.length);
  return boundaries;
}

/** The index of the first condition that `name` meets for the normalised `text`. Lower is better. */
function getMatchRank(name, text) {
  const words = name.split(WORD_SEPARATOR_PATTERN).map(normalizeSearchText);
  const normalizedName = words.join('');
  const boundaries = listWordBoundaries(words);
  const startIndexes = boundaries.filter((index) => normalizedName.startsWith(text, index));
  const endIndexes = boundaries.filter((index) => normalizedName.endsWith(text, index));
  const isWholeWords = startIndexes.some((index) => endIndexes.includes(index + text.length));
  const conditions = [
    normalizedName === text,
    isWholeWords,
    normalizedName.startsWith(text),
    startIndexes.length + endIndexes.length > 0,
    normalizedName.includes(text),
  ];
  return conditions.includes(true) ? conditions.indexOf(true) : conditions.length;
}

/** Sorts by how closely a name matches `queryText`. Among equals, sold-out products go last. */
export function rankSearchResults(products, queryText) {
  const text = normalizeSearchText(queryText);
  return products
    .map((product) => ({
      product,
      rank: Math.min(...listProductNames(product).map((name) => getMatchRank(name, text))),
    }))
    .sort(
      (first, second) =>
        first.rank - second.rank || isPurchasable(second.product) - isPurchasable(first.product),
    )
    .map(({ product }) => product);
}
