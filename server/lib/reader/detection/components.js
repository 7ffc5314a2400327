// Splits the detector's probability map into components, one for each line of text.
//
// Neighbouring lines and columns often touch through a bridge of medium probability. So components
// start as seeds of near-certain pixels, which then grow simultaneously until they meet.
const { meanBy } = require('../math');

const SEED_THRESHOLD = 0.95;
const MIN_SEED_PIXEL_COUNT = 60;
const TEXT_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 10;

/** Grows `regions`, arrays of pixel indices, breadth-first over pixels above `threshold`. */
function growRegions({ probabilities, width }, regions, threshold, visited) {
  const queue = regions.flatMap((region) => region.map((index) => ({ index, region })));
  for (const { index } of queue) visited[index] = 1;

  function visitPixel(index, region) {
    if (visited[index] || probabilities[index] <= threshold) return;
    visited[index] = 1;
    region.push(index);
    queue.push({ index, region });
  }
  for (const { index, region } of queue) {
    if (index % width > 0) visitPixel(index - 1, region);
    if (index % width < width - 1) visitPixel(index + 1, region);
    if (index >= width) visitPixel(index - width, region);
    if (index + width < probabilities.length) visitPixel(index + width, region);
  }
}

/** Returns the connected regions of the pixels above `threshold` that are not yet `visited`. */
function findRegions(map, threshold, visited) {
  const { probabilities } = map;
  const regions = [];
  for (let index = 0; index < visited.length; index++) {
    if (probabilities[index] <= threshold || visited[index]) continue;
    const region = [index];
    growRegions(map, [region], threshold, visited);
    regions.push(region);
  }
  return regions;
}

/** Returns each component of the row-major map `probabilities` as an array of pixel indices. */
function findComponents(probabilities, width) {
  const map = { probabilities, width };
  const seeds = findRegions(map, SEED_THRESHOLD, new Uint8Array(probabilities.length)).filter(
    (region) => region.length >= MIN_SEED_PIXEL_COUNT,
  );
  const visited = new Uint8Array(probabilities.length);
  growRegions(map, seeds, TEXT_THRESHOLD, visited);
  const seedlessRegions = findRegions(map, TEXT_THRESHOLD, visited);

  return [...seeds, ...seedlessRegions]
    .filter((region) => region.length >= MIN_PIXEL_COUNT)
    .filter((region) => meanBy(region, (index) => probabilities[index]) >= MIN_MEAN_PROBABILITY);
}

module.exports = { findComponents };
