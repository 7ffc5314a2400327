// Removing a page's tilt from the reader's boxes.
const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');

const { measureBoxes } = require('../../lib/text/geometry');
const { buildPage, createRotation } = require('../support/menuPages');

const DRAWING = 'Harbour Light Pilsner                    6.50';
const TOLERANCE = 0.001;
const tiltArbitrary = fc.integer({ min: -30, max: 30 });

test('boxes printed on one line are level at any tilt', () => {
  fc.assert(
    fc.property(tiltArbitrary, (degrees) => {
      const [name, price] = measureBoxes(buildPage(DRAWING, createRotation(degrees)));
      assert.ok(Math.abs(name.top - price.top) < TOLERANCE);
    }),
    { seed: 1 },
  );
});

test('the height of a box does not depend on the tilt', () => {
  const [levelBox] = measureBoxes(buildPage(DRAWING));
  fc.assert(
    fc.property(tiltArbitrary, (degrees) => {
      const [tiltedBox] = measureBoxes(buildPage(DRAWING, createRotation(degrees)));
      assert.ok(Math.abs(tiltedBox.height - levelBox.height) < TOLERANCE);
    }),
    { seed: 1 },
  );
});

test('a page without text has no boxes', () => {
  assert.deepEqual(measureBoxes({ width: 100, height: 100, boxes: [] }), []);
});
