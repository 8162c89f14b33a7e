import type { SqlReader, Transaction } from '@/services/database/Database';
import { deleteMeasurement } from '@/services/database/measurements';
import { deleteEntriesOfRows, saveEntries, selectEntries } from '@/services/database/outbox';
import { deleteRows } from '@/services/database/sql';
import type { StoredRow } from '@/services/database/syncedTables';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import { insertUnassignedReading } from '@/services/database/unassignedReadings';
import type { Measurement } from '@/types/measurement';

import { applyServerRows } from './applyServerRows';

async function wasDeletedLocally(reader: SqlReader, id: string): Promise<boolean> {
  const sql = "SELECT id FROM tombstones WHERE id = ? AND origin = 'local'";
  return (await reader.getAllAsync(sql, [id])).length > 0;
}

/** Leaves no tombstone, so that the reading can be assigned again under the same id. */
async function unassignMeasurement(
  transaction: Transaction,
  measurement: Measurement,
): Promise<void> {
  await deleteRows(transaction, MEASUREMENTS_TABLE, [measurement.id]);
  await deleteEntriesOfRows(transaction, [measurement.id]);
  // An import can have thousands of rows, and its file can be imported again.
  if (measurement.source !== 'import') {
    await insertUnassignedReading(transaction, measurement, new Date());
  }
}

/** Returns the measurement to the profile that it has on the server, keeping its other edits. */
async function revertMove(transaction: Transaction, measurement: Measurement): Promise<void> {
  const entries = await selectEntries<typeof MEASUREMENTS_TABLE>(
    transaction,
    'WHERE row_id = ? ORDER BY sequence',
    [measurement.id],
  );
  const serverRow = entries[0]?.previousRow;
  // Without a move, the next pull delivers the measurement's tombstone.
  if (!serverRow || serverRow.profileId === measurement.profileId) return;
  const entriesWithoutMove = entries.map((entry) => {
    const { profileId, ...fields } = entry.fields;
    return { ...entry, fields, errorCode: null };
  });
  await saveEntries(transaction, entriesWithoutMove);
  await applyServerRows(transaction, MEASUREMENTS_TABLE, [serverRow]);
}

/** Resolves a failed measurement whose profile has been deleted. */
export async function resolveOrphanedMeasurement(
  transaction: Transaction,
  measurement: StoredRow<typeof MEASUREMENTS_TABLE>,
): Promise<void> {
  if (await wasDeletedLocally(transaction, measurement.profileId)) {
    await deleteMeasurement(transaction, measurement.id);
  } else if (measurement.revision === 0) {
    await unassignMeasurement(transaction, measurement);
  } else {
    await revertMove(transaction, measurement);
  }
}
