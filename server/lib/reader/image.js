// Decodes and resizes images in memory. An image is `{ pixels, width, height }` in 8-bit RGB.
const sharp = require('sharp');
const { ImageDecodeError } = require('./errors');

const CHANNEL_COUNT = 3;
// The default, failOn 'warning', rejects the slightly malformed JPEGs of some phone cameras.
const INPUT_OPTIONS = { autoOrient: true, failOn: 'error' };
// Bounds the memory of the sharpened and rotated copies. The app uploads at most 1,600 pixels.
const MAX_SIDE = 2000;
// Both black and white lettering stay legible on gray.
const TRANSPARENCY_BACKGROUND = '#a0a0a0';
const SHARPEN_KERNEL = { width: 3, height: 3, kernel: [0, -1, 0, -1, 7, -1, 0, -1, 0] };

// libvips would otherwise keep recent photos in its operation cache.
sharp.cache(false);

async function renderImage(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

async function readEncodedImage(imageBuffer, readPipeline) {
  try {
    return await readPipeline(sharp(imageBuffer, INPUT_OPTIONS));
  } catch (error) {
    throw new ImageDecodeError(`imageBuffer cannot be decoded: ${error.message}`);
  }
}

/** Reads only the header of `imageBuffer`. Rejects with ImageDecodeError. */
async function countPixels(imageBuffer) {
  const { width, height } = await readEncodedImage(imageBuffer, (pipeline) => pipeline.metadata());
  return width * height;
}

/** Decodes `imageBuffer` with its EXIF orientation applied. Rejects with ImageDecodeError. */
function decodeImage(imageBuffer) {
  return readEncodedImage(imageBuffer, (pipeline) =>
    renderImage(
      pipeline
        .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: TRANSPARENCY_BACKGROUND })
        .toColourspace('srgb'),
    ),
  );
}

function openImage({ pixels, width, height }) {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

/** Returns `region` (`{ left, top, width, height }`) of `image`, stretched to `size`. */
function extractRegion(image, region, size) {
  return renderImage(
    openImage(image)
      .extract(region)
      .resize({ ...size, fit: 'fill' }),
  );
}

function rotateImage(image, clockwiseDegrees) {
  return renderImage(openImage(image).rotate(clockwiseDegrees));
}

function sharpenImage(image) {
  return renderImage(openImage(image).convolve(SHARPEN_KERNEL));
}

module.exports = {
  CHANNEL_COUNT,
  countPixels,
  decodeImage,
  extractRegion,
  rotateImage,
  sharpenImage,
};
