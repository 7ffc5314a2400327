// Finds how a photo must be rotated for its text to be upright.
const { computeFraction } = require('../text/statistics');
const { isVertical, reverseLine } = require('./line');
const { sumBy } = require('./math');
const { recognizeLine } = require('./recognition/lineReader');
const { getConfidence, getLetters, scoreReading } = require('./recognition/reading');

const MIN_VERTICAL_FRACTION = 0.6;
// The direction of a shorter line is a guess, so it is no evidence.
const MIN_ASPECT_RATIO = 2.5;
const SAMPLE_COUNT = 6;
const MAX_SAMPLE_ASPECT_RATIO = 6;
// Inverted text rarely produces a line with this many letters at this confidence.
const CONCLUSIVE_LETTER_COUNT = 6;
const CONCLUSIVE_CONFIDENCE = 0.95;
const MIN_CONCLUSIVE_FRACTION = 0.2;
// Most photos are upright, so text that is illegible both ways is no reason to rotate one.
const MIN_SCORE_MARGIN = 0.5;

// Weighted by area, so that vertical small print beside a label's name does not decide.
function isSideways(lines) {
  const getArea = (someLines) => sumBy(someLines, (line) => line.length * line.height);
  const longLines = lines.filter((line) => line.length > MIN_ASPECT_RATIO * line.height);
  return getArea(longLines.filter(isVertical)) > MIN_VERTICAL_FRACTION * getArea(longLines);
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

function isConclusive(reading) {
  return (
    !isVertical(reading.line) &&
    getLetters(reading).length >= CONCLUSIVE_LETTER_COUNT &&
    getConfidence(reading) >= CONCLUSIVE_CONFIDENCE
  );
}

/** True if `readings` are too good to have come from an inverted photo. */
const isUpright = (readings) => computeFraction(readings, isConclusive) >= MIN_CONCLUSIVE_FRACTION;

async function scoreLines(context, image, lines) {
  const readings = await Promise.all(lines.map((line) => recognizeLine(context, image, line)));
  return sumBy(readings, scoreReading);
}

async function areInverted(context, image, samples) {
  const [forwardScore, reverseScore] = await Promise.all([
    scoreLines(context, image, samples),
    scoreLines(context, image, samples.map(reverseLine)),
  ]);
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

module.exports = { findRotation, isSideways, isUpright };
