// Prepares the reader's boxes for layout: drops noise, repairs prices, and splits merged columns.
const { measureBoxes } = require('../../text/geometry');
const { normalizeText } = require('../lines/cleanText');
const { extractQuantities } = require('../lines/quantities');
const { splitAtColumnBreaks } = require('./columnBreaks');
const { addFontSizes } = require('./fontSize');
const { repairMisreadings } = require('./misreadings');
const { getCenterY, removePerspective } = require('./perspective');

// Steeper text is a logo, a sticker or a watermark.
const MAX_SLOPE = 0.3;

function describeFragment(box) {
  const { texts, prices, abv } = extractQuantities(box.text);
  return {
    ...box,
    words: texts[0] ?? '',
    hasWords: texts.length > 0,
    hasPrice: prices.length > 0,
    hasAbv: abv !== null,
  };
}

/** Returns the level boxes of `page` with `fontSize`, `centerY`, `hasWords`, `hasPrice`, `hasAbv`. */
function buildFragments(page) {
  const boxes = measureBoxes(page).filter((box) => Math.abs(box.slope ?? 0) <= MAX_SLOPE);
  const levelBoxes = addFontSizes(removePerspective(boxes, page.width))
    .map((box) => ({
      ...box,
      centerY: getCenterY(box),
      text: repairMisreadings(normalizeText(box.text)),
    }))
    .filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  return splitAtColumnBreaks(levelBoxes).map(describeFragment);
}

module.exports = { buildFragments };
