import { parseLines, parseRow } from './parsing';

it.each([
  ['72,4 kg', 72.4],
  ['160lbs', 72.57],
  ['11 st 6 lb', 72.57],
  ['11.25 st', 71.44],
])('reads the unit inside the cell %s', (text, expectedKg) => {
  expect(parseRow('Date;Weight', `2025-05-17;${text}`).weightKg).toBe(expectedKg);
});

it('adds a column of pounds to a column of stone', () => {
  expect(parseRow('Date,Weight (st),Weight (lb)', '2025-05-17,11,6').weightKg).toBe(72.57);
});

it('reads the unit from a unit column', () => {
  expect(parseRow('Date,Weight,Unit', '2025-05-17,160,lb').weightKg).toBe(72.57);
});

it('applies massUnit to every mass without a unit', () => {
  expect(parseRow('Date,Weight,Bone', '2025-05-17,160,6.4', { massUnit: 'lb' })).toMatchObject({
    weightKg: 72.57,
    boneKg: 2.9,
  });
});

it.each(['#DIV/0!', '#WERT!'])('reads the formula error %s as not measured', (text) => {
  expect(parseRow('Date,Weight (kg),Fat', `2025-05-17,80,${text}`).fatPct).toBeNull();
});

it('prefers a declared unit to massUnit', () => {
  expect(parseRow('Date,Weight in kg', '2025-05-17,80', { massUnit: 'lb' }).weightKg).toBe(80);
});

it.each([
  [',07:00,80,,', 'missing_date'],
  ['2025-02-30,07:00,80,,', 'invalid_date'],
  ['1969-12-31,07:00,80,,', 'date_out_of_range'],
  ['2025-05-17,25:00,80,,', 'invalid_time'],
  ['2025-05-17,05:10.1,80,,', 'invalid_time'],
  ['2025-05-17,morning,80,,', 'invalid_time'],
  ['2025-05-17,07:00,,,', 'missing_weight'],
  ['2025-05-17,07:00,0.0,,', 'zero_weight'],
  ['2025-05-17,07:00,2.99,,', 'weight_out_of_range'],
  ['2025-05-17,07:00,250.01,,', 'weight_out_of_range'],
  ['2025-05-17,07:00,about 80,,', 'invalid_value'],
  ['2025-05-17,07:00,80,101,', 'invalid_value'],
  ['2025-05-17,07:00,80,0.22,', 'invalid_value'],
  ['2025-05-17,07:00,80,4,,', 'extra_cells'],
])('skips the line %j as %s', (line, reason) => {
  expect(parseLines(['Date,Time,Weight (kg),Fat,Note', line])).toMatchObject({
    rows: [],
    skippedRows: [{ lineNumber: 2, reason }],
  });
});

it('skips a note that the server would refuse as too long', () => {
  const lines = [1000, 1001].map((length) => `2025-05-17,80,${'😀'.repeat(length)}`);

  expect(parseLines(['Date,Weight (kg),Note', ...lines]).skippedRows).toMatchObject([
    { lineNumber: 3, reason: 'text_too_long' },
  ]);
});
