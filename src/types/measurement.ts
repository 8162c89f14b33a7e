export type BaseIndexKey =
  | 'bmi'
  | 'fatPct'
  | 'musclePct'
  | 'waterPct'
  | 'boneKg'
  | 'visceralFat'
  | 'bmrKcal'
  | 'proteinPct'
  | 'subcutaneousFatPct'
  | 'metabolicAge';

export type DetailedIndexKey = 'fatMassKg' | 'muscleKg' | 'waterKg' | 'leanMassKg' | 'proteinKg';

export type IndexKey = BaseIndexKey | DetailedIndexKey;

/** Weight or one of the 15 indices. */
export type MetricKey = 'weightKg' | IndexKey;

export type BodyIndices = Record<IndexKey, number | null>;

export type MetricValues = BodyIndices & { weightKg: number };

export type MeasurementSource = 'scale' | 'manual' | 'import';

/** The raw values of one weigh-in, independent of any profile. */
export interface Reading {
  id: string;
  /** ISO 8601 timestamp in UTC, from the phone's clock. */
  takenAt: string;
  /** Local time minus UTC at `takenAt`: 60 in Berlin in winter. */
  utcOffsetMinutes: number;
  scaleId: string | null;
  source: MeasurementSource;
  /** Two decimals. */
  weightKg: number;
  impedanceOhm: number | null;
  note: string | null;
}

/** A reading assigned to a profile, with the indices calculated for that profile. */
export interface Measurement extends Reading, BodyIndices {
  profileId: string;
}
