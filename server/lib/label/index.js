// Turns the text read from a label into the fields of a drink.
const { MAX_NAME_LENGTH } = require('@aftersip/common/limits');
const { findTerms, identifyDrink } = require('../knowledge');
const { findAbv } = require('../text/abv');
const { measureBoxes } = require('../text/geometry');

/** Returns `{ name, producer, collection, style, origin, abv }`, or null if `page` shows no drink. */
function parseLabel(page) {
  const boxes = measureBoxes(page);
  const description = boxes.map((box) => box.text).join('\n');
  const abv = findAbv(description)?.abv ?? null;
  if (abv === null && findTerms(description).every((term) => term.isAmbiguous)) return null;

  const [tallestBox] = boxes.toSorted((a, b) => b.height - a.height);
  const name = tallestBox.text.slice(0, MAX_NAME_LENGTH);
  const { collection, style, producer, origin } = identifyDrink({ name, description });
  return { name, producer, collection: collection ?? 'Other', style, origin, abv };
}

module.exports = { parseLabel };
