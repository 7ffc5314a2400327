// Prepares the reader's boxes for layout: drops noise, repairs prices, and splits merged columns.
const { measureBoxes } = require('../../text/geometry');
const { normalizeText } = require('../lines/cleanText');
const { extractQuantities } = require('../lines/quantities');
const { addFontSizes } = require('./fontSize');
const { getCenterY, removePerspective } = require('./perspective');

const MAX_TEXT_LENGTH = 300;
// Steeper text is a logo, a sticker or a watermark.
const MAX_SLOPE = 0.3;

// The reader's alphabet lacks "€" and "£", and it often reads "$" as "S".
const MISREAD_CURRENCY_PATTERN =
  /(?<![\p{L}\d'’])[SEefC](?=\d{1,3}(?:[.,]\d\d?)?(?: |\/|$))|(?<=\d[.,]\d\d ?)[EeC](?![\p{L}\d])/gu;
const GENERIC_CURRENCY_SIGN = '¤';
const MISREAD_LEADER_PATTERN = /^(\p{L})\1{3,}$/u;
// The position between a price and a capitalised word.
const COLUMN_BREAK_PATTERN =
  /(?<=\p{L}.{0,12}(?:\p{Sc} ?\d{1,3}|\d[.,]\d\d ?\p{Sc}?) )(?=\p{Lu}\p{L}{2})/u;

function repairText(text) {
  return normalizeText(text).replace(MISREAD_CURRENCY_PATTERN, GENERIC_CURRENCY_SIGN);
}

/** Splits a box that spans the gutter, such as "Merlot 5.50 Soave 4.50", by character offset. */
function splitAtColumnBreaks(box) {
  const texts = box.text.split(COLUMN_BREAK_PATTERN);
  if (texts.length > 1 && texts.some((text) => extractQuantities(text).texts.length === 0))
    return [box];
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
