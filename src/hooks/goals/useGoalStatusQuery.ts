import type { UseQueryResult } from '@tanstack/react-query';

import { useFocusedDatabaseQuery } from '@/hooks/useFocusedDatabaseQuery';
import { GOALS_TABLE, MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import { readGoalStatus, type GoalStatus } from '@/services/goals/readGoalStatus';

/** Reads the goal and the latest weight of `profileId`. */
export function useGoalStatusQuery(profileId: string): UseQueryResult<GoalStatus> {
  return useFocusedDatabaseQuery({
    queryKey: ['goalStatus', profileId],
    tableNames: [GOALS_TABLE, MEASUREMENTS_TABLE],
    read: (reader) => readGoalStatus(reader, profileId),
  });
}
