import { INDEX_KEYS } from '@/constants/metrics';
import type { SqlReader } from '@/services/database/Database';
import type { OutboxEntry } from '@/services/database/outbox';
import { getProfile } from '@/services/database/profiles';
import { recalculateMeasurement } from '@/services/database/recalculateMeasurement';
import { getChangedFields } from '@/services/database/syncedTables';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import type { Measurement } from '@/types/measurement';

const INDEX_INPUT_KEYS = ['profileId', 'weightKg', 'impedanceOhm'] as const;

type MeasurementEntry = OutboxEntry<typeof MEASUREMENTS_TABLE>;

/** Returns the fields that `entry` sets on `row`, without the indices derived from them. */
function getInputFields(row: Measurement, entry: MeasurementEntry): Partial<Measurement> {
  if (entry.operation === 'create') {
    // The server already has this weigh-in, perhaps edited since.
    return { impedanceOhm: row.impedanceOhm ?? entry.fields.impedanceOhm ?? null };
  }
  const inputFields = { ...entry.fields };
  for (const key of INDEX_KEYS) delete inputFields[key];
  return inputFields;
}

/** Returns the fields that `entry` sets on `row`, with indices that match the merged inputs. */
export async function rebaseMeasurementFields(
  reader: SqlReader,
  row: Measurement,
  entry: MeasurementEntry,
): Promise<Partial<Measurement>> {
  const inputFields = getInputFields(row, entry);
  const mergedRow = { ...row, ...inputFields };
  if (INDEX_INPUT_KEYS.every((key) => mergedRow[key] === row[key])) return inputFields;

  const profile = await getProfile(reader, mergedRow.profileId);
  // The profile is deleted, or `applyChanges` rebases this entry again when it arrives.
  if (profile === null) return inputFields;
  const recalculatedRow = recalculateMeasurement(mergedRow, profile);
  return { ...inputFields, ...getChangedFields(MEASUREMENTS_TABLE, row, recalculatedRow) };
}
