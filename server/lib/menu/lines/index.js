// Turns the rows of a layout into lines: text split from its quantities, with its wording measured.
const { createPriceResolver } = require('./barePrices');
const { describeLines } = require('./describeLine');
const { createTranslationRemover, foldQuantityLines } = require('./folding');
const { expandInlineLists } = require('./inlineLists');
const { createItemNumberResolver, joinVintageCell } = require('./itemNumbers');
const { parseRow } = require('./parseRow');
const { completeVariants } = require('./variants');

/** Returns `columns` with `lines` in place of `rows`. */
function parseLines(columns) {
  const parsedColumns = columns.map(({ rows }) => rows.map(parseRow));
  const removeTranslation = createTranslationRemover(parsedColumns.flat());
  const foldedColumns = parsedColumns.map((lines) =>
    foldQuantityLines(lines.map(removeTranslation)),
  );
  const resolvePrice = createPriceResolver(foldedColumns.flat());
  const resolveItemNumber = createItemNumberResolver(foldedColumns.flat());

  return columns.map(({ parentRow }, index) => {
    const lines = foldedColumns[index]
      .map(resolvePrice)
      .map(resolveItemNumber)
      .map(joinVintageCell);
    return { parentRow, lines: describeLines(completeVariants(expandInlineLists(lines))) };
  });
}

module.exports = { parseLines };
