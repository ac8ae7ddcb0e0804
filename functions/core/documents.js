// Firestore reads that return plain `{ id, ...fields }` objects.
import { ErrorCode, ShopError } from '../domain/index.js';

export function toDocument(snapshot) {
  return snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null;
}

function getSnapshot(refOrQuery, transaction) {
  return transaction ? transaction.get(refOrQuery) : refOrQuery.get();
}

export async function readDocument(ref, transaction) {
  return toDocument(await getSnapshot(ref, transaction));
}

/** Like readDocument, but throws NOT_FOUND for a missing document. */
export async function requireDocument(ref, transaction) {
  const document = await readDocument(ref, transaction);
  if (!document) throw new ShopError(ErrorCode.NOT_FOUND, { collection: ref.parent.id });
  return document;
}

/** Reads `refs` in one round trip through `reader` (a database or transaction). Missing is null. */
export async function readDocuments(reader, refs) {
  if (refs.length === 0) return [];
  const snapshots = await reader.getAll(...refs);
  return snapshots.map(toDocument);
}

export async function readQuery(query, transaction) {
  const snapshot = await getSnapshot(query, transaction);
  return snapshot.docs.map(toDocument);
}
