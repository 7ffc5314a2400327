// Tells the words that can name something from particles and marketing filler.
const { buildNameKey } = require('@aftersip/common/text');
const words = require('../data/words.json');

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;
const LETTER_RUN_PATTERN = /\p{L}{3}/u;
const PARTICLES = new Set([...words.articles, ...words.connectors]);
const FILLER_WORDS = new Set(words.fillerWords);

function splitWords(text) {
  return text.match(WORD_PATTERN) ?? [];
}

/** Returns whether `word` is an article, a preposition or a conjunction. */
function isParticle(word) {
  return PARTICLES.has(buildNameKey(word));
}

function isFiller(word) {
  return FILLER_WORDS.has(buildNameKey(word));
}

function isMostlyUppercase(text) {
  return text.replace(/\P{Lu}/gu, '').length > text.replace(/\P{Ll}/gu, '').length;
}

function isDistinctiveWord(word) {
  return LETTER_RUN_PATTERN.test(word) && !isParticle(word) && !isFiller(word);
}

/** Returns whether `text` has a word of the list `listName` in words.json. */
function hasListedWord(text, listName) {
  return splitWords(text).some((word) => words[listName].includes(buildNameKey(word)));
}

module.exports = {
  hasListedWord,
  isDistinctiveWord,
  isFiller,
  isMostlyUppercase,
  isParticle,
  splitWords,
};
