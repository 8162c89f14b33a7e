import { screen } from '@testing-library/react-native';

import { TestApp } from '../../support/TestApp';
import { pressButton } from '../../support/userActions';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.addProfile();
});

it('shows progress, not Profile Setup, until the profiles arrive', async () => {
  void app.api.pauseNextRequest('GET /changes');
  app.launch();

  await app.submitSignIn();

  expect(await screen.findByLabelText('Restore progress')).toBeOnTheScreen();
  expect(screen.queryByText('About you')).toBeNull();
});

it('continues an interrupted restore on request', async () => {
  jest.useFakeTimers();
  app.api.dropNextResponse('GET /changes');
  app.launch();
  await app.submitSignIn();

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
