// Finds the known drink terms and the label phrases in a piece of text.
const { findTerms } = require('../../knowledge');
const { createMatcher } = require('../../knowledge/matcher');
const { matchShortNames } = require('../../knowledge/terms');
const { ambiguousPhrases } = require('../data/words.json');
const { isFiller } = require('./words');

const PHRASE_GROUPS = [
  ...require('../data/boilerplate.json'),
  ...require('../data/otherProducts.json'),
  ...require('../data/producerMarkers.json'),
  ...require('../data/qualifiers.json'),
];
const PLACE_GROUPS = [
  ...require('../data/cities.json'),
  {
    kind: 'place',
    country: 'United States',
    phrases: Object.values(require('../data/usStates.json')),
  },
];

// A longer run of letters has probably lost its spaces. A shorter one is a word of its own.
const MIN_UNSPACED_RUN_LENGTH = 12;

function createPhraseMatcher(groups) {
  const entries = groups.flatMap(({ phrases, ...group }) =>
    phrases.map((name) => ({ ...group, name })),
  );
  return createMatcher(entries, (entry) => [entry.name]);
}

const matchPhrases = createPhraseMatcher(PHRASE_GROUPS);
const matchPlaces = createPhraseMatcher(PLACE_GROUPS);

function createSpan({ entry, ...match }) {
  const { kind, name, collection = null, country = null } = entry;
  const origin = kind === 'place' ? `${name}, ${country}` : (entry.origin ?? country);
  const isAmbiguous = match.isAmbiguous || ambiguousPhrases.includes(name);
  return { kind, name, collection, origin, ...match, isAmbiguous };
}

const getSpanLength = ({ start, end }) => end - start;
const isOverlapping = (first, second) => first.start < second.end && second.start < first.end;

/** Returns the letters that touch `span` in `text`, as `[before, after]`. */
function getAdjacentLetters(text, { start, end }) {
  const [lettersBefore] = text.slice(0, start).split(/\P{L}/u).slice(-1);
  const [lettersAfter] = text.slice(end).split(/\P{L}/u);
  return [lettersBefore, lettersAfter];
}

function isInsideWord(text, span) {
  const letterCount = getAdjacentLetters(text, span).join('').length;
  return (
    !span.isExact && letterCount > 0 && letterCount + getSpanLength(span) < MIN_UNSPACED_RUN_LENGTH
  );
}

/** "Special" is a word of its own, and not a misreading of "Especial". */
function isCommonWord(text, { start, end, isExact }) {
  return !isExact && isFiller(text.slice(start, end));
}

/**
 * Returns `[{ kind, name, collection, origin, start, end, isExact, isAmbiguous }]` in text order.
 * Where two overlap, the longer is kept. With a `collection`, its short names match too.
 */
function findSpans(text, collection = null) {
  const candidates = [
    ...matchPhrases(text).map(createSpan),
    ...findTerms(text),
    ...matchShortNames(text, collection).map(createSpan),
    ...matchPlaces(text).map(createSpan),
  ]
    .filter((span) => !isInsideWord(text, span) && !isCommonWord(text, span))
    .sort(
      (first, second) =>
        getSpanLength(second) - getSpanLength(first) || second.isExact - first.isExact,
    );

  const spans = [];
  for (const candidate of candidates) {
    if (!spans.some((span) => isOverlapping(span, candidate))) spans.push(candidate);
  }
  return spans.sort((first, second) => first.start - second.start);
}

/** Returns the first span of `block` whose kind is one of `kinds`, or undefined. */
function findSpanOfKind(block, kinds) {
  return block.spans.find((span) => kinds.includes(span.kind));
}

/** Returns the spans of all `blocks` whose kind is one of `kinds`. */
function listSpansOfKind(blocks, kinds) {
  return blocks.flatMap((block) => block.spans).filter((span) => kinds.includes(span.kind));
}

/** Returns `text` with each of `spans`, which are in text order, replaced by `getReplacement`. */
function replaceSpans(text, spans, getReplacement) {
  return spans.reduceRight(
    (result, span) => result.slice(0, span.start) + getReplacement(span) + result.slice(span.end),
    text,
  );
}

module.exports = { findSpanOfKind, findSpans, getAdjacentLetters, listSpansOfKind, replaceSpans };
