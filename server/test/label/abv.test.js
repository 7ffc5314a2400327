// Tests for reading the alcohol by volume from text.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const fc = require('fast-check');
const { findAbv } = require('../../lib/text/abv');

const EXPECTED_ABV_BY_TEXT = {
  '13.5% vol': 13.5,
  '13,5 % vol.': 13.5,
  'ALC. 14.5% BY VOL.': 14.5,
  'ALCOHOL 12% BY VOLUME': 12,
  '40% alc./vol.': 40,
  'ABV: 5.2': 5.2,
  '6.8 ABV': 6.8,
  'alk. 4,8 % obj.': 4.8,
  '4,9 Vol.-%': 4.9,
  'Alkoholgehalt: 5,4 %': 5.4,
  'Teor alcoólico 39%': 39,
  '38° GL': 38,
  'Ležák 12° alk. 5%': 5,
  '43 1/2% alc/vol (87 proof)': 43.5,
  '5·2%': 5.2,
  '0.0%': 0,
  '90 proof': 45,
  '100 PROOF 57.1% VOL': 57.1,
  'Harbour Pale 4.2% 6.50': 4.2,
  'Harbour Pale 12 ABV 4.2%': 4.2,
  'Harbour Pale 4.2% ABV 6.50': 4.2,
  'Harbour No. 12, 5%': 5,
  '60% Merlot, 14% vol': 14,
  '75cl13.5%vol': 13.5,
  'ALC.13.5%BYVOL750ML': 13.5,
  '4O% VOL': 40,
  'l3.5% vo1': 13.5,
  '12.S% vol': 12.5,
  '13. 5% vol': 13.5,
  '135% vol': 13.5,
};

const TEXTS_WITHOUT_ABV = [
  '100% agave',
  '20% off',
  '70% cocoa',
  '60% Arabica 40% Robusta',
  'A service charge of 12.5% is added',
  'Serve at 12°',
  'Sessions 2 vol',
  'Vintage 2015',
  'Non-alcoholic 4.50',
  'No alcohol 4.50',
  '750 ml',
];

describe('findAbv', () => {
  for (const [text, expectedAbv] of Object.entries(EXPECTED_ABV_BY_TEXT)) {
    test(`reads "${text}" as ${expectedAbv}`, () => {
      assert.equal(findAbv(text)?.abv, expectedAbv);
    });
  }

  for (const text of TEXTS_WITHOUT_ABV) {
    test(`returns null for "${text}"`, () => {
      assert.equal(findAbv(text), null);
    });
  }

  test('spans the number and its markers', () => {
    const text = 'Old Mill alc. 5.5% by vol. 330 ml';
    const { start, end } = findAbv(text);
    assert.equal(text.slice(start, end), 'alc. 5.5% by vol.');
  });

  test('returns null or a valid range and ABV for any text', () => {
    const fragment = fc.oneof(
      fc.constantFrom('%', '°', 'vol', 'alc', 'proof', '.', ',', ' ', 'O', 'l'),
      fc.nat(999).map(String),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const property = fc.property(fc.array(fragment), (fragments) => {
      const text = fragments.join('');
      const match = findAbv(text);
      if (match === null) return;
      assert.ok(match.abv >= 0 && match.abv < 100);
      assert.ok(match.start >= 0 && match.start < match.end && match.end <= text.length);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
