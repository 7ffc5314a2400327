// The notations of a price.

const CURRENCY_CODE =
  'EUR|USD|GBP|CHF|SEK|NOK|DKK|PLN|CZK|HUF|CAD|AUD|NZD|MXN|BRL|JPY|RMB|KRW|INR|AED';
const CURRENCY_PREFIX = String.raw`(?<!\p{L})(?:(?:R|US|A|C|NZ|HK|NT|S)\$|(?:${CURRENCY_CODE}|[Ee]uro|RM|Rp|Rs|[Kk]r|Fr)\.?)|\p{Sc}`;
// "py6" is how a reader without Cyrillic spells "руб".
const CURRENCY_WORD = String.raw`${CURRENCY_CODE}|[Ee]uros?|[Kk]r|z[łlt]|K[čc]|Ft|lei|TL|руб|py6|р|грн|лв|ريال|درهم|جنيه|บาท|[元円원đ]`;
const CURRENCY_SUFFIX = String.raw` ?\p{Sc}(?!\d)|(?:,-)? ?(?:${CURRENCY_WORD})(?!\p{L})\.?|[kK](?!\p{L})|[.,:/][-–]`;

const GROUPED_AMOUNT = String.raw`[1-9]\d{0,2}(?:[.,'’]\d{3}){1,2}(?:[.,]\d\d)?`;
const AMOUNT = String.raw`(?:${GROUPED_AMOUNT}|\d{1,6}(?:[.,]\d\d?|[:'’]\d\d)?|\.\d\d(?![.,]\d))(?!\d)`;
// "Oban 14 450 kr" is an age and a price, so a space groups thousands only in these two forms.
const SPACED_AMOUNT = String.raw`(?:\d \d{3}|\d{2,3} 000)(?:,\d\d)?`;
const NUMBER_START = String.raw`(?<!\d)(?<!\d[.,])`;

const AMOUNT_PATTERN = new RegExp(
  String.raw`\d{1,3}€\d\d(?![\d.,])|${SPACED_AMOUNT}(?=${CURRENCY_SUFFIX})|${AMOUNT}(?:[kK](?![\p{L}]))?`,
  'gu',
);
const CURRENCY_PRICE_PATTERN = new RegExp(
  [
    String.raw`${NUMBER_START}\d{1,3}€\d\d(?![\d.,])`,
    String.raw`(?:${CURRENCY_PREFIX}) ?${AMOUNT}(?:[.,][-–])?`,
    String.raw`${NUMBER_START}(?:${SPACED_AMOUNT}|${AMOUNT})(?! \p{Sc} ${AMOUNT}(?![.,]\d| ?\p{Sc}))(?:${CURRENCY_SUFFIX})`,
  ].join('|'),
  'gu',
);
const DECIMAL_PRICE_PATTERN = new RegExp(
  String.raw`${NUMBER_START}(?:${GROUPED_AMOUNT}(?= *$)|\d{1,4}[.,]\d\d)(?![\d%]|[.,]\d)`,
  'gu',
);

const CLEAR_PRICE_PATTERN = new RegExp(
  `${CURRENCY_PRICE_PATTERN.source}|${DECIMAL_PRICE_PATTERN.source}`,
  'gu',
);

function parseAmount(amountText) {
  const [, wholeText, fractionText = '0', thousandsSuffix] = /^(.*?)(?:\D(\d\d?))?([kK])?$/.exec(
    amountText,
  );
  const amount = Number(`${wholeText.replace(/\D/g, '')}.${fractionText}`);
  return thousandsSuffix ? Math.round(amount * 1000) : amount;
}

/** Returns every amount in `text`, in major units: "1.200", "1,200.00" and "1.2k" are all 1200. */
function parseAmounts(text) {
  return (text.match(AMOUNT_PATTERN) ?? []).map(parseAmount);
}

module.exports = {
  CLEAR_PRICE_PATTERN,
  CURRENCY_PRICE_PATTERN,
  DECIMAL_PRICE_PATTERN,
  parseAmounts,
};
