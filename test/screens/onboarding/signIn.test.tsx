import { screen } from '@testing-library/react-native';

import { advanceClock, installFakeClock } from '../../support/fakeClock';
import { TestApp } from '../../support/TestApp';
import { enterText, pressButton } from '../../support/userActions';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

function getWrongCode() {
  return app.api.getLatestCode(app.email) === '111111' ? '222222' : '111111';
}

it('shows an inline error for a malformed email address', async () => {
  app.launch();

  await app.submitEmail('daniel@');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

it('opens Profile Setup after the first sign-in', async () => {
  app.launch();

  await app.submitSignIn();

  expect(await screen.findByText('About you')).toBeOnTheScreen();
});

it('accepts a pasted code that contains a space', async () => {
  app.launch();
  await app.requestCode();
  const code = app.api.getLatestCode(app.email);

  await enterText('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('About you')).toBeOnTheScreen();
});

it('shows an inline error for a wrong code', async () => {
  app.launch();
  await app.requestCode();

  await enterText('Sign-in code', getWrongCode());

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
});

it('replaces a wrong code with one that is pasted after it', async () => {
  app.launch();
  await app.requestCode();
  await enterText('Sign-in code', getWrongCode());
  await screen.findByText(/That code is wrong/);

  await enterText('Sign-in code', getWrongCode() + app.api.getLatestCode(app.email));

  expect(await screen.findByText('About you')).toBeOnTheScreen();
});

it('sends a new code on request after 30 seconds', async () => {
  installFakeClock();
  app.launch();
  await app.requestCode();
  await advanceClock(30_000);

  await pressButton('Send a new code');

  expect(app.api.requests.filter(({ endpoint }) => endpoint === 'POST /auth/start')).toHaveLength(
    2,
  );
});

it('shows the retry card when the server is unreachable', async () => {
  app.api.setOffline(true);
  app.launch();

  await app.submitEmail();

  expect(await screen.findByText('Can’t reach Kinscale')).toBeOnTheScreen();
});

it('shows the retry card after 10 seconds without a response', async () => {
  installFakeClock();
  const pausedRequest = app.api.pauseNextRequest('POST /auth/start');
  app.launch();
  await app.submitEmail();
  await pausedRequest;

  await advanceClock(9_900);
  expect(screen.queryByText('Can’t reach Kinscale')).not.toBeOnTheScreen();

  await advanceClock(100);
  expect(screen.getByText('Can’t reach Kinscale')).toBeOnTheScreen();
});

it('repeats the request from the retry card', async () => {
  app.api.failNextRequest('POST /auth/start');
  app.launch();
  await app.submitEmail();

  await pressButton('Try again');

  expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
});

it('shows an inline error for an address that the server rejects', async () => {
  app.api.failNextRequest('POST /auth/start', 400, 'invalid_request');
  app.launch();

  await app.submitEmail();

  expect(await screen.findByText(/couldn’t send a code to that address/)).toBeOnTheScreen();
});

it('explains a rate limit', async () => {
  app.api.failNextRequest('POST /auth/start', 429, 'rate_limited');
  app.launch();

  await app.submitEmail();

  expect(await screen.findByText('Too many attempts')).toBeOnTheScreen();
});

it('returns to Sign-in after a 401', async () => {
  app.addProfile();
  await app.launchSignedIn();

  app.api.expireTokens();
  await app.syncNow();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

it('opens the tabs on an offline cold start', async () => {
  app.addProfile();
  await app.launchSignedIn();
  await app.setOffline(true);

  await app.restart();

  expect(await screen.findByRole('button', { name: 'Home' })).toBeOnTheScreen();
});
