// Fits a rotated rectangle to each component that the detector marked.
const { getLinePoint } = require('./line');

const UNCLIP_RATIO = 1.6;
const MIN_ELONGATION = 2.5;

const getMean = (points, getValue) =>
  points.reduce((sum, point) => sum + getValue(point), 0) / points.length;

function fitLine(points, pixelSize) {
  const center = [getMean(points, ([x]) => x), getMean(points, ([, y]) => y)];
  const offsets = points.map(([x, y]) => [x - center[0], y - center[1]]);
  const xx = getMean(offsets, ([x]) => x * x);
  const yy = getMean(offsets, ([, y]) => y * y);
  const xy = getMean(offsets, ([x, y]) => x * y);
  const spread = Math.hypot(xx - yy, 2 * xy);
  const elongation = Math.sqrt((xx + yy + spread) / (xx + yy - spread));
  const angle = elongation < MIN_ELONGATION ? 0 : Math.atan2(2 * xy, xx - yy) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const alongs = Float32Array.from(offsets, ([x, y]) => x * cos + y * sin).sort();
  const acrosses = Float32Array.from(offsets, ([x, y]) => y * cos - x * sin).sort();
  const length = alongs.at(-1) - alongs[0] + pixelSize;
  const height = Math.max(pixelSize, acrosses.at(-1) - acrosses[0]);
  const growth = (UNCLIP_RATIO * length * height) / (length + height);
  return {
    center: getLinePoint(
      { center, angle },
      (alongs.at(-1) + alongs[0]) / 2,
      (acrosses.at(-1) + acrosses[0]) / 2,
    ),
    angle,
    length: length + growth,
    height: height + growth,
  };
}

/** Returns one line for each component, scaled from map pixels to image pixels. */
function fitLines(components, [scaleX, scaleY]) {
  return components.map((pixels) =>
    fitLine(
      pixels.map(([x, y]) => [(x + 0.5) * scaleX, (y + 0.5) * scaleY]),
      scaleX,
    ),
  );
}

module.exports = { fitLines };
