import { ADULT_AGE_YEARS } from '@/domain/profiles/profileLimits';
import { clampNumber, roundHalfUp } from '@/domain/units/rounding';
import type { Sex } from '@/types/profile';

import { calculateHeightSquared, CM_PER_METER } from './bmi';
import type { Body, CompositionEstimate, Demographics } from './CompositionEstimator';
import { estimateVisceralFatGrams } from './estimateVisceralFatGrams';

const MIN_PLAUSIBLE_FAT_PCT: Record<Sex, number> = { male: 2, female: 7 };
const MAX_PLAUSIBLE_FAT_PCT = 65;
const MIN_FAT_PCT: Record<Sex, number> = { male: 5, female: 10 };
const MAX_FAT_PCT = 60;

// Fractions of fat-free mass. Water: Pace and Rathbun 1945.
const WATER_FRACTION = 0.732;
const PROTEIN_FRACTION = 0.194;
export const BONE_FRACTION = 0.05;
const MIN_MUSCLE_FRACTION = 0.35;
const MAX_MUSCLE_FRACTION = 0.6;

const GRAMS_PER_KG = 1000;
const GRAMS_PER_VISCERAL_FAT_LEVEL = 100;
const MAX_VISCERAL_FAT_LEVEL = 30;

const REFERENCE_BMI = 22;
const MIN_METABOLIC_AGE_OFFSET = -10;
const MAX_METABOLIC_AGE_OFFSET = 15;

/** The value of the sex term in the published regressions. */
const SEX_TERM: Record<Sex, number> = { male: 1, female: 0 };

/** Jebb 2000, Br J Nutr 83:115: foot-to-foot impedance. */
function estimateFatPct({ sex, ageYears, heightCm, weightKg }: Body, impedanceOhm: number): number {
  const logHeight = Math.log(heightCm / CM_PER_METER);
  const maleFatPct =
    -156.1 - 89.1 * logHeight + 45.6 * Math.log(weightKg) + 0.12 * ageYears + 0.0494 * impedanceOhm;
  return sex === 'male' ? maleFatPct : maleFatPct + 19.6 * logHeight;
}

/** Janssen 2000, J Appl Physiol 89:465. */
function estimateSkeletalMuscleKg({ sex, ageYears, heightCm }: Body, impedanceOhm: number): number {
  return (0.401 * heightCm ** 2) / impedanceOhm + 3.825 * SEX_TERM[sex] - 0.071 * ageYears + 5.102;
}

/** Adds a year per point of `fatPct` above the prediction of Gallagher 2000 at `REFERENCE_BMI`. */
function estimateMetabolicAge({ sex, ageYears }: Demographics, fatPct: number): number {
  const maleOffsetPct = -16.4 + 0.05 * ageYears + 39 / REFERENCE_BMI;
  const referenceFatPct =
    64.5 - 848 / REFERENCE_BMI + 0.079 * ageYears + SEX_TERM[sex] * maleOffsetPct;
  const offsetYears = clampNumber(
    fatPct - referenceFatPct,
    MIN_METABOLIC_AGE_OFFSET,
    MAX_METABOLIC_AGE_OFFSET,
  );
  return Math.max(ADULT_AGE_YEARS, roundHalfUp(ageYears + offsetYears, 0));
}

/** The default `CompositionEstimator`. */
export function estimateComposition(body: Body, impedanceOhm: number): CompositionEstimate | null {
  const { sex, heightCm, weightKg } = body;
  const rawFatPct = estimateFatPct(body, impedanceOhm);
  if (rawFatPct < MIN_PLAUSIBLE_FAT_PCT[sex] || rawFatPct > MAX_PLAUSIBLE_FAT_PCT) return null;

  const fatPct = roundHalfUp(clampNumber(rawFatPct, MIN_FAT_PCT[sex], MAX_FAT_PCT), 1);
  const fatMassKg = (weightKg * fatPct) / 100;
  const fatFreeMassKg = weightKg - fatMassKg;
  const muscleKg = clampNumber(
    estimateSkeletalMuscleKg(body, impedanceOhm),
    MIN_MUSCLE_FRACTION * fatFreeMassKg,
    MAX_MUSCLE_FRACTION * fatFreeMassKg,
  );
  const visceralFatGrams = estimateVisceralFatGrams(
    body,
    fatMassKg / calculateHeightSquared(heightCm),
  );
  const visceralFatLevel = roundHalfUp(visceralFatGrams / GRAMS_PER_VISCERAL_FAT_LEVEL, 0);
  const visceralFatPct = (100 * visceralFatGrams) / GRAMS_PER_KG / weightKg;

  return {
    fatPct,
    musclePct: roundHalfUp((100 * muscleKg) / weightKg, 1),
    waterPct: roundHalfUp(WATER_FRACTION * (100 - fatPct), 1),
    boneKg: roundHalfUp(BONE_FRACTION * fatFreeMassKg, 1),
    visceralFat: clampNumber(visceralFatLevel, 1, MAX_VISCERAL_FAT_LEVEL),
    proteinPct: roundHalfUp(PROTEIN_FRACTION * (100 - fatPct), 1),
    subcutaneousFatPct: roundHalfUp(fatPct - visceralFatPct, 1),
    metabolicAge: estimateMetabolicAge(body, fatPct),
  };
}
