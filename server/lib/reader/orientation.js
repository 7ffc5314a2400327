// Finds how a photo must be rotated for its text to be upright.
const { isVertical, reverseLine } = require('./line');
const { sumBy } = require('./math');
const { recognizeLine } = require('./recognition/lineReader');
const { getConfidence, getLetters, scoreReading } = require('./recognition/reading');

const MIN_VERTICAL_FRACTION = 0.6;
const SAMPLE_COUNT = 6;
const MAX_SAMPLE_ASPECT_RATIO = 6;
// Inverted text does not produce this many letters at this confidence.
const CONCLUSIVE_LETTER_COUNT = 6;
const CONCLUSIVE_CONFIDENCE = 0.95;
const FIRST_ROUND_SAMPLE_COUNT = 2;
// Most photos are upright, so text that is illegible both ways is no reason to rotate one.
const MIN_SCORE_MARGIN = 0.5;

function isSideways(lines) {
  const getTextAmount = (someLines) => sumBy(someLines, (line) => line.length / line.height);
  return getTextAmount(lines.filter(isVertical)) > MIN_VERTICAL_FRACTION * getTextAmount(lines);
}

/** Returns the middle parts of the largest lines, directed rightward or downward. */
function selectSamples(lines) {
  return lines
    .map((line) => ({
      ...line,
      length: Math.min(line.length, MAX_SAMPLE_ASPECT_RATIO * line.height),
    }))
    .sort((a, b) => b.length - a.length)
    .slice(0, SAMPLE_COUNT)
    .map((line) => (isVertical(line) && line.angle < 0 ? reverseLine(line) : line));
}

const isConclusive = (reading) =>
  getLetters(reading).length >= CONCLUSIVE_LETTER_COUNT &&
  getConfidence(reading) >= CONCLUSIVE_CONFIDENCE;

async function areInverted(context, image, samples) {
  const recognizeLines = (lines) =>
    Promise.all(lines.map((line) => recognizeLine(context, image, line)));

  const firstReadings = await recognizeLines(samples.slice(0, FIRST_ROUND_SAMPLE_COUNT));
  if (firstReadings.some(isConclusive)) return false;
  const otherReadings = await recognizeLines(samples.slice(FIRST_ROUND_SAMPLE_COUNT));
  if (otherReadings.some(isConclusive)) return false;

  const forwardScore = sumBy([...firstReadings, ...otherReadings], scoreReading);
  const reverseScore = sumBy(await recognizeLines(samples.map(reverseLine)), scoreReading);
  return reverseScore > Math.max(forwardScore, 0) + MIN_SCORE_MARGIN;
}

/** Resolves to the clockwise rotation in degrees: 0, 90, 180 or 270. */
async function findRotation(context, image, lines) {
  if (isSideways(lines)) {
    const samples = selectSamples(lines.filter(isVertical));
    return (await areInverted(context, image, samples)) ? 90 : 270;
  }
  const samples = selectSamples(lines.filter((line) => !isVertical(line)));
  return (await areInverted(context, image, samples)) ? 180 : 0;
}

module.exports = { findRotation };
