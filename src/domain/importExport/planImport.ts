import type { Assignment, ImportTarget } from './assignPeople';
import { DuplicateIndex, type DuplicateRow, type StoredWeight } from './DuplicateIndex';
import type { TimedRow } from './prepareHistory';
import { chainSteps, forEachInSteps, scaleProgress, type Steps } from './steps';

/** The rows that go to one profile. */
export interface ProfileRows {
  target: Exclude<ImportTarget, { kind: 'skip' }>;
  rows: TimedRow[];
}

export interface ImportPlan {
  /** Only new rows, and only profiles that get some. */
  groups: ProfileRows[];
  newCount: number;
  /** In file order. */
  duplicateRows: DuplicateRow[];
}

/** Merges the people who are assigned to the same profile. */
function groupByProfile(assignments: readonly Assignment[]): Map<string, ProfileRows> {
  const groups = new Map<string, ProfileRows>();
  for (const { person, target } of assignments) {
    if (target === null || target.kind === 'skip') continue;
    const groupKey = target.kind === 'existing' ? target.profile.id : person.key;
    groups.set(groupKey, { target, rows: (groups.get(groupKey)?.rows ?? []).concat(person.rows) });
  }
  return groups;
}

export function* planImport(
  assignments: readonly Assignment[],
  storedWeightsByProfileId: ReadonlyMap<string, readonly StoredWeight[]>,
): Steps<ImportPlan> {
  const plan: ImportPlan = { groups: [], newCount: 0, duplicateRows: [] };

  yield* chainSteps([...groupByProfile(assignments)], function* ([groupKey, { target, rows }]) {
    const index = new DuplicateIndex();
    const storedWeights = storedWeightsByProfileId.get(groupKey) ?? [];
    const storedFraction = storedWeights.length / (storedWeights.length + rows.length);
    const indexingSteps = forEachInSteps(storedWeights, (weight) => index.addStoredWeight(weight));
    yield* scaleProgress(indexingSteps, 0, storedFraction);

    const newRows: TimedRow[] = [];
    const checkingSteps = forEachInSteps(rows, (row) => {
      const duplicate = index.addRow(row);
      if (duplicate) plan.duplicateRows.push(duplicate);
      else newRows.push(row);
    });
    yield* scaleProgress(checkingSteps, storedFraction, 1);
    if (newRows.length > 0) plan.groups.push({ target, rows: newRows });
    plan.newCount += newRows.length;
  });

  plan.duplicateRows.sort((a, b) => a.lineNumber - b.lineNumber);
  return plan;
}
