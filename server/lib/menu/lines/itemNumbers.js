// Reads the number that starts a line: the bin or tap number of a numbered list, or a vintage.
// A lone "19 Crimes" keeps its number.
const { computeFraction } = require('../../text/statistics');
const { startsWithAge } = require('./variants');

const ITEM_NUMBER_PATTERN = /^(?:(?:Bin|BIN|Tap|TAP) #?|[A-Z([])?(\d{1,4})[.)\]]?(?: +|$)/;
const LEADING_VINTAGE_PATTERN = /^(?:19[5-9]\d|20[0-4]\d|NV)\b/;
const MIN_NUMBERED_FRACTION = 0.25;
const MIN_NUMBERED_COUNT = 3;
const DOMINANT_FRACTION = 0.7;

function removeNumber(texts) {
  return texts.with(0, texts[0].replace(ITEM_NUMBER_PATTERN, '')).filter(Boolean);
}

function findItemNumber({ texts }) {
  const isPartOfName = LEADING_VINTAGE_PATTERN.test(texts[0]) || startsWithAge(texts[0]);
  if (isPartOfName || removeNumber(texts).length === 0) return undefined;
  return ITEM_NUMBER_PATTERN.exec(texts[0])?.[1];
}

function replaceTexts(line, texts) {
  return { ...line, texts, isTabular: line.isTabular && texts.length > 1 };
}

/** Bins ascend, unless the list is sorted by price. Then nearly every line has one. */
function isNumberedList(lines) {
  const numbers = [...new Set(lines.map(findItemNumber).filter(Boolean))].map(Number);
  if (numbers.length < Math.max(MIN_NUMBERED_COUNT, MIN_NUMBERED_FRACTION * lines.length))
    return false;
  const ascendingFraction = computeFraction(
    numbers.slice(1),
    (number, index) => number > numbers[index],
  );
  return Math.max(ascendingFraction, numbers.length / lines.length) >= DOMINANT_FRACTION;
}

/** Returns a function that removes a line's leading number, if `lines` are a numbered list. */
function createItemNumberResolver(lines) {
  const hasItemNumbers = isNumberedList(lines);
  return (line) =>
    hasItemNumbers && findItemNumber(line)
      ? { ...replaceTexts(line, removeNumber(line.texts)), hasListMarker: true }
      : line;
}

/** Joins the first two cells of `2019 | Barolo | 80`, so that the vintage is not the whole name. */
function joinVintageCell(line) {
  const [firstText, name, ...details] = line.texts;
  const isVintage = LEADING_VINTAGE_PATTERN.exec(firstText)?.[0] === firstText;
  return isVintage && name && line.price !== null
    ? replaceTexts(line, [`${firstText} ${name}`, ...details])
    : line;
}

module.exports = { createItemNumberResolver, joinVintageCell };
