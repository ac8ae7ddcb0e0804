// Compares the composite indexes that the emulator's queries needed with those that we deploy.
import { readFileSync } from 'node:fs';
import { getAddresses } from '../../dev/stack/environment.js';

const INDEXES_URL = new URL('../../firestore.indexes.json', import.meta.url);

function describeIndex({ collectionGroup, queryScope, fields }) {
  const fieldDescriptions = fields
    .filter((field) => field.fieldPath !== '__name__')
    .map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${queryScope} ${collectionGroup}: ${fieldDescriptions.join(', ')}`;
}

const declaredIndexes = JSON.parse(readFileSync(INDEXES_URL, 'utf8')).indexes.map(describeIndex);

// The emulator reports a composite index for search, whose equality filters Firestore serves by
// merging single-field indexes. queryIndexes.test.js checks that those exist.
function isSearchIndex({ fields }) {
  return fields.every(({ fieldPath }) => /^(searchTokens\..+|status|__name__)$/.test(fieldPath));
}

/** Lists the indexes that a query on `projectId` needed and firestore.indexes.json lacks. */
export async function listMissingIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const url = `${getAddresses().urls.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  const { reports = [] } = await response.json();
  return reports
    .filter(({ index }) => !isSearchIndex(index))
    .map(({ index }) => describeIndex({ ...index, collectionGroup: index.name.split('/').at(-3) }))
    .filter((description) => !declaredIndexes.includes(description));
}
