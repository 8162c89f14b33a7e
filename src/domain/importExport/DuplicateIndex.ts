import { millisecondsInMinute } from 'date-fns/constants';

import type { ReadingTime } from '@/domain/time/localTime';
import { toHundredths } from '@/domain/units/rounding';

import type { TimedRow } from './prepareHistory';

export interface StoredWeight extends ReadingTime {
  weightKg: number;
}

export interface DuplicateRow {
  lineNumber: number;
  /** The earlier line that this one repeats, or null if it repeats a stored measurement. */
  originalLineNumber: number | null;
}

function toMinuteKey(takenAt: string, offsetMinutes: number, weightKg: number): string {
  const minute = Math.floor(Date.parse(takenAt) / millisecondsInMinute) + offsetMinutes;
  return `${minute}|${toHundredths(weightKg)}`;
}

/** Finds the rows that have the minute and weight of another measurement of one profile. */
export class DuplicateIndex {
  private readonly storedUtcKeys = new Set<string>();
  private readonly storedLocalKeys = new Set<string>();
  private readonly lineNumbersByKey = new Map<string, number>();

  addStoredWeight({ takenAt, utcOffsetMinutes, weightKg }: StoredWeight): void {
    this.storedUtcKeys.add(toMinuteKey(takenAt, 0, weightKg));
    this.storedLocalKeys.add(toMinuteKey(takenAt, utcOffsetMinutes, weightKg));
  }

  /** Adds the row and returns null, unless it is a duplicate. */
  addRow({ row, takenAt, utcOffsetMinutes }: TimedRow): DuplicateRow | null {
    const { lineNumber, weightKg } = row;
    const utcKey = toMinuteKey(takenAt, 0, weightKg);
    // A time without a zone resolves to another instant after the phone changes its time zone.
    const hasStoredLocalTime =
      !('utcInstant' in row) &&
      this.storedLocalKeys.has(toMinuteKey(takenAt, utcOffsetMinutes, weightKg));
    if (this.storedUtcKeys.has(utcKey) || hasStoredLocalTime)
      return { lineNumber, originalLineNumber: null };

    // Two exported measurements within one minute were distinct, and are both restored.
    const fileKey = row.kinscaleValues ? `${takenAt}|${weightKg}` : utcKey;
    const originalLineNumber = this.lineNumbersByKey.get(fileKey);
    if (originalLineNumber !== undefined) return { lineNumber, originalLineNumber };
    this.lineNumbersByKey.set(fileKey, lineNumber);
    return null;
  }
}
