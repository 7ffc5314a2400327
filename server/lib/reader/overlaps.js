// Keeps the best reading of each area when several detection passes found the same text.
const { getCurvePoint, toLinePoint } = require('./line');
const { scoreReading } = require('./recognition/reading');

const SAMPLE_POINT_COUNT = 20;
const MAX_COVERAGE = 0.35;
// Lines include padding, which may overlap between neighbours; this fraction is the lettering.
const LETTERING_FRACTION = 0.75;

function containsPoint(line, point) {
  const [along, across] = toLinePoint(line, point);
  const distance = Math.abs(across - line.curvature * along ** 2);
  return Math.abs(along) < line.length / 2 && distance < (LETTERING_FRACTION * line.height) / 2;
}

/** Returns the fraction of the middle of `line` that lies inside `otherLine`. */
function getCoverage(line, otherLine) {
  const points = Array.from({ length: SAMPLE_POINT_COUNT }, (_, index) =>
    getCurvePoint(line, ((index + 0.5) / SAMPLE_POINT_COUNT - 0.5) * line.length, 0),
  );
  return points.filter((point) => containsPoint(otherLine, point)).length / SAMPLE_POINT_COUNT;
}

const areOverlapping = (first, second) =>
  Math.max(getCoverage(first, second), getCoverage(second, first)) > MAX_COVERAGE;

/** Non-maximum suppression of `readings` by their score. */
function removeOverlaps(readings) {
  const keptReadings = [];
  for (const reading of readings.toSorted((a, b) => scoreReading(b) - scoreReading(a))) {
    const isDuplicate = keptReadings.some(({ line }) => areOverlapping(line, reading.line));
    if (!isDuplicate) keptReadings.push(reading);
  }
  return keptReadings;
}

module.exports = { removeOverlaps };
