import { alignCells } from './csv/alignCells';
import type { CellFormat } from './csv/CellFormat';
import { UnreadableRowError } from './csv/cells';
import { findLayout, type Layout } from './csv/findLayout';
import { findMissingWeightOption } from './csv/findMissingWeightOption';
import { inferDateOrder } from './csv/inferDateOrder';
import { readRecords, type CsvRecord } from './csv/readRecords';
import { readRow } from './csv/readRow';
import type {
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
  format: CellFormat,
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
      rows.push(readRow(alignedRecord, layout.columns, format));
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

  const defaultUnit = layout.defaultUnit ?? options.massUnit ?? null;
  const missingOption = findMissingWeightOption(
    records,
    columns,
    defaultUnit,
    options.stoneNotation,
  );
  if (missingOption) return missingOption;

  const evidence = yield* scaleProgress(inferDateOrder(records, columns.date), 0.25, 0.35);
  const isOrderAmbiguous = evidence.candidates.length > 1;
  const dateOrder = isOrderAmbiguous ? options.dateOrder : evidence.candidates[0];
  if (isOrderAmbiguous && dateOrder === undefined) {
    return { status: 'missingOption', missingOption: 'dateOrder', ...evidence };
  }

  const format: CellFormat = {
    defaultUnit,
    stoneNotation: options.stoneNotation ?? 'decimal',
    dateOrder: dateOrder ?? null,
  };
  return yield* scaleProgress(readRows(records, layout, format), 0.35, 1);
}

/**
 * Parses any CSV that has a date and a weight column. Each non-empty line after the header ends up
 * in `rows` or in `skippedRows`.
 */
export function parseHistoryCsv(text: string, options: ParseOptions = {}): ParseResult {
  return runSteps(parseHistoryCsvInSteps(text, options));
}
