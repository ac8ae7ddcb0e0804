// Uploads a product photo to the media store.
import { ErrorCode, ShopError } from '@showcart/domain';

const MAX_EDGE_PIXELS = 1600;

/** Scales the photo down for phones. Encoding it again also drops its location data. */
async function encodeImage(file) {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new ShopError(ErrorCode.MEDIA_REJECTED);
  });
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/webp', quality: 0.85 });
}

/** Resolves to the image's public address. */
export async function uploadProductImage(runOperatorAction, file) {
  const image = await encodeImage(file);
  const { uploadUrl, headers, url } = await runOperatorAction('createProductImageUpload', {
    contentType: image.type,
    size: image.size,
  });
  const response = await fetch(uploadUrl, { method: 'PUT', headers, body: image });
  if (!response.ok) throw new ShopError(ErrorCode.MEDIA_REJECTED);
  return url;
}
