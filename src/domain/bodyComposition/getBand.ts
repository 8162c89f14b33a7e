import { METRICS } from '@/constants/metrics';
import { roundHalfUp } from '@/domain/units/rounding';
import type { MetricKey, MetricValues } from '@/types/measurement';

import type { Demographics } from './CompositionEstimator';
import { getNormalRange, PERCENTAGE_KEYS } from './getNormalRange';
import type { NormalRange } from './getNormalRange';

export type BandLevel = 'low' | 'normal' | 'high';

export interface Band {
  level: BandLevel;
  range: NormalRange;
}

const MASS_RESOLUTION_KG = 0.1;

/** A mass takes the level of its ratio, so that rounding never makes the two disagree. */
const RATIO_KEYS: Partial<Record<MetricKey, MetricKey>> = { weightKg: 'bmi', ...PERCENTAGE_KEYS };

function classifyValue(value: number, { minimum, maximum }: NormalRange): BandLevel {
  if (minimum !== null && value < minimum) return 'low';
  if (maximum !== null && value > maximum) return 'high';
  return 'normal';
}

/** Moves a limit of `range` by its rounding error if `massKg` would otherwise contradict `level`. */
function alignRange(range: NormalRange, massKg: number, level: BandLevel): NormalRange {
  const massLevel = classifyValue(massKg, range);
  if (massLevel === level) return range;
  if (level === 'low') return { ...range, minimum: roundHalfUp(massKg + MASS_RESOLUTION_KG, 1) };
  if (level === 'high') return { ...range, maximum: roundHalfUp(massKg - MASS_RESOLUTION_KG, 1) };
  return massLevel === 'low' ? { ...range, minimum: massKg } : { ...range, maximum: massKg };
}

/**
 * Returns the level and normal range of `key` for a measurement or for a day's averages. Returns
 * null if the value is null or has no normal range at that age.
 */
export function getBand(
  key: MetricKey,
  values: MetricValues,
  demographics: Demographics,
): Band | null {
  const value = values[key];
  const range = getNormalRange(key, values, demographics);
  if (value === null || range === null) return null;

  const roundedValue = roundHalfUp(value, METRICS[key].decimals);
  const ratioKey = RATIO_KEYS[key];
  const ratioBand = ratioKey && getBand(ratioKey, values, demographics);
  if (!ratioBand) return { level: classifyValue(roundedValue, range), range };
  return { level: ratioBand.level, range: alignRange(range, roundedValue, ratioBand.level) };
}
