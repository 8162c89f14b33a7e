import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { QuantityField } from '@/components/form/QuantityField';
import {
  EMPTY_QUANTITY_INPUT,
  parseHeightInput,
  toHeightInput,
  type QuantityInput,
} from '@/domain/units/quantityInput';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useSettingsStore } from '@/store/settingsStore';
import type { HeightUnit } from '@/types/preferences';

const UNIT_OPTIONS = [
  { value: 'cm', label: 'cm' },
  { value: 'ftIn', label: 'ft' },
] as const;

interface HeightFieldProps {
  value: QuantityInput;
  onChange: (value: QuantityInput) => void;
  error?: string;
}

/** Includes the phone's height unit, because Profile Setup comes before the Units screen. */
export const HeightField = ({ value, onChange, error }: HeightFieldProps): ReactElement => {
  const heightUnit = useSettingsStore((state) => state.heightUnit);
  const updateSettings = useUpdateSettings();

  function handleUnitChange(nextUnit: HeightUnit): void {
    const heightCm = parseHeightInput(value, heightUnit);
    updateSettings({ heightUnit: nextUnit });
    onChange(heightCm === null ? EMPTY_QUANTITY_INPUT : toHeightInput(heightCm, nextUnit));
  }

  return (
    <QuantityField label="Height" unit={heightUnit} value={value} onChange={onChange} error={error}>
      <View style={styles.unitControl}>
        <SegmentedControl
          label="Unit"
          options={UNIT_OPTIONS}
          value={heightUnit}
          onChange={handleUnitChange}
        />
      </View>
    </QuantityField>
  );
};

const styles = StyleSheet.create({
  unitControl: { width: 108, justifyContent: 'center' },
});
