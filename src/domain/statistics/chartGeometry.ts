import { KG_PER_POUND } from '@/domain/units/conversion';
import type { UnitFormatter } from '@/domain/units/createUnitFormatter';
import type { MetricKey } from '@/types/measurement';

import { createAreaPath, createLinePaths, type ChartPoint } from './chartPaths';
import type { DateRange } from './periods';
import { toEpochDay, type BucketSize, type SeriesPoint } from './series';
import { createTimeAxis } from './timeAxis';
import { createValueAxis } from './valueAxis';

/** Separates the line of a distant goal from the part of the plot that is to scale. */
const DISTANT_GOAL_MARGIN = 22;

export interface ChartSeries {
  metricKey: MetricKey;
  range: DateRange;
  bucketSize: BucketSize;
  /** Chronological. A bucket without a value has no point. */
  points: SeriesPoint[];
  trendPoints: SeriesPoint[];
}

/** The edges of the plot area. Labels lie outside it. */
interface PlotBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface ChartOptions {
  plot: PlotBounds;
  formatter: UnitFormatter;
  goalKg?: number | null;
  uses24HourClock?: boolean;
}

/** A goal `above` or `below` the value axis is drawn at that edge of the plot. */
export type GoalPosition = 'inside' | 'above' | 'below';

export interface ChartGeometry {
  plot: PlotBounds;
  points: ChartPoint[];
  linePath: string;
  gapPath: string;
  areaPath: string;
  trendPath: string;
  goalLine: { y: number; position: GoalPosition } | null;
  valueTicks: { y: number; label: string }[];
  timeTicks: { x: number; label: string }[];
}

type Interval = [start: number, end: number];

/** Maps `domain` linearly onto `output`; a domain of length 0 maps to the midpoint. */
function createLinearScale(domain: Interval, output: Interval): (value: number) => number {
  const domainLength = domain[1] - domain[0];
  return (value) => {
    const ratio = domainLength === 0 ? 0.5 : (value - domain[0]) / domainLength;
    return output[0] + ratio * (output[1] - output[0]);
  };
}

function getGoalPosition(goalValue: number | null, [minimum, maximum]: Interval): GoalPosition {
  if (goalValue !== null && goalValue > maximum) return 'above';
  if (goalValue !== null && goalValue < minimum) return 'below';
  return 'inside';
}

/** Returns the coordinates and SVG path data of a line chart. `series.points` must not be empty. */
export function createChartGeometry(
  series: ChartSeries,
  { plot, formatter, goalKg = null, uses24HourClock = true }: ChartOptions,
): ChartGeometry {
  const { metricKey, range, bucketSize } = series;
  // Not `formatter.toDisplayValue`: its rounding would add steps to the trend line.
  const toDisplayUnit = (value: number): number =>
    formatter.getDisplayUnit(metricKey) === 'lb' ? value / KG_PER_POUND : value;
  const values = [...series.points, ...series.trendPoints].map(({ value }) => toDisplayUnit(value));
  const goalValue = goalKg === null ? null : toDisplayUnit(goalKg);
  const valueAxis = createValueAxis(values, goalValue, metricKey, formatter);
  const timeAxis = createTimeAxis(range, bucketSize, uses24HourClock);

  const valueDomain: Interval = [valueAxis.minimum, valueAxis.maximum];
  const position = getGoalPosition(goalValue, valueDomain);
  const toY = createLinearScale(valueDomain, [
    plot.bottom - (position === 'below' ? DISTANT_GOAL_MARGIN : 0),
    plot.top + (position === 'above' ? DISTANT_GOAL_MARGIN : 0),
  ]);
  const toX = createLinearScale(
    [toEpochDay(timeAxis.start), toEpochDay(timeAxis.end)],
    [plot.left, plot.right],
  );
  const toChartPoint = (point: SeriesPoint): ChartPoint => ({
    ...point,
    x: toX(toEpochDay(point.date)),
    y: toY(toDisplayUnit(point.value)),
  });
  const getGoalY = (value: number): number =>
    ({ above: plot.top, inside: toY(value), below: plot.bottom })[position];

  const points = series.points.map(toChartPoint);
  return {
    plot,
    points,
    ...createLinePaths(points, bucketSize),
    areaPath: createAreaPath(points, plot.bottom),
    trendPath: createLinePaths(series.trendPoints.map(toChartPoint), bucketSize).linePath,
    goalLine: goalValue === null ? null : { y: getGoalY(goalValue), position },
    valueTicks: valueAxis.ticks.map(({ value, label }) => ({ y: toY(value), label })),
    timeTicks: timeAxis.ticks.map(({ date, label }) => ({ x: toX(toEpochDay(date)), label })),
  };
}
