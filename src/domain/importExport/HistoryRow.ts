import type { BodyIndices, Reading } from '@/types/measurement';
import type { WeightUnit } from '@/types/preferences';
import type { ProfileInput } from '@/types/profile';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** Whether "12.9" stone is a decimal number or 12 st 9 lb. */
export type StoneNotation = 'decimal' | 'stoneAndPounds';

/** Each option applies only where the file itself is ambiguous. */
export interface ParseOptions {
  massUnit?: WeightUnit;
  stoneNotation?: StoneNotation;
  dateOrder?: DateOrder;
}

export type RowTime =
  /** `utcOffsetMinutes` is null if the file does not state the time zone of the weigh-in. */
  | { utcInstant: string; utcOffsetMinutes: number | null }
  /** `yyyy-MM-ddTHH:mm:ss` in an unknown time zone. */
  | { localTime: string }
  /** `yyyy-MM-dd`, for a row without a time of day. */
  | { localDate: string };

export type Composition = Pick<
  BodyIndices,
  'fatPct' | 'fatMassKg' | 'waterPct' | 'waterKg' | 'musclePct' | 'muscleKg' | 'boneKg'
>;

/** What only a Kinscale export holds. */
export interface KinscaleValues {
  measurement: BodyIndices & Pick<Reading, 'impedanceOhm' | 'scaleId'>;
  /** Null if the row's profile columns do not describe a valid profile. */
  profile: ProfileInput | null;
}

export type HistoryRow = RowTime &
  Composition & {
    /** 1-based, counting every line of the file. */
    lineNumber: number;
    weightKg: number;
    note: string | null;
    memberName: string | null;
    /** Only in formats where nothing but the height tells people apart. */
    heightCm: number | null;
    kinscaleValues: KinscaleValues | null;
  };

export type SkipReason =
  | 'extra_cells'
  | 'missing_date'
  | 'invalid_date'
  | 'invalid_time'
  | 'date_out_of_range'
  | 'future_date'
  | 'missing_weight'
  | 'zero_weight'
  | 'ambiguous_pounds'
  | 'weight_out_of_range'
  | 'invalid_value'
  | 'text_too_long';

export interface SkippedRow {
  lineNumber: number;
  reason: SkipReason;
  /** The cell that caused `reason`, where its text helps to find the cause. */
  cell?: { header: string; text: string };
}

/** The headers of the columns whose treatment the user should know about. */
export interface HeaderReport {
  ignored: string[];
  /** Body components without a declared unit. */
  readAsPercent: string[];
  readInWeightUnit: string[];
}

export interface ParsedHistory {
  status: 'parsed';
  /** In file order. */
  rows: HistoryRow[];
  skippedRows: SkippedRow[];
  headerReport: HeaderReport;
}

/** `example` is a cell that cannot be read without `missingOption`. */
export type MissingOption = { status: 'missingOption'; example: string } & (
  | { missingOption: 'massUnit' }
  | { missingOption: 'stoneNotation' }
  | { missingOption: 'dateOrder'; candidates: DateOrder[] }
);

export type RejectionReason = 'not_utf8' | 'no_header' | 'ambiguous_columns' | 'no_rows';

export type ParseResult =
  ParsedHistory | MissingOption | { status: 'rejected'; reason: RejectionReason };
