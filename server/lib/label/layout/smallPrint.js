// Finds the lines that look like names but belong to a fact table, a paragraph or a signature.
const { buildNameKey } = require('@aftersip/common/text');
const { captions, jobTitles } = require('../data/words.json');
const { computeSizeRatio, isAdjacent, isDirectlyAbove, mergeLines } = require('./lines');
const { classifyLine } = require('./roles');

const CAPTION_KEYS = new Set(captions.map(buildNameKey));
const JOB_TITLE_KEYS = new Set(jobTitles.map(buildNameKey));

// A single caption word, such as "Harvest", can be a name.
const MIN_CAPTION_COUNT = 2;
const MAX_VALUE_SIZE_RATIO = 1.8;
const MAX_PARAGRAPH_SIZE_RATIO = 1.35;
const RUNNING_TEXT_PATTERN = /(?: \p{Ll}+[,.]?){3}/u;

function isLeftOf(caption, line) {
  const middle = (line.top + line.bottom) / 2;
  return line.left > caption.right && middle > caption.top && middle < caption.bottom;
}

/** The value is the next cell in the row of `caption`, or else the line below it. */
function findValue(caption, lines, captionLines) {
  const [nextInRow] = lines
    .filter((line) => isLeftOf(caption, line))
    .sort((first, second) => first.left - second.left);
  const nextInColumn = lines.find((line) => isDirectlyAbove(caption, line));
  return [nextInRow, nextInColumn].find(
    (line) =>
      line &&
      !captionLines.includes(line) &&
      computeSizeRatio(caption, line) <= MAX_VALUE_SIZE_RATIO,
  );
}

/** Returns the classified `lines` with each caption and its value as one line: "Farm: El Roble". */
function joinCaptions(lines) {
  const captionLines = lines.filter((line) => CAPTION_KEYS.has(line.key));
  if (captionLines.length < MIN_CAPTION_COUNT) return lines;
  const values = captionLines.map((caption) => findValue(caption, lines, captionLines));
  return lines
    .filter((line) => !values.includes(line))
    .flatMap((line) => {
      if (!captionLines.includes(line)) return [line];
      const value = values[captionLines.indexOf(line)];
      const caption = { ...line, text: line.text.replace(/\P{L}*$/u, ':') };
      return value ? [classifyLine(mergeLines(caption, value))] : [];
    });
}

function isInParagraph(line, otherLine) {
  return (
    /\p{Ll}/u.test(line.text) &&
    RUNNING_TEXT_PATTERN.test(otherLine.text) &&
    computeSizeRatio(line, otherLine) <= MAX_PARAGRAPH_SIZE_RATIO &&
    isAdjacent(line, otherLine)
  );
}

function isAboveJobTitle(line, otherLine) {
  return JOB_TITLE_KEYS.has(otherLine.key) && isDirectlyAbove(line, otherLine);
}

/** Returns whether `line` continues a paragraph among `lines`, or is an employee's name or job. */
function isSmallPrint(line, lines) {
  return (
    JOB_TITLE_KEYS.has(line.key) ||
    lines.some((otherLine) => isInParagraph(line, otherLine) || isAboveJobTitle(line, otherLine))
  );
}

module.exports = { isSmallPrint, joinCaptions };
