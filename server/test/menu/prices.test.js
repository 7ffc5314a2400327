// Telling prices from the other numbers on a menu.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');

const { parseMenuText } = require('../../lib/menu');
const { mapNamesTo } = require('../support/menuPages');

const parsePrices = (...lines) => mapNamesTo('price', parseMenuText(lines.join('\n')));

describe('price notations', () => {
  const PRICES_BY_NOTATION = {
    9: 9,
    9.5: 9.5,
    '9.50': 9.5,
    '9,50': 9.5,
    '$9.50': 9.5,
    '£ 9.50': 9.5,
    '9,50 €': 9.5,
    '9€50': 9.5,
    '9,-': 9,
    'CHF 9.50': 9.5,
    '95 kr': 95,
    '95,- Kč': 95,
    'R$ 19,90': 19.9,
    '$1,250': 1250,
    '1.250,00 €': 1250,
    '1 990 Ft': 1990,
    '45k': 45000,
    '９００円': 900,
    '12,000원': 12000,
    '١٥': 15,
    '- 9': 9,
    '........ 9': 9,
    '| 9': 9,
    '\t9': 9,
    '9 / 34': 9,
    'glass $9 bottle $34': 9,
    'M 4.50 L 5.25': 4.5,
    '0,2 l 4,20': 4.2,
    '0,33 3,50': 3.5,
    '¼ l 3,90': 3.9,
    '1/3 3,00€': 3,
    'cl 33 € 4,00': 4,
    'Euro 3,00': 3,
    '80p': 0.8,
    '১৫': 15,
    'gl 9 / btl 34': 9,
    '9 glass / 34 bottle': 9,
    '9g / 34b': 9,
    'small 3 medium 4 large 5': 3,
    'Glass: $9 Bottle: $34': 9,
    'Botella 34€': 34,
    'Hot/Iced $5': 5,
    '<0.5% 6': 6,
    MP: null,
    '175ml £6.50 250ml £8': 6.5,
  };
  for (const [notation, expected] of Object.entries(PRICES_BY_NOTATION)) {
    test(`"${notation}" is ${expected}`, () => {
      assert.deepEqual(parsePrices(`Negroni ${notation}`), { Negroni: expected });
    });
  }
});

describe('numbers in names', () => {
  test('ages are not prices', () => {
    assert.deepEqual(parsePrices('Lagavulin 16', 'Talisker 10'), {
      'Lagavulin 16': null,
      'Talisker 10': null,
    });
  });

  test('the age of an unknown whisky is not a price', () => {
    assert.deepEqual(parsePrices('Whisky', 'Glen Corrie 12', 'Ben Arrow 18'), {
      'Glen Corrie 12': null,
      'Ben Arrow 18': null,
    });
  });

  test('the number after an age is the price', () => {
    assert.deepEqual(parsePrices('Lagavulin 16 18', 'Jameson 7'), {
      'Lagavulin 16': 18,
      Jameson: 7,
    });
  });

  for (const name of [
    'Barolo 2016',
    'French 75',
    'Corpse Reviver No. 2',
    'Penfolds Bin 389',
    'Heineken 0.0',
  ]) {
    test(`"${name}" has no price`, () => {
      assert.deepEqual(parsePrices(name), { [name]: null });
    });
  }

  test('the numbers of a numbered list are removed', () => {
    assert.deepEqual(parsePrices('201 Merlot 7', '202 Malbec 8', '203 Rioja 9'), {
      Merlot: 7,
      Malbec: 8,
      Rioja: 9,
    });
  });

  test('numbers that start a few names in no order are kept', () => {
    const names = ['900 Agaves Blanco', '40 Leguas Reposado', '77 Soles Añejo', 'Patrón Silver'];
    const prices = parsePrices('Tequila', ...names.map((name) => `${name} $12`));
    assert.deepEqual(Object.keys(prices), names);
  });

  test('a brand that is a year is a name', () => {
    assert.deepEqual(parsePrices('Bières', '1664 4,20 €'), { 1664: 4.2 });
  });

  test('two numbers joined by "&" are a name', () => {
    assert.deepEqual(parsePrices('Cocktails', 'Negroni 9', '7 & 7 8'), { Negroni: 9, '7 & 7': 8 });
  });

  test('a number that starts a single name is kept', () => {
    assert.deepEqual(parsePrices('7 Hills Merlot 7', 'Malbec 8'), {
      '7 Hills Merlot': 7,
      Malbec: 8,
    });
  });
});

describe('prices away from the name', () => {
  test('on the next line', () => {
    assert.deepEqual(parsePrices('Macallan 12', '$15', 'Oban 14', '$17'), {
      'Macallan 12': 15,
      'Oban 14': 17,
    });
  });

  test('on the line before', () => {
    assert.deepEqual(parsePrices('Cocktails', '$12', 'Negroni', '$11', 'Mojito'), {
      Negroni: 12,
      Mojito: 11,
    });
  });

  test('at the end of the description', () => {
    assert.deepEqual(
      parsePrices('Negroni', 'gin, campari, vermouth 12', 'Mojito', 'rum, mint, lime 11'),
      { Negroni: 12, Mojito: 11 },
    );
  });

  test('on one line per size', () => {
    assert.deepEqual(parsePrices('Latte', 'Small 3.00', 'Large 3.80'), { Latte: 3 });
  });

  test('in a subheading, marked "each"', () => {
    assert.deepEqual(parsePrices('Cocktails', 'Classics – £11 each', 'Negroni', 'Daiquiri'), {
      Negroni: 11,
      Daiquiri: 11,
    });
  });

  test('on lines that count the servings', () => {
    assert.deepEqual(parsePrices('Sangria', 'Jug for two £14', 'Per glass £5'), { Sangria: 14 });
  });

  test('in the heading', () => {
    assert.deepEqual(parsePrices('Cocktails £9', 'Negroni', 'Velvet Hour'), {
      Negroni: 9,
      'Velvet Hour': 9,
    });
  });
});

test('a wine takes the price of its glass, not of its bottle', () => {
  assert.deepEqual(parsePrices('Malbec 10 | 38'), { Malbec: 10 });
});

test('the first price of a series needs no separator before it', () => {
  assert.deepEqual(parsePrices('Talisker 10 9 | 17', 'Oban 14 13 | 25'), {
    'Talisker 10': 9,
    'Oban 14': 13,
  });
});

test('ages before a separated price stay in the name', () => {
  assert.deepEqual(parsePrices('Talisker 10 | 17', 'Oban 14 | 25'), {
    'Talisker 10': 17,
    'Oban 14': 25,
  });
});
