// Samples a line of text from an image, straightened, as the input of the recognition model.
const { CHANNEL_COUNT } = require('../image');
const { getCurvePoint } = require('../line');

const interpolate = (start, end, fraction) => start + (end - start) * fraction;

/** Returns `{ values, width, height }`: planar BGR scaled to ±1, sampled bilinearly. */
function cropLine(image, line, { width, height }) {
  const { pixels } = image;
  const [maxX, maxY] = [image.width - 1, image.height - 1];
  const rowStride = image.width * CHANNEL_COUNT;
  const planeSize = width * height;
  const values = new Float32Array(CHANNEL_COUNT * planeSize);

  function samplePixel(x, y, outputIndex) {
    // Outside the image the value stays 0, the padding that the model was trained with.
    if (x < 0 || y < 0 || x >= maxX || y >= maxY) return;
    const left = Math.floor(x);
    const top = Math.floor(y);
    const blueIndex = top * rowStride + (left + 1) * CHANNEL_COUNT - 1;
    for (let plane = 0; plane < CHANNEL_COUNT; plane++) {
      const above = blueIndex - plane;
      const below = above + rowStride;
      const upper = interpolate(pixels[above], pixels[above + CHANNEL_COUNT], x - left);
      const lower = interpolate(pixels[below], pixels[below + CHANNEL_COUNT], x - left);
      values[plane * planeSize + outputIndex] = interpolate(upper, lower, y - top) * (2 / 255) - 1;
    }
  }

  for (let column = 0; column < width; column++) {
    const along = ((column + 0.5) / width - 0.5) * line.length;
    const [topX, topY] = getCurvePoint(line, along, -line.height / 2);
    const [bottomX, bottomY] = getCurvePoint(line, along, line.height / 2);
    for (let row = 0; row < height; row++) {
      const fraction = (row + 0.5) / height;
      const x = interpolate(topX, bottomX, fraction) - 0.5;
      const y = interpolate(topY, bottomY, fraction) - 0.5;
      samplePixel(x, y, row * width + column);
    }
  }
  return { values, width, height };
}

module.exports = { cropLine };
