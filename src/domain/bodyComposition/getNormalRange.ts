import { METRICS } from '@/constants/metrics';
import { ADULT_AGE_YEARS } from '@/domain/profiles/profileLimits';
import { roundHalfUp } from '@/domain/units/rounding';
import type { MetricKey, MetricValues } from '@/types/measurement';

import { calculateHeightSquared, deriveHeightCm } from './bmi';
import type { Body, Demographics } from './CompositionEstimator';
import { calculateBmrKcal } from './energy';
import { BONE_FRACTION } from './estimateComposition';
import {
  getBmiLimits,
  getFatPctLimits,
  MAX_METABOLIC_AGE_EXCESS_YEARS,
  MIN_FAT_FREE_MASS_INDEX,
  MIN_MUSCLE_PCT,
  PROTEIN_PCT_LIMITS,
  VISCERAL_FAT_LIMITS,
  WATER_PCT_LIMITS,
} from './referenceLimits';
import type { Limits } from './referenceLimits';

/** Inclusive, in the metric's stored unit. A null limit is an open end. */
export interface NormalRange {
  minimum: number | null;
  maximum: number | null;
}

/** The percentage from which each mass is calculated. */
export const PERCENTAGE_KEYS = {
  fatMassKg: 'fatPct',
  muscleKg: 'musclePct',
  waterKg: 'waterPct',
  proteinKg: 'proteinPct',
} as const;

function mapLimits(limits: Limits | null, convertLimit: (limit: number) => number): Limits | null {
  return limits && [convertLimit(limits[0]), convertLimit(limits[1])];
}

/** Returns unrounded limits; an open end is infinite. */
function calculateLimits(key: MetricKey, values: MetricValues, body: Body): Limits | null {
  const { sex, ageYears, heightCm, weightKg } = body;
  const heightSquared = calculateHeightSquared(heightCm);
  const minimumLeanMassKg = MIN_FAT_FREE_MASS_INDEX[sex] * heightSquared;

  switch (key) {
    case 'bmi':
      return getBmiLimits(body);
    case 'weightKg':
      return mapLimits(getBmiLimits(body), (bmi) => bmi * heightSquared);
    case 'bmrKcal':
      return mapLimits(getBmiLimits(body), (bmi) =>
        calculateBmrKcal({ ...body, weightKg: bmi * heightSquared }),
      );
    case 'fatPct':
      return getFatPctLimits(body);
    case 'musclePct':
      return [MIN_MUSCLE_PCT[sex], Infinity];
    case 'waterPct':
      return WATER_PCT_LIMITS[sex];
    case 'proteinPct':
      return PROTEIN_PCT_LIMITS[sex];
    case 'leanMassKg':
      return [minimumLeanMassKg, Infinity];
    case 'boneKg':
      return [BONE_FRACTION * minimumLeanMassKg, Infinity];
    case 'visceralFat':
      return VISCERAL_FAT_LIMITS;
    case 'metabolicAge':
      return [-Infinity, ageYears + MAX_METABOLIC_AGE_EXCESS_YEARS];
    case 'subcutaneousFatPct': {
      if (values.fatPct === null || values.subcutaneousFatPct === null) return null;
      const visceralFatPct = values.fatPct - values.subcutaneousFatPct;
      return mapLimits(getFatPctLimits(body), (fatPct) => fatPct - visceralFatPct);
    }
    case 'fatMassKg':
    case 'muscleKg':
    case 'waterKg':
    case 'proteinKg': {
      const percentageLimits = calculateLimits(PERCENTAGE_KEYS[key], values, body);
      return mapLimits(percentageLimits, (percentage) => (weightKg * percentage) / 100);
    }
  }
}

function roundLimit(limit: number, key: MetricKey): number | null {
  return Number.isFinite(limit) ? roundHalfUp(limit, METRICS[key].decimals) : null;
}

/**
 * Returns the normal range of `key` for a measurement or for a day's averages, or null if there is
 * none at that age. The height is derived from `values`, so a later profile edit has no effect.
 */
export function getNormalRange(
  key: MetricKey,
  values: MetricValues,
  { sex, ageYears }: Demographics,
): NormalRange | null {
  const { weightKg, bmi } = values;
  const hasChildRange = key === 'bmi' || key === 'weightKg';
  if (bmi === null || (ageYears < ADULT_AGE_YEARS && !hasChildRange)) return null;

  const body = { sex, ageYears, weightKg, heightCm: deriveHeightCm(weightKg, bmi) };
  const limits = calculateLimits(key, values, body);
  return limits && { minimum: roundLimit(limits[0], key), maximum: roundLimit(limits[1], key) };
}
