// Tests for the producer that a label gives.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { parseLabelLines } = require('../support/parseLabelLines');

describe('label producer', () => {
  test('is a known brand, however small', () => {
    const drink = parseLabelLines([90, 'WINTER FOX'], [40, 'STOUT'], [20, 'Guinness']);
    assert.equal(drink.producer, 'Guinness');
  });

  test('is a known brand that was read without confidence', () => {
    const drink = parseLabelLines([80, 'Ardbcg', { confidence: 0.85 }], [30, 'WHISKY']);
    assert.equal(drink.producer, 'Ardbeg');
  });

  test('is not a known brand that a clearly read name resembles', () => {
    const drink = parseLabelLines([80, 'Ardben'], [30, 'WHISKY']);
    assert.equal(drink.producer, 'Ardben');
  });

  test('includes a marker on the line above', () => {
    const drink = parseLabelLines([24, 'DOMAINE'], [44, 'BELMORA'], [80, 'CHABLIS']);
    assert.equal(drink.producer, 'Domaine Belmora');
  });

  test('includes a marker on the line below', () => {
    const drink = parseLabelLines([44, 'HARWICK'], [20, 'BREWING CO.'], [90, 'NIGHT FERRY']);
    assert.equal(drink.producer, 'Harwick Brewing Co');
  });

  test('follows a credit, without legal form or address', () => {
    const drink = parseLabelLines(
      [80, 'WINTER FOX'],
      [40, 'MERLOT'],
      [16, 'Bottled by Tressel Ltd, Mill Road'],
    );
    assert.equal(drink.producer, 'Tressel');
  });

  test('is not the importer', () => {
    const drink = parseLabelLines(
      [80, 'HARWICK'],
      [40, 'MERLOT'],
      [16, 'Imported by Tressel Wines Inc'],
    );
    assert.equal(drink.producer, 'Harwick');
  });

  test('is not text from the next bottle on the shelf', () => {
    const drink = parseLabelLines([70, 'TRESSEL', { centerX: 0 }], [100, 'HARWICK'], [40, 'LAGER']);
    assert.equal(drink.producer, 'Harwick');
  });

  test('can share its name with a drink of another collection', () => {
    const drink = parseLabelLines([80, 'PALOMA'], [40, 'LAGER']);
    assert.equal(drink.producer, 'Paloma');
  });

  test('is null where the only other text is illegible', () => {
    const drink = parseLabelLines([60, 'Xq4rn', { confidence: 0.65 }], [80, 'BAROLO']);
    assert.equal(drink.producer, null);
  });

  test('is not a similar brand of another collection', () => {
    const drink = parseLabelLines([80, 'Wrenfield', { confidence: 0.93 }], [40, 'VODKA']);
    assert.equal(drink.producer, 'Wrenfield');
  });

  test('is not completed to a longer known word', () => {
    const drink = parseLabelLines([80, 'Brenner', { confidence: 0.93 }], [40, 'VODKA']);
    assert.equal(drink.producer, 'Brenner');
  });

  test('is not a marker without a name', () => {
    const drink = parseLabelLines([80, 'BELMORA'], [24, 'CAFFE IN GRANI']);
    assert.equal(drink.producer, 'Belmora');
  });

  test('is the title that the web address names', () => {
    const drink = parseLabelLines(
      [40, 'NIGHT FERRY'],
      [80, 'HARWICK'],
      [30, 'STOUT'],
      [16, 'www.harwick.com'],
    );
    assert.equal(drink.producer, 'Harwick');
  });

  test('is the firm in a web address that names no title', () => {
    const drink = parseLabelLines([80, 'NIGHT FERRY'], [30, 'STOUT'], [16, 'harwickbrewing.com']);
    assert.equal(drink.producer, 'Harwick Brewing');
  });

  test('is not the owner of an unrelated web address', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [30, 'STOUT'], [16, 'responsibility.org']);
    assert.equal(drink.producer, 'Harwick');
  });
});
