// Absorbs binary representation error: 1.005 * 100 is 100.49999999999999.
const TIE_TOLERANCE = 1e-7;

/** Rounds `value` to `decimals` digits, ties away from zero. Never returns -0. */
export function roundHalfUp(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  const magnitude = Math.round(Math.abs(value) * factor + TIE_TOLERANCE) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Converts to an integer for exact comparison: in floating point, 72.4 - 72.2 > 0.2. */
export function toHundredths(value: number): number {
  return roundHalfUp(value * 100, 0);
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
