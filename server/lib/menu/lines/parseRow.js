// Reads the cells of one row into texts and quantities.
const { normalizeText, removeListMarker } = require('./cleanText');
const { extractQuantities } = require('./quantities');

const MAX_CELL_COUNT = 10;
const SET_APART_PATTERN = /\p{Sc}| {2}/u;

/** Keeps the numbers in the name cell of a pasted table ("Cask 29.10", "Zlatá 12%") in the name. */
function parseNameCell(cell, laterParts) {
  const part = extractQuantities(cell);
  const hasOnlyAbv =
    cell.includes('%') && part.abv !== null && laterParts.every(({ abv }) => abv === null);
  const hasQuantity = hasOnlyAbv || part.hasVolume || SET_APART_PATTERN.test(cell);
  return hasQuantity ? part : { texts: [cell], prices: [], abv: null, hasVolume: false };
}

/** Returns the line of `row`: its layout, `texts`, the first `price`, and `abv`. */
function parseRow(row) {
  const cells = row.cells.slice(0, MAX_CELL_COUNT).map(normalizeText);
  const firstCell = removeListMarker(cells[0]);
  const laterParts = cells.slice(1).map(extractQuantities);
  const isTabular = laterParts.some((part) => part.texts.length > 0 || part.abv !== null);
  const isNameCell = isTabular && !row.isPhotographed && firstCell !== '';
  const firstPart = isNameCell
    ? parseNameCell(firstCell, laterParts)
    : extractQuantities(firstCell);
  const parts = [firstPart, ...laterParts];
  const texts = parts.flatMap((part) => part.texts);
  const prices = parts.flatMap((part) => part.prices);
  return {
    ...row,
    rows: [row],
    cells,
    texts,
    price: prices[0] ?? null,
    lastPrice: prices.at(-1) ?? null,
    abv: parts.find((part) => part.abv !== null)?.abv ?? null,
    hasVolume: parts.some((part) => part.hasVolume),
    hasListMarker: row.hasListMarker || firstCell !== cells[0],
    endsInText: cells.at(-1).endsWith(texts.at(-1)),
    isTabular,
  };
}

module.exports = { parseRow };
