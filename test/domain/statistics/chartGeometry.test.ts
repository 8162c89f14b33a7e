import { createChartGeometry, type ChartSeries } from '@/domain/statistics/chartGeometry';
import { createTimeAxis } from '@/domain/statistics/timeAxis';
import { createUnitFormatter } from '@/domain/units/createUnitFormatter';
import type { WeightUnit } from '@/types/preferences';

const PLOT = { left: 0, top: 0, right: 300, bottom: 200 };

type Options = Partial<ChartSeries> & { goalKg?: number; weightUnit?: WeightUnit };

/** Charts May 2026. The keys of `valuesByDay` are days of the month. */
function createGeometry(
  valuesByDay: Record<number, number>,
  { goalKg, weightUnit = 'kg', ...overrides }: Options = {},
) {
  const series: ChartSeries = {
    metricKey: 'weightKg',
    range: { firstDate: '2026-05-01', lastDate: '2026-05-31' },
    bucketSize: 'day',
    points: Object.entries(valuesByDay).map(([day, value]) => ({
      date: `2026-05-${day.padStart(2, '0')}`,
      value,
    })),
    trendPoints: [],
    ...overrides,
  };
  const formatter = createUnitFormatter({ weightUnit, heightUnit: 'cm' });
  return createChartGeometry(series, { plot: PLOT, formatter, goalKg });
}

const listLabels = (ticks: { label: string }[]) => ticks.map(({ label }) => label);

it('spaces points by elapsed time', () => {
  const { points } = createGeometry({ 1: 72, 2: 72, 31: 72 });

  expect(points.map(({ x }) => x)).toEqual([0, 10, 300]);
});

it.each([
  ['a single point', { 16: 72 }],
  ['a flat line', { 1: 72, 2: 72, 3: 72 }],
])('centres %s vertically', (_description, valuesByDay) => {
  expect(createGeometry(valuesByDay).points[0].y).toBeCloseTo(100);
});

it('centres the only month of a history horizontally', () => {
  expect(createGeometry({ 1: 72 }, { bucketSize: 'month' }).points[0].x).toBe(150);
});

it('draws a gap of more than a week as a separate path', () => {
  expect(createGeometry({ 1: 72, 2: 72, 21: 72 })).toMatchObject({
    linePath: 'M0.0,100.0L10.0,100.0M200.0,100.0',
    gapPath: 'M10.0,100.0L200.0,100.0',
  });
});

it('draws a nearby goal to scale', () => {
  const { goalLine, valueTicks } = createGeometry({ 1: 74.9, 30: 72.4 }, { goalKg: 70 });

  expect(valueTicks).toContainEqual({ label: '70', y: goalLine?.y });
});

it.each([
  [50, { position: 'below', y: PLOT.bottom }],
  [95, { position: 'above', y: PLOT.top }],
])('draws the distant goal %i kg at the edge', (goalKg, expectedLine) => {
  expect(createGeometry({ 1: 74, 30: 72 }, { goalKg }).goalLine).toEqual(expectedLine);
});

it('does not flatten the line for a distant goal', () => {
  const { points } = createGeometry({ 1: 74, 30: 72 }, { goalKg: 50 });

  expect(points[1].y - points[0].y).toBeGreaterThan(100);
});

it.each([
  ['kg', ['69', '70', '71']],
  ['lb', ['152', '154', '156']],
  ['st', ['10 st 12', '11 st', '11 st 2']],
] as const)('labels the value axis in %s', (weightUnit, expectedLabels) => {
  const { valueTicks } = createGeometry({ 1: 71.2, 30: 68.9 }, { weightUnit });

  expect(listLabels(valueTicks)).toEqual(expectedLabels);
});

it('labels ten years with every second year', () => {
  const { ticks } = createTimeAxis(
    { firstDate: '2016-06-01', lastDate: '2026-05-31' },
    'month',
    true,
  );

  expect(listLabels(ticks)).toEqual(['2018', '2020', '2022', '2024', '2026']);
});

it('labels hours for a 12-hour clock', () => {
  const { ticks } = createTimeAxis(
    { firstDate: '2026-05-01', lastDate: '2026-05-01' },
    'hour',
    false,
  );

  expect(listLabels(ticks)).toEqual(['12 AM', '6 AM', '12 PM', '6 PM']);
});
