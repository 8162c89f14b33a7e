import type { GoalInput } from '@/domain/goals/goalForm';
import { toCalendarDate } from '@/domain/time/localTime';
import type { Transaction } from '@/services/database/Database';
import { createGoal, updateGoal } from '@/services/database/goals';

/** Changes the date of `existingGoalId`, or replaces the profile's goal with one that starts now. */
export function saveGoal(
  transaction: Transaction,
  profileId: string,
  { existingGoalId, ...fields }: GoalInput,
  createUuid: () => string,
): Promise<void> {
  if (existingGoalId !== null) {
    return updateGoal(transaction, existingGoalId, { targetDate: fields.targetDate });
  }
  const now = new Date();
  return createGoal(transaction, {
    ...fields,
    id: createUuid(),
    profileId,
    startDate: toCalendarDate(now),
    reachedAt: null,
    createdAt: now.toISOString(),
  });
}
