// Selects the proper names on a label that are large and clear enough to use.
const { isSameReading } = require('../vocabulary/misreadings');
const { findSpanOfKind, listSpansOfKind } = require('../vocabulary/spans');
const { isDistinctiveWord, splitWords } = require('../vocabulary/words');
const { DESIGNATION_KINDS } = require('./roles');

const MIN_TITLE_PROMINENCE = 0.22;
const MIN_TITLE_CONFIDENCE = 0.75;

// The reader turns crests and ornaments into a few letters, seldom with high confidence.
const MAX_SHORT_KEY_LENGTH = 4;
const MIN_SHORT_TITLE_CONFIDENCE = 0.8;

// Small print that the reader is unsure of comes out as one long run of letters.
const UNSPACED_RUN_PATTERN = /[\p{L}\d]{14}/u;
const MIN_UNSPACED_TITLE_CONFIDENCE = 0.92;

// Smaller text that starts in lower case is the rest of a word or of a sentence.
const MIN_LOWERCASE_TITLE_PROMINENCE = 0.6;

/** Returns whether `key` repeats all or part of `otherKey`, as a neck label or a gift box does. */
function isRepetition(key, otherKey) {
  return otherKey.includes(key) || isSameReading(key, otherKey);
}

function getMinConfidence({ text, key }) {
  if (UNSPACED_RUN_PATTERN.test(text)) return MIN_UNSPACED_TITLE_CONFIDENCE;
  return key.length <= MAX_SHORT_KEY_LENGTH ? MIN_SHORT_TITLE_CONFIDENCE : MIN_TITLE_CONFIDENCE;
}

function isLegible(title) {
  const minProminence = /^\p{Ll}/u.test(title.text)
    ? MIN_LOWERCASE_TITLE_PROMINENCE
    : MIN_TITLE_PROMINENCE;
  return title.prominence >= minProminence && title.confidence >= getMinConfidence(title);
}

/** The law puts "Appellation Contrôlée" and the like directly under the place that it protects. */
function isUnknownAppellation(title, blocks) {
  const isDirectlyBelow = (block) => Math.abs(block.top - title.bottom) < title.fontSize;
  return (
    title.prominence < 1 &&
    blocks.some((block) => findSpanOfKind(block, ['appellation']) && isDirectlyBelow(block)) &&
    listSpansOfKind(blocks, ['region']).length === 0
  );
}

/** Returns the distinct, legible titles among `blocks`, in the same order. */
function selectTitles(blocks) {
  return blocks
    .filter(
      (block) => block.role === 'title' && isLegible(block) && !isUnknownAppellation(block, blocks),
    )
    .filter(
      (title, index, titles) =>
        !titles.slice(0, index).some((earlier) => isRepetition(title.key, earlier.key)),
    );
}

/** Returns the text of `title` without the designation that ends it: "Tern" of "Tern Pale Ale". */
function removeDesignation({ text, spans }) {
  let end = text.length;
  for (const span of spans.toReversed()) {
    const isLast = !splitWords(text.slice(span.end, end)).some(isDistinctiveWord);
    if (!isLast || span.start === 0 || !DESIGNATION_KINDS.includes(span.kind)) break;
    end = span.start;
  }
  return text.slice(0, end);
}

module.exports = { isRepetition, removeDesignation, selectTitles };
