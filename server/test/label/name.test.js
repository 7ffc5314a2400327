// Tests for the name that a label gives.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { parseLabelLines } = require('../support/parseLabelLines');

describe('label name', () => {
  test('joins a title that wraps', () => {
    const drink = parseLabelLines([30, 'Harwick Brewery'], [90, 'NIGHT'], [90, 'FERRY']);
    assert.equal(drink.name, 'Night Ferry');
  });

  test('is the brand and the style where there is no title', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [40, 'MERLOT']);
    assert.equal(drink.name, 'Harwick Merlot');
  });

  test('starts with the brand of a spirit', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [44, 'Winter Fox'], [24, 'VODKA']);
    assert.equal(drink.name, 'Harwick Winter Fox');
  });

  test('ends with the vintage of a wine', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [30, '2019'], [40, 'MERLOT']);
    assert.equal(drink.name, 'Harwick Merlot 2019');
  });

  test('leaves out a founding year', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [20, 'EST. 1987'], [40, 'MERLOT']);
    assert.equal(drink.name, 'Harwick Merlot');
  });

  test('leaves out the year of a medal', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [40, 'MERLOT'], [20, 'Gold Medal 2021']);
    assert.equal(drink.name, 'Harwick Merlot');
  });

  test('ends with an age that is stacked over three lines', () => {
    const drink = parseLabelLines(
      [80, 'HARWICK'],
      [24, 'SINGLE MALT'],
      [20, 'AGED'],
      [60, '15'],
      [20, 'YEARS'],
    );
    assert.equal(drink.name, 'Harwick 15 Years');
  });

  test('ends with an age that is spelled out', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [24, 'SINGLE MALT'], [24, 'AGED TWELVE YEARS']);
    assert.equal(drink.name, 'Harwick 12 Years');
  });

  test('shortens a long style', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [30, 'INDIA PALE ALE']);
    assert.equal(drink.name, 'Harwick IPA');
  });

  test('leaves out a slogan', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [40, 'THE QUEEN OF BEERS'], [30, 'LAGER']);
    assert.equal(drink.name, 'Harwick Lager');
  });

  test('leaves out misread legal text', () => {
    const drink = parseLabelLines(
      [60, 'HARWICK'],
      [36, 'BAROLO'],
      [40, 'DENOMINAZONEDIORGNE CONTROLA', { confidence: 0.85 }],
    );
    assert.equal(drink.name, 'Harwick Barolo');
  });

  test('does not repeat the neck label', () => {
    const drink = parseLabelLines(
      [36, 'HARWICK'],
      [24, 'SINCE 1901'],
      [80, 'HARWICK'],
      [30, 'LAGER'],
    );
    assert.equal(drink.name, 'Harwick Lager');
  });

  test('restores the accents and spaces of known words', () => {
    const drink = parseLabelLines([60, 'CHATEAUBELMORA'], [30, '2015']);
    assert.equal(drink.name, 'Château Belmora 2015');
  });

  test('restores an ornate initial that was skipped', () => {
    const drink = parseLabelLines([50, 'hateau'], [70, 'Belmora'], [30, '2015']);
    assert.equal(drink.name, 'Château Belmora 2015');
  });

  test('writes particles and possessives in lower case', () => {
    const drink = parseLabelLines([60, "MILLER'S OF THE GLEN"], [30, 'LAGER']);
    assert.equal(drink.name, "Miller's of the Glen Lager");
  });

  test('joins words that are scaled to one width', () => {
    const drink = parseLabelLines([30, 'Harwick Brewery'], [140, 'GREY'], [80, 'HERONRY']);
    assert.equal(drink.name, 'Grey Heronry');
  });

  test('includes a small article above the title', () => {
    const drink = parseLabelLines([24, 'THE'], [80, 'TRESSEL'], [40, 'MERLOT']);
    assert.equal(drink.name, 'The Tressel Merlot');
  });

  test('uses the clearer reading of a repeated title', () => {
    const drink = parseLabelLines(
      [36, 'HARWICK'],
      [24, 'SINCE 1901'],
      [80, 'HARWIGK', { confidence: 0.88 }],
      [30, 'LAGER'],
    );
    assert.equal(drink.name, 'Harwick Lager');
  });

  test('leaves out an adjective that only describes', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [50, 'OOLONG'], [30, 'BOLD & CLASSIC']);
    assert.equal(drink.name, 'Harwick Oolong');
  });

  test('keeps a common word that resembles a term', () => {
    const drink = parseLabelLines([30, 'Harwick Brewery'], [80, 'SPECIAL DELIVERY']);
    assert.equal(drink.name, 'Special Delivery');
  });
});
