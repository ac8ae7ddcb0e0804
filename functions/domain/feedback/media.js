// What a review or an inquiry may attach.
import { SECOND_MS } from '../common/time.js';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_VIDEO_SECONDS = 60;

export const MEDIA_LIMITS = {
  photo: { maxCount: 5, maxMegabytes: 10 },
  video: { maxCount: 1, maxMegabytes: 100 },
};

/** File extensions by accepted content type. The app converts every photo to JPEG. */
export const ATTACHMENT_EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['video/mp4', 'mp4'],
  ['video/quicktime', 'mov'],
]);

export const PRODUCT_IMAGE_EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/webp', 'webp'],
]);

export function getMediaKind({ contentType }) {
  return contentType.startsWith('video/') ? 'video' : 'photo';
}

export function isVideoUrl(url) {
  return /\.(mp4|mov)(\?|$)/.test(url);
}

/** Returns how many more files of `kind` a post with `files` can take. */
export function countRemainingMedia(files, kind) {
  return MEDIA_LIMITS[kind].maxCount - files.filter((file) => getMediaKind(file) === kind).length;
}

/**
 * Returns the name of the limit that `file` (`{ contentType, size, durationMs }`) violates when
 * added to `attachedFiles`, or null.
 */
export function findMediaViolation(file, attachedFiles = []) {
  if (!ATTACHMENT_EXTENSIONS.has(file.contentType) || !file.size) return 'unsupported';
  const kind = getMediaKind(file);
  if (kind === 'video') {
    if (!file.durationMs) return 'unsupported';
    // Rounded, because a camera that stops at the limit records a few more frames.
    if (Math.round(file.durationMs / SECOND_MS) > MAX_VIDEO_SECONDS) return 'videoDuration';
  }
  if (file.size > MEDIA_LIMITS[kind].maxMegabytes * BYTES_PER_MEGABYTE) return `${kind}Size`;
  return countRemainingMedia(attachedFiles, kind) > 0 ? null : `${kind}Count`;
}
