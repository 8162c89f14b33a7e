import { roundHalfUp } from './rounding';

export const KG_PER_POUND = 0.45359237;
export const POUNDS_PER_STONE = 14;
export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

/** Rounds to 0.1 lb before splitting, so `pounds` is always below 14. */
export function toStonesAndPounds(weightKg: number): { stones: number; pounds: number } {
  const totalPounds = roundHalfUp(weightKg / KG_PER_POUND, 1);
  return {
    stones: Math.floor(totalPounds / POUNDS_PER_STONE),
    pounds: roundHalfUp(totalPounds % POUNDS_PER_STONE, 1),
  };
}

/** Rounds to a whole inch before splitting, so `inches` is always below 12. */
export function toFeetAndInches(heightCm: number): { feet: number; inches: number } {
  const totalInches = roundHalfUp(heightCm / CM_PER_INCH, 0);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}
