import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { app } from '../../support/historyFixture';
import { pressButton } from '../../support/userActions';

afterEach(() => jest.restoreAllMocks());

async function openPairScale() {
  await pressButton('Pair a scale');
  await screen.findByText('Pair your scale');
}

describe('while Bluetooth is off', () => {
  beforeEach(async () => {
    app.services.scaleLink.setBluetoothOn(false);
    await app.launchSignedIn();
  });

  it('names Control Centre in place of a Settings button on iOS', async () => {
    await openPairScale();

    expect(screen.getByText(/^Turn on Bluetooth in Control Centre/)).toBeOnTheScreen();
    expect(screen.queryByText('Open Settings')).not.toBeOnTheScreen();
  });

  it('offers Settings on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await openPairScale();

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

it('offers Continue on a phone that can never pair', async () => {
  app.services.scaleLink.setSupported(false);
  await app.launchSignedIn();

  await openPairScale();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
