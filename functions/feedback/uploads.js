// Shoppers' uploads. Each has one `mediaUploads` document, whose id is the object's file name.
// The object is private; a visible review also has a public copy of it.
import { randomUUID } from 'node:crypto';
import { readDocuments, readQuery } from '../core/documents.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { assertActiveUser, getUserRef } from '../core/users.js';
import {
  ATTACHMENT_EXTENSIONS,
  DAY_MS,
  ErrorCode,
  findMediaViolation,
  HOUR_MS,
  PRODUCT_IMAGE_EXTENSIONS,
  ShopError,
} from '../domain/index.js';

const UPLOAD_RATE_LIMIT = { name: 'mediaUpload', maxCount: 60, windowMs: HOUR_MS };
const UNATTACHED_UPLOAD_TTL_MS = 7 * DAY_MS;
const UPLOAD_URL_PATTERN = /\/([0-9a-f-]{36}\.\w{3})$/;

export const getUploadsCollection = (db) => db.collection('mediaUploads');
export const getPrivateKey = (uploadId) => `private/${uploadId}`;
export const getPublicKey = (uploadId) => `public/reviews/${uploadId}`;

export function requireMediaStorage({ mediaStorage }) {
  if (!mediaStorage) throw new ShopError(ErrorCode.NOT_CONFIGURED, { setting: 'media' });
  return mediaStorage;
}

/** Resolves to the upload behind each of `mediaUrls`, with null where there is none. */
export async function readUploadsByUrl(db, mediaUrls) {
  const uploadIds = mediaUrls.map((url) => url.match(UPLOAD_URL_PATTERN)?.[1]);
  const refs = uploadIds.filter(Boolean).map((id) => getUploadsCollection(db).doc(id));
  const uploads = (await readDocuments(db, refs)).filter(Boolean);
  return uploadIds.map((id) => uploads.find((upload) => upload.id === id) ?? null);
}

export function readPostUploads(db, postId, transaction) {
  return readQuery(getUploadsCollection(db).where('postId', '==', postId), transaction);
}

async function signUpload(mediaStorage, key, file) {
  return { ...(await mediaStorage.signUpload(key, file)), url: mediaStorage.getObjectUrl(key) };
}

export async function createMediaUpload(context, { userId }, file) {
  const mediaStorage = requireMediaStorage(context);
  const violation = findMediaViolation(file);
  if (violation) throw new ShopError(ErrorCode.MEDIA_REJECTED, { reason: violation });
  await enforceRateLimit(context, UPLOAD_RATE_LIMIT, userId);

  const uploadId = `${randomUUID()}.${ATTACHMENT_EXTENSIONS.get(file.contentType)}`;
  await getUploadsCollection(context.db)
    .doc(uploadId)
    .create({
      ...file,
      userId,
      postId: null,
      deleteAt: context.getNow() + UNATTACHED_UPLOAD_TTL_MS,
    });
  return signUpload(mediaStorage, getPrivateKey(uploadId), file);
}

export async function createProductImageUpload(context, caller, file) {
  const key = `public/products/${randomUUID()}.${PRODUCT_IMAGE_EXTENSIONS.get(file.contentType)}`;
  return { ...(await signUpload(requireMediaStorage(context), key, file)), activity: null };
}

/** Signs the caller's own uploads and, for an operator, posted ones. Other URLs stay unsigned. */
export async function signMediaUrls(context, { userId }, { mediaUrls }) {
  const { db } = context;
  const mediaStorage = requireMediaStorage(context);
  const [[user, operator], uploads] = await Promise.all([
    readDocuments(db, [getUserRef(db, userId), db.collection('operators').doc(userId)]),
    readUploadsByUrl(db, mediaUrls),
  ]);
  if (!operator) assertActiveUser(user);

  const canRead = (upload) => upload.userId === userId || (operator && upload.postId !== null);
  const signedUrls = await Promise.all(
    uploads.map((upload, index) =>
      upload && canRead(upload)
        ? mediaStorage.signDownloadUrl(getPrivateKey(upload.id))
        : mediaUrls[index],
    ),
  );
  return { signedUrls };
}
