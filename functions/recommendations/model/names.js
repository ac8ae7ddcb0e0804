// Name similarity: the cosine of TF-IDF vectors.
import { sum, sumBy, uniq } from 'es-toolkit';
import { NAME_GRAPH } from './constants.js';
import { buildNeighbourGraph } from './itemGraphs.js';
import { createMatrixBuilder, mapMatrix, sumColumns, transposeMatrix } from './sparseMatrix.js';

const MAX_TOKEN_COUNT = 40;

// Korean compounds have no spaces, so 러닝화 and 러닝 match only through their syllable pairs.
function splitWord(word) {
  if (!/\p{Script=Hangul}/u.test(word)) return [word];
  return Array.from({ length: word.length - 1 }, (_, start) => word.slice(start, start + 2));
}

export function tokenizeName(name) {
  const words =
    name
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{N}]{2,}/gu) ?? [];
  return uniq(words.flatMap(splitWord)).slice(0, MAX_TOKEN_COUNT);
}

function buildNameVectors(items) {
  const tokenLists = items.map((item) => tokenizeName(item.name));
  const vocabulary = new Map();
  for (const token of tokenLists.flat()) {
    if (!vocabulary.has(token)) vocabulary.set(token, { column: vocabulary.size, itemCount: 0 });
    vocabulary.get(token).itemCount += 1;
  }

  const getWeight = (term) => Math.log(1 + items.length / term.itemCount);
  const builder = createMatrixBuilder();
  for (const tokens of tokenLists) {
    const terms = tokens.map((token) => vocabulary.get(token));
    const norm = Math.sqrt(sumBy(terms, (term) => getWeight(term) ** 2));
    for (const term of terms) builder.addEntry(term.column, getWeight(term) / norm);
    builder.endRow();
  }
  return builder.build(vocabulary.size);
}

/** Entry (a, b) is the share of b's neighbourhood that a makes up. */
function buildCoverageGraph(graph) {
  const reversedGraph = transposeMatrix(graph);
  const totals = sumColumns(reversedGraph);
  return mapMatrix(reversedGraph, (value, _, item) => value / totals[item]);
}

export function buildNameIndex(items) {
  const vectors = buildNameVectors(items);
  const cosines = buildNeighbourGraph(vectors, transposeMatrix(vectors), {
    neighbourCount: NAME_GRAPH.neighbourCount,
    maxGroupSize: NAME_GRAPH.maxItemsPerToken,
  });
  const nameGraph = mapMatrix(cosines, (cosine) => cosine ** NAME_GRAPH.similarityExponent);
  return {
    itemTokens: mapMatrix(vectors, () => 1),
    nameGraph,
    nameCoverageGraph: buildCoverageGraph(nameGraph),
  };
}

/** For each token, the share of `itemCounts` that belongs to items whose name has it. */
export function getTokenShares(itemTokens, itemCounts) {
  const total = sum(itemCounts) || 1;
  return sumColumns(mapMatrix(itemTokens, (_, item) => itemCounts[item] / total));
}
