import type { MissingOption, StoneNotation } from '../HistoryRow';
import { getCell } from './cells';
import type { ColumnMap } from './mapColumns';
import { parseQuantity, type Unit } from './quantities';
import type { CsvRecord } from './readRecords';
import { getWeightUnit } from './readWeight';
import { findAmbiguousStone } from './stoneNotation';

/** Returns true if the weight of `record` is a number whose unit the row does not state. */
function lacksWeightUnit(record: CsvRecord, columns: ColumnMap): boolean {
  if (getCell(record, columns.unit)) return false;
  const quantity = parseQuantity(getCell(record, columns.weight));
  return quantity !== null && quantity.value > 0 && quantity.unit === null;
}

/** Returns the next option that reading the weights of `records` needs, or null. */
export function findMissingWeightOption(
  records: readonly CsvRecord[],
  columns: ColumnMap,
  defaultUnit: Unit | null,
  stoneNotation: StoneNotation | undefined,
): MissingOption | null {
  const columnUnit = columns.weight.unit ?? defaultUnit;
  const unitlessRecord = columnUnit
    ? undefined
    : records.find((record) => lacksWeightUnit(record, columns));
  if (unitlessRecord) {
    const example = getCell(unitlessRecord, columns.weight);
    return { status: 'missingOption', missingOption: 'massUnit', example };
  }

  if (stoneNotation || (columnUnit ?? 'st') !== 'st') return null;
  const stoneTexts = records
    .filter((record) => getWeightUnit(record, columns, defaultUnit) === 'st')
    .filter((record) => getCell(record, columns.weightPounds) === '')
    .map((record) => getCell(record, columns.weight));
  const example = findAmbiguousStone(stoneTexts);
  return example ? { status: 'missingOption', missingOption: 'stoneNotation', example } : null;
}
