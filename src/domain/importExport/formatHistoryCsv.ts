import Papa from 'papaparse';

import { getLocalDateTime } from '@/domain/time/localTime';
import type { Measurement } from '@/types/measurement';
import type { Profile } from '@/types/profile';

import { addFormulaGuard } from './csv/formulaGuard';
import { KINSCALE_FIELDS, KINSCALE_HEADERS, type KinscaleField } from './csv/kinscaleHeaders';

type Cell = string | number | null | undefined;

const LINE_END = '\r\n';

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export const CSV_HEADER_LINE = `\uFEFF${Object.values(KINSCALE_HEADERS).join(',')}${LINE_END}`;

/** Returns "UTC-05:00" for -300. The prefix keeps the cell text in a spreadsheet. */
function formatUtcOffset(utcOffsetMinutes: number): string {
  const magnitude = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(magnitude / 60)).padStart(2, '0');
  const minutes = String(magnitude % 60).padStart(2, '0');
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

function toCells(measurement: Measurement, profile: Profile): Cell[] {
  const [date, time] = getLocalDateTime(measurement).split('T');
  const cells: Record<KinscaleField, Cell> = {
    ...measurement,
    date,
    time,
    timeZone: formatUtcOffset(measurement.utcOffsetMinutes),
    millisecond: new Date(measurement.takenAt).getUTCMilliseconds(),
    scaleId: measurement.scaleId && addFormulaGuard(measurement.scaleId),
    note: measurement.note && addFormulaGuard(measurement.note),
    name: addFormulaGuard(profile.name),
    sex: profile.sex,
    birthDate: profile.birthDate,
    heightCm: profile.heightCm,
    activity: profile.activity,
  };
  return KINSCALE_FIELDS.map((field) => cells[field]);
}

/** Returns one terminated line per element of the non-empty `measurements`. */
export function formatCsvLines(measurements: readonly Measurement[], profile: Profile): string {
  const rows = measurements.map((measurement) => toCells(measurement, profile));
  // Unlike +, join copies into one flat string, which releases a string fragment per cell.
  return [Papa.unparse(rows, { newline: LINE_END }), LINE_END].join('');
}
