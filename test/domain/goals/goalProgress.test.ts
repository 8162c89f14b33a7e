import { getGoalWarning } from '@/domain/goals/getGoalWarning';
import { calculateGoalPercent, formatRemainingWeight } from '@/domain/goals/goalProgress';
import { createUnitFormatter } from '@/domain/units/createUnitFormatter';

import { buildProfile } from '../../support/builders';

it.each([
  [80, 70, 75, 50],
  [80, 70, 82, 0],
  [80, 70, 68, 100],
  [100, 70, 70.1, 99],
  [58, 64, 58, 0],
  [58, 64, 61, 50],
])(
  'rates a goal from %f to %f kg at %f kg as %i percent',
  (startKg, targetKg, currentKg, expectedPercent) => {
    expect(calculateGoalPercent({ startKg, targetKg }, currentKg)).toBe(expectedPercent);
  },
);

it.each([
  [72.4, 'kg', '2.4 kg to go'],
  [72.4, 'lb', '5.3 lb to go'],
  [70.04, 'kg', 'Almost there'],
  [70, 'kg', 'Goal reached'],
] as const)('describes %f kg in %s as "%s"', (currentKg, weightUnit, expectedText) => {
  const formatter = createUnitFormatter({ weightUnit, heightUnit: 'cm' });

  expect(formatRemainingWeight({ startKg: 80, targetKg: 70 }, currentKg, formatter)).toBe(
    expectedText,
  );
});

describe('getGoalWarning', () => {
  const TODAY = '2026-05-20';
  const adult = buildProfile({ heightCm: 175 });
  const child = buildProfile({ heightCm: 150, birthDate: '2014-01-01' });

  it('names the BMI of an underweight loss target', () => {
    expect(getGoalWarning({ startKg: 60, targetKg: 56.4 }, adult, TODAY)).toContain('BMI of 18.4');
  });

  it('accepts a loss target at BMI 18.5', () => {
    expect(getGoalWarning({ startKg: 60, targetKg: 56.7 }, adult, TODAY)).toBeNull();
  });

  it('warns about any loss target for a child', () => {
    expect(getGoalWarning({ startKg: 55, targetKg: 50 }, child, TODAY)).toContain('still growing');
  });

  it('accepts a gain target for a child', () => {
    expect(getGoalWarning({ startKg: 32, targetKg: 35 }, child, TODAY)).toBeNull();
  });
});
