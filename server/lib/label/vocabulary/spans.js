// Finds the known drink terms and the label phrases in a piece of text.
const { findTerms } = require('../../knowledge');
const { createMatcher } = require('../../knowledge/matcher');
const { matchShortNames } = require('../../knowledge/terms');

const PHRASE_GROUPS = [
  ...require('../data/boilerplate.json'),
  ...require('../data/otherProducts.json'),
  ...require('../data/producerMarkers.json'),
  ...require('../data/qualifiers.json'),
];

// A longer run of letters has probably lost its spaces. A shorter one is a word of its own.
const MIN_UNSPACED_RUN_LENGTH = 12;

const matchPhrases = createMatcher(
  PHRASE_GROUPS.flatMap(({ phrases, ...group }) => phrases.map((name) => ({ ...group, name }))),
  (entry) => [entry.name],
);

function createSpan({ entry, ...match }) {
  const { kind, name, collection = null, origin = null } = entry;
  return { kind, name, collection, origin, ...match };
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

/**
 * Returns `[{ kind, name, collection, origin, start, end, isExact, isAmbiguous }]` in text order.
 * Where two overlap, the longer is kept. With a `collection`, its short names match too.
 */
function findSpans(text, collection = null) {
  const candidates = [
    ...matchPhrases(text).map(createSpan),
    ...findTerms(text),
    ...matchShortNames(text, collection).map(createSpan),
  ]
    .filter((span) => !isInsideWord(text, span))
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

/** Returns `text` with each of `spans`, which are in text order, replaced by `getReplacement`. */
function replaceSpans(text, spans, getReplacement) {
  return spans.reduceRight(
    (result, span) => result.slice(0, span.start) + getReplacement(span) + result.slice(span.end),
    text,
  );
}

module.exports = { findSpanOfKind, findSpans, getAdjacentLetters, replaceSpans };
