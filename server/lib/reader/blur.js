// Sharpens blurred photos. Sharpening a crisp one adds halos, which cause misreadings.
const { CHANNEL_COUNT, sharpenImage } = require('./image');

const MIN_SHARPNESS = 1;
const GREEN_CHANNEL = 1;
const SAMPLE_INTERVAL_PIXELS = 7;

/** Returns the second derivative's energy over that of the first: 1 / 2σ² for a blur of σ. */
function measureSharpness({ pixels }) {
  const step = SAMPLE_INTERVAL_PIXELS * CHANNEL_COUNT;
  let slopeEnergy = 0;
  let curvatureEnergy = 0;
  for (let index = GREEN_CHANNEL; index < pixels.length - step; index += step) {
    const firstSlope = pixels[index + CHANNEL_COUNT] - pixels[index];
    const secondSlope = pixels[index + 2 * CHANNEL_COUNT] - pixels[index + CHANNEL_COUNT];
    slopeEnergy += firstSlope ** 2;
    curvatureEnergy += (secondSlope - firstSlope) ** 2;
  }
  return curvatureEnergy / slopeEnergy;
}

/** Resolves to a sharpened copy of `image` if it is blurred, and otherwise to `image` itself. */
async function reduceBlur(image) {
  return measureSharpness(image) < MIN_SHARPNESS ? sharpenImage(image) : image;
}

module.exports = { reduceBlur };
