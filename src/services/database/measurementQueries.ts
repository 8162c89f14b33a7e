import type { SqlValue } from '@/services/device/DatabaseProvider';
import type { Measurement } from '@/types/measurement';
import type { WithSyncState } from '@/types/sync';

import type { SqlReader } from './Database';
import { findKnownIds, HAS_PROFILE, selectRowsWithSyncState } from './syncedRowQueries';
import { MEASUREMENTS_TABLE } from './tableNames';

// A unary plus keeps the query planner from choosing its index by that term.
const OLDEST_FIRST = 'ORDER BY +taken_at, id';
const NEWEST_ONLY = 'ORDER BY taken_at DESC, id DESC LIMIT 1';

/**
 * Returns the measurements that match the SQL `condition`, except those of deleted profiles.
 * `(profile_id, taken_at)` and `(profile_id, local_date, local_time)` are indexed; `local_date` is
 * `yyyy-MM-dd` and `local_time` is `HH:mm:ss`, in the time zone of the weigh-in.
 */
export function selectMeasurements(
  reader: SqlReader,
  condition: string,
  params: SqlValue[],
  orderClause = OLDEST_FIRST,
): Promise<WithSyncState<Measurement>[]> {
  const clauses = `WHERE (${condition}) AND +${HAS_PROFILE} ${orderClause}`;
  return selectRowsWithSyncState(reader, MEASUREMENTS_TABLE, clauses, params);
}

export async function getMeasurement(
  reader: SqlReader,
  measurementId: string,
): Promise<WithSyncState<Measurement> | null> {
  const rows = await selectMeasurements(reader, 'id = ?', [measurementId]);
  return rows[0] ?? null;
}

export async function getLatestMeasurement(
  reader: SqlReader,
  profileId: string,
): Promise<WithSyncState<Measurement> | null> {
  const rows = await selectMeasurements(reader, 'profile_id = ?', [profileId], NEWEST_ONLY);
  return rows[0] ?? null;
}

/** Returns the measurement of the same profile that directly precedes the given one. */
export async function getPreviousMeasurement(
  reader: SqlReader,
  { id, profileId, takenAt }: Pick<Measurement, 'id' | 'profileId' | 'takenAt'>,
): Promise<WithSyncState<Measurement> | null> {
  const condition = 'profile_id = ? AND (taken_at, id) < (?, ?)';
  const rows = await selectMeasurements(reader, condition, [profileId, takenAt, id], NEWEST_ONLY);
  return rows[0] ?? null;
}

export async function countMeasurements(reader: SqlReader, profileId: string): Promise<number> {
  const [row] = await reader.getAllAsync<{ rowCount: number }>(
    `SELECT COUNT(*) AS rowCount FROM measurements WHERE profile_id = ? AND ${HAS_PROFILE}`,
    [profileId],
  );
  return row?.rowCount ?? 0;
}

/** Returns true if `measurementId` is stored or was deleted. Ignores unassigned readings. */
export async function isKnownMeasurementId(
  reader: SqlReader,
  measurementId: string,
): Promise<boolean> {
  const knownIds = await findKnownIds(reader, MEASUREMENTS_TABLE, [measurementId]);
  return knownIds.has(measurementId);
}
