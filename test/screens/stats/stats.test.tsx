import { fireEventAsync, screen } from '@testing-library/react-native';

import * as chartSeriesService from '@/services/statistics/readChartSeries';

import { addWeeklyLoss, addWeight, app, daniel, setWeightUnit } from '../../support/historyFixture';
import { openTab, pressButton, selectOption } from '../../support/userActions';

afterEach(() => jest.restoreAllMocks());

async function openStats() {
  await app.launchSignedIn();
  await openTab('Stats');
  return screen.findByLabelText(/^Weight chart/);
}

function fireTouch(eventName: string, x: number, y: number) {
  const nativeEvent = { pageX: x, pageY: y, locationX: x };
  return fireEventAsync(screen.getByLabelText(/^Weight chart/), eventName, { nativeEvent });
}

it('draws three points in the year for readings in three months', async () => {
  addWeight('2026-01-10T07:00', 76);
  addWeight('2026-01-20T07:00', 74);
  addWeight('2026-03-10T07:00', 73);
  addWeight('2026-05-10T07:00', 72);
  await openStats();

  await selectOption('Year');

  await screen.findByLabelText(/3 monthly averages. From 75.0 kg to 72.0 kg/);
  expect(screen.getAllByTestId('chart-point', { includeHiddenElements: true })).toHaveLength(3);
});

it('follows the selected profile', async () => {
  addWeight('2026-05-10T07:00', 72);
  app.addMeasurement(app.addProfile({ name: 'Priya' }), { weightKg: 58.5 });
  await openStats();

  await pressButton('Daniel, switch profile');
  await fireEventAsync.press(await screen.findByText('Priya'));

  expect(await screen.findByLabelText('Max 58.5 kg')).toBeOnTheScreen();
});

describe('with four weeks of loss and a goal', () => {
  let chart: Awaited<ReturnType<typeof openStats>>;

  beforeEach(async () => {
    addWeeklyLoss();
    app.addGoal(daniel);
    chart = await openStats();
  });

  it('shows the minimum, maximum and change of the month', () => {
    expect(screen.getByLabelText('Min 72.4 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Max 73.4 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Change −1.0 kg')).toBeOnTheScreen();
  });

  it('summarizes the chart in its accessibility label', async () => {
    const summary =
      'Weight chart with 3 daily averages. From 73.4 kg to 72.4 kg. ' +
      'Lowest 72.4 kg, highest 73.4 kg. Trend 72.7 kg. Goal 70.0 kg.';

    expect(await screen.findByLabelText(summary)).toBeOnTheScreen();
  });

  it('shows the weekly rate with its forecast', async () => {
    expect(await screen.findByText('Down 0.5 kg a week')).toBeOnTheScreen();
    expect(screen.getByText(/you reach 70.0 kg in June/)).toBeOnTheScreen();
  });

  it('follows the weight unit', async () => {
    await setWeightUnit('lb');

    expect(chart).toHaveAccessibilityValue({ text: '20 May, 159.6 lb' });
  });

  it('charts another index without the trend and the goal', async () => {
    await selectOption('BMI');

    expect(await screen.findByLabelText(/^BMI chart.*highest 24.0.$/)).toBeOnTheScreen();
  });

  it('steps to the previous period', async () => {
    await pressButton('Previous month');

    expect(await screen.findByLabelText('Max 73.9 kg')).toBeOnTheScreen();
  });

  it('selects the point under a horizontal drag', async () => {
    await fireTouch('responderGrant', 70, 100);
    await fireTouch('responderMove', 135, 104);

    expect(chart).toHaveAccessibilityValue({ text: '13 May, 72.9 kg' });
  });

  it('does not follow a vertical drag', async () => {
    await fireTouch('responderGrant', 70, 100);
    await fireTouch('responderMove', 135, 220);

    expect(chart).toHaveAccessibilityValue({ text: '6 May, 73.4 kg' });
  });

  it('steps through the points with a screen reader', async () => {
    await fireEventAsync(chart, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(chart).toHaveAccessibilityValue({ text: '13 May, 72.9 kg' });
  });

  it('defers its query until the tab is visible again', async () => {
    await openTab('Home');
    const readSpy = jest.spyOn(chartSeriesService, 'readChartSeries');
    addWeight('2026-05-19T07:00', 71);
    await app.syncNow();
    expect(readSpy).not.toHaveBeenCalled();

    await openTab('Stats');

    expect(await screen.findByLabelText('Min 71.0 kg')).toBeOnTheScreen();
    expect(readSpy).toHaveBeenCalledTimes(1);
  });
});
