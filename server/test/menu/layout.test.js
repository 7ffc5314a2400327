// Reading a menu from the positions of its boxes.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const { parseMenuPage } = require('../../lib/menu');
const { buildPage, createRotation, parseField } = require('../support/menuPages');

const TWO_COLUMNS = `
  BEERS                          WINES
  Night Ferry          5.50      Stone Ridge           7.00
  Static Bloom         6.00      Iron Gate             8.00
  Slow Sunday          6.50      Long Paddock          9.00`;
const TWO_COLUMN_PRICES = {
  'Night Ferry': 5.5,
  'Static Bloom': 6,
  'Slow Sunday': 6.5,
  'Stone Ridge': 7,
  'Iron Gate': 8,
  'Long Paddock': 9,
};

test('a price belongs to the name on its left, although the next column is nearer', () => {
  assert.deepEqual(parseField('price', TWO_COLUMNS), TWO_COLUMN_PRICES);
});

test('each column has its own heading', () => {
  const collections = parseField('collection', TWO_COLUMNS);
  assert.deepEqual([collections['Slow Sunday'], collections['Long Paddock']], ['Beer', 'Wine']);
});

test('a tilted photo keeps prices on their rows', () => {
  assert.deepEqual(parseField('price', TWO_COLUMNS, createRotation(9)), TWO_COLUMN_PRICES);
});

test('a photo taken from the side keeps prices on their rows', () => {
  const applyPerspective = ([x, y]) => [x, y * (1 + x / 1200)];
  assert.deepEqual(parseField('price', TWO_COLUMNS, applyPerspective), TWO_COLUMN_PRICES);
});

test('a centred heading applies to the short names on both sides below it', () => {
  const drawing = `
                    BEERS
    Night Ferry                 Static Bloom

                    WINES
    Stone Ridge                 Iron Gate`;
  assert.deepEqual(parseField('collection', drawing), {
    'Night Ferry': 'Beer',
    'Static Bloom': 'Beer',
    'Stone Ridge': 'Wine',
    'Iron Gate': 'Wine',
  });
});

test('a heading in the margin applies to the names beside it', () => {
  const drawing = `
    BEERS       Night Ferry      5.50
                Slow Sunday      6.00

    WINES       Stone Ridge      7.00
                Iron Gate        8.00`;
  const collections = parseField('collection', drawing);
  assert.deepEqual([collections['Night Ferry'], collections['Stone Ridge']], ['Beer', 'Wine']);
});

test('prices may be on the left in every column', () => {
  const drawing = `
    3.00   Espresso        6.00   Pilsner
    3.50   Cortado         6.50   Saison
    4.00   Cappuccino      7.00   Pale Ale`;
  assert.deepEqual(parseField('price', drawing), {
    Espresso: 3,
    Cortado: 3.5,
    Cappuccino: 4,
    Pilsner: 6,
    Saison: 6.5,
    'Pale Ale': 7,
  });
});

test('bin numbers on the left are not prices', () => {
  const drawing = `
    101   Merlot         28
    102   Malbec         32
    103   Chianti        36`;
  assert.deepEqual(parseField('price', drawing), { Merlot: 28, Malbec: 32, Chianti: 36 });
});

test('a size grid gives the first price of each row', () => {
  const drawing = `
    COFFEE         Small    Large
    Latte          3.20     3.80
    Cold Brew               4.50`;
  assert.deepEqual(parseField('price', drawing), { Latte: 3.2, 'Cold Brew': 4.5 });
});

test('the columns of a table describe one drink per row', () => {
  const drawing = `
    Night Ferry       Foxhole         Oatmeal Stout      5.6%
    Static Bloom      Seawall         Hazy IPA           7.0%
    Slow Sunday       Northgate       Helles             4.9%`;
  assert.deepEqual(parseField('producer', drawing), {
    'Night Ferry': 'Foxhole',
    'Static Bloom': 'Seawall',
    'Slow Sunday': 'Northgate',
  });
});

test('a grid of names with prices below them is not a table', () => {
  const drawing = `
    Honey Latte      Cortado
    4.50             3.50
    Maple Mocha      Espresso
    5.00             3.00
    Rose Latte       Americano
    5.50             4.00`;
  assert.equal(parseField('price', drawing).Espresso, 3);
});

test('two lists whose descriptions line up with the other list’s names are not a table', () => {
  const drawing = `
    NIGHT FERRY
    Oatmeal stout 5.6%      PAPER LANTERN
    STATIC BLOOM            Hazy IPA 6.4%
    Double IPA 8.0%         FIELD NOTES
    SLOW SUNDAY             Saison 6.1%
    Helles 4.9%             OLD SIGNAL
    HARBOUR LIGHT           Porter 5.2%
    Pilsner 4.8%`;
  assert.equal(parseMenuPage(buildPage(drawing)).length, 7);
});

test('two lists without prices are not a table', () => {
  const drawing = `
    Espresso        Pilsner
    Cortado         Saison
    Cappuccino      Pale Ale`;
  assert.equal(parseMenuPage(buildPage(drawing)).length, 6);
});

test('a name that wraps onto a second line is one drink', () => {
  const drawing = `
    Finca Alta Malbec               8.00
    Hollow Creek Estate Cabernet
    Sauvignon                       9.00
    Stone Ridge Merlot              7.00`;
  assert.deepEqual(parseField('price', drawing), {
    'Finca Alta Malbec': 8,
    'Hollow Creek Estate Cabernet Sauvignon': 9,
    'Stone Ridge Merlot': 7,
  });
});

test('a name that wraps over three lines is one drink', () => {
  const drawing = `
    Stone Ridge Merlot      7.00
    Hollow Creek Old        9.00
    Vine Cabernet
    Sauvignon Reserve
    Finca Alta Malbec       8.00`;
  assert.deepEqual(parseField('price', drawing), {
    'Stone Ridge Merlot': 7,
    'Hollow Creek Old Vine Cabernet Sauvignon Reserve': 9,
    'Finca Alta Malbec': 8,
  });
});

test('a section without prices is a list of drinks, on a menu that has prices', () => {
  const drawing = `
    COFFEE
    Cortado        3.50
    Mocha          4.00
    Latte          4.00

    TEA
    Silver Cloud
    Mountain Mist
    Wild Orchard
    Winter Garden`;
  assert.equal(parseMenuPage(buildPage(drawing)).length, 7);
});

test('a title above the price column does not take its prices', () => {
  const drawing = `
                 Seawall

    Cortado        3.50
    Mocha          4.00`;
  const enlargeFirstLine = ([x, y]) => [x, y < 40 ? y - 60 : y];
  assert.deepEqual(parseField('price', drawing, enlargeFirstLine), { Cortado: 3.5, Mocha: 4 });
});

test('a bilingual menu lists each drink once', () => {
  const drawing = `
    拿铁            28
    Latte
    摩卡            32
    Mocha`;
  assert.deepEqual(parseField('price', drawing), { Latte: 28, Mocha: 32 });
});
