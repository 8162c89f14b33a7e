import { act, screen } from '@testing-library/react-native';

import * as metricTileModule from '@/components/home/MetricTile';
import { BODY_COMPOSITION_SERVICE_UUID, decodeScaleFrame } from '@/domain/scale/decodeScaleFrame';
import * as haptics from '@/services/haptics';
import { useSettingsStore } from '@/store/settingsStore';
import type { Profile } from '@/types/profile';

import { encodeServiceData, FLAGS } from '../../domain/scale/encodeServiceData';
import { expectTextToDisappear } from '../../support/expectTextToDisappear';
import { TestApp } from '../../support/TestApp';
import { openTab, pressButton } from '../../support/userActions';
import { emitLiveWeight, emitWeighIn, launchHome, syncMeasurements } from './homeActions';

const RESULT_FRAME = { weightKg: 72.4, stable: true, impedanceOhm: 512, frameKey: 'key' };
const WEIGHT_FRAME = { ...RESULT_FRAME, impedanceOhm: null, isImpedancePending: true };

let app: TestApp;
let profile: Profile;

beforeEach(() => {
  app = new TestApp();
  profile = app.addProfile();
});

afterEach(() => jest.restoreAllMocks());

describe('the first weigh-in', () => {
  beforeEach(() => launchHome(app));

  it('shows ten tiles with the BMI for the height', async () => {
    await emitWeighIn(app, 72.4);

    expect(await screen.findByLabelText('BMI, 23.6, Normal')).toBeOnTheScreen();
    expect(screen.getAllByTestId('metric-tile')).toHaveLength(10);
  });

  it('shows the stable weight immediately, without an animation', async () => {
    await emitLiveWeight(app, 40);

    await app.emitFrame(RESULT_FRAME);

    expect(screen.getByText('72.4 kg')).toBeOnTheScreen();
  });

  it('is saved once when a duplicate reading follows', async () => {
    await emitWeighIn(app, 72.4);
    await emitWeighIn(app, 72.5);

    expect(await syncMeasurements(app)).toMatchObject([{ weightKg: 72.4, impedanceOhm: 512 }]);
  });

  it('plays one success haptic', async () => {
    const playHaptic = jest.spyOn(haptics, 'playHaptic');

    await emitWeighIn(app, 72.4);

    expect(playHaptic.mock.calls).toEqual([['success']]);
  });

  it('shows only weight and BMI without impedance', async () => {
    await emitWeighIn(app, 72.4, null);

    expect(await screen.findByText('72.4 kg')).toBeOnTheScreen();
    expect(screen.getByText('23.6')).toBeOnTheScreen();
    expect(screen.getAllByText('—')).toHaveLength(9);
  });

  it('gives the reason for a missing impedance', async () => {
    await emitWeighIn(app, 72.4, null);

    expect(await screen.findByText(/sent only your weight/)).toBeOnTheScreen();
  });

  it('reports progress instead of a missing impedance while the scale measures', async () => {
    await app.emitFrame(WEIGHT_FRAME);
    await screen.findByText('23.6');

    expect(screen.getByText('Measuring body composition…')).toBeOnTheScreen();
    expect(screen.queryByText('Weight and BMI only')).toBeNull();
  });

  it('fills the tiles when the impedance arrives late', async () => {
    await app.emitFrame(WEIGHT_FRAME);
    await screen.findByLabelText('Body fat, no value');

    await app.emitFrame(RESULT_FRAME);

    expect(await screen.findByLabelText(/^Body fat, \d+\.\d%/)).toBeOnTheScreen();
  });

  it('shows "not synced" until the phone reconnects', async () => {
    await app.setOffline(true);
    await emitWeighIn(app, 72.4);
    await screen.findByText('not synced');

    await app.setOffline(false);

    await expectTextToDisappear('not synced');
    expect(app.serverAccount.listRows('measurement')).toHaveLength(1);
  });

  it('is confirmed on another tab', async () => {
    await openTab('Me');

    await emitWeighIn(app, 72.4);

    expect(await screen.findByText('Saved 72.4 kg')).toBeOnTheScreen();
  });

  it.each([
    ['kg', '72.6 kg'],
    ['lb', '160.0 lb'],
  ] as const)('shows 160 lb from a scale set to pounds in %s', async (weightUnit, expectedText) => {
    const bytes = encodeServiceData({ flags: FLAGS.pounds | FLAGS.stable, rawWeight: 16_000 });
    act(() => useSettingsStore.setState({ weightUnit }));

    await app.emitFrame(decodeScaleFrame(BODY_COMPOSITION_SERVICE_UUID, bytes));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a reading taken without the phone', () => {
  beforeEach(async () => {
    await launchHome(app);
    await app.emitFrame({ ...RESULT_FRAME, isLoadRemoved: true });
    await screen.findByText('Your scale has a reading of 72.4 kg');
  });

  it('is saved with Save', async () => {
    await pressButton('Save');

    expect(await syncMeasurements(app)).toMatchObject([{ weightKg: 72.4 }]);
  });

  it('is dropped with Dismiss', async () => {
    await pressButton('Dismiss');

    expect(screen.queryByText(/Your scale has a reading/)).toBeNull();
    expect(await syncMeasurements(app)).toEqual([]);
  });
});

describe('a live frame', () => {
  beforeEach(() => app.addMeasurement(profile));

  it('updates the dial without rendering a tile', async () => {
    const renderTile = jest.spyOn(metricTileModule, 'MetricTile');
    await launchHome(app);
    expect(renderTile).toHaveBeenCalled();
    renderTile.mockClear();

    await emitLiveWeight(app, 40);
    await emitLiveWeight(app, 68.9);
    await screen.findByText('68.9 kg');

    expect(renderTile).not.toHaveBeenCalled();
  });

  it('changes the connection state to Connected', async () => {
    await launchHome(app);

    await emitLiveWeight(app, 40);

    expect(screen.getByLabelText('Scale: Connected')).toBeOnTheScreen();
  });
});

it('shows a change of 0.0 between two equal displayed weights', async () => {
  app.addMeasurement(profile, { weightKg: 70.04, takenAt: '2026-05-03T07:00:00.000Z' });
  app.addMeasurement(profile, { weightKg: 69.96 });

  await launchHome(app);

  expect(screen.getByLabelText('Change 0.0 kg')).toHaveTextContent('0.0 kg');
});

it('shows the cause and its remedy when Bluetooth is off', async () => {
  app.services.scaleLink.setBluetoothOn(false);
  await launchHome(app);

  await pressButton('Scale: Offline');

  expect(await screen.findByText('Bluetooth is off')).toBeOnTheScreen();
  expect(screen.getByText(/^Turn on Bluetooth/)).toBeOnTheScreen();
});

it('leads from the empty state to pairing when no scale is paired', async () => {
  await app.launchSignedIn();

  await pressButton('Pair a scale');

  expect(await screen.findByText('Pair your scale')).toBeOnTheScreen();
});
