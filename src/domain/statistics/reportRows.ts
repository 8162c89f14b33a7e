import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { METRIC_KEYS, METRICS } from '@/constants/metrics';
import type { Demographics } from '@/domain/bodyComposition/CompositionEstimator';
import { getBand, type BandLevel } from '@/domain/bodyComposition/getBand';
import { calculateAgeYears } from '@/domain/profiles/calculateAgeYears';
import { formatClockTime } from '@/domain/time/dateFormatting';
import { parseClockTime } from '@/domain/time/localTime';
import { joinQuantityParts, type UnitFormatter } from '@/domain/units/createUnitFormatter';
import type { MetricKey, MetricValues } from '@/types/measurement';
import type { Profile } from '@/types/profile';
import type { SyncState } from '@/types/sync';

import { formatSpokenDate } from './periodText';

/** One measurement or one day's averages. `date` and `clockTime` are local to the weigh-in. */
export type ReportEntry = { date: string; values: MetricValues; syncState: SyncState } & (
  | { kind: 'measurement'; measurementId: string; clockTime: string }
  | { kind: 'dailyAverage'; measurementCount: number }
);

interface ReportCell {
  text: string;
  /** `normal` also for a value without a band. */
  level: BandLevel;
  /** Null for a missing value. */
  spokenText: string | null;
}

export interface ReportRow {
  entry: ReportEntry;
  label: string;
  cells: Record<MetricKey, ReportCell>;
  /** The whole row, for screen readers. */
  spokenText: string;
}

interface ReportContext {
  profile: Profile;
  formatter: UnitFormatter;
  uses24HourClock: boolean;
}

function createCell(
  metricKey: MetricKey,
  values: MetricValues,
  demographics: Demographics,
  formatter: UnitFormatter,
): ReportCell {
  const level = getBand(metricKey, values, demographics)?.level ?? 'normal';
  const parts = formatter.getQuantityParts(metricKey, values[metricKey]);
  const quantityText = joinQuantityParts(parts);
  const levelText = level === 'normal' ? '' : ` ${level}`;
  return {
    level,
    // The column header has the unit, but stones and pounds need theirs to be told apart.
    text: parts.length > 1 ? quantityText : parts.map(({ value }) => value).join(),
    spokenText:
      values[metricKey] === null ? null : `${METRICS[metricKey].label} ${quantityText}${levelText}`,
  };
}

export function createReportRow(
  entry: ReportEntry,
  { profile, formatter, uses24HourClock }: ReportContext,
): ReportRow {
  const ageYears = calculateAgeYears(profile.birthDate, entry.date);
  const cells = {} as ReportRow['cells'];
  for (const key of METRIC_KEYS) {
    cells[key] = createCell(key, entry.values, { sex: profile.sex, ageYears }, formatter);
  }
  const label =
    entry.kind === 'measurement'
      ? formatClockTime(parseClockTime(entry.clockTime), uses24HourClock)
      : format(parseISO(entry.date), 'EEE d');
  const spokenParts = [
    entry.kind === 'measurement' ? label : formatSpokenDate(entry.date),
    entry.syncState === 'synced' ? null : 'not synced',
    ...METRIC_KEYS.map((key) => cells[key].spokenText),
  ];
  return { entry, label, cells, spokenText: spokenParts.filter(Boolean).join(', ') };
}
