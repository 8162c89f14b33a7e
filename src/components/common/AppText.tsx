import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, useTheme, type ColorRole, type TextVariant } from '@/theme';

const LARGE_FONT_SIZE = 24;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement => {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];

  return (
    <Text
      maxFontSizeMultiplier={typography.fontSize >= LARGE_FONT_SIZE ? 1.15 : 1.6}
      style={[typography, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
};
