// Levels the rows of a page that is not flat. The slope of text varies with y in a photo taken from
// the side, and with x across an open book.
const { computeMedian } = require('../../text/statistics');

const MIN_SAMPLE_COUNT = 6;
const STRIP_COUNT = 16;
// A smaller slope within a strip is as likely to be noise in the boxes.
const MIN_STRIP_SLOPE = 0.015;
const MIN_STRIP_SAMPLE_COUNT = 3;

const getCenterX = (box) => (box.left + box.right) / 2;
const getCenterY = (box) => (box.top + box.bottom) / 2;

/** Returns the mean of `getValue` over `boxes`, in which long boxes weigh most. */
function computeWeightedMean(boxes, getValue) {
  let [total, totalWeight] = [0, 0];
  for (const box of boxes) {
    const weight = (box.right - box.left) ** 2 + 1;
    total += weight * getValue(box);
    totalWeight += weight;
  }
  return total / totalWeight;
}

/** Returns a function from a box to the slope at its y, by least squares. */
function fitSlopeToY(boxes) {
  const meanY = computeWeightedMean(boxes, getCenterY);
  const meanSlope = computeWeightedMean(boxes, (box) => box.slope);
  const getOffset = (box) => getCenterY(box) - meanY;
  const variance = computeWeightedMean(boxes, (box) => getOffset(box) ** 2);
  const covariance = computeWeightedMean(boxes, (box) => getOffset(box) * (box.slope - meanSlope));
  const gradient = variance < 1 ? 0 : covariance / variance;
  return (box) => meanSlope + gradient * getOffset(box);
}

/** Returns a function from x to the rise that `getResidualSlope` adds up to from the left edge. */
function fitRiseToX(boxes, getResidualSlope, pageWidth) {
  const stripWidth = pageWidth / STRIP_COUNT;
  let slope = 0;
  const strips = Array.from({ length: STRIP_COUNT }, (_, index) => {
    const start = index * stripWidth;
    const stripBoxes = boxes.filter((box) => box.left < start + stripWidth && box.right > start);
    // The blank strips between names and their prices keep the slope of the names.
    if (stripBoxes.length >= MIN_STRIP_SAMPLE_COUNT)
      slope = computeMedian(stripBoxes.map(getResidualSlope));
    return { start, slope: Math.abs(slope) < MIN_STRIP_SLOPE ? 0 : slope };
  });
  return (x) =>
    strips
      .filter((strip) => strip.start < x)
      .reduce((rise, strip) => rise + strip.slope * Math.min(x - strip.start, stripWidth), 0);
}

/** Returns `boxes` shifted vertically so that a name and its price have the same y. */
function removePerspective(boxes, pageWidth) {
  const slopedBoxes = boxes.filter((box) => box.slope !== null);
  if (slopedBoxes.length < MIN_SAMPLE_COUNT) return boxes;
  const getSlope = fitSlopeToY(slopedBoxes);
  const getRise = fitRiseToX(slopedBoxes, (box) => box.slope - getSlope(box), pageWidth);
  return boxes.map((box) => {
    const shift = getSlope(box) * (getCenterX(box) - pageWidth / 2) + getRise(getCenterX(box));
    return { ...box, top: box.top - shift, bottom: box.bottom - shift };
  });
}

module.exports = { getCenterY, removePerspective };
