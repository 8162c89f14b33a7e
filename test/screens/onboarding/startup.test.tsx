import { screen } from '@testing-library/react-native';

import { TestApp } from '../../support/TestApp';
import { pressButton } from '../../support/userActions';

let app: TestApp;
let consoleError: jest.SpyInstance;

beforeEach(() => {
  app = new TestApp();
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => consoleError.mockRestore());

it('starts on a retry after the database failed to open', async () => {
  jest
    .spyOn(app.services.databaseProvider, 'openDatabase')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  app.launch();

  await pressButton('Try again');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('asks for an update when a newer app version has migrated the database', async () => {
  const connection = await app.services.databaseProvider.openDatabase('device.db');
  await connection.execAsync('PRAGMA user_version = 999');

  app.launch();

  expect(await screen.findByText('Update the app')).toBeOnTheScreen();
});
