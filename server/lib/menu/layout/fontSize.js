// Estimates font sizes. A box's height alone is too noisy to tell a name from its description.
const { computeMedian } = require('../../text/statistics');

// Approximate advance widths, in ems.
const GLYPH_WIDTHS = [
  [/[ iljtfrI.,:;'’!|()-]/, 0.3],
  [/[mwMW%]/, 0.85],
  [/\p{Lu}/u, 0.66],
  [/\p{sc=Han}/u, 1],
];
const DEFAULT_GLYPH_WIDTH = 0.54;
const DESCENDER_PATTERN = /[gjpqy(),]/;
const HEIGHT_RATIO_WITHOUT_DESCENDERS = 0.9;
// Below this the reader drops letters, which inflates the width per letter.
const MIN_CONFIDENCE_FOR_WIDTH = 0.85;
const MIN_LENGTH_FOR_WIDTH = 4;
const MAX_WIDTH_CORRECTION = 1.35;

function estimateFromHeight({ text, height }) {
  return DESCENDER_PATTERN.test(text) ? height : height / HEIGHT_RATIO_WITHOUT_DESCENDERS;
}

/** Returns the approximate width of `text`, in ems. */
function estimateEmCount(text) {
  let emCount = 0;
  for (const glyph of text) {
    emCount += GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? DEFAULT_GLYPH_WIDTH;
  }
  return emCount;
}

const estimateFromWidth = ({ text, left, right }) => (right - left) / estimateEmCount(text);

function hasReliableWidth({ text, confidence }) {
  return (
    confidence >= MIN_CONFIDENCE_FOR_WIDTH &&
    text.length >= MIN_LENGTH_FOR_WIDTH &&
    !text.includes('..')
  );
}

/** Returns `boxes` with `fontSize`: the geometric mean of estimates from height and from width. */
function addFontSizes(boxes) {
  const getWidthRatio = (box) => estimateFromWidth(box) / estimateFromHeight(box);
  const typicalRatio = computeMedian(boxes.filter(hasReliableWidth).map(getWidthRatio));
  return boxes.map((box) => {
    const ratio = hasReliableWidth(box) && typicalRatio ? getWidthRatio(box) / typicalRatio : 1;
    const correction = Math.min(Math.max(ratio, 1 / MAX_WIDTH_CORRECTION), MAX_WIDTH_CORRECTION);
    return { ...box, fontSize: estimateFromHeight(box) * Math.sqrt(correction) };
  });
}

module.exports = { addFontSizes, estimateEmCount };
