// Parses prices and percentages as people type them, in any locale and script.
// Each parser returns `{ value }`, or `{ error }` with a translation key.
import { MAX_ABV } from '@aftersip/common/limits';
import { convertDigitsToAscii } from '@aftersip/common/text';
import { CURRENCIES } from './currencies';

/** Exclusive upper bound, in major units. */
export const PRICE_LIMIT = 1_000_000;

const MAX_INPUT_LENGTH = 40;

const PLAIN_NUMBER_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// Two-digit groups occur in Indian notation: 1,23,456.
const GROUPED_NUMBER_PATTERN = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Returns `text` with ASCII digits and separators, and without bidirectional marks. */
export function normalizeDigits(text) {
  return convertDigitsToAscii(text.normalize('NFKC'))
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[٫。]/g, '.')
    .replace(/،/g, ',')
    .replace(/[٬’]/g, "'")
    .trim();
}

/** Returns the non-negative number in `text`, with a decimal point or comma, or null. */
export function parseDecimal(text) {
  const normalized = normalizeDigits(text);
  const isNumber = PLAIN_NUMBER_PATTERN.test(normalized) && /\d/.test(normalized);
  return isNumber ? Number(normalized.replace(',', '.')) : null;
}

function removeCurrencySymbol(text, currency) {
  const lowerCaseText = text.toLowerCase();
  for (const symbol of [currency, ...CURRENCIES[currency].symbols]) {
    if (lowerCaseText.startsWith(symbol.toLowerCase())) return text.slice(symbol.length).trim();
    if (lowerCaseText.endsWith(symbol.toLowerCase())) return text.slice(0, -symbol.length).trim();
  }
  return text;
}

function removeGroupSeparators(text) {
  const match = GROUPED_NUMBER_PATTERN.exec(text);
  return match ? `${match[1].replace(/\D/g, '')}.${match[3] ?? ''}` : text;
}

/**
 * Parses `text` into minor units of `currency`; blank text gives null. "1,200" is read as
 * thousands when the currency has no minor unit or its separator is the region's `groupSeparator`.
 */
export function parsePrice(text, currency, groupSeparator = null) {
  if (text.trim() === '') return { value: null };
  if (text.length > MAX_INPUT_LENGTH) return { error: 'validation.priceFormat' };

  const { minorDigits } = CURRENCIES[currency];
  // "12,-" is a whole amount in much of Europe.
  const amountText = removeCurrencySymbol(normalizeDigits(text), currency).replace(/[.,][-–]$/, '');
  if (/^[-−]/.test(amountText)) return { error: 'validation.priceRange' };

  const ambiguousSeparator = AMBIGUOUS_NUMBER_PATTERN.exec(amountText)?.[1];
  if (ambiguousSeparator && ambiguousSeparator !== groupSeparator && minorDigits > 0) {
    return { error: 'validation.priceAmbiguous' };
  }

  const amount = parseDecimal(removeGroupSeparators(amountText));
  if (amount === null) return { error: 'validation.priceFormat' };
  if (amount >= PRICE_LIMIT) return { error: 'validation.priceRange' };
  if (Number(amount.toFixed(minorDigits)) !== amount) return { error: 'validation.priceDecimals' };
  return { value: Math.round(amount * 10 ** minorDigits) };
}

/** Parses an ABV such as "5,2" or "5.2 % vol"; blank text gives null. */
export function parseAbv(text) {
  if (text.trim() === '') return { value: null };
  const abv = parseDecimal(text.replace(/[%٪％]|abv|vol\.?/gi, ''));
  return abv === null || abv > MAX_ABV ? { error: 'validation.abvRange' } : { value: abv };
}
