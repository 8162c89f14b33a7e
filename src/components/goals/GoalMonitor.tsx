import { useEffect, useState, type ReactElement } from 'react';

import { useSession } from '@/hooks/useSession';
import { monitorGoals } from '@/services/goals/monitorGoals';
import { playHaptic } from '@/services/haptics';
import type { Goal } from '@/types/goal';

import { GoalReachedSheet } from './GoalReachedSheet';

/** Keeps `reachedAt` of every profile's goal up to date, and announces each reached goal once. */
export const GoalMonitor = (): ReactElement[] => {
  const { database } = useSession();
  const [reachedGoals, setReachedGoals] = useState<Goal[]>([]);

  useEffect(
    () =>
      monitorGoals(database, (goal) => {
        playHaptic('success');
        setReachedGoals((goals) => [...goals, goal]);
      }),
    [database],
  );

  return reachedGoals.map((goal) => (
    <GoalReachedSheet
      key={goal.id}
      goal={goal}
      onClose={() => setReachedGoals((goals) => goals.filter(({ id }) => id !== goal.id))}
    />
  ));
};
