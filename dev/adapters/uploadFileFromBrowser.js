// adapters/uploadFile.js for a browser. XMLHttpRequest, because fetch reports no upload progress.
import { getDeviceSettings } from './deviceSettings';

export async function uploadFileFromBrowser({ uri, uploadUrl, headers, onProgress, signal }) {
  if (getDeviceSettings().isUploadFailing) throw new Error('Upload failed: isUploadFailing is set');
  const body = await (await fetch(uri, { signal })).blob();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', uploadUrl);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve(request.status);
    request.onerror = () => reject(new Error('Upload failed: network error'));
    request.onabort = () => reject(new Error('Upload aborted'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}
