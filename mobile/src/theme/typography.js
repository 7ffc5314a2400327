// The type scale, set in the bundled Figtree or, for scripts that it lacks, the system font.

export const FONT_ASSETS = {
  Figtree400: require('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf'),
  Figtree600: require('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
  Figtree700: require('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
};

const TABULAR_FIGURES = ['tabular-nums'];

const TYPE_SCALE = {
  figure: { fontSize: 56, weight: 700, tracking: -1.5, leading: 1.1, fontVariant: TABULAR_FIGURES },
  largeTitle: { fontSize: 32, weight: 700, tracking: -0.7, leading: 1.2 },
  title: { fontSize: 26, weight: 700, tracking: -0.5, leading: 1.2 },
  heading: { fontSize: 20, weight: 700, tracking: -0.3, leading: 1.25 },
  score: { fontSize: 16, weight: 700, fontVariant: TABULAR_FIGURES },
  headline: { fontSize: 16, weight: 600 },
  input: { fontSize: 16, weight: 400 },
  emphasis: { fontSize: 15, weight: 600 },
  body: { fontSize: 15, weight: 400, leading: 1.45 },
  control: { fontSize: 13, weight: 600 },
  detail: { fontSize: 13, weight: 400 },
  small: { fontSize: 12, weight: 400 },
  tab: { fontSize: 11, weight: 600 },
  capitals: { fontSize: 11, weight: 700, tracking: 0.8 },
};

const DEFAULT_LEADING = 1.35;
// Arabic, Devanagari and Thai stack marks above and below the line.
const MIN_SYSTEM_FONT_LEADING = 1.4;

function buildTextStyle(variant, usesSystemFont) {
  const { weight, tracking = 0, leading = DEFAULT_LEADING, ...style } = variant;
  if (usesSystemFont) {
    // No letter spacing: it breaks the joins of Arabic and Devanagari.
    const lineHeight = Math.round(style.fontSize * Math.max(leading, MIN_SYSTEM_FONT_LEADING));
    return { ...style, lineHeight, fontWeight: String(weight) };
  }
  const lineHeight = Math.round(style.fontSize * leading);
  return { ...style, lineHeight, fontFamily: `Figtree${weight}`, letterSpacing: tracking };
}

export function buildTypography(usesSystemFont) {
  return Object.fromEntries(
    Object.entries(TYPE_SCALE).map(([name, variant]) => [
      name,
      buildTextStyle(variant, usesSystemFont),
    ]),
  );
}
