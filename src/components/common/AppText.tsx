import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, useTextColorStyles, type ColorRole, type TextVariant } from '@/theme';

const LARGE_FONT_SIZE = 24;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useTextColorStyles();
  const typography = TYPOGRAPHY[variant];

  return (
    <Text
      maxFontSizeMultiplier={typography.fontSize >= LARGE_FONT_SIZE ? 1.15 : 1.6}
      style={[typography, colorStyles[color], align && styles[align], style]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
