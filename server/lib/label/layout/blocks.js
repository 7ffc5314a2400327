// Joins stacked lines that read as one phrase, such as "Château" over "Les Ormes".
const { removeNumbers } = require('../fields/numbers');
const { correctLine } = require('../vocabulary/misreadings');
const { findSpanOfKind, findSpans } = require('../vocabulary/spans');
const { isParticle, splitWords } = require('../vocabulary/words');
const { computeSizeRatio, mergeLines } = require('./lines');
const { PREFIX_KINDS, classifyLine } = require('./roles');

// Gaps are in multiples of the font size.
const MAX_PHRASE_GAP = 1.2;
const MAX_TITLE_GAP = 0.6;

const MAX_TITLE_SIZE_RATIO = 1.5;
const MAX_COMMON_WORD_SIZE_RATIO = 1.25;
const MAX_STACKED_WORD_COUNT = 4;
const MIN_TITLE_PART_CONFIDENCE = 0.75;
const MAX_BLOCK_TEXT_LENGTH = 120;

const NAMING_ROLES = ['title', 'designation'];
const CONNECTOR_PATTERN = /^(?:&|of|d[aeiou]|de[ls]|de la|della)$/i;

// A stray character is an ornament, and must not part the lines above and below it.
const WORDING_PATTERN = /&|\p{L}.*[\p{L}\d]/u;

const isConnectorLine = (block) => CONNECTOR_PATTERN.test(block.text);
const endsWithConnector = (block) => CONNECTOR_PATTERN.test(block.text.split(' ').at(-1));

function isDirectlyAbove(upper, lower) {
  const overlap = Math.min(upper.right, lower.right) - Math.max(upper.left, lower.left);
  const narrowerWidth = Math.min(upper.right - upper.left, lower.right - lower.left);
  const maxGap = MAX_PHRASE_GAP * Math.max(upper.fontSize, lower.fontSize);
  return overlap > narrowerWidth / 2 && lower.top - upper.bottom <= maxGap;
}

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
  if (block.role === 'legal' || block.confidence < MIN_TITLE_PART_CONFIDENCE) return false;
  if (block.role !== 'title') return /^\p{L}{2,}$/u.test(block.text);
  return !block.spans.some(({ kind, isAmbiguous }) => kind === 'producer' && !isAmbiguous);
}

function isJoinedByConnector(upper, lower) {
  if (!NAMING_ROLES.includes(upper.role) || /^\p{Ll}/u.test(upper.text)) return false;
  return endsWithConnector(upper) ? NAMING_ROLES.includes(lower.role) : isConnectorLine(lower);
}

function isWrappedTitle(upper, lower) {
  const blocks = [upper, lower];
  const titleCount = blocks.filter((block) => block.role === 'title').length;
  const words = splitWords(`${upper.text} ${lower.text}`).filter((word) => !isParticle(word));
  const maxSizeRatio = titleCount === 2 ? MAX_TITLE_SIZE_RATIO : MAX_COMMON_WORD_SIZE_RATIO;
  return (
    titleCount > 0 &&
    blocks.every(isTitlePart) &&
    !findSpanOfKind(upper, ['producerSuffix']) &&
    !findSpanOfKind(lower, PREFIX_KINDS) &&
    words.length <= MAX_STACKED_WORD_COUNT &&
    computeSizeRatio(upper, lower) <= maxSizeRatio &&
    lower.top - upper.bottom <= MAX_TITLE_GAP * Math.min(upper.fontSize, lower.fontSize)
  );
}

function isSamePhrase(upper, lower) {
  if (upper.text.length + lower.text.length > MAX_BLOCK_TEXT_LENGTH) return false;
  return [isWrappedTerm, isMarkerAndName, isJoinedByConnector, isWrappedTitle].some((isJoined) =>
    isJoined(upper, lower),
  );
}

/** Returns the classified blocks of `lines`, without their numbers, from top to bottom. */
function buildBlocks(lines) {
  const lineBlocks = lines
    .map((line) => classifyLine({ ...line, text: removeNumbers(line.text) }))
    .filter((block) => WORDING_PATTERN.test(block.text))
    .map((block) => classifyLine({ ...block, text: correctLine(block) }));

  const blocks = [];
  for (const lower of lineBlocks) {
    const upperIndex = blocks.findLastIndex((upper) => isDirectlyAbove(upper, lower));
    if (upperIndex !== -1 && isSamePhrase(blocks[upperIndex], lower)) {
      blocks[upperIndex] = classifyLine(mergeLines(blocks[upperIndex], lower));
    } else {
      blocks.push(lower);
    }
  }
  return blocks;
}

module.exports = { buildBlocks };
