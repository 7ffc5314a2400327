// Recovering from the reader's mistakes: joined boxes, lost separators and misread symbols.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const { parseField } = require('../support/menuPages');

test('a box that spans two columns is split', () => {
  const drawing = `
    Merlot 5.50 Chablis 7.50
    Malbec 6.50 Riesling 8.50`;
  assert.deepEqual(parseField('price', drawing), {
    Merlot: 5.5,
    Malbec: 6.5,
    Chablis: 7.5,
    Riesling: 8.5,
  });
});

test('a currency sign that was read as a letter still marks a price', () => {
  const drawing = `
    Negroni S12
    Mojito E9.50`;
  assert.deepEqual(parseField('price', drawing), { Negroni: 12, Mojito: 9.5 });
});

test('a litre sign that was read as a digit is not part of the price', () => {
  assert.deepEqual(parseField('price', 'Schwarzbier 0,514,80'), { Schwarzbier: 4.8 });
});

test('a box that spans two columns is split after a bare price at the gutter', () => {
  const drawing = `
    BEERS
    Night Ferry 5  Static Bloom 8
    Slow Sunday 6  Paper Lantern 9
    Field Signal 7 Iron Gate 4`;
  const prices = parseField('price', drawing);
  assert.deepEqual([prices['Field Signal'], prices['Iron Gate']], [7, 4]);
});

test('a price that was joined to the next column stays with its own name', () => {
  const drawing = `
    Merlot      5.50  Chablis      7.50
    Malbec      6.50  Riesling     8.50
    Barolo      12.50 Soave        4.50`;
  const { Barolo, Soave } = parseField('price', drawing);
  assert.deepEqual({ Barolo, Soave }, { Barolo: 12.5, Soave: 4.5 });
});

test('a box with two known drinks is split at the price between them', () => {
  assert.deepEqual(parseField('price', 'Negroni 9 Daiquiri 11'), { Negroni: 9, Daiquiri: 11 });
});

test('a box is not split after an age', () => {
  assert.deepEqual(parseField('price', 'Macallan 12 Sherry Oak $15'), {
    'Macallan 12 Sherry Oak': 15,
  });
});

test('a Cyrillic millilitre sign that was read as Latin letters is a volume', () => {
  const drawing = `
    Jameson        40mn 280
    Talisker       40mm 450`;
  assert.deepEqual(parseField('description', drawing), { Jameson: null, Talisker: null });
});

test('a sentence after a known drink is its description, although the dash is lost', () => {
  assert.deepEqual(parseField('description', 'Negroni Our bitter house favourite 9.00'), {
    Negroni: 'Our bitter house favourite',
  });
});

test('a dash that lost its first space still ends the name', () => {
  assert.deepEqual(parseField('price', 'Gimlet- Gin + lime 9.00'), { Gimlet: 9 });
});

test('two known drinks in adjacent boxes are not one name', () => {
  assert.deepEqual(parseField('collection', 'Negroni  Daiquiri'), {
    Negroni: 'Cocktails',
    Daiquiri: 'Cocktails',
  });
});

test('a known brand with two letters is not a misread ornament', () => {
  const drawing = `
    SOFT DRINKS
    Sprite      3.00
    J2O         3.50`;
  assert.deepEqual(parseField('price', drawing), { Sprite: 3, J2O: 3.5 });
});
