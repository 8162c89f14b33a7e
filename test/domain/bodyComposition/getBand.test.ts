import fc from 'fast-check';

import { METRIC_KEYS } from '@/constants/metrics';
import { calculateBodyIndices } from '@/domain/bodyComposition/calculateBodyIndices';
import { getBand } from '@/domain/bodyComposition/getBand';

const ADULT = {
  sex: 'male',
  ageYears: 30,
  heightCm: 175,
  weightKg: 72.4,
  impedanceOhm: 512,
} as const;
const CHILD = { ...ADULT, ageYears: 8, heightCm: 128, weightKg: 25.5 };

const arbitraryInputs = fc.record({
  sex: fc.constantFrom('male', 'female'),
  ageYears: fc.integer({ min: 2, max: 100 }),
  heightCm: fc.integer({ min: 1000, max: 2200 }).map((millimetres) => millimetres / 10),
  weightKg: fc.integer({ min: 150, max: 1300 }).map((tenths) => tenths / 10),
  impedanceOhm: fc.integer({ min: 250, max: 1000 }),
});

function calculateValues(input) {
  return { weightKg: input.weightKg, ...calculateBodyIndices(input) };
}

it.each([
  ['weightKg', 56.7, 76.3],
  ['bmi', 18.5, 24.9],
  ['fatPct', 8, 19.9],
  ['musclePct', 37, null],
  ['waterPct', 50, 65],
  ['boneKg', 2.6, null],
  ['visceralFat', 1, 9],
  ['bmrKcal', 1515, 1711],
  ['proteinPct', 13.3, 17.2],
  ['subcutaneousFatPct', 7.7, 19.6],
  ['metabolicAge', null, 35],
  ['fatMassKg', 5.8, 14.4],
  ['muscleKg', 26.8, null],
  ['waterKg', 36.2, 47.1],
  ['leanMassKg', 51.1, null],
  ['proteinKg', 9.6, 12.5],
])('gives %s the normal range %s to %s', (key, minimum, maximum) => {
  expect(getBand(key, calculateValues(ADULT), ADULT)).toEqual({
    level: 'normal',
    range: { minimum, maximum },
  });
});

it.each([
  [7.9, 'low'],
  [8, 'normal'],
  [19.94, 'normal'],
  [19.95, 'high'],
])('classifies a fatPct of %d, after rounding, as %s', (fatPct, expectedLevel) => {
  expect(getBand('fatPct', { ...calculateValues(ADULT), fatPct }, ADULT).level).toBe(expectedLevel);
});

it.each([
  [39, 21],
  [40, 23],
  [60, 24],
])('starts the fat range of a woman of %d at %d', (ageYears, expectedMinimum) => {
  const band = getBand('fatPct', calculateValues(ADULT), { sex: 'female', ageYears });
  expect(band.range.minimum).toBe(expectedMinimum);
});

it('classifies a BMI of 15.6 as normal at the age of 8', () => {
  expect(getBand('bmi', calculateValues(CHILD), CHILD)).toEqual({
    level: 'normal',
    range: { minimum: 13.9, maximum: 18.3 },
  });
});

it('uses the height at the measurement after the child has grown', () => {
  const band = getBand('weightKg', calculateValues(CHILD), { ...CHILD, heightCm: 140 });
  expect(band).toEqual({ level: 'normal', range: { minimum: 22.8, maximum: 30 } });
});

it('has no BMI band under the age of 2', () => {
  expect(getBand('bmi', calculateValues(CHILD), { sex: 'male', ageYears: 1 })).toBeNull();
});

it("has no band for a child's imported water percentage", () => {
  expect(getBand('waterPct', { ...calculateValues(CHILD), waterPct: 60 }, CHILD)).toBeNull();
});

it('has no band for a null value', () => {
  expect(getBand('fatPct', calculateValues({ ...ADULT, impedanceOhm: null }), ADULT)).toBeNull();
});

it('includes a weight whose BMI rounds to 24.9 in the normal range', () => {
  const band = getBand('weightKg', calculateValues({ ...ADULT, weightKg: 76.4 }), ADULT);
  expect(band).toMatchObject({ level: 'normal', range: { maximum: 76.4 } });
});

it('is normal exactly if the value is within the range', () => {
  fc.assert(
    fc.property(arbitraryInputs, (input) => {
      const values = calculateValues(input);
      return METRIC_KEYS.every((key) => {
        const band = getBand(key, values, input);
        if (band === null) return values[key] === null;
        const { minimum, maximum } = band.range;
        const isInRange =
          values[key] >= (minimum ?? -Infinity) && values[key] <= (maximum ?? Infinity);
        return isInRange === (band.level === 'normal');
      });
    }),
    { seed: 249, numRuns: 3000 },
  );
});
