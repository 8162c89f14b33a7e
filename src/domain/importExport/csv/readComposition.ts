import { roundHalfUp } from '@/domain/units/rounding';

import type { Composition } from '../HistoryRow';
import { readQuantity, UnreadableRowError } from './cells';
import type { Column } from './columnAliases';
import type { ColumnMap, ComponentColumns } from './mapColumns';
import { KG_PER_UNIT, STORED_DECIMALS, type Unit } from './quantities';
import type { CsvRecord } from './readRecords';
import type { Weight } from './readWeight';

/** No component is a smaller percentage of a body; 0.22 is a fraction or a typing error. */
const MIN_COMPONENT_PCT = 1;

interface Component {
  percentage: number | null;
  massKg: number | null;
}

/** Returns null for an empty cell and for zero, which both mean "not measured". */
function readComponentCell(
  record: CsvRecord,
  column: Column | undefined,
  defaultUnit: Unit,
  weightKg: number,
): Component | null {
  const quantity = readQuantity(record, column);
  if (quantity === null || quantity.value === 0) return null;

  const unit = quantity.unit ?? defaultUnit;
  const massKg = quantity.value * (unit === '%' ? weightKg / 100 : KG_PER_UNIT[unit]);
  const percentage = roundHalfUp((100 * massKg) / weightKg, STORED_DECIMALS);
  if (percentage < MIN_COMPONENT_PCT || percentage > 100) {
    throw new UnreadableRowError('invalid_value', record, column);
  }
  return { percentage, massKg: roundHalfUp(massKg, STORED_DECIMALS) };
}

/** Keeps each value that the file states, and derives the other from it. */
function readComponent(
  record: CsvRecord,
  columns: ComponentColumns,
  { weightKg, unit }: Weight,
): Component {
  const fromPercentage = readComponentCell(record, columns.percentage, '%', weightKg);
  const fromMass = readComponentCell(record, columns.mass, unit, weightKg);
  return {
    percentage: (fromPercentage ?? fromMass)?.percentage ?? null,
    massKg: (fromMass ?? fromPercentage)?.massKg ?? null,
  };
}

export function readComposition(
  record: CsvRecord,
  columns: ColumnMap,
  weight: Weight,
): Composition {
  const fat = readComponent(record, columns.fat, weight);
  const water = readComponent(record, columns.water, weight);
  const muscle = readComponent(record, columns.skeletalMuscle, weight);
  return {
    fatPct: fat.percentage,
    fatMassKg: fat.massKg,
    waterPct: water.percentage,
    waterKg: water.massKg,
    musclePct: muscle.percentage,
    muscleKg: muscle.massKg,
    boneKg: readComponent(record, columns.bone, weight).massKg,
  };
}
