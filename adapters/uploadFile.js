import { File, UploadType } from 'expo-file-system';

/** Streams the file at `uri` from disk as a PUT body. Resolves to the HTTP status. */
export async function uploadFile({ uri, uploadUrl, headers, onProgress, signal }) {
  const { status } = await new File(uri).upload(uploadUrl, {
    httpMethod: 'PUT',
    uploadType: UploadType.BINARY_CONTENT,
    // An iOS background session waits for a connection indefinitely, so Retry would never appear.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
  return status;
}
