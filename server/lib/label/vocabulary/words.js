// Tells the words that can name something from particles and marketing filler.
const { buildNameKey } = require('@aftersip/common/text');
const words = require('../data/words.json');

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;
const LETTER_RUN_PATTERN = /\p{L}{3}/u;
const PARTICLES = new Set([...words.articles, ...words.connectors]);

// A word on an arc or at the edge of a bottle loses letters. This many still identify it.
const MIN_CROPPED_WORD_LENGTH = 8;

function splitWords(text) {
  return text.match(WORD_PATTERN) ?? [];
}

/** Returns whether `word` is an article, a preposition or a conjunction. */
function isParticle(word) {
  return PARTICLES.has(buildNameKey(word));
}

function isFiller(word) {
  const key = buildNameKey(word);
  return words.fillerWords.some((fillerWord) =>
    key.length >= MIN_CROPPED_WORD_LENGTH ? fillerWord.includes(key) : fillerWord === key,
  );
}

function isDistinctiveWord(word) {
  return LETTER_RUN_PATTERN.test(word) && !isParticle(word) && !isFiller(word);
}

/** Returns whether `text` has a word of the list `listName` in words.json. */
function hasListedWord(text, listName) {
  return splitWords(text).some((word) => words[listName].includes(buildNameKey(word)));
}

module.exports = { hasListedWord, isDistinctiveWord, isParticle, splitWords };
