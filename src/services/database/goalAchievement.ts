import { isLossGoal } from '@/domain/goals/goalProgress';
import type { Goal } from '@/types/goal';

import type { SqlReader } from './Database';
import { toSelectList } from './sql';
import { HAS_PROFILE } from './syncedRowQueries';
import { FIELD_NAMES, type StoredRow } from './syncedTables';
import { GOALS_TABLE } from './tableNames';

/** Returns the goals of all profiles. */
export function listStoredGoals(reader: SqlReader): Promise<StoredRow<typeof GOALS_TABLE>[]> {
  return reader.getAllAsync(
    `SELECT ${toSelectList(FIELD_NAMES[GOALS_TABLE])}, revision FROM goals WHERE ${HAS_PROFILE}`,
    [],
  );
}

/**
 * Returns `takenAt` of the first measurement after `goal.createdAt` that meets the target and is
 * not imported. Ignores measurements that the server refused, because other phones lack them.
 */
export async function findReachedAt(reader: SqlReader, goal: Goal): Promise<string | null> {
  const [row] = await reader.getAllAsync<{ takenAt: string }>(
    `SELECT taken_at AS takenAt FROM measurements
     WHERE profile_id = ? AND taken_at > ? AND weight_kg ${isLossGoal(goal) ? '<=' : '>='} ?
       AND source != 'import'
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE row_id = id AND error_code IS NOT NULL)
     ORDER BY taken_at LIMIT 1`,
    [goal.profileId, goal.createdAt, goal.targetKg],
  );
  return row?.takenAt ?? null;
}

/** Returns true if the server keeps a measurement at `takenAt` because it refused a local edit. */
export async function hasRefusedEdit(reader: SqlReader, takenAt: string): Promise<boolean> {
  const entries = await reader.getAllAsync(
    `SELECT 1 FROM outbox
     WHERE error_code IS NOT NULL AND json_extract(previous_row_json, '$.takenAt') = ?`,
    [takenAt],
  );
  return entries.length > 0;
}
