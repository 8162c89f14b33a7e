import { screen } from '@testing-library/react-native';

import * as measurementDates from '@/services/database/measurementDates';

import { advanceClock } from '../../support/fakeClock';
import { addWeight, app, setWeightUnit } from '../../support/historyFixture';
import { openTab, pressButton, selectOption } from '../../support/userActions';
import { emitWeighIn, launchHome } from '../home/homeActions';

const EMPTY_TEXT = 'No measurements in this period.';

afterEach(() => jest.restoreAllMocks());

async function openReport() {
  await launchHome(app);
  await openTab('Report');
}

it('averages two readings of one day into one month row', async () => {
  addWeight('2026-05-04T07:00', 70);
  addWeight('2026-05-04T19:00', 72);

  await openReport();

  expect(await screen.findByLabelText(/May 2026, Weight/)).toHaveAccessibleName(
    /^Monday 4 May 2026, Weight 71.0 kg/,
  );
});

it('marks a value outside its normal range', async () => {
  addWeight('2026-05-04T07:00', 85);

  await openReport();

  expect(await screen.findByLabelText(/BMI 27.8 high/)).toBeOnTheScreen();
  expect(screen.getByText('↑ 27.8', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('follows the weight unit', async () => {
  addWeight('2026-05-04T07:00', 72.4);
  await openReport();

  await setWeightUnit('lb');

  expect(await screen.findByLabelText(/2026, Weight 159.6 lb/)).toBeOnTheScreen();
});

it('opens a measurement through its day', async () => {
  addWeight('2026-05-04T07:05', 70, { note: 'Before breakfast' });
  await openReport();

  await pressButton(/^Monday 4 May/);
  await pressButton(/^7:05, Weight 70.0 kg/);

  expect(await screen.findByText('Before breakfast')).toBeOnTheScreen();
});

it('leads from an empty period to the latest measurement', async () => {
  addWeight('2026-02-03T07:00', 70);
  await openReport();
  await screen.findByText(EMPTY_TEXT);

  await pressButton('Show the latest');

  expect(await screen.findByText('Tue 3')).toBeOnTheScreen();
});

it('does not ask for a first weight while the history range is unknown', async () => {
  addWeight('2026-02-03T07:00', 70);
  jest.spyOn(measurementDates, 'getHistoryRange').mockRejectedValue(new Error('I/O error'));

  await openReport();

  await screen.findByText(EMPTY_TEXT);
  expect(screen.queryByText(/add a weight by hand/)).not.toBeOnTheScreen();
});

it('opens a day that the calendar marks', async () => {
  addWeight('2026-05-04T07:05', 70);
  await openReport();
  await selectOption('Day');

  await pressButton('Today, open calendar');
  await pressButton('Monday 4 May 2026, has measurements');

  expect(await screen.findByText('7:05')).toBeOnTheScreen();
});

it('marks the day of an offline weigh-in as not synced', async () => {
  await launchHome(app);
  await app.setOffline(true);
  await emitWeighIn(app, 72.4);

  await openTab('Report');

  expect(await screen.findByLabelText(/20 May 2026, not synced/)).toBeOnTheScreen();
});

it('drops a row that another phone deleted', async () => {
  const { id } = addWeight('2026-05-04T07:00', 70);
  await openReport();
  await screen.findByText('Mon 4');

  app.serverAccount.deleteRow('measurement', id);
  await app.syncNow();

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

it('shows the 32nd measurement of a day on request', async () => {
  for (let minute = 10; minute < 42; minute += 1) addWeight(`2026-05-20T07:${minute}`, 70);
  await openReport();
  await selectOption('Day');
  await screen.findByText('7:11');
  expect(screen.queryByText('7:10')).toBeNull();

  await pressButton('Show more');

  expect(await screen.findByText('7:10')).toBeOnTheScreen();
});

it('advances to the new month when the app stays open past midnight', async () => {
  jest.setSystemTime(new Date(2026, 4, 31, 23, 59));
  await openReport();
  await screen.findByText('May 2026');

  await advanceClock(90_000);

  expect(screen.getByText('June 2026')).toBeOnTheScreen();
});

it('loads the table again after a failed query', async () => {
  addWeight('2026-05-04T07:00', 70);
  await launchHome(app);
  const readSpy = jest
    .spyOn(app.session.database, 'read')
    .mockRejectedValue(new Error('I/O error'));
  await openTab('Report');
  await screen.findByText('Something went wrong');
  readSpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('Mon 4')).toBeOnTheScreen();
});
