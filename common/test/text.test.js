const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');

const { buildNameKey, foldText } = require('../text');

for (const [text, expected] of [
  ['Crème de Mûre', 'creme de mure'],
  ['Weißbier', 'weissbier'],
  ['NØGNE Ø', 'nogne o'],
  ['RAKI İzmir rakı', 'raki izmir raki'],
  ['Żywiec Białe', 'zywiec biale'],
  ['Cà phê sữa đá', 'ca phe sua da'],
  ['Bell’s', "bell's"],
]) {
  test(`foldText turns ${text} into ${expected}`, () => {
    assert.equal(foldText(text), expected);
  });
}

test('buildNameKey ignores spaces and punctuation', () => {
  assert.equal(buildNameKey(' St. Bernardus  Abt-12 '), buildNameKey('st bernardus abt12'));
});

test('buildNameKey keeps the marks that distinguish Japanese words', () => {
  assert.notEqual(buildNameKey('ビール'), buildNameKey('ピール'));
});

test('buildNameKey tells names without letters apart', () => {
  assert.notEqual(buildNameKey('🍺'), buildNameKey('🍷'));
});

test('buildNameKey is equal for composed and decomposed text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      assert.equal(buildNameKey(text.normalize('NFC')), buildNameKey(text.normalize('NFD')));
    }),
    { seed: 1 },
  );
});
