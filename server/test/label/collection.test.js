// Tests for the collection that a label gives.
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

  test('follows the container alone', () => {
    const drink = parseLabelLines([80, 'NIGHT FERRY'], [20, '440 ml']);
    assert.equal(drink.collection, 'Beer');
  });

  test('is not that of a tasting note', () => {
    const drink = parseLabelLines(
      [80, 'HARWICK'],
      [30, 'Process: Washed'],
      [30, 'Tasting notes: Plum, Black Tea'],
    );
    assert.equal(drink.collection, 'Coffee');
  });
});
