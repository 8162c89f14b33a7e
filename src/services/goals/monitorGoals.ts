import type { Database } from '@/services/database/Database';
import { GOALS_TABLE, MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import type { Goal } from '@/types/goal';
import type { Unsubscribe } from '@/types/subscription';

import { reconcileGoals } from './reconcileGoals';

/** Lets the screens query a new measurement first, and merges the commits of one sync. */
const DEBOUNCE_DELAY_MS = 700;

/** Reconciles the goals now and after each relevant commit. Calls `onGoalReached` once per goal. */
export function monitorGoals(database: Database, onGoalReached: (goal: Goal) => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let needsRetry = false;
  let isStopped = false;

  async function runReconciliation(): Promise<void> {
    try {
      const { goalsToAnnounce, isDeferred } = await database.write(reconcileGoals);
      needsRetry = isDeferred;
      for (const goal of goalsToAnnounce) onGoalReached(goal);
    } catch (error) {
      needsRetry = true;
      if (!isStopped) console.error('Goal reconciliation failed', error);
    }
  }

  const unsubscribe = database.subscribe((tableNames) => {
    if (!needsRetry && !tableNames.has(MEASUREMENTS_TABLE) && !tableNames.has(GOALS_TABLE)) return;
    clearTimeout(timeoutId);
    timeoutId = setTimeout(runReconciliation, DEBOUNCE_DELAY_MS);
  });
  void runReconciliation();

  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
