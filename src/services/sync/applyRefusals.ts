import type { Transaction } from '@/services/database/Database';
import { IN_JSON_ARRAY } from '@/services/database/sql';
import { HAS_PROFILE, selectStoredRows } from '@/services/database/syncedRowQueries';
import { GOALS_TABLE, MEASUREMENTS_TABLE, OUTBOX_TABLE } from '@/services/database/tableNames';

import { applyTombstones } from './applyTombstones';
import { resolveOrphanedMeasurement } from './resolveOrphanedMeasurement';
import type { Upload } from './Upload';

interface Refusal {
  rowId: string;
  errorCode: string;
}

function serializeRowIds(refusals: Refusal[]): string {
  return JSON.stringify(refusals.map(({ rowId }) => rowId));
}

async function markEntriesFailed(
  transaction: Transaction,
  { tableName, maxSequence }: Upload,
  refusals: Refusal[],
): Promise<void> {
  for (const errorCode of new Set(refusals.map((refusal) => refusal.errorCode))) {
    const matchingRefusals = refusals.filter((refusal) => refusal.errorCode === errorCode);
    await transaction.runAsync(
      `UPDATE outbox SET error_code = ? WHERE row_id ${IN_JSON_ARRAY} AND sequence <= ?`,
      [errorCode, serializeRowIds(matchingRefusals), maxSequence],
    );
  }
  transaction.markChanged(OUTBOX_TABLE);
  transaction.markChanged(tableName);
}

/**
 * Resolves the refused rows whose profile is deleted. `profile_not_found` does not prove that: the
 * server also lacks a profile that it refused or lost. Pulling the tombstone sends the rows again.
 */
async function resolveOrphanedRows(
  transaction: Transaction,
  { tableName, maxSequence }: Upload,
  refusals: Refusal[],
): Promise<void> {
  // A later entry is sent together with the failed ones, and may correct them.
  const clauses = `WHERE id ${IN_JSON_ARRAY} AND NOT ${HAS_PROFILE}
    AND NOT EXISTS (SELECT 1 FROM outbox WHERE row_id = ${tableName}.id AND sequence > ?)`;
  const params = [serializeRowIds(refusals), maxSequence];

  if (tableName === MEASUREMENTS_TABLE) {
    for (const measurement of await selectStoredRows(transaction, tableName, clauses, params)) {
      await resolveOrphanedMeasurement(transaction, measurement);
    }
  } else if (tableName === GOALS_TABLE) {
    const goals = await selectStoredRows(transaction, tableName, clauses, params);
    const goalIds = goals.map(({ id }) => id);
    await applyTombstones(transaction, tableName, goalIds);
  }
}

export async function applyRefusals(
  transaction: Transaction,
  upload: Upload,
  refusals: Refusal[],
): Promise<void> {
  if (refusals.length === 0) return;
  await markEntriesFailed(transaction, upload, refusals);
  await resolveOrphanedRows(transaction, upload, refusals);
}
