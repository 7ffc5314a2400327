// Joins the reader's boxes into lines of text, and estimates the size of their lettering.
const { measureBoxes } = require('../../text/geometry');

const MIN_CONFIDENCE = 0.6;

// These limits bound the stages that compare every line with every other.
const MAX_BOX_COUNT = 80;
const MAX_BOX_TEXT_LENGTH = 140;

// The height of a box over the width of one character: typical, and the plausible range.
const TYPICAL_ASPECT_RATIO = 1.6;
const MIN_ASPECT_RATIO = 1.2;
const MAX_ASPECT_RATIO = 2.4;

// Distances are in multiples of the font size.
const MAX_LINE_GAP = 1.2;
const MAX_WORD_GAP = 0.9;
const MAX_BASELINE_OFFSET = 0.6;
const MAX_SIZE_RATIO_IN_LINE = 1.8;

const DECORATION_PATTERN = /[®™©"“”*_~=#<>[\]{}\p{C}]/gu;

// The reader knows thousands of Chinese characters, and reads many an ornament as one of them.
const LONE_IDEOGRAPH_PATTERN = /(?<!\p{Script=Han})\p{Script=Han}(?!\p{Script=Han})/gu;

// The "l" of "0,75 l" is often read as a digit, which then joins the ABV that follows it.
const MISREAD_LITRE_PATTERN = /(?<![\d.,])(0[.,](?:33|5|7|75))[1I]/g;

function normalizeText(text) {
  return text
    .slice(0, MAX_BOX_TEXT_LENGTH)
    .replace(DECORATION_PATTERN, ' ')
    .replace(LONE_IDEOGRAPH_PATTERN, ' ')
    .replace(MISREAD_LITRE_PATTERN, '$1 l ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Text on an arc or with flourishes has a box far taller than its letters, so width counts too. */
function estimateFontSize({ text, left, right, height }) {
  const characterWidth = Math.max((right - left) / text.length, 1);
  const sizeByHeight = Math.min(height, characterWidth * MAX_ASPECT_RATIO);
  const sizeByWidth = Math.min(characterWidth, height / MIN_ASPECT_RATIO) * TYPICAL_ASPECT_RATIO;
  return Math.sqrt(sizeByHeight * sizeByWidth);
}

function compareVertically(first, second) {
  return first.top + first.bottom - second.top - second.bottom;
}

/** Returns the larger font size of two lines over the smaller. */
function computeSizeRatio(first, second) {
  return Math.max(first.fontSize, second.fontSize) / Math.min(first.fontSize, second.fontSize);
}

/** Returns one line that has the text of `first`, then that of `second`, and covers both. */
function mergeLines(first, second) {
  const firstShare = first.text.length / (first.text.length + second.text.length);
  return {
    text: `${first.text} ${second.text}`,
    confidence: first.confidence * firstShare + second.confidence * (1 - firstShare),
    fontSize: Math.max(first.fontSize, second.fontSize),
    slope: firstShare > 1 / 2 ? first.slope : second.slope,
    left: Math.min(first.left, second.left),
    right: Math.max(first.right, second.right),
    top: Math.min(first.top, second.top),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

/** Returns whether `lower` starts at most one line of text below `upper`, in the same column. */
function isDirectlyAbove(upper, lower) {
  const overlap = Math.min(upper.right, lower.right) - Math.max(upper.left, lower.left);
  const narrowerWidth = Math.min(upper.right - upper.left, lower.right - lower.left);
  const maxGap = MAX_LINE_GAP * Math.max(upper.fontSize, lower.fontSize);
  return (
    compareVertically(upper, lower) < 0 &&
    overlap > narrowerWidth / 2 &&
    lower.top - upper.bottom <= maxGap
  );
}

function isAdjacent(first, second) {
  return isDirectlyAbove(first, second) || isDirectlyAbove(second, first);
}

function isContinuation(line, box) {
  const fontSize = Math.min(line.fontSize, box.fontSize);
  const baselineOffset = Math.abs(line.top + line.bottom - box.top - box.bottom) / 2;
  return (
    Math.abs(box.left - line.right) <= MAX_WORD_GAP * fontSize &&
    baselineOffset <= MAX_BASELINE_OFFSET * fontSize &&
    computeSizeRatio(line, box) <= MAX_SIZE_RATIO_IN_LINE
  );
}

/** Returns `[{ text, confidence, fontSize, left, right, top, bottom }]`, from top to bottom. */
function buildLines(page) {
  const boxes = measureBoxes(page)
    .map((box) => ({ ...box, text: normalizeText(box.text) }))
    .filter((box) => box.text !== '' && box.confidence >= MIN_CONFIDENCE)
    .map((box) => ({ ...box, fontSize: estimateFontSize(box) }))
    .sort((first, second) => second.fontSize - first.fontSize)
    .slice(0, MAX_BOX_COUNT)
    .sort((first, second) => first.left - second.left);

  const lines = [];
  for (const box of boxes) {
    const lineIndex = lines.findIndex((line) => isContinuation(line, box));
    if (lineIndex === -1) lines.push(box);
    else lines[lineIndex] = mergeLines(lines[lineIndex], box);
  }
  return lines.sort(compareVertically);
}

module.exports = {
  buildLines,
  compareVertically,
  computeSizeRatio,
  isAdjacent,
  isDirectlyAbove,
  mergeLines,
};
