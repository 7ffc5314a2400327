// Levels the rows of a menu photographed from the side, where the slope of text varies with height.

const MIN_SAMPLE_COUNT = 6;

const getCenterY = (box) => (box.top + box.bottom) / 2;

/** Returns a function from y to slope: a least-squares line in which long boxes weigh most. */
function fitSlope(boxes) {
  const computeMean = (getValue) => {
    let [total, totalWeight] = [0, 0];
    for (const box of boxes) {
      const weight = (box.right - box.left) ** 2;
      total += weight * getValue(box);
      totalWeight += weight;
    }
    return total / totalWeight;
  };
  const meanY = computeMean(getCenterY);
  const meanSlope = computeMean((box) => box.slope);
  const variance = computeMean((box) => (getCenterY(box) - meanY) ** 2);
  const covariance = computeMean((box) => (getCenterY(box) - meanY) * (box.slope - meanSlope));
  const gradient = variance < 1 ? 0 : covariance / variance;
  return (y) => meanSlope + gradient * (y - meanY);
}

/** Returns `boxes` shifted vertically so that a name and its price have the same y. */
function removePerspective(boxes, pageWidth) {
  const slopedBoxes = boxes.filter((box) => box.slope !== null);
  if (slopedBoxes.length < MIN_SAMPLE_COUNT) return boxes;
  const getSlope = fitSlope(slopedBoxes);
  return boxes.map((box) => {
    const shift = (getSlope(getCenterY(box)) * (box.left + box.right - pageWidth)) / 2;
    return { ...box, top: box.top - shift, bottom: box.bottom - shift };
  });
}

module.exports = { getCenterY, removePerspective };
