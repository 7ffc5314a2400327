// Reading names and fields from a menu in the forms that people paste it.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');

const { parseMenuText } = require('../../lib/menu');

const parseLines = (...lines) => parseMenuText(lines.join('\n'));
const parseNames = (...lines) => parseLines(...lines).map((item) => item.name);
const selectFields = ({ name, producer, style, abv }) => ({ name, producer, style, abv });

describe('formatting', () => {
  const TEXTS_BY_FORMAT = {
    'CRLF line ends': 'Cocktails\r\nNegroni 9\r\nVelvet Hour 11\r\n',
    bullets: 'Cocktails\n• Negroni\n• Velvet Hour',
    'item numbers': 'Cocktails\n1. Negroni\n2) Velvet Hour',
    Markdown: '## Cocktails\n\n- **Negroni** – _£9_\n- **Velvet Hour** – _£11_',
    emoji: '🍸 COCKTAILS\n🍊 Negroni\n🌙 Velvet Hour',
    'descriptions below':
      'Cocktails\nNegroni\nGin, Campari, vermouth\nVelvet Hour\nDark rum with blackberry and lemon',
    'descriptions after a dash':
      'Negroni - gin, Campari, vermouth\nVelvet Hour - rum, blackberry, lemon',
    'descriptions in parentheses': 'Negroni (gin, Campari) 9\nVelvet Hour (rum, lemon) 11',
    'dietary marks': 'Cocktails\nNegroni (VG, GF) 9\nVelvet Hour¹ 11',
    'allergen letters': 'Cocktails\nNegroni (O) 9\nVelvet Hour (C, G) 11',
    'additive numbers': 'Cocktails\nNegroni 1), 3) 9,00\nVelvet Hour 2,9 0,3 l 11,00',
    badges: 'Cocktails\nNegroni 9\nVelvet Hour NEW! 11',
    'navigation links': 'Cocktails\nNegroni\nVelvet Hour\nPrivate Events\nHours',
    'a date': 'Cocktails\nMarch 3, 2024\nNegroni\nVelvet Hour',
    'lost line breaks': 'Cocktails\nNegroni $9, Velvet Hour $11',
    'web page boilerplate':
      'Skip to content\nCocktails\nNegroni 9\nVelvet Hour 11\nFollow us\n© 2024 The Swan',
  };
  for (const [format, text] of Object.entries(TEXTS_BY_FORMAT)) {
    test(format, () => {
      assert.deepEqual(parseNames(text), ['Negroni', 'Velvet Hour']);
    });
  }
});

describe('names that stay whole', () => {
  const NAMES = [
    'Hop, Skip and a Jump',
    'Chablis, Domaine Laroche 2020',
    'Aberlour A’bunadh Batch 62',
    'Chocolate Cake Stout',
    'Gin & Tonic',
    'Fernet-Branca',
    'B-52',
    'After Hours',
    'Sunshine in a Glass',
    'Muga (Gran Reserva)',
    'Peroni 0.0%',
  ];
  for (const name of NAMES) {
    test(name, () => {
      assert.deepEqual(parseNames('Drinks', `${name} $8`), [name]);
    });
  }

  for (const name of ['Cask 29.10', 'Zlatá 12%', '942', 'Sorry - Not Sorry']) {
    test(`${name}, in a table`, () => {
      assert.deepEqual(parseNames(`${name} | Foxhole | Lager | 5%`), [name]);
    });
  }
});

