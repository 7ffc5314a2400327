// Normalises the characters of a row, and removes its list marker.

// A run of spaces or a dot leader. It sets a number apart from the name before it.
const WIDE_SPACE = '  ';

// Longer text is a description. The bound makes the work per row constant, whatever the input.
const MAX_TEXT_LENGTH = 400;

const INVISIBLE_PATTERN = /[\p{Cc}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff®™*†]/gu;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e\uffe0-\uffe6]/g;
const LEADER_PATTERN = /(?:[.·_…–—-] ?){3,}|…+|\.\.(?!\d)/g;
// Dietary marks such as "(VG, GF)", and the numbers of additives: "Cola 1,3,9", "Fanta¹".
const FOOTNOTE_MARK_PATTERN =
  / ?\((?:(?:v|ve|vg|gf|df|vegan)[,/ ]{0,2}){1,4}\)|[¹²³⁰⁴-⁹][,˒]?| \d\d?(?:,\d\d?){2,6}(?![\d.])|\b_{1,2}(?!_)|(?<!_)_{1,2}\b/gi;
const BULLET_PATTERN =
  /^(?:[-–—+>•·∙●○◦▪■□◆◇►▶➤★☆✓]|\.(?!\d)|\p{Extended_Pictographic}\ufe0f?)+ */u;
const ITEM_NUMBER_PATTERN = /^(?:#\d{1,3}[.):]? +|\d{1,3}[.)](?!\d) *)(?=\S)/;

// Arabic-Indic, Persian, Devanagari and Thai.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0xe50];
const OTHER_DIGIT_PATTERN = /[٠-٩۰-۹०-९๐-๙]/g;

function convertDigit(digit) {
  const codePoint = digit.codePointAt(0);
  return codePoint - ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint);
}

/** Returns `text` with ASCII digits, and with each leader or run of spaces as WIDE_SPACE. */
function normalizeText(text) {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_PATTERN, '')
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(OTHER_DIGIT_PATTERN, convertDigit)
    .replaceAll('٫', '.')
    .replace(FOOTNOTE_MARK_PATTERN, '')
    .replace(LEADER_PATTERN, WIDE_SPACE)
    .replace(/ {2,}/g, WIDE_SPACE)
    .trim();
}

/** Returns `text` without a leading bullet or a punctuated item number such as "12." or "#4". */
function removeListMarker(text) {
  return text.replace(BULLET_PATTERN, '').replace(ITEM_NUMBER_PATTERN, '');
}

module.exports = { WIDE_SPACE, normalizeText, removeListMarker };
