import { roundHalfUp } from '@/domain/units/rounding';
import type { BodyIndices, DetailedIndexKey } from '@/types/measurement';

import { calculateBmi } from './bmi';
import type { Body, CompositionEstimator } from './CompositionEstimator';
import { calculateBmrKcal } from './energy';
import { estimateComposition } from './estimateComposition';
import { findViolatedLimit } from './noEstimateReason';

const EMPTY_INDICES: BodyIndices = {
  bmi: null,
  fatPct: null,
  musclePct: null,
  waterPct: null,
  boneKg: null,
  visceralFat: null,
  bmrKcal: null,
  proteinPct: null,
  subcutaneousFatPct: null,
  metabolicAge: null,
  fatMassKg: null,
  muscleKg: null,
  waterKg: null,
  leanMassKg: null,
  proteinKg: null,
};

function calculateMassKg(weightKg: number, percentage: number | null): number | null {
  return percentage === null ? null : roundHalfUp((weightKg * percentage) / 100, 1);
}

/** Converts rounded percentages to masses. A null percentage gives a null mass. */
function calculateDetailedIndices(
  weightKg: number,
  percentages: Pick<BodyIndices, 'fatPct' | 'musclePct' | 'waterPct' | 'proteinPct'>,
): Pick<BodyIndices, DetailedIndexKey> {
  const fatMassKg = calculateMassKg(weightKg, percentages.fatPct);
  return {
    fatMassKg,
    muscleKg: calculateMassKg(weightKg, percentages.musclePct),
    waterKg: calculateMassKg(weightKg, percentages.waterPct),
    leanMassKg: fatMassKg === null ? null : roundHalfUp(weightKg - fatMassKg, 1),
    proteinKg: calculateMassKg(weightKg, percentages.proteinPct),
  };
}

/** Returns the 15 indices. Without an estimate (see `NoEstimateReason`), all but `bmi` are null. */
export function calculateBodyIndices(
  { impedanceOhm, ...body }: Body & { impedanceOhm: number | null },
  estimator: CompositionEstimator = estimateComposition,
): BodyIndices {
  const bmi = calculateBmi(body.weightKg, body.heightCm);
  const isWithinLimits = findViolatedLimit({ bmi, impedanceOhm }, body.ageYears) === null;
  const estimate = isWithinLimits && impedanceOhm !== null ? estimator(body, impedanceOhm) : null;
  if (estimate === null) return { ...EMPTY_INDICES, bmi };

  return {
    bmi,
    bmrKcal: calculateBmrKcal(body),
    ...estimate,
    ...calculateDetailedIndices(body.weightKg, estimate),
  };
}
