// The supported currencies: digits of the minor unit, symbols that people type, and the regions
// in which each is the default.

const EURO_REGIONS = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

export const CURRENCIES = {
  USD: { minorDigits: 2, symbols: ['US$', '$'], regions: ['US'] },
  EUR: { minorDigits: 2, symbols: ['€'], regions: EURO_REGIONS },
  GBP: { minorDigits: 2, symbols: ['£'], regions: ['GB'] },
  CHF: { minorDigits: 2, symbols: ['Fr.', 'Fr'], regions: ['CH', 'LI'] },
  SEK: { minorDigits: 2, symbols: ['kr'], regions: ['SE'] },
  NOK: { minorDigits: 2, symbols: ['kr'], regions: ['NO'] },
  DKK: { minorDigits: 2, symbols: ['kr.', 'kr'], regions: ['DK'] },
  PLN: { minorDigits: 2, symbols: ['zł'], regions: ['PL'] },
  CZK: { minorDigits: 2, symbols: ['Kč'], regions: ['CZ'] },
  HUF: { minorDigits: 2, symbols: ['Ft'], regions: ['HU'] },
  TRY: { minorDigits: 2, symbols: ['₺', 'TL'], regions: ['TR'] },
  CAD: { minorDigits: 2, symbols: ['CA$', 'C$', '$'], regions: ['CA'] },
  AUD: { minorDigits: 2, symbols: ['AU$', 'A$', '$'], regions: ['AU'] },
  NZD: { minorDigits: 2, symbols: ['NZ$', '$'], regions: ['NZ'] },
  MXN: { minorDigits: 2, symbols: ['MX$', '$'], regions: ['MX'] },
  BRL: { minorDigits: 2, symbols: ['R$'], regions: ['BR'] },
  JPY: { minorDigits: 0, symbols: ['JP¥', '¥', '円'], regions: ['JP'] },
  CNY: { minorDigits: 2, symbols: ['CN¥', '¥', '元'], regions: ['CN'] },
  KRW: { minorDigits: 0, symbols: ['₩', '원'], regions: ['KR'] },
  INR: { minorDigits: 2, symbols: ['₹', 'Rs.', 'Rs'], regions: ['IN'] },
};

export const CURRENCY_CODES = Object.keys(CURRENCIES);
export const FALLBACK_CURRENCY = 'USD';

/** Returns the supported currency for a device locale, whose fields can be null. */
export function getDefaultCurrency({ currencyCode, regionCode }) {
  if (CURRENCY_CODES.includes(currencyCode)) return currencyCode;
  const isUsedInRegion = (code) => CURRENCIES[code].regions.includes(regionCode);
  return CURRENCY_CODES.find(isUsedInRegion) ?? FALLBACK_CURRENCY;
}

export function convertToMajorUnits(priceMinor, currency) {
  return priceMinor / 10 ** CURRENCIES[currency].minorDigits;
}
