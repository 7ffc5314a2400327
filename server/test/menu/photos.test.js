// Generated menu photos through the real reader and the parser.
const assert = require('node:assert/strict');
const { after, before, test } = require('node:test');
const { buildNameKey } = require('@aftersip/common/text');
const { distance } = require('fastest-levenshtein');

const { parseMenuPage } = require('../../lib/menu');
const { createReaderPool } = require('../../lib/reader');
const { generateMenu, renderMenuImage } = require('../support/menuImages');
const { mapNamesTo } = require('../support/menuPages');
const SAMPLE_SECTIONS = require('../support/menuSections.json');

const SEEDS = [1, 2, 3, 4, 5, 6];
const MIN_F1 = 0.8;
const MAX_MISREAD_FRACTION = 0.25;
const READ_TIMEOUT_MS = 120_000;

const reader = createReaderPool({ processCount: 1, timeoutMs: READ_TIMEOUT_MS });
before(() => reader.start());
after(() => reader.close());

async function readMenu(image) {
  return parseMenuPage(await reader.readText(image, { kind: 'menu' }));
}

function isSameName(actual, expected) {
  return (
    distance(buildNameKey(actual), buildNameKey(expected)) <= MAX_MISREAD_FRACTION * expected.length
  );
}

function computeF1(actualItems, expectedItems) {
  const matches = expectedItems.filter((expected) =>
    actualItems.some((actual) => isSameName(actual.name, expected.name)),
  );
  return (2 * matches.length) / (actualItems.length + expectedItems.length);
}

for (const seed of SEEDS) {
  test(`generated menu ${seed} is read with an F1 of at least ${MIN_F1}`, async () => {
    const { image, items: expectedItems } = await generateMenu(seed);
    const actualItems = await readMenu(image);
    const f1 = computeF1(actualItems, expectedItems);
    assert.ok(f1 >= MIN_F1, `F1 is ${f1} for ${actualItems.map((item) => item.name).join(' | ')}`);
  });
}

test('a tilted chalkboard gives each drink its price', async () => {
  const items = [
    { name: 'Velvet Hour', description: 'Gin, blackberry, lemon', price: 11.5 },
    { name: 'Smoke Signal', description: 'Mezcal, pineapple, lime', price: 12 },
    { name: 'Garden Party', description: 'Vodka, cucumber, soda', price: 10.5 },
  ];
  const image = await renderMenuImage({
    sections: [{ heading: 'Cocktails', items }],
    surface: 'chalkboard',
    tiltDegrees: 5,
  });
  assert.deepEqual(mapNamesTo('price', await readMenu(image)), mapNamesTo('price', items));
});

test('a photo of a food menu is refused', async () => {
  const sections = SAMPLE_SECTIONS.filter((section) => !section.collection).map(
    ({ headings, items }) => ({
      heading: headings[0],
      items: items.map((item) => ({ ...item, price: 9 })),
    }),
  );
  assert.deepEqual(await readMenu(await renderMenuImage({ sections })), []);
});
