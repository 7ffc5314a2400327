// Finds each box's nearest neighbour to the left and above, with one sweep per direction.
const { createSkyline } = require('./skyline');

// Fractions of a box's height.
const BAND_RADIUS = 0.35;
const SAME_ROW_TOLERANCE = 0.5;
// A price that is centred beside a name and its description belongs to the name.
const UPWARD_BIAS = 0.15;

function createSkylineFor(boxes, startKey, endKey) {
  const min = boxes.reduce((value, box) => Math.min(value, box[startKey]), Infinity);
  const max = boxes.reduce((value, box) => Math.max(value, box[endKey]), -Infinity);
  return createSkyline(min, max);
}

function findBest(boxes, getScore) {
  return boxes.reduce((best, box) => (getScore(box) > getScore(best) ? box : best), boxes[0]);
}

/** Returns whether the boxes `a` and `b` are printed on the same line. */
function isSameRow(a, b) {
  return Math.abs(a.centerY - b.centerY) < SAME_ROW_TOLERANCE * Math.max(a.height, b.height);
}

/** Returns the space between the boxes `a` and `b` in text heights. It is negative if they overlap. */
function getHorizontalGap(a, b) {
  return Math.max(a.left - b.right, b.left - a.right) / Math.max(a.height, b.height);
}

/** Returns a Map from each of `boxes`, left to right, to the box on its left or undefined. */
function findLeftNeighbors(boxes) {
  const skyline = createSkylineFor(boxes, 'top', 'bottom');
  const neighbors = new Map();
  for (const box of boxes.toSorted((a, b) => a.left - b.left)) {
    const band = [-1, 1].map((side) => box.centerY + side * BAND_RADIUS * box.height);
    const candidates = skyline
      .listItems(...band)
      .filter((other) => other.right < Math.min(box.right, box.left + 2 * box.height));
    const nearest = findBest(candidates, (other) => other.right);
    const sameColumn = candidates.filter((other) => other.right >= nearest.left);
    neighbors.set(
      box,
      findBest(
        sameColumn,
        (other) => -Math.abs(other.centerY - box.centerY + UPWARD_BIAS * box.height),
      ),
    );
    skyline.addItem(box, ...band);
  }
  return neighbors;
}

/**
 * Returns a Map from each of `boxes`, top to bottom, to the nearest box above it that has words
 * and overlaps it horizontally, or undefined. Of several on one line, the leftmost is taken.
 */
function findUpperNeighbors(boxes) {
  const skyline = createSkylineFor(boxes, 'left', 'right');
  const neighbors = new Map();
  for (const box of boxes.toSorted((a, b) => a.centerY - b.centerY)) {
    // The reader pads its boxes, so those of adjacent columns can touch.
    const padding = Math.min(box.height, (box.right - box.left) / 2) / 2;
    const span = [box.left + padding, box.right - padding];
    const candidates = skyline.listItems(...span).filter((other) => !isSameRow(other, box));
    const nearest = findBest(candidates, (other) => other.centerY);
    neighbors.set(
      box,
      candidates.find((other) => isSameRow(other, nearest)),
    );
    if (box.hasWords) skyline.addItem(box, ...span);
  }
  return neighbors;
}

module.exports = { findBest, findLeftNeighbors, findUpperNeighbors, getHorizontalGap, isSameRow };
