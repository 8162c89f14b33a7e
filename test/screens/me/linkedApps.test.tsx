import { screen, waitFor } from '@testing-library/react-native';

import type { FakeHealthSink } from '../../../dev/fakes/FakeHealthSink';
import { installFakeClock } from '../../support/fakeClock';
import { TestApp } from '../../support/TestApp';
import { openTab, pressButton } from '../../support/userActions';

const CONNECTED_TITLE = 'Connected to Health Connect';

let app: TestApp;
let healthSink: FakeHealthSink;

beforeEach(() => {
  app = new TestApp();
  app.addProfile();
  app.addScale();
  healthSink = app.services.healthSink;
});

async function openLinkedApps() {
  await app.launchSignedIn();
  await openTab('Me');
  await pressButton(/^Linked Apps/);
}

async function connectHealthStore() {
  await openLinkedApps();
  await pressButton('Connect');
  await screen.findByText(CONNECTED_TITLE);
}

it('says when the device has no health store', async () => {
  healthSink.store.setState({ status: 'unavailable' });

  await openLinkedApps();

  expect(await screen.findByText('Not available on this device.')).toBeOnTheScreen();
});

it('offers to connect once the health store is installed', async () => {
  healthSink.store.setState({ status: 'installRequired' });
  await openLinkedApps();

  await pressButton('Open Google Play');

  expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen();
});

it('syncs the link after access is granted', async () => {
  await connectHealthStore();

  await waitFor(() => expect(app.serverAccount.findRow('healthLink')?.enabled).toBe(true));
});

it('leaves the link disabled when access is denied', async () => {
  jest.spyOn(healthSink, 'requestAccess').mockImplementation(() => {
    healthSink.store.setState({ status: 'denied' });
    return healthSink.getAccess();
  });
  await openLinkedApps();

  await pressButton('Connect');
  await screen.findByText('Permission needed');
  await app.syncNow();

  expect(app.serverAccount.findRow('healthLink')?.enabled).not.toBe(true);
});

it('asks for permission on a phone that only synced the link', async () => {
  app.addHealthLink();
  await openLinkedApps();

  await pressButton('Connect this phone');

  expect(await screen.findByText(CONNECTED_TITLE)).toBeOnTheScreen();
});

it('shows the time of the last write after a weigh-in', async () => {
  installFakeClock();
  await connectHealthStore();

  await app.emitFrame({ weightKg: 72.4, stable: true, impedanceOhm: 512 });

  expect(await screen.findByText(/^Last saved: Today, \d+:\d\d$/)).toBeOnTheScreen();
});

it('reports a failed write', async () => {
  healthSink.store.setState({ isFailing: true });
  await connectHealthStore();

  await app.emitFrame({ weightKg: 72.4, stable: true, impedanceOhm: 512 });

  expect(await screen.findByText('1 weigh-in is waiting')).toBeOnTheScreen();
});

it('names the metric whose permission is missing', async () => {
  healthSink.store.setState({ isBodyFatDenied: true });

  await connectHealthStore();

  expect(screen.getByText('Body fat isn’t being saved')).toBeOnTheScreen();
});

it('disables the link after a confirmation', async () => {
  await connectHealthStore();

  await pressButton('Disconnect');
  await pressButton('Stop sharing');

  await waitFor(() => expect(app.serverAccount.findRow('healthLink')?.enabled).toBe(false));
});

it('offers a retry when the access check fails', async () => {
  jest.spyOn(healthSink, 'getAccess').mockRejectedValueOnce(new Error('Service is updating'));
  await openLinkedApps();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen();
});
