// Reads detected lines. Each result is a reading, `{ line, glyphs }`.
const { isVertical, reverseLine } = require('../line');
const { cropLine } = require('./crop');
const { getCompactSize, getNaturalSize } = require('./cropSize');
const { getConfidence, getLetters, selectBetterReading } = require('./reading');

const RETRY_PROBABILITY = 0.6;
const MIN_RETRY_CONFIDENCE = 0.75;
const MAX_RETRY_GLYPH_COUNT = 32;

async function recognizeLine({ recognizer, signal }, image, line, getSize = getCompactSize) {
  const createCrop = () => cropLine(image, line, getSize(line, image));
  return { line, glyphs: await recognizer.recognizeCrop(createCrop, signal) };
}

// Vertical text may run upward or downward.
async function readLine(context, image, line) {
  const reading = await recognizeLine(context, image, line);
  if (!isVertical(line)) return reading;
  return selectBetterReading(reading, await recognizeLine(context, image, reverseLine(line)));
}

/** True for a nearly correct reading that is short enough to be a name. */
function shouldRetry(reading) {
  return (
    reading.glyphs.length <= MAX_RETRY_GLYPH_COUNT &&
    getConfidence(reading) >= MIN_RETRY_CONFIDENCE &&
    getLetters(reading).some((glyph) => glyph.probability < RETRY_PROBABILITY)
  );
}

async function readLineWithRetry(context, image, line) {
  const reading = await readLine(context, image, line);
  if (!shouldRetry(reading)) return reading;
  return selectBetterReading(
    reading,
    await recognizeLine(context, image, reading.line, getNaturalSize),
  );
}

function readLines(context, image, lines) {
  // With the long lines first, the worker threads finish at nearly the same time.
  const sortedLines = lines.toSorted((a, b) => b.length / b.height - a.length / a.height);
  return Promise.all(sortedLines.map((line) => readLineWithRetry(context, image, line)));
}

module.exports = { readLines, recognizeLine };
