// The media interfaces that the entry point hands in, and access to private media.
import { MINUTE_MS } from '@showcart/domain';

// A signed URL is valid for an hour.
const SIGNED_URL_REFRESH_MS = 25 * MINUTE_MS;

/**
 * @typedef {object} MediaFile
 * @property {string} uri Its location on the device.
 * @property {string} contentType
 * @property {number} size In bytes.
 * @property {number | null} durationMs Null for a photo.
 */

/**
 * @typedef {object} MediaStore
 * @property {(file: MediaFile, options?: { onProgress?: (fraction: number) => void,
 *   signal?: AbortSignal }) => Promise<string>} upload Resolves to the URL that a post attaches.
 */

/**
 * @typedef {object} MediaPicker
 * @property {(source: 'camera' | 'library') => Promise<boolean>} requestPermission
 * @property {() => Promise<void>} openSettings
 * @property {(options: { source: 'camera' | 'library', kinds: ('photo' | 'video')[],
 *   maxCount: number }) => Promise<(MediaFile | null)[]>} pickFiles Resolves to no files if the
 *   shopper cancels. An unreadable file is null.
 * @property {(file: MediaFile) => void} deleteFile
 * @property {() => void} deleteAllFiles
 */

/** Query options whose `data` is `mediaUrls`, each signed if the caller may read it. */
export function buildSignedUrlsQuery(backend, mediaUrls) {
  return {
    queryKey: ['personal', 'signedUrls', mediaUrls],
    queryFn: async () => (await backend.callFunction('signMediaUrls', { mediaUrls })).signedUrls,
    enabled: mediaUrls.length > 0,
    staleTime: SIGNED_URL_REFRESH_MS,
    refetchInterval: SIGNED_URL_REFRESH_MS,
  };
}
