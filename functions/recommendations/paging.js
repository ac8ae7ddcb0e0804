// Reads and writes of whole collections, with a bounded amount in flight.
import { chunk } from 'es-toolkit';

const READ_PAGE_SIZE = 500;
// A list is about 20 KB, and one commit may hold 10 MB.
const WRITE_BATCH_SIZE = 50;
const PARALLEL_BATCH_COUNT = 4;

/** Yields the document snapshots of `query`. */
export async function* readInPages(query) {
  let page = await query.limit(READ_PAGE_SIZE).get();
  yield* page.docs;
  while (page.size === READ_PAGE_SIZE) {
    page = await query.startAfter(page.docs.at(-1)).limit(READ_PAGE_SIZE).get();
    yield* page.docs;
  }
}

/** Calls `addWrite(batch, value)` for each of `values`, and commits as it goes. */
export async function writeInBatches(db, values, addWrite) {
  async function commitBatch(batchValues) {
    const batch = db.batch();
    for (const value of batchValues) addWrite(batch, value);
    await batch.commit();
  }
  for (const batches of chunk(chunk(values, WRITE_BATCH_SIZE), PARALLEL_BATCH_COUNT)) {
    await Promise.all(batches.map(commitBatch));
  }
}
