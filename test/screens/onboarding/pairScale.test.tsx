import { act, screen } from '@testing-library/react-native';

import { FAKE_SCALES } from '../../../dev/fakes/FakeScaleLink';
import { advanceClock, installFakeClock } from '../../support/fakeClock';
import { TestApp } from '../../support/TestApp';
import { fillProfileForm, pressButton } from '../../support/userActions';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

async function openPairScale() {
  app.launch();
  await app.submitSignIn();
  await fillProfileForm();
  await pressButton('Continue');
  await screen.findByText('Pair your scale');
}

it('lists a scale with its signal strength', async () => {
  await openPairScale();

  expect(await screen.findByText('Strong signal · −52 dBm')).toBeOnTheScreen();
});

it('pairs the tapped scale', async () => {
  await openPairScale();

  await pressButton(FAKE_SCALES[1].model);
  await screen.findByRole('button', { name: 'Home' });
  await app.syncNow();

  expect(app.serverAccount.findRow('scale').id).toBe(FAKE_SCALES[1].id);
});

it('opens Home when pairing is skipped', async () => {
  await openPairScale();

  await pressButton('Pair later');

  expect(await screen.findByRole('button', { name: 'Home' })).toBeSelected();
});

it('explains the permission before requesting it', async () => {
  app.services.scaleLink.setPermissionRequired(true);

  await openPairScale();

  expect(screen.getByText(/never uses your location/)).toBeOnTheScreen();
  expect(app.services.scaleLink.getAvailability()).toBe('permissionRequired');
});

it('scans once the permission is granted', async () => {
  app.services.scaleLink.setPermissionRequired(true);
  await openPairScale();

  await pressButton('Continue');

  expect(await screen.findByText(FAKE_SCALES[0].model)).toBeOnTheScreen();
});

it('shows the permission card when the permission is denied', async () => {
  app.services.scaleLink.setPermissionDenied(true);

  await openPairScale();

  expect(screen.getByText('Bluetooth/location needed')).toBeOnTheScreen();
});

it('opens the system settings from the permission card', async () => {
  const openSettings = jest.spyOn(app.services.scaleLink, 'openSettings');
  app.services.scaleLink.setPermissionDenied(true);
  await openPairScale();

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('scans as soon as Bluetooth is switched on', async () => {
  app.services.scaleLink.setBluetoothOn(false);
  await openPairScale();
  await screen.findByText('Bluetooth is off');

  act(() => app.services.scaleLink.setBluetoothOn(true));

  expect(await screen.findByText(FAKE_SCALES[0].model)).toBeOnTheScreen();
});

describe('after 30 seconds without a scale', () => {
  beforeEach(async () => {
    installFakeClock();
    jest.spyOn(app.services.scaleLink, 'scan').mockReturnValueOnce(() => {});
    await openPairScale();
    await advanceClock(30_000);
  });

  it('shows the permission card under "No scale found"', () => {
    expect(screen.getByText('No scale found')).toBeOnTheScreen();
    expect(screen.getByText('Bluetooth/location needed')).toBeOnTheScreen();
  });

  it('scans again on request', async () => {
    await pressButton('Scan again');

    expect(await screen.findByText(FAKE_SCALES[0].model)).toBeOnTheScreen();
  });
});
