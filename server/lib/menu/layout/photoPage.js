// Lays out the reader's boxes as columns of rows.
const { computeMedian } = require('../../text/statistics');
const { buildColumns } = require('./columns');
const { buildFragments } = require('./fragments');
const { buildRows } = require('./rows');
const { mergeTableColumns } = require('./tables');

/**
 * Returns `[{ rows, parentRow }]`. A row has `cells`, `fontSize`, `confidence`, `canWrap`, and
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
      row.indent = row.left / lineHeight;
      row.center = (row.left + row.right) / 2 / lineHeight;
      row.canWrap = true;
    });
  }
  return columns;
}

module.exports = { layOutPage };
