import { roundHalfUp, toHundredths } from '@/domain/units/rounding';

it.each([
  [85.15, 1, 85.2],
  [72.45, 1, 72.5],
  [1.005, 2, 1.01],
  [-0.25, 1, -0.3],
])('rounds the tie %d to %d decimals as %d', (value, decimals, expected) => {
  expect(roundHalfUp(value, decimals)).toBe(expected);
});

it('rounds a small negative value to positive zero', () => {
  expect(roundHalfUp(-0.04, 1)).toBe(0);
});

it('gives an exact difference in hundredths', () => {
  expect(toHundredths(72.4) - toHundredths(72.2)).toBe(20);
});
