import type { SqlReader } from '@/services/database/Database';
import { getGoal } from '@/services/database/goals';
import { getLatestMeasurement } from '@/services/database/measurementQueries';
import type { Goal } from '@/types/goal';
import type { WithSyncState } from '@/types/sync';

export interface GoalStatus {
  goal: WithSyncState<Goal> | null;
  /** Null if the profile has no measurement. */
  latestWeightKg: number | null;
}

export async function readGoalStatus(reader: SqlReader, profileId: string): Promise<GoalStatus> {
  const goal = await getGoal(reader, profileId);
  const latestMeasurement = await getLatestMeasurement(reader, profileId);
  return { goal, latestWeightKg: latestMeasurement?.weightKg ?? null };
}
