import Papa from 'papaparse';

import { parseHeader } from './columnAliases';
import { mapColumns, type ColumnMap } from './mapColumns';
import { parseUnit, type Unit } from './quantities';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_LINE_COUNT = 100;
const MAX_HEADER_LENGTH = 10_000;
/** Libra's "#Units: kg". */
const UNIT_DECLARATION = /^\W*units?\s*:\W*([a-z]+)/im;

export interface Layout {
  delimiter: string;
  columns: ColumnMap;
  columnCount: number;
  /** The mass unit of columns whose header has none, if the file implies one. */
  defaultUnit: Unit | null;
  /** The offset in the text and the 1-based number of the line after the header. */
  bodyOffset: number;
  bodyLineNumber: number;
}

interface LeadingRecord {
  cells: string[];
  endOffset: number;
}

function readLeadingRecord(text: string, delimiter: string): LeadingRecord {
  const { data, meta } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: 1,
    // In fast mode, `meta.cursor` lies one row past the preview.
    fastMode: false,
  });
  return { cells: data[0] ?? [], endOffset: meta.cursor };
}

/** Merges a second row that holds units and no numbers into the headers. */
function readHeaders(text: string, delimiter: string): LeadingRecord {
  const first = readLeadingRecord(text, delimiter);
  const second = readLeadingRecord(text.slice(first.endOffset), delimiter);
  const units = second.cells.map(parseHeader).map(({ name, unit }) => (name === '' ? unit : null));
  const hasDigit = second.cells.some((cell) => /\d/.test(cell));
  if (hasDigit || units.every((unit) => unit === null)) return first;
  return {
    cells: first.cells.map((cell, index) => `${cell} ${units[index] ?? ''}`),
    endOffset: first.endOffset + second.endOffset,
  };
}

/** Finds the first line that names a date and a weight under some delimiter. Lines end in LF. */
export function findLayout(text: string): Layout | null {
  let lineOffset = 0;
  for (const line of text.split('\n', MAX_PREAMBLE_LINE_COUNT)) {
    // Longer than `line`, because a quoted header can contain a line break.
    const candidateText = text.slice(lineOffset, lineOffset + MAX_HEADER_LENGTH);
    for (const delimiter of DELIMITERS) {
      const headers = readHeaders(candidateText, delimiter);
      const columns = mapColumns(headers.cells);
      if (columns === null) continue;

      const declaredUnit = UNIT_DECLARATION.exec(text.slice(0, lineOffset))?.[1] ?? '';
      const bodyOffset = lineOffset + headers.endOffset;
      return {
        delimiter,
        columns,
        columnCount: headers.cells.length,
        defaultUnit: columns.isAlwaysKg ? 'kg' : parseUnit(declaredUnit),
        bodyOffset,
        bodyLineNumber: text.slice(0, bodyOffset).split('\n').length,
      };
    }
    lineOffset += line.length + 1;
  }
  return null;
}
