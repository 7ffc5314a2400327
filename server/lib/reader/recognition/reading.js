// Rates a reading, `{ line, glyphs }`: a detected line and the glyphs recognised in it.
const { meanBy, sumBy } = require('../math');

// A glyph above this probability raises a reading's score, and one below it lowers the score.
const NEUTRAL_PROBABILITY = 0.7;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;
const LETTER_PATTERN = /\p{L}/u;

function getConfidence({ glyphs }) {
  return glyphs.length === 0 ? 0 : meanBy(glyphs, (glyph) => glyph.probability);
}

const getLetters = ({ glyphs }) => glyphs.filter((glyph) => LETTER_PATTERN.test(glyph.character));

/** Ranks alternative readings of one area: more text and higher certainty score higher. */
function scoreReading({ glyphs }) {
  const alphanumerics = glyphs.filter((glyph) => ALPHANUMERIC_PATTERN.test(glyph.character));
  return sumBy(alphanumerics, (glyph) => glyph.probability - NEUTRAL_PROBABILITY);
}

function selectBetterReading(first, second) {
  return scoreReading(second) > scoreReading(first) ? second : first;
}

module.exports = { getConfidence, getLetters, scoreReading, selectBetterReading };
