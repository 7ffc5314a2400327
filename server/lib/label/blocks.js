// Joins stacked lines that read as one phrase, such as "Château" over "Les Ormes".
const { computeSizeRatio, mergeLines } = require('./lines');
const { removeNumbers } = require('./numbers');
const { classifyLine } = require('./roles');
const { findSpanOfKind, findSpans } = require('./spans');
const { isParticle, splitWords } = require('./words');

// Gaps are in multiples of the font size.
const MAX_PHRASE_GAP = 1.2;
const MAX_TITLE_GAP = 0.6;
const MAX_TITLE_SIZE_RATIO = 1.5;
const MAX_COMMON_WORD_SIZE_RATIO = 1.25;
const MAX_STACKED_WORD_COUNT = 4;
const MAX_BLOCK_TEXT_LENGTH = 120;

const isParticleLine = (block) => block.text === '&' || splitWords(block.text).every(isParticle);
const endsWithParticle = (block) =>
  block.text.endsWith('&') || isParticle(block.text.split(' ').at(-1));

function isDirectlyAbove(upper, lower) {
  const overlap = Math.min(upper.right, lower.right) - Math.max(upper.left, lower.left);
  const narrowerWidth = Math.min(upper.right - upper.left, lower.right - lower.left);
  const maxGap = MAX_PHRASE_GAP * Math.max(upper.fontSize, lower.fontSize);
  return overlap > narrowerWidth / 2 && lower.top - upper.bottom <= maxGap;
}

function isWrappedTerm(upper, lower) {
  const breakIndex = upper.text.length;
  return findSpans(`${upper.text} ${lower.text}`).some(
    ({ start, end }) => start < breakIndex && end > breakIndex + 1,
  );
}

function isMarkerAndName(upper, lower) {
  if (findSpanOfKind(upper, ['credit', 'importer'])?.end >= upper.text.length - 1) return true;
  if (upper.role === 'prefix') {
    const isLargerDesignation = lower.role === 'designation' && lower.fontSize >= upper.fontSize;
    return lower.role === 'title' || isLargerDesignation || isParticleLine(lower);
  }
  return upper.role === 'title' && lower.role === 'suffix';
}

function isWrappedTitle(upper, lower) {
  const blocks = [upper, lower];
  const titleCount = blocks.filter((block) => block.role === 'title').length;
  if (titleCount === 2 && endsWithParticle(upper)) return true;

  const isTitlePart = (block) =>
    block.role === 'title'
      ? !findSpanOfKind(block, ['producer']) || block.spans.every((span) => span.isAmbiguous)
      : block.role !== 'legal' && splitWords(block.text).length === 1;
  const words = splitWords(`${upper.text} ${lower.text}`).filter((word) => !isParticle(word));
  const maxSizeRatio = titleCount === 2 ? MAX_TITLE_SIZE_RATIO : MAX_COMMON_WORD_SIZE_RATIO;
  return (
    titleCount > 0 &&
    blocks.every(isTitlePart) &&
    !findSpanOfKind(upper, ['producerSuffix']) &&
    words.length <= MAX_STACKED_WORD_COUNT &&
    computeSizeRatio(upper, lower) <= maxSizeRatio &&
    lower.top - upper.bottom <= MAX_TITLE_GAP * Math.min(upper.fontSize, lower.fontSize)
  );
}

function isSamePhrase(upper, lower) {
  if (upper.text.length + lower.text.length > MAX_BLOCK_TEXT_LENGTH) return false;
  return (
    isWrappedTerm(upper, lower) || isMarkerAndName(upper, lower) || isWrappedTitle(upper, lower)
  );
}

/** Returns the classified blocks of `lines`, without their numbers, from top to bottom. */
function buildBlocks(lines) {
  const lineBlocks = lines
    .map((line) => classifyLine({ ...line, text: removeNumbers(line.text) }))
    .filter((block) => block.text !== '');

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
