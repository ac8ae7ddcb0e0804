// Firestore and the callables behind one small interface that takes and returns plain data.
//
// A "source" names what to read: `{ document: path }`, or
// `{ collection: path, where?: [[field, operator, value]], orderBy?: [[field, direction]],
//    limit?, startAfter?: document, matchesAny? }`. `matchesAny` joins `where` with OR, not AND.
import { ErrorCode, SECOND_MS, toShopError } from '@showcart/domain';
import * as firestore from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

const CALLABLE_TIMEOUT_MS = 30 * SECOND_MS;

// Every client listens to this document anyway, so watching it costs no further read.
const CONNECTION_PROBE_PATH = 'storefront/categories';

function buildQuery(db, { collection, where = [], orderBy = [], limit, startAfter, matchesAny }) {
  const filters = where.map((filter) => firestore.where(...filter));
  const constraints = [
    ...(matchesAny ? [firestore.or(...filters)] : filters),
    ...orderBy.map((order) => firestore.orderBy(...order)),
  ];
  if (startAfter) {
    // The id breaks ties, so equal sort values never skip or repeat a document.
    const lastDirection = orderBy[orderBy.length - 1]?.[1] ?? 'asc';
    const cursorValues = orderBy.map(([field]) => startAfter[field]);
    constraints.push(
      firestore.orderBy(firestore.documentId(), lastDirection),
      firestore.startAfter(...cursorValues, startAfter.id),
    );
  }
  if (limit) constraints.push(firestore.limit(limit));
  return firestore.query(firestore.collection(db, collection), ...constraints);
}

function toDocument(snapshot) {
  return snapshot.exists() ? { id: snapshot.id, ...snapshot.data() } : null;
}

function toData(source, snapshot) {
  return source.document ? toDocument(snapshot) : snapshot.docs.map(toDocument);
}

export function createBackend({ auth, db, functions }) {
  function buildTarget(source) {
    return source.document ? firestore.doc(db, source.document) : buildQuery(db, source);
  }

  /** Resolves to a document, null for a missing one, or an array for a collection. */
  async function readSource(source) {
    const readFromServer = source.document
      ? firestore.getDocFromServer
      : firestore.getDocsFromServer;
    return toData(source, await readFromServer(buildTarget(source)));
  }

  async function countDocuments(source) {
    const snapshot = await firestore.getCountFromServer(buildQuery(db, source));
    return snapshot.data().count;
  }

  /** Returns an unsubscribe function. */
  function watchSource(source, onData, onError) {
    let hasServerData = false;
    function handleSnapshot(snapshot) {
      hasServerData ||= !snapshot.metadata.fromCache;
      // Offline, the SDK emits an empty snapshot from its memory cache. It must not be reported.
      if (hasServerData) onData(toData(source, snapshot));
    }
    const options = { includeMetadataChanges: true };
    return firestore.onSnapshot(buildTarget(source), options, handleSnapshot, onError);
  }

  function watchConnection(onChange) {
    return firestore.onSnapshot(
      firestore.doc(db, CONNECTION_PROBE_PATH),
      { includeMetadataChanges: true },
      (snapshot) => onChange(!snapshot.metadata.fromCache),
    );
  }

  /** Skips the SDK's reconnection backoff, which can last a minute. */
  async function restartConnection() {
    await firestore.disableNetwork(db);
    await firestore.enableNetwork(db);
  }

  /** Commits `{ type: "set" | "update" | "delete", path, data? }` writes atomically. */
  function commitWrites(writes) {
    const batch = firestore.writeBatch(db);
    for (const { type, path, data } of writes) batch[type](firestore.doc(db, path), data);
    return batch.commit();
  }

  async function sendRequest(name, data, timeout) {
    try {
      const response = await httpsCallable(functions, name, { timeout })(data);
      return response.data;
    } catch (error) {
      throw toShopError(error);
    }
  }

  /** Rejects with a ShopError. A refused token is refreshed once; a second refusal signs out. */
  async function callFunction(name, data = {}, { timeoutMs = CALLABLE_TIMEOUT_MS } = {}) {
    try {
      return await sendRequest(name, data, timeoutMs);
    } catch (error) {
      if (error.code !== ErrorCode.UNAUTHENTICATED || !auth.currentUser) throw error;
    }
    try {
      await auth.currentUser.getIdToken(true);
      return await sendRequest(name, data, timeoutMs);
    } catch (error) {
      const shopError = toShopError(error);
      if (shopError.code === ErrorCode.UNAUTHENTICATED) await auth.signOut();
      throw shopError;
    }
  }

  return {
    readSource,
    countDocuments,
    watchSource,
    watchConnection,
    restartConnection,
    commitWrites,
    callFunction,
  };
}
