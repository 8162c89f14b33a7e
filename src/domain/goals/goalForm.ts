import { z } from 'zod/v3';

import { WEIGHT_ERRORS } from '@/domain/measurements/weightEntryForm';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '@/domain/scale/frameRules';
import type { UnitFormatter } from '@/domain/units/createUnitFormatter';
import {
  EMPTY_QUANTITY_INPUT,
  parseWeightInput,
  toWeightInput,
  type QuantityInput,
} from '@/domain/units/quantityInput';
import { clampNumber } from '@/domain/units/rounding';
import type { Goal } from '@/types/goal';
import type { WeightUnit } from '@/types/preferences';

export const MIN_TARGET_KG = 30;

const TARGET_ERRORS: Record<WeightUnit, string> = {
  kg: 'Enter a weight between 30 and 250 kg.',
  lb: 'Enter a weight between 66.2 and 551.1 lb.',
  st: 'Enter a weight between 4 st 10.2 lb and 39 st 5.1 lb.',
};

export interface GoalFormValues {
  /** Used only while the profile has no measurement. */
  start: QuantityInput;
  target: QuantityInput;
  targetDate: string | null;
}

export interface GoalInput extends Pick<Goal, 'startKg' | 'targetKg' | 'targetDate'> {
  /** The goal to update if only `targetDate` changed; null creates a goal. */
  existingGoalId: string | null;
}

interface GoalFormContext {
  goal: Goal | null;
  latestWeightKg: number | null;
  today: string;
  formatter: UnitFormatter;
}

export function toGoalFormValues(goal: Goal | null, unit: WeightUnit): GoalFormValues {
  return {
    start: goal ? toWeightInput(goal.startKg, unit) : EMPTY_QUANTITY_INPUT,
    target: goal ? toWeightInput(goal.targetKg, unit) : EMPTY_QUANTITY_INPUT,
    targetDate: goal?.targetDate ?? null,
  };
}

export function createGoalFormSchema({
  goal,
  latestWeightKg,
  today,
  formatter,
}: GoalFormContext): z.ZodType<GoalInput, z.ZodTypeDef, GoalFormValues> {
  // A weight that is displayed in pounds does not convert back to the same kilograms.
  function isSameDisplayedWeight(firstKg: number, secondKg: number): boolean {
    return formatter.calculateChange('weightKg', firstKg, secondKg) === 0;
  }

  function createWeightSchema(
    minimumKg: number,
    message: string,
  ): z.ZodType<number, z.ZodTypeDef, QuantityInput> {
    const clampWeight = (weightKg: number): number =>
      clampNumber(weightKg, minimumKg, MAX_WEIGHT_KG);
    return z
      .custom<QuantityInput>()
      .transform((input) => parseWeightInput(input, formatter.weightUnit))
      .pipe(z.number({ message }))
      .refine((weightKg) => isSameDisplayedWeight(weightKg, clampWeight(weightKg)), message)
      .transform(clampWeight);
  }

  function toGoalInput(startKg: number, targetKg: number, targetDate: string | null): GoalInput {
    const keepsWeights =
      goal !== null &&
      isSameDisplayedWeight(targetKg, goal.targetKg) &&
      (latestWeightKg !== null || isSameDisplayedWeight(startKg, goal.startKg));
    return keepsWeights
      ? { existingGoalId: goal.id, startKg: goal.startKg, targetKg: goal.targetKg, targetDate }
      : { existingGoalId: null, startKg, targetKg, targetDate };
  }

  return z
    .object({
      start:
        latestWeightKg === null
          ? createWeightSchema(MIN_WEIGHT_KG, WEIGHT_ERRORS[formatter.weightUnit])
          : z.custom<QuantityInput>().transform(() => latestWeightKg),
      target: createWeightSchema(MIN_TARGET_KG, TARGET_ERRORS[formatter.weightUnit]),
      targetDate: z
        .string()
        .refine((date) => date > today, 'Choose a date after today.')
        .nullable(),
    })
    .transform(({ start, target, targetDate }) => toGoalInput(start, target, targetDate))
    .refine(({ startKg, targetKg }) => !isSameDisplayedWeight(startKg, targetKg), {
      path: ['target'],
      message: 'Choose a target above or below your current weight.',
    });
}
