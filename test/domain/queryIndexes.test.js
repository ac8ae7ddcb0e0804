// Checks every query against firestore.indexes.json, whether or not another test runs it.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { difference } from 'es-toolkit';
import { isQueryIndexed, matchesCompositeIndex } from '../support/indexRules.js';
import { QUERY_INVENTORY } from '../support/queryInventory.js';
import { listQuerySites } from '../support/queryScanner.js';

const ROOT_URL = new URL('../../', import.meta.url);
const PRODUCT_DIRECTORIES = ['adapters', 'backoffice/src', 'functions', 'src'];
// These handle the sources of other files, and have no query of their own.
const IGNORED_PATHS = ['src/services/backend.js', 'src/services/queryEviction.js'];

function readText(path) {
  return readFileSync(new URL(path, ROOT_URL), 'utf8');
}

function listSourcePaths(directory) {
  return readdirSync(new URL(directory, ROOT_URL), { withFileTypes: true })
    .filter(({ name }) => name !== 'node_modules')
    .flatMap((entry) => {
      const path = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listSourcePaths(path) : [path];
    })
    .filter((path) => /\.[cm]?jsx?$/.test(path));
}

/** Lists `query` with and without each of its bracketed clauses. */
function expandQuery(query) {
  const [collection, clauseList] = query.split(': ');
  let variants = [[]];
  for (const clause of clauseList.split(', ')) {
    const longerVariants = variants.map((variant) => [...variant, clause.replace(/[[\]]/g, '')]);
    variants = clause.startsWith('[') ? [...variants, ...longerVariants] : longerVariants;
  }
  return variants.map((clauses) => `${collection}: ${clauses.join(', ')}`);
}

const deployedConfig = JSON.parse(readText('firestore.indexes.json'));
const allQueries = Object.values(QUERY_INVENTORY).flatMap(({ queries }) =>
  queries.flatMap(expandQuery),
);
const queryFiles = PRODUCT_DIRECTORIES.flatMap(listSourcePaths)
  .filter((path) => !IGNORED_PATHS.includes(path))
  .map((path) => ({ path, sites: listQuerySites(readText(path)) }))
  .filter(({ sites }) => sites.length > 0);

test('QUERY_INVENTORY has every file that builds a query, with its siteCount', () => {
  const actual = queryFiles.map(({ path, sites }) => `${path}: ${sites.length}`);
  const expected = Object.entries(QUERY_INVENTORY).map(
    ([path, { siteCount }]) => `${path}: ${siteCount}`,
  );

  assert.deepEqual(
    { inSource: difference(actual, expected), inInventory: difference(expected, actual) },
    { inSource: [], inInventory: [] },
  );
});

test("QUERY_INVENTORY has every clause in a file's source", () => {
  for (const { path, sites } of queryFiles) {
    const queries = QUERY_INVENTORY[path]?.queries ?? [];
    const listedClauses = queries.flatMap(expandQuery).flatMap((query) => query.split(/[:,] /));
    const missingClauses = difference(sites.filter(Boolean), listedClauses);
    assert.deepEqual({ path, missingClauses }, { path, missingClauses: [] });
  }
});

test('every query has its indexes', () => {
  assert.deepEqual(
    allQueries.filter((query) => !isQueryIndexed(query, deployedConfig)),
    [],
  );
});

test('every composite index serves a query', () => {
  const isUsed = (index) => allQueries.some((query) => matchesCompositeIndex(query, index));

  assert.deepEqual(
    deployedConfig.indexes.filter((index) => !isUsed(index)),
    [],
  );
});

const SEARCH_QUERY = 'products: status in, searchTokens.sofa ==';

test('equality filters alone need no composite index', () => {
  assert.ok(isQueryIndexed(SEARCH_QUERY, { indexes: [], fieldOverrides: [] }));
});

for (const clause of ['createdAt desc', 'basePrice <']) {
  test(`a search with "${clause}" would lack its index`, () => {
    assert.equal(isQueryIndexed(`${SEARCH_QUERY}, ${clause}`, deployedConfig), false);
  });
}

for (const fieldPath of ['status', 'searchTokens', '*']) {
  test(`an exemption of "${fieldPath}" would leave search without an index`, () => {
    const fieldOverrides = [{ collectionGroup: 'products', fieldPath, indexes: [] }];

    assert.equal(isQueryIndexed(SEARCH_QUERY, { indexes: [], fieldOverrides }), false);
  });
}

test('a composite index does not serve the opposite direction', () => {
  assert.equal(isQueryIndexed('orders: userId ==, createdAt asc', deployedConfig), false);
});
