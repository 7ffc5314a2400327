// Checks an uploaded photo's format and dimensions from its header, without decoding its pixels.
const sharp = require('sharp');

const { ApiError } = require('./errors');

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_PHOTO_BYTES = 8 * BYTES_PER_MEGABYTE;
const MAX_PHOTO_PIXELS = 50_000_000;

// The first bytes of each accepted format, in hexadecimal. Checking them keeps uploads away from
// sharp's other parsers, such as SVG and TIFF.
const SIGNATURE_LENGTH = 12;
const SIGNATURE_PATTERNS = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
};

function createNotAnImageError() {
  return new ApiError('not_an_image', 'photo: Expected a JPEG, PNG or WebP image');
}

function hasImageSignature(photo) {
  const signature = photo.toString('hex', 0, SIGNATURE_LENGTH);
  return Object.values(SIGNATURE_PATTERNS).some((pattern) => pattern.test(signature));
}

async function readDimensions(photo) {
  try {
    return await sharp(photo, { limitInputPixels: false }).metadata();
  } catch {
    throw createNotAnImageError();
  }
}

/** Rejects with `not_an_image` or `too_large` unless the `photo` buffer may be decoded. */
async function validatePhoto(photo) {
  if (!hasImageSignature(photo)) throw createNotAnImageError();
  const { width, height } = await readDimensions(photo);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError('too_large', `photo: ${width}x${height} exceeds ${MAX_PHOTO_PIXELS} pixels`);
  }
}

module.exports = { BYTES_PER_MEGABYTE, MAX_PHOTO_BYTES, createNotAnImageError, validatePhoto };
