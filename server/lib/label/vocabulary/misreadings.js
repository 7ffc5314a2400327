// Recognises text that is too garbled for the term matcher: arcs, script and small print.
const { buildNameKey } = require('@aftersip/common/text');
const { distance } = require('fastest-levenshtein');
const { TERM_ENTRIES, getSpellings } = require('../../knowledge/terms');
const boilerplateGroups = require('../data/boilerplate.json');

// An error rate is the edit distance over the length of the longer text.
const MAX_ERROR_RATE = 0.25;
const MAX_STYLE_ERROR_RATE = 0.3;
const MAX_BOILERPLATE_ERROR_RATE = 0.35;
const MIN_BOILERPLATE_KEY_LENGTH = 11;
const MIN_TERM_KEY_LENGTH = 5;

// Text that the reader is surer of than this is an unknown name, however near a known one.
const MAX_MISREAD_CONFIDENCE = 0.95;

const BOILERPLATE_KEYS = boilerplateGroups
  .flatMap(({ phrases }) => phrases.map(buildNameKey))
  .filter((key) => key.length >= MIN_BOILERPLATE_KEY_LENGTH);

const TERM_SPELLINGS = TERM_ENTRIES.flatMap((entry) =>
  getSpellings(entry).map((text) => ({
    text,
    key: buildNameKey(text),
    collection: entry.collection,
    maxErrorRate: entry.kind === 'style' ? MAX_STYLE_ERROR_RATE : MAX_ERROR_RATE,
  })),
).filter(({ key }) => key.length >= MIN_TERM_KEY_LENGTH);

function computeErrorRate(firstKey, secondKey) {
  return distance(firstKey, secondKey) / Math.max(firstKey.length, secondKey.length);
}

/** Returns whether two name keys can be readings of the same text. */
function isSameReading(firstKey, secondKey) {
  return computeErrorRate(firstKey, secondKey) <= MAX_ERROR_RATE;
}

/** Returns whether `block` starts or ends with something near a boilerplate phrase. */
function isMisreadBoilerplate({ key, confidence }) {
  if (confidence > MAX_MISREAD_CONFIDENCE) return false;
  return BOILERPLATE_KEYS.some((phraseKey) =>
    [key.slice(0, phraseKey.length), key.slice(-phraseKey.length)].some(
      (part) => computeErrorRate(part, phraseKey) <= MAX_BOILERPLATE_ERROR_RATE,
    ),
  );
}

/** Returns the term of `collection` that the whole of `block` misreads, or else its own text. */
function correctText({ text, key, confidence, unknownWords }, collection) {
  if (unknownWords.length === 0 || confidence > MAX_MISREAD_CONFIDENCE) return text;
  const [nearest] = TERM_SPELLINGS.filter(
    (spelling) =>
      spelling.collection === collection &&
      computeErrorRate(key, spelling.key) <= spelling.maxErrorRate,
  ).sort((first, second) => distance(key, first.key) - distance(key, second.key));
  return nearest?.text ?? text;
}

module.exports = { correctText, isMisreadBoilerplate, isSameReading };
