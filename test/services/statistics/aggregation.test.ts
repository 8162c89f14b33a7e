import type { BucketSize } from '@/domain/statistics/series';
import type { Database } from '@/services/database/Database';
import { getHistoryRange } from '@/services/database/measurementDates';
import { insertMeasurement } from '@/services/database/measurements';
import { readChartSeries } from '@/services/statistics/readChartSeries';
import { readReportEntries } from '@/services/statistics/readReportEntries';
import type { Measurement, MetricKey } from '@/types/measurement';

import { buildMeasurement, buildProfile } from '../../support/builders';
import { openTestDatabase } from '../../support/openTestDatabase';
import { setTimeZone } from '../../support/setTimeZone';

const alex = buildProfile();
const priya = buildProfile({ name: 'Priya' });
let database: Database;

beforeEach(async () => {
  database = await openTestDatabase([alex, priya]);
});

function addMeasurement(utcTime: string, weightKg: number, overrides: Partial<Measurement> = {}) {
  const measurement = buildMeasurement(alex, {
    takenAt: `${utcTime}:00.000Z`,
    weightKg,
    ...overrides,
  });
  return database.write((transaction) => insertMeasurement(transaction, measurement));
}

function readReport(firstDate: string, lastDate = firstDate) {
  return database.read((reader) => readReportEntries(reader, alex.id, { firstDate, lastDate }));
}

function readChart(
  firstDate: string,
  lastDate: string,
  bucketSize: BucketSize,
  metricKey: MetricKey = 'weightKg',
) {
  const selection = { metricKey, range: { firstDate, lastDate }, bucketSize };
  return database.read((reader) => readChartSeries(reader, alex.id, selection));
}

describe('readReportEntries', () => {
  it('skips missing values in the averages of a day', async () => {
    await addMeasurement('2026-05-04T07:00', 70, { fatPct: 20 });
    await addMeasurement('2026-05-04T19:00', 72, { impedanceOhm: null });

    expect(await readReport('2026-05-01', '2026-05-31')).toMatchObject([
      { measurementCount: 2, values: { weightKg: 71, fatPct: 20 } },
    ]);
  });

  it('keeps the date and clock time of a weigh-in after travel', async () => {
    await addMeasurement('2026-03-01T07:00', 70);

    setTimeZone('America/Los_Angeles');

    expect(await readReport('2026-03-01', '2026-03-31')).toMatchObject([{ date: '2026-03-01' }]);
    expect(await readReport('2026-03-01')).toMatchObject([{ clockTime: '07:00' }]);
  });

  it('assigns a late weigh-in on 29 February to its local date', async () => {
    await addMeasurement('2024-03-01T05:30', 70, { utcOffsetMinutes: -360 });

    expect(await readReport('2024-02-01', '2024-02-29')).toMatchObject([{ date: '2024-02-29' }]);
  });

  it('omits the measurements of other profiles', async () => {
    await addMeasurement('2026-05-04T07:00', 58, { profileId: priya.id });

    expect(await readReport('2026-05-01', '2026-05-31')).toEqual([]);
  });
});

describe('readChartSeries', () => {
  it('averages the repeated hour of a daylight-saving day into one point', async () => {
    await addMeasurement('2026-10-25T00:30', 70, { utcOffsetMinutes: 60 });
    await addMeasurement('2026-10-25T01:30', 71);
    await addMeasurement('2026-10-25T23:59', 72);

    expect((await readChart('2026-10-25', '2026-10-25', 'hour')).points).toEqual([
      { date: '2026-10-25T01:00', value: 70.5 },
      { date: '2026-10-25T23:00', value: 72 },
    ]);
  });

  it('includes both years of a week across New Year', async () => {
    await addMeasurement('2026-12-28T00:00', 71);
    await addMeasurement('2027-01-03T23:59', 72);
    await addMeasurement('2027-01-04T00:00', 73);

    expect((await readChart('2026-12-28', '2027-01-03', 'day')).points).toEqual([
      { date: '2026-12-28', value: 71 },
      { date: '2027-01-03', value: 72 },
    ]);
  });

  it('has no point for a day on which the index is null', async () => {
    await addMeasurement('2026-05-04T07:00', 70, { fatPct: 20 });
    await addMeasurement('2026-05-05T07:00', 70, { impedanceOhm: null });

    const { points } = await readChart('2026-05-01', '2026-05-31', 'day', 'fatPct');

    expect(points).toEqual([{ date: '2026-05-04', value: 20 }]);
  });

  it('starts the trend from the days before the period', async () => {
    await addMeasurement('2026-04-29T07:00', 80);
    await addMeasurement('2026-04-30T07:00', 80);
    await addMeasurement('2026-05-01T07:00', 81);

    const { trendPoints } = await readChart('2026-05-01', '2026-05-31', 'day');

    expect(trendPoints).toEqual([{ date: '2026-05-01', value: expect.closeTo(80.13) }]);
  });
});

it('has no history range without a measurement', async () => {
  expect(await database.read((reader) => getHistoryRange(reader, alex.id))).toBeNull();
});
