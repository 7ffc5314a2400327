// Builds the reader's output for a menu drawn as a grid of characters, without rendering an image.
const { parseMenuPage } = require('../../lib/menu');

const CHARACTER_WIDTH = 11;
const LINE_HEIGHT = 22;
const LINE_PITCH = 30;
// Words that are separated by a single space form one box.
const BOX_PATTERN = /\S+(?: \S+)*/g;

/** Returns a Page whose boxes lie where their text is in `drawing`, moved by `transformPoint`. */
function buildPage(drawing, transformPoint = (point) => point) {
  const lines = drawing.split('\n');
  const boxes = lines.flatMap((line, lineIndex) =>
    Array.from(line.matchAll(BOX_PATTERN), ({ 0: text, index }) => {
      const [left, right] = [index, index + text.length].map((x) => x * CHARACTER_WIDTH);
      const [top, bottom] = [0, LINE_HEIGHT].map((offset) => lineIndex * LINE_PITCH + offset);
      const corners = [
        [left, top],
        [right, top],
        [right, bottom],
        [left, bottom],
      ];
      return { text, confidence: 0.95, corners: corners.map(transformPoint) };
    }),
  );
  const width = Math.max(...lines.map((line) => line.length)) * CHARACTER_WIDTH;
  return { width, height: lines.length * LINE_PITCH, boxes };
}

/** Returns a `transformPoint` that rotates by `degrees` about the origin. */
function createRotation(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return ([x, y]) => [
    x * Math.cos(radians) - y * Math.sin(radians),
    x * Math.sin(radians) + y * Math.cos(radians),
  ];
}

/** Returns `{ [item.name]: item[field] }` for `items`. */
function mapNamesTo(field, items) {
  return Object.fromEntries(items.map((item) => [item.name, item[field]]));
}

/** Returns `{ [item.name]: item[field] }` for the menu in `drawing`. */
function parseField(field, drawing, transformPoint) {
  return mapNamesTo(field, parseMenuPage(buildPage(drawing, transformPoint)));
}

module.exports = { buildPage, createRotation, mapNamesTo, parseField };
