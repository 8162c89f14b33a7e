import { alignCells } from './csv/alignCells';
import { getCell, UnreadableRowError } from './csv/cells';
import { findLayout, type Layout } from './csv/findLayout';
import { inferDateOrder } from './csv/inferDateOrder';
import type { Unit } from './csv/quantities';
import { lacksWeightUnit } from './csv/readMasses';
import { readRecords, type CsvRecord } from './csv/readRecords';
import { readRow } from './csv/readRow';
import type {
  DateOrder,
  HistoryRow,
  ParsedHistory,
  ParseOptions,
  ParseResult,
  SkippedRow,
} from './HistoryRow';
import { forEachInSteps, runSteps, scaleProgress, type Steps } from './steps';

function* readRows(
  records: readonly CsvRecord[],
  layout: Layout,
  defaultUnit: Unit | null,
  dateOrder: DateOrder | null,
): Steps<ParsedHistory> {
  const minCellCount = records.reduce(
    (count, { cells }) => Math.min(count, cells.length),
    Infinity,
  );
  const rows: HistoryRow[] = [];
  const skippedRows: SkippedRow[] = [];

  yield* forEachInSteps(records, (record) => {
    try {
      const alignedRecord = alignCells(record, layout, minCellCount);
      rows.push(readRow(alignedRecord, layout.columns, defaultUnit, dateOrder));
    } catch (error) {
      if (!(error instanceof UnreadableRowError)) throw error;
      skippedRows.push(error.skippedRow);
    }
  });
  return { status: 'parsed', rows, skippedRows, headerReport: layout.columns.headerReport };
}

export function* parseHistoryCsvInSteps(
  fileText: string,
  options: ParseOptions,
): Steps<ParseResult> {
  // NUL occurs in UTF-16 and in binary files.
  if (fileText.includes('\0')) return { status: 'rejected', reason: 'not_utf8' };
  const text = fileText.replaceAll('\uFEFF', '').replace(/\r+\n|\r/g, '\n');
  const layout = findLayout(text);
  // U+FFFD replaces bytes of another encoding; only in a Kinscale export can a user have typed it.
  if (text.includes('\uFFFD') && !layout?.columns.kinscale)
    return { status: 'rejected', reason: 'not_utf8' };
  if (layout === null) return { status: 'rejected', reason: text.trim() ? 'no_header' : 'no_rows' };
  const { columns, delimiter, bodyOffset, bodyLineNumber } = layout;
  if (columns.isAmbiguous) return { status: 'rejected', reason: 'ambiguous_columns' };

  const body = text.slice(bodyOffset);
  const records = yield* scaleProgress(readRecords(body, delimiter, bodyLineNumber), 0, 0.25);
  if (records.length === 0) return { status: 'rejected', reason: 'no_rows' };

  const unitlessRecord = options.massUnit
    ? undefined
    : records.find((record) => lacksWeightUnit(record, layout));
  if (unitlessRecord) {
    const example = getCell(unitlessRecord, columns.weight);
    return { status: 'missingOption', missingOption: 'massUnit', example };
  }

  const evidence = yield* scaleProgress(inferDateOrder(records, columns.date), 0.25, 0.35);
  const isOrderAmbiguous = evidence.candidates.length > 1;
  const dateOrder = isOrderAmbiguous ? options.dateOrder : evidence.candidates[0];
  if (isOrderAmbiguous && dateOrder === undefined) {
    return { status: 'missingOption', missingOption: 'dateOrder', ...evidence };
  }

  const defaultUnit = layout.defaultUnit ?? options.massUnit ?? null;
  return yield* scaleProgress(readRows(records, layout, defaultUnit, dateOrder ?? null), 0.35, 1);
}

/**
 * Parses any CSV that has a date and a weight column. Each non-empty line after the header ends up
 * in `rows` or in `skippedRows`.
 */
export function parseHistoryCsv(text: string, options: ParseOptions = {}): ParseResult {
  return runSteps(parseHistoryCsvInSteps(text, options));
}
