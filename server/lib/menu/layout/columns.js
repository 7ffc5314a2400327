// Chains rows into columns. Each row follows the row above it, so the page needs no regular grid.
const { computeMedian } = require('../../text/statistics');
const { parseHeading } = require('../headings');
const { findBest, findUpperNeighbors, isSameRow } = require('./neighbors');
const { appendToRow } = require('./rows');

const MIN_HEADING_FONT_RATIO = 1.25;
// The most headings that are compared with a row, which is more than fit across a page.
const RECENT_HEADING_COUNT = 6;
// In choosing the next row of a column, a sideways offset matters less than a vertical one.
const HORIZONTAL_OFFSET_WEIGHT = 0.1;

const getHorizontalGap = (a, b) => Math.max(a.left - b.right, b.left - a.right, 0);

/**
 * Returns a Map from each row to the row that precedes it. A heading precedes the rows below it
 * even where it does not overlap them, as a centred heading over short names does not.
 */
function findParents(rows, headings) {
  const parents = new Map();
  let recentHeadings = [];
  for (const [row, upper] of findUpperNeighbors(rows)) {
    const headingsBetween = recentHeadings.filter(
      (heading) => heading.bottom <= row.top && (!upper || heading.top >= upper.bottom),
    );
    const heading = findBest(
      headingsBetween,
      (other) => other.centerY - HORIZONTAL_OFFSET_WEIGHT * getHorizontalGap(other, row),
    );
    const needsHeading = row.hasWords && !headings.has(row);
    parents.set(row, (needsHeading && heading) || upper);
    if (headings.has(row)) recentHeadings = [...recentHeadings, row].slice(-RECENT_HEADING_COUNT);
  }
  return parents;
}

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
  const textRows = rows.filter((row) => row.hasWords);
  const typicalFontSize = computeMedian(textRows.map((row) => row.fontSize));
  const headings = new Set(
    textRows.filter((row) => {
      const certainty =
        (!row.hasPrice || row.fontSize > 1.1 * typicalFontSize) &&
        parseHeading(row.cells[0])?.certainty;
      return (
        certainty === 'category' ||
        (certainty && row.fontSize > MIN_HEADING_FONT_RATIO * typicalFontSize)
      );
    }),
  );
  const parents = findParents(rows, headings);
  const successors = findSuccessors(parents);

  const columnsByRow = new Map();
  for (const [row, parent] of parents) {
    const sibling = successors.get(parent);
    const continuesColumn = parent && (sibling === row || !row.hasWords);
    const isSideNote =
      sibling &&
      !continuesColumn &&
      (!successors.has(row) ||
        (parent.hasPrice && row.right < parent.right + row.height && row.left > parent.left)) &&
      !headings.has(parent) &&
      !(row.hasPrice && sibling.hasPrice) &&
      isSameRow(sibling, row);
    if (isSideNote) {
      appendToRow(sibling, row);
      continue;
    }
    const column = continuesColumn ? columnsByRow.get(parent) : null;
    columnsByRow.set(row, column ?? { rows: [], parentRow: parent ?? null });
    columnsByRow.get(row).rows.push(row);
  }
  return [...new Set(columnsByRow.values())];
}

module.exports = { buildColumns };
