import { ADULT_AGE_YEARS } from '@/domain/profiles/profileLimits';
import type { Sex } from '@/types/profile';

import type { Demographics } from './CompositionEstimator';

/** Inclusive limits. */
export type Limits = readonly [minimum: number, maximum: number];

const ADULT_BMI_LIMITS: Limits = [18.5, 24.9];

// Key: age in years. The 5th to 85th percentile of the CDC 2000 charts, at the middle of the year.
const CHILD_BMI_LIMITS: Record<number, Record<Sex, Limits>> = {
  2: { male: [14.5, 17.7], female: [14.2, 17.5] },
  3: { male: [14.2, 17.1], female: [13.9, 16.9] },
  4: { male: [13.9, 16.9], female: [13.6, 16.8] },
  5: { male: [13.8, 16.9], female: [13.5, 16.9] },
  6: { male: [13.7, 17.2], female: [13.4, 17.3] },
  7: { male: [13.7, 17.6], female: [13.5, 17.9] },
  8: { male: [13.9, 18.3], female: [13.6, 18.7] },
  9: { male: [14.1, 19.0], female: [13.9, 19.5] },
  10: { male: [14.4, 19.8], female: [14.2, 20.4] },
  11: { male: [14.7, 20.6], female: [14.6, 21.3] },
  12: { male: [15.2, 21.4], female: [15.0, 22.1] },
  13: { male: [15.7, 22.2], female: [15.5, 22.9] },
  14: { male: [16.2, 23.0], female: [16.0, 23.7] },
  15: { male: [16.8, 23.8], female: [16.5, 24.3] },
  16: { male: [17.4, 24.5], female: [17.0, 24.9] },
  17: { male: [18.0, 25.3], female: [17.4, 25.4] },
};

// Gallagher 2000, Am J Clin Nutr 72:694. Sorted by descending age.
const FAT_PCT_LIMITS: readonly ({ minimumAgeYears: number } & Record<Sex, Limits>)[] = [
  { minimumAgeYears: 60, male: [13, 24.9], female: [24, 35.9] },
  { minimumAgeYears: 40, male: [11, 21.9], female: [23, 33.9] },
  { minimumAgeYears: ADULT_AGE_YEARS, male: [8, 19.9], female: [21, 32.9] },
];

// ESPEN and EASO consensus, 2022.
export const MIN_MUSCLE_PCT: Record<Sex, number> = { male: 37, female: 27.6 };

// Tanita's guidance.
export const WATER_PCT_LIMITS: Record<Sex, Limits> = { male: [50, 65], female: [45, 60] };

// Derived from WATER_PCT_LIMITS.
export const PROTEIN_PCT_LIMITS: Record<Sex, Limits> = { male: [13.3, 17.2], female: [11.9, 15.9] };

// In kg/m². Kyle 2003.
export const MIN_FAT_FREE_MASS_INDEX: Record<Sex, number> = { male: 16.7, female: 14.6 };

export const VISCERAL_FAT_LIMITS: Limits = [1, 9];

export const MAX_METABOLIC_AGE_EXCESS_YEARS = 5;

/** Returns null under 2 years of age. */
export function getBmiLimits({ sex, ageYears }: Demographics): Limits | null {
  if (ageYears >= ADULT_AGE_YEARS) return ADULT_BMI_LIMITS;
  return CHILD_BMI_LIMITS[ageYears]?.[sex] ?? null;
}

/** Returns null under `ADULT_AGE_YEARS`. */
export function getFatPctLimits({ sex, ageYears }: Demographics): Limits | null {
  return FAT_PCT_LIMITS.find((row) => ageYears >= row.minimumAgeYears)?.[sex] ?? null;
}
