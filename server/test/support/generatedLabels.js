// Generates labels of invented drinks, with the fields that each should give.
const fc = require('fast-check');
const { renderLabelImage } = require('./labelImages');

const BRANDS = ['Harwick', 'Belmora', 'Tressel', 'Corvane', 'Marlund', 'Denholt'];
const TITLES = ['Night Ferry', 'Paper Lantern', 'Long Meadow', 'Copper Kettle', 'Winter Fox'];
const FONT_FAMILIES = ['Liberation Serif', 'Liberation Sans', 'DejaVu Serif', 'Noto Sans'];
const COLORS = [
  { textColor: '#1d1712', paperColor: '#f3ecdc' },
  { textColor: '#e8d9a8', paperColor: '#14301f' },
  { textColor: '#7a1420', paperColor: '#ffffff' },
];

// Each template returns lines as [fontSize, text], and the expected fields that are not null.
const TEMPLATES = [
  ({ brand, year }) => ({
    lines: [
      [44, 'CHATEAU'],
      [76, brand.toUpperCase()],
      [40, 'CHABLIS'],
      [20, 'APPELLATION CHABLIS CONTROLEE'],
      [36, `${year}`],
      [22, '12,5% vol - 750 ml'],
    ],
    fields: {
      name: `Château ${brand} ${year}`,
      producer: `Château ${brand}`,
      collection: 'Wine',
      style: 'Chardonnay',
      origin: 'Chablis, France',
      abv: 12.5,
    },
  }),
  ({ brand, title, year }) => ({
    lines: [
      [32, `${brand} Brewing Co.`],
      [20, `Since ${year}`],
      [72, title],
      [36, 'PALE ALE'],
      [22, '330 ml - ABV 5.4%'],
    ],
    fields: {
      name: `${title} Pale Ale`,
      producer: `${brand} Brewing Co`,
      collection: 'Beer',
      style: 'Pale Ale',
      abv: 5.4,
    },
  }),
  ({ brand }) => ({
    lines: [
      [84, brand.toUpperCase()],
      [28, 'Islay Single Malt Scotch Whisky'],
      [40, 'AGED 12 YEARS'],
      [22, '70cl - 46% vol'],
    ],
    fields: {
      name: `${brand} 12 Years`,
      producer: brand,
      collection: 'Whisky',
      style: 'Single Malt Scotch',
      origin: 'Islay, Scotland',
      abv: 46,
    },
  }),
  ({ brand }) => ({
    lines: [
      [84, brand.toUpperCase()],
      [48, 'VODKA'],
      [22, 'Product of Poland'],
      [22, '80 PROOF'],
    ],
    fields: {
      name: `${brand} Vodka`,
      producer: brand,
      collection: 'Spirits',
      style: 'Vodka',
      origin: 'Poland',
      abv: 40,
    },
  }),
  ({ brand, title }) => ({
    lines: [
      [44, brand.toUpperCase()],
      [24, 'COFFEE ROASTERS'],
      [72, title],
      [28, 'Dark Roast'],
      [20, 'Whole bean - Net wt 250 g'],
    ],
    fields: {
      name: title,
      producer: `${brand} Coffee Roasters`,
      collection: 'Coffee',
      style: 'Dark Roast',
    },
  }),
  ({ brand }) => ({
    lines: [
      [72, brand.toUpperCase()],
      [44, 'Earl Grey'],
      [22, '20 tea bags'],
    ],
    fields: { name: `${brand} Earl Grey`, producer: brand, collection: 'Tea', style: 'Earl Grey' },
  }),
  ({ brand }) => ({
    lines: [
      [84, brand.toUpperCase()],
      [48, 'MOJITO'],
      [22, 'Made with white rum, lime and mint'],
      [22, '250 ml - 8% vol'],
    ],
    fields: {
      name: `${brand} Mojito`,
      producer: brand,
      collection: 'Cocktails',
      style: 'Mojito',
      abv: 8,
    },
  }),
  ({ brand }) => ({
    lines: [
      [84, brand.toUpperCase()],
      [44, 'CIDER'],
      [22, 'alc. 4.5% vol'],
    ],
    fields: {
      name: `${brand} Cider`,
      producer: brand,
      collection: 'Other',
      style: 'Cider',
      abv: 4.5,
    },
  }),
];

const variantArbitrary = fc.record({
  brand: fc.constantFrom(...BRANDS),
  title: fc.constantFrom(...TITLES),
  year: fc.integer({ min: 1995, max: 2022 }),
  fontFamily: fc.constantFrom(...FONT_FAMILIES),
  colors: fc.constantFrom(...COLORS),
  tiltDegrees: fc.integer({ min: -6, max: 6 }),
});

/** Resolves to `{ image, drink }`. Consecutive seeds cycle through the templates. */
async function generateLabel(seed) {
  const [{ fontFamily, colors, tiltDegrees, ...words }] = fc.sample(variantArbitrary, {
    seed,
    numRuns: 1,
  });
  const { lines, fields } = TEMPLATES[seed % TEMPLATES.length](words);
  const image = await renderLabelImage({
    lines: lines.map(([fontSize, text]) => ({ text, fontSize })),
    fontFamily,
    tiltDegrees,
    ...colors,
  });
  return { image, drink: { origin: null, abv: null, ...fields } };
}

module.exports = { LABEL_TEMPLATE_COUNT: TEMPLATES.length, generateLabel };
