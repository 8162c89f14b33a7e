import type { DateRange } from '@/domain/statistics/periods';
import type { ReportEntry } from '@/domain/statistics/reportRows';
import { getLocalDateTime } from '@/domain/time/localTime';
import type { SqlReader } from '@/services/database/Database';
import { listDailyAverages } from '@/services/database/measurementAverages';
import { selectMeasurements } from '@/services/database/measurementQueries';

async function readMeasurementEntries(
  reader: SqlReader,
  profileId: string,
  date: string,
): Promise<ReportEntry[]> {
  const measurements = await selectMeasurements(
    reader,
    'profile_id = ? AND local_date = ?',
    [profileId, date],
    'ORDER BY local_time DESC',
  );
  return measurements.map((measurement) => ({
    kind: 'measurement',
    date,
    values: measurement,
    syncState: measurement.syncState,
    measurementId: measurement.id,
    clockTime: getLocalDateTime(measurement).slice('yyyy-MM-ddT'.length, 'yyyy-MM-ddTHH:mm'.length),
  }));
}

/** Returns each measurement of a one-day `range`, or else each day's averages; newest first. */
export async function readReportEntries(
  reader: SqlReader,
  profileId: string,
  range: DateRange,
): Promise<ReportEntry[]> {
  if (range.firstDate === range.lastDate) {
    return readMeasurementEntries(reader, profileId, range.firstDate);
  }
  const days = await listDailyAverages(reader, profileId, range);
  return days.map(({ date, syncState, measurementCount, ...values }) => ({
    kind: 'dailyAverage',
    date,
    values,
    syncState,
    measurementCount,
  }));
}
