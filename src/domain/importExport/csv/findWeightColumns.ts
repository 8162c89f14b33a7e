import { findColumns, type Column } from './columnAliases';
import type { Unit } from './quantities';

interface WeightColumns {
  weight: Column;
  weightPounds?: Column;
  isAmbiguous: boolean;
}

/** Falls back to the columns whose header is only a unit, such as "Stone" or "kg". */
function listWeightColumns(columns: Column[]): Column[] {
  const massColumns = columns.filter(({ unit }) => unit !== '%');
  const namedColumns = findColumns(massColumns, 'weight');
  if (namedColumns.length > 0) return namedColumns;
  // Beside an unknown header in stone, "lb" holds only the remainder.
  if (massColumns.some(({ name, unit }) => name !== '' && unit === 'st')) return [];
  return massColumns.filter(({ name, unit }) => name === '' && unit !== null);
}

/** A header that is merged across stone and pounds leaves the second column without a name. */
function findUnnamedPoundsColumn(columns: Column[], weight: Column): Column | undefined {
  const nextColumn = columns[weight.index + 1];
  return nextColumn?.name === '' && (nextColumn.unit ?? 'lb') === 'lb' ? nextColumn : undefined;
}

export function findWeightColumns(columns: Column[]): WeightColumns | null {
  const candidates = listWeightColumns(columns);
  const findByUnit = (unit: Unit): Column | undefined =>
    candidates.find((column) => column.unit === unit);
  const weight = findByUnit('kg') ?? findByUnit('st') ?? candidates[0];
  if (weight === undefined) return null;

  const canBeStone = (weight.unit ?? 'st') === 'st';
  return {
    weight,
    weightPounds: canBeStone
      ? (findUnnamedPoundsColumn(columns, weight) ?? findByUnit('lb'))
      : undefined,
    isAmbiguous: candidates.filter(({ unit }) => unit === weight.unit).length > 1,
  };
}
