import type { UnitFormatter } from '@/domain/units/createUnitFormatter';
import { clampNumber, roundHalfUp, toHundredths } from '@/domain/units/rounding';
import type { Goal } from '@/types/goal';

export type GoalWeights = Pick<Goal, 'startKg' | 'targetKg'>;

export function isLossGoal({ startKg, targetKg }: GoalWeights): boolean {
  return targetKg < startKg;
}

/** Returns true if `weightKg` is at `targetKg` or beyond it, seen from `startKg`. */
export function meetsTarget(goal: GoalWeights, weightKg: number): boolean {
  const difference = toHundredths(weightKg) - toHundredths(goal.targetKg);
  return isLossGoal(goal) ? difference <= 0 : difference >= 0;
}

/** Returns an integer from 0 to 100. Rounding never yields 100 before the target is met. */
export function calculateGoalPercent(goal: GoalWeights, currentKg: number): number {
  if (meetsTarget(goal, currentKg)) return 100;
  const percent = ((goal.startKg - currentKg) / (goal.startKg - goal.targetKg)) * 100;
  return clampNumber(roundHalfUp(percent, 0), 0, 99);
}

/** Returns "2.4 kg to go", "Goal reached", or "Almost there" if the rest is too small to display. */
export function formatRemainingWeight(
  goal: GoalWeights,
  currentKg: number,
  formatter: UnitFormatter,
): string {
  if (meetsTarget(goal, currentKg)) return 'Goal reached';
  const change = formatter.calculateChange('weightKg', currentKg, goal.targetKg);
  if (change === 0) return 'Almost there';
  return `${formatter.formatWeightMagnitude(change)} to go`;
}
