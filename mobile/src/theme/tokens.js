// Sizes, gaps and timings. They are the same in both themes.

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radii = { xs: 6, sm: 10, md: 14, lg: 20, xl: 26, tabBar: 28, pill: 999 };

export const borders = { thin: 1, thick: 2 };

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 32 };

export const sizes = {
  touchTarget: 44,
  chip: 36,
  sliderThumb: 28,
  maxChipWidth: 256,
  button: 50,
  input: 48,
  multilineInput: 112,
  pasteInput: 260,
  row: 52,
  sheetRow: 64,
  tileSmall: 32,
  tileMedium: 44,
  tileLarge: 72,
  thumbnail: 56,
  scoreBadge: 36,
  tabBar: 64,
  addButton: 52,
  shutter: 72,
  minViewfinder: 180,
  sheetHandle: 40,
  progressBar: 4,
  chartBar: 10,
  activityChart: 110,
  trendChart: 56,
  themePreview: 96,
  narrowScreen: 360,
  maxContentWidth: 640,
};

export const opacities = { pressed: 0.7, disabled: 0.45 };

export const motion = {
  pressedScale: 0.96,
  spring: { damping: 22, stiffness: 340, mass: 0.7 },
  sheetOpenMs: 260,
  sheetCloseMs: 180,
  sheetDismissDistance: 64,
  rowEntranceMs: 260,
  rowStaggerMs: 45,
  staggeredRowCount: 6,
  pulseMs: 800,
};

/** Text in bars and badges of fixed size grows no further than this; other text is unbounded. */
export const COMPACT_FONT_SCALE = 1.3;

export function buildShadows(color) {
  return {
    low: `0 1px 4px ${color}`,
    medium: `0 4px 14px ${color}`,
    high: `0 10px 28px ${color}`,
  };
}
