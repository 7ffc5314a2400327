// Colour roles: warm paper by day, blue-black by night, one amber accent.
// Every ink keeps a contrast of at least 4.5:1 on `page`, `card` and `inset`.

export const palettes = {
  light: {
    page: '#FAF6EE',
    card: '#FFFEFB',
    inset: '#F2ECDF',
    raised: '#FFFEFB',
    outline: '#E2D7C4',
    controlOutline: '#968A75',
    ink: '#201A12',
    secondaryInk: '#5F5442',
    amber: '#D8922A',
    amberHighlight: '#EDB550',
    inkOnAmber: '#281903',
    amberWash: '#FBEFD6',
    amberInk: '#7F4C0B',
    success: '#256E45',
    error: '#B0261D',
    errorWash: '#FBE9E5',
    backdrop: 'rgba(32, 26, 18, 0.5)',
    frostedGlass: 'rgba(255, 254, 251, 0.9)',
    shadow: 'rgba(74, 52, 16, 0.12)',
    collections: {
      wine: '#9C2750',
      beer: '#946400',
      coffee: '#70472C',
      tea: '#3F7330',
      cocktails: '#C03F33',
      whisky: '#A8520F',
      spirits: '#1F6C8C',
      other: '#5F6675',
      custom: '#6B4BAE',
    },
  },
  dark: {
    page: '#0C0F18',
    card: '#161B29',
    inset: '#1F2536',
    raised: '#343C54',
    outline: '#2A3145',
    controlOutline: '#6B7390',
    ink: '#F3EEE3',
    secondaryInk: '#A9ADC0',
    amber: '#E2A440',
    amberHighlight: '#F2C46C',
    inkOnAmber: '#211503',
    amberWash: '#322D2A',
    amberInk: '#F3CD8A',
    success: '#5BD98B',
    error: '#FF7D75',
    errorWash: '#36212B',
    backdrop: 'rgba(2, 4, 10, 0.7)',
    frostedGlass: 'rgba(26, 32, 48, 0.9)',
    shadow: 'rgba(0, 0, 0, 0.45)',
    collections: {
      wine: '#F080A6',
      beer: '#F0C348',
      coffee: '#CFA382',
      tea: '#8FCB78',
      cocktails: '#FF9182',
      whisky: '#F2A05A',
      spirits: '#74C3E6',
      other: '#A9B0C2',
      custom: '#B9A1F5',
    },
  },
};

/** The viewfinder is dark in both themes. */
export const cameraColors = { background: '#05070C', guide: 'rgba(255, 255, 255, 0.7)' };

const TINT_ALPHA_HEX = '22';

/** Returns a translucent background for a glyph drawn in the six-digit `hexColor`. */
export function createTint(hexColor) {
  return `${hexColor}${TINT_ALPHA_HEX}`;
}
