import { MAX_NOTE_LENGTH } from '@/domain/measurements/noteSchema';

import type { DateOrder, HistoryRow } from '../HistoryRow';
import { getCell, getRawCell, validateText } from './cells';
import type { Column } from './columnAliases';
import { removeFormulaGuard } from './formulaGuard';
import type { ColumnMap } from './mapColumns';
import { parseQuantity, type Unit } from './quantities';
import { readKinscaleValues } from './readKinscaleValues';
import { readComposition, readWeight } from './readMasses';
import type { CsvRecord } from './readRecords';
import { readRowTime } from './readRowTime';

/** Throws `UnreadableRowError` if any imported value of `record` is unreadable or out of range. */
export function readRow(
  record: CsvRecord,
  columns: ColumnMap,
  defaultUnit: Unit | null,
  dateOrder: DateOrder | null,
): HistoryRow {
  // In a Kinscale export, "null" and "--" are what the user typed, not placeholders.
  const readText = (column: Column | undefined): string =>
    columns.kinscale ? removeFormulaGuard(getRawCell(record, column)) : getCell(record, column);

  const time = readRowTime(record, columns, dateOrder);
  const weight = readWeight(record, columns, defaultUnit);
  const kinscaleValues =
    columns.kinscale && readKinscaleValues(record, columns.kinscale, dateOrder);
  const composition = kinscaleValues?.measurement ?? readComposition(record, columns, weight);

  return {
    lineNumber: record.lineNumber,
    weightKg: weight.weightKg,
    fatPct: composition.fatPct,
    fatMassKg: composition.fatMassKg,
    waterPct: composition.waterPct,
    waterKg: composition.waterKg,
    musclePct: composition.musclePct,
    muscleKg: composition.muscleKg,
    boneKg: composition.boneKg,
    note: validateText(readText(columns.note), MAX_NOTE_LENGTH, record, columns.note),
    memberName: readText(columns.member) || null,
    heightCm: parseQuantity(getCell(record, columns.height))?.value || null,
    kinscaleValues,
    ...time,
  };
}
