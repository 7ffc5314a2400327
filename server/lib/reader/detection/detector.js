// Finds lines of text with the PP-OCR detection model, which marks the core of each line.
const { CHANNEL_COUNT, extractRegion } = require('../image');
const { createSession } = require('../models/session');
const { findComponents } = require('./components');
const { fitLines } = require('./lineFitting');

const SIDE_MULTIPLE = 32;
// ImageNet statistics, which PaddleOCR applies to the channels in BGR order.
const CHANNEL_MEANS = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225];

const roundSide = (side) => Math.max(1, Math.round(side / SIDE_MULTIPLE)) * SIDE_MULTIPLE;

/** Writes the normalised planes of an image into `buffer`, and returns the model's input. */
function buildInput({ pixels, width, height }, buffer) {
  const pixelCount = width * height;
  const values = buffer.subarray(0, CHANNEL_COUNT * pixelCount);
  for (let plane = 0; plane < CHANNEL_COUNT; plane++) {
    const channel = CHANNEL_COUNT - 1 - plane;
    const planeValues = values.subarray(plane * pixelCount);
    const scale = 1 / (255 * CHANNEL_DEVIATIONS[plane]);
    const shift = CHANNEL_MEANS[plane] / CHANNEL_DEVIATIONS[plane];
    for (let index = 0; index < pixelCount; index++) {
      planeValues[index] = pixels[index * CHANNEL_COUNT + channel] * scale - shift;
    }
  }
  return { values, width, height };
}

async function createDetector({ model, threadCount }) {
  const sessionOptions = {
    intraOpNumThreads: threadCount,
    // Idle threads must not spin, because the recognition workers need the cores next.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  };
  let session = await createSession(model, sessionOptions);
  // Reused because it takes 10 MB. Calls of detectLines therefore must not overlap.
  let inputBuffer = new Float32Array();

  /** Runs the model on `region` resized by `scale`. Returns lines in `image` coordinates. */
  async function detectLines(image, region, scale) {
    const width = roundSide(region.width * scale);
    const height = roundSide(region.height * scale);
    const resizedImage = await extractRegion(image, region, { width, height });
    const valueCount = resizedImage.pixels.length;
    if (inputBuffer.length < valueCount) inputBuffer = new Float32Array(valueCount);
    const input = buildInput(resizedImage, inputBuffer);
    const [probabilities] = Object.values(await session.runInference(input));

    const [pixelWidth, pixelHeight] = [region.width / width, region.height / height];
    const getX = (index) => region.left + ((index % width) + 0.5) * pixelWidth;
    const getY = (index) => region.top + (Math.floor(index / width) + 0.5) * pixelHeight;
    const components = findComponents(probabilities, width).map((indices) => ({
      xs: indices.map(getX),
      ys: indices.map(getY),
    }));
    return fitLines(components, Math.sqrt(pixelWidth * pixelHeight));
  }

  /** Returns the session's memory arena to the system. The next run allocates it again. */
  async function releaseMemory() {
    await session.release();
    session = await createSession(model, sessionOptions);
  }

  return { detectLines, releaseMemory };
}

module.exports = { createDetector };
