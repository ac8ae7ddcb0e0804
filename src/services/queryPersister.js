// A react-query persister with one AsyncStorage row for each query. Android cannot read a row over
// 2 MB, which the whole cache may exceed, and a change then rewrites only its own row.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isScheduleDayQuery } from './queryEviction';

const KEY_PREFIX = 'showcart:queryCache:';
const MAX_ROW_BYTES = 1_500_000;
// Android's database holds 6 MB in all.
const MAX_TOTAL_BYTES = 4_000_000;

// Only the server's queries use a product's search tokens, and they are most of its size.
function omitSearchTokens(key, value) {
  return key === 'searchTokens' ? undefined : value;
}

function buildRow(text, { data, dataUpdatedAt }) {
  return { text, byteCount: new TextEncoder().encode(text).length, data, dataUpdatedAt };
}

function serializeQuery({ queryKey, queryHash, state }) {
  const storedState = { ...state, status: 'success', error: null, fetchFailureReason: null };
  return JSON.stringify({ queryKey, queryHash, state: storedState }, omitSearchTokens);
}

function compareByPriority(first, second) {
  return (
    isScheduleDayQuery(second) - isScheduleDayQuery(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

async function listStoredKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

async function removeKeys(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Rows stored under another `formatVersion` are discarded. */
export function createQueryPersister(formatVersion) {
  const versionPrefix = `${KEY_PREFIX}v${formatVersion}:`;
  let storedRows = new Map();
  let pendingQueries = null;
  let writeQueue = Promise.resolve();

  function selectRows(queries) {
    const rows = new Map();
    let remainingBytes = MAX_TOTAL_BYTES;
    for (const query of [...queries].sort(compareByPriority)) {
      const key = versionPrefix + query.queryHash;
      const storedRow = storedRows.get(key);
      const isUnchanged =
        storedRow?.data === query.state.data &&
        storedRow.dataUpdatedAt === query.state.dataUpdatedAt;
      const row = isUnchanged ? storedRow : buildRow(serializeQuery(query), query.state);
      if (row.byteCount > Math.min(MAX_ROW_BYTES, remainingBytes)) continue;
      remainingBytes -= row.byteCount;
      rows.set(key, row);
    }
    return rows;
  }

  async function writePendingQueries() {
    if (!pendingQueries) return;
    const rows = selectRows(pendingQueries);
    pendingQueries = null;

    const removedKeys = [...storedRows.keys()].filter((key) => !rows.has(key));
    await removeKeys(removedKeys);
    for (const key of removedKeys) storedRows.delete(key);

    const changedEntries = [...rows]
      .filter(([key, row]) => row !== storedRows.get(key))
      .map(([key, row]) => [key, row.text]);
    if (changedEntries.length > 0) await AsyncStorage.multiSet(changedEntries);
    storedRows = rows;
  }

  return {
    persistClient({ clientState }) {
      pendingQueries = clientState.queries;
      // A write runs after a failed one too, and repeats what that one left undone.
      writeQueue = writeQueue.then(writePendingQueries, writePendingQueries);
      return writeQueue;
    },

    async restoreClient() {
      const keys = await listStoredKeys();
      await removeKeys(keys.filter((key) => !key.startsWith(versionPrefix)));
      const currentKeys = keys.filter((key) => key.startsWith(versionPrefix));
      if (currentKeys.length === 0) return undefined;

      const queries = [];
      for (const [key, text] of await AsyncStorage.multiGet(currentKeys)) {
        const query = JSON.parse(text);
        storedRows.set(key, buildRow(text, query.state));
        queries.push(query);
      }
      return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
    },

    async removeClient() {
      storedRows = new Map();
      await removeKeys(await listStoredKeys());
    },
  };
}
