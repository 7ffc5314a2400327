// Tests for whether the text in a photo shows a drink.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { parseLabelLines } = require('../support/parseLabelLines');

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

  test('gives null for only a title and a year', () => {
    assert.equal(parseLabelLines([80, 'Annual Report'], [30, '2023']), null);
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

  test('gives null for a city that is also a wine region', () => {
    const drink = parseLabelLines([80, 'BORDEAUX'], [40, 'Rocade Nord']);
    assert.equal(drink, null);
  });

  test('gives null for a region without a name', () => {
    const drink = parseLabelLines([80, 'NAPA VALLEY']);
    assert.equal(drink, null);
  });

  test('gives null for a region beside a word of signs', () => {
    const drink = parseLabelLines([50, 'WELCOME TO'], [80, 'CHABLIS']);
    assert.equal(drink, null);
  });

  test('gives null for clearly read text that resembles a style', () => {
    const drink = parseLabelLines([80, 'SUMMER TALE']);
    assert.equal(drink, null);
  });

  test('gives null for a sale', () => {
    const drink = parseLabelLines([80, 'SUMMER SALE'], [40, '50%']);
    assert.equal(drink, null);
  });

  test('gives null for a drink word that modifies another noun', () => {
    const drink = parseLabelLines([80, 'COFFEE TABLES']);
    assert.equal(drink, null);
  });

  test('gives null for a year that completes a phrase', () => {
    const drink = parseLabelLines([60, 'CLASS OF'], [80, '2019']);
    assert.equal(drink, null);
  });

  test('gives null for a year among many lines', () => {
    const drink = parseLabelLines(
      [80, 'NIGHT FERRY'],
      [40, '2019'],
      [30, 'A Play in Two Acts'],
      [30, 'Tickets at the Door'],
    );
    assert.equal(drink, null);
  });
});

describe('text that shows a drink', () => {
  test('can be a city with a vintage', () => {
    const drink = parseLabelLines([80, 'BELMORA'], [40, 'BORDEAUX'], [30, '2017']);
    assert.equal(drink.collection, 'Wine');
  });

  test('can have a word of signs in its brand', () => {
    const drink = parseLabelLines([80, 'HARWICK ROAD'], [40, 'MERLOT']);
    assert.equal(drink.name, 'Harwick Road Merlot');
  });

  test('can start with its noun in a Romance language', () => {
    const drink = parseLabelLines([80, 'CERVEZA BELMORA']);
    assert.equal(drink.collection, 'Beer');
  });

  test('can have a word of signs beside a region and a vintage', () => {
    const drink = parseLabelLines([80, 'HARWICK ROAD'], [40, 'NAPA VALLEY'], [30, '2017']);
    assert.equal(drink.collection, 'Wine');
  });
});
