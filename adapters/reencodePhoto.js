import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/**
 * Saves the pixels of the photo at `uri` as a new JPEG of at most MAX_EDGE_PIXELS, and resolves
 * to its URI. The EXIF data, with the location in it, is not carried over.
 */
export async function reencodePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image = null;
  try {
    // The picker's width and height can be 0 or ignore rotation, so the decoded image is measured.
    image = await context.renderAsync();
    const longEdge = image.width >= image.height ? 'width' : 'height';
    if (image[longEdge] > MAX_EDGE_PIXELS) {
      const resizedImage = await context.resize({ [longEdge]: MAX_EDGE_PIXELS }).renderAsync();
      image.release();
      image = resizedImage;
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    image?.release();
    context.release();
  }
}
