// The conventions of restaurant wine lists: bins, vintages, and producers on a line of their own.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');

const { parseMenuText } = require('../../lib/menu');
const { mapNamesTo } = require('../support/menuPages');

const parseWineList = (field, lines) =>
  mapNamesTo(field, parseMenuText(['Wines', ...lines].join('\n')));

describe('bin numbers are removed', () => {
  const FORMATTERS_BY_NOTATION = {
    'before a space': (bin) => `${bin} `,
    'in a cell': (bin) => `${bin}\t`,
    'after "Bin"': (bin) => `Bin ${bin} `,
    'in brackets': (bin) => `[${bin}] `,
  };
  for (const [notation, formatBin] of Object.entries(FORMATTERS_BY_NOTATION)) {
    test(notation, () => {
      const lines = [
        `${formatBin(104)}Stone Ridge Merlot\t38`,
        `${formatBin(117)}Finca Alta Malbec\t42`,
        `${formatBin(230)}Iron Gate Shiraz\t55`,
      ];
      assert.deepEqual(parseWineList('price', lines), {
        'Stone Ridge Merlot': 38,
        'Finca Alta Malbec': 42,
        'Iron Gate Shiraz': 55,
      });
    });
  }
});

test('the header of the bin column is no wine', () => {
  assert.deepEqual(parseWineList('price', ['Bin Glass Bottle', 'Merlot $9 $34']), { Merlot: 9 });
});

describe('vintages', () => {
  test('consecutive vintages are not item numbers', () => {
    const names = ['2019 Stone Ridge Merlot', '2020 Finca Alta Malbec', '2021 Iron Gate Shiraz'];
    assert.deepEqual(Object.keys(parseWineList('price', names)), names);
  });

  test('a vintage in the first cell joins the name', () => {
    assert.deepEqual(parseWineList('price', ['2019\tStone Ridge Merlot\t38']), {
      '2019 Stone Ridge Merlot': 38,
    });
  });

  test('a German vintage starts a name that ends before its sweetness', () => {
    assert.deepEqual(parseWineList('price', ['2022er Silvaner, trocken 0,2 l 6,50 €']), {
      '2022er Silvaner': 6.5,
    });
  });
});

describe('a producer on a line of its own is no wine', () => {
  test('after the price', () => {
    const lines = [
      'Silvaner 6,50',
      'Weingut Falkenhof',
      'Riesling 7,50',
      'Dornfelder 5,90',
      'Kerner 5,50',
    ];
    assert.equal(parseWineList('producer', lines).Silvaner, 'Weingut Falkenhof');
  });

  test('between a vintage and the price', () => {
    const lines = ['Alte Reben 2021', 'Falkenhof', '31 €', 'Hohe Lage 2020', 'Anna Brandt', '35 €'];
    assert.deepEqual(parseWineList('price', lines), {
      'Alte Reben 2021': 31,
      'Hohe Lage 2020': 35,
    });
  });

  test('with its region, before the price', () => {
    const lines = [
      ['Sancerre', 'Luc Verrier | Loire, France', '$19'],
      ['Albariño', 'Mar Alta | Galicia, Spain', '$14'],
      ['Nebbiolo', 'Fratelli Conti | Piedmont, Italy', '$17'],
      ['Malbec', 'Finca Alta | Mendoza, Argentina', '$12'],
    ].flat();
    assert.deepEqual(parseWineList('price', lines), {
      Sancerre: 19,
      Albariño: 14,
      Nebbiolo: 17,
      Malbec: 12,
    });
  });
});

describe('a subheading is no wine', () => {
  for (const heading of ['TOSCANA', 'Red', 'Champagne & Sparkling']) {
    test(heading, () => {
      const lines = [
        heading,
        'Stone Ridge 2020',
        'Foxhole',
        '€ 38',
        'Iron Gate 2018',
        'Seawall',
        '€ 45',
      ];
      assert.deepEqual(parseWineList('price', lines), {
        'Stone Ridge 2020': 38,
        'Iron Gate 2018': 45,
      });
    });
  }
});

test('an unknown designation of origin is no wine', () => {
  const lines = ['D.O. Valle Alto', 'Piedra Roble 18 €', 'Puerta Crianza 22 €'];
  assert.deepEqual(parseWineList('price', lines), { 'Piedra Roble': 18, 'Puerta Crianza': 22 });
});
