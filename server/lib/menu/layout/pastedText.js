// Lays out pasted text as one column of rows. Markup and blank lines stand in for typography.

const { splitItems } = require('../lines/quantities');

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const CELL_SEPARATOR_PATTERN = /[\t|｜]/;
const HEADING_MARKUP_PATTERN = /^(?:#{1,6} |[=~—-]{2,20} ?(?=\p{L}))/u;
const HEADING_FONT_SIZE = 1.5;
// More rows than this within MAX_MENU_TEXT_LENGTH are too short to be a menu.
const MAX_ROW_COUNT = 3000;

/** Returns the columns of `text` in the shape that `layOutPage` returns. */
function layOutText(text) {
  const rows = [];
  let gapAbove = 0;
  for (const line of text.split(LINE_BREAK_PATTERN).flatMap(splitItems)) {
    if (!/[\p{L}\p{N}]/u.test(line)) {
      gapAbove = 1;
      continue;
    }
    const content = line.trim();
    rows.push({
      cells: content
        .replace(HEADING_MARKUP_PATTERN, '')
        .split(CELL_SEPARATOR_PATTERN)
        .filter((cell) => /[\p{L}\p{N}]/u.test(cell)),
      fontSize: HEADING_MARKUP_PATTERN.test(content) ? HEADING_FONT_SIZE : 1,
      gapAbove,

      confidence: 1,
      isPhotographed: false,
      hasListMarker: false,
      mayBeWrapped: false,
    });
    gapAbove = 0;
  }
  return rows.length > MAX_ROW_COUNT ? [] : [{ rows, parentRow: null }];
}

module.exports = { layOutText };
