// Tests for photos that show several bottles.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { parseLabelLines } = require('../support/parseLabelLines');

const LEFT_EDGE = { centerX: 60 };

describe('label beside another', () => {
  test("does not take the other drink's style", () => {
    const drink = parseLabelLines(
      [50, 'HARWICK'],
      [20, 'BEER'],
      [40, 'TRESSEL', LEFT_EDGE],
      [30, 'STOUT', LEFT_EDGE],
    );
    assert.equal(drink.style, null);
  });

  test("does not take the other drink's ABV", () => {
    const drink = parseLabelLines(
      [50, 'HARWICK'],
      [30, 'LAGER'],
      [40, 'TRESSEL', LEFT_EDGE],
      [30, 'STOUT', LEFT_EDGE],
      [20, '9% vol', LEFT_EDGE],
    );
    assert.equal(drink.abv, null);
  });

  test("does not take the other drink's known brand", () => {
    const drink = parseLabelLines(
      [50, 'HARWICK'],
      [30, 'LAGER'],
      [40, 'GUINNESS', LEFT_EDGE],
      [30, 'STOUT', LEFT_EDGE],
    );
    assert.equal(drink.producer, 'Harwick');
  });

  test("takes the ABV from the same drink's box", () => {
    const drink = parseLabelLines(
      [50, 'HARWICK'],
      [30, 'VODKA'],
      [40, 'HARWICK', LEFT_EDGE],
      [30, 'VODKA', LEFT_EDGE],
      [20, '40% vol', LEFT_EDGE],
    );
    assert.equal(drink.abv, 40);
  });

  test('keeps its own age in a range', () => {
    const drink = parseLabelLines(
      [50, 'HARWICK', LEFT_EDGE],
      [20, 'SINGLE MALT', LEFT_EDGE],
      [20, '18 YEARS', LEFT_EDGE],
      [50, 'HARWICK'],
      [20, 'SINGLE MALT'],
      [20, '12 YEARS'],
    );
    assert.equal(drink.name, 'Harwick 12 Years');
  });
});
