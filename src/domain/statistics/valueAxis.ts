import { METRICS } from '@/constants/metrics';
import { POUNDS_PER_STONE } from '@/domain/units/conversion';
import type { UnitFormatter } from '@/domain/units/createUnitFormatter';
import { formatNumber } from '@/domain/units/numberFormatting';
import { roundHalfUp } from '@/domain/units/rounding';
import type { MetricKey } from '@/types/measurement';

const DECIMAL_STEPS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000];
/** In pounds. */
const STONE_STEPS = [1, 2, 4, 7, 14, 28, 70, 140, 280];
const MAX_INTERVAL_COUNT = 5;
const PADDING_RATIO = 0.12;
/** The axis spans at least this fraction of the values, so that noise does not fill the chart. */
const MIN_SPAN_RATIO = 0.025;
const MIN_SPAN_RESOLUTION_STEPS = 8;
/** A goal further from the values than this many spans would flatten the line. */
const MAX_GOAL_DISTANCE_SPANS = 2;

/** All values are in the display unit. */
interface ValueAxis {
  minimum: number;
  maximum: number;
  ticks: { value: number; label: string }[];
}

function formatStoneTick(totalPounds: number): string {
  const stones = Math.floor(totalPounds / POUNDS_PER_STONE);
  const pounds = totalPounds % POUNDS_PER_STONE;
  return pounds === 0 ? `${stones} st` : `${stones} st ${pounds}`;
}

function getExtent(values: number[], goalValue: number | null, resolution: number): number[] {
  const lowestValue = Math.min(...values);
  const highestValue = Math.max(...values);
  const midpoint = (lowestValue + highestValue) / 2;
  const span = Math.max(
    highestValue - lowestValue,
    midpoint * MIN_SPAN_RATIO,
    resolution * MIN_SPAN_RESOLUTION_STEPS,
  );
  const extent = [midpoint - span / 2, midpoint + span / 2];
  if (goalValue === null) return extent;
  const goalDistance = Math.abs(goalValue - midpoint) - span / 2;
  return goalDistance <= span * MAX_GOAL_DISTANCE_SPANS ? [...extent, goalValue] : extent;
}

/**
 * Returns an axis with round ticks that covers the non-empty `values`, and `goalValue` unless it is
 * distant. Both are in the display unit.
 */
export function createValueAxis(
  values: number[],
  goalValue: number | null,
  metricKey: MetricKey,
  { weightUnit }: Pick<UnitFormatter, 'weightUnit'>,
): ValueAxis {
  const resolution = 1 / 10 ** METRICS[metricKey].decimals;
  const extent = getExtent(values, goalValue, resolution);
  const padding = (Math.max(...extent) - Math.min(...extent)) * PADDING_RATIO;
  const minimum = Math.max(0, Math.min(...extent) - padding);
  const maximum = Math.max(...extent) + padding;

  const isStone = metricKey === 'weightKg' && weightUnit === 'st';
  const minimumStep = Math.max(resolution, (maximum - minimum) / MAX_INTERVAL_COUNT);
  const steps = isStone ? STONE_STEPS : DECIMAL_STEPS;
  const step = steps.find((candidate) => candidate >= minimumStep) ?? Math.ceil(minimumStep);

  const ticks: ValueAxis['ticks'] = [];
  for (let index = Math.ceil(minimum / step); index * step <= maximum; index += 1) {
    const value = roundHalfUp(index * step, 1);
    const label = isStone ? formatStoneTick(value) : formatNumber(value, step < 1 ? 1 : 0);
    ticks.push({ value, label });
  }
  return { minimum, maximum, ticks };
}
