import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/theme';

import { FAKE_SCALES } from '../../../dev/fakes/FakeScaleLink';
import { TestApp } from '../../support/TestApp';
import { openTab, pressButton, selectOption } from '../../support/userActions';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
  app.addMeasurement(app.addProfile({ heightCm: 175 }), { weightKg: 72.4 });
});

async function openMe() {
  await app.launchSignedIn();
  await openTab('Me');
}

describe('Me', () => {
  it('shows the time of the daily reminder', async () => {
    app.addNotificationPrefs({ reminderOn: true, reminderTime: '06:45' });

    await openMe();

    expect(await screen.findByText('Daily at 6:45')).toBeOnTheScreen();
  });

  it('updates when another phone pairs a scale', async () => {
    await openMe();
    await screen.findByText('Not paired');

    app.addScale();
    await app.syncNow();

    expect(await screen.findByText('Paired')).toBeOnTheScreen();
  });
});

describe('Units', () => {
  it.each([
    ['Pounds', '159.6 lb'],
    ['Stones and pounds', '11 st 5.6 lb'],
    ['Feet and inches', /^5 ft 9 in/],
  ])('applies %s to other screens', async (optionName, expectedText) => {
    await openMe();
    await pressButton('Units');

    await selectOption(optionName);

    await pressButton('Back');
    await pressButton('Family');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Appearance', () => {
  it('applies the selected theme to native controls', async () => {
    await openMe();
    await pressButton('Appearance');

    await selectOption('Dark');

    expect(app.services.setNativeAppearance).toHaveBeenLastCalledWith('dark');
  });

  it('keeps the selected theme after a restart', async () => {
    await openMe();
    await pressButton('Appearance');

    await selectOption('Dark');
    await app.restart();

    await openTab('Me');
    expect(await screen.findByText('Appearance')).toHaveStyle({ color: DARK_COLORS.text });
  });
});

describe('My Scale', () => {
  async function openMyScale() {
    await openMe();
    await pressButton('My Scale');
  }

  async function startReplacement() {
    app.addScale();
    await openMyScale();
    await pressButton('Replace scale');
    await pressButton('Unpair and continue');
    await screen.findByText('Pair your scale');
  }

  it('opens Pair Scale when no scale is paired', async () => {
    await openMyScale();

    await pressButton('Pair a scale');

    expect(await screen.findByText('Pair your scale')).toBeOnTheScreen();
  });

  it('explains why the phone cannot receive from the scale', async () => {
    app.addScale();
    app.services.scaleLink.setBluetoothOn(false);

    await openMyScale();

    expect(await screen.findByText('Bluetooth is off')).toBeOnTheScreen();
  });

  it('names the paired scale while Bluetooth is off', async () => {
    const { model } = app.addScale();
    app.services.scaleLink.setBluetoothOn(false);

    await openMyScale();
    await screen.findByText('Bluetooth is off');

    expect(screen.getByText(model)).toBeOnTheScreen();
  });

  it('unpairs the scale when its replacement starts', async () => {
    await startReplacement();
    await app.syncNow();

    expect(app.serverAccount.findRow('scale')).toBeNull();
  });

  it('keeps the history of the unpaired scale', async () => {
    await startReplacement();
    await app.syncNow();

    expect(app.serverAccount.listRows('measurement')).toHaveLength(1);
  });

  it('pairs the replacement', async () => {
    await startReplacement();

    await pressButton(/Mi Smart Scale 2/);
    await screen.findByRole('button', { name: 'Home' });
    await app.syncNow();

    expect(app.serverAccount.findRow('scale').id).toBe(FAKE_SCALES[1].id);
  });
});
