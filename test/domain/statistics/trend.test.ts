import { describeWeeklyRate } from '@/domain/statistics/chartText';
import { calculateWeightTrend } from '@/domain/statistics/weightTrend';
import { createUnitFormatter } from '@/domain/units/createUnitFormatter';

import { buildDailyWeights, TODAY } from './buildDailyWeights';

const getTrend = (...samples: number[][]) =>
  calculateWeightTrend(buildDailyWeights(...samples), TODAY);

describe('trendKg', () => {
  it('follows 13% of a change after one day', () => {
    expect(getTrend([2, 80], [1, 80], [0, 81]).trendKg).toBeCloseTo(80.133, 3);
  });

  it('follows 63% of a change after seven days', () => {
    expect(getTrend([8, 80], [7, 80], [0, 81]).trendKg).toBeCloseTo(80.632, 3);
  });

  it('is null for two days of measurements', () => {
    expect(getTrend([1, 80], [0, 81]).trendKg).toBeNull();
  });
});

describe('weeklyRateKg', () => {
  it('is the slope of four days that span 14', () => {
    expect(getTrend([14, 80], [10, 79.6], [3, 78.9], [0, 78.6]).weeklyRateKg).toBeCloseTo(-0.7);
  });

  it('is null for three days', () => {
    expect(getTrend([20, 80], [10, 79], [0, 78]).weeklyRateKg).toBeNull();
  });

  it('is null for days that span 13', () => {
    expect(getTrend([13, 80], [10, 79], [3, 79], [0, 78]).weeklyRateKg).toBeNull();
  });

  it('ignores days before the last 28', () => {
    expect(getTrend([28, 90], [27, 80], [20, 80], [9, 80], [0, 80]).weeklyRateKg).toBeCloseTo(0);
  });

  it.each([
    [-0.5, 'kg', 'Down 0.5 kg a week'],
    [0.5, 'st', 'Up 1.1 lb a week'],
    [-0.04, 'kg', 'Holding steady'],
  ] as const)('of %f in %s reads "%s"', (weeklyRateKg, weightUnit, expectedText) => {
    const formatter = createUnitFormatter({ weightUnit, heightUnit: 'cm' });

    expect(describeWeeklyRate(weeklyRateKg, formatter)).toBe(expectedText);
  });
});
