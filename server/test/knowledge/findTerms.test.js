// Term matching: the longest match, misreadings, lost spaces and everyday words.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const fc = require('fast-check');

const { findTerms } = require('../../lib/knowledge');
const { TERM_ENTRIES } = require('../../lib/knowledge/terms');

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const entryArbitrary = fc.constantFrom(...TERM_ENTRIES);

const findNames = (text) => findTerms(text).map((term) => term.name);

test('a term carries its meaning and its offsets', () => {
  assert.deepEqual(findTerms('2021 Chablis'), [
    {
      kind: 'region',
      name: 'Chablis',
      collection: 'Wine',
      style: 'Chardonnay',
      origin: 'Chablis, France',
      start: 5,
      end: 12,
      isExact: true,
      isAmbiguous: false,
    },
  ]);
});

for (const [description, text, expectedNames] of [
  ['prefers the longest term', 'Espresso Martini', ['Espresso Martini']],
  ['reads a cask as a descriptor', 'Sherry Cask', ['Sherry Cask']],
  ['does not join the items of a list', 'espresso, martini', ['Espresso', 'Martini']],
  ['ignores case and accents', 'COTES DU RHONE', ['Côtes du Rhône']],
  ['knows aliases in other languages', 'Heiße Schokolade', ['Hot Chocolate']],
  ['accepts a plural', 'Stouts', ['Stout']],
  ['accepts the plural of an initialism', 'IPAs', ['IPA']],
  ['accepts an initialism with full stops', 'I.P.A.', ['IPA']],
  ['accepts an ampersand for "and"', 'Gin & Tonic', ['Gin and Tonic']],
  ['accepts "St" for "Saint"', 'St. Emilion', ['Saint-Émilion']],
  ['corrects a digit read for a letter', 'Mer1ot', ['Merlot']],
  ['corrects a lookalike letter', 'Lagavulln', ['Lagavulin']],
  ['corrects a missing letter', 'Guiness', ['Guinness']],
  ['joins a word split by a stray space', 'Chardon nay', ['Chardonnay']],
  ['splits words at a change of case', 'HouseMerlot175ml', ['Merlot']],
  ['finds terms in capitals without spaces', 'CLOUDYBAYPINOTNOIR', ['Cloudy Bay', 'Pinot Noir']],
  ['finds a short style joined to a word', 'MAPLELATTE', ['Latte']],
  ['finds no short term inside a word', 'original important ginger wholesale', []],
  ['finds no short term across words', 'il y a le temps', []],
  ['does not correct food into a drink', 'Margherita, ginger beef, green pea, porterhouse', []],
  ['does not correct an everyday word', 'heritage province express reservation', []],
  ['treats names of object properties as text', 'constructor __proto__ toString', []],
]) {
  test(`findTerms ${description}`, () => {
    assert.deepEqual(findNames(text), expectedNames);
  });
}

test('a corrected term is not exact', () => {
  assert.equal(findTerms('Mer1ot')[0].isExact, false);
});

test('a term that is also an everyday word is ambiguous', () => {
  assert.equal(findTerms('port')[0].isAmbiguous, true);
});

test('every name is found in capitals between a list number and a price', () => {
  const property = fc.property(entryArbitrary, ({ name }) => {
    assert.deepEqual(findNames(`4. ${name.toUpperCase()} 8.90`), [name]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('terms are in order, within the text and never overlap', () => {
  const fragment = fc.oneof(
    entryArbitrary.map((entry) => entry.name),
    fc.string({ unit: 'grapheme' }),
  );
  const property = fc.property(fc.array(fragment), (fragments) => {
    const text = fragments.join('');
    let previousEnd = 0;
    for (const { start, end } of findTerms(text)) {
      assert.ok(previousEnd <= start && start < end && end <= text.length);
      previousEnd = end;
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
