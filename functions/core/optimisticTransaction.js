// Atomic read-modify-write that takes no read lock, so contenders retry instead of blocking.
import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import { ErrorCode, ShopError } from '../domain/index.js';

const MAX_ATTEMPTS = 50;
const BASE_RETRY_DELAY_MS = 20;
const MAX_RETRY_DELAY_MS = 250;

const CONFLICT_STATUSES = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

function createTransaction(db, prefetchedSnapshots) {
  const prefetchedByPath = new Map(
    prefetchedSnapshots.map((snapshot) => [snapshot.ref.path, snapshot]),
  );
  const readByPath = new Map();
  const writes = [];

  async function getAll(...refs) {
    const missingRefs = refs.filter((ref) => !prefetchedByPath.has(ref.path));
    const fetchedSnapshots = missingRefs.length > 0 ? await db.getAll(...missingRefs) : [];
    return refs.map((ref) => {
      const snapshot = prefetchedByPath.get(ref.path) ?? fetchedSnapshots.shift();
      readByPath.set(ref.path, snapshot);
      return snapshot;
    });
  }

  function getPrecondition(ref) {
    const lastUpdateTime = readByPath.get(ref.path)?.updateTime;
    return lastUpdateTime ? { lastUpdateTime } : { exists: true };
  }

  /** Resolves to false if a precondition failed, in which case nothing was written. */
  async function tryCommit() {
    if (writes.length === 0) return true;
    const batch = db.batch();
    for (const addWrite of writes) addWrite(batch);
    try {
      await batch.commit();
      return true;
    } catch (error) {
      if (CONFLICT_STATUSES.includes(error.code)) return false;
      throw error;
    }
  }

  return {
    getAll,
    get: async (ref) => (await getAll(ref))[0],
    create: (ref, data) => writes.push((batch) => batch.create(ref, data)),
    set: (ref, data) => writes.push((batch) => batch.set(ref, data)),
    update: (ref, data) => writes.push((batch) => batch.update(ref, data, getPrecondition(ref))),
    delete: (ref) => writes.push((batch) => batch.delete(ref, getPrecondition(ref))),
    tryCommit,
  };
}

/**
 * Runs `operation(transaction)` until its writes commit, or throws BUSY.
 *
 * `update` and `delete` require that a document is unchanged since `operation` read it, and
 * `create` that it does not exist. Unlike in `db.runTransaction`, a document that is only read is
 * not guarded. The first attempt reads from `prefetchedSnapshots` where it can.
 */
export async function runOptimisticTransaction(db, operation, prefetchedSnapshots = []) {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const transaction = createTransaction(db, attempt === 0 ? prefetchedSnapshots : []);
    const result = await operation(transaction);
    if (await transaction.tryCommit()) return result;
    await sleep(Math.random() * Math.min(BASE_RETRY_DELAY_MS * 2 ** attempt, MAX_RETRY_DELAY_MS));
  }
  throw new ShopError(ErrorCode.BUSY);
}
