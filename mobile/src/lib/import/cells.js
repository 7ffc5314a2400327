// Cleans the text of single cells.
import { normalizeDigits } from '../numberInput';

const CONTROL_CHARACTER_PATTERN = /(?![\t\n])\p{Cc}/gu;
const MISSING_VALUE_PATTERN = /^(?:[-–—?]+|#?n\/?a|n\.a\.|nan|null|none|unknown|unrated|tbd)$/i;
const EXPONENT_PATTERN = /^\d+(?:[.,]\d+)?e[+-]?\d+$/i;

/** Removes the differences that operating systems and spreadsheet programs introduce. */
export function normalizeCell(text) {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/\u00a0/g, ' ')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .trim();
}

/** Returns blank text for a placeholder such as "N/A" or "-". */
export function removePlaceholder(text) {
  return MISSING_VALUE_PATTERN.test(text) ? '' : text;
}

/** Returns a numeric cell with ASCII digits, without a placeholder or exponent notation. */
export function normalizeNumericCell(text) {
  const normalized = removePlaceholder(normalizeDigits(text));
  const hasExponent = EXPONENT_PATTERN.test(normalized);
  return hasExponent ? String(Number(normalized.replace(',', '.'))) : normalized;
}

/** Joins the distinct `texts` that are not blank. */
export function joinCells(texts, separator) {
  return [...new Set(texts)].filter(Boolean).join(separator);
}
