// The two detection passes: an overview of the whole photo, and a zoom on the text that it found.
// The detector finds lines only within a limited range of heights.
const { getCorners } = require('../line');
const { clamp } = require('../math');

// The largest input of one detector run. It needs about 130 MB.
const MAX_PIXEL_COUNT = 900_000;
const MAX_OVERVIEW_SCALE = 1.5;
const MAX_ZOOM_SCALE = 2.5;
// A region that one run would magnify less than this is detected in two halves.
const MIN_ZOOM_FACTOR = 1.3;
// Room around the known text for small print that the overview missed: the greater of a fraction
// of the photo's longer side and a multiple of the tallest line.
const MARGIN_SIDE_FRACTION = 0.1;
const MARGIN_LINE_HEIGHTS = 3;
// The halves of a region overlap, so that a tilted line near the middle is whole in one of them.
const HALF_HEIGHT_FRACTION = 0.56;

const getScale = ({ width, height }, pixelCount) => Math.sqrt(pixelCount / (width * height));

function getTextRegion(image, lines) {
  const corners = lines.flatMap(getCorners);
  const xs = corners.map(([x]) => x);
  const ys = corners.map(([, y]) => y);
  const margin = Math.max(
    MARGIN_SIDE_FRACTION * Math.max(image.width, image.height),
    MARGIN_LINE_HEIGHTS * Math.max(...lines.map((line) => line.height)),
  );
  const left = Math.floor(clamp(Math.min(...xs) - margin, 0, image.width));
  const right = Math.ceil(clamp(Math.max(...xs) + margin, 0, image.width));
  const top = Math.floor(clamp(Math.min(...ys) - margin, 0, image.height));
  const bottom = Math.ceil(clamp(Math.max(...ys) + margin, 0, image.height));
  return { left, top, width: right - left, height: bottom - top };
}

/** Detects in the whole `image`, resized to `pixelCount`. Resolves to an overview. */
async function detectOverview({ detector }, image, pixelCount) {
  const region = { left: 0, top: 0, width: image.width, height: image.height };
  const scale = Math.min(getScale(region, pixelCount), MAX_OVERVIEW_SCALE);
  return { image, region, scale, lines: await detector.detectLines(image, region, scale) };
}

/** Detects again at a higher resolution than `overview`, around the lines that it found. */
async function detectZoomedLines({ detector }, overview) {
  const { image, lines } = overview;
  const detectInRegion = (region) =>
    detector.detectLines(
      image,
      region,
      Math.min(getScale(region, MAX_PIXEL_COUNT), MAX_ZOOM_SCALE),
    );

  const region = lines.length > 0 ? getTextRegion(image, lines) : overview.region;
  const zoomFactor = getScale(region, MAX_PIXEL_COUNT) / overview.scale;
  if (zoomFactor >= MIN_ZOOM_FACTOR) return detectInRegion(region);

  const height = Math.ceil(HALF_HEIGHT_FRACTION * region.height);
  const lowerTop = region.top + region.height - height;
  const upperLines = await detectInRegion({ ...region, height });
  const lowerLines = await detectInRegion({ ...region, height, top: lowerTop });
  const middleY = region.top + region.height / 2;
  return [
    ...upperLines.filter(({ center: [, y] }) => y < middleY),
    ...lowerLines.filter(({ center: [, y] }) => y >= middleY),
  ];
}

module.exports = { detectOverview, detectZoomedLines, MAX_PIXEL_COUNT };
