import { QueryTypes } from 'sequelize';
import type { AccountContext } from '../context.js';
import type { ApiError } from '../http/apiError.js';
import type { Measurement, MeasurementInput } from '../schemas/measurement.js';
import { getUpsertStatements } from './measurementUpsertSql.js';
import type { AccountWrite } from './sync/accountWrite.js';
import {
  createProfileNotFoundError,
  findWriteError,
  loadStoredState,
} from './sync/preconditions.js';

export type MeasurementUpsert = Measurement & { baseRevision?: number };

/**
 * Writes one measurement in one round trip, without a transaction, and returns its revision.
 * Changes nothing and returns null if the row is rejected or another write is concurrent.
 */
export async function tryUpsertMeasurement(
  { database, accountId }: AccountContext,
  id: string,
  input: MeasurementInput,
): Promise<number | null> {
  const { optimisticUpsertSql } = getUpsertStatements();
  const [writtenRow] = await database.query<{ revision: string }>(optimisticUpsertSql, {
    bind: { accountId, row: JSON.stringify({ id, ...input }) },
    type: QueryTypes.SELECT,
  });
  return writtenRow ? Number(writtenRow.revision) : null;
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
  const { lockedUpsertSql } = getUpsertStatements();
  const writtenRows = await write.database.query<{ id: string }>(lockedUpsertSql, {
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
