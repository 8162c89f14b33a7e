import type { Transaction } from '@/services/database/Database';
import {
  findReachedAt,
  hasRefusedEdit,
  listStoredGoals,
} from '@/services/database/goalAchievement';
import { updateGoal } from '@/services/database/goals';
import { getJsonValue, setJsonValue } from '@/services/database/keyValues';
import { isPullIncomplete } from '@/services/sync/incompletePull';
import { getPullState } from '@/services/sync/pullState';
import type { Goal } from '@/types/goal';

const ANNOUNCED_GOAL_IDS_KEY = 'announcedGoalIds';

interface ReconciliationResult {
  /** Reached goals that this phone has not announced before. */
  goalsToAnnounce: Goal[];
  /** True if a goal must be reconciled again after more changes are pulled. */
  isDeferred: boolean;
}

/** Marks `reachedGoals` as announced. The first call after a restore returns none of them. */
async function claimAnnouncements(transaction: Transaction, reachedGoals: Goal[]): Promise<Goal[]> {
  const announcedIds = await getJsonValue<string[]>(transaction, ANNOUNCED_GOAL_IDS_KEY);
  const newGoals = reachedGoals.filter(({ id }) => !announcedIds?.includes(id));
  await setJsonValue(transaction, ANNOUNCED_GOAL_IDS_KEY, [
    ...(announcedIds ?? []),
    ...newGoals.map(({ id }) => id),
  ]);
  return announcedIds === null ? [] : newGoals;
}

async function saveReachedAt(
  transaction: Transaction,
  goal: Goal,
  reachedAt: string | null,
): Promise<void> {
  if (reachedAt === goal.reachedAt) return;
  if (goal.reachedAt !== null && (await hasRefusedEdit(transaction, goal.reachedAt))) return;
  await updateGoal(transaction, goal.id, { reachedAt });
}

/**
 * Derives `reachedAt` of every goal from the measurements, so that all phones write the same value.
 * Defers a goal while this phone may lack the measurements that its stored value came from: during
 * a pull, and after a conflict response has delivered the goal ahead of the pull cursor.
 */
export async function reconcileGoals(transaction: Transaction): Promise<ReconciliationResult> {
  const { cursor, restoreProgress } = await getPullState(transaction);
  if (restoreProgress < 1) return { goalsToAnnounce: [], isDeferred: true };

  const hasRemainingPages = await isPullIncomplete(transaction);
  const reachedGoals: Goal[] = [];
  let isDeferred = false;
  for (const goal of await listStoredGoals(transaction)) {
    const reachedAt = await findReachedAt(transaction, goal);
    if (reachedAt !== null) reachedGoals.push({ ...goal, reachedAt });
    if (hasRemainingPages || goal.revision > cursor) isDeferred = true;
    else await saveReachedAt(transaction, goal, reachedAt);
  }
  return { goalsToAnnounce: await claimAnnouncements(transaction, reachedGoals), isDeferred };
}
