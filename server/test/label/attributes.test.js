// Tests for the style, the origin and the ABV that a label gives.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { parseLabelLines } = require('../support/parseLabelLines');

describe('label style', () => {
  test('is inferred from the appellation', () => {
    const drink = parseLabelLines([80, 'BELMORA'], [40, 'CHABLIS']);
    assert.equal(drink.style, 'Chardonnay');
  });

  test('keeps the printed name of a grape', () => {
    const drink = parseLabelLines([80, 'BELMORA'], [40, 'GARNACHA']);
    assert.equal(drink.style, 'Garnacha');
  });

  test('is read across two lines', () => {
    const drink = parseLabelLines([80, 'BELMORA'], [40, 'PINOT'], [40, 'NOIR']);
    assert.equal(drink.style, 'Pinot Noir');
  });

  test("is not a word of the producer's name", () => {
    const drink = parseLabelLines([60, 'PORTER CREEK BREWING'], [30, 'PILSNER']);
    assert.equal(drink.style, 'Pilsner');
  });

  test('is the roast level of a coffee', () => {
    const drink = parseLabelLines([80, 'HARWICK COFFEE'], [24, 'Roast: Medium']);
    assert.equal(drink.style, 'Medium Roast');
  });

  test('is the process of a coffee without a roast level', () => {
    const drink = parseLabelLines([80, 'HARWICK COFFEE'], [24, 'Process: Honey']);
    assert.equal(drink.style, 'Honey');
  });

  test('is null where nothing implies one', () => {
    const drink = parseLabelLines([80, 'BELMORA'], [30, 'WINE']);
    assert.equal(drink.style, null);
  });
});

describe('label origin', () => {
  test('is the appellation with its country', () => {
    const drink = parseLabelLines([80, 'BELMORA'], [40, 'RIOJA']);
    assert.equal(drink.origin, 'Rioja, Spain');
  });

  test('is the state in an American address', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [40, 'LAGER'], [16, 'Brewed in Millbrook, VT']);
    assert.equal(drink.origin, 'Vermont, United States');
  });

  test('is the country whose legal wording is used', () => {
    const drink = parseLabelLines([80, 'BELMORA'], [16, 'Indicazione Geografica Tipica']);
    assert.equal(drink.origin, 'Italy');
  });

  test('is that of the brand where the printed style has none', () => {
    const drink = parseLabelLines([80, 'JAMESON'], [30, 'BLENDED MALT']);
    assert.equal(drink.origin, 'Ireland');
  });

  test("is not the importer's country", () => {
    const drink = parseLabelLines(
      [80, 'BELMORA'],
      [40, 'MERLOT'],
      [16, 'Imported by Tressel, Canada'],
    );
    assert.equal(drink.origin, null);
  });

  test('is not the name of a roast', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [40, 'FRENCH ROAST']);
    assert.equal(drink.origin, null);
  });
});

describe('label ABV', () => {
  test('is the marked percentage', () => {
    const drink = parseLabelLines([80, 'BELMORA'], [30, '15% Merlot'], [20, '14% vol']);
    assert.equal(drink.abv, 14);
  });

  test('follows a litre sign that was read as a digit', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [40, 'LAGER'], [20, '0,514,9% vol']);
    assert.equal(drink.abv, 4.9);
  });

  test('is not a share of a blend', () => {
    const drink = parseLabelLines([80, 'BELMORA'], [40, 'RED WINE'], [20, '85% Syrah 15% Merlot']);
    assert.equal(drink.abv, null);
  });

  test('is null where it is impossible for the collection', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [40, 'LAGER'], [20, '48%']);
    assert.equal(drink.abv, null);
  });
});
