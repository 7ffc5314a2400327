// Tells the columns of a table (name, brewery, style) from separate lists printed side by side.
const { computeFraction } = require('../../text/statistics');
const { classifyDetail } = require('../lines/details');
const { extractQuantities } = require('../lines/quantities');
const { isProse } = require('../lines/wording');
const { findLeftNeighbors, findUpperNeighbors, isSameRow } = require('./neighbors');
const { appendToRow } = require('./rows');

const MIN_TABLE_ROW_COUNT = 3;
const MIN_PAIRED_FRACTION = 0.7;
// How much more often a trait must occur in the right column than in the left one.
const MIN_QUANTITY_CONTRAST = 0.6;
const MIN_WORDING_CONTRAST = 0.4;

function isAligned(upper, lower) {
  const leftOffset = upper.left - lower.left;
  const centerOffset = (leftOffset + upper.textRight - lower.textRight) / 2;
  return [leftOffset, centerOffset, upper.right - lower.right].some(
    (offset) => Math.abs(offset) < lower.height,
  );
}

/** Returns the runs of rows that are aligned one under another, from left to right. */
function findStacks(rows) {
  const stacksByRow = new Map();
  for (const [row, upper] of findUpperNeighbors(rows)) {
    const stack = upper && isAligned(upper, row) ? stacksByRow.get(upper) : [];
    stack.push(row);
    stacksByRow.set(row, stack);
  }
  return [...new Set(stacksByRow.values())].sort((a, b) => a[0].left - b[0].left);
}

function isDetail(row) {
  const [text = ''] = extractQuantities(row.text).texts;
  return classifyDetail(text) !== null || isProse(text);
}

/** Returns whether the right rows of `pairs` describe the left ones. */
function isDetailColumn(pairs) {
  const computeContrast = (hasTrait) =>
    computeFraction(pairs, ({ right }) => hasTrait(right)) -
    computeFraction(pairs, ({ left }) => hasTrait(left));
  return (
    computeContrast((row) => row.hasPrice) >= MIN_QUANTITY_CONTRAST ||
    computeContrast((row) => row.hasAbv) >= MIN_QUANTITY_CONTRAST ||
    computeContrast(isDetail) >= MIN_WORDING_CONTRAST
  );
}

function mergeDetailColumns(rows) {
  const textRows = rows.filter((row) => row.hasWords);
  const leftNeighbors = findLeftNeighbors(textRows);
  const ownersByRow = new Map();

  for (const stack of findStacks(textRows)) {
    const pairs = stack
      .map((right) => {
        const neighbor = leftNeighbors.get(right);
        return { left: ownersByRow.get(neighbor) ?? neighbor, right };
      })
      .filter(
        ({ left, right }) => left && isSameRow(left, right) && !(left.hasPrice && right.hasPrice),
      );
    const minPairCount = Math.max(MIN_TABLE_ROW_COUNT, MIN_PAIRED_FRACTION * stack.length);
    if (pairs.length < minPairCount || !isDetailColumn(pairs)) continue;
    for (const { left, right } of pairs) {
      appendToRow(left, right);
      ownersByRow.set(right, left);
    }
  }
  return rows.filter((row) => !ownersByRow.has(row));
}

/** Returns `rows` with the detail columns of each table appended to its first column as cells. */
function mergeTableColumns(rows) {
  // In `Brewery | Beer | Style 5%`, the beers look like details only once they carry the ABV.
  return mergeDetailColumns(mergeDetailColumns(rows));
}

module.exports = { mergeTableColumns };
