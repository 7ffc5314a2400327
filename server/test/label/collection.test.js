// Tests for whether a label shows a drink, and of which collection.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { parseLabelLines } = require('../support/parseLabelLines');

describe('label collection', () => {
  test('follows the last noun of a phrase', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [40, 'COFFEE LIQUEUR']);
    assert.equal(drink.collection, 'Spirits');
  });

  test('is not that of the cask', () => {
    const drink = parseLabelLines(
      [80, 'HARWICK'],
      [30, 'WHISKY'],
      [24, 'Finished in Madeira and rum casks'],
    );
    assert.equal(drink.collection, 'Whisky');
  });

  test('is Whisky for a distillery that names a whisky', () => {
    const drink = parseLabelLines(
      [60, 'HARWICK DISTILLERY'],
      [20, 'Triple distilled'],
      [20, 'WHISKEY'],
    );
    assert.equal(drink.collection, 'Whisky');
  });

  test('is Cocktails for a spirit at the strength of a beer', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [40, 'VODKA'], [20, '5% vol']);
    assert.equal(drink.collection, 'Cocktails');
  });

  test('is Other for a soft drink', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [40, 'GINGER BEER']);
    assert.equal(drink.collection, 'Other');
  });

  test('follows legal wording alone', () => {
    const drink = parseLabelLines([80, 'BELMORA'], [16, 'Indicazione Geografica Tipica']);
    assert.equal(drink.collection, 'Wine');
  });

  test('follows the ABV alone', () => {
    const drink = parseLabelLines([80, 'BELMORA'], [20, '13.5% vol']);
    assert.equal(drink.collection, 'Wine');
  });
});

describe('text that shows no drink', () => {
  test('gives null for a sign', () => {
    const drink = parseLabelLines([80, 'STEEP HILL']);
    assert.equal(drink, null);
  });

  test('gives null for a discount', () => {
    const drink = parseLabelLines([80, 'CLEARANCE'], [60, '40%']);
    assert.equal(drink, null);
  });

  test("gives null for a cocktail's name without other evidence", () => {
    const drink = parseLabelLines([80, 'Central Station'], [40, 'Manhattan']);
    assert.equal(drink, null);
  });

  test("gives null for oil in a wine bottle's size", () => {
    const drink = parseLabelLines([80, 'BELMORA'], [50, 'OLIVE OIL'], [20, '750 ml']);
    assert.equal(drink, null);
  });

  test('gives null for a list of prices', () => {
    const drink = parseLabelLines(
      [20, 'Lager 4.50'],
      [20, 'Stout 5.00'],
      [20, 'Cider 4.80'],
      [20, 'Cola 2.50'],
      [20, 'Tea 2.20'],
      [20, 'Gin 6.00'],
    );
    assert.equal(drink, null);
  });
});
