import { roundHalfUp } from '@/domain/units/rounding';

export const CM_PER_METER = 100;

/** Returns the square of the height in m², the denominator of every mass index. */
export function calculateHeightSquared(heightCm: number): number {
  return (heightCm / CM_PER_METER) ** 2;
}

export function calculateBmi(weightKg: number, heightCm: number): number {
  return roundHalfUp(weightKg / calculateHeightSquared(heightCm), 1);
}

/**
 * Returns the height with which `bmi` was calculated. `bmi` is rounded, so several heights fit;
 * a whole centimetre is preferred, which keeps the result constant across measurements.
 */
export function deriveHeightCm(weightKg: number, bmi: number): number {
  const heightCm = Math.sqrt(weightKg / bmi) * CM_PER_METER;
  const wholeHeightCm = Math.round(heightCm);
  return calculateBmi(weightKg, wholeHeightCm) === roundHalfUp(bmi, 1) ? wholeHeightCm : heightCm;
}
