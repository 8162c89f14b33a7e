import { splitWeight } from '@/domain/measurements/splitWeight';
import type { Measurement } from '@/types/measurement';

import { buildMeasurement, buildProfile } from '../../support/builders';

function splitMasses(masses: Partial<Measurement>) {
  const measurement = buildMeasurement(buildProfile(), {
    weightKg: 70,
    impedanceOhm: null,
    ...masses,
  });
  return Object.fromEntries(
    splitWeight(measurement).map(({ component, massKg }) => [component, massKg]),
  );
}

it('adds the remainder of the weight as other', () => {
  expect(splitMasses({ waterKg: 42.1, fatMassKg: 13.2, proteinKg: 11.1 })).toEqual({
    water: 42.1,
    fat: 13.2,
    protein: 11.1,
    other: 3.6,
  });
});

it('omits the masses that an imported measurement lacks', () => {
  expect(splitMasses({ fatMassKg: 14 })).toEqual({ fat: 14, other: 56 });
});

it('omits the remainder when imported masses exceed the weight', () => {
  expect(splitMasses({ waterKg: 50, fatMassKg: 25 })).toEqual({ water: 50, fat: 25 });
});

it('returns nothing for a weight without composition', () => {
  expect(splitMasses({})).toEqual({});
});
