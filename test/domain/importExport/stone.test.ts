import { parseHistoryCsv } from '@/domain/importExport/parseHistoryCsv';

import { parseLines, parseRow } from './parsing';

const HEADER = 'Date,Weight (st)';
const KG_OF_12_ST_10_LB = 80.74;

it.each([['Weight (st),lbs'], ['Stone,Pounds'], ['Weight (st/lb),'], ['Weight,\n,st,lb']])(
  'adds the pounds to the stone under the headers %j',
  (headers) => {
    expect(parseRow(`Date,${headers}`, '2025-05-17,12,10').weightKg).toBe(KG_OF_12_ST_10_LB);
  },
);

it.each(['12 10', '12-10', '12:10', '12st10'])('reads %s as stone and pounds', (text) => {
  expect(parseRow(HEADER, `2025-05-17,${text}`).weightKg).toBe(KG_OF_12_ST_10_LB);
});

it.each(['12st 9½lb', '12 stone 9 1/2'])('reads the half pound in %s', (text) => {
  expect(parseRow(HEADER, `2025-05-17,${text}`).weightKg).toBe(80.51);
});

it('reads a lone half in the pounds column', () => {
  expect(parseRow('Date,St,Lb', '2025-05-17,12,½').weightKg).toBe(76.43);
});

it('does not add a column of total pounds to stone and pounds', () => {
  expect(parseRow(`${HEADER},Weight (lb)`, '2025-05-17,12st 10lb,178').weightKg).toBe(
    KG_OF_12_ST_10_LB,
  );
});

it('does not read the pounds beside an unknown stone column as the weight', () => {
  expect(parseHistoryCsv('Date,Mum (st),lb\n2025-05-17,12,10')).toMatchObject({
    reason: 'no_header',
  });
});

it('skips a row with more pounds than a stone has', () => {
  expect(parseLines([HEADER, '2025-05-17,12st 19']).skippedRows).toMatchObject([
    { reason: 'invalid_value' },
  ]);
});

it('asks for the notation when every fraction could be pounds', () => {
  expect(parseHistoryCsv(`${HEADER}\n2025-05-17,12.9\n2025-05-18,12.13`)).toEqual({
    status: 'missingOption',
    missingOption: 'stoneNotation',
    example: '12.9',
  });
});

it('reads decimals when one fraction cannot be pounds', () => {
  expect(parseLines([HEADER, '2025-05-17,12.5', '2025-05-18,12.43']).rows[0].weightKg).toBe(79.38);
});

it.each([
  ['stoneAndPounds', KG_OF_12_ST_10_LB],
  ['decimal', 76.84],
] as const)('applies stoneNotation %s', (stoneNotation, expectedKg) => {
  expect(parseRow(HEADER, '2025-05-17,12.10', { stoneNotation }).weightKg).toBe(expectedKg);
});

it('skips a row whose pounds could be 1 or 10', () => {
  const { skippedRows } = parseLines([HEADER, '2025-05-17,12.1'], {
    stoneNotation: 'stoneAndPounds',
  });

  expect(skippedRows).toMatchObject([{ reason: 'ambiguous_pounds' }]);
});
