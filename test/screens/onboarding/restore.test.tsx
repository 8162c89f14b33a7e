import { screen } from '@testing-library/react-native';

import { installFakeClock } from '../../support/fakeClock';
import { TestApp } from '../../support/TestApp';
import { pressButton } from '../../support/userActions';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.addProfile();
});

it('shows progress, not Profile Setup, until the profiles arrive', async () => {
  const pausedRequest = app.api.pauseNextRequest('GET /changes');
  app.launch();

  await app.submitSignIn();
  expect(await screen.findByLabelText('Restore progress')).toBeOnTheScreen();
  expect(screen.queryByText('About you')).toBeNull();

  await app.resumeRequest(pausedRequest);
  expect(await screen.findByRole('button', { name: 'Home' })).toBeOnTheScreen();
});

it('continues an interrupted restore on request', async () => {
  installFakeClock();
  app.api.dropNextResponse('GET /changes');
  app.launch();
  await app.submitSignIn();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Home' })).toBeOnTheScreen();
});
