// Finds who made the drink: a known brand, a name with a marker, a web address, or else a title.
const { buildNameKey } = require('@aftersip/common/text');
const { LEGAL_KINDS } = require('../layout/roles');
const { findSpanOfKind, listSpansOfKind } = require('../vocabulary/spans');
const { isDistinctiveWord, splitWords } = require('../vocabulary/words');
const { findSiteTitle, guessProducer } = require('./producerTitle');
const { parseFirmName } = require('./website');

// Added to the prominence of a candidate's block.
const KNOWN_BRAND_BONUS = 0.6;
const MARKER_BONUS = 0.3;

const MIN_MARKED_NAME_CONFIDENCE = 0.8;
const MAX_MARKED_NAME_WORD_COUNT = 6;
const NAME_END_PATTERN = /[,，;•·|(]| [-–] |\d{3}/;

// A web address is removed from the blocks, and ranks as the smallest legal text.
const WEB_ADDRESS_BLOCK = { role: 'legal', prominence: 0, top: Infinity };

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
  const isMarkerOnly = buildNameKey(brand) === buildNameKey(prefix?.name ?? '');
  const isName =
    splitWords(brand).some(isDistinctiveWord) &&
    splitWords(text).length <= MAX_MARKED_NAME_WORD_COUNT;
  if (!isName || isMarkerOnly || block.role === 'prefix') return null;
  return { text, brand, block, score: block.prominence + MARKER_BONUS };
}

/** Where the only title is not in the web address, it names the product, and the address the firm. */
function findSiteOwner(label) {
  const { siteName, titles, blocks } = label;
  const isImported = listSpansOfKind(blocks, ['importer']).length > 0;
  if (!siteName || isImported || titles.length > 1 || findSiteTitle(label)) return null;
  const text = parseFirmName(siteName);
  return text && { text, brand: text, block: WEB_ADDRESS_BLOCK };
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
  return bestCandidate ?? findSiteOwner(label) ?? guessProducer(label);
}

module.exports = { selectProducer };
