// Optimistic concurrency for documents that operators edit.
import { readDocument } from '../core/documents.js';
import { ErrorCode, ShopError } from '../domain/index.js';

/** Returns the document, or null for `revision` 0. Throws STALE_EDIT if its revision differs. */
export async function readAtRevision(ref, revision, transaction) {
  const document = await readDocument(ref, transaction);
  if ((document?.revision ?? 0) !== revision) throw new ShopError(ErrorCode.STALE_EDIT);
  return document;
}
