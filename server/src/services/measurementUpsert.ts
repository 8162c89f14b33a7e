import { QueryTypes, type AbstractDataType } from 'sequelize';
import type { ApiError } from '../http/apiError.js';
import { MeasurementModel } from '../models/measurement.js';
import type { Measurement } from '../schemas/measurement.js';
import type { AccountWrite } from './sync/accountWrite.js';
import {
  createProfileNotFoundError,
  findWriteError,
  loadStoredState,
} from './sync/preconditions.js';

export type MeasurementUpsert = Measurement & { baseRevision?: number };

/**
 * Builds a statement that writes those of `$rows` whose profile exists, that have no tombstone and
 * whose `baseRevision` is not stale. The conditions are scalar subqueries, which are always index
 * lookups; with EXISTS the planner can choose a join that reads all of the account's rows.
 */
function buildUpsertSql(): string {
  const columns = Object.entries(MeasurementModel.getAttributes())
    .filter(([name]) => name !== 'accountId')
    .map(([name, { field = name, type }]) => ({
      name,
      field,
      sqlType: (type as AbstractDataType).toSql(),
    }));
  return `
    INSERT INTO measurements (account_id, ${columns.map(({ field }) => field).join()})
    SELECT $accountId, ${columns.map(({ name }) => `"${name}"`).join()}
    FROM json_to_recordset($rows) AS input(
      "baseRevision" bigint, ${columns.map(({ name, sqlType }) => `"${name}" ${sqlType}`).join()}
    )
    WHERE (SELECT true FROM profiles WHERE account_id = $accountId AND id = input."profileId")
      AND (
        SELECT true FROM tombstones
        WHERE account_id = $accountId AND id = input.id AND entity = 'measurement'
      ) IS NULL
      AND (
        SELECT revision = input."baseRevision" FROM measurements
        WHERE account_id = $accountId AND id = input.id
      ) IS NOT FALSE
    ON CONFLICT (account_id, id) DO UPDATE
    SET ${columns.map(({ field }) => `${field} = excluded.${field}`).join()}
    RETURNING id`;
}

/**
 * Writes `upserts`, whose ids must be distinct, and returns the errors of the rejected ones by id.
 * Takes one round trip if none is rejected.
 */
export async function upsertMeasurements(
  write: AccountWrite,
  upserts: MeasurementUpsert[],
): Promise<Map<string, ApiError<Measurement>>> {
  if (upserts.length === 0) return new Map();
  const writtenRows = await write.database.query<{ id: string }>(buildUpsertSql(), {
    bind: { accountId: write.accountId, rows: JSON.stringify(upserts) },
    type: QueryTypes.SELECT,
    transaction: write.transaction,
  });
  if (writtenRows.length === upserts.length) return new Map();

  const writtenIds = new Set(writtenRows.map((row) => row.id));
  const rejectedUpserts = upserts.filter((upsert) => !writtenIds.has(upsert.id));
  const rejectedIds = rejectedUpserts.map((upsert) => upsert.id);
  const state = await loadStoredState(write, 'measurement', rejectedIds);
  // A conflict takes precedence over a missing profile: the current row may have another profile.
  return new Map(
    rejectedUpserts.map((upsert) => [
      upsert.id,
      findWriteError(state, upsert) ?? createProfileNotFoundError(upsert.profileId),
    ]),
  );
}
