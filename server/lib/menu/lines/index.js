// Turns the rows of a layout into lines: text split from its quantities, with its wording measured.
const { isSubheading, parseHeading } = require('../headings');
const { COMPANIES, NOTICES } = require('../vocabulary');
const { createItemNumberResolver, createPriceResolver } = require('./bareNumbers');
const { normalizeText, removeListMarker } = require('./cleanText');
const { classifyDetail, endsWithPlace } = require('./details');
const { createTranslationRemover, foldQuantityLines } = require('./folding');
const { expandInlineLists } = require('./inlineLists');
const { extractQuantities } = require('./quantities');
const { splitSegments } = require('./segments');
const { endsMidPhrase, getLetterCase, isProse } = require('./wording');

// These bounds make the work per row constant, whatever the input.
const MAX_CELL_LENGTH = 300;
const MAX_CELL_COUNT = 10;

const CONTACT_PATTERN =
  /www\.|https?:|\w\.(?:com|net|org|co\.uk)\b|@[a-z]{3}|\d{3}[ -]\d{2,4}-\d{2,4}|\d ?[ap]m ?(?:[-–]|to|till?)|©|^\d+ ?\w+ ?(?:street|st|road|rd|avenue|ave|blvd)[.,]/i;

/** Keeps the numbers in the name cell of a pasted table ("Cask 29.10", "Zlatá 12%") in the name. */
function parseNameCell(cell, laterParts) {
  const part = extractQuantities(cell);
  const hasOnlyAbv =
    cell.includes('%') && part.abv !== null && laterParts.every(({ abv }) => abv === null);
  const hasQuantity = hasOnlyAbv || part.hasVolume || /\p{Sc}| {2}/u.test(cell);
  return hasQuantity ? part : { texts: [cell], prices: [], abv: null, hasVolume: false };
}

function parseRow(row) {
  const cells = row.cells
    .slice(0, MAX_CELL_COUNT)
    .map((cell) => normalizeText(cell.slice(0, MAX_CELL_LENGTH)));
  const firstCell = removeListMarker(cells[0]);
  const laterParts = cells.slice(1).map((cell) => extractQuantities(cell));
  const isTabular = laterParts.some((part) => part.texts.length > 0 || part.abv !== null);
  const isWholeName = isTabular && !row.isPhotographed && firstCell !== '';
  const firstPart = isWholeName
    ? parseNameCell(firstCell, laterParts)
    : extractQuantities(firstCell);
  const parts = [firstPart, ...laterParts];
  const texts = parts.flatMap((part) => part.texts);
  return {
    ...row,
    rows: [row],
    texts,
    price: parts.flatMap((part) => part.prices)[0] ?? null,
    abv: parts.find((part) => part.abv !== null)?.abv ?? null,
    hasVolume: parts.some((part) => part.hasVolume),
    hasListMarker: row.hasListMarker || firstCell !== cells[0],
    endsInText: cells.at(-1).endsWith(texts.at(-1)),
    isTabular,
  };
}

function describeLine(line) {
  const text = line.texts.join(' ');
  const [name = text, ...details] = splitSegments(line);
  return {
    ...line,
    text,
    name,
    details,
    heading: parseHeading(name),
    isSubheading: isSubheading(name),
    detailKind: classifyDetail(name),
    letterCase: getLetterCase(name),
    isProse: isProse(name) && (line.isPhotographed || !line.isTabular),
    isCompany: COMPANIES.occursIn(name),
    isNotice:
      NOTICES.occursIn(name) || CONTACT_PATTERN.test(line.cells[0].slice(0, MAX_CELL_LENGTH)),
    endsMidPhrase: line.endsInText && endsMidPhrase(text),
    endsWithPlace: endsWithPlace(text),
  };
}

/** Returns `columns` with `lines` in place of `rows`. */
function parseLines(columns) {
  const rowsByColumn = columns.map(({ rows }) => rows.map(parseRow));
  const removeTranslation = createTranslationRemover(rowsByColumn.flat());
  const linesByColumn = rowsByColumn.map((rows) => foldQuantityLines(rows.map(removeTranslation)));
  const resolvePrice = createPriceResolver(linesByColumn.flat());
  const resolveItemNumber = createItemNumberResolver(linesByColumn.flat());
  return columns.map(({ parentRow }, index) => ({
    parentRow,
    lines: expandInlineLists(linesByColumn[index].map(resolvePrice).map(resolveItemNumber)).map(
      describeLine,
    ),
  }));
}

module.exports = { parseLines };
