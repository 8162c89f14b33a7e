import { screen } from '@testing-library/react-native';

import { TestApp } from '../../support/TestApp';

it('closes the device database before a remounted app opens it again', async () => {
  const app = new TestApp();
  const { databaseProvider } = app.services;
  const openDatabase = databaseProvider.openDatabase.bind(databaseProvider);
  const events: string[] = [];
  jest.spyOn(databaseProvider, 'openDatabase').mockImplementation(async (fileName) => {
    events.push('open');
    const connection = await openDatabase(fileName);
    jest.spyOn(connection, 'closeAsync').mockImplementation(async () => void events.push('close'));
    return connection;
  });
  app.launch();
  await screen.findByLabelText('Email');

  screen.unmount();
  app.launch();

  await screen.findByLabelText('Email');
  expect(events).toEqual(['open', 'close', 'open']);
});
