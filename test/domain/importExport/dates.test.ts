import { parseHistoryCsv } from '@/domain/importExport/parseHistoryCsv';

import { parseLines, parseRow } from './parsing';

const HEADER = 'Date;Weight (kg)';

function toLines(dates: string[]) {
  return [HEADER, ...dates.map((date) => `${date};80`)];
}

it.each([
  '2025-05-17',
  '2025/5/17',
  '2025.05.17',
  '20250517',
  '17.05.2025',
  '5/17/2025',
  '17-May-25',
  '17 May 2025',
  'Saturday, May 17th, 2025',
  '45794',
  'Sa, 17.05.2025',
  'Samstag, 17. Mai 2025',
  'samedi 17 mai 2025',
  '17/05/2025 (Sat)',
])('reads the date %s', (text) => {
  expect(parseRow(HEADER, `${text};80`)).toMatchObject({ localDate: '2025-05-17' });
});

it.each([
  ['2025-05-17T21:05:10.974', '21:05:10'],
  ['5/17/2025 9:05:10 PM', '21:05:10'],
  ['May 17, 2025 at 12:05 am', '00:05:00'],
  ['17/05/2025, 12:05\u202FPM', '12:05:00'],
  ['17.05.2025 21.05', '21:05:00'],
  ['17.05.2025 um 21:05 Uhr', '21:05:00'],
  ['17 mai 2025 à 21 h 05', '21:05:00'],
  ['17/05/2025 7h', '07:00:00'],
  ['45794.75', '18:00:00'],
])('reads the time of %s', (text, expectedTime) => {
  expect(parseRow(HEADER, `${text};80`)).toMatchObject({ localTime: `2025-05-17T${expectedTime}` });
});

it.each([
  ['4. März 2025', '2025-03-04'],
  ['04. Okt 25', '2025-10-04'],
  ['mar. 4 févr. 2025', '2025-02-04'],
  ['1er août 2025', '2025-08-01'],
])('reads the month name in %s', (text, localDate) => {
  expect(parseRow(HEADER, `${text};80`)).toMatchObject({ localDate });
});

it.each(['17-May', 'Sat 17 May', 'mar. 14/01', 'Total'])('skips the incomplete date %s', (text) => {
  expect(parseLines(toLines([text])).skippedRows).toMatchObject([{ reason: 'invalid_date' }]);
});

it('ignores the date in a time column', () => {
  expect(parseRow('Date,Time,Weight (kg)', '5/17/2025,12/30/1899 7:30:00,80')).toMatchObject({
    localTime: '2025-05-17T07:30:00',
  });
});

it.each([
  ['3/20/55', '1955-03-20'],
  ['3/20/18', '2018-03-20'],
])('reads the two-digit birth year of %s as preceding the measurement', (text, birthDate) => {
  const row = parseRow(
    'Profile,Date,Time zone,Weight (kg),Scale ID,Sex,Birth date,Height (cm),Activity',
    `Ann,5/17/25,,60,,female,${text},160,normal`,
  );

  expect(row.kinscaleValues?.profile).toMatchObject({ birthDate });
});

it('keeps a non-zero UTC offset', () => {
  expect(parseRow(HEADER, '2025-05-17T06:00:00+05:30;80')).toMatchObject({
    utcInstant: '2025-05-17T00:30:00Z',
    utcOffsetMinutes: 330,
  });
});

it('asks for the order when no day exceeds 12', () => {
  expect(parseHistoryCsv(toLines(['03/03/2025', '03/04/2025']).join('\n'))).toEqual({
    status: 'missingOption',
    missingOption: 'dateOrder',
    candidates: ['dmy', 'mdy'],
    example: '03/04/2025',
  });
});

it('asks for the order when the rows contradict each other', () => {
  expect(parseHistoryCsv(toLines(['17/05/2025', '05/18/2025']).join('\n'))).toMatchObject({
    missingOption: 'dateOrder',
  });
});

it('asks for the order when a two-digit year may come first', () => {
  expect(parseHistoryCsv(toLines(['25-05-17', '25-05-18']).join('\n'))).toMatchObject({
    candidates: ['dmy', 'ymd'],
  });
});

it.each([
  ['dmy', '2025-04-03'],
  ['mdy', '2025-03-04'],
] as const)('applies dateOrder %s', (dateOrder, localDate) => {
  expect(parseRow(HEADER, '03/04/2025;80', { dateOrder })).toMatchObject({ localDate });
});

it('applies the order that one row proves to all rows', () => {
  expect(parseLines(toLines(['03.04.25', '17.05.25'])).rows[0]).toMatchObject({
    localDate: '2025-04-03',
  });
});