describe('fields', () => {
  const EXPECTED_FIELDS = {
    name: 'Dog Days',
    producer: 'Foxhole',
    style: 'IPA - New England',
    abv: 5.2,
  };

  test('cells are name, producer, style and ABV, as printed', () => {
    const items = parseLines('Dog Days | Foxhole | IPA - New England | 5.2%');
    assert.deepEqual(items.map(selectFields), [EXPECTED_FIELDS]);
  });

  test('tabs separate cells', () => {
    const items = parseLines('Dog Days\tFoxhole\tIPA - New England\t5,2 %');
    assert.deepEqual(items.map(selectFields), [EXPECTED_FIELDS]);
  });

  test('slashes separate the fields of a line with an ABV', () => {
    const items = parseLines('Dog Days / Foxhole / Kölsch / 5.2% / £6');
    assert.deepEqual(items.map(selectFields), [{ ...EXPECTED_FIELDS, style: 'Kölsch' }]);
  });

  test('tap list software puts the style after the name', () => {
    const items = parseLines('1. Dog Days IPA - New England', '5.2% ABV • 30 IBU • Foxhole');
    assert.deepEqual(items.map(selectFields), [EXPECTED_FIELDS]);
  });

  test('a header row gives the order of the cells', () => {
    const items = parseLines(
      '| Brewery | Beer | Style | ABV |',
      '|---|---|---|---|',
      '| Foxhole | Dog Days | IPA - New England | 5.2% |',
    );
    assert.deepEqual(items.map(selectFields), [EXPECTED_FIELDS]);
  });

  test('a single detail that is a style is not the producer', () => {
    const items = parseLines('Dog Days | IPA - New England | 5.2%');
    assert.deepEqual(items.map(selectFields), [{ ...EXPECTED_FIELDS, producer: null }]);
  });

  test('a proper noun after a dash is the producer', () => {
    const [item] = parseLines('Beer', 'Dog Days - Foxhole');
    assert.equal(item.producer, 'Foxhole');
  });

  test('a menu that starts its lines with breweries has the names after the dash', () => {
    const names = parseNames(
      'Beer',
      'Sierra Nevada - Torpedo 7',
      'Seawall Brewing - King Tide 7',
      'Foxhole - Dog Days 6',
    );
    assert.deepEqual(names, ['Torpedo', 'King Tide', 'Dog Days']);
  });

  test('a brand that is followed by its owner keeps its name', () => {
    assert.deepEqual(
      parseNames('Guinness - Diageo', 'Corona - Grupo Modelo', 'Budweiser - InBev'),
      ['Guinness', 'Corona', 'Budweiser'],
    );
  });

  test('a brand that is followed by a slogan keeps its name', () => {
    const names = parseNames(
      'Heineken - Open Your World Lager 5',
      'Guinness - Good For You Stout 6',
      'Corona - Beach Lager 5',
    );
    assert.deepEqual(names, ['Heineken', 'Guinness', 'Corona']);
  });

  test('the places after a wine become its origin', () => {
    const [{ name, origin }] = parseLines('Finca Alta Malbec, Mendoza, Argentina 9');
    assert.deepEqual({ name, origin }, { name: 'Finca Alta Malbec', origin: 'Mendoza, Argentina' });
  });

  test('a heading that is a style gives its drinks that style', () => {
    const [item] = parseLines('Wine', 'Chardonnay', 'Stone Ridge 9', 'Iron Gate 11');
    assert.equal(item.style, 'Chardonnay');
  });

  test('the description is kept for the ranking', () => {
    const [item] = parseLines('Cocktails', 'Smoke Signal 12', 'mezcal, pineapple, lime');
    assert.equal(item.description, 'mezcal, pineapple, lime');
  });
});

describe('lists in running text', () => {
  test('brands after their heading are separate drinks', () => {
    assert.deepEqual(parseNames('Vodka: Absolut, Smirnoff, Stolichnaya'), [
      'Absolut',
      'Smirnoff',
      'Stolichnaya',
    ]);
  });

  test('brands under a cocktail are its ingredients', () => {
    assert.deepEqual(parseNames('Cocktails', 'Mudslide 9', 'Absolut, Kahlua, Baileys'), [
      'Mudslide',
    ]);
  });
});

describe('variants of a brand', () => {
  const EXPECTED_NAMES = ['Glenfiddich 12 Year', 'Glenfiddich 15 Year'];

  test('listed under the brand', () => {
    assert.deepEqual(parseNames('Glenfiddich', '12 Year $11', '15 Year $14'), EXPECTED_NAMES);
  });

  test('after a dash', () => {
    assert.deepEqual(
      parseNames('Glenfiddich - 12 Year $11', 'Glenfiddich - 15 Year $14'),
      EXPECTED_NAMES,
    );
  });
});

describe('other scripts', () => {
  const MENUS = [
    ['Пиво', 'Жигулёвское', '250 ₽', 'Beer'],
    ['Κρασιά', 'Μαλαγουζιά', '6 €', 'Wine'],
    ['ウイスキー', '山崎 12年', '1,800円', 'Whisky'],
    ['咖啡', '生椰拿铁', '28元', 'Coffee'],
    ['커피', '아메리카노', '4,500원', 'Coffee'],
    ['مشروبات', 'شاي بالنعناع', '١٠', 'Tea'],
  ];
  for (const [heading, name, price, collection] of MENUS) {
    test(`${name} under ${heading} is ${collection}`, () => {
      const items = parseLines(heading, `${name} ${price}`);
      assert.deepEqual(
        items.map((item) => [item.name, item.collection]),
        [[name, collection]],
      );
    });
  }
});

test('a drink that is listed in two sizes is one item', () => {
  assert.deepEqual(parseNames('Pilsner 0,3 l 3,50', 'Pilsner 0,5 l 4,80'), ['Pilsner']);
});
