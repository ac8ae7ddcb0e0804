// The MediaStore: uploads straight to the operator's bucket, at a URL that the server signs.

export function createMediaStore({ backend, uploadFile }) {
  return {
    async upload({ uri, contentType, size, durationMs }, { onProgress, signal } = {}) {
      const request = { contentType, size, durationMs };
      const { uploadUrl, headers, url } = await backend.callFunction('createMediaUpload', request);
      const status = await uploadFile({ uri, uploadUrl, headers, onProgress, signal });
      if (status < 200 || status >= 300) throw new Error(`Media upload failed with HTTP ${status}`);
      return url;
    },
  };
}
