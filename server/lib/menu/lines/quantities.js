// Separates the words of a cell from its quantities: prices, ABV, volumes and other measures.
const { findAbv } = require('../../text/abv');
const { SERVINGS, listUncoveredWords } = require('../vocabulary');
const { CURRENCY_PRICE_PATTERN, DECIMAL_PRICE_PATTERN, parseAmounts } = require('./prices');

// Marks where a cell is cut. Normalised text contains no tab.
const CUT = '\t';

// The reader confuses "0" with "o", and "l" with "I" and "1".
const VOLUME_PATTERN =
  /(?<![\d.,])(?:\d\/)?\d[\do]{0,3}(?:[.,]\d{1,3})? ?(?:[mcd][li]|[mc]1|(?:fl\.? ?)?oz|0z|ounces?|l|ltr?|lit(?:er|re|ro)s?|cc|мл|л|毫升)(?![\p{L}'’])\.?/giu;
const OTHER_MEASURE_PATTERN =
  /(?<![\d.,])\d{1,4} ?(?:IBUs?|EBC|k?cals?|kj|gr?|pcs?)(?![\p{L}'’&:])|\bIBUs?:? ?(?:\d{1,3}(?![\d.,])|n\/a)/giu;
const SET_APART_NUMBERS_PATTERN = /(?: {2}| [-–—|•·@] ?|[–—|] ?|[:-] )(?=\d[\d .,/|]{0,30}$)/;
// "B-52" and "V8", but not the sizes "S 3", "M4" and "L5".
const CODE_NAME_PATTERN = /^(?![SML])[A-Z]-?\d{1,3}(?: |$)/;
// Litres are often printed without a unit before the price: "0,33 3,50".
const UNITLESS_VOLUME_PATTERN = /(?<![\d.,\p{Sc}+])0[.,](?!0 )\d{1,3}(?= +[\d\p{Sc}])/gu;
// The position between a price and a capitalised word.
const ITEM_BREAK_PATTERN =
  /(?<=\p{L}.{0,12}(?:\p{Sc} ?\d{1,3}|\d[.,]\d\d ?\p{Sc}?)[,;]? )(?=\p{Lu}\p{L}{2})/u;
const YEAR_PATTERN = /^\W*(?:19[5-9]\d|20[0-4]\d)\W*$/;

/** Returns whether `text` has nothing but numbers, serving sizes and stray single letters. */
function isQuantityText(text) {
  if (CODE_NAME_PATTERN.test(text)) return false;
  const words = text.replace(CURRENCY_PRICE_PATTERN, ' ');
  const otherWords = listUncoveredWords(words, SERVINGS.findPhrases(words));
  const letters = otherWords.map((word) => word.key).join('');
  return /^[a-z]?$/.test(letters) || (letters.length === 1 && /^\W*\d/.test(text));
}

function cutAbv(text) {
  const match = findAbv(text);
  if (!match) return { text, abv: null };
  // "0.0%" is what distinguishes an alcohol-free beer from its namesake.
  if (match.abv === 0) return { text, abv: 0 };
  return { text: text.slice(0, match.start) + CUT + text.slice(match.end), abv: match.abv };
}

/** Returns `{ texts, prices, abv, hasVolume }` for a normalised `cell`. */
function extractQuantities(cell) {
  const { text, abv } = cutAbv(cell);
  const textWithoutVolumes = text
    .replace(VOLUME_PATTERN, CUT)
    .replace(UNITLESS_VOLUME_PATTERN, CUT);
  const pieces = textWithoutVolumes
    .replace(OTHER_MEASURE_PATTERN, CUT)
    .replace(CURRENCY_PRICE_PATTERN, `${CUT}$&${CUT}`)
    .split(CUT)
    .flatMap((piece) => (isQuantityText(piece) ? piece : cutBarePrices(piece)));

  const amounts = pieces
    .filter((piece) => isQuantityText(piece) && !YEAR_PATTERN.test(piece))
    .flatMap(parseAmounts)
    .filter((amount) => amount > 0);
  const texts = pieces.filter((piece) => !isQuantityText(piece)).map((piece) => piece.trim());
  const labelsPrices =
    pieces.some((piece) => isQuantityText(piece) && SERVINGS.occursIn(piece)) &&
    !SERVINGS.occursIn(pieces.findLast((piece) => piece.trim()));
  return {
    texts: labelsPrices && amounts.length > 1 ? texts.map(removeTrailingServing) : texts,
    prices: amounts,
    abv,
    hasVolume: textWithoutVolumes !== text,
  };
}

function cutBarePrices(text) {
  return text
    .replace(SET_APART_NUMBERS_PATTERN, CUT)
    .replace(DECIMAL_PRICE_PATTERN, `${CUT}$&${CUT}`)
    .split(CUT);
}

/** Removes the first size of "Soave glass 8 bottle 30", which is left at the end of the name. */
function removeTrailingServing(text) {
  const serving = SERVINGS.findPhrases(text).find(
    ({ start, end }) => start > 0 && end === text.length,
  );
  return serving ? text.slice(0, serving.start).trim() : text;
}

/** Splits a `text` that holds several priced items, such as "Merlot 5.50 Soave 4.50". */
function splitItems(text) {
  const pieces = text.split(ITEM_BREAK_PATTERN);
  const isItem = (piece, index) => {
    const { texts, prices } = extractQuantities(piece);
    return texts.length > 0 && (prices.length > 0 || index > 1);
  };
  return pieces.length > 1 && pieces.every(isItem) ? pieces : [text];
}

module.exports = { extractQuantities, isQuantityText, splitItems };
