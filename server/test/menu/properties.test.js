// Properties of the menu parsers that hold for any input.
const assert = require('node:assert/strict');
const { test } = require('node:test');
const { COLLECTION_NAMES } = require('@aftersip/common/collections');
const { MAX_MENU_TEXT_LENGTH, MAX_NAME_LENGTH } = require('@aftersip/common/limits');
const fc = require('fast-check');

const { parseMenuPage, parseMenuText } = require('../../lib/menu');
const { mapNamesTo } = require('../support/menuPages');
const SAMPLE_SECTIONS = require('../support/menuSections.json');

const OPTIONS = { seed: 1, numRuns: 100 };
const TOKENS = [
  'Beer',
  'Food',
  'Brewery',
  'Style',
  'Negroni',
  'MERLOT',
  'gin',
  'with',
  'chicken',
  'glass',
  'btl',
  'Bin',
  'Draught',
  'France',
  '拿铁',
  '12',
  '6.50',
  '0,5',
  '2019',
  '5%',
  'ml',
  ...'$€|-–:,.()/•#*&',
  ' ',
  ' ',
  '  ',
  '\t',
  '\n',
  '\n',
];

const textArbitrary = fc.string({
  unit: fc.oneof(
    { arbitrary: fc.constantFrom(...TOKENS), weight: 9 },
    { arbitrary: fc.string({ unit: 'binary', maxLength: 2 }), weight: 1 },
  ),
  size: 'medium',
});
const boxArbitrary = fc
  .record({
    text: textArbitrary,
    x: fc.nat(600),
    y: fc.nat(300),
    width: fc.nat(300),
    height: fc.nat(60),
    rise: fc.integer({ min: -9, max: 9 }),
  })
  .map(({ text, x, y, width, height, rise }) => ({
    text: text.slice(0, height),
    confidence: 0.9,
    corners: [
      [x, y],
      [x + width, y + rise],
      [x + width, y + rise + height],
      [x, y + height],
    ],
  }));

function assertValidItems(items) {
  for (const item of items) {
    assert.match(item.name, /\S/);
    for (const field of ['name', 'producer', 'style', 'origin', 'description']) {
      assert.ok(item[field] === null || item[field].length <= MAX_NAME_LENGTH, field);
    }
    assert.ok(COLLECTION_NAMES.includes(item.collection));
    assert.ok(item.price === null || (Number.isFinite(item.price) && item.price > 0));
    assert.ok(item.confidence >= 0 && item.confidence <= 1);
  }
}

test('any text gives valid items', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => assertValidItems(parseMenuText(text))),
    OPTIONS,
  );
});

test('any boxes give valid items', () => {
  fc.assert(
    fc.property(fc.array(boxArbitrary, { maxLength: 30, size: 'max' }), (boxes) => {
      assertValidItems(parseMenuPage({ width: 900, height: 400, boxes }));
    }),
    OPTIONS,
  );
});

test('text without letters is refused', () => {
  const symbolsArbitrary = fc.string({
    unit: fc.constantFrom(...'0123456789$€.,-|/ \t\n'),
    size: 'medium',
  });
  fc.assert(
    fc.property(symbolsArbitrary, (text) => assert.deepEqual(parseMenuText(text), [])),
    OPTIONS,
  );
});

test('the formatting of a pasted section does not change its names and prices', () => {
  const formatArbitrary = fc.record({
    section: fc.constantFrom(...SAMPLE_SECTIONS.filter((section) => section.collection)),
    bullet: fc.constantFrom('', '- ', '• ', '  '),
    separator: fc.constantFrom(' ', ' - ', '\t', ' | ', ' ..... '),
    price: fc.constantFrom('7.50', '7,50', '$7.50', '7,50 €'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\n\n'),
  });
  fc.assert(
    fc.property(formatArbitrary, ({ section, bullet, separator, price, lineEnd }) => {
      const lines = section.items.map(({ name }) => bullet + name + separator + price);
      const items = parseMenuText([section.headings[0], ...lines].join(lineEnd));
      assert.deepEqual(
        mapNamesTo('price', items),
        Object.fromEntries(section.items.map(({ name }) => [name, 7.5])),
      );
    }),
    OPTIONS,
  );
});

test('a text of thousands of tiny lines is refused', () => {
  assert.deepEqual(parseMenuText(''.padEnd(MAX_MENU_TEXT_LENGTH, 'IPA\n')), []);
});

// A pattern that backtracks exponentially would keep these tests from finishing.
for (const unit of ['1', '1 ', '1,', '. ', ' ', '(', 'A', 'Aa ', 'a,', '|', '$1 Abc ', '5% ']) {
  test(`a drink is found before the longest allowed run of ${JSON.stringify(unit)}`, () => {
    const text = 'Cocktails\nNegroni $9\n'.padEnd(MAX_MENU_TEXT_LENGTH, unit);
    assert.equal(parseMenuText(text)[0].name, 'Negroni');
  });
}
