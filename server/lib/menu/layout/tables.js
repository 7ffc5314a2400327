// Tells the columns of a table (name, brewery, style) from separate lists printed side by side.
const { computeFraction } = require('../../text/statistics');
const { parseHeading } = require('../headings');
const { classifyDetail, isDrinkName } = require('../lines/details');
const { isProse } = require('../lines/wording');
const { findLeftNeighbors, findUpperNeighbors, isSameRow } = require('./neighbors');
const { appendCells } = require('./rows');

const MIN_TABLE_ROW_COUNT = 3;
const MIN_PAIRED_FRACTION = 0.7;
const MIN_OWN_QUANTITY_FRACTION = 0.2;
const MAX_DRINK_NAME_FRACTION = 0.35;
// How much more often a trait must occur in the right column than in the left one.
const MIN_QUANTITY_CONTRAST = 0.6;
const MIN_WORDING_CONTRAST = 0.4;

function isAligned(upper, lower) {
  const leftOffset = upper.left - lower.left;
  const centerOffset = (leftOffset + upper.textRight - lower.textRight) / 2;
  const rightOffset = upper.right - lower.right;
  return [leftOffset, centerOffset, rightOffset].some((offset) => Math.abs(offset) < lower.height);
}

/** Returns a Map from each row with words to its stack: the rows aligned above and below it. */
function findStacks(upperNeighbors) {
  const stacksByRow = new Map();
  for (const [row, upper] of upperNeighbors) {
    if (!row.hasWords) continue;
    const stack = upper && isAligned(upper, row) ? stacksByRow.get(upper) : [];
    stack.push(row);
    stacksByRow.set(row, stack);
  }
  return stacksByRow;
}

const isCategory = ({ words }) => parseHeading(words)?.certainty === 'category';
const isDetail = ({ words }) => classifyDetail(words) !== null || isProse(words);

/** Returns whether the right rows of `pairs` describe the left ones. */
function isDetailColumn(pairs) {
  const computeContrast = (hasTrait) =>
    computeFraction(pairs, ({ right }) => hasTrait(right)) -
    computeFraction(pairs, ({ left }) => hasTrait(left));
  const isSeparateList = ({ left, right }) => isDrinkName(right.words) || isCategory(left);
  if (computeFraction(pairs, isSeparateList) > MAX_DRINK_NAME_FRACTION) return false;
  return (
    computeContrast((row) => row.hasPrice) >= MIN_QUANTITY_CONTRAST ||
    computeContrast((row) => row.hasAbv) >= MIN_QUANTITY_CONTRAST ||
    computeContrast(isDetail) >= MIN_WORDING_CONTRAST
  );
}

/** Returns the rows of the left column from the last of `pairs` up to the first, paired or not. */
function listLeftRows(pairs, upperNeighbors) {
  const leftRows = [];
  const firstY = pairs[0].left.centerY;
  for (let row = pairs.at(-1).left; row?.centerY >= firstY; row = upperNeighbors.get(row)) {
    leftRows.push(row);
  }
  return leftRows;
}

/** Two columns that both have prices, or both have ABVs, are separate lists. */
function haveSameQuantity(leftRows, rightRows) {
  return ['hasPrice', 'hasAbv'].some((trait) =>
    [leftRows, rightRows].every(
      (rows) => computeFraction(rows, (row) => row[trait]) >= MIN_OWN_QUANTITY_FRACTION,
    ),
  );
}

function mergeDetailColumns(rows) {
  const leftNeighbors = findLeftNeighbors(rows.filter((row) => row.hasWords));
  const upperNeighbors = findUpperNeighbors(rows);
  const stacksByRow = findStacks(upperNeighbors);
  const priceRows = rows.filter((row) => row.hasPrice && !row.hasWords);
  const rowsPricedBelow = new Set(priceRows.map((row) => upperNeighbors.get(row)));
  const isPriced = (row) => row.hasPrice || rowsPricedBelow.has(row);
  const firstCellsByRow = new Map();

  function findPair(right) {
    const neighbor = leftNeighbors.get(right);
    const left = firstCellsByRow.get(neighbor) ?? neighbor;
    const isPair = left && isSameRow(left, right) && !(isPriced(left) && isPriced(right));
    return isPair ? [{ left, right }] : [];
  }

  for (const stack of [...new Set(stacksByRow.values())].sort((a, b) => a[0].left - b[0].left)) {
    const pairs = stack.flatMap(findPair);
    if (pairs.length < MIN_TABLE_ROW_COUNT) continue;
    // Cells that wrap make one of the two stacks longer than the table.
    const rightRows = stack.filter((row) => leftNeighbors.get(row));
    const rowCount = Math.min(rightRows.length, stacksByRow.get(pairs[1].left).length);
    if (pairs.length < MIN_PAIRED_FRACTION * rowCount || !isDetailColumn(pairs)) continue;
    if (haveSameQuantity(listLeftRows(pairs, upperNeighbors), rightRows)) continue;
    for (const { left, right } of pairs) {
      appendCells(left, right);
      firstCellsByRow.set(right, left);
    }
  }
  return rows.filter((row) => !firstCellsByRow.has(row));
}

/** Returns `rows` with the detail columns of each table appended to its first column as cells. */
function mergeTableColumns(rows) {
  // In `Brewery | Beer | Style 5%`, the beers look like details only once they carry the ABV.
  return mergeDetailColumns(mergeDetailColumns(rows));
}

module.exports = { mergeTableColumns };
