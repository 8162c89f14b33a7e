import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '@/domain/scale/frameRules';
import { POUNDS_PER_STONE } from '@/domain/units/conversion';
import { roundHalfUp } from '@/domain/units/rounding';

import type { Composition } from '../HistoryRow';
import { getCell, UnreadableRowError } from './cells';
import type { Column } from './columnAliases';
import type { Layout } from './findLayout';
import type { ColumnMap, ComponentColumns } from './mapColumns';
import {
  KG_PER_UNIT,
  parseQuantity,
  parseUnit,
  type MassUnit,
  type Quantity,
  type Unit,
} from './quantities';
import type { CsvRecord } from './readRecords';

/** No component is a smaller share of a body; 0.22 is a fraction or a typing error. */
const MIN_COMPONENT_PCT = 1;
const DECIMALS = 2;

interface Weight {
  weightKg: number;
  /** The unit in which the row states it, which its other masses default to. */
  unit: MassUnit;
}

interface Component {
  percentage: number | null;
  massKg: number | null;
}

/** Returns true if the weight of `record` is a number whose unit the file does not state. */
export function lacksWeightUnit(record: CsvRecord, { columns, defaultUnit }: Layout): boolean {
  if (columns.weight.unit || defaultUnit || getCell(record, columns.unit)) return false;
  const quantity = parseQuantity(getCell(record, columns.weight));
  return quantity !== null && quantity.value > 0 && quantity.unit === null;
}

/** Returns null for an empty cell. A unit in the cell takes precedence over the header's. */
function readQuantity(record: CsvRecord, column: Column | undefined): Quantity | null {
  const text = getCell(record, column);
  if (column === undefined || text === '') return null;
  const quantity = parseQuantity(text);
  if (quantity === null) throw new UnreadableRowError('invalid_value', record, column);
  return { value: quantity.value, unit: quantity.unit ?? column.unit };
}

/** Returns the pounds above whole `stones`. The pounds column holds that remainder or the total. */
function readRemainderPounds(record: CsvRecord, columns: ColumnMap, stones: number): number {
  const pounds = readQuantity(record, columns.weightPounds)?.value ?? 0;
  if (!Number.isInteger(stones)) return 0;
  return pounds < POUNDS_PER_STONE ? pounds : pounds - stones * POUNDS_PER_STONE;
}

export function readWeight(
  record: CsvRecord,
  columns: ColumnMap,
  defaultUnit: Unit | null,
): Weight {
  const quantity = readQuantity(record, columns.weight);
  if (quantity === null) throw new UnreadableRowError('missing_weight', record);
  if (quantity.value === 0) throw new UnreadableRowError('zero_weight', record);

  const unitCell = getCell(record, columns.unit);
  const unit = quantity.unit ?? (unitCell ? parseUnit(unitCell) : defaultUnit);
  if (unit === null || unit === '%') {
    throw new UnreadableRowError(
      'invalid_value',
      record,
      quantity.unit ? columns.weight : columns.unit,
    );
  }

  const remainderKg = readRemainderPounds(record, columns, quantity.value) * KG_PER_UNIT.lb;
  const weightKg = roundHalfUp(quantity.value * KG_PER_UNIT[unit] + remainderKg, DECIMALS);
  if (weightKg < MIN_WEIGHT_KG || weightKg > MAX_WEIGHT_KG) {
    throw new UnreadableRowError('weight_out_of_range', record, columns.weight);
  }
  return { weightKg, unit };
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
  const percentage = roundHalfUp((100 * massKg) / weightKg, DECIMALS);
  if (percentage < MIN_COMPONENT_PCT || percentage > 100) {
    throw new UnreadableRowError('invalid_value', record, column);
  }
  return { percentage, massKg: roundHalfUp(massKg, DECIMALS) };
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
