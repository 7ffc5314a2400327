// Removes the serving sizes that label prices, so that they do not end up in a name.
const { CONNECTORS, SERIES_LABELS, SIZE_SUFFIXES, splitWords } = require('../vocabulary');
const { WIDE_SPACE } = require('./cleanText');

const NUMBER = String.raw`\d{1,3}(?:[.,]\d\d?)?(?!\d)`;
const LABEL = String.raw`\p{L}{1,9}[.:]?`;
const SEPARATOR = '[ /,]{1,3}';
const NUMBER_PATTERN = new RegExp(NUMBER, 'g');
const PRICE_COUNTS = [4, 3, 2];
// The prices that end a line, each after its label or each before it, longest series first.
const PRICE_SERIES_PATTERNS = PRICE_COUNTS.flatMap((count) =>
  [`${LABEL} ?${NUMBER}`, `${NUMBER} ?${LABEL}`].map(
    (labelledPrice) => new RegExp(` ${Array(count).fill(labelledPrice).join(SEPARATOR)}$`, 'u'),
  ),
);

function hasOnlySizeLabels(text) {
  const labels = splitWords(text).map((word) => word.key);
  return labels.every((label) => SIZE_SUFFIXES.keys.has(label) || SERIES_LABELS.keys.has(label));
}

/** Rewrites "Merlot gl 9 / btl 34" and "Merlot 9g 34b" with the bare prices set apart. */
function removePriceLabels(text) {
  const match = PRICE_SERIES_PATTERNS.map((pattern) => pattern.exec(text)).find(
    (series) => series && hasOnlySizeLabels(series[0]),
  );
  if (!match) return text;
  return text.slice(0, match.index) + WIDE_SPACE + match[0].match(NUMBER_PATTERN).join(' / ');
}

/** Removes the size from "Guinness pint", which a price followed, but not from "By the Glass". */
function removeSizeSuffix(text) {
  const suffix = SIZE_SUFFIXES.findPhrases(text).find(
    ({ start, end }) => text[start - 1] === ' ' && ['', ':'].includes(text.slice(end)),
  );
  if (!suffix) return text;
  const name = text.slice(0, suffix.start).trim();
  return CONNECTORS.hasPhrase(name.split(' ').at(-1)) ? text : name;
}

module.exports = { removePriceLabels, removeSizeSuffix };
