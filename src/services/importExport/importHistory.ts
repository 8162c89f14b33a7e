import type { Assignment } from '@/domain/importExport/assignPeople';
import { createImportedMeasurement } from '@/domain/importExport/createImportedMeasurement';
import type { StoredWeight } from '@/domain/importExport/DuplicateIndex';
import { planImport, type ProfileRows } from '@/domain/importExport/planImport';
import { ROWS_PER_STEP, scaleProgress } from '@/domain/importExport/steps';
import { summarizePlan, type PlanSummary } from '@/domain/importExport/summarizePlan';
import type { Database, SqlReader, Transaction } from '@/services/database/Database';
import { listStoredWeights } from '@/services/database/historyQueries';
import { countMeasurements } from '@/services/database/measurementQueries';
import { deleteMeasurements, insertMeasurements } from '@/services/database/measurements';
import { createProfile, deleteProfile, getProfile } from '@/services/database/profiles';
import type { Profile } from '@/types/profile';

import { runStepsAsync, type ProgressListener } from './runStepsAsync';

const PROGRESS_AFTER_PLAN = 0.1;
const ID_COUNTER_LENGTH = 8;

/** What an import added, which is also what its undo removes. */
export interface ImportResult {
  measurementIds: string[];
  createdProfileIds: string[];
  countsByProfile: { profile: Profile; measurementCount: number }[];
  duplicateCount: number;
}

async function readStoredWeights(
  reader: SqlReader,
  assignments: readonly Assignment[],
): Promise<Map<string, StoredWeight[]>> {
  const weightsByProfileId = new Map<string, StoredWeight[]>();
  for (const { target } of assignments) {
    if (target?.kind !== 'existing' || weightsByProfileId.has(target.profile.id)) continue;
    weightsByProfileId.set(target.profile.id, await listStoredWeights(reader, target.profile.id));
  }
  return weightsByProfileId;
}

export async function previewImport(
  database: Database,
  assignments: readonly Assignment[],
  onProgress?: ProgressListener,
): Promise<PlanSummary> {
  const storedWeights = await database.read((reader) => readStoredWeights(reader, assignments));
  const planningSteps = scaleProgress(planImport(assignments, storedWeights), 0, 0.5);
  const plan = await runStepsAsync(planningSteps, onProgress);
  return runStepsAsync(scaleProgress(summarizePlan(plan), 0.5, 1), onProgress);
}

async function resolveProfile(
  transaction: Transaction,
  target: ProfileRows['target'],
  createUuid: () => string,
): Promise<Profile> {
  if (target.kind === 'new') {
    const createdAt = new Date().toISOString();
    return createProfile(transaction, { ...target.profile, id: createUuid(), createdAt });
  }
  const profile = await getProfile(transaction, target.profile.id);
  if (profile === null) throw new Error(`profileId ${target.profile.id} does not exist`);
  return profile;
}

/**
 * Returns UUIDs that count up in their last digits, so that each insert touches few pages of
 * SQLite's id indexes. They are not derived from the rows: a deletion is final, so derived ids could
 * not be imported again after an undo.
 */
function createIdSequence(randomUuid: string): () => string {
  const prefix = randomUuid.slice(0, -ID_COUNTER_LENGTH);
  let idCount = 0;
  return () => {
    idCount += 1;
    return prefix + String(idCount).padStart(ID_COUNTER_LENGTH, '0');
  };
}

/**
 * Adds all new rows in one transaction; a weigh-in meanwhile is written after it. Checks for
 * duplicates again, because a sync may have added measurements since the preview.
 */
export function importHistory(
  database: Database,
  assignments: readonly Assignment[],
  createUuid: () => string,
  onProgress?: ProgressListener,
): Promise<ImportResult> {
  return database.write(async (transaction) => {
    const storedWeights = await readStoredWeights(transaction, assignments);
    const planningSteps = scaleProgress(
      planImport(assignments, storedWeights),
      0,
      PROGRESS_AFTER_PLAN,
    );
    const plan = await runStepsAsync(planningSteps, onProgress);
    const createId = createIdSequence(createUuid());
    const result: ImportResult = {
      measurementIds: [],
      createdProfileIds: [],
      countsByProfile: [],
      duplicateCount: plan.duplicateRows.length,
    };

    for (const { target, rows } of plan.groups) {
      const profile = await resolveProfile(transaction, target, createUuid);
      if (target.kind === 'new') result.createdProfileIds.push(profile.id);
      result.countsByProfile.push({ profile, measurementCount: rows.length });

      for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STEP) {
        const chunk = rows.slice(startIndex, startIndex + ROWS_PER_STEP);
        const measurements = chunk.map((row) =>
          createImportedMeasurement(row, profile, createId()),
        );
        result.measurementIds.push(...(await insertMeasurements(transaction, measurements)));
        const insertedFraction = result.measurementIds.length / plan.newCount;
        onProgress?.(PROGRESS_AFTER_PLAN + insertedFraction * (1 - PROGRESS_AFTER_PLAN));
      }
    }
    return result;
  });
}

/** Keeps a profile that the import created if it has received another measurement since. */
export function undoImport(
  database: Database,
  { measurementIds, createdProfileIds }: ImportResult,
  onProgress?: ProgressListener,
): Promise<void> {
  return database.write(async (transaction) => {
    for (let startIndex = 0; startIndex < measurementIds.length; startIndex += ROWS_PER_STEP) {
      onProgress?.(startIndex / measurementIds.length);
      await deleteMeasurements(
        transaction,
        measurementIds.slice(startIndex, startIndex + ROWS_PER_STEP),
      );
    }
    for (const profileId of createdProfileIds) {
      const remainingCount = await countMeasurements(transaction, profileId);
      if (remainingCount === 0) await deleteProfile(transaction, profileId);
    }
  });
}
