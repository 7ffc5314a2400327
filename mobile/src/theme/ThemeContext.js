// Provides the active theme, and style sheets that follow it.
import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes } from './palettes';
import { buildShadows } from './tokens';
import { buildTypography } from './typography';

const ThemeContext = createContext(null);

export function ThemeProvider({ preference, direction, usesSystemFont, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  const theme = useMemo(
    () => ({
      scheme,
      direction,
      colors: palettes[scheme],
      shadows: buildShadows(palettes[scheme].shadow),
      typography: buildTypography(usesSystemFont),
      /** A style for arrows and charts, which the layout engine does not flip. */
      mirrorInRtl: direction === 'rtl' ? { transform: [{ scaleX: -1 }] } : null,
    }),
    [scheme, direction, usesSystemFont],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `buildStyles(theme)`, built once per theme. */
export function createThemedStyles(buildStyles) {
  const sheetsByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!sheetsByTheme.has(theme)) sheetsByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return sheetsByTheme.get(theme);
  };
}
