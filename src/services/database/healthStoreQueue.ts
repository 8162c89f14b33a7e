import type { MeasurementSamples, OwnerMeasurement } from '@/domain/health/planSampleChanges';

import type { SqlReader, Transaction } from './Database';
import { listWrittenSamples } from './healthStoreSamples';
import { IN_JSON_ARRAY, toSelectList } from './sql';

// Triggers on `measurements` fill this queue. A measurement that changes again gets a new
// `sequence`, so deleting a processed entry never discards a newer change.

export const HEALTH_STORE_QUEUE_TABLE = 'health_store_queue';

const PAGE_SIZE = 100;

export interface HealthQueueEntry extends MeasurementSamples {
  sequence: number;
}

function listOwnerMeasurements(reader: SqlReader, ids: string[]): Promise<OwnerMeasurement[]> {
  // The correlated subquery keeps SQLite on the primary key instead of scanning the owner's rows.
  return reader.getAllAsync<OwnerMeasurement>(
    `SELECT ${toSelectList(['id', 'takenAt', 'source', 'weightKg', 'fatPct'])} FROM measurements
     WHERE id ${IN_JSON_ARRAY}
       AND (SELECT is_owner FROM profiles WHERE profiles.id = measurements.profile_id)`,
    [JSON.stringify(ids)],
  );
}

/** Returns the next page of entries after `afterSequence`, oldest first. */
export async function listHealthQueueEntries(
  reader: SqlReader,
  afterSequence: number,
): Promise<HealthQueueEntry[]> {
  const rows = await reader.getAllAsync<{ sequence: number; id: string }>(
    `SELECT sequence, measurement_id AS id FROM health_store_queue
     WHERE sequence > ? ORDER BY sequence LIMIT ?`,
    [afterSequence, PAGE_SIZE],
  );
  if (rows.length === 0) return [];

  const ids = rows.map(({ id }) => id);
  const measurements = await listOwnerMeasurements(reader, ids);
  const samples = await listWrittenSamples(reader, ids);
  return rows.map(({ sequence, id }) => ({
    sequence,
    measurement: measurements.find((measurement) => measurement.id === id) ?? null,
    writtenSamples: samples.filter((sample) => sample.measurementId === id),
  }));
}

export async function deleteHealthQueueEntries(
  transaction: Transaction,
  sequences: readonly number[],
): Promise<void> {
  await transaction.runAsync(`DELETE FROM health_store_queue WHERE sequence ${IN_JSON_ARRAY}`, [
    JSON.stringify(sequences),
  ]);
  transaction.markChanged(HEALTH_STORE_QUEUE_TABLE);
}

export async function markHealthQueueEntryFailed(
  transaction: Transaction,
  sequence: number,
): Promise<void> {
  await transaction.runAsync('UPDATE health_store_queue SET has_failed = TRUE WHERE sequence = ?', [
    sequence,
  ]);
  transaction.markChanged(HEALTH_STORE_QUEUE_TABLE);
}

export async function countFailedHealthQueueEntries(reader: SqlReader): Promise<number> {
  const [row] = await reader.getAllAsync<{ count: number }>(
    'SELECT COUNT(*) AS count FROM health_store_queue WHERE has_failed',
    [],
  );
  return row?.count ?? 0;
}
