// Repairs the reader's habitual mistakes in the text of a box.

const GENERIC_CURRENCY_SIGN = '¤';

// "€", "£" and "$" are often read as the letter that they resemble.
const MISREAD_CURRENCY_PATTERN =
  /(?<![\p{L}\d'’])[SEefC](?=\d{1,3}(?:[.,]\d\d?(?: |\/|$)| *(?:\/|$)))|(?<=\d[.,]\d\d ?)[EeC](?![\p{L}\d])/gu;
const ATTACHED_EURO_PATTERN = /[E¤] ?(\d{1,2}(?:[.,]\d\d)?)(?![\d%])/g;
// The "l" of "0,5 l 4,80" is read as "1", and the spaces around it are lost.
const MISREAD_LITRE_PATTERN = /(?<= 0[.,](?:25|33|75|[1-7]))[1lI](?=\d{1,2}[.,]\d\d)/;
// A reader without Cyrillic spells "мл" as "mn", "mm" or "m".
const MISREAD_MILLILITRE_PATTERN =
  /(?<!\d[.,]?)\.{0,2}([1-9]\d{0,2}[05])(?: ?[mM][nmN]|m)(?!\p{L})/gu;
// An icon beside a price is read as a Chinese character.
const MISREAD_ICON_PATTERN = /(?<=\d[.,]\d\d)(?![元円])\p{sc=Han}$/u;
// No word starts with "l" and one of these consonants: "lced" is "Iced".
const MISREAD_CAPITAL_I_PATTERN = /(?<![\p{L}\d'’])l(?=[cmnrst]\p{Ll}|PA)/gu;
// A dot leader in a box of its own is read as one repeated letter.
const MISREAD_LEADER_PATTERN = /^(\p{L})\1{3,}$/u;
// After a comma, before a parenthesis, and between an age and an ABV: "1243%".
const LOST_SPACE_PATTERN =
  /(?<=\p{L},)(?=\p{L})|(?<=\p{L})(?=\()|(?<=\D\d\d)(?=[3-6]\d(?:\.\d)?%)/gu;

/** One "E5" at the end of a word could be "LATTE 5". Several in one box are euro signs. */
function detachEuroSigns(text) {
  const matchCount = text.match(ATTACHED_EURO_PATTERN)?.length ?? 0;
  if (matchCount < 2) return text;
  return text.replace(ATTACHED_EURO_PATTERN, ` ${GENERIC_CURRENCY_SIGN}$1 `).replace(/ +/g, ' ');
}

/** Returns the normalised `text` of a box as it was most likely printed. */
function repairMisreadings(text) {
  return detachEuroSigns(
    text
      .replace(MISREAD_LEADER_PATTERN, '')
      .replace(MISREAD_ICON_PATTERN, '')
      .replace(MISREAD_LITRE_PATTERN, 'l ')
      .replace(MISREAD_MILLILITRE_PATTERN, '$1ml')
      .replace(LOST_SPACE_PATTERN, ' ')
      .replace(MISREAD_CAPITAL_I_PATTERN, 'I')
      .replace(MISREAD_CURRENCY_PATTERN, GENERIC_CURRENCY_SIGN),
  );
}

module.exports = { repairMisreadings };
