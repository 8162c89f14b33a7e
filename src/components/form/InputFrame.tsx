import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, createStylesHook } from '@/theme';

interface InputFrameProps {
  isFocused?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const InputFrame = ({
  isFocused = false,
  hasError = false,
  style,
  children,
}: InputFrameProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {children}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
