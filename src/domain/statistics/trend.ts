import type { DateRange } from './periods';
import { addCalendarDays, calculateMean, toEpochDay } from './series';
import type { BucketSize, SeriesPoint } from './series';

const TIME_CONSTANT_DAYS = 7;
const WARM_UP_DAYS = 60;
/** With fewer days, the trend only repeats the measurements. */
const MIN_TREND_DAY_COUNT = 3;

/** Returns the dates whose daily averages the trend of `range` is calculated from. */
export function getTrendInputRange({ firstDate, lastDate }: DateRange): DateRange {
  return { firstDate: addCalendarDays(firstDate, -WARM_UP_DAYS), lastDate };
}

/**
 * Returns the exponential moving average of `dailyWeights`, weighted by elapsed time, or an empty
 * series for fewer than `MIN_TREND_DAY_COUNT` days.
 */
export function calculateTrend(dailyWeights: readonly SeriesPoint[]): SeriesPoint[] {
  const [firstDay] = dailyWeights;
  if (firstDay === undefined || dailyWeights.length < MIN_TREND_DAY_COUNT) return [];

  let trendKg = firstDay.value;
  let previousEpochDay = toEpochDay(firstDay.date);
  return dailyWeights.map(({ date, value: weightKg }) => {
    const epochDay = toEpochDay(date);
    const elapsedDays = epochDay - previousEpochDay;
    trendKg += (1 - Math.exp(-elapsedDays / TIME_CONSTANT_DAYS)) * (weightKg - trendKg);
    previousEpochDay = epochDay;
    return { date, value: trendKg };
  });
}

/** Averages chronological `points` by calendar month. */
export function averageByMonth(points: readonly SeriesPoint[]): SeriesPoint[] {
  const valuesByMonth = new Map<string, number[]>();
  for (const { date, value } of points) {
    const month = date.slice(0, 'yyyy-MM'.length);
    const values = valuesByMonth.get(month) ?? [];
    values.push(value);
    valuesByMonth.set(month, values);
  }
  return Array.from(valuesByMonth, ([month, values]) => ({
    date: `${month}-01`,
    value: calculateMean(values),
  }));
}

/**
 * Returns the trend line of a chart. `dailyWeights` must cover `getTrendInputRange(range)`. A day
 * has one trend value, so an hourly chart gets a horizontal line.
 */
export function calculateTrendLine(
  dailyWeights: readonly SeriesPoint[],
  range: DateRange,
  bucketSize: BucketSize,
): SeriesPoint[] {
  const dailyTrend = calculateTrend(dailyWeights).filter(({ date }) => date >= range.firstDate);
  switch (bucketSize) {
    case 'hour':
      return dailyTrend.flatMap(({ date, value }) => [
        { date: `${date}T00:00`, value },
        { date: `${date}T23:00`, value },
      ]);
    case 'day':
      return dailyTrend;
    case 'month':
      return averageByMonth(dailyTrend);
  }
}
