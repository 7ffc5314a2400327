// Tests for which of two unknown titles is taken as the producer.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { parseLabelLines } = require('../support/parseLabelLines');

describe('producer among titles', () => {
  test('is the upper of two titles', () => {
    const drink = parseLabelLines([40, 'HARWICK'], [90, 'NIGHT FERRY'], [30, 'STOUT']);
    assert.equal(drink.producer, 'Harwick');
  });

  test('is the name under the appellation of a wine', () => {
    const drink = parseLabelLines([80, 'WINTER FOX'], [40, 'BAROLO'], [36, 'BELMORA']);
    assert.equal(drink.producer, 'Belmora');
  });

  test('is the name at the foot of a can', () => {
    const drink = parseLabelLines(
      [90, 'NIGHT FERRY'],
      [34, 'STOUT'],
      [40, 'HARWICK', { marginTop: 200 }],
    );
    assert.equal(drink.producer, 'Harwick');
  });

  test('is not the motto at the foot of a lager', () => {
    const drink = parseLabelLines(
      [90, 'HARWICK'],
      [34, 'LAGER'],
      [40, 'COASTAL PRIDE', { marginTop: 200 }],
    );
    assert.equal(drink.producer, 'Harwick');
  });

  test('is not the vineyard under a large appellation', () => {
    const drink = parseLabelLines(
      [90, 'CHABLIS'],
      [44, 'Les Tressels'],
      [40, 'BELMORA', { marginTop: 200 }],
    );
    assert.equal(drink.producer, 'Belmora');
  });

  test('is not a wine\'s title that starts with "The"', () => {
    const drink = parseLabelLines([80, 'THE WINTER FOX'], [40, 'HARWICK'], [30, 'MERLOT']);
    assert.equal(drink.producer, 'Harwick');
  });

  test('follows a byline', () => {
    const drink = parseLabelLines([80, 'WINTER FOX'], [40, 'by Harwick'], [30, 'MERLOT']);
    assert.equal(drink.producer, 'Harwick');
  });

  test('ends where capitals give way to lower case', () => {
    const drink = parseLabelLines(
      [70, 'HARWICK'],
      [60, 'Winter Fox', { marginTop: 10 }],
      [30, 'MERLOT'],
    );
    assert.equal(drink.producer, 'Harwick');
  });

  test('ends where a smaller phrase starts', () => {
    const drink = parseLabelLines(
      [70, 'HARWICK HALL'],
      [50, 'WINTER FOX', { marginTop: 10 }],
      [30, 'MERLOT'],
    );
    assert.equal(drink.producer, 'Harwick Hall');
  });

  test("is not a person's name under the brand of a spirit", () => {
    const drink = parseLabelLines([80, 'HARWICK'], [30, 'VODKA'], [30, 'Anne Tressel']);
    assert.equal(drink.producer, 'Harwick');
  });
});
