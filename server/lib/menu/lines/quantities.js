// Separates the words of a cell from its quantities: prices, ABV, volumes and other measures.
const { findAbv } = require('../../text/abv');
const { parseHeading } = require('../headings');
const { SERVINGS, listUncoveredWords } = require('../vocabulary');
const { WIDE_SPACE, normalizeText } = require('./cleanText');
const {
  CLEAR_PRICE_PATTERN,
  CURRENCY_PRICE_PATTERN,
  DECIMAL_PRICE_PATTERN,
  parseAmounts,
} = require('./prices');
const { removePriceLabels, removeSizeSuffix } = require('./sizeLabels');

// Marks where a cell is cut. Normalised text contains no tab.
const CUT = '\t';

// The reader confuses "0" with "o", and "l" with "I" and "1".
const VOLUME_UNIT = String.raw`[mc][li1]|(?:fl\.? ?)?oz|0z|ounces?|cc|мл|毫升`;
const LITRE_UNIT = 'd?l|ltr?|lit(?:er|re|ro)s?|л';
const VOLUME_PATTERN = new RegExp(
  [
    String.raw`(?<![\d.,])\d[\do]{0,3}(?:[.,]\d\d?)? ?(?:(?:${VOLUME_UNIT})(?![\p{L}'’])|ml|oz)\.?`,
    // "4.50 L" is a price followed by the size "large".
    String.raw`(?<![\d.,])(?:0[.,]\d{1,3}|\d(?:[.,/]\d)?) ?(?:${LITRE_UNIT})(?![\p{L}'’])\.?`,
    // Litres often have no unit before a price: "0,33 3,50".
    String.raw`(?<![\d.,\p{Sc}+])0[.,](?!0 )\d{1,3}(?= {1,2}[\d\p{Sc}])`,
    // Italian menus put the unit first: "cl 33", "lt 0,75".
    String.raw`(?<=\p{L} )(?:[cm]l\.? ?\d{2,3}|lt\.? ?\d(?:[.,]\d\d?)?)(?![\d.,])`,
    // A fraction of a litre or a pint: "¼ l", "1/3 3,50".
    String.raw`[¼½¾⅓⅔⅛] ?(?:${LITRE_UNIT})(?![\p{L}'’])`,
    String.raw`(?<![^ ])(?:[¼½¾⅓⅔⅛]|[12]/[2-8])(?= {1,2}[\d\p{Sc}]| ?pint)`,
  ].join('|'),
  'giu',
);
const OTHER_MEASURE_PATTERN =
  /(?<![\d.,])(?:\d{1,4}|n\/a) ?(?:IBUs?|EBC|k?cals?|kj|gr?|pcs?)(?![\p{L}'’&:])|\bIBUs?:? ?(?:\d{1,3}(?![\d.,])|n\/a)/giu;
const MARKET_PRICE_PATTERN = / (?:MP|MKT|POA|[Mm]arket [Pp]rice)$/;
const SET_APART_NUMBERS_PATTERN = /(?: {2}| [-–—|•·@] ?|[–—|] ?|[:-] )(?=\d[\d .,/|]{0,30}$)/;
// "B-52", "V8" and "7 & 7", but not the sizes "S3", "M4" and "L5".
const CODE_NAME_PATTERN = /^(?:(?![SML])[A-Z]-?\d{1,3}|\d ?& ?\d)(?: |$)/;
// A brand that is a year, before its price: "1664 4,20". Prices end in 0, 5, 8 or 9.
const YEAR_NAME_PATTERN = /^1(?:[5-8]\d|9[0-4])[1-467] /;
// The position between a price and a capitalised word.
const ITEM_BREAK_PATTERN =
  /(?=\p{Lu}\p{L}{2})(?<=\p{L}.{0,12}(?:\p{Sc} ?\d{1,3}|\d[.,]\d\d ?\p{Sc}?)[,;]? )/u;
const TELEPHONE_PATTERN = /\d{3}-\d{4}|\+\d\d /;
const YEAR_PATTERN = /^[ (|-]{0,3}(?:19[5-9]\d|20[0-4]\d)[ )|-]{0,3}$/;

/** Returns whether `text` has nothing but numbers, serving sizes and one stray letter. */
function isQuantityText(text) {
  if (CODE_NAME_PATTERN.test(text) || YEAR_NAME_PATTERN.test(text)) return false;
  const words = text.replace(CURRENCY_PRICE_PATTERN, ' ');
  const otherWords = listUncoveredWords(words, SERVINGS.findPhrases(words));
  const letters = otherWords.map((word) => word.key).join('');
  return /^[a-z]?$/.test(letters) || (letters.length === 1 && /^\W*\d/.test(text));
}

/** "Draught" alone heads a section, although it is a serving beside a price. */
function isOneWordHeading(text) {
  return /^\p{L}+:?$/u.test(text) && parseHeading(text)?.certainty === 'category';
}

function cutAbv(text) {
  const match = findAbv(text);
  if (!match) return { text, abv: null };
  // "0.0%" is what distinguishes an alcohol-free beer from its namesake.
  if (match.abv === 0) return { text, abv: 0 };
  return { text: text.slice(0, match.start) + CUT + text.slice(match.end), abv: match.abv };
}

function splitAtBarePrices(text) {
  if (isQuantityText(text)) return [text];
  return text
    .replace(SET_APART_NUMBERS_PATTERN, CUT)
    .replace(DECIMAL_PRICE_PATTERN, `${CUT}$&${CUT}`)
    .split(CUT);
}

/** Returns the prices in `numberTexts`. Beside a clear price, a bare number is a size or an ABV. */
function parsePrices(numberTexts) {
  const text = numberTexts
    .filter((numberText) => !YEAR_PATTERN.test(numberText) && !TELEPHONE_PATTERN.test(numberText))
    .join(CUT);
  const clearPrices = text.match(CLEAR_PRICE_PATTERN);
  return (clearPrices ?? [text]).flatMap(parseAmounts).filter((amount) => amount > 0);
}

/** Returns `{ texts, prices, abv, hasVolume }` for a normalised `cell`. */
function extractQuantities(cell) {
  if (isOneWordHeading(cell)) return { texts: [cell], prices: [], abv: null, hasVolume: false };
  const { text, abv } = cutAbv(cell);
  const textWithoutVolumes = text.replace(VOLUME_PATTERN, CUT);
  const pieces = removePriceLabels(textWithoutVolumes)
    .replace(MARKET_PRICE_PATTERN, CUT)
    .replace(OTHER_MEASURE_PATTERN, CUT)
    .replace(CURRENCY_PRICE_PATTERN, `${CUT}$&${CUT}`)
    .split(CUT)
    .flatMap(splitAtBarePrices);

  const texts = pieces.filter((piece) => !isQuantityText(piece)).map((piece) => piece.trim());
  const prices = parsePrices(
    pieces.filter(isQuantityText).flatMap((piece) => piece.split(WIDE_SPACE)),
  );
  return {
    texts: prices.length > 0 ? texts.map(removeSizeSuffix) : texts,
    prices,
    abv,
    hasVolume: textWithoutVolumes !== text,
  };
}

/** Splits a `text` that holds several priced items, such as "Merlot 5.50 Soave 4.50". */
function splitItems(text) {
  const pieces = text.split(ITEM_BREAK_PATTERN);
  // After two priced items, text without a price is a third item and not a description.
  const isItem = (piece, index) => {
    const { texts, prices } = extractQuantities(normalizeText(piece));
    return texts.length > 0 && (prices.length > 0 || index > 1);
  };
  return pieces.length > 1 && pieces.every(isItem) ? pieces : [text];
}

module.exports = { extractQuantities, isQuantityText, splitItems };
