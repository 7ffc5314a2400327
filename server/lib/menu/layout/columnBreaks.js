// Splits the boxes in which the reader joined two columns, because the gutter is narrow.
const { computeMedian } = require('../../text/statistics');
const { areSeparateDrinks } = require('../lines/details');
const { splitItems } = require('../lines/quantities');
const { splitAt } = require('../lines/wording');
const { estimateEmCount } = require('./fontSize');
const { findLeftNeighbors, getHorizontalGap } = require('./neighbors');

// The position between a number and a capitalised word that is longer than a unit such as "ABV".
const AFTER_NUMBER_PATTERN = /(?<=\d ?\p{Sc}? ?)(?=\p{Lu}\p{L}{3})/gu;
// In text heights.
const MAX_GUTTER_WIDTH = 3;
const MIN_BOXES_AT_GUTTER = 2;

function estimateX({ text, left, right }, characterIndex) {
  return (
    left + ((right - left) * estimateEmCount(text.slice(0, characterIndex))) / estimateEmCount(text)
  );
}

/** Returns one box for each of `texts`, which together spell the text of `box`. */
function splitBox(box, texts) {
  let end = 0;
  return texts.map((text) => {
    const start = end;
    end += text.length;
    const [left, right] = [start, start + text.trim().length].map((index) => estimateX(box, index));
    return { ...box, text: text.trim(), left, right };
  });
}

/** Returns a predicate for the x at which several of `boxes` start right after a narrow gutter. */
function createGutterTest(boxes) {
  const bucketWidth = computeMedian(boxes.map((box) => box.height));
  const countsByBucket = new Map();
  const getCount = (bucket) => countsByBucket.get(bucket) ?? 0;
  for (const [box, previous] of findLeftNeighbors(boxes)) {
    const followsGutter = previous && getHorizontalGap(previous, box) < MAX_GUTTER_WIDTH;
    const bucket = Math.round(box.left / bucketWidth);
    if (followsGutter && /^\p{L}{2}/u.test(box.text))
      countsByBucket.set(bucket, getCount(bucket) + 1);
  }
  return (x) => {
    const bucket = Math.floor(x / bucketWidth);
    return getCount(bucket) + getCount(bucket + 1) >= MIN_BOXES_AT_GUTTER;
  };
}

/** "Merlot 7 Soave" reads like "Macallan 12 Sherry Oak", so a bare number needs more evidence. */
function splitAfterNumber(box, isGutter) {
  const match = [...box.text.matchAll(AFTER_NUMBER_PATTERN)].find(
    ({ index }) =>
      isGutter(estimateX(box, index)) || areSeparateDrinks(...splitAt(box.text, index)),
  );
  if (!match) return [box];
  const [leftBox, rightBox] = splitBox(box, splitAt(box.text, match.index));
  return [leftBox, ...splitAfterNumber(rightBox, isGutter)];
}

/** Returns `boxes` with each one that spans a gutter ("Merlot 5.50 Soave 4.50") split there. */
function splitAtColumnBreaks(boxes) {
  const itemBoxes = boxes.flatMap((box) => splitBox(box, splitItems(box.text)));
  const isGutter = createGutterTest(itemBoxes);
  return itemBoxes.flatMap((box) => splitAfterNumber(box, isGutter));
}

module.exports = { splitAtColumnBreaks };
