import { useRef, type ReactElement } from 'react';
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
  // Restored if the unit changes back without an edit: whole inches do not convert back exactly.
  const previousUnitInputRef = useRef<QuantityInput | null>(null);

  function handleInputChange(input: QuantityInput): void {
    previousUnitInputRef.current = null;
    onChange(input);
  }

  function handleUnitChange(nextUnit: HeightUnit): void {
    if (nextUnit === heightUnit) return;
    const heightCm = parseHeightInput(value, heightUnit);
    const convertedInput =
      heightCm === null ? EMPTY_QUANTITY_INPUT : toHeightInput(heightCm, nextUnit);
    updateSettings({ heightUnit: nextUnit });
    onChange(previousUnitInputRef.current ?? convertedInput);
    previousUnitInputRef.current = value;
  }

  return (
    <QuantityField
      label="Height"
      unit={heightUnit}
      value={value}
      onChange={handleInputChange}
      error={error}
    >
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
