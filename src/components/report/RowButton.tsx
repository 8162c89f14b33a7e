import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { SPACING, createStylesHook } from '@/theme';

/** Rows share their parent's height equally, so they follow the line height of the columns. */
export const RowButton = (pressableProps: Omit<PressableProps, 'style'>): ReactElement => {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flex: 1,
    // In a scroll view, Yoga would otherwise use the content's height as the flex basis.
    height: 0,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingLeft: SPACING.md,
    // Equals `borderTopWidth`, so that a label has the same baseline as its values.
    paddingBottom: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  pressed: { backgroundColor: colors.pressedOverlay },
}));
