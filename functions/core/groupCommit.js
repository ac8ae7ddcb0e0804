// Group commit for a counter that many requests change at once: stock, or a coupon's issued count.
// Requests queue inside the instance, and each commit writes the counter once for a whole group.
import { pull, uniqBy } from 'es-toolkit';
import { ErrorCode, ShopError } from '../domain/index.js';
import { readDocuments } from './documents.js';
import { runOptimisticTransaction } from './optimisticTransaction.js';

const MAX_GROUP_SIZE = 50;
const MAX_QUEUE_LENGTH = 2000;

const queuesByDatabase = new WeakMap();

// A second request for the same record waits for the next group, where it reads the first's write.
function selectGroup(queue) {
  return uniqBy(queue, (request) => request.recordRef.path).slice(0, MAX_GROUP_SIZE);
}

async function applyGroup(transaction, counterRef, group) {
  const recordRefs = group.map((request) => request.recordRef);
  const [storedCounter, ...records] = await readDocuments(transaction, [counterRef, ...recordRefs]);

  let groupChanges = null;
  const results = group.map((request, index) => {
    const counter = groupChanges ? { ...storedCounter, ...groupChanges } : storedCounter;
    const { counterChanges, result } = request.applyRequest(transaction, counter, records[index]);
    if (counterChanges) groupChanges = { ...groupChanges, ...counterChanges };
    return result;
  });

  if (groupChanges && storedCounter) transaction.update(counterRef, groupChanges);
  if (groupChanges && !storedCounter) transaction.create(counterRef, groupChanges);
  return results;
}

async function commitNextGroup(db, counterRef, queue) {
  let group;
  try {
    const results = await runOptimisticTransaction(db, (transaction) => {
      // Selected on each attempt, so a retry includes the requests that arrived meanwhile.
      group = selectGroup(queue);
      return applyGroup(transaction, counterRef, group);
    });
    group.forEach((request, index) => request.resolve(results[index]));
  } catch (error) {
    group.forEach((request) => request.reject(error));
  }
  pull(queue, group);
}

async function drainQueue(db, counterRef, queuesByPath) {
  const queue = queuesByPath.get(counterRef.path);
  while (queue.length > 0) await commitNextGroup(db, counterRef, queue);
  queuesByPath.delete(counterRef.path);
}

/**
 * Changes the document at `counterRef` and resolves to `result` once that is committed.
 *
 * `applyRequest(transaction, counter, record)` returns `{ counterChanges?, result }` and writes the
 * document at `recordRef`, which makes the change idempotent. It runs once per attempt and must
 * not throw. A missing counter or record is null. Rejects with BUSY when overloaded.
 */
export function commitInGroup(db, { counterRef, recordRef, applyRequest }) {
  if (!queuesByDatabase.has(db)) queuesByDatabase.set(db, new Map());
  const queuesByPath = queuesByDatabase.get(db);

  return new Promise((resolve, reject) => {
    const request = { recordRef, applyRequest, resolve, reject };
    const queue = queuesByPath.get(counterRef.path);
    if (!queue) {
      queuesByPath.set(counterRef.path, [request]);
      drainQueue(db, counterRef, queuesByPath);
    } else if (queue.length < MAX_QUEUE_LENGTH) {
      queue.push(request);
    } else {
      reject(new ShopError(ErrorCode.BUSY));
    }
  });
}
