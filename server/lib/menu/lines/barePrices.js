// Decides which unmarked numbers are prices, and which belong to a name.
// "Mojito 12" and "Macallan 12" look alike, so the decision rests on the whole menu.
const { SPIRIT_COLLECTIONS } = require('@aftersip/common/collections');
const { computeFraction, computeMedian } = require('../../text/statistics');
const { parseHeading } = require('../headings');
const { findTerms } = require('../vocabulary');
const { parseAmounts } = require('./prices');

const NUMBER = String.raw`\d{1,6}(?:[.,]\d)?`;
const TRAILING_NUMBERS_PATTERN = new RegExp(
  String.raw`(?<!\b(?:no|nr|(?<!small )batch|bin|vol|series)\.?|[#°º&])(?:[ -]|(?<=\p{L}{3}|[\p{sc=Han})]))(${NUMBER}(?: ?/ ?${NUMBER}){0,3})\.?$`,
  'iu',
);
const LIST_SEPARATOR_PATTERN = /[,|•·]/;
const COMMON_AGES = new Set([3, 5, 7, 8, 10, 12, 14, 15, 16, 17, 18, 21, 23, 25, 30, 40]);
const YEAR_RANGE = { min: 1500, max: 2049 };
const GLASSES_PER_BOTTLE = { min: 2.5, max: 6 };
const MIN_PRICED_FRACTION = 0.2;
const MAX_PRICE_RATIO = 6;
const MIN_SERIES_FRACTION = 0.75;
const MIN_NON_AGE_FRACTION = 0.4;

function isYear(amount) {
  return amount >= YEAR_RANGE.min && amount <= YEAR_RANGE.max && amount % 50 !== 0;
}

/** Returns the `amount` that ends `text`, the `text` before it and hints to its meaning, or null. */
function findTrailingNumber(text = '') {
  const match = TRAILING_NUMBERS_PATTERN.exec(text);
  if (!match) return null;
  const [amount, ...otherAmounts] = parseAmounts(match[1]);
  const terms = findTerms(text);
  if (!amount || isYear(amount) || terms.some((term) => term.end > match.index + 1)) return null;
  const isAgedDrink =
    !LIST_SEPARATOR_PATTERN.test(text) &&
    terms.some((term) => term.kind === 'producer' && SPIRIT_COLLECTIONS.includes(term.collection));
  return {
    text: text.slice(0, match.index),
    amount,
    isAgedDrink,
    isWine: !isAgedDrink && terms.some((term) => term.collection === 'Wine'),
    mayBeAge: COMMON_AGES.has(amount) && otherAmounts.length === 0,
  };
}

function applyTrailingPrice(line, candidate) {
  // In "Merlot 9 34" both numbers are prices.
  const earlier = findTrailingNumber(candidate.text);
  if (earlier && !earlier.isAgedDrink && earlier.amount < candidate.amount) {
    return applyTrailingPrice(line, earlier);
  }
  return { ...line, texts: line.texts.with(-1, candidate.text), price: candidate.amount };
}

/** Reads the 10 of "Malbec 10 | 38" as the price of a glass, since 38 fits a bottle. */
function resolveGlassPrice(line) {
  const candidate = line.price !== null && !line.isTabular && findTrailingNumber(line.texts.at(-1));
  if (!candidate?.isWine) return line;
  const ratio = line.lastPrice / candidate.amount;
  const fitsBottle = ratio >= GLASSES_PER_BOTTLE.min && ratio <= GLASSES_PER_BOTTLE.max;
  return fitsBottle && candidate.amount < line.price ? applyTrailingPrice(line, candidate) : line;
}

// A second number, or one that is no usual age, shows that the last number is a price.
const isNoAge = ({ mayBeAge, text }) => !mayBeAge || /\d/.test(text);

const hasPriceCell = (line) => line.price !== null && line.cells.length > 1 && !line.isTabular;

/** Returns the 9 of "Ardbeg 10 9 | 17", which may be the price of a smaller serving, or null. */
function findLowerPrice(line) {
  const candidate = hasPriceCell(line) && findTrailingNumber(line.texts.at(-1));
  return candidate && candidate.amount < line.price ? candidate : null;
}

/** Returns whether `lines` put a separator between prices but none before the first price. */
function hasUnseparatedFirstPrices(lines) {
  const candidates = lines.map(findLowerPrice).filter(Boolean);
  return (
    candidates.length >= MIN_SERIES_FRACTION * lines.filter(hasPriceCell).length &&
    computeFraction(candidates, isNoAge) >= MIN_NON_AGE_FRACTION
  );
}

/** Returns a predicate for the `candidates` whose number is an age. */
function createAgeTest(candidates, lines) {
  const agedDrinks = candidates.filter(({ isAgedDrink }) => isAgedDrink);
  if (computeFraction(agedDrinks, isNoAge) >= MIN_NON_AGE_FRACTION) return () => false;

  const isWhiskyList = parseHeading(lines[0]?.texts[0] ?? '')?.collections.includes('Whisky');
  const isAgeList =
    agedDrinks.length > candidates.length / 2 || (isWhiskyList && !candidates.some(isNoAge));
  return ({ isAgedDrink, mayBeAge }) => isAgedDrink || (isAgeList && mayBeAge);
}

/** Returns a function that moves a line's last number into its `price`, where `lines` support it. */
function createPriceResolver(lines) {
  const candidatesByLine = new Map(
    lines
      .filter((line) => line.price === null && line.foldedPrice === null && !line.isTabular)
      .map((line) => [line, findTrailingNumber(line.texts.at(-1))])
      .filter(([line, candidate]) => candidate && line.endsInText),
  );
  const candidates = [...candidatesByLine.values()];
  const amounts = [
    ...lines.map((line) => line.price).filter(Boolean),
    ...candidates.map(({ amount }) => amount),
  ];
  const typicalPrice = computeMedian(amounts);

  const isAge = createAgeTest(candidates, lines);
  const isUsualNotation = candidates.length > amounts.length / 2;
  const hasBarePrices = amounts.length >= MIN_PRICED_FRACTION * lines.length;
  const hasLowerPrices = hasUnseparatedFirstPrices(lines);

  return (line) => {
    const lowerPrice = hasLowerPrices && findLowerPrice(line);
    if (lowerPrice) return applyTrailingPrice(line, lowerPrice);
    const candidate = candidatesByLine.get(line);
    if (!candidate || !hasBarePrices) return resolveGlassPrice(line);
    const { amount } = candidate;
    const isOutlier = Math.max(amount / typicalPrice, typicalPrice / amount) > MAX_PRICE_RATIO;
    const isPartOfName = isAge(candidate) || (isOutlier && !isUsualNotation);
    return isPartOfName ? line : applyTrailingPrice(line, candidate);
  };
}

module.exports = { createPriceResolver };
