// Samples a line of text from an image as the input of the recognition model.
const { CHANNEL_COUNT } = require('./image');
const { getLinePoint } = require('./line');

const CROP_HEIGHT = 48;
const MIN_CROP_WIDTH = 32;
const MAX_CROP_WIDTH = 2400;

const clamp = (value, min, max) => Math.max(min, Math.min(value, max));

/** Returns `{ values, width, height }`: planar BGR scaled to ±1, sampled bilinearly. */
function cropLine(image, line) {
  const naturalWidth = Math.round((CROP_HEIGHT * line.length) / line.height / 8) * 8;
  const width = clamp(naturalWidth, MIN_CROP_WIDTH, MAX_CROP_WIDTH);
  const values = new Float32Array(CHANNEL_COUNT * CROP_HEIGHT * width);
  const { pixels } = image;
  const stride = image.width * CHANNEL_COUNT;
  for (let column = 0; column < width; column++) {
    const along = ((column + 0.5) / width - 0.5) * line.length;
    const [topX, topY] = getLinePoint(line, along, -line.height / 2);
    const [bottomX, bottomY] = getLinePoint(line, along, line.height / 2);
    for (let row = 0; row < CROP_HEIGHT; row++) {
      const fraction = (row + 0.5) / CROP_HEIGHT;
      const x = clamp(topX + (bottomX - topX) * fraction - 0.5, 0, image.width - 2);
      const y = clamp(topY + (bottomY - topY) * fraction - 0.5, 0, image.height - 2);
      const [left, top] = [Math.floor(x), Math.floor(y)];
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const index = top * stride + left * CHANNEL_COUNT + channel;
        const below = index + stride;
        const upper = pixels[index] + (pixels[index + CHANNEL_COUNT] - pixels[index]) * (x - left);
        const lower = pixels[below] + (pixels[below + CHANNEL_COUNT] - pixels[below]) * (x - left);
        const plane = CHANNEL_COUNT - 1 - channel;
        values[(plane * CROP_HEIGHT + row) * width + column] =
          (upper + (lower - upper) * (y - top)) / 127.5 - 1;
      }
    }
  }
  return { values, width, height: CROP_HEIGHT };
}

module.exports = { cropLine };
