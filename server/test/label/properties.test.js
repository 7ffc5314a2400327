// Property tests of the label parser on arbitrary pages.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { COLLECTION_NAMES } = require('@aftersip/common/collections');
const { MAX_ABV, MAX_NAME_LENGTH } = require('@aftersip/common/limits');
const fc = require('fast-check');
const { parseLabel } = require('../../lib/label');
const { buildLabelPage } = require('../support/labelImages');

const RUN_OPTIONS = { seed: 1, numRuns: 300 };
const LABEL_WORDS =
  'Château|de|&|Brewing Co|bottled by|Ltd|Guinness|Harwick|RIOJA|IPA|Reserva|tea|France|2015|12 years|5% vol|75cl|,'.split(
    '|',
  );

const wordArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...LABEL_WORDS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 1, arbitrary: fc.string({ maxLength: 300, size: 'max' }) },
);
const textArbitrary = fc.array(wordArbitrary, { maxLength: 4 }).map((words) => words.join(' '));
const linesArbitrary = fc.array(
  fc.record({ text: textArbitrary, fontSize: fc.integer({ min: 8, max: 120 }) }),
);
const pointArbitrary = fc.tuple(fc.nat(1000), fc.nat(1000));
const boxArbitrary = fc.record({
  text: textArbitrary,
  confidence: fc.nat(100).map((percent) => percent / 100),
  corners: fc.array(pointArbitrary, { minLength: 4, maxLength: 4 }),
});

function assertNullOrValid(drink) {
  if (drink === null) return;
  const { name, producer, collection, style, origin, abv } = drink;
  assert.ok(COLLECTION_NAMES.includes(collection));
  assert.ok(abv === null || (abv >= 0 && abv <= MAX_ABV));
  for (const text of [name, ...[producer, style, origin].filter((value) => value !== null)]) {
    assert.ok(text.length > 0 && text.length <= MAX_NAME_LENGTH);
    assert.equal(text, text.trim());
  }
}

describe('parseLabel', () => {
  test('returns null for a page without text', () => {
    assert.equal(parseLabel(buildLabelPage([])), null);
  });

  test('returns null or a valid drink for any lines', () => {
    const property = fc.property(linesArbitrary, (lines) =>
      assertNullOrValid(parseLabel(buildLabelPage(lines))),
    );
    fc.assert(property, RUN_OPTIONS);
  });

  test('returns null or a valid drink for boxes of any shape', () => {
    const property = fc.property(fc.array(boxArbitrary), (boxes) =>
      assertNullOrValid(parseLabel({ width: 1000, height: 1000, boxes })),
    );
    fc.assert(property, RUN_OPTIONS);
  });

  test('does not depend on the order of the boxes', () => {
    const property = fc.property(linesArbitrary, (lines) => {
      const page = buildLabelPage(lines);
      assert.deepEqual(parseLabel({ ...page, boxes: page.boxes.toReversed() }), parseLabel(page));
    });
    fc.assert(property, { ...RUN_OPTIONS, numRuns: 50 });
  });
});
