// Joins fragments into rows: the words of one line, with the numbers printed beside them.
const { findLeftNeighbors, findUpperNeighbors, isSameRow } = require('./neighbors');

// Distances, in text heights.
const MAX_WORD_GAP = 1.2;
const MAX_DETAIL_GAP = 2;
const MAX_LEADING_NUMBER_GAP = 4;
const MAX_ALIGNMENT_OFFSET = 0.5;
const MAX_LINE_PITCH = 3;

const MAX_SAME_FONT_RATIO = 1.25;
const MIN_LEADING_NUMBER_COUNT = 3;
const ITEM_NUMBER_PATTERN = /^#?\d{1,4}[.)]?$/;

const getGap = (left, right) => (right.left - left.right) / Math.max(left.height, right.height);
const getPitch = (upper, lower) =>
  (lower.centerY - upper.centerY) / Math.max(upper.height, lower.height);
const isItemNumber = (fragment) => ITEM_NUMBER_PATTERN.test(fragment.text);

/** Returns the fragments whose left edge lines up with that of the line above or below. */
function findColumnStarts(upperNeighbors) {
  const alignedPairs = [...upperNeighbors].filter(
    ([lower, upper]) =>
      upper &&
      getPitch(upper, lower) < MAX_LINE_PITCH &&
      Math.abs(upper.left - lower.left) < MAX_ALIGNMENT_OFFSET * lower.height,
  );
  return new Set(alignedPairs.flat());
}

/** Returns the numbers that belong to the text on their right, as item numbers or prices. */
function findLeadingNumbers(leftNeighbors, upperNeighbors) {
  const endsOtherColumn = (number, text) =>
    upperNeighbors.get(number)?.right < text.left + text.height &&
    upperNeighbors.get(number).left < number.left - 2 * text.height;
  const pairs = [...leftNeighbors].filter(
    ([text, number]) =>
      text.hasWords &&
      number?.hasPrice &&
      !number.hasWords &&
      isSameRow(number, text) &&
      !endsOtherColumn(number, text) &&
      getGap(number, text) < MAX_LEADING_NUMBER_GAP,
  );
  // Between two columns a number could belong to either, so the first column sets the convention.
  const marginNumbers = pairs
    .map(([, number]) => number)
    .filter((number) => !leftNeighbors.get(number));
  const itemNumberCount = marginNumbers.filter(isItemNumber).length;
  const followsConvention = (number) =>
    (isItemNumber(number) ? itemNumberCount : marginNumbers.length - itemNumberCount) >=
    MIN_LEADING_NUMBER_COUNT;

  const leadingPairs = pairs.filter(([text, number]) => {
    const previous = leftNeighbors.get(number);
    return (
      !previous || (followsConvention(number) && getGap(number, text) < getGap(previous, number))
    );
  });
  return new Set(leadingPairs.map(([, number]) => number));
}

function createRow(fragment) {
  return { ...fragment, cells: [fragment.text], textRight: fragment.right, hasListMarker: false };
}

/** Adds `box`, a fragment or a row, to `row`: to its last cell, or as new cells if `separator` is null. */
function appendToRow(row, box, separator = null) {
  if (separator === null) row.cells.push(...(box.cells ?? [box.text]));
  else row.cells.push(row.cells.pop() + separator + box.text);
  row.right = Math.max(row.right, box.right);
  row.hasPrice ||= box.hasPrice;
  row.hasAbv ||= box.hasAbv;
}

function createRowAfterNumber(number, fragment) {
  const row = { ...createRow(fragment), left: number.left, hasListMarker: true };
  if (!isItemNumber(number)) appendToRow(row, number, '  ');
  return row;
}

/** Returns rows: fragments with `cells`, the texts of the row from left to right. */
function buildRows(fragments) {
  const leftNeighbors = findLeftNeighbors(fragments);
  const upperNeighbors = findUpperNeighbors(fragments);
  const columnStarts = findColumnStarts(upperNeighbors);
  const leadingNumbers = findLeadingNumbers(leftNeighbors, upperNeighbors);

  function continuesRow(fragment, previous, row) {
    if (fragment.hasWords) {
      const isNear = isSameRow(previous, fragment) && getGap(previous, fragment) < MAX_DETAIL_GAP;
      return isNear && row.hasWords && !row.hasPrice && !columnStarts.has(fragment);
    }
    // A price directly under the text of its own column does not belong to the column on its left.
    const upper = upperNeighbors.get(fragment);
    return !(
      upper?.left > previous.right &&
      (columnStarts.has(upper) || Math.abs(upper.right - fragment.right) > fragment.height) &&
      getPitch(upper, fragment) < MAX_LINE_PITCH &&
      getGap(previous, fragment) > MAX_WORD_GAP
    );
  }

  const rowsByFragment = new Map();
  for (const [fragment, previous] of leftNeighbors) {
    if (leadingNumbers.has(fragment)) continue;
    let row = rowsByFragment.get(previous);
    if (leadingNumbers.has(previous)) row = createRowAfterNumber(previous, fragment);
    else if (row && continuesRow(fragment, previous, row))
      appendToRow(row, fragment, getSeparator(previous, fragment));
    else row = createRow(fragment);
    rowsByFragment.set(fragment, row);
  }
  return [...new Set(rowsByFragment.values())];
}

function getSeparator(previous, fragment) {
  const isSameFont = previous.fontSize < MAX_SAME_FONT_RATIO * fragment.fontSize;
  const isNextWord = fragment.hasWords && isSameFont && getGap(previous, fragment) < MAX_WORD_GAP;
  return isNextWord ? ' ' : '  ';
}

module.exports = { appendToRow, buildRows };
