import type { ParseOptions } from '@/domain/importExport/HistoryRow';
import { parseHistoryCsv } from '@/domain/importExport/parseHistoryCsv';

export function parseLines(lines: string[], options?: ParseOptions) {
  const result = parseHistoryCsv(lines.join('\n'), options);
  if (result.status !== 'parsed')
    throw new Error(`Expected rows, received ${JSON.stringify(result)}`);
  return result;
}

export function parseRow(header: string, line: string, options?: ParseOptions) {
  return parseLines([header, line], options).rows[0];
}
