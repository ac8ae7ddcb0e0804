// The operator's media bucket, over the S3 protocol.
import { once } from 'es-toolkit';
import { SECOND_MS } from '../domain/index.js';

const UPLOAD_URL_TTL_SECONDS = 15 * 60;
const DOWNLOAD_URL_TTL_SECONDS = 60 * 60;
const HTTP_NOT_FOUND = 404;

async function loadSdk({ endpoint, region, accessKeyId, secretAccessKey }) {
  const [sdk, { getSignedUrl }] = await Promise.all([
    import('@aws-sdk/client-s3'),
    import('@aws-sdk/s3-request-presigner'),
  ]);
  const s3 = new sdk.S3({
    // With these four explicit, the SDK never queries an instance metadata service.
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // By default, a signed upload URL would carry the checksum of an empty body.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 3 * SECOND_MS, socketTimeout: 20 * SECOND_MS },
  });
  return { sdk, s3, getSignedUrl };
}

export function createMediaStorageClient(config) {
  // Loaded on first use, so that the SDK adds nothing to the cold start of other functions.
  const getSdk = once(() => loadSdk(config));
  const locateObject = (key) => ({ Bucket: config.bucket, Key: key });

  return {
    getObjectUrl: (key) => `${config.publicBaseUrl.replace(/\/$/, '')}/${key}`,

    /** The store refuses a PUT to `uploadUrl` with any other `contentType` or `size`. */
    async signUpload(key, { contentType, size }) {
      const { sdk, s3, getSignedUrl } = await getSdk();
      const command = new sdk.PutObjectCommand({
        ...locateObject(key),
        ContentType: contentType,
        ContentLength: size,
      });
      const uploadUrl = await getSignedUrl(s3, command, {
        expiresIn: UPLOAD_URL_TTL_SECONDS,
        signableHeaders: new Set(['content-type', 'content-length']),
      });
      return { uploadUrl, headers: { 'Content-Type': contentType } };
    },

    async signDownloadUrl(key) {
      const { sdk, s3, getSignedUrl } = await getSdk();
      const command = new sdk.GetObjectCommand(locateObject(key));
      return getSignedUrl(s3, command, { expiresIn: DOWNLOAD_URL_TTL_SECONDS });
    },

    /** Resolves to `{ size, contentType, firstBytes }`, or null for a missing object. */
    async inspectObject(key, byteCount) {
      const { s3 } = await getSdk();
      try {
        const part = await s3.getObject({
          ...locateObject(key),
          Range: `bytes=0-${byteCount - 1}`,
        });
        return {
          size: Number(part.ContentRange?.split('/')[1] ?? part.ContentLength),
          contentType: part.ContentType,
          firstBytes: Buffer.from(await part.Body.transformToByteArray()),
        };
      } catch (error) {
        if (error.$metadata?.httpStatusCode === HTTP_NOT_FOUND) return null;
        throw error;
      }
    },

    async copyObject(sourceKey, targetKey) {
      const { s3 } = await getSdk();
      await s3.copyObject({
        ...locateObject(targetKey),
        CopySource: `${config.bucket}/${sourceKey}`,
      });
    },

    /** Succeeds for a missing object too. */
    async deleteObject(key) {
      const { s3 } = await getSdk();
      await s3.deleteObject(locateObject(key));
    },
  };
}
