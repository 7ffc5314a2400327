// Joins fragments into rows: the words of one line, with the numbers printed beside them.
const { WIDE_SPACE } = require('../lines/cleanText');
const { areSeparateDrinks } = require('../lines/details');
const { findLeadingNumbers, isItemNumber } = require('./leadingNumbers');
const {
  findLeftNeighbors,
  findUpperNeighbors,
  getHorizontalGap,
  isSameRow,
} = require('./neighbors');

// In text heights.
const MAX_WORD_GAP = 1.2;
const MAX_DETAIL_GAP = 2;
const MAX_ALIGNMENT_OFFSET = 0.5;
const MAX_LINE_PITCH = 3;
const MAX_GAP_ABOVE_PRICE = 2.25;

const MAX_SAME_FONT_RATIO = 1.25;

function isNextLine(upper, lower) {
  return lower.centerY - upper.centerY < MAX_LINE_PITCH * Math.max(upper.height, lower.height);
}

/** Returns the fragments whose left edge lines up with that of the line above or below. */
function findColumnStarts(upperNeighbors) {
  const alignedPairs = [...upperNeighbors].filter(
    ([lower, upper]) =>
      upper &&
      isNextLine(upper, lower) &&
      Math.abs(upper.left - lower.left) < MAX_ALIGNMENT_OFFSET * lower.height,
  );
  return new Set(alignedPairs.flat());
}

function extendRow(row, box) {
  row.left = Math.min(row.left, box.left);
  row.right = Math.max(row.right, box.right);
  row.hasPrice ||= box.hasPrice;
  row.hasAbv ||= box.hasAbv;
}

/** Adds the cells of `otherRow` to `row`. */
function appendCells(row, otherRow) {
  row.cells.push(...otherRow.cells);
  extendRow(row, otherRow);
}

function appendFragment(row, fragment, separator) {
  row.cells.push(row.cells.pop() + separator + fragment.text);
  extendRow(row, fragment);
}

function createRow(fragment, leadingNumber) {
  const row = {
    ...fragment,
    cells: [fragment.text],
    textRight: fragment.right,
    hasListMarker: Boolean(leadingNumber),
  };
  if (leadingNumber && !isItemNumber(leadingNumber)) appendFragment(row, leadingNumber, WIDE_SPACE);
  return row;
}

function getSeparator(previous, fragment) {
  const isSameFont = previous.fontSize < MAX_SAME_FONT_RATIO * fragment.fontSize;
  const isNextWord =
    fragment.hasWords && isSameFont && getHorizontalGap(previous, fragment) < MAX_WORD_GAP;
  return isNextWord ? ' ' : WIDE_SPACE;
}

/** Returns rows: fragments with `cells`, whose only cell so far is the text of the whole row. */
function buildRows(fragments) {
  const leftNeighbors = findLeftNeighbors(fragments);
  const upperNeighbors = findUpperNeighbors(fragments);
  const columnStarts = findColumnStarts(upperNeighbors);
  const textsByLeadingNumber = findLeadingNumbers(leftNeighbors, upperNeighbors);

  function continuesText(text, previous, row) {
    const isNear = isSameRow(previous, text) && getHorizontalGap(previous, text) < MAX_DETAIL_GAP;
    return (
      isNear &&
      row.hasWords &&
      !row.hasPrice &&
      !columnStarts.has(text) &&
      !areSeparateDrinks(previous.words, text.words)
    );
  }

  // A number joins the row on its left at any distance, unless it sits under text of its own column.
  function isUnderOwnText(number, previous) {
    const upper = upperNeighbors.get(number);
    if (!upper || upper.left <= previous.right) return false;
    // The height of `upper` does not count, or a large title would take prices far below it.
    const lineHeight = Math.max(number.height, previous.height);
    if (number.top - upper.bottom > MAX_GAP_ABOVE_PRICE * lineHeight) return false;
    const isRightAlignedNote =
      !columnStarts.has(upper) && Math.abs(upper.right - number.right) <= number.height;
    return !isRightAlignedNote && getHorizontalGap(previous, number) > MAX_WORD_GAP;
  }

  const rowsByFragment = new Map();
  for (const [fragment, previous] of leftNeighbors) {
    if (textsByLeadingNumber.has(fragment)) continue;
    const row = rowsByFragment.get(previous);
    const continuesRow =
      row &&
      (fragment.hasWords
        ? continuesText(fragment, previous, row)
        : !isUnderOwnText(fragment, previous));
    if (continuesRow) {
      appendFragment(row, fragment, getSeparator(previous, fragment));
      rowsByFragment.set(fragment, row);
    } else {
      const leadingNumber = textsByLeadingNumber.get(previous) === fragment ? previous : null;
      rowsByFragment.set(fragment, createRow(fragment, leadingNumber));
    }
  }
  return [...new Set(rowsByFragment.values())];
}

module.exports = { appendCells, buildRows };
