// Chooses the size at which a line is recognised.
//
// Inference time is proportional to the crop's width, and the model needs a fixed number of
// columns per character, whatever the typeface. So wide lettering is squeezed and condensed
// lettering is stretched. The number of strokes stands in for the unknown number of characters.
const { clamp } = require('../math');
const { cropLine } = require('./crop');

const CROP_HEIGHT = 48;
const COLUMNS_PER_TIME_STEP = 8;
const MIN_CROP_WIDTH = 32;
// Enough for about 100 characters. It bounds the memory of each worker thread.
const MAX_CROP_WIDTH = 1600;
const COLUMNS_PER_STROKE = 10.5;
const MARGIN_COLUMNS = 16;
const MIN_STRETCH = 0.55;
const MAX_STRETCH = 1.1;
// The band in the middle of the line that is scanned for strokes.
const SCAN_HEIGHT_FRACTION = 0.3;
const SCAN_ROW_COUNT = 3;
// A change in brightness counts as an edge above this fraction of the row's contrast.
const EDGE_THRESHOLD = 0.12;

function countEdges(row) {
  const threshold = EDGE_THRESHOLD * (Math.max(...row) - Math.min(...row));
  let edgeCount = 0;
  let direction = 1;
  let [extremum] = row;
  for (const value of row) {
    const change = (value - extremum) * direction;
    if (change > 0) {
      extremum = value;
    } else if (change < -threshold) {
      edgeCount++;
      direction = -direction;
      extremum = value;
    }
  }
  return edgeCount;
}

function countStrokes(image, line, width) {
  const band = { ...line, height: line.height * SCAN_HEIGHT_FRACTION };
  const { values } = cropLine(image, band, { width, height: SCAN_ROW_COUNT });
  const greenPlane = values.subarray(SCAN_ROW_COUNT * width);
  const edgeCounts = Array.from({ length: SCAN_ROW_COUNT }, (_, row) =>
    countEdges(greenPlane.subarray(row * width, (row + 1) * width)),
  );
  return Math.max(...edgeCounts) / 2;
}

function roundWidth(width) {
  const stepCount = Math.round(width / COLUMNS_PER_TIME_STEP);
  return clamp(stepCount * COLUMNS_PER_TIME_STEP, MIN_CROP_WIDTH, MAX_CROP_WIDTH);
}

/** Returns the crop size that keeps the aspect ratio of `line`. */
function getNaturalSize(line) {
  return { width: roundWidth((CROP_HEIGHT * line.length) / line.height), height: CROP_HEIGHT };
}

/** Returns the narrowest crop size at which the text in `line` is expected to stay legible. */
function getCompactSize(line, image) {
  const { width } = getNaturalSize(line);
  const neededWidth = countStrokes(image, line, width) * COLUMNS_PER_STROKE + MARGIN_COLUMNS;
  return {
    width: roundWidth(clamp(neededWidth, MIN_STRETCH * width, MAX_STRETCH * width)),
    height: CROP_HEIGHT,
  };
}

module.exports = { getCompactSize, getNaturalSize };
