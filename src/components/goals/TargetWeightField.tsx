import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { InputFrame } from '@/components/form/InputFrame';
import { QuantityField } from '@/components/form/QuantityField';
import { stepTargetWeight } from '@/domain/goals/stepTargetWeight';
import type { QuantityInput } from '@/domain/units/quantityInput';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import { playHaptic } from '@/services/haptics';

const DEFAULT_WEIGHT_KG = 70;

interface TargetWeightFieldProps {
  value: QuantityInput;
  onChange: (value: QuantityInput) => void;
  /** The step buttons start from this weight while `value` is empty. */
  currentKg: number | null;
  error?: string;
  hint?: string;
}

export const TargetWeightField = ({
  currentKg,
  ...fieldProps
}: TargetWeightFieldProps): ReactElement => {
  const { weightUnit } = useUnitFormatter();
  const { value, onChange } = fieldProps;

  function handleStep(direction: -1 | 1): void {
    playHaptic('selection');
    onChange(stepTargetWeight(value, direction, weightUnit, currentKg ?? DEFAULT_WEIGHT_KG));
  }

  return (
    <QuantityField label="Target weight" unit={weightUnit} {...fieldProps}>
      <InputFrame style={styles.stepper}>
        <IconButton
          icon={Minus}
          label="Lower the target"
          variant="plain"
          onPress={() => handleStep(-1)}
        />
        <IconButton
          icon={Plus}
          label="Raise the target"
          variant="plain"
          onPress={() => handleStep(1)}
        />
      </InputFrame>
    </QuantityField>
  );
};

const styles = StyleSheet.create({
  stepper: { gap: 0, paddingHorizontal: 0 },
});
