import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  BRAND_COLORS,
  createStylesHook,
  DARK_THEME,
  LIGHT_THEME,
  RADIUS,
  SPACING,
  type Theme,
} from '@/theme';
import type { Appearance } from '@/types/preferences';

const PREVIEW_THEMES: Record<Appearance, Theme[]> = {
  system: [LIGHT_THEME, DARK_THEME],
  light: [LIGHT_THEME],
  dark: [DARK_THEME],
};

interface ThemePreviewProps {
  appearance: Appearance;
}

/** A thumbnail of Home in each theme that `appearance` can resolve to. */
export const ThemePreview = ({ appearance }: ThemePreviewProps): ReactElement => {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.frame}>
      {PREVIEW_THEMES[appearance].map(({ colors }) => (
        <View key={colors.background} style={[styles.page, { backgroundColor: colors.background }]}>
          <View style={styles.dial} />
          <View style={[styles.row, { backgroundColor: colors.border }]} />
          <View style={[styles.row, { backgroundColor: colors.border }]} />
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    width: 60,
    height: 72,
    flexDirection: 'row',
    marginVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.input,
    overflow: 'hidden',
  },
  page: { flex: 1, gap: SPACING.xs, padding: 6 },
  dial: { flex: 3, borderRadius: 6, backgroundColor: BRAND_COLORS.dialGradient[2] },
  row: { flex: 1, borderRadius: 4 },
}));
