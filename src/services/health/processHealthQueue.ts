import { planSampleChanges, type SampleChange } from '@/domain/health/planSampleChanges';
import type { Database } from '@/services/database/Database';
import {
  deleteHealthQueueEntries,
  listHealthQueueEntries,
  markHealthQueueEntryFailed,
  type HealthQueueEntry,
} from '@/services/database/healthStoreQueue';
import { deleteWrittenSample, saveWrittenSample } from '@/services/database/healthStoreSamples';
import { getHealthStoreState, updateLastWrittenAt } from '@/services/database/healthStoreState';
import type { HealthSink } from '@/services/device/HealthSink';
import type { HealthMetricKey } from '@/types/healthStore';

interface QueueContext {
  database: Database;
  healthSink: HealthSink;
  linkedAt: string;
  grantedMetricKeys: HealthMetricKey[];
}

async function applyChange(
  { database, healthSink }: QueueContext,
  { operation, sample }: SampleChange,
): Promise<void> {
  if (operation === 'delete') {
    await healthSink.deleteSample(sample);
    await database.write((transaction) => deleteWrittenSample(transaction, sample));
  } else {
    await healthSink.writeSample(sample);
    await database.write((transaction) => saveWrittenSample(transaction, sample));
  }
}

/**
 * Without the permission for a metric, its insertion is dropped. Its update or deletion leaves the
 * entry incomplete, because the health store holds an outdated value until the permission returns.
 */
async function processEntry(
  context: QueueContext,
  entry: HealthQueueEntry,
): Promise<{ isComplete: boolean; hasWritten: boolean }> {
  const result = { isComplete: true, hasWritten: false };
  for (const change of planSampleChanges(entry, context.linkedAt, Date.now())) {
    if (context.grantedMetricKeys.includes(change.sample.metricKey)) {
      await applyChange(context, change);
      if (change.operation !== 'delete') result.hasWritten = true;
    } else if (change.operation !== 'insert') {
      result.isComplete = false;
    }
  }
  return result;
}

/** Returns the count of failed entries. They stay in the queue and do not block later ones. */
async function processPage(context: QueueContext, entries: HealthQueueEntry[]): Promise<number> {
  const { database } = context;
  const completedSequences: number[] = [];
  let failureCount = 0;
  let hasWritten = false;
  for (const entry of entries) {
    try {
      const result = await processEntry(context, entry);
      if (result.isComplete) completedSequences.push(entry.sequence);
      hasWritten ||= result.hasWritten;
    } catch {
      failureCount += 1;
      await database.write((transaction) =>
        markHealthQueueEntryFailed(transaction, entry.sequence),
      );
    }
  }
  await database.write(async (transaction) => {
    await deleteHealthQueueEntries(transaction, completedSequences);
    if (hasWritten) await updateLastWrittenAt(transaction, new Date());
  });
  return failureCount;
}

/** Attempts each entry once. Does nothing while the link is disabled or access is missing. */
export async function processHealthQueue(
  database: Database,
  healthSink: HealthSink,
): Promise<{ failureCount: number }> {
  const { linkedAt } = await database.read(getHealthStoreState);
  if (linkedAt === null) return { failureCount: 0 };
  const { status, grantedMetricKeys } = await healthSink.getAccess();
  if (status !== 'granted') return { failureCount: 0 };

  const context = { database, healthSink, linkedAt, grantedMetricKeys };
  let failureCount = 0;
  let afterSequence = 0;
  while (true) {
    const entries = await database.read((reader) => listHealthQueueEntries(reader, afterSequence));
    const lastEntry = entries.at(-1);
    if (lastEntry === undefined) return { failureCount };
    failureCount += await processPage(context, entries);
    afterSequence = lastEntry.sequence;
  }
}
