// Splits the detector's probability map into connected components, one for each line of text.

const PIXEL_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 10;

/** Returns the indices of the pixels connected to `startIndex`, and marks them in `visited`. */
function floodFill(probabilities, width, startIndex, visited) {
  const indices = [];
  function visitPixel(index) {
    if (visited[index] || probabilities[index] <= PIXEL_THRESHOLD) return;
    visited[index] = 1;
    indices.push(index);
  }
  visitPixel(startIndex);
  for (const index of indices) {
    const x = index % width;
    if (x > 0) visitPixel(index - 1);
    if (x < width - 1) visitPixel(index + 1);
    if (index >= width) visitPixel(index - width);
    if (index + width < probabilities.length) visitPixel(index + width);
  }
  return indices;
}

/** Returns each component of the row-major map `probabilities` as an array of [x, y] pixels. */
function findComponents(probabilities, width) {
  const visited = new Uint8Array(probabilities.length);
  const components = [];
  for (let startIndex = 0; startIndex < probabilities.length; startIndex++) {
    if (visited[startIndex] || probabilities[startIndex] <= PIXEL_THRESHOLD) continue;
    const indices = floodFill(probabilities, width, startIndex, visited);
    const total = indices.reduce((sum, index) => sum + probabilities[index], 0);
    if (indices.length < MIN_PIXEL_COUNT || total / indices.length < MIN_MEAN_PROBABILITY) continue;
    components.push(indices.map((index) => [index % width, Math.floor(index / width)]));
  }
  return components;
}

module.exports = { findComponents };
