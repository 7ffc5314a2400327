// Normalises the characters of a row, and removes its list marker.
const { convertDigitsToAscii } = require('@aftersip/common/text');

// A run of spaces or a dot leader. It sets a number apart from the name before it.
const WIDE_SPACE = '  ';

// Longer text is a description. The bound makes the work per row constant, whatever the input.
const MAX_TEXT_LENGTH = 400;

const INVISIBLE_PATTERN = /[\p{Cc}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff®™*†]/gu;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e\uffe0-\uffe6]/g;
const LEADER_PATTERN = /(?:[.·_…–—-] ?){3,}|…+|\.\.(?!\d)/g;
const FOOTNOTE_MARK_PATTERN = new RegExp(
  [
    // Diets and allergens: "(VG, GF)", "(A,C,G)".
    String.raw` ?\((?:(?:v|ve|vg|gf|df|vegan)[,/ ]{0,2}){1,4}\)`,
    String.raw` \([a-r](?:, ?[a-r]){0,7}\)`,
    // Additives: "Fanta¹", "Cola 1,3,9", "Cola 1), 3)", and "Cola 1,3" before its volume.
    String.raw`[¹²³⁰⁴-⁹][,˒]?`,
    String.raw` \d\d?(?:,\d\d?){2,6}(?![\d.])`,
    String.raw`,? \d\d?\)(?<!\([^)]{0,80}\))`,
    String.raw`(?<=\p{L}{3}) [1-9]\d?,1?[1-9](?= {1,2}0,\d{1,3} ?l)`,
  ].join('|'),
  'giu',
);
const BADGE_PATTERN = /\(new!?\)|\bnew!/gi;
const PENCE_PATTERN = /(?<![\d.,£])(\d\d)p\b/g;
const EMPHASIS_MARKUP_PATTERN = /\b_{1,2}(?!_)|(?<!_)_{1,2}\b/g;
const BULLET_PATTERN =
  /^(?:[-–—+>•·∙●○◦▪■□◆◇►▶➤★☆✓]|\.(?!\d)|\p{Extended_Pictographic}\ufe0f?)+ */u;
const ITEM_NUMBER_PATTERN = /^(?:#\d{1,3}[.):]? +|\d{1,3}[.)](?!\d) *)(?=\S)/;

/** Returns `text` with ASCII digits, and with each leader or run of spaces as WIDE_SPACE. */
function normalizeText(text) {
  return convertDigitsToAscii(text.slice(0, MAX_TEXT_LENGTH))
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_PATTERN, '')
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replaceAll('٫', '.')
    .replace(FOOTNOTE_MARK_PATTERN, '')
    .replace(EMPHASIS_MARKUP_PATTERN, '')
    .replace(BADGE_PATTERN, '')
    .replace(PENCE_PATTERN, '£0.$1')
    .replace(LEADER_PATTERN, WIDE_SPACE)
    .replace(/ {2,}/g, WIDE_SPACE)
    .trim();
}

/** Returns `text` without a leading bullet or a punctuated item number such as "12." or "#4". */
function removeListMarker(text) {
  return text.replace(BULLET_PATTERN, '').replace(ITEM_NUMBER_PATTERN, '');
}

module.exports = { WIDE_SPACE, normalizeText, removeListMarker };
