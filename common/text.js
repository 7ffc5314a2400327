// Text normalisation for search and for comparing names.

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Marks of other scripts
// (Devanagari and Thai vowels, kana voicing) distinguish words, so they are kept.
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
const NON_ASCII_PATTERN = /[^ -~]/;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]+/gu;

// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

// The code point of zero in the Arabic, Persian, Indic and South-East Asian digit blocks.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];

/** Returns `text` in lower case without accents: "Crème de Mûre" becomes "creme de mure". */
function foldText(text) {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter]);
}

/**
 * Returns a key that is equal for names that differ only in case, accents, spaces or punctuation.
 * A `name` without letters or digits, such as an emoji, keeps its symbols.
 */
function buildNameKey(name) {
  const foldedName = foldText(name);
  return foldedName.replace(SEPARATOR_PATTERN, '') || foldedName.trim();
}

function convertDigitToAscii(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero ? String(codePoint - zero) : character;
}

function convertDigitsToAscii(text) {
  return text.replace(/[^ -~]/g, convertDigitToAscii);
}

module.exports = { buildNameKey, convertDigitsToAscii, foldText };
