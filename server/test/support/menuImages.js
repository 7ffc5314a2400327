// Renders menus as JPEG photos, and generates seeded menus in varied layouts.
const fc = require('fast-check');
const sharp = require('sharp');
const { typesetMenu } = require('./menuLayout');
const SAMPLE_SECTIONS = require('./menuSections.json');

// The app resizes a photo to this long edge before it uploads it.
const MAX_EDGE_LENGTH = 1600;
const SURFACES = {
  paper: { background: '#ffffff', ink: '#151515' },
  kraft: { background: '#dcc39a', ink: '#33220f' },
  chalkboard: { background: '#222a27', ink: '#eeeee4' },
};
const FONT_FAMILIES = [
  'DejaVu Sans',
  'DejaVu Serif',
  'Liberation Mono',
  'Liberation Sans',
  'Liberation Serif',
  'Noto Sans',
  'Noto Serif',
];
const DEFAULT_OPTIONS = {
  columnCount: 1,
  fontFamily: 'Liberation Sans',
  fontSize: 30,
  isBold: false,
  isCentered: false,
  isUpperCase: false,
  priceFormat: 'decimal',
  pricePosition: 'right',
  shadowOpacity: 0,
  surface: 'paper',
  tiltDegrees: 0,
};

/**
 * Renders `{ sections: [{ heading, items: [{ name, description?, price? }] }], title?, footer? }`
 * as a JPEG. Any key of DEFAULT_OPTIONS may be given beside `sections`.
 */
function renderMenuImage(menu) {
  const options = { ...DEFAULT_OPTIONS, ...menu };
  const { elements, width, height } = typesetMenu(options);
  const { background, ink } = SURFACES[options.surface];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="shadow" x2="1" y2="1">
      <stop stop-opacity="0"/><stop offset="1" stop-opacity="${options.shadowOpacity}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="${background}"/>
    <g font-family="${options.fontFamily}" fill="${ink}" xml:space="preserve">${elements.join('')}</g>
    <rect width="100%" height="100%" fill="url(#shadow)"/>
  </svg>`;
  return sharp(Buffer.from(svg))
    .rotate(options.tiltDegrees, { background })
    .resize(MAX_EDGE_LENGTH, MAX_EDGE_LENGTH, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}

const layoutArbitrary = fc
  .record({
    title: fc.constantFrom(undefined, 'The Lantern', 'Marlow & Finch', 'Drinks Menu'),
    footer: fc.constantFrom(undefined, 'Please tell us about any allergies', 'www.example.com'),
    columnCount: fc.constantFrom(1, 2, 2, 3),
    fontFamily: fc.constantFrom(...FONT_FAMILIES),
    isBold: fc.boolean(),
    isCentered: fc.boolean(),
    isUpperCase: fc.boolean(),
    priceFormat: fc.constantFrom('decimal', 'dollar', 'pound', 'euro', 'short'),
    pricePosition: fc.constantFrom('right', 'right', 'inline', 'leaders', 'below', 'left', 'grid'),
    shadowOpacity: fc.constantFrom(0, 0.25, 0.5),
    surface: fc.constantFrom(...Object.keys(SURFACES)),
    tiltDegrees: fc.integer({ min: -7, max: 7 }),
  })
  .map((layout) => ({
    ...layout,
    isCentered: layout.isCentered && ['inline', 'below'].includes(layout.pricePosition),
  }));

function buildSectionArbitrary({ collection, headings, items }, { hasDescriptions, hasPrices }) {
  return fc.record({
    heading: fc.constantFrom(...headings),
    items: fc.shuffledSubarray(items, { minLength: 3, maxLength: 5 }).map((chosenItems) =>
      chosenItems.map(({ name, description }) => ({
        name,
        collection,
        description: hasDescriptions ? description : undefined,
        price: hasPrices ? name.length / 2 : undefined,
      })),
    ),
  });
}

const sectionsArbitrary = fc
  .record({
    venue: fc.constantFrom(...new Set(SAMPLE_SECTIONS.flatMap((section) => section.venues))),
    hasDescriptions: fc.boolean(),
    hasPrices: fc.constantFrom(true, true, true, true, false),
  })
  .chain(({ venue, ...content }) => {
    const samples = SAMPLE_SECTIONS.filter((section) => section.venues.includes(venue));
    return fc.tuple(...samples.map((sample) => buildSectionArbitrary(sample, content)));
  });

/** Returns `{ image, items }`: the same menu photo for the same `seed`, and the drinks on it. */
async function generateMenu(seed) {
  const menuArbitrary = fc.tuple(sectionsArbitrary, layoutArbitrary);
  const [[sections, layout]] = fc.sample(menuArbitrary, { seed, numRuns: 1, unbiased: true });
  return {
    image: await renderMenuImage({ sections, ...layout }),
    items: sections.flatMap((section) => section.items).filter((item) => item.collection),
  };
}

module.exports = { generateMenu, renderMenuImage };
