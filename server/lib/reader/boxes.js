// Turns readings into the boxes of a Page: `{ text, confidence, corners }`.
const { computeMedian } = require('../text/statistics');
const { getCorners, sliceLine } = require('./line');
const { getConfidence } = require('./recognition/reading');

const MIN_CONFIDENCE = 0.5;
// The model was trained mostly on Chinese, so the space class often loses to blank between words.
const SPACE_THRESHOLD = 0.03;
// Capitals on a label need more evidence, because they are often widely spaced.
const LABEL_CAPITALS_SPACE_THRESHOLD = 0.1;
const LOWERCASE_PATTERN = /\p{Ll}/u;
// A gap of this many character pitches separates columns, not words.
const COLUMN_GAP_PITCHES = 4.5;
// In a less certain reading, a gap is more likely to be characters that the model missed.
const MIN_SPLIT_CONFIDENCE = 0.9;
// The dictionary has only the full-width pound sign, and both forms of most ASCII characters.
const FULL_WIDTH_PATTERN = /[\u3000\uff01-\uff5e\uffe0-\uffe6]/g;

function getSpaceThreshold(glyphs, kind) {
  const hasLowercase = glyphs.some((glyph) => LOWERCASE_PATTERN.test(glyph.character));
  return kind === 'label' && !hasLowercase ? LABEL_CAPITALS_SPACE_THRESHOLD : SPACE_THRESHOLD;
}

function joinGlyphs(glyphs, kind) {
  const spaceThreshold = getSpaceThreshold(glyphs, kind);
  return glyphs
    .map(({ character, spaceProbability }) =>
      spaceProbability > spaceThreshold ? ` ${character}` : character,
    )
    .join('')
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .trim();
}

/** Splits a reading that spans several columns into one reading for each. */
function splitColumns(reading) {
  if (getConfidence(reading) < MIN_SPLIT_CONFIDENCE) return [reading];
  const { line, glyphs } = reading;
  const gaps = glyphs.slice(1).map((glyph, index) => glyph.position - glyphs[index].position);
  const pitch = computeMedian(gaps);

  const columns = [[glyphs[0]]];
  gaps.forEach((gap, index) => {
    if (gap > COLUMN_GAP_PITCHES * pitch) columns.push([]);
    columns.at(-1).push(glyphs[index + 1]);
  });
  return columns.map((column, index) => {
    const start = index === 0 ? 0 : column[0].position - pitch;
    const end = index === columns.length - 1 ? 1 : column.at(-1).position + pitch;
    return { line: sliceLine(line, start, end), glyphs: column };
  });
}

/** Returns the legible `readings` as boxes, ordered from top to bottom. */
function buildBoxes(readings, kind) {
  return readings
    .flatMap(splitColumns)
    .map((reading) => ({
      text: joinGlyphs(reading.glyphs, kind),
      confidence: getConfidence(reading),
      corners: getCorners(reading.line).map((corner) => corner.map(Math.round)),
    }))
    .filter((box) => box.text !== '' && box.confidence >= MIN_CONFIDENCE)
    .sort((a, b) => a.corners[0][1] - b.corners[0][1]);
}

module.exports = { buildBoxes };
