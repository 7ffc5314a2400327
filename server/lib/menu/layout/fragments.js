// Prepares the reader's boxes for layout: drops noise, repairs prices, and splits merged columns.
const { measureBoxes } = require('../../text/geometry');
const { normalizeText } = require('../lines/cleanText');
const { extractQuantities, splitItems } = require('../lines/quantities');
const { addFontSizes } = require('./fontSize');
const { repairMisreadings } = require('./misreadings');
const { getCenterY, removePerspective } = require('./perspective');

// Steeper text is a logo, a sticker or a watermark.
const MAX_SLOPE = 0.3;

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
  const boxes = measureBoxes(page).filter((box) => Math.abs(box.slope ?? 0) <= MAX_SLOPE);
  return addFontSizes(removePerspective(boxes, page.width))
    .map((box) => ({ ...box, text: repairMisreadings(normalizeText(box.text)) }))
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text))
    .flatMap(splitAtColumnBreaks)
    .map(describeFragment);
}

module.exports = { buildFragments };
