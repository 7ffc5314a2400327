// The geometry of a line of text: `{ center: [x, y], angle, length, height, curvature }`.
// `angle` is the reading direction in radians, clockwise from the x axis. In the line's own axes,
// `along` and `across`, its middle follows the parabola `across = curvature * along²`.

/** Converts offsets in the line's own axes to an image point. */
function toImagePoint({ center, angle }, [along, across]) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return [center[0] + along * cos - across * sin, center[1] + along * sin + across * cos];
}

/** Converts an image point to `[along, across]` in the line's own axes. */
function toLinePoint({ center, angle }, [x, y]) {
  return toImagePoint({ center: [0, 0], angle: -angle }, [x - center[0], y - center[1]]);
}

/** Returns the image point at `distance` below the line's middle, measured along its normal. */
function getCurvePoint(line, along, distance) {
  const slope = 2 * line.curvature * along;
  const across = distance / Math.hypot(1, slope);
  return toImagePoint(line, [along - slope * across, line.curvature * along ** 2 + across]);
}

/** Returns the top-left, top-right, bottom-right and bottom-left corners in reading direction. */
function getCorners(line) {
  const right = line.length / 2;
  const meanAcross = (line.curvature * right ** 2) / 3;
  const [top, bottom] = [meanAcross - line.height / 2, meanAcross + line.height / 2];
  return [
    [-right, top],
    [right, top],
    [right, bottom],
    [-right, bottom],
  ].map((corner) => toImagePoint(line, corner));
}

/** Returns the part of `line` between the fractions `start` and `end` of its length. */
function sliceLine(line, start, end) {
  const along = ((start + end) / 2 - 0.5) * line.length;
  return {
    ...line,
    center: getCurvePoint(line, along, 0),
    angle: line.angle + Math.atan(2 * line.curvature * along),
    length: (end - start) * line.length,
  };
}

/** Returns the same area with the opposite reading direction. */
const reverseLine = (line) => ({
  ...line,
  angle: line.angle + Math.PI,
  curvature: -line.curvature,
});

const isVertical = ({ angle }) => Math.abs(Math.sin(angle)) > Math.SQRT1_2;

module.exports = {
  getCorners,
  getCurvePoint,
  isVertical,
  reverseLine,
  sliceLine,
  toImagePoint,
  toLinePoint,
};
