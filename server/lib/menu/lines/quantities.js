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
const SET_APART_NUMBERS_PATTERN = /(?: {2}| [-–—|•·@] ?|[–—|] ?|: )(?=\d[\d .,/|]{0,30}$)/;
const YEAR_PATTERN = /^\W*(?:19[5-9]\d|20[0-4]\d)\W*$/;
// Litres are often printed without a unit: "0,33".
const MAX_UNITLESS_VOLUME = 1;

/** Returns whether `text` has nothing but numbers, serving sizes and stray single letters. */
function isQuantityText(text) {
  const words = text.replace(CURRENCY_PRICE_PATTERN, ' ');
  const otherWords = listUncoveredWords(words, SERVINGS.findPhrases(words));
  const letters = otherWords.map((word) => word.key).join('');
  return /^[a-z]?$/.test(letters) || (letters.length === 1 && /^\W*\d/.test(text));
}

function cutAbv(text) {
  const match = findAbv(text);
  if (!match) return { text, abv: null };
  // "0.0%" is what distinguishes an alcohol-free beer from its namesake.
  if (match.abv === 0 && match.notation === 'unmarked') return { text, abv: 0 };
  return { text: text.slice(0, match.start) + CUT + text.slice(match.end), abv: match.abv };
}

/**
 * Returns `{ texts, prices, abv, hasVolume }` for a normalised `cell`. With `isWholeName`, only a
 * number with a currency is a price, so that "Cask 29.10" stays intact.
 */
function extractQuantities(cell, { isWholeName = false } = {}) {
  const { text, abv } = cutAbv(cell);
  const textWithoutVolumes = text.replace(VOLUME_PATTERN, CUT);
  const pieces = textWithoutVolumes
    .replace(OTHER_MEASURE_PATTERN, CUT)
    .replace(CURRENCY_PRICE_PATTERN, `${CUT}$&${CUT}`)
    .split(CUT)
    .flatMap((piece) => (isWholeName || isQuantityText(piece) ? piece : cutBarePrices(piece)));

  const amounts = pieces
    .filter((piece) => isQuantityText(piece) && !YEAR_PATTERN.test(piece))
    .flatMap(parseAmounts)
    .filter((amount) => amount > 0);
  const isVolume = (amount, index) => amount < MAX_UNITLESS_VOLUME && index < amounts.length - 1;
  return {
    texts: pieces.filter((piece) => !isQuantityText(piece)).map((piece) => piece.trim()),
    prices: amounts.filter((amount, index) => !isVolume(amount, index)),
    abv,
    hasVolume: textWithoutVolumes !== text || amounts.some(isVolume),
  };
}

function cutBarePrices(text) {
  return text
    .replace(SET_APART_NUMBERS_PATTERN, CUT)
    .replace(DECIMAL_PRICE_PATTERN, `${CUT}$&${CUT}`)
    .split(CUT);
}

module.exports = { extractQuantities, isQuantityText };
