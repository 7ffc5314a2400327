// Decides whether two stacked lines read as one phrase, such as "Château" over "Les Ormes".
const { articles } = require('../data/words.json');
const { findSpanOfKind, findSpans } = require('../vocabulary/spans');
const { isMostlyUppercase, isParticle, splitWords } = require('../vocabulary/words');
const { computeSizeRatio } = require('./lines');
const { NAMING_ROLES, PREFIX_KINDS } = require('./roles');

// In multiples of the smaller font size.
const MAX_TITLE_GAP = 0.6;
const MAX_JUSTIFIED_EDGE_OFFSET = 0.2;

const MAX_TITLE_SIZE_RATIO = 1.5;
const MAX_SAME_FONT_SIZE_RATIO = 1.25;
const MAX_JUSTIFIED_SIZE_RATIO = 2;
const MAX_STACKED_WORD_COUNT = 4;
const MIN_TITLE_PART_CONFIDENCE = 0.75;
const MAX_BLOCK_TEXT_LENGTH = 120;

const CONNECTOR_PATTERN = /^(?:&|of|d[aeiou]|de[ls]|de la|della)$/i;

const isConnectorLine = (block) => CONNECTOR_PATTERN.test(block.text);
const endsWithConnector = (block) => CONNECTOR_PATTERN.test(block.text.split(' ').at(-1));

/** Lines of different sizes are one term only if the term is all that they hold. */
function isWrappedTerm(upper, lower) {
  const text = `${upper.text} ${lower.text}`;
  const breakIndex = upper.text.length;
  const span = findSpans(text).find(({ start, end }) => start < breakIndex && end > breakIndex + 1);
  if (!span) return false;
  return (
    span.end - span.start === text.length || computeSizeRatio(upper, lower) <= MAX_TITLE_SIZE_RATIO
  );
}

function isMarkerAndName(upper, lower) {
  if (findSpanOfKind(upper, ['credit', 'importer'])?.end >= upper.text.length - 1) return true;
  if (upper.role === 'prefix') {
    const isLargerDesignation = lower.role === 'designation' && lower.fontSize >= upper.fontSize;
    return lower.role === 'title' || isLargerDesignation || isConnectorLine(lower);
  }
  return upper.role === 'title' && lower.role === 'suffix';
}

/** A known brand is complete. One common word can be part of a title: "Old" over "Harbour". */
function isTitlePart(block) {
  if (block.role === 'legal' || block.isSmallPrint) return false;
  if (block.confidence < MIN_TITLE_PART_CONFIDENCE) return false;
  if (block.role !== 'title') return /^\p{L}{2,}$/u.test(block.text);
  return !block.spans.some(({ kind, isAmbiguous }) => kind === 'producer' && !isAmbiguous);
}

function isJoinedByConnector(upper, lower) {
  if (!NAMING_ROLES.includes(upper.role) || /^\p{Ll}/u.test(upper.text)) return false;
  return endsWithConnector(upper) ? NAMING_ROLES.includes(lower.role) : isConnectorLine(lower);
}

/** A brand in capitals over a name in script or lower case is two titles. */
function hasSameLetterCase(upper, lower) {
  return isMostlyUppercase(upper.text.split(' ').at(-1)) === isMostlyUppercase(lower.text);
}

function isJustified(upper, lower) {
  const edgeOffset = Math.max(
    Math.abs(upper.left - lower.left),
    Math.abs(upper.right - lower.right),
  );
  return edgeOffset <= MAX_JUSTIFIED_EDGE_OFFSET * Math.min(upper.fontSize, lower.fontSize);
}

/** Lines that could each be a name are one only in one size. Single words are scaled to fit. */
function getMaxSizeRatio(upper, lower) {
  const blocks = [upper, lower];
  const phraseCount = blocks.filter(({ text }) => text.includes(' ')).length;
  if (phraseCount === 2 || blocks.some(({ role }) => role !== 'title')) {
    return MAX_SAME_FONT_SIZE_RATIO;
  }
  const isScaledToFit = phraseCount === 0 && isJustified(upper, lower);
  return isScaledToFit ? MAX_JUSTIFIED_SIZE_RATIO : MAX_TITLE_SIZE_RATIO;
}

function isWrappedTitle(upper, lower) {
  const blocks = [upper, lower];
  const titleCount = blocks.filter((block) => block.role === 'title').length;
  const words = splitWords(`${upper.text} ${lower.text}`).filter((word) => !isParticle(word));
  return (
    titleCount > 0 &&
    blocks.every(isTitlePart) &&
    (titleCount === 1 || hasSameLetterCase(upper, lower)) &&
    !findSpanOfKind(upper, ['producerSuffix']) &&
    !findSpanOfKind(lower, PREFIX_KINDS) &&
    words.length <= MAX_STACKED_WORD_COUNT &&
    computeSizeRatio(upper, lower) <= getMaxSizeRatio(upper, lower) &&
    lower.top - upper.bottom <= MAX_TITLE_GAP * Math.min(upper.fontSize, lower.fontSize)
  );
}

function isArticleAndName(upper, lower) {
  return articles.includes(upper.key) && lower.role === 'title';
}

const JOIN_RULES = [
  isWrappedTerm,
  isMarkerAndName,
  isArticleAndName,
  isJoinedByConnector,
  isWrappedTitle,
];

/** Returns whether the classified line `lower` continues the block `upper` above it. */
function isSamePhrase(upper, lower) {
  if (upper.text.length + lower.text.length > MAX_BLOCK_TEXT_LENGTH) return false;
  return JOIN_RULES.some((isJoined) => isJoined(upper, lower));
}

module.exports = { isSamePhrase };
