import { z } from 'zod/v3';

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

  function createWeightSchema(minimumKg: number): z.ZodType<number, z.ZodTypeDef, QuantityInput> {
    const message = `Enter a weight between ${formatter.formatWeight(minimumKg)} and ${formatter.formatWeight(MAX_WEIGHT_KG)}.`;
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
          ? createWeightSchema(MIN_WEIGHT_KG)
          : z.custom<QuantityInput>().transform(() => latestWeightKg),
      target: createWeightSchema(MIN_TARGET_KG),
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
