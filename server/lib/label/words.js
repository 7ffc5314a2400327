// Tells the words that can name something from particles and marketing filler.
const { buildNameKey } = require('@aftersip/common/text');
const { fillerWords, particles } = require('./data/words.json');

const PARTICLES = new Set(particles);
const FILLER_WORDS = new Set(fillerWords);
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;
const LETTER_RUN_PATTERN = /\p{L}{3}/u;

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

module.exports = { isDistinctiveWord, isParticle, splitWords };
