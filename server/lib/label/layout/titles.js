// Selects the proper names on a label that are large and clear enough to use.
const { matchIngredients } = require('../../knowledge/terms');
const { MAX_MISREAD_CONFIDENCE, isSameReading } = require('../vocabulary/misreadings');
const { findSpanOfKind, listSpansOfKind } = require('../vocabulary/spans');
const { isDistinctiveWord, isParticle, splitWords } = require('../vocabulary/words');
const { DESIGNATION_KINDS } = require('./roles');

const MIN_TITLE_PROMINENCE = 0.22;
const MIN_TITLE_CONFIDENCE = 0.82;

// The reader turns a crest into a few letters, and Arabic or Thai into lower-case words, but seldom
// with high confidence.
const MAX_SHORT_KEY_LENGTH = 4;
const MIN_DOUBTFUL_TITLE_CONFIDENCE = 0.88;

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
  const isDoubtful = key.length <= MAX_SHORT_KEY_LENGTH || text === text.toLowerCase();
  return isDoubtful ? MIN_DOUBTFUL_TITLE_CONFIDENCE : MIN_TITLE_CONFIDENCE;
}

function isLegible(title) {
  const firstWord = splitWords(title.text).find((word) => !isParticle(word)) ?? '';
  const minProminence = /^\p{Ll}/u.test(firstWord)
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

/** A coffee bag lists flavours in large type. A tea or a spirit is often named after them. */
function isTastingNote({ text, prominence }, collection) {
  const flavorCount = matchIngredients(text).length;
  return collection === 'Coffee' && prominence < 1 && flavorCount >= splitWords(text).length / 2;
}

/** Returns `title` with the text of its most confident reading among `titles`. */
function applyBestReading(title, titles) {
  const [{ text, key, spans, unknownWords, confidence }] = titles
    .filter((other) => other.key.length === title.key.length && isSameReading(title.key, other.key))
    .sort((first, second) => second.confidence - first.confidence);
  const isClearer = title.confidence <= MAX_MISREAD_CONFIDENCE && key !== title.key;
  return isClearer ? { ...title, text, key, spans, unknownWords, confidence } : title;
}

/** Corrects each misread title in `blocks` that is printed again, as on a neck label or a box. */
function reconcileTitles(blocks) {
  const titles = blocks.filter((block) => block.role === 'title');
  return blocks.map((block) => (titles.includes(block) ? applyBestReading(block, titles) : block));
}

/** Returns the distinct, legible titles among `blocks`, in the same order. */
function selectTitles(blocks, collection) {
  return blocks
    .filter((block) => block.role === 'title' && isLegible(block))
    .filter((title) => !isUnknownAppellation(title, blocks) && !isTastingNote(title, collection))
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

module.exports = { isRepetition, reconcileTitles, removeDesignation, selectTitles };
