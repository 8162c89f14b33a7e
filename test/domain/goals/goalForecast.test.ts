import { describeForecast } from '@/domain/goals/forecastText';
import { forecastGoal } from '@/domain/goals/goalForecast';
import { calculateWeightTrend } from '@/domain/statistics/weightTrend';

import { buildDailyWeights, TODAY } from '../statistics/buildDailyWeights';

const LOSS_GOAL = { startKg: 84, targetKg: 75 };
const GAIN_GOAL = { startKg: 58, targetKg: 64 };

it.each([
  ['a loss', LOSS_GOAL, 77, -0.5, '2026-06-17'],
  ['a gain', GAIN_GOAL, 63, 0.25, '2026-06-17'],
  ['a trend that is past the target', LOSS_GOAL, 74.9, -0.5, '2026-05-21'],
])('extrapolates %s', (_description, goal, trendKg, weeklyRateKg, date) => {
  expect(forecastGoal(goal, { trendKg, weeklyRateKg }, TODAY)).toEqual({ date });
});

it.each([
  [null, 'insufficientData'],
  [0.2, 'movingAway'],
  [0.02, 'steady'],
  [0, 'steady'],
  [-0.04, 'tooSlow'],
])('gives no date for a weeklyRateKg of %p', (weeklyRateKg, reason) => {
  expect(forecastGoal(LOSS_GOAL, { trendKg: 80, weeklyRateKg }, TODAY)).toEqual({
    date: null,
    reason,
  });
});

it('keeps the forecast after one small increase that follows months of loss', () => {
  const weeklySamples = Array.from({ length: 13 }, (_, week) => [85 - 7 * week, 84 - week / 2]);
  const trend = calculateWeightTrend(buildDailyWeights(...weeklySamples, [0, 78.1]), TODAY);

  expect(trend.weeklyRateKg).toBeLessThan(-0.4);
  expect(forecastGoal(LOSS_GOAL, trend, TODAY).date).toMatch(/^2026-07/);
});

it.each([
  ['2026-08-19', 'On track for July', 'About 7 weeks before your target date.'],
  ['2026-07-03', 'On track for July', 'Within a week of your target date.'],
  ['2026-03-01', 'Heading for July', 'About 4 months after your target date.'],
])('compares a forecast of 1 July with the target date %s', (targetDate, title, subtitle) => {
  expect(describeForecast({ date: '2026-07-01' }, targetDate, TODAY)).toEqual({ title, subtitle });
});

it('names the year of a distant forecast', () => {
  expect(describeForecast({ date: '2027-07-01' }, null, TODAY).title).toBe(
    'On track for July 2027',
  );
});
