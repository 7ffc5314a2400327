import { palettes } from '@aftersip/mobile/src/theme/palettes';

const SURFACES = ['page', 'card', 'inset', 'amberWash'];
const COLOR_PAIRS = [
  ...['ink', 'secondaryInk', 'amberInk', 'error', 'success'].flatMap((ink) =>
    SURFACES.map((surface) => [ink, surface]),
  ),
  ['ink', 'raised'],
  ['ink', 'errorWash'],
  ['error', 'errorWash'],
  ['inkOnAmber', 'amber'],
];

// WCAG 2 relative luminance.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.keys(palettes))('the %s palette', (scheme) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (...roles) => {
    const luminances = roles.map((role) => calculateLuminance(palettes[scheme][role]) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
