// Converts the reader's tilted quadrilaterals into axis-aligned boxes.
const { computeMedian } = require('./statistics');

// The angle of a box that is nearly square says little about the direction of its text.
const MIN_ASPECT_RATIO_FOR_TILT = 3;

const computeDistance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);
const computeMidpoint = ([x1, y1], [x2, y2]) => [(x1 + x2) / 2, (y1 + y2) / 2];

function measureQuadrilateral([topLeft, topRight, bottomRight, bottomLeft]) {
  const start = computeMidpoint(topLeft, bottomLeft);
  const end = computeMidpoint(topRight, bottomRight);
  const width = computeDistance(start, end);
  const height =
    (computeDistance(topLeft, bottomLeft) + computeDistance(topRight, bottomRight)) / 2;
  const isElongated = width >= MIN_ASPECT_RATIO_FOR_TILT * height;
  return {
    center: computeMidpoint(start, end),
    width,
    height: Math.max(height, 1),
    angle: isElongated ? Math.atan2(end[1] - start[1], end[0] - start[0]) : null,
  };
}

function rotatePoint([x, y], [pivotX, pivotY], angle) {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return [
    pivotX + (x - pivotX) * cosine - (y - pivotY) * sine,
    pivotY + (x - pivotX) * sine + (y - pivotY) * cosine,
  ];
}

/**
 * Returns the boxes of `page`, in the same order, rotated about the page's centre by their median
 * tilt. `slope` is the dy/dx that perspective or curved paper leaves; it is null for a short box.
 */
function measureBoxes(page) {
  const shapes = page.boxes.map((box) => measureQuadrilateral(box.corners));
  const tilt = computeMedian(shapes.map(({ angle }) => angle).filter((angle) => angle !== null));
  const pageCenter = [page.width / 2, page.height / 2];

  return shapes.map(({ center, width, height, angle }, index) => {
    const [x, y] = rotatePoint(center, pageCenter, -tilt);
    return {
      text: page.boxes[index].text,
      confidence: page.boxes[index].confidence,
      left: x - width / 2,
      right: x + width / 2,
      top: y - height / 2,
      bottom: y + height / 2,
      height,
      slope: angle === null ? null : Math.tan(angle - tilt),
    };
  });
}

module.exports = { measureBoxes };
