import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FONT_FAMILY, SPACING, createStylesHook, useTheme } from '@/theme';
import type { IconComponent } from '@/types/icon';

import { InputFrame } from './InputFrame';

export interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  icon?: IconComponent;
  unit?: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export const Input = ({ icon: Icon, unit, hasError, ...inputProps }: InputProps): ReactElement => {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame isFocused={isFocused} hasError={hasError}>
      {Icon ? <Icon size={19} color={colors.textMuted} /> : null}
      <TextInput
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {unit ? (
        <AppText variant="label" color="textMuted">
          {unit}
        </AppText>
      ) : null}
    </InputFrame>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    // InputFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
}));
