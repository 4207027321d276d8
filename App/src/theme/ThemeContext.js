import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, RADII, SPACING, TYPOGRAPHY } from './tokens';

const SCALES = { spacing: SPACING, radii: RADII, typography: TYPOGRAPHY };
const LIGHT_THEME = { ...SCALES, colors: LIGHT_COLORS, isDark: false };
const DARK_THEME = { ...SCALES, colors: DARK_COLORS, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ isDark, children }) {
  return <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles of `defineStyles(theme)`, created once per theme. */
export function createStyles(defineStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(defineStyles(theme)));
    return stylesByTheme.get(theme);
  };
}
