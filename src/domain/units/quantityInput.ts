import type { HeightUnit, WeightUnit } from '@/types/preferences';

import {
  CM_PER_INCH,
  INCHES_PER_FOOT,
  KG_PER_POUND,
  POUNDS_PER_STONE,
  toFeetAndInches,
  toStonesAndPounds,
} from './conversion';
import { roundHalfUp } from './rounding';

const DECIMAL_PATTERN = /^\d+([.,]\d*)?$/;

/** Typed text. `minor` holds the pounds after stones, or the inches after feet. */
export interface QuantityInput {
  major: string;
  minor: string;
}

export const EMPTY_QUANTITY_INPUT: QuantityInput = { major: '', minor: '' };

/** Parses a non-negative number with a decimal comma or point; returns null for other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** Returns the total in the minor unit. An empty `minor` counts as 0. */
function parseCompoundInput(input: QuantityInput, minorUnitsPerMajor: number): number | null {
  const major = parseDecimal(input.major);
  const minor = input.minor.trim() === '' ? 0 : parseDecimal(input.minor);
  return major === null || minor === null ? null : major * minorUnitsPerMajor + minor;
}

/** Returns kilograms with two decimals, or null when `input` is not a number. */
export function parseWeightInput(input: QuantityInput, unit: WeightUnit): number | null {
  const value =
    unit === 'st' ? parseCompoundInput(input, POUNDS_PER_STONE) : parseDecimal(input.major);
  if (value === null) return null;
  return roundHalfUp(unit === 'kg' ? value : value * KG_PER_POUND, 2);
}

/** Returns centimetres with one decimal, or null when `input` is not a number. */
export function parseHeightInput(input: QuantityInput, unit: HeightUnit): number | null {
  const value =
    unit === 'cm' ? parseDecimal(input.major) : parseCompoundInput(input, INCHES_PER_FOOT);
  if (value === null) return null;
  return roundHalfUp(unit === 'cm' ? value : value * CM_PER_INCH, 1);
}

export function toWeightInput(weightKg: number, unit: WeightUnit): QuantityInput {
  if (unit === 'st') {
    const { stones, pounds } = toStonesAndPounds(weightKg);
    return { major: String(stones), minor: pounds.toFixed(1) };
  }
  const value = unit === 'kg' ? weightKg : weightKg / KG_PER_POUND;
  return { major: roundHalfUp(value, 1).toFixed(1), minor: '' };
}

export function toHeightInput(heightCm: number, unit: HeightUnit): QuantityInput {
  if (unit === 'cm') return { major: String(heightCm), minor: '' };
  const { feet, inches } = toFeetAndInches(heightCm);
  return { major: String(feet), minor: String(inches) };
}
