// Stores the night's snapshot in Firestore, so that a daytime refresh scores with the same model.
import { randomUUID } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';
import { gunzipSync, gzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { readDocuments } from '../core/documents.js';
import { writeInBatches } from './paging.js';

// Raise this when the model's shape or features change. An older snapshot is then ignored.
const FORMAT_VERSION = 1;
// A document holds at most 1 MiB.
const CHUNK_BYTE_COUNT = 900_000;

/** The manifest names the current snapshot: `{ snapshotId, chunkCount, formatVersion, createdAt }`. */
export function getManifestRef(db) {
  return db.doc('recommendationModel/current');
}

function getChunksCollection(db) {
  return getManifestRef(db).collection('modelChunks');
}

function listChunkRefs(db, { snapshotId, chunkCount }) {
  return range(chunkCount).map((index) => getChunksCollection(db).doc(`${snapshotId}_${index}`));
}

async function deleteChunksBefore(db, time) {
  const chunks = await getChunksCollection(db).where('createdAt', '<', time).select().get();
  await writeInBatches(db, chunks.docs, (batch, chunk) => batch.delete(chunk.ref));
}

/** The manifest changes only after the last chunk is written. */
export async function saveSnapshot(db, snapshot, now) {
  const bytes = gzipSync(serialize(snapshot), { level: 1 });
  const manifest = {
    snapshotId: randomUUID(),
    chunkCount: Math.ceil(bytes.length / CHUNK_BYTE_COUNT),
    formatVersion: FORMAT_VERSION,
    createdAt: now,
  };
  for (const [index, chunkRef] of listChunkRefs(db, manifest).entries()) {
    const start = index * CHUNK_BYTE_COUNT;
    await chunkRef.set({ bytes: bytes.subarray(start, start + CHUNK_BYTE_COUNT), createdAt: now });
  }

  const previousManifest = await getManifestRef(db).get();
  await getManifestRef(db).set(manifest);
  // The previous snapshot stays, since a refresh may be loading it.
  await deleteChunksBefore(db, Math.min(previousManifest.get('createdAt') ?? now, now));
}

export function isLoadableManifest(manifest) {
  return manifest?.formatVersion === FORMAT_VERSION;
}

export async function loadSnapshot(db, manifest) {
  const chunks = await readDocuments(db, listChunkRefs(db, manifest));
  return deserialize(gunzipSync(Buffer.concat(chunks.map((chunk) => chunk.bytes))));
}
