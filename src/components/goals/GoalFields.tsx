import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { QuantityField } from '@/components/form/QuantityField';
import { parseWeightInput } from '@/domain/units/quantityInput';
import type { GoalFormControl } from '@/hooks/goals/useGoalForm';
import { useUnitFormatter } from '@/hooks/useUnitFormatter';
import type { GoalStatus } from '@/services/goals/readGoalStatus';

import { TargetDateField } from './TargetDateField';
import { TargetWeightField } from './TargetWeightField';

interface GoalFieldsProps {
  control: GoalFormControl;
  status: GoalStatus;
}

export const GoalFields = ({
  control,
  status: { goal, latestWeightKg },
}: GoalFieldsProps): ReactElement => {
  const formatter = useUnitFormatter();
  const start = useController({ control, name: 'start' });
  const target = useController({ control, name: 'target' });
  const targetDate = useController({ control, name: 'targetDate' });
  const restartsProgress = goal !== null && latestWeightKg !== null && target.fieldState.isDirty;

  return (
    <>
      {latestWeightKg === null ? (
        <QuantityField
          label="Current weight"
          hint="There’s no measurement yet, so your goal starts here."
          unit={formatter.weightUnit}
          value={start.field.value}
          onChange={start.field.onChange}
          error={start.fieldState.error?.message}
        />
      ) : null}
      <TargetWeightField
        value={target.field.value}
        onChange={target.field.onChange}
        currentKg={latestWeightKg ?? parseWeightInput(start.field.value, formatter.weightUnit)}
        error={target.fieldState.error?.message}
        hint={
          restartsProgress
            ? `A new target starts again from ${formatter.formatWeight(latestWeightKg)}.`
            : undefined
        }
      />
      <TargetDateField
        value={targetDate.field.value}
        onChange={targetDate.field.onChange}
        error={targetDate.fieldState.error?.message}
      />
    </>
  );
};
