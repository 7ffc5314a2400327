// Lays out the reader's boxes as columns of rows.
const { computeMedian, computeQuantile } = require('../../text/statistics');
const { buildColumns } = require('./columns');
const { buildFragments } = require('./fragments');
const { buildRows } = require('./rows');
const { mergeTableColumns } = require('./tables');

const MARGIN_SAMPLE_RADIUS = 5;
// The share of a row that its price and the space before the price may take.
const MAX_PRICE_WIDTH_IN_LINES = 3.5;

/** Returns whether the first word of `rows[index]` would not have fitted on the row above. */
function mayBeWrapped(rows, index) {
  const [upper, row] = rows.slice(index - 1, index + 1);
  const nearbyRows = rows.slice(
    Math.max(0, index - MARGIN_SAMPLE_RADIUS),
    index + MARGIN_SAMPLE_RADIUS,
  );
  const columnWidth = computeQuantile(
    nearbyRows.map(({ left, right }) => right - left),
    0.8,
  );
  const firstWordFraction = (row.text.split(' ')[0].length + 1) / row.text.length;
  const firstWordWidth = firstWordFraction * (row.textRight - row.left);
  const priceWidth =
    upper.right > upper.textRight || row.right > row.textRight
      ? MAX_PRICE_WIDTH_IN_LINES * row.fontSize
      : 0;
  return upper.textRight - upper.left + firstWordWidth + priceWidth > columnWidth;
}

/**
 * Returns `[{ rows, parentRow }]`. A row has `cells`, `fontSize`, `confidence`, `isPhotographed`, and
 * `gapAbove` and `indent` in lines of text. `parentRow` is the row above the column, or null.
 */
function layOutPage(page) {
  const rows = mergeTableColumns(buildRows(buildFragments(page)));
  const lineHeight = computeMedian(rows.map((row) => row.fontSize));
  const columns = buildColumns(rows);
  for (const column of columns) {
    column.rows.forEach((row, index) => {
      const upper = column.rows[index - 1] ?? column.parentRow ?? row;
      const gap = row.centerY - upper.centerY - (row.fontSize + upper.fontSize) / 2;
      row.gapAbove = upper === row ? 1 : gap / lineHeight;

      row.isPhotographed = true;
      row.mayBeWrapped = index > 0 && mayBeWrapped(column.rows, index);
    });
  }
  return columns;
}

module.exports = { layOutPage };
