// Verifies the uploads that a post names, binds them to it and controls their public copies.
import { readDocuments } from '../core/documents.js';
import { ErrorCode, findMediaViolation, getMediaKind, ShopError } from '../domain/index.js';
import {
  getPrivateKey,
  getPublicKey,
  getUploadsCollection,
  readUploadsByUrl,
  requireMediaStorage,
} from './uploads.js';

const MAGIC_NUMBER_LENGTH = 8;
const MAGIC_NUMBERS = { photo: /^\xff\xd8\xff/, video: /^.{4}(ftyp|moov|mdat|wide|free)/s };

function assertAttachable(upload, userId) {
  // One reason for all three cases, so that the answer reveals nothing of another's uploads.
  if (!upload || upload.userId !== userId || upload.postId !== null) {
    throw new ShopError(ErrorCode.MEDIA_REJECTED, { reason: 'unknownUpload' });
  }
}

function findRefusalReason(upload, earlierUploads, now) {
  // The cleanup job may be deleting an expired upload at this moment.
  if (upload.deleteAt <= now) return 'expired';
  if (earlierUploads.some(({ id }) => id === upload.id)) return 'duplicate';
  return findMediaViolation(upload, earlierUploads);
}

async function assertObjectMatches(mediaStorage, upload) {
  const object = await mediaStorage.inspectObject(getPrivateKey(upload.id), MAGIC_NUMBER_LENGTH);
  const isMatch =
    object?.size === upload.size &&
    object.contentType === upload.contentType &&
    MAGIC_NUMBERS[getMediaKind(upload)].test(object.firstBytes.toString('latin1'));
  if (!isMatch) throw new ShopError(ErrorCode.MEDIA_REJECTED, { reason: 'contentMismatch' });
}

/** Resolves to the uploads behind `mediaUrls`, if `userId` may attach all of them to one post. */
export async function verifyUploads(context, userId, mediaUrls) {
  if (mediaUrls.length === 0) return [];
  const mediaStorage = requireMediaStorage(context);
  const uploads = await readUploadsByUrl(context.db, mediaUrls);
  uploads.forEach((upload, index) => {
    assertAttachable(upload, userId);
    const reason = findRefusalReason(upload, uploads.slice(0, index), context.getNow());
    if (reason) throw new ShopError(ErrorCode.MEDIA_REJECTED, { reason });
  });
  await Promise.all(uploads.map((upload) => assertObjectMatches(mediaStorage, upload)));
  return uploads;
}

/** Reads and then writes, so call it after the other reads of `transaction`. */
export async function attachUploads(db, transaction, uploads, { postId, userId }) {
  const refs = uploads.map((upload) => getUploadsCollection(db).doc(upload.id));
  for (const upload of await readDocuments(transaction, refs)) assertAttachable(upload, userId);
  for (const ref of refs) transaction.update(ref, { postId, deleteAt: null });
}

export function publishUploads(context, uploads) {
  return Promise.all(
    uploads.map(({ id }) =>
      requireMediaStorage(context).copyObject(getPrivateKey(id), getPublicKey(id)),
    ),
  );
}

export function unpublishUploads(context, uploads) {
  return Promise.all(
    uploads.map(({ id }) => requireMediaStorage(context).deleteObject(getPublicKey(id))),
  );
}
