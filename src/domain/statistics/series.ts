import { millisecondsInDay } from 'date-fns/constants';

const CALENDAR_DATE_LENGTH = 'yyyy-MM-dd'.length;

/** The interval of local time that one point averages. */
export type BucketSize = 'hour' | 'day' | 'month';

export interface SeriesPoint {
  /** The local start of the bucket: `yyyy-MM-dd`, or `yyyy-MM-ddTHH:mm` for an hour. */
  date: string;
  /** In the stored unit of the metric. */
  value: number;
}

/**
 * Returns the days from 1970-01-01 to `date` (see `SeriesPoint.date`). Every day has the same
 * length, so the phone's time zone and daylight saving do not affect the result.
 */
export function toEpochDay(date: string): number {
  return Date.parse(date.length > CALENDAR_DATE_LENGTH ? `${date}:00Z` : date) / millisecondsInDay;
}

/** Adds the integer `dayCount` to the `yyyy-MM-dd` date. */
export function addCalendarDays(date: string, dayCount: number): string {
  const shiftedDate = new Date((toEpochDay(date) + dayCount) * millisecondsInDay);
  return shiftedDate.toISOString().slice(0, CALENDAR_DATE_LENGTH);
}

export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

interface SeriesSummary {
  minimum: number;
  maximum: number;
  firstValue: number;
  lastValue: number;
}

/** Returns null for an empty series. `points` must be in chronological order. */
export function summarizeSeries(points: readonly SeriesPoint[]): SeriesSummary | null {
  const values = points.map(({ value }) => value);
  const firstValue = values[0];
  const lastValue = values.at(-1);
  if (firstValue === undefined || lastValue === undefined) return null;
  return { minimum: Math.min(...values), maximum: Math.max(...values), firstValue, lastValue };
}
