import type { StoredWeight } from '@/domain/importExport/DuplicateIndex';
import type { DateRange } from '@/domain/statistics/periods';
import type { Measurement } from '@/types/measurement';

import type { SqlReader } from './Database';
import { selectMeasurements } from './measurementQueries';
import { IN_JSON_ARRAY } from './sql';

const ALL_DATES: DateRange = { firstDate: '0000-01-01', lastDate: '9999-12-31' };
const PAGE_SIZE = 500;

/** The dates of the first and the last of `measurementCount` measurements. */
export interface HistoryExtent extends DateRange {
  measurementCount: number;
}

/** Returns null if `profileIds` have no measurement in `range`. A null `range` is unbounded. */
export async function getHistoryExtent(
  reader: SqlReader,
  profileIds: readonly string[],
  range: DateRange | null,
): Promise<HistoryExtent | null> {
  const { firstDate, lastDate } = range ?? ALL_DATES;
  const [extent] = await reader.getAllAsync<HistoryExtent>(
    `SELECT COUNT(*) AS measurementCount, MIN(local_date) AS firstDate, MAX(local_date) AS lastDate
     FROM measurements WHERE profile_id ${IN_JSON_ARRAY} AND local_date BETWEEN ? AND ?`,
    [JSON.stringify(profileIds), firstDate, lastDate],
  );
  return extent && extent.measurementCount > 0 ? extent : null;
}

/** Returns the page of measurements that follows `previous`, oldest first. */
export function listMeasurementPage(
  reader: SqlReader,
  profileId: string,
  range: DateRange | null,
  previous?: Pick<Measurement, 'takenAt' | 'id'>,
): Promise<Measurement[]> {
  const { firstDate, lastDate } = range ?? ALL_DATES;
  // The unary plus selects the index on taken_at, so that no page sorts the whole range.
  return selectMeasurements(
    reader,
    'profile_id = ? AND (taken_at, id) > (?, ?) AND +local_date BETWEEN ? AND ?',
    [profileId, previous?.takenAt ?? '', previous?.id ?? '', firstDate, lastDate],
    `ORDER BY taken_at, id LIMIT ${PAGE_SIZE}`,
  );
}

/** Returns what the duplicate check needs of each measurement of `profileId`. */
export function listStoredWeights(reader: SqlReader, profileId: string): Promise<StoredWeight[]> {
  return reader.getAllAsync<StoredWeight>(
    `SELECT taken_at AS takenAt, utc_offset_minutes AS utcOffsetMinutes, weight_kg AS weightKg
     FROM measurements WHERE profile_id = ?`,
    [profileId],
  );
}
