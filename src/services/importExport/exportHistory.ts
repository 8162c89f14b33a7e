import { createExportFileName } from '@/domain/importExport/createExportFileName';
import { chooseBucketSize } from '@/domain/importExport/dateRanges';
import { CSV_HEADER_LINE, formatCsvLines } from '@/domain/importExport/formatHistoryCsv';
import { renderReportHtml } from '@/domain/importExport/pdf/renderReportHtml';
import type { ReportSettings } from '@/domain/importExport/pdf/ReportData';
import type { DateRange } from '@/domain/statistics/periods';
import type { Database } from '@/services/database/Database';
import { getHistoryExtent, listMeasurementPage } from '@/services/database/historyQueries';
import { readChartSeries } from '@/services/statistics/readChartSeries';
import type { Measurement } from '@/types/measurement';
import type { Profile } from '@/types/profile';

import type { ProgressListener } from './runStepsAsync';

interface ExportFile {
  fileName: string;
  content: string;
}

/** Releases the database between pages, so that an export does not delay a weigh-in. */
async function forEachPage(
  database: Database,
  profileId: string,
  range: DateRange | null,
  visitPage: (page: Measurement[]) => void,
): Promise<void> {
  const readPage = (previous?: Measurement): Promise<Measurement[]> =>
    database.read((reader) => listMeasurementPage(reader, profileId, range, previous));
  for (let page = await readPage(); page.length > 0; page = await readPage(page.at(-1))) {
    visitPage(page);
  }
}

/** Returns null if there is nothing to export. A null `range` is the whole history. */
export async function createCsvExport(
  database: Database,
  profiles: readonly Profile[],
  range: DateRange | null,
  onProgress?: ProgressListener,
): Promise<ExportFile | null> {
  const profileIds = profiles.map(({ id }) => id);
  const extent = await database.read((reader) => getHistoryExtent(reader, profileIds, range));
  if (extent === null) return null;

  const chunks = [CSV_HEADER_LINE];
  let exportedCount = 0;
  for (const profile of profiles) {
    await forEachPage(database, profile.id, range, (page) => {
      chunks.push(formatCsvLines(page, profile));
      exportedCount += page.length;
      onProgress?.(exportedCount / extent.measurementCount);
    });
  }
  const onlyProfile = profiles.length === 1 ? profiles[0] : undefined;
  return {
    fileName: createExportFileName(onlyProfile?.name ?? 'family', range ?? extent, 'csv'),
    content: chunks.join(''),
  };
}

/** Returns the report's HTML, or null if `range` is empty. A null `range` is the whole history. */
export async function createReportExport(
  database: Database,
  profile: Profile,
  range: DateRange | null,
  settings: ReportSettings,
): Promise<ExportFile | null> {
  const extent = await database.read((reader) => getHistoryExtent(reader, [profile.id], range));
  if (extent === null) return null;

  const reportRange = range ?? extent;
  const measurements: Measurement[] = [];
  await forEachPage(database, profile.id, reportRange, (page) => measurements.push(...page));
  const weightSeries = await database.read((reader) =>
    readChartSeries(reader, profile.id, {
      metricKey: 'weightKg',
      range: reportRange,
      bucketSize: chooseBucketSize(reportRange),
    }),
  );
  return {
    fileName: createExportFileName(profile.name, reportRange, 'pdf'),
    content: renderReportHtml({ ...settings, profile, measurements, weightSeries }),
  };
}
