import { METRIC_KEYS } from '@/constants/metrics';
import type { DateRange } from '@/domain/statistics/periods';
import type { BucketSize, SeriesPoint } from '@/domain/statistics/series';
import type { MetricKey, MetricValues } from '@/types/measurement';
import type { SyncState } from '@/types/sync';

import type { SqlReader } from './Database';
import { toColumnName } from './sql';

/** A range scan of `measurements_by_local_date`. */
const IN_DATE_RANGE = 'profile_id = ? AND local_date BETWEEN ? AND ?';

const BUCKET_START_EXPRESSIONS: Record<BucketSize, string> = {
  hour: `local_date || 'T' || substr(local_time, 1, 2) || ':00'`,
  day: 'local_date',
  month: `substr(local_date, 1, 7) || '-01'`,
};

/** Returns the average of `metricKey` per bucket of local time, oldest first. Skips nulls. */
export function listAverages(
  reader: SqlReader,
  profileId: string,
  metricKey: MetricKey,
  { firstDate, lastDate }: DateRange,
  bucketSize: BucketSize,
): Promise<SeriesPoint[]> {
  const columnName = toColumnName(metricKey);
  return reader.getAllAsync<SeriesPoint>(
    `SELECT ${BUCKET_START_EXPRESSIONS[bucketSize]} AS date, AVG(${columnName}) AS value
     FROM measurements WHERE ${IN_DATE_RANGE} AND ${columnName} IS NOT NULL
     GROUP BY 1 ORDER BY 1`,
    [profileId, firstDate, lastDate],
  );
}

interface DailyAverages extends MetricValues {
  /** Local calendar date, `yyyy-MM-dd`. */
  date: string;
  measurementCount: number;
  /** `failed` if any measurement of the day failed, else `pending` if any is pending. */
  syncState: SyncState;
}

const AVERAGE_SELECT_LIST = METRIC_KEYS.map((key) => `AVG(${toColumnName(key)}) AS ${key}`).join();

/** 1 for a failed measurement, 0 for a pending one and NULL for a synced one. */
const HAS_FAILED_UPLOAD = `(SELECT error_code IS NOT NULL FROM outbox
  WHERE row_id = measurements.id ORDER BY sequence DESC LIMIT 1)`;

/** Returns the average of every metric per local date, newest first. Skips nulls. */
export function listDailyAverages(
  reader: SqlReader,
  profileId: string,
  { firstDate, lastDate }: DateRange,
): Promise<DailyAverages[]> {
  return reader.getAllAsync<DailyAverages>(
    `SELECT local_date AS date, COUNT(*) AS measurementCount, ${AVERAGE_SELECT_LIST},
       CASE MAX(${HAS_FAILED_UPLOAD}) WHEN 1 THEN 'failed' WHEN 0 THEN 'pending' ELSE 'synced' END
         AS syncState
     FROM measurements WHERE ${IN_DATE_RANGE}
     GROUP BY local_date ORDER BY local_date DESC`,
    [profileId, firstDate, lastDate],
  );
}
