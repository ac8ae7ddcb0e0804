// Removes uploads from the media store.
import { readQuery } from '../core/documents.js';
import {
  getPrivateKey,
  getPublicKey,
  getUploadsCollection,
  requireMediaStorage,
} from './uploads.js';

const BATCH_SIZE = 25;

// The document goes last, so a failure leaves a record from which to retry.
async function deleteUpload(context, uploadId) {
  const mediaStorage = requireMediaStorage(context);
  await mediaStorage.deleteObject(getPublicKey(uploadId));
  await mediaStorage.deleteObject(getPrivateKey(uploadId));
  await getUploadsCollection(context.db).doc(uploadId).delete();
}

export function deleteUploads(context, uploads) {
  return Promise.all(uploads.map((upload) => deleteUpload(context, upload.id)));
}

async function deleteQueriedUploads(context, query) {
  let uploads;
  do {
    uploads = await readQuery(query.limit(BATCH_SIZE));
    await deleteUploads(context, uploads);
  } while (uploads.length === BATCH_SIZE);
}

export function deleteExpiredUploads(context) {
  const query = getUploadsCollection(context.db).where('deleteAt', '<=', context.getNow());
  return deleteQueriedUploads(context, query);
}

export function deleteUserUploads(context, userId) {
  const query = getUploadsCollection(context.db).where('userId', '==', userId);
  return deleteQueriedUploads(context, query);
}
