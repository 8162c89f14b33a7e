import { screen } from '@testing-library/react-native';

import * as reportService from '@/services/statistics/readReportEntries';

import { advanceClock } from '../../support/fakeClock';
import { addWeight, app } from '../../support/historyFixture';
import { openTab, pressButton } from '../../support/userActions';
import { launchHome } from '../home/homeActions';

beforeEach(async () => {
  addWeight('2026-04-07T07:00', 71);
  addWeight('2026-05-04T07:00', 70);
  await launchHome(app);
  await openTab('Report');
  await screen.findByText('Mon 4');
  await advanceClock(1000);
});

afterEach(() => jest.restoreAllMocks());

it('shows the previous month from the cache', async () => {
  jest.spyOn(reportService, 'readReportEntries').mockRejectedValue(new Error('I/O error'));

  await pressButton('Previous month');

  expect(await screen.findByText('Tue 7')).toBeOnTheScreen();
});

it('shows a measurement that arrived after its month was prefetched', async () => {
  addWeight('2026-04-08T07:00', 71);
  await app.syncNow();

  await pressButton('Previous month');

  expect(await screen.findByText('Wed 8')).toBeOnTheScreen();
});
