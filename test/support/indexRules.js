// Firestore's documented rules for the indexes that a collection query needs.
// A query is written "collection: field operator, ..., field direction".
import { isEqual, partition, uniq } from 'es-toolkit';

const MODES_BY_MATCH_OPERATOR = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};
const MODES_BY_DIRECTION = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** `matchFields` lead an index in any order, and `sortFields` follow in theirs. */
function parseQuery(query) {
  const [collection, clauseList] = query.split(': ');
  const clauses = clauseList.split(', ').map((clause) => clause.split(' '));
  const [matches, otherClauses] = partition(
    clauses,
    ([, operator]) => operator in MODES_BY_MATCH_OPERATOR,
  );
  const [orderings, ranges] = partition(
    otherClauses,
    ([, operator]) => operator in MODES_BY_DIRECTION,
  );
  // A range field without an ordering of its own is sorted last, in the last direction.
  const implicitOrderings = uniq(ranges.map(([field]) => field))
    .filter((field) => !orderings.some(([orderedField]) => orderedField === field))
    .sort()
    .map((field) => [field, orderings.at(-1)?.[1] ?? 'asc']);
  return {
    collection,
    matchFields: matches.map(([field, operator]) => [field, MODES_BY_MATCH_OPERATOR[operator]]),
    sortFields: [...orderings, ...implicitOrderings].map(([field, direction]) => [
      field,
      MODES_BY_DIRECTION[direction],
    ]),
  };
}

function getMode({ order, arrayConfig }) {
  return order ?? arrayConfig;
}

/** A field takes the nearest override: its own, an enclosing map's, or the collection's "*". */
function hasSingleFieldIndex(fieldOverrides, collection, [field, mode]) {
  const segments = field.split('.');
  const enclosingPaths = segments.map((_, index) =>
    segments.slice(0, segments.length - index).join('.'),
  );
  const overrides = fieldOverrides.filter(({ collectionGroup }) => collectionGroup === collection);
  const override = [...enclosingPaths, '*']
    .map((path) => overrides.find(({ fieldPath }) => fieldPath === path))
    .find(Boolean);
  return (
    !override ||
    override.indexes.some((index) => index.queryScope === 'COLLECTION' && getMode(index) === mode)
  );
}

export function matchesCompositeIndex(query, { collectionGroup, queryScope, fields }) {
  const { collection, matchFields, sortFields } = parseQuery(query);
  const indexFields = fields.map((field) => [field.fieldPath, getMode(field)]);
  return (
    collectionGroup === collection &&
    queryScope === 'COLLECTION' &&
    isEqual(indexFields.slice(0, matchFields.length).sort(), matchFields.toSorted()) &&
    isEqual(indexFields.slice(matchFields.length), sortFields)
  );
}

/** The second argument is the content of firestore.indexes.json. */
export function isQueryIndexed(query, { indexes, fieldOverrides }) {
  if (indexes.some((index) => matchesCompositeIndex(query, index))) return true;
  const { collection, matchFields, sortFields } = parseQuery(query);
  const fields = [...matchFields, ...sortFields];
  // Firestore merges single-field indexes for equality filters without an ordering.
  const needsCompositeIndex = fields.length > 1 && sortFields.length > 0;
  return (
    !needsCompositeIndex &&
    fields.every((field) => hasSingleFieldIndex(fieldOverrides, collection, field))
  );
}
