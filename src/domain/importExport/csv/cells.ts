import { countCodePoints } from '@/domain/text/countCodePoints';

import type { SkippedRow, SkipReason } from '../HistoryRow';
import type { Column } from './columnAliases';
import type { CsvRecord } from './readRecords';

const NULL_TEXT = /^([-–—]+|null|none|nan|#?n\/?a)$/i;
const FULL_WIDTH_DIGIT = /[\uFF10-\uFF19]/;
/** With the `u` flag, the halves of a valid pair do not match. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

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
export function getTextCell(record: CsvRecord, column: Column | undefined): string {
  const text = getRawCell(record, column);
  return NULL_TEXT.test(text) ? '' : text;
}

/** Like `getTextCell`, for a number or a date: full-width digits become ASCII. */
export function getCell(record: CsvRecord, column: Column | undefined): string {
  const text = getTextCell(record, column);
  return FULL_WIDTH_DIGIT.test(text) ? text.normalize('NFKC') : text;
}

/** Returns `text`, or null if it is empty. Throws if the server would refuse it. */
export function validateText(
  text: string,
  maxLength: number,
  record: CsvRecord,
  column: Column | undefined,
): string | null {
  if (text === '') return null;
  if (countCodePoints(text) > maxLength)
    throw new UnreadableRowError('text_too_long', record, column);
  if (LONE_SURROGATE.test(text)) throw new UnreadableRowError('invalid_value', record, column);
  return text;
}
