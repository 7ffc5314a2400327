// Decodes and resizes images in memory. An image is `{ pixels, width, height }` in 8-bit RGB.
const sharp = require('sharp');
const { ImageDecodeError } = require('../errors');

const CHANNEL_COUNT = 3;
const MAX_INPUT_PIXELS = 50_000_000;
const MAX_SIDE = 2400;

// libvips would otherwise keep recent photos in its operation cache.
sharp.cache(false);

async function renderImage(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Decodes `imageBuffer` with its EXIF orientation applied. Rejects with ImageDecodeError. */
async function decodeImage(imageBuffer) {
  try {
    return await renderImage(
      sharp(imageBuffer, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS })
        .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .toColourspace('srgb'),
    );
  } catch (error) {
    throw new ImageDecodeError(`imageBuffer cannot be decoded: ${error.message}`);
  }
}

function resizeImage({ pixels, width, height }, size) {
  const raw = { width, height, channels: CHANNEL_COUNT };
  return renderImage(sharp(pixels, { raw }).resize({ ...size, fit: 'fill' }));
}

module.exports = { CHANNEL_COUNT, decodeImage, resizeImage };
