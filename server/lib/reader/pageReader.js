// The OCR pipeline: decode the photo, rotate it upright, detect its lines and read each one.
// Throughout the reader, `context` is `{ detector, recognizer, signal }`.
const { computeMedian } = require('../text/statistics');
const { reduceBlur } = require('./blur');
const { buildBoxes } = require('./boxes');
const { detectOverview, detectZoomedLines, MAX_PIXEL_COUNT } = require('./detection/passes');
const { countPixels, decodeImage, rotateImage } = require('./image');
const { findRotation, isSideways, isUpright } = require('./orientation');
const { removeOverlaps } = require('./overlaps');
const { readLines } = require('./recognition/lineReader');

// A label gets the smaller input, because large lettering fragments at a high resolution.
const OVERVIEW_PIXEL_COUNTS = { menu: MAX_PIXEL_COUNT, label: 400_000 };
// The detector merges or misses lines that are lower than this in its input, in pixels.
const MIN_RELIABLE_LINE_HEIGHT = 14;
// A progressive JPEG or interlaced PNG is decoded at full size, at 3 to 8 bytes per pixel.
const LARGE_PHOTO_PIXEL_COUNT = 8_000_000;

async function prepareImage({ detector }, imageBuffer) {
  if ((await countPixels(imageBuffer)) > LARGE_PHOTO_PIXEL_COUNT) await detector.releaseMemory();
  return reduceBlur(await decodeImage(imageBuffer));
}

// A menu's lines are many and of similar size, so it is read at one scale.
async function readMenu(context, overview) {
  const lineHeight = computeMedian(overview.lines.map((line) => line.height)) * overview.scale;
  const hasSmallPrint = lineHeight < MIN_RELIABLE_LINE_HEIGHT;
  const zoomedLines = hasSmallPrint ? await detectZoomedLines(context, overview) : [];
  return readLines(context, overview.image, zoomedLines.length > 0 ? zoomedLines : overview.lines);
}

// A label mixes large lettering with small print, so the readings at two scales compete.
async function readLabel(context, overview) {
  const lines = [...overview.lines, ...(await detectZoomedLines(context, overview))];
  return removeOverlaps(await readLines(context, overview.image, lines));
}

/** Resolves to `{ image, readings }`, with `image` rotated upright. */
async function readUpright(context, image, kind) {
  const readOverview = kind === 'menu' ? readMenu : readLabel;
  const pixelCount = OVERVIEW_PIXEL_COUNTS[kind];
  const overview = await detectOverview(context, image, pixelCount);

  // Nearly every photo is upright, and its readings prove that at no extra cost.
  const readings = isSideways(overview.lines) ? [] : await readOverview(context, overview);
  const rotation = isUpright(readings) ? 0 : await findRotation(context, image, overview.lines);
  if (rotation === 0) return { image, readings };

  const rotatedImage = await rotateImage(image, rotation);
  const rotatedOverview = await detectOverview(context, rotatedImage, pixelCount);
  return { image: rotatedImage, readings: await readOverview(context, rotatedOverview) };
}

/** Resolves to a Page, `{ width, height, boxes }`. `kind` is 'menu' or 'label'. */
async function readPage(context, imageBuffer, kind) {
  const preparedImage = await prepareImage(context, imageBuffer);
  const { image, readings } = await readUpright(context, preparedImage, kind);
  return { width: image.width, height: image.height, boxes: buildBoxes(readings, kind) };
}

module.exports = { readPage };
