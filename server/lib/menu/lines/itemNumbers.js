// Removes the unpunctuated numbers of a numbered list. A lone "19 Crimes" keeps its number.

const LEADING_NUMBER_PATTERN = /^[A-Z]?(\d{1,4})\.?(?: +(?=\D)|$)/;
const MIN_NUMBERED_FRACTION = 0.25;
const MIN_NUMBERED_COUNT = 3;

function isNumbered({ texts }) {
  return LEADING_NUMBER_PATTERN.test(texts[0]) && removeNumber(texts).length > 0;
}

function removeNumber(texts) {
  return texts.with(0, texts[0].replace(LEADING_NUMBER_PATTERN, '')).filter(Boolean);
}

/** Returns a function that removes a line's leading number, if `lines` are a numbered list. */
function createItemNumberResolver(lines) {
  const numbers = lines
    .filter(isNumbered)
    .map(({ texts }) => Number(LEADING_NUMBER_PATTERN.exec(texts[0])[1]));
  const isNumberedList =
    numbers.length >= Math.max(MIN_NUMBERED_COUNT, MIN_NUMBERED_FRACTION * lines.length) &&
    numbers.some((number, index) => number + 1 === numbers[index + 1]);

  return (line) =>
    isNumberedList && isNumbered(line)
      ? { ...line, texts: removeNumber(line.texts), hasListMarker: true }
      : line;
}

module.exports = { createItemNumberResolver };
