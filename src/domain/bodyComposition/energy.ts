import { roundHalfUp } from '@/domain/units/rounding';
import type { ActivityLevel, Sex } from '@/types/profile';

import type { Body } from './CompositionEstimator';

const BMR_OFFSET_KCAL: Record<Sex, number> = { male: 5, female: -161 };

const ACTIVITY_FACTORS: Record<ActivityLevel, number> = { low: 1.2, normal: 1.55, athlete: 1.725 };

/** Basal metabolic rate by the Mifflin-St Jeor equation. */
export function calculateBmrKcal({ sex, ageYears, heightCm, weightKg }: Body): number {
  return roundHalfUp(10 * weightKg + 6.25 * heightCm - 5 * ageYears + BMR_OFFSET_KCAL[sex], 0);
}

export function calculateDailyEnergyKcal(bmrKcal: number, activity: ActivityLevel): number {
  return roundHalfUp(bmrKcal * ACTIVITY_FACTORS[activity], 0);
}
