import { calculateBmi } from '@/domain/bodyComposition/bmi';
import { calculateAgeYears } from '@/domain/profiles/calculateAgeYears';
import { ADULT_AGE_YEARS } from '@/domain/profiles/profileLimits';
import { formatNumber } from '@/domain/units/numberFormatting';
import type { Profile } from '@/types/profile';

import { isLossGoal, type GoalWeights } from './goalProgress';

const MIN_HEALTHY_BMI = 18.5;

/** Returns the reason that `goal` needs the user's confirmation, or null if it needs none. */
export function getGoalWarning(goal: GoalWeights, profile: Profile, today: string): string | null {
  if (!isLossGoal(goal)) return null;
  if (calculateAgeYears(profile.birthDate, today) < ADULT_AGE_YEARS) {
    return `${profile.name} is under ${ADULT_AGE_YEARS} and still growing. Talk to a doctor before aiming for a lower weight.`;
  }
  const targetBmi = calculateBmi(goal.targetKg, profile.heightCm);
  if (targetBmi >= MIN_HEALTHY_BMI) return null;
  return `This target means a BMI of ${formatNumber(targetBmi, 1)}. Below ${MIN_HEALTHY_BMI} counts as underweight, so talk to a doctor first.`;
}
