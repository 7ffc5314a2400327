// Lays out the reader's boxes as columns of rows.
const { computeMedian, computeQuantile } = require('../../text/statistics');
const { WIDE_SPACE } = require('../lines/cleanText');
const { buildColumns } = require('./columns');
const { buildFragments } = require('./fragments');
const { buildRows } = require('./rows');
const { mergeTableColumns } = require('./tables');

// A column's width is measured on nearby rows, ignoring the widest, which may span columns.
const WIDTH_SAMPLE_RADIUS = 5;
const WIDTH_QUANTILE = 0.8;
// In lines of text.
const PRICE_WIDTH = 3.5;
const GAP_ABOVE_FIRST_ROW = 1;

/** A price in a column may stand beside any line of a name, but one in the text ends the name. */
function endsWithInlinePrice({ hasPrice, cells }) {
  return hasPrice && cells.length === 1 && !cells[0].includes(WIDE_SPACE);
}

/** Returns whether the first word of `rows[index]` would not have fitted on the row above. */
function mayBeWrapped(rows, index) {
  const [upper, row] = [rows[index - 1], rows[index]];
  if (!upper || endsWithInlinePrice(upper)) return false;
  const nearbyRows = rows.slice(
    Math.max(0, index - WIDTH_SAMPLE_RADIUS),
    index + WIDTH_SAMPLE_RADIUS,
  );
  const columnWidth = computeQuantile(
    nearbyRows.map(({ left, right }) => right - left),
    WIDTH_QUANTILE,
  );
  const characterWidth = (row.textRight - row.left) / row.text.length;
  const firstWordWidth = (row.text.split(' ')[0].length + 1) * characterWidth;
  const hasPriceColumn = nearbyRows.some(({ right, textRight }) => right > textRight);
  const textWidth = columnWidth - (hasPriceColumn ? PRICE_WIDTH * row.fontSize : 0);
  return upper.textRight - upper.left + firstWordWidth > textWidth;
}

function measureGap(upper, row) {
  return row.centerY - upper.centerY - (row.fontSize + upper.fontSize) / 2;
}

/**
 * Returns `[{ rows, parentRow }]`, where `parentRow` is the row above the column, or null. A row has
 * `cells`, `fontSize`, `gapAbove` (in lines of text), `confidence`, `isPhotographed`,
 * `hasListMarker` and `mayBeWrapped`.
 */
function layOutPage(page) {
  const pageRows = mergeTableColumns(buildRows(buildFragments(page)));
  const lineHeight = computeMedian(pageRows.map((row) => row.fontSize));
  const columns = buildColumns(pageRows);
  for (const { rows, parentRow } of columns) {
    rows.forEach((row, index) => {
      const upper = rows[index - 1] ?? parentRow;
      row.gapAbove = upper ? measureGap(upper, row) / lineHeight : GAP_ABOVE_FIRST_ROW;
      row.mayBeWrapped = mayBeWrapped(rows, index);
      row.isPhotographed = true;
    });
  }
  return columns;
}

module.exports = { layOutPage };
