// Telling drinks from everything else, and choosing their collection.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');

const { parseMenuText } = require('../../lib/menu');
const { mapNamesTo } = require('../support/menuPages');

const parseCollections = (...lines) => mapNamesTo('collection', parseMenuText(lines.join('\n')));

describe('headings give an unknown name its collection', () => {
  const HEADINGS_BY_COLLECTION = {
    Wine: [
      'Wines by the Glass',
      'Vins rouges',
      'Vinos Tintos / Red Wines',
      'Offene Weißweine',
      'Bollicine',
      'Red',
    ],
    Beer: [
      'On Tap',
      'Draught',
      'Flaschenbiere',
      'Birre alla spina',
      'Cervejas',
      'Bieren van de tap',
    ],
    Cocktails: ['SIGNATURECOCKTAILS', 'C O C K T A I L S', 'Cocktaiis', 'Cócteles de autor'],
    Whisky: ['Single Malts', 'Islay:'],
    Spirits: ['Spiritueux', 'Licores'],
    Coffee: ['Caffetteria', 'Kawa'],
    Tea: ['Thés et infusions'],
    Other: ['Soft Drinks'],
  };
  for (const [collection, headings] of Object.entries(HEADINGS_BY_COLLECTION)) {
    for (const heading of headings) {
      test(`"${heading}" implies ${collection}`, () => {
        assert.deepEqual(parseCollections(heading, 'Quiet Harbour 7.50'), {
          'Quiet Harbour': collection,
        });
      });
    }
  }
});

describe('collections', () => {
  test('a subheading keeps the collection of its heading', () => {
    assert.deepEqual(parseCollections('Beer', 'Seasonal:', 'Dog Days 6'), { 'Dog Days': 'Beer' });
  });

  test('a whisky under Spirits is Whisky', () => {
    assert.deepEqual(parseCollections('Spirits', 'Tanqueray 6', 'Talisker 9'), {
      Tanqueray: 'Spirits',
      Talisker: 'Whisky',
    });
  });

  test('a cocktail that is named after its ingredient is a cocktail', () => {
    assert.deepEqual(parseCollections('Cocktails', 'Bourbon Street 12'), {
      'Bourbon Street': 'Cocktails',
    });
  });

  test('without a heading, an unknown name takes the collection of its neighbours', () => {
    assert.equal(
      parseCollections('Merlot 7', 'Quiet Harbour 8', 'Malbec 9')['Quiet Harbour'],
      'Wine',
    );
  });
});

describe('drinks that are worded like a heading', () => {
  for (const name of [
    'Irish Breakfast',
    'Breakfast Tea',
    'Green Tea',
    'Coffee Liqueur',
    'House Red',
  ]) {
    test(name, () => {
      assert.ok(name in parseCollections('Drinks', 'Sencha', name, 'Espresso'));
    });
  }
});

describe('lines that are dropped from a drinks section', () => {
  const LINES = [
    'Beer Can Chicken 16',
    'Mussels in White Wine 14',
    'Penne alla Vodka 13',
    'Käsekuchen 4',
    'Afternoon Tea 22',
    'Extra shot 0.50',
    'Oat milk +0.40',
    'Please tell us about any allergies',
    'www.example.com',
  ];
  for (const line of LINES) {
    test(line, () => {
      assert.deepEqual(parseCollections('Drinks', 'Latte 4', 'Pilsner 6', line), {
        Latte: 'Coffee',
        Pilsner: 'Beer',
      });
    });
  }
});

describe('sections that are dropped', () => {
  for (const heading of ['Snacks', 'Vorspeisen', 'Postres', 'Toppings']) {
    test(heading, () => {
      assert.deepEqual(parseCollections('Beer', 'Pilsner 6', heading, 'The Big One 9'), {
        Pilsner: 'Beer',
      });
    });
  }
});

describe('texts that are refused', () => {
  const TEXTS_BY_KIND = {
    'a food menu':
      'Starters\nGarlic bread 5\nMains\nBeer battered fish 15\nBourbon ribs 19\nDesserts\nRum cake 6',
    'dishes that are named after drinks':
      'Beer Can Chicken 16\nCoq au vin 18\nChampagne risotto 17',
    'unknown dishes that are cooked in a drink': 'Brasato al Barolo 19\nPeras al vino 6',
    'weights in ounces': 'New York Strip 12oz 32\nThe Tomahawk 32oz 90',
    'ice cream flavours without a heading':
      'Vanilla 3\nSalted Caramel 3\nCoffee 3\nRum Raisin 3\nMatcha 4\nPistachio 4',
    'steaks without a heading':
      'Ribeye 38\nBourbon Flat Iron 28\nSirloin 32\nSurf & Turf 59\nT-Bone 44',
    'desserts without a heading': 'Tiramisu 8\nEspresso Mousse 7\nSherry Trifle 7',
    'a priced list of other things': 'Haircut 25\nBeard trim 12\nShave 18',
    'prose with ambiguous words': 'We went to the port and had a long walk.\nIt was bitter cold.',
    'a heading alone': 'Cocktails',
    'empty text': '',
  };
  for (const [kind, text] of Object.entries(TEXTS_BY_KIND)) {
    test(kind, () => {
      assert.deepEqual(parseMenuText(text), []);
    });
  }
});

test('a known drink has a higher confidence than an unknown name beside it', () => {
  const confidences = mapNamesTo(
    'confidence',
    parseMenuText('Cocktails\nNegroni 9\nQuiet Harbour 9'),
  );
  assert.ok(confidences.Negroni > confidences['Quiet Harbour']);
});

test('a few drinks among dishes without a heading are found', () => {
  const dishes = ['Ribeye 38', 'Sirloin 32', 'Burger 14', 'Fries 5', 'Brownie 6'];
  assert.deepEqual(parseCollections(...dishes, 'Espresso 3', 'Cappuccino 4'), {
    Espresso: 'Coffee',
    Cappuccino: 'Coffee',
  });
});

test('flavours under a heading of drinks are drinks', () => {
  assert.deepEqual(parseCollections('Milkshakes', 'Vanilla 5', 'Banana 5', 'Strawberry 5'), {
    Vanilla: 'Other',
    Banana: 'Other',
    Strawberry: 'Other',
  });
});

test('a cocktail with a recipe may be named after a dish', () => {
  assert.deepEqual(parseCollections('Cocktails', 'Duck Soup 14', 'bourbon, apricot, lemon'), {
    'Duck Soup': 'Cocktails',
  });
});

test('the only line in capitals is a heading, although it names a drink', () => {
  const collections = parseCollections(
    'ESPRESSO',
    'Cortado',
    '£3',
    'Flat White',
    '£4',
    'Mocha',
    '£4',
  );
  assert.deepEqual(Object.keys(collections), ['Cortado', 'Flat White', 'Mocha']);
});
