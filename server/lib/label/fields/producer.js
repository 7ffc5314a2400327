// Finds who made the drink: a known brand, a name with a marker, or a title by its position.
const { LEGAL_KINDS } = require('../layout/roles');
const { findSpanOfKind } = require('../vocabulary/spans');
const { removeDesignation } = require('../layout/titles');
const { hasListedWord, isDistinctiveWord, splitWords } = require('../vocabulary/words');

// Added to the prominence of a candidate's block.
const KNOWN_BRAND_BONUS = 0.6;
const MARKER_BONUS = 0.3;

const MIN_MARKED_NAME_CONFIDENCE = 0.8;
const MAX_MARKED_NAME_WORD_COUNT = 6;
const NAME_END_PATTERN = /[,，;•·|(]| [-–] |\d{3}/;
const PRODUCT_KINDS = ['style', 'qualifier', 'descriptor', 'region', 'country', 'place'];
const BYLINE_PATTERN = /^(?:by|par) /i;

function findKnownBrand(block, collection) {
  const span = block.spans.find(
    ({ kind, collection: spanCollection, isAmbiguous, isExact }) =>
      kind === 'producer' &&
      (block.unknownWords.length === 0 ||
        (spanCollection === collection && !isAmbiguous && (isExact || block.role === 'title'))),
  );
  if (!span) return null;
  const bonus = span.collection === collection ? KNOWN_BRAND_BONUS : 0;
  const isWholeTitle = block.role === 'title' && !findSpanOfKind(block, ['producerSuffix']);
  const brand = isWholeTitle ? block.text : span.name;
  return { text: span.name, brand, block, isKnown: true, score: block.prominence + bonus };
}

/** Returns the offset at which a name that starts at `start` gives way to an address or the like. */
function findNameEnd({ text, spans }, start) {
  const endSpan = spans.find((span) => span.start >= start && LEGAL_KINDS.includes(span.kind));
  const [name] = text.slice(start, endSpan?.start).split(NAME_END_PATTERN);
  return start + name.length;
}

function findMarkedName(block) {
  const credit = block.spans.findLast(({ kind }) => kind === 'credit');
  const prefix = findSpanOfKind(block, ['estatePrefix', 'producerPrefix']);
  const suffix = findSpanOfKind(block, ['producerSuffix', 'legalForm']);
  if (!(credit || prefix || suffix) || block.confidence < MIN_MARKED_NAME_CONFIDENCE) return null;

  const start = credit?.end ?? (block.role === 'title' ? 0 : (prefix?.start ?? 0));
  const end = findNameEnd(block, start);
  const text = block.text.slice(start, end);
  const brand = block.text.slice(start, Math.min(suffix?.start ?? end, end));
  const isName =
    splitWords(brand).some(isDistinctiveWord) &&
    splitWords(text).length <= MAX_MARKED_NAME_WORD_COUNT;
  if (!isName || block.role === 'prefix') return null;
  return { text, brand, block, score: block.prominence + MARKER_BONUS };
}

/** On a wine label, a smaller name below every designation is the grower's. */
function isSignature(title, mainTitle, blocks) {
  const designations = blocks.filter(
    ({ role, top }) => role === 'designation' && top > mainTitle.top,
  );
  return (
    designations.length > 0 &&
    designations.every(
      ({ top, prominence }) => top < title.top || prominence < title.prominence / 2,
    )
  );
}

/** Returns 1 if `title` reads as a person or a firm ("Tern Coffee"), -1 as a product, or else 0. */
function computeProducerScore(title) {
  if (findSpanOfKind(title, PRODUCT_KINDS) || hasListedWord(title.text, 'productWords')) return -1;
  const collectionWord = findSpanOfKind(title, ['collection']);
  if (collectionWord) return collectionWord.start > 0 ? 1 : -1;
  return BYLINE_PATTERN.test(title.text) || hasListedWord(title.text, 'givenNames') ? 1 : 0;
}

function selectTitleByPosition({ titles, blocks, collection }) {
  const candidates = titles.filter((title) => !findSpanOfKind(title, ['cuveePrefix']));
  const [mainTitle, secondTitle] = candidates;
  if (!secondTitle) return mainTitle;

  const scoreDifference = computeProducerScore(secondTitle) - computeProducerScore(mainTitle);
  if (scoreDifference !== 0) return scoreDifference > 0 ? secondTitle : mainTitle;
  if (collection === 'Wine' && isSignature(secondTitle, mainTitle, blocks)) return secondTitle;
  return secondTitle.top < mainTitle.top ? secondTitle : mainTitle;
}

/**
 * Returns `{ text, brand, block, isKnown? }`, or null. `text` is the producer in full, such as
 * "Tern Brewing Co". `brand` is what its block gives to the drink's name, such as "Tern".
 */
function selectProducer(label) {
  const [bestCandidate] = label.blocks
    .filter((block) => !findSpanOfKind(block, ['importer']))
    .flatMap((block) => [findKnownBrand(block, label.collection), findMarkedName(block)])
    .filter(Boolean)
    .sort((first, second) => second.score - first.score);
  if (bestCandidate) return bestCandidate;

  const block = selectTitleByPosition(label);
  if (!block) return null;
  const removeByline = (text) => text.replace(BYLINE_PATTERN, '');
  return { text: removeByline(removeDesignation(block)), brand: removeByline(block.text), block };
}

module.exports = { selectProducer };
