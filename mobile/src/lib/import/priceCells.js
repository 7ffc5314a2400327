// Separates the amount and the currency of a price such as "$12", "9€" or "CHF 20".
import { CURRENCIES, CURRENCY_CODES, FALLBACK_CURRENCY } from '../currencies';
import { joinCells, normalizeNumericCell, removePlaceholder } from './cells';

const UNIT_PATTERN = /[\p{L}\p{Sc}]+/gu;
const CURRENCY_UNIT_PATTERN = /^[A-Z]{3}$|\p{Sc}/u;

function replaceCurrencyWords(text) {
  return text
    .replace(/euros?/i, '€')
    .replace(/dollars?/i, '$')
    .replace(/pounds?/i, '£');
}

function listCurrencies(unit) {
  const isUnit = (symbol) => symbol.toLowerCase() === unit.toLowerCase();
  return CURRENCY_CODES.filter((code) => isUnit(code) || CURRENCIES[code].symbols.some(isUnit));
}

/** Returns the first currency code or symbol in `text`, or blank text. */
export function findCurrencyUnit(text) {
  const isCurrency = (unit) => CURRENCY_UNIT_PATTERN.test(unit) || listCurrencies(unit).length > 0;
  return replaceCurrencyWords(text).match(UNIT_PATTERN)?.find(isCurrency) ?? '';
}

// Returns null for a currency that is unsupported, or ambiguous as "kr" is outside Scandinavia.
function resolveCurrency(unit, defaultCurrency) {
  if (unit === '') return defaultCurrency;
  const codes = listCurrencies(unit);
  if (codes.length === 1) return codes[0];
  return [defaultCurrency, FALLBACK_CURRENCY].find((code) => codes.includes(code)) ?? null;
}

/**
 * Returns the `{ amount, currency }` of the tasting form. The price cell overrides the currency
 * cell, which overrides the header. If the currency cannot be stored, the price becomes `note`.
 */
export function splitPrice({ price = '', currency = '' }, { priceHeaderUnit, defaultCurrency }) {
  const amount = replaceCurrencyWords(normalizeNumericCell(price)).replace(/^(?:free|gift)$/i, '0');
  if (!/\d/.test(amount)) return { amount, currency: defaultCurrency };

  const columnUnit = replaceCurrencyWords(removePlaceholder(currency)) || priceHeaderUnit;
  const columnCurrency = resolveCurrency(columnUnit, defaultCurrency);
  const code = resolveCurrency(findCurrencyUnit(amount), columnCurrency);
  if (code) return { amount, currency: code };
  return { amount: '', currency: defaultCurrency, note: joinCells([price, columnUnit], ' ') };
}
