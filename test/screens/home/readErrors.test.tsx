import { screen } from '@testing-library/react-native';

import * as measurementQueries from '@/services/database/measurementQueries';

import { TestApp } from '../../support/TestApp';
import { pressButton } from '../../support/userActions';
import { launchHome } from './homeActions';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.addMeasurement(app.addProfile());
});

afterEach(() => jest.restoreAllMocks());

function failQuery(functionName: 'getLatestMeasurement' | 'getMeasurement') {
  return jest.spyOn(measurementQueries, functionName).mockRejectedValue(new Error('I/O error'));
}

it('loads Home on "Try again" after a failed read', async () => {
  const querySpy = failQuery('getLatestMeasurement');
  await app.launchSignedIn();
  await screen.findByText('Something went wrong');
  querySpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByLabelText('BMI, 23.6, Normal')).toBeOnTheScreen();
});

it('loads Measurement Detail on "Try again" after a failed read', async () => {
  await launchHome(app);
  const querySpy = failQuery('getMeasurement');
  await pressButton('Details');
  await screen.findByText('Something went wrong');
  querySpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('Detailed indices')).toBeOnTheScreen();
});
