import type { HealthSample } from '@/types/healthStore';

import type { SqlReader, Transaction } from './Database';
import { IN_JSON_ARRAY, replaceRows, toSelectList } from './sql';

// The record of what this phone has written to its health store.

const FIELD_NAMES = [
  'measurementId',
  'metricKey',
  'value',
  'takenAt',
  'source',
  'version',
] as const;

export function listWrittenSamples(
  reader: SqlReader,
  measurementIds: readonly string[],
): Promise<HealthSample[]> {
  return reader.getAllAsync<HealthSample>(
    `SELECT ${toSelectList(FIELD_NAMES)} FROM health_store_samples
     WHERE measurement_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(measurementIds)],
  );
}

export function saveWrittenSample(transaction: Transaction, sample: HealthSample): Promise<void> {
  return replaceRows(transaction, 'health_store_samples', FIELD_NAMES, [sample]);
}

export async function deleteWrittenSample(
  transaction: Transaction,
  { measurementId, metricKey }: HealthSample,
): Promise<void> {
  await transaction.runAsync(
    'DELETE FROM health_store_samples WHERE measurement_id = ? AND metric_key = ?',
    [measurementId, metricKey],
  );
}
