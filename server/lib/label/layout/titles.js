// Selects the proper names on a label that are large and clear enough to use.
const { isSameReading } = require('../vocabulary/misreadings');
const { DESIGNATION_KINDS } = require('./roles');
const { isDistinctiveWord, splitWords } = require('../vocabulary/words');

const MIN_TITLE_PROMINENCE = 0.22;
const MIN_TITLE_CONFIDENCE = 0.75;

// The reader turns crests and ornaments into a few letters, seldom with high confidence.
const MAX_SHORT_KEY_LENGTH = 4;
const MIN_SHORT_TITLE_CONFIDENCE = 0.85;

/** Returns whether `key` repeats all or part of `otherKey`, as a neck label or a gift box does. */
function isRepetition(key, otherKey) {
  return otherKey.includes(key) || isSameReading(key, otherKey);
}

function isLegibleTitle({ role, key, prominence, confidence }) {
  const minConfidence =
    key.length <= MAX_SHORT_KEY_LENGTH ? MIN_SHORT_TITLE_CONFIDENCE : MIN_TITLE_CONFIDENCE;
  return role === 'title' && prominence >= MIN_TITLE_PROMINENCE && confidence >= minConfidence;
}

/** Returns the distinct, legible titles among `blocks`, in the same order. */
function selectTitles(blocks) {
  return blocks
    .filter(isLegibleTitle)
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
