// Prepares the reader's boxes for layout: drops noise, repairs prices, and splits merged columns.
const { measureBoxes } = require('../../text/geometry');
const { normalizeText } = require('../lines/cleanText');
const { extractQuantities, splitItems } = require('../lines/quantities');
const { addFontSizes } = require('./fontSize');
const { getCenterY, removePerspective } = require('./perspective');

const MAX_TEXT_LENGTH = 300;
// Steeper text is a logo, a sticker or a watermark.
const MAX_SLOPE = 0.3;

// The reader's alphabet lacks "€" and "£", and it often reads "$" as "S".
const MISREAD_CURRENCY_PATTERN =
  /(?<![\p{L}\d'’])[SEefC](?=\d{1,3}(?:[.,]\d\d?)?(?: |\/|$))|(?<=\d[.,]\d\d ?)[EeC](?![\p{L}\d])/gu;
const ATTACHED_EURO_PATTERN = /[E¤] ?(\d{1,2}(?:[.,]\d\d)?)(?![\d%])/g;
const GENERIC_CURRENCY_SIGN = '¤';
// An icon beside a price is read as a Chinese character.
const STRAY_HAN_PATTERN = /(?<=\d[.,]\d\d)(?![元円])\p{sc=Han}$/u;
const LOST_SPACE_PATTERN =
  /(?<=\p{L},)(?=\p{L})|(?<=\p{L})(?=\()|(?<=\D\d\d)(?=[3-6]\d(?:\.\d)?%)/gu;
// No word starts with "l" and one of these consonants: "lced" is "Iced".
const MISREAD_CAPITAL_I_PATTERN = /(?<![\p{L}\d'’])l(?=[cmnrst]\p{Ll}|PA)/gu;
const MISREAD_LEADER_PATTERN = /^(\p{L})\1{3,}$/u;

function repairText(text) {
  const repairedText = normalizeText(text)
    .replace(STRAY_HAN_PATTERN, '')
    .replace(LOST_SPACE_PATTERN, ' ')
    .replace(MISREAD_CAPITAL_I_PATTERN, 'I')
    .replace(MISREAD_CURRENCY_PATTERN, GENERIC_CURRENCY_SIGN);
  // One "E5" at the end of a word could be "LATTE 5". Several in one box are euro signs.
  return repairedText.match(ATTACHED_EURO_PATTERN)?.length > 1
    ? repairedText
        .replace(ATTACHED_EURO_PATTERN, ` ${GENERIC_CURRENCY_SIGN}$1 `)
        .replace(/ +/g, ' ')
    : repairedText;
}

/** Splits a box that spans the gutter, such as "Merlot 5.50 Soave 4.50", by character offset. */
function splitAtColumnBreaks(box) {
  const texts = splitItems(box.text);
  const characterWidth = (box.right - box.left) / box.text.length;
  let right = box.left;
  return texts.map((text) => {
    const left = right;
    right += text.length * characterWidth;
    return { ...box, text: text.trim(), left, right: left + text.trim().length * characterWidth };
  });
}

function describeFragment(box) {
  const { texts, prices, abv } = extractQuantities(box.text);
  return {
    ...box,
    centerY: getCenterY(box),
    words: texts[0] ?? '',
    hasWords: texts.length > 0,
    hasPrice: prices.length > 0,
    hasAbv: abv !== null,
  };
}

/** Returns the level boxes of `page` with `fontSize`, `centerY`, `hasWords`, `hasPrice`, `hasAbv`. */
function buildFragments(page) {
  const boxes = measureBoxes(page)
    .filter((box) => Math.abs(box.slope ?? 0) <= MAX_SLOPE)
    .map((box) => ({ ...box, text: box.text.slice(0, MAX_TEXT_LENGTH) }));
  return addFontSizes(removePerspective(boxes, page.width))
    .map((box) => ({ ...box, text: repairText(box.text) }))
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text) && !MISREAD_LEADER_PATTERN.test(text))
    .flatMap(splitAtColumnBreaks)
    .map(describeFragment);
}

module.exports = { buildFragments };
