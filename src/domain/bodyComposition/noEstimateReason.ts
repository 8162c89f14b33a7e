import { ADULT_AGE_YEARS } from '@/domain/profiles/profileLimits';
import type { Measurement } from '@/types/measurement';

const MAX_AGE_YEARS = 100;
const MIN_IMPEDANCE_OHM = 250;
const MAX_IMPEDANCE_OHM = 1000;
const MIN_BMI = 12;
const MAX_BMI = 55;

/** Why a measurement has weight and BMI only. */
export type NoEstimateReason =
  | 'notFromScale'
  | 'underMinimumAge'
  | 'overMaximumAge'
  | 'bmiOutOfRange'
  | 'noImpedance'
  | 'impedanceOutOfRange'
  | 'implausibleResult';

/** Returns the first limit that the input violates. Limits that a retry cannot meet come first. */
export function findViolatedLimit(
  { bmi, impedanceOhm }: Pick<Measurement, 'bmi' | 'impedanceOhm'>,
  ageYears: number,
): NoEstimateReason | null {
  if (ageYears < ADULT_AGE_YEARS) return 'underMinimumAge';
  if (ageYears > MAX_AGE_YEARS) return 'overMaximumAge';
  if (bmi === null || bmi < MIN_BMI || bmi > MAX_BMI) return 'bmiOutOfRange';
  if (impedanceOhm === null) return 'noImpedance';
  if (impedanceOhm < MIN_IMPEDANCE_OHM || impedanceOhm > MAX_IMPEDANCE_OHM) {
    return 'impedanceOutOfRange';
  }
  return null;
}

/** Returns null if `measurement` has a body fat value. `ageYears` is the age when it was taken. */
export function getNoEstimateReason(
  measurement: Pick<Measurement, 'source' | 'bmi' | 'impedanceOhm' | 'fatPct'>,
  ageYears: number,
): NoEstimateReason | null {
  if (measurement.fatPct !== null) return null;
  if (measurement.source !== 'scale') return 'notFromScale';
  return findViolatedLimit(measurement, ageYears) ?? 'implausibleResult';
}
