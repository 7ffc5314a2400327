// Chains rows into columns. Each row follows its parent, so the page needs no regular grid.
const { findBest, isSameRow } = require('./neighbors');
const { findParents } = require('./parents');
const { appendCells } = require('./rows');

// In choosing the next row of a column, a sideways offset matters less than a vertical one.
const HORIZONTAL_OFFSET_WEIGHT = 0.1;

/** Returns a Map from each row to the one of its children that continues its column. */
function findSuccessors(parents) {
  const successors = new Map();
  for (const [row, parent] of parents) {
    if (!parent || !row.hasWords) continue;
    const getCloseness = (child) =>
      -child.centerY - HORIZONTAL_OFFSET_WEIGHT * Math.abs(child.left - parent.left);
    successors.set(parent, findBest([successors.get(parent) ?? row, row], getCloseness));
  }
  return successors;
}

/** Returns `[{ rows, parentRow }]`. A column comes after the column that holds its `parentRow`. */
function buildColumns(rows) {
  const { parents, headings } = findParents(rows);
  const successors = findSuccessors(parents);

  // Two texts side by side under one name, such as a brewery and a style, form one row.
  function isSideNote(row, parent) {
    const sibling = successors.get(parent);
    if (headings.has(parent) || !isSameRow(sibling, row) || (row.hasPrice && sibling.hasPrice))
      return false;
    const isWithinParent = row.left > parent.left && row.right < parent.right + row.height;
    return !successors.has(row) || (parent.hasPrice && isWithinParent);
  }

  const columnsByRow = new Map();
  for (const [row, parent = null] of parents) {
    if (parent && (successors.get(parent) === row || !row.hasWords)) {
      columnsByRow.set(row, columnsByRow.get(parent));
      columnsByRow.get(row).rows.push(row);
    } else if (parent && isSideNote(row, parent)) {
      appendCells(successors.get(parent), row);
      columnsByRow.set(row, columnsByRow.get(parent));
    } else {
      columnsByRow.set(row, { rows: [row], parentRow: parent });
    }
  }
  return [...new Set(columnsByRow.values())];
}

module.exports = { buildColumns };
