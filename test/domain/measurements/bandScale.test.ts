import { calculateMarkerPosition, listBandLevels } from '@/domain/measurements/bandScale';

const RANGE = { minimum: 50, maximum: 65 };

it.each([
  [RANGE, ['low', 'normal', 'high']],
  [{ minimum: 37, maximum: null }, ['low', 'normal']],
  [{ minimum: null, maximum: 35 }, ['normal', 'high']],
])('gives the range %j the segments %j', (range, expectedLevels) => {
  expect(listBandLevels(range)).toEqual(expectedLevels);
});

it('centres the marker for the middle of the normal range', () => {
  expect(calculateMarkerPosition(57.5, { level: 'normal', range: RANGE })).toBe(0.5);
});

it.each([
  [0, 'low', 0],
  [49.9, 'low', 0],
  [50, 'normal', 1],
  [65, 'normal', 1],
  [65.1, 'high', 2],
  [1000, 'high', 2],
] as const)('puts the marker for %d in the %s segment', (value, level, expectedIndex) => {
  expect(Math.floor(calculateMarkerPosition(value, { level, range: RANGE }) * 3)).toBe(
    expectedIndex,
  );
});

it('moves the marker with the value in an open-ended range', () => {
  const band = { level: 'normal', range: { minimum: 37, maximum: null } } as const;

  expect(calculateMarkerPosition(45, band)).toBeGreaterThan(calculateMarkerPosition(40, band));
});
