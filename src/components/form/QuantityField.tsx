import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QuantityInput } from '@/domain/units/quantityInput';
import { SPACING } from '@/theme';
import type { HeightUnit, WeightUnit } from '@/types/preferences';

import { FormField, type FieldProps } from './FormField';
import { Input } from './Input';

const MAX_INPUT_LENGTH = 6;

const UNIT_PARTS: Record<WeightUnit | HeightUnit, { key: keyof QuantityInput; symbol: string }[]> =
  {
    kg: [{ key: 'major', symbol: 'kg' }],
    lb: [{ key: 'major', symbol: 'lb' }],
    st: [
      { key: 'major', symbol: 'st' },
      { key: 'minor', symbol: 'lb' },
    ],
    cm: [{ key: 'major', symbol: 'cm' }],
    ftIn: [
      { key: 'major', symbol: 'ft' },
      { key: 'minor', symbol: 'in' },
    ],
  };

interface QuantityFieldProps extends FieldProps {
  unit: WeightUnit | HeightUnit;
  value: QuantityInput;
  onChange: (value: QuantityInput) => void;
  autoFocus?: boolean;
  /** Controls shown after the inputs. */
  children?: ReactNode;
}

/** A weight or height field: one input, or two for stones and pounds or feet and inches. */
export const QuantityField = ({
  unit,
  value,
  onChange,
  autoFocus = false,
  children,
  ...fieldProps
}: QuantityFieldProps): ReactElement => (
  <FormField {...fieldProps}>
    <View style={styles.row}>
      {UNIT_PARTS[unit].map(({ key, symbol }) => (
        <View key={key} style={styles.part}>
          <Input
            aria-label={`${fieldProps.label} (${symbol})`}
            autoFocus={autoFocus && key === 'major'}
            inputMode="decimal"
            maxLength={MAX_INPUT_LENGTH}
            selectTextOnFocus
            unit={symbol}
            hasError={Boolean(fieldProps.error)}
            value={value[key]}
            onChangeText={(text) => onChange({ ...value, [key]: text })}
          />
        </View>
      ))}
      {children}
    </View>
  </FormField>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  part: { flex: 1 },
});
