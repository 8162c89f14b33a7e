import { MAX_WEIGHT_KG } from '@/domain/scale/frameRules';
import { KG_PER_POUND } from '@/domain/units/conversion';
import { parseWeightInput, toWeightInput, type QuantityInput } from '@/domain/units/quantityInput';
import { clampNumber, roundHalfUp } from '@/domain/units/rounding';
import type { WeightUnit } from '@/types/preferences';

import { MIN_TARGET_KG } from './goalForm';

const STEP_SIZES_KG: Record<WeightUnit, number> = { kg: 0.5, lb: KG_PER_POUND, st: KG_PER_POUND };

/** Moves `input`, or `fallbackKg` if it is not a number, to the next multiple of the step size. */
export function stepTargetWeight(
  input: QuantityInput,
  direction: -1 | 1,
  unit: WeightUnit,
  fallbackKg: number,
): QuantityInput {
  const stepKg = STEP_SIZES_KG[unit];
  const stepCount = roundHalfUp((parseWeightInput(input, unit) ?? fallbackKg) / stepKg, 1);
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return toWeightInput(clampNumber(nextStepCount * stepKg, MIN_TARGET_KG, MAX_WEIGHT_KG), unit);
}
