// Re-encodes images, and clears the image view's caches.
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

/**
 * Writes a temporary JPEG whose long edge is at most `maxEdge` pixels, and returns its URI.
 * Re-encoding converts HEIC, applies the EXIF rotation and drops the location.
 */
async function encodeJpeg(sourceUri, maxEdge) {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > maxEdge) {
      const fullSizeImage = image;
      const size = image.width >= image.height ? { width: maxEdge } : { height: maxEdge };
      image = await context.resize(size).renderAsync();
      fullSizeImage.release();
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    image.release();
    context.release();
  }
}

async function clearCaches() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const images = { clearCaches, encodeJpeg };
