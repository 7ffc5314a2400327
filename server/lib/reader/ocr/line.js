// The geometry of a line of text: `{ center: [x, y], angle, length, height }`.
// `angle` is the reading direction in radians, clockwise from the x axis.

/** Returns the image point at the given offsets from the line's center. */
function getLinePoint({ center, angle }, along, across) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return [center[0] + along * cos - across * sin, center[1] + along * sin + across * cos];
}

/** Returns the top-left, top-right, bottom-right and bottom-left corners in reading direction. */
function getCorners(line) {
  const [right, bottom] = [line.length / 2, line.height / 2];
  return [
    getLinePoint(line, -right, -bottom),
    getLinePoint(line, right, -bottom),
    getLinePoint(line, right, bottom),
    getLinePoint(line, -right, bottom),
  ];
}

module.exports = { getCorners, getLinePoint };
