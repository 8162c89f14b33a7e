import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ColorRole } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds the light and dark style sheets once, and returns a hook that selects between them. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles & Record<string, ViewStyle | TextStyle | ImageStyle>,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** Returns a `{ color }` style for each role. */
export const useTextColorStyles = createStylesHook(({ colors }) => {
  const entries = Object.entries(colors).map(([role, color]) => [role, { color }]);
  return Object.fromEntries(entries) as Record<ColorRole, TextStyle>;
});
