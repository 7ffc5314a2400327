// Reads detected lines. Each result is a reading, `{ line, glyphs }`.
const { isVertical, reverseLine } = require('../line');
const { cropLine } = require('./crop');
const { getCompactSize, getNaturalSize } = require('./cropSize');
const { getConfidence, getLetters, selectBetterReading } = require('./reading');

// A lower line, in photo pixels and with its padding, is illegible.
const MIN_LINE_HEIGHT = 8;
// A letter below this probability is worth a second reading, at the line's natural width.
const RETRY_PROBABILITY = 0.6;
const MIN_RETRY_CONFIDENCE = 0.75;
const MIN_RETRY_LETTER_COUNT = 4;
const MAX_RETRY_LETTER_COUNT = 26;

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
  const letters = getLetters(reading);
  return (
    letters.length >= MIN_RETRY_LETTER_COUNT &&
    letters.length <= MAX_RETRY_LETTER_COUNT &&
    getConfidence(reading) >= MIN_RETRY_CONFIDENCE &&
    letters.some((glyph) => glyph.probability < RETRY_PROBABILITY)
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

/** Resolves to a reading for each legible line, in no particular order. */
function readLines(context, image, lines) {
  // With the long lines first, the worker threads finish at nearly the same time.
  const sortedLines = lines
    .filter((line) => line.height >= MIN_LINE_HEIGHT)
    .sort((a, b) => b.length / b.height - a.length / a.height);
  return Promise.all(sortedLines.map((line) => readLineWithRetry(context, image, line)));
}

module.exports = { readLines, recognizeLine };
