import Papa from 'papaparse';

import type { Steps } from '../steps';

/** The characters that one step parses. Far longer than any record that could be imported. */
const CHUNK_LENGTH = 16_384;

export interface CsvRecord {
  /** The line on which the record starts. */
  lineNumber: number;
  /** Trimmed. */
  cells: string[];
}

interface RawRecord {
  cells: string[];
  sourceText: string;
}

/** Papa Parse recognizes an opening quote only directly after a delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  // Matches every quoted cell in full, so that the text inside one is never changed.
  const quotedCell = new RegExp(`(^|[${delimiter}])[ \\u00A0]*("[^"]*(?:""[^"]*)*")`, 'gm');
  return /[ \u00A0]"/.test(text) ? text.replace(quotedCell, '$1$2') : text;
}

/** Returns the leading records of `chunk` that are complete and correctly quoted. */
function parseChunk(chunk: string, delimiter: string, isLastChunk: boolean): RawRecord[] {
  const records: RawRecord[] = [];
  let startOffset = 0;
  Papa.parse<string[]>(chunk, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: ({ data, errors, meta }, parser) => {
      const isTruncated = !isLastChunk && meta.cursor >= chunk.length;
      if (errors.length > 0 || isTruncated) {
        parser.abort();
        return;
      }
      records.push({ cells: data, sourceText: chunk.slice(startOffset, meta.cursor) });
      startOffset = meta.cursor;
    },
  });
  return records;
}

/** Reads quotes as ordinary characters, so that a stray one does not consume the following lines. */
function splitLine(text: string, offset: number, delimiter: string): RawRecord {
  const lineEnd = text.indexOf('\n', offset);
  const sourceText = text.slice(offset, lineEnd === -1 ? undefined : lineEnd + 1);
  const cells = sourceText.split(delimiter).map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
  return { cells, sourceText };
}

/** Returns the records of `body` that have a non-empty cell. Lines end in LF. */
export function* readRecords(
  body: string,
  delimiter: string,
  firstLineNumber: number,
): Steps<CsvRecord[]> {
  const text = removeSpacesBeforeQuotes(body, delimiter);
  const records: CsvRecord[] = [];
  let lineNumber = firstLineNumber;
  let offset = 0;

  while (offset < text.length) {
    yield offset / text.length;
    const chunkEnd = offset + CHUNK_LENGTH;
    const rawRecords = parseChunk(text.slice(offset, chunkEnd), delimiter, chunkEnd >= text.length);
    if (rawRecords.length === 0) rawRecords.push(splitLine(text, offset, delimiter));

    for (const rawRecord of rawRecords) {
      const cells = rawRecord.cells.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== '')) records.push({ lineNumber, cells });
      lineNumber += rawRecord.sourceText.split('\n').length - 1;
      offset += rawRecord.sourceText.length;
    }
  }
  return records;
}
