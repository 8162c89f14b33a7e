import type { BaseIndexKey } from '@/types/measurement';
import type { Sex } from '@/types/profile';

export interface Demographics {
  sex: Sex;
  /** Whole years on the date of the measurement. */
  ageYears: number;
}

export interface Body extends Demographics {
  heightCm: number;
  weightKg: number;
}

/** The indices that depend on impedance, rounded for storage. */
export type CompositionEstimate = Record<Exclude<BaseIndexKey, 'bmi' | 'bmrKcal'>, number>;

/** Returns null if the estimator's equations give an implausible result for `body`. */
export type CompositionEstimator = (body: Body, impedanceOhm: number) => CompositionEstimate | null;
