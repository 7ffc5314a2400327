// Orders a label's blocks by how much they stand out in the photo.

// Text at the left or right edge is likely to belong to the next bottle on the shelf.
const EDGE_PENALTY = 0.7;

// Text at an angle to the rest runs round a seal or a border, where mottoes are printed.
const MAX_LEVEL_SLOPE = 0.2;
const SLANTED_FACTOR = 0.6;

function computeVisualWeight({ fontSize, confidence, left, right, slope }, pageWidth) {
  const offsetFromCenter = Math.min(Math.abs((left + right) / pageWidth - 1), 1);
  const positionFactor = 1 - EDGE_PENALTY * offsetFromCenter ** 2;
  const slopeFactor = Math.abs(slope ?? 0) > MAX_LEVEL_SLOPE ? SLANTED_FACTOR : 1;
  return fontSize * confidence ** 2 * positionFactor * slopeFactor;
}

/** Returns `blocks`, most prominent first, each with a `prominence` that is 1 for the first. */
function rankByProminence(blocks, pageWidth) {
  // An ornament that was read as a letter or two must not set the scale.
  const maxWeight = Math.max(
    0,
    ...blocks
      .filter((block) => block.role !== 'filler')
      .map((block) => computeVisualWeight(block, pageWidth)),
  );
  return blocks
    .map((block) => ({
      ...block,
      prominence: Math.min(computeVisualWeight(block, pageWidth) / maxWeight, 1),
    }))
    .sort((first, second) => second.prominence - first.prominence);
}

module.exports = { computeVisualWeight, rankByProminence };
