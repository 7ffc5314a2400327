// Tests that the small print on a label stays out of its name.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { parseLabelLines } = require('../support/parseLabelLines');

describe('label name among small print', () => {
  test('leaves out a web address', () => {
    const drink = parseLabelLines([60, 'HARWICK'], [30, 'VODKA'], [36, 'HARWICK.COM/VISIT']);
    assert.equal(drink.name, 'Harwick Vodka');
  });

  test('leaves out captions and their values', () => {
    const drink = parseLabelLines(
      [60, 'BELMORA'],
      [30, 'MERLOT'],
      [32, 'SOIL'],
      [32, 'Limestone'],
      [32, 'PAIRING'],
      [32, 'Venison'],
    );
    assert.equal(drink.name, 'Belmora Merlot');
  });

  test('leaves out the last line of a paragraph', () => {
    const drink = parseLabelLines(
      [60, 'HARWICK'],
      [30, 'VODKA'],
      [32, 'Filtered through sand from the shores of'],
      [32, 'Lake Tressel'],
    );
    assert.equal(drink.name, 'Harwick Vodka');
  });

  test("leaves out an employee's signature", () => {
    const drink = parseLabelLines(
      [80, 'HARWICK'],
      [30, 'VODKA'],
      [40, 'Ada Tressel'],
      [18, 'HEAD DISTILLER'],
    );
    assert.equal(drink.name, 'Harwick Vodka');
  });

  test('leaves out a serial number', () => {
    const drink = parseLabelLines([80, 'HARWICK'], [30, 'VODKA'], [36, 'Batch 217']);
    assert.equal(drink.name, 'Harwick Vodka');
  });

  test("leaves out a coffee's flavours", () => {
    const drink = parseLabelLines([80, 'HARWICK'], [30, 'ESPRESSO'], [40, 'MILK CHOCOLATE']);
    assert.equal(drink.name, 'Harwick Espresso');
  });
});
