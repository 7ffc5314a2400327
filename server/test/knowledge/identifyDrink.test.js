// Inferring a drink's fields and attributes from its text.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const { describeDrink, identifyDrink } = require('../../lib/knowledge');

test('a distillery gives all four fields', () => {
  assert.deepEqual(identifyDrink({ name: 'Lagavulin 16' }), {
    collection: 'Whisky',
    style: 'Single Malt Scotch',
    producer: 'Lagavulin',
    origin: 'Islay, Scotland',
  });
});

test('an unknown name gives no field', () => {
  assert.deepEqual(identifyDrink({ name: 'Coal Harbour' }), {
    collection: null,
    style: null,
    producer: null,
    origin: null,
  });
});

test('a stated producer beats a brand in the name', () => {
  assert.equal(
    describeDrink({ name: 'Mikkeller Collab', producer: 'Quayside' }).producer,
    'Quayside',
  );
});

const CASES_BY_FIELD = {
  collection: [
    ['follows the last noun', { name: 'Espresso Porter' }, 'Beer'],
    ['follows the heading', { name: 'Americano', heading: 'Cocktails' }, 'Cocktails'],
    ['follows the name over the heading', { name: 'Jameson', heading: 'Spirits' }, 'Whisky'],
    ['follows a recipe', { name: 'Nightjar', description: 'gin, lemon, honey' }, 'Cocktails'],
    ['ignores tasting notes', { name: 'Oban', description: 'whisky, orange, honey' }, 'Whisky'],
    ['follows a mixer', { name: 'Vodka Red Bull' }, 'Cocktails'],
    ['is Tea for a tea latte', { name: 'Matcha Vanilla Latte' }, 'Tea'],
    ['is kept when built in', { name: 'Manhattan', collection: 'Beer' }, 'Beer'],
    ['is inferred when custom', { name: 'Barolo', collection: 'Holiday' }, 'Wine'],
  ],
  style: [
    ['is implied by an appellation', { name: 'Chablis' }, 'Chardonnay'],
    ['is narrowed by an appellation', { name: 'Rioja Tinto' }, 'Tempranillo'],
    ['follows the colour over the appellation', { name: 'Rioja Blanco' }, 'White Wine'],
    ['is the grape of an appellation in that colour', { name: 'Bourgogne Blanc' }, 'Chardonnay'],
    ['is unknown for such an appellation without a colour', { name: 'Bourgogne' }, null],
    ['is cider for a cider under Beer', { name: 'Strongbow', collection: 'Beer' }, 'Cider'],
    ['is rosé whatever the grape', { name: 'Pinot Noir Rosé' }, 'Rosé'],
    [
      'is narrowed by the description',
      { name: 'Coal Stout', description: 'Dry stout' },
      'Dry Stout',
    ],
    ['follows a short name', { name: 'Green', collection: 'Tea' }, 'Green Tea'],
    [
      'ignores tasting notes',
      { name: 'Sancerre', description: 'red apple, rose' },
      'Sauvignon Blanc',
    ],
    ['follows the heading', { name: 'Harbour', heading: 'Gin' }, 'Gin'],
    ['ignores a mixed heading', { name: 'Harbour', heading: 'Gin & Vodka' }, null],
    ['is kept when unknown', { name: 'Harbour', style: 'Sahti' }, 'Sahti'],
  ],
  producer: [
    ['may be an everyday word alone', { name: 'Tiger Beer' }, 'Tiger'],
    ['is no everyday word in a longer name', { name: 'Tiger Blood IPA' }, null],
    ['is of the same collection', { name: 'Jim Beam Barrel Stout' }, null],
  ],
  origin: [
    ['is the narrowest place', { name: 'Bordeaux Pauillac, France' }, 'Pauillac, France'],
    ['follows an adjective', { name: 'French Merlot' }, 'France'],
    ['ignores the adjective of a beer style', { name: 'English Porter' }, null],
    ['is absent for a cocktail', { name: 'Jamaica Sour', collection: 'Cocktails' }, null],
  ],
};

for (const [field, cases] of Object.entries(CASES_BY_FIELD)) {
  for (const [description, drink, expected] of cases) {
    test(`the ${field} ${description}`, () => {
      assert.equal(identifyDrink(drink)[field], expected);
    });
  }
}

for (const [name, expectedAge] of [
  ['Oban 14', 14],
  ['Havana Club 7 Años', 7],
  ['Glenlivet 1998 21yo', 21],
  ['Lot 40', null],
  ['Aberlour Batch 38', null],
  ['Jameson 40%', null],
  ['Jameson 25 ml', null],
  ['Rochefort 10', null],
]) {
  test(`the age of "${name}" is ${expectedAge}`, () => {
    assert.equal(describeDrink({ name }).age, expectedAge);
  });
}

for (const [name, expectedSmoky] of [
  ['Islay Single Malt', true],
  ['Bunnahabhain Islay Single Malt', false],
  ['BenRiach Peated', true],
  ['Caol Ila Unpeated', false],
]) {
  test(`"${name}" is ${expectedSmoky ? 'smoky' : 'not smoky'}`, () => {
    assert.equal(describeDrink({ name }).traits.includes('smoky'), expectedSmoky);
  });
}
