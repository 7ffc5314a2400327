// From the detector's probability map to lines, and the choice between overlapping lines.
const assert = require('node:assert/strict');
const { describe, it } = require('node:test');

const fc = require('fast-check');

const { findComponents } = require('../../lib/reader/detection/components');
const { fitLines } = require('../../lib/reader/detection/lineFitting');
const { getCurvePoint } = require('../../lib/reader/line');
const { removeOverlaps } = require('../../lib/reader/overlaps');

const RUN_OPTIONS = { seed: 1, numRuns: 100 };
const LINE = { center: [300, 300], angle: 0, length: 200, height: 10, curvature: 0 };

function buildComponent(line) {
  const points = [];
  for (let along = -line.length / 2; along <= line.length / 2; along++) {
    for (let across = -line.height / 2; across <= line.height / 2; across++) {
      points.push(getCurvePoint(line, along, across));
    }
  }
  return { xs: points.map(([x]) => x), ys: points.map(([, y]) => y) };
}

function assertClose(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not ${expected} ± ${tolerance}`,
  );
}

describe('findComponents', () => {
  /** Counts the components of a map with one block of 20x5 pixels for each probability. */
  function countComponents(blockProbabilities) {
    const row = blockProbabilities.flatMap((probability) => Array(20).fill(probability));
    return findComponents(Array(5).fill(row).flat(), row.length).length;
  }

  it('does not connect the end of a row to the start of the next', () => {
    assert.equal(countComponents([1, 0, 1]), 2);
  });

  it('separates certain regions that touch through an uncertain one', () => {
    assert.equal(countComponents([1, 0.5, 1]), 2);
  });

  it('keeps a probable region that has no certain pixel', () => {
    assert.equal(countComponents([0, 0.8, 0]), 1);
  });

  it('drops an improbable region', () => {
    assert.equal(countComponents([0, 0.4, 0]), 0);
  });
});

describe('fitLines', () => {
  it('recovers the angle of a line', () => {
    const property = fc.property(fc.integer({ min: -89, max: 89 }), (degrees) => {
      const angle = (degrees * Math.PI) / 180;
      const [line] = fitLines([buildComponent({ ...LINE, angle })], 1);
      assertClose(line.angle, angle, 0.001);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('recovers the curvature of an arc', () => {
    const [line] = fitLines([buildComponent({ ...LINE, curvature: 0.003 })], 1);
    assertClose(line.curvature, 0.003, 0.0002);
  });

  it('gives a short component the angle of its neighbour', () => {
    const name = buildComponent({ ...LINE, angle: 0.2 });
    const digit = buildComponent({ ...LINE, center: [450, 330], length: 6 });
    assertClose(fitLines([name, digit], 1)[1].angle, 0.2, 0.001);
  });

  it('gives a component that is one pixel wide a vertical angle', () => {
    const [line] = fitLines([buildComponent({ ...LINE, length: 0, height: 40 })], 1);
    assertClose(Math.abs(line.angle), Math.PI / 2, 0.001);
  });
});

describe('removeOverlaps', () => {
  const buildReading = (text, probability, line) => ({
    line: { ...LINE, ...line },
    glyphs: [...text].map((character) => ({ character, probability })),
  });

  it('keeps the more certain reading of an area', () => {
    const readings = [buildReading('Porfer', 0.8), buildReading('Porter', 0.99)];
    assert.deepEqual(removeOverlaps(readings), [readings[1]]);
  });

  it('prefers a whole line to a fragment of it', () => {
    const readings = [
      buildReading('Pale', 1, { length: 60 }),
      buildReading('Harbor Pale Ale', 0.9),
    ];
    assert.deepEqual(removeOverlaps(readings), [readings[1]]);
  });

  it('keeps adjacent lines whose padding overlaps', () => {
    const readings = [buildReading('Porter', 1), buildReading('Stout', 1, { center: [300, 307] })];
    assert.deepEqual(removeOverlaps(readings), readings);
  });
});
