import { parseHistoryCsv } from '@/domain/importExport/parseHistoryCsv';

import { WITHINGS_POUNDS_CSV } from '../../support/historyFiles';
import { parseLines, parseRow } from './parsing';

const ZEPP_COLUMNS =
  'weight,height,bmi,fatRate,bodyWaterRate,boneMass,metabolism,muscleRate,visceralFat';
const ZEPP_VALUES = '81.2,182.0,24.5,20.5,54.5,3.3,1750.0,61.2,8.0';
const LIBRA_HEADER =
  '#Version:5\n#Units:lbs\n\n#date;weight;weight trend;body fat;body fat trend;log';

it('reads Zepp Life as kilograms at a UTC instant', () => {
  expect(parseRow(`time,${ZEPP_COLUMNS}`, `2025-05-17 06:49:03+0000,${ZEPP_VALUES}`)).toMatchObject(
    {
      utcInstant: '2025-05-17T06:49:03Z',
      weightKg: 81.2,
      fatPct: 20.5,
      waterPct: 54.5,
      boneKg: 3.3,
      heightCm: 182,
    },
  );
});

it('reads the Unix timestamp of Mi Fit', () => {
  expect(parseRow(`timestamp,${ZEPP_COLUMNS}`, `1747464543,${ZEPP_VALUES}`)).toMatchObject({
    utcInstant: '2025-05-17T06:49:03Z',
  });
});

it('ignores a vendor’s total muscle and visceral rating', () => {
  const { rows, headerReport } = parseLines([
    `timestamp,${ZEPP_COLUMNS}`,
    `1747464543,${ZEPP_VALUES}`,
  ]);

  expect(rows[0]).toMatchObject({ musclePct: null, muscleKg: null });
  expect(headerReport.ignored).toEqual(['bmi', 'metabolism', 'muscleRate', 'visceralFat']);
});

it('reads openScale 2 as kilograms, with zero as not measured', () => {
  const header = '"bone","comment","dateTime","fat","lbw","water","weight"';

  expect(parseRow(header, '0.0,"","17.05.2025 06:49",0.0,0.0,0.0,81.2')).toMatchObject({
    localTime: '2025-05-17T06:49:00',
    weightKg: 81.2,
    fatPct: null,
    waterPct: null,
    boneKg: null,
  });
});

it('asks for the unit of openScale 3', () => {
  expect(
    parseHistoryCsv('DATE,TIME,BODY_FAT,LBM,WEIGHT\n2025-05-17,06:49:03.5,20.5,,81.2'),
  ).toEqual({
    status: 'missingOption',
    missingOption: 'massUnit',
    example: '81.2',
  });
});

it('reports how it reads the columns of openScale 3 that have no unit', () => {
  const lines = ['DATE,BODY_FAT,BONE,WATER,WEIGHT', '2025-05-17,20.5,3.3,54.5,81.2'];

  expect(parseLines(lines, { massUnit: 'kg' }).headerReport).toMatchObject({
    readAsPercent: ['BODY_FAT', 'WATER'],
    readInWeightUnit: ['BONE'],
  });
});

it('converts the pounds of Withings to kilograms and percentages', () => {
  expect(parseLines([WITHINGS_POUNDS_CSV]).rows[0]).toMatchObject({
    weightKg: 72.57,
    fatPct: 20,
    fatMassKg: 14.51,
    waterPct: 55,
    boneKg: 2.9,
  });
});

it('reads Renpho’s skeletal muscle and its padded placeholders', () => {
  const header = 'Date, Time, Weight(kg),Body Fat(%),Skeletal Muscle(%),Optimal Weight(kg),Remarks';

  expect(parseRow(header, '17/05/2025, 06:49:03, 80.00, --, 45.0, 70, --')).toMatchObject({
    weightKg: 80,
    fatPct: null,
    musclePct: 45,
    muscleKg: 36,
    note: null,
  });
});

it('reads Eufy Life’s member name and skeletal muscle mass', () => {
  const header = 'Time,Family Members,WEIGHT (kg),MUSCLE MASS %,WATER,SKELETAL MUSCLE MASS (kg)';

  expect(parseRow(header, '2025-05-17 06:49:03,"Lee, Jo",80,74.1,54.5,32')).toMatchObject({
    memberName: 'Lee, Jo',
    waterPct: 54.5,
    muscleKg: 32,
    musclePct: 40,
  });
});

it('takes Libra’s unit from its preamble', () => {
  expect(parseRow(LIBRA_HEADER, '2025-05-17T06:49:03.043588Z;160;161;;;').weightKg).toBe(72.57);
});

it('keeps an unquoted delimiter in Libra’s note', () => {
  expect(parseRow(LIBRA_HEADER, '2025-05-17T06:49:03Z;160;161;;;ill; tired').note).toBe(
    'ill; tired',
  );
});
