import { MAX_NOTE_LENGTH } from '@/domain/measurements/noteSchema';

import type { HistoryRow } from '../HistoryRow';
import type { CellFormat } from './CellFormat';
import { getCell, getRawCell, validateText } from './cells';
import type { Column } from './columnAliases';
import { removeFormulaGuard } from './formulaGuard';
import type { ColumnMap } from './mapColumns';
import { parseQuantity } from './quantities';
import { readComposition } from './readComposition';
import { readKinscaleValues } from './readKinscaleValues';
import type { CsvRecord } from './readRecords';
import { readRowTime } from './readRowTime';
import { readWeight } from './readWeight';

/** Throws `UnreadableRowError` if any imported value of `record` is unreadable or out of range. */
export function readRow(record: CsvRecord, columns: ColumnMap, format: CellFormat): HistoryRow {
  // In a Kinscale export, "null" and "--" are what the user typed, not placeholders.
  const readText = (column: Column | undefined): string =>
    columns.kinscale ? removeFormulaGuard(getRawCell(record, column)) : getCell(record, column);

  const time = readRowTime(record, columns, format.dateOrder);
  const weight = readWeight(record, columns, format);
  const kinscaleValues =
    columns.kinscale && readKinscaleValues(record, columns.kinscale, format.dateOrder);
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
