import type { Goal } from '@/types/goal';
import type { WithSyncState } from '@/types/sync';

import type { SqlReader, Transaction } from './Database';
import { createSyncedRows, deleteSyncedRows, updateSyncedRow } from './localChanges';
import { HAS_PROFILE, selectRowsWithSyncState } from './syncedRowQueries';
import { GOALS_TABLE } from './tableNames';

/**
 * A profile has several rows only while two phones' new goals are syncing. The server keeps the
 * goal that it receives last, so an unsent goal sorts first.
 */
function listGoals(reader: SqlReader, profileId: string): Promise<WithSyncState<Goal>[]> {
  const clauses = `WHERE profile_id = ? AND ${HAS_PROFILE} ORDER BY revision > 0, revision DESC`;
  return selectRowsWithSyncState(reader, GOALS_TABLE, clauses, [profileId]);
}

export async function getGoal(
  reader: SqlReader,
  profileId: string,
): Promise<WithSyncState<Goal> | null> {
  const goals = await listGoals(reader, profileId);
  return goals[0] ?? null;
}

/** Replaces the previous goal of `goal.profileId`; `goal.id` must be new. */
export async function createGoal(transaction: Transaction, goal: Goal): Promise<void> {
  const previousGoals = await listGoals(transaction, goal.profileId);
  for (const { id } of previousGoals) await deleteGoal(transaction, id);
  await createSyncedRows(transaction, GOALS_TABLE, [goal]);
}

export function updateGoal(
  transaction: Transaction,
  goalId: string,
  changes: Partial<Pick<Goal, 'targetDate' | 'reachedAt'>>,
): Promise<void> {
  return updateSyncedRow(transaction, GOALS_TABLE, goalId, changes);
}

export function deleteGoal(transaction: Transaction, goalId: string): Promise<void> {
  return deleteSyncedRows(transaction, GOALS_TABLE, [goalId]);
}
