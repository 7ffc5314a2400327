// Corrects text that is too garbled for the term matcher: script, arcs and cropped words.
const { buildNameKey } = require('@aftersip/common/text');
const { distance } = require('fastest-levenshtein');
const { TERM_ENTRIES, getSpellings } = require('../../knowledge/terms');
const boilerplateGroups = require('../data/boilerplate.json');
const markerGroups = require('../data/producerMarkers.json');
const qualifierGroups = require('../data/qualifiers.json');

// An error rate is the edit distance over the length of the longer text. Styles and stock phrases
// are on most labels, so they are the likelier reading even at a higher rate.
const MAX_ERROR_RATE = 0.25;
const MAX_STYLE_ERROR_RATE = 0.3;
const MAX_PHRASE_ERROR_RATE = 0.35;

// The reader mostly substitutes letters. Text that lacks a larger share of them is another word.
const MAX_MISSING_LETTER_RATE = 0.18;

// Shorter keys are too often near a known spelling by chance.
const MIN_KEY_LENGTH = 5;
const MIN_MARKER_KEY_LENGTH = 7;
const MIN_ANY_COLLECTION_KEY_LENGTH = 9;
const MIN_BOILERPLATE_KEY_LENGTH = 11;

// Text that the reader is surer of than this is an unknown name, however near a known one.
const MAX_MISREAD_CONFIDENCE = 0.96;

function listPhraseSpellings(groups, maxErrorRate) {
  return groups
    .flatMap(({ phrases }) => phrases)
    .map((text) => ({ text, key: buildNameKey(text), maxErrorRate }));
}

function filterByKeyLength(spellings, minKeyLength) {
  return spellings.filter(({ key }) => key.length >= minKeyLength);
}

const PREFIX_GROUPS = markerGroups.filter(({ kind }) => kind.endsWith('Prefix'));
const BOILERPLATE_SPELLINGS = filterByKeyLength(
  listPhraseSpellings(boilerplateGroups, MAX_PHRASE_ERROR_RATE),
  MIN_BOILERPLATE_KEY_LENGTH,
);
const PREFIX_SPELLINGS = filterByKeyLength(
  listPhraseSpellings(PREFIX_GROUPS, MAX_ERROR_RATE),
  MIN_MARKER_KEY_LENGTH,
);
const TERM_SPELLINGS = TERM_ENTRIES.flatMap((entry) =>
  getSpellings(entry).map((text) => ({
    text,
    key: buildNameKey(text),
    kind: entry.kind,
    collection: entry.collection,
    maxErrorRate: entry.kind === 'style' ? MAX_STYLE_ERROR_RATE : MAX_ERROR_RATE,
  })),
);

// Brands are so many that an unknown name is often near one, so they wait for the collection.
const LONG_TERM_SPELLINGS = filterByKeyLength(
  [
    ...TERM_SPELLINGS.filter(({ kind }) => kind !== 'producer'),
    ...listPhraseSpellings([...markerGroups, ...qualifierGroups], MAX_ERROR_RATE),
  ],
  MIN_ANY_COLLECTION_KEY_LENGTH,
);

function isWithinErrorRate(firstKey, secondKey, maxErrorRate) {
  const maxDistance = maxErrorRate * Math.max(firstKey.length, secondKey.length);
  const lengthDifference = Math.abs(firstKey.length - secondKey.length);
  return lengthDifference <= maxDistance && distance(firstKey, secondKey) <= maxDistance;
}

/** Returns whether two name keys can be readings of the same text. */
function isSameReading(firstKey, secondKey) {
  return isWithinErrorRate(firstKey, secondKey, MAX_ERROR_RATE);
}

/** The reader skips an ornate initial without losing confidence in the letters that remain. */
function findNearestSpelling(key, confidence, spellings) {
  if (key.length < MIN_KEY_LENGTH) return undefined;
  const [nearest] = spellings
    .filter((spelling) => confidence <= MAX_MISREAD_CONFIDENCE || spelling.key.slice(1) === key)
    .filter((spelling) => key.length >= (1 - MAX_MISSING_LETTER_RATE) * spelling.key.length)
    .filter((spelling) => isWithinErrorRate(key, spelling.key, spelling.maxErrorRate))
    .sort((first, second) => distance(key, first.key) - distance(key, second.key));
  return nearest;
}

function findLeadingOrTrailingBoilerplate({ key, confidence }) {
  if (confidence > MAX_MISREAD_CONFIDENCE) return undefined;
  return BOILERPLATE_SPELLINGS.findLast((spelling) =>
    [key.slice(0, spelling.key.length), key.slice(-spelling.key.length)].some((part) =>
      isWithinErrorRate(part, spelling.key, spelling.maxErrorRate),
    ),
  );
}

/** Returns the text of `block` with a misread long term, legal phrase or "Château" corrected. */
function correctLine(block) {
  const { text, key, confidence, spans, unknownWords } = block;
  if (unknownWords.length === 0) return text;

  const term = findNearestSpelling(key, confidence, LONG_TERM_SPELLINGS);
  if (term) return term.text;

  // What was recognised in the line, such as its appellation, is kept after the phrase.
  const phrase = findLeadingOrTrailingBoilerplate(block);
  if (phrase) return spans.length > 0 ? `${phrase.text}, ${text}` : phrase.text;

  const [firstWord] = unknownWords;
  const prefix = findNearestSpelling(buildNameKey(firstWord), confidence, PREFIX_SPELLINGS);
  return prefix && text.startsWith(firstWord) ? prefix.text + text.slice(firstWord.length) : text;
}

/** Returns the term of `collection` that the whole of `block` misreads, or else its own text. */
function correctBlock({ text, key, confidence, spans, unknownWords }, collection) {
  if (unknownWords.length === 0 && spans.every((span) => span.isExact)) return text;
  const spellings = TERM_SPELLINGS.filter((spelling) => spelling.collection === collection);
  return findNearestSpelling(key, confidence, spellings)?.text ?? text;
}

module.exports = { MAX_MISREAD_CONFIDENCE, correctBlock, correctLine, isSameReading };
