import { UnreadableRowError } from './cells';
import type { Layout } from './findLayout';
import type { CsvRecord } from './readRecords';

/** Returns true for a weight such as 72,4 that is unquoted in a comma-separated file. */
function hasSplitWeight({ cells }: CsvRecord, { delimiter, columns }: Layout): boolean {
  const { index } = columns.weight;
  return delimiter === ',' && /^\d+,\d{1,2}$/.test(cells.slice(index, index + 2).join(','));
}

/**
 * Handles a record with more cells than the header. A final note takes the surplus, because some
 * apps do not quote it. Throws if the surplus may have shifted values into other columns.
 * `minCellCount` is the length of the file's shortest record.
 */
export function alignCells(record: CsvRecord, layout: Layout, minCellCount: number): CsvRecord {
  const { columns, columnCount, delimiter } = layout;
  const { cells } = record;
  if (cells.length <= columnCount) return record;
  if (hasSplitWeight(record, layout)) throw new UnreadableRowError('extra_cells', record);

  const lastIndex = columnCount - 1;
  const noteParts = cells.slice(lastIndex).filter((cell) => cell !== '');
  const startsWithNumber = /^[\d.]+$/.test(noteParts[0] ?? '');
  if (columns.note?.index === lastIndex && !startsWithNumber) {
    return { ...record, cells: [...cells.slice(0, lastIndex), noteParts.join(`${delimiter} `)] };
  }

  const isSurplusEmpty = cells.slice(columnCount).every((cell) => cell === '');
  if (isSurplusEmpty && cells.length === minCellCount) return record;
  throw new UnreadableRowError('extra_cells', record);
}
