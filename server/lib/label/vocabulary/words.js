// Tells the words that can name something from particles and marketing filler.
const { buildNameKey } = require('@aftersip/common/text');
const words = require('../data/words.json');

const MIN_CROPPED_WORD_LENGTH = 7;
const CROPPED_LETTER_COUNTS = [1, 2, 3];
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;
const LETTER_RUN_PATTERN = /\p{L}{3}/u;

/** A word on an arc or at the edge of a bottle loses its first or last letters. */
function listCroppedForms(word) {
  return CROPPED_LETTER_COUNTS.flatMap((count) => [
    word.slice(count),
    word.slice(0, -count),
  ]).filter((form) => form.length >= MIN_CROPPED_WORD_LENGTH);
}

const PARTICLES = new Set([...words.articles, ...words.connectors]);
const FILLER_WORDS = new Set(
  words.fillerWords.flatMap((word) => [word, ...listCroppedForms(word)]),
);

function splitWords(text) {
  return text.match(WORD_PATTERN) ?? [];
}

/** Returns whether `word` is an article, a preposition or a conjunction. */
function isParticle(word) {
  return PARTICLES.has(buildNameKey(word));
}

function isDistinctiveWord(word) {
  return (
    LETTER_RUN_PATTERN.test(word) && !isParticle(word) && !FILLER_WORDS.has(buildNameKey(word))
  );
}

/** Returns whether `text` has a word of the list `listName` in words.json. */
function hasListedWord(text, listName) {
  return splitWords(text).some((word) => words[listName].includes(buildNameKey(word)));
}

module.exports = { hasListedWord, isDistinctiveWord, isParticle, splitWords };
