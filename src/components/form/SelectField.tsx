import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useTheme } from '@/theme';
import type { IconComponent } from '@/types/icon';

import { FormField, type FieldProps } from './FormField';
import { InputFrame } from './InputFrame';

interface SelectFieldProps extends FieldProps {
  valueText: string | null;
  icon: IconComponent;
  onPress: () => void;
  placeholder?: string;
}

/** A field that opens a picker. */
export const SelectField = ({
  valueText,
  icon: Icon,
  onPress,
  placeholder = 'Choose',
  ...fieldProps
}: SelectFieldProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <FormField {...fieldProps}>
      <Touchable aria-label={`${fieldProps.label}, ${valueText ?? placeholder}`} onPress={onPress}>
        <InputFrame hasError={Boolean(fieldProps.error)}>
          <AppText color={valueText ? 'text' : 'textMuted'} style={styles.value}>
            {valueText ?? placeholder}
          </AppText>
          <Icon size={18} color={colors.textMuted} />
        </InputFrame>
      </Touchable>
    </FormField>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 16 },
});
