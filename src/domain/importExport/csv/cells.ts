import { countCodePoints } from '@/domain/text/countCodePoints';

import type { SkippedRow, SkipReason } from '../HistoryRow';
import type { Column } from './columnAliases';
import { parseQuantity, type Quantity } from './quantities';
import type { CsvRecord } from './readRecords';

const NULL_TEXT = /^([-–—]+|null|none|nan|#?n\/?a)$/i;
/** A formula's result when an input is empty, in English, German and French. */
const FORMULA_ERROR = /^#(DIV\/0!|VALUE!|WERT!|VALEUR!|NV)$/;

export class UnreadableRowError extends Error {
  readonly skippedRow: SkippedRow;

  constructor(reason: SkipReason, record: CsvRecord, column?: Column) {
    const { lineNumber } = record;
    super(`Line ${lineNumber} is unreadable: ${reason}`);
    this.name = 'UnreadableRowError';
    this.skippedRow = { lineNumber, reason };
    if (column) this.skippedRow.cell = { header: column.header, text: getRawCell(record, column) };
  }
}

export function getRawCell({ cells }: CsvRecord, column: Column | undefined): string {
  return column === undefined ? '' : (cells[column.index] ?? '');
}

/** Returns an empty string for an absent column and for a placeholder such as "--" or "null". */
export function getCell(record: CsvRecord, column: Column | undefined): string {
  const text = getRawCell(record, column);
  return NULL_TEXT.test(text) || FORMULA_ERROR.test(text) ? '' : text;
}

/** Returns null for an empty cell. A unit in the cell takes precedence over the header's. */
export function readQuantity(record: CsvRecord, column: Column | undefined): Quantity | null {
  const text = getCell(record, column);
  if (column === undefined || text === '') return null;
  const quantity = parseQuantity(text);
  if (quantity === null) throw new UnreadableRowError('invalid_value', record, column);
  return { value: quantity.value, unit: quantity.unit ?? column.unit };
}

/** Returns `text`, or null if it is empty. Throws if it exceeds `maxLength` code points. */
export function validateText(
  text: string,
  maxLength: number,
  record: CsvRecord,
  column: Column | undefined,
): string | null {
  if (text === '') return null;
  if (countCodePoints(text) > maxLength)
    throw new UnreadableRowError('text_too_long', record, column);
  return text;
}
