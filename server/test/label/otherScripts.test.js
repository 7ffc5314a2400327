// Tests for text in other scripts, given as the Latin letters that the reader returns for it.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { parseLabelLines } = require('../support/parseLabelLines');

describe('label in another script', () => {
  test('gives null for Cyrillic with an ABV', () => {
    const drink = parseLabelLines([80, 'TOPKA'], [36, 'KPACHOE CYXOE'], [20, '13% vol']);
    assert.equal(drink, null);
  });

  test('gives null for Greek with a vintage', () => {
    const drink = parseLabelLines([80, 'KTHMA ANEMOE'], [30, '2021']);
    assert.equal(drink, null);
  });

  test('gives null for unclear letters with an ABV', () => {
    const drink = parseLabelLines([80, 'Aninas', { confidence: 0.85 }], [20, '5% vol']);
    assert.equal(drink, null);
  });

  test('has no producer if only its style is in Latin letters', () => {
    const drink = parseLabelLines([80, 'MOPO3KO'], [30, 'VODKA']);
    assert.equal(drink.producer, null);
  });

  test('keeps the name that is in Latin letters', () => {
    const drink = parseLabelLines([80, 'TOPKA'], [30, 'BNHO'], [50, 'TRESSEL'], [30, 'MERLOT']);
    assert.equal(drink.name, 'Tressel Merlot');
  });

  test('is not assumed from Latin letters that resemble Cyrillic', () => {
    const drink = parseLabelLines([80, 'MONTE TABOCA'], [30, 'MERLOT']);
    assert.equal(drink.name, 'Monte Taboca Merlot');
  });

  test('keeps a Chinese name, which the reader knows', () => {
    const drink = parseLabelLines([80, '山泉谷'], [30, 'LAGER']);
    assert.equal(drink.name, '山泉谷 Lager');
  });

  test('drops an ornament that was read as a Chinese character', () => {
    const drink = parseLabelLines([80, '回 HARWICK'], [30, 'LAGER']);
    assert.equal(drink.name, 'Harwick Lager');
  });

  test('is not assumed from a Latin word with a silent initial', () => {
    const drink = parseLabelLines([80, 'KNOT'], [30, 'STOUT']);
    assert.equal(drink.name, 'Knot Stout');
  });
});
