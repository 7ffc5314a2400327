// Finds the row that precedes each row in reading order: the row above it, or its heading.
const { computeMedian } = require('../../text/statistics');
const { isSubheading, parseHeading } = require('../headings');
const { classifyDetail } = require('../lines/details');
const { findTerms } = require('../vocabulary');
const {
  findBest,
  findLeftNeighbors,
  findUpperNeighbors,
  getHorizontalGap,
  isSameRow,
} = require('./neighbors');

// Font sizes relative to the page's median.
const MIN_HEADING_FONT_RATIO = 1.25;
const MIN_PRICED_CATEGORY_FONT_RATIO = 1.1;
// The most headings that are compared with a row, which is more than fit across a page.
const RECENT_HEADING_COUNT = 6;

/** "Seasonal", "Islay" and "Merlot" can head a list, whereas a large "Negroni" is a drink. */
function namesSubsection(text) {
  const isStyleOrPlace = ['style', 'origin'].includes(classifyDetail(text));
  return isSubheading(text) || (isStyleOrPlace && findTerms(text)[0]?.collection !== 'Cocktails');
}

function findHeadings(textRows) {
  const typicalFontSize = computeMedian(textRows.map((row) => row.fontSize));
  const isHeading = ({ cells, fontSize, hasPrice }) => {
    const heading = parseHeading(cells[0]);
    const fontRatio = fontSize / typicalFontSize;
    if (heading?.certainty === 'category')
      return !hasPrice || fontRatio > MIN_PRICED_CATEGORY_FONT_RATIO;
    return (
      fontRatio > MIN_HEADING_FONT_RATIO &&
      (heading !== null || (!hasPrice && namesSubsection(cells[0])))
    );
  };
  return new Set(textRows.filter(isHeading));
}

/** Moves each heading that stands in the margin beside its first item to just above that item. */
function moveMarginHeadings(textRows, headings) {
  const rowsAboveItems = new Set(
    [...findUpperNeighbors(textRows)]
      .filter(([row]) => !headings.has(row))
      .map(([, upper]) => upper),
  );
  for (const [row, left] of findLeftNeighbors(textRows)) {
    if (
      headings.has(left) &&
      !headings.has(row) &&
      !rowsAboveItems.has(left) &&
      isSameRow(left, row)
    ) {
      Object.assign(left, {
        right: row.right,
        centerY: row.top - row.height / 4,
        height: row.height,
      });
    }
  }
}

function findHeadingBetween(upper, row, headings) {
  const candidates = headings.filter(
    ({ top, bottom }) => bottom <= row.top && (!upper || top >= upper.bottom),
  );
  const lowestCandidates = candidates.filter((heading) => isSameRow(heading, candidates.at(-1)));
  return findBest(lowestCandidates, (heading) => -getHorizontalGap(heading, row));
}

/**
 * Returns `parents`, a Map from each row, top to bottom, to the row that precedes it, and the Set of
 * `headings`. A centred heading precedes short names although it does not overlap them.
 */
function findParents(rows) {
  const textRows = rows.filter((row) => row.hasWords);
  const headings = findHeadings(textRows);
  moveMarginHeadings(textRows, headings);

  const parents = new Map();
  let recentHeadings = [];
  for (const [row, upper] of findUpperNeighbors(rows)) {
    const isItem = row.hasWords && !headings.has(row);
    parents.set(row, isItem ? (findHeadingBetween(upper, row, recentHeadings) ?? upper) : upper);
    if (headings.has(row)) recentHeadings = [...recentHeadings, row].slice(-RECENT_HEADING_COUNT);
  }
  return { parents, headings };
}

module.exports = { findParents };
