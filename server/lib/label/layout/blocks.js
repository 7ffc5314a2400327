// Turns a label's lines into blocks, each of which holds one phrase.
const { removeNumbers } = require('../fields/numbers');
const { removeWebAddresses } = require('../fields/website');
const { correctLine } = require('../vocabulary/misreadings');
const { isDirectlyAbove, mergeLines } = require('./lines');
const { isSamePhrase } = require('./phrases');
const { classifyLine } = require('./roles');
const { isSmallPrint, joinCaptions } = require('./smallPrint');

// A stray character is an ornament, and must not part the lines above and below it.
const WORDING_PATTERN = /&|\p{L}.*[\p{L}\d]/u;

/** Returns one classified block for each of `lines` that has wording. */
function buildLineBlocks(lines) {
  const wordedLines = lines
    .map((line) => classifyLine({ ...line, text: removeNumbers(removeWebAddresses(line.text)) }))
    .filter((line) => WORDING_PATTERN.test(line.text));
  return joinCaptions(wordedLines).map((line) =>
    classifyLine({
      ...line,
      text: correctLine(line),
      isSmallPrint: isSmallPrint(line, wordedLines),
    }),
  );
}

/** Returns the classified blocks of `lines`, without their numbers and web addresses. */
function buildBlocks(lines) {
  const blocks = [];
  for (const lower of buildLineBlocks(lines)) {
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
