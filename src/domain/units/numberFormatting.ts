import { roundHalfUp } from './rounding';

const MINUS_SIGN = '−';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+(?!\d))/g;

/** Formats with exactly `decimals` digits (at most 3) and a thousands separator: "1,673". */
export function formatNumber(value: number, decimals: number): string {
  const roundedValue = roundHalfUp(value, decimals);
  const digits = Math.abs(roundedValue).toFixed(decimals).replace(THOUSANDS_BOUNDARY, ',');
  return roundedValue < 0 ? `${MINUS_SIGN}${digits}` : digits;
}

/** Formats as "+0.3", "−0.3" or "0.0". */
export function formatSignedNumber(value: number, decimals: number): string {
  const text = formatNumber(value, decimals);
  return roundHalfUp(value, decimals) > 0 ? `+${text}` : text;
}

/** Returns "1 measurement" or "1,800 measurements". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count, 0)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
