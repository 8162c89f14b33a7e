import { parseHistoryCsv } from '@/domain/importExport/parseHistoryCsv';

import { parseLines } from './parsing';

const CLEAN_TEXT = `Date,Weight (kg),Note,Body fat (%)
2025-05-17 06:49,81.2,ill,20.5
2025-05-18 07:00,81,,20.4`;

function parseValues(text: string) {
  const { rows, skippedRows } = parseLines([text]);
  return { skippedRows, rows: rows.map((row) => ({ ...row, lineNumber: 0 })) };
}

it.each([
  ['semicolons and decimal commas', CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
  ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['mixed line endings', CLEAN_TEXT.replace('\n', '\r')],
  ['uppercase headers', CLEAN_TEXT.replace(/.*/, (line) => line.toUpperCase())],
  ['padding', CLEAN_TEXT.replaceAll(',', ' , ')],
  ['padded quoted cells', CLEAN_TEXT.replace(/[^,\n]+/g, ' "$&" ')],
  ['title rows', `"My weight\nDate of export,2025-06-01\n\n${CLEAN_TEXT}`],
  ['a sep line', `sep=;\n${CLEAN_TEXT.replaceAll(',', ';')}`],
  ['units in a second header row', CLEAN_TEXT.replace(/.*/, 'Date,Weight,Note,Body fat\n,kg,-,%')],
  ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n\n,,,\n')],
  ['trailing empty columns', CLEAN_TEXT.replace(/$/gm, ',,')],
  ['a trailing delimiter on data rows', CLEAN_TEXT.replace(/\d$/gm, '$&,')],
])('reads a file with %s like a clean one', (_, text) => {
  expect(parseValues(text)).toEqual(parseValues(CLEAN_TEXT));
});

it.each([
  ['no_rows', ''],
  ['no_rows', 'Date,Weight\n'],
  ['no_header', '2025-05-17,81.2'],
  ['ambiguous_columns', 'Date,Weight,Weight\n2025-05-17,81.2,60.1'],
  ['not_utf8', 'D\0a\0t\0e\0'],
  ['not_utf8', 'Date,Weight (kg),Note\n2025-05-17,81.2,caf\uFFFD'],
])('rejects with %s the text %j', (reason, text) => {
  expect(parseHistoryCsv(text)).toEqual({ status: 'rejected', reason });
});

it('counts title rows, empty rows and multiline notes in line numbers', () => {
  const lines = ['Diary', 'Date,Weight (kg),Note', '', '2025-05-17,81,"a\nb"', '2025-05-18,0,'];

  expect(parseLines(lines).skippedRows).toEqual([{ lineNumber: 6, reason: 'zero_weight' }]);
});

it('reads the rows that follow an unclosed quote', () => {
  const { rows } = parseLines([
    'Date,Weight (kg),Note',
    '2025-05-17,81,"big meal',
    '2025-05-18,82,',
  ]);

  expect(rows.map(({ weightKg }) => weightKg)).toEqual([81, 82]);
});

it('keeps every multiline note of a long file intact', () => {
  const notes = Array.from({ length: 3000 }, (_, index) => `note, ${index}\nsecond line`);

  const { rows } = parseLines([
    'Date,Weight (kg),Note',
    ...notes.map((note) => `2025-05-17,81,"${note}"`),
  ]);

  expect(rows.map(({ note }) => note)).toEqual(notes);
});
