import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '@/domain/scale/frameRules';
import { POUNDS_PER_STONE } from '@/domain/units/conversion';
import { roundHalfUp } from '@/domain/units/rounding';

import type { StoneNotation } from '../HistoryRow';
import type { CellFormat } from './CellFormat';
import { getCell, readQuantity, UnreadableRowError } from './cells';
import type { ColumnMap } from './mapColumns';
import {
  KG_PER_UNIT,
  parseQuantity,
  parseUnit,
  STORED_DECIMALS,
  type MassUnit,
  type Unit,
} from './quantities';
import type { CsvRecord } from './readRecords';
import { expandStoneNotation, hasAmbiguousPounds } from './stoneNotation';

export interface Weight {
  weightKg: number;
  /** The unit in which the row states it, which its other masses default to. */
  unit: MassUnit;
}

/** Takes the unit from the weight cell, its header, the unit column or `defaultUnit`, in this order. */
export function getWeightUnit(
  record: CsvRecord,
  columns: ColumnMap,
  defaultUnit: Unit | null,
): Unit | null {
  const cellUnit = parseQuantity(getCell(record, columns.weight))?.unit;
  const unitText = getCell(record, columns.unit);
  return cellUnit ?? columns.weight.unit ?? (unitText ? parseUnit(unitText) : defaultUnit);
}

/** Returns the total pounds of a weight in stone. A pounds column holds the remainder or the total. */
function readStoneAsPounds(record: CsvRecord, columns: ColumnMap, notation: StoneNotation): number {
  const text = getCell(record, columns.weight);
  if (hasAmbiguousPounds(text, notation)) {
    throw new UnreadableRowError('ambiguous_pounds', record, columns.weight);
  }
  const quantity = parseQuantity(expandStoneNotation(text, notation));
  if (quantity === null) throw new UnreadableRowError('invalid_value', record, columns.weight);
  if (quantity.unit === 'lb') return quantity.value;

  const stonePounds = quantity.value * POUNDS_PER_STONE;
  if (!Number.isInteger(quantity.value)) return stonePounds;
  const pounds = readQuantity(record, columns.weightPounds)?.value ?? 0;
  // A formula rounds a remainder of 13.6 to 14.
  return pounds <= POUNDS_PER_STONE ? stonePounds + pounds : pounds;
}

export function readWeight(record: CsvRecord, columns: ColumnMap, format: CellFormat): Weight {
  const text = getCell(record, columns.weight);
  if (text === '') throw new UnreadableRowError('missing_weight', record);
  const value = parseQuantity(text)?.value;
  if (value === 0) throw new UnreadableRowError('zero_weight', record);

  const unit = getWeightUnit(record, columns, format.defaultUnit);
  let exactKg: number;
  if (unit === 'st') {
    exactKg = readStoneAsPounds(record, columns, format.stoneNotation) * KG_PER_UNIT.lb;
  } else if (value === undefined || unit === '%') {
    throw new UnreadableRowError('invalid_value', record, columns.weight);
  } else if (unit === null) {
    throw new UnreadableRowError('invalid_value', record, columns.unit);
  } else {
    exactKg = value * KG_PER_UNIT[unit];
  }

  const weightKg = roundHalfUp(exactKg, STORED_DECIMALS);
  if (weightKg < MIN_WEIGHT_KG || weightKg > MAX_WEIGHT_KG) {
    throw new UnreadableRowError('weight_out_of_range', record, columns.weight);
  }
  return { weightKg, unit };
}
