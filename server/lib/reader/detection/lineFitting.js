// Fits a line of text (see ../line.js) to each component that the detector marked.
// A component holds its points as parallel arrays, `{ xs, ys }`, because a page has 100,000.
const { toImagePoint } = require('../line');
const { sumBy } = require('../math');

// The detector marks a shrunken core. PaddleOCR grows it by `ratio * area / perimeter` per side.
const UNCLIP_RATIO = 1.6;
// Below this length-to-height ratio, a component's principal axis is unreliable.
const MIN_ELONGATION = 3;
const MAX_ALIGNED_ANGLE = Math.PI / 6;
// A line counts as curved when it bends by this fraction of its core's height.
const MIN_BEND = 0.5;

function computeDotProduct(first, second) {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
  return sum;
}

/** Returns the `mean` of `values`, and each value's difference from it as `deviations`. */
function centerValues(values) {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  return { mean, deviations: values.map((value) => value - mean) };
}

/** Returns a component's centroid, principal axis and points relative to the centroid. */
function measureShape({ xs, ys }) {
  const { mean: centerX, deviations: offsetsX } = centerValues(xs);
  const { mean: centerY, deviations: offsetsY } = centerValues(ys);
  const momentXx = computeDotProduct(offsetsX, offsetsX);
  const momentYy = computeDotProduct(offsetsY, offsetsY);
  const momentXy = computeDotProduct(offsetsX, offsetsY);
  const eigenvalueSum = momentXx + momentYy;
  const eigenvalueGap = Math.hypot(momentXx - momentYy, 2 * momentXy);
  const elongation = Math.sqrt((eigenvalueSum + eigenvalueGap) / (eigenvalueSum - eigenvalueGap));
  return {
    offsetsX,
    offsetsY,
    center: [centerX, centerY],
    angle: Math.atan2(2 * momentXy, momentXx - momentYy) / 2,
    isElongated: elongation > MIN_ELONGATION,
  };
}

/** Returns the elongated shapes that run in the page's prevailing direction. */
function findAlignedShapes(shapes) {
  const elongatedShapes = shapes.filter((shape) => shape.isElongated);
  // Doubling the angles makes opposite directions equal before they are averaged.
  const sineSum = sumBy(elongatedShapes, ({ angle }) => Math.sin(2 * angle));
  const cosineSum = sumBy(elongatedShapes, ({ angle }) => Math.cos(2 * angle));
  const meanAngle = Math.atan2(sineSum, cosineSum) / 2;
  return elongatedShapes.filter(
    ({ angle }) => Math.abs(Math.sin(angle - meanAngle)) < Math.sin(MAX_ALIGNED_ANGLE),
  );
}

function findNearestAngle([x, y], shapes) {
  const distances = shapes.map(({ center }) => Math.hypot(center[0] - x, center[1] - y));
  return shapes[distances.indexOf(Math.min(...distances))]?.angle ?? 0;
}

/** Returns the height of a uniformly filled band with the same variance as `deviations`. */
function measureThickness(deviations) {
  return Math.sqrt((12 * computeDotProduct(deviations, deviations)) / deviations.length);
}

/** Returns the least-squares coefficient of `along²`, or 0 if the bend is negligible. */
function fitCurvature(alongValues, acrossValues, length) {
  const { deviations: squares } = centerValues(alongValues.map((along) => along * along));
  const curvature = computeDotProduct(squares, acrossValues) / computeDotProduct(squares, squares);
  const bend = Math.abs(curvature) * (length / 2) ** 2;
  return bend > MIN_BEND * measureThickness(acrossValues) ? curvature : 0;
}

function fitLine(shape, pixelSize) {
  const { offsetsX, offsetsY, angle } = shape;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const alongValues = offsetsX.map((x, index) => x * cos + offsetsY[index] * sin);
  const acrossValues = offsetsX.map((x, index) => offsetsY[index] * cos - x * sin);
  const start = alongValues.reduce((min, along) => Math.min(min, along));
  const end = alongValues.reduce((max, along) => Math.max(max, along));
  const length = end - start + pixelSize;

  const curvature = shape.isElongated ? fitCurvature(alongValues, acrossValues, length) : 0;
  const residuals = centerValues(
    alongValues.map((along, index) => acrossValues[index] - curvature * along * along),
  );
  const height = Math.max(pixelSize, measureThickness(residuals.deviations));

  const middle = (start + end) / 2;
  const growth = (UNCLIP_RATIO * length * height) / (length + height);
  return {
    center: toImagePoint(shape, [middle, residuals.mean + curvature * middle ** 2]),
    angle: angle + Math.atan(2 * curvature * middle),
    length: length + growth,
    height: height + growth,
    curvature,
  };
}

/** The points of `components` lie on a grid with a spacing of `pixelSize`. */
function fitLines(components, pixelSize) {
  const shapes = components.map(measureShape);
  const alignedShapes = findAlignedShapes(shapes);
  return shapes.map((shape) => {
    // Short text, such as a price, takes its direction from a longer neighbour.
    const angle = shape.isElongated ? shape.angle : findNearestAngle(shape.center, alignedShapes);
    return fitLine({ ...shape, angle }, pixelSize);
  });
}

module.exports = { fitLines };
