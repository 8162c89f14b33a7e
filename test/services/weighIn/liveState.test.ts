import { setPairedScale } from '@/services/database/pairedScale';

import { buildScale } from '../../support/builders';
import { advanceTime, createWeighInFixture } from './weighInFixture';

let fixture;

beforeEach(async () => {
  fixture = await createWeighInFixture();
});

describe('connection', () => {
  async function pairScale(scale) {
    await fixture.database.write((transaction) => setPairedScale(transaction, scale));
    await advanceTime();
  }

  it('is connected during the 10 s after a frame', async () => {
    await fixture.emitFrame({ stable: false });
    await advanceTime(9999);

    expect(fixture.getState().connectionStatus).toBe('connected');
  });

  it('is searching after 10 s without a frame', async () => {
    await fixture.emitFrame({ stable: false });
    await advanceTime(10_000);

    expect(fixture.getState().connectionStatus).toBe('searching');
  });

  it('is offline with the cause while Bluetooth is off', () => {
    fixture.scaleLink.setBluetoothOn(false);

    expect(fixture.getState()).toMatchObject({
      connectionStatus: 'offline',
      offlineCause: 'bluetoothOff',
    });
  });

  it('is offline after unpairing', async () => {
    await pairScale(null);

    expect(fixture.getState()).toMatchObject({
      connectionStatus: 'offline',
      offlineCause: 'notPaired',
    });
  });

  it('moves to a replacement scale', async () => {
    const framesSpy = jest.spyOn(fixture.scaleLink, 'frames');
    await pairScale(buildScale({ id: '02:00:00:00:00:02' }));

    expect(framesSpy).toHaveBeenCalledWith('02:00:00:00:00:02', expect.any(Function));
  });
});

describe('live weight', () => {
  it('follows unstable frames', async () => {
    await fixture.emitFrame({ weightKg: 41.5, stable: false });

    expect(fixture.getState()).toMatchObject({ liveWeightKg: 41.5, isWeightStable: false });
  });

  it('is marked stable by the result', async () => {
    await fixture.emitFrame();

    expect(fixture.getState()).toMatchObject({ liveWeightKg: 72.4, isWeightStable: true });
  });

  it('is cleared when the person steps off early', async () => {
    await fixture.emitFrame({ weightKg: 41.5, stable: false });
    await fixture.emitFrame({ weightKg: 4.95, stable: false, isLoadRemoved: true });

    expect(fixture.getState().liveWeightKg).toBeNull();
  });

  it('is absent while the scale repeats its result', async () => {
    await fixture.stepOn({ hasRealTiming: true });

    expect(fixture.getState().liveWeightKg).toBeNull();
  });
});

describe('composition measurement', () => {
  const pendingFrame = { frameKey: 'A', impedanceOhm: null, isImpedancePending: true };

  it('starts with a stable frame whose impedance is pending', async () => {
    await fixture.emitFrame(pendingFrame);

    expect(fixture.getState().isMeasuringComposition).toBe(true);
  });

  it('starts again when a reading without impedance is repeated within 30 s', async () => {
    await fixture.emitFrame({ frameKey: 'A', impedanceOhm: null });
    await advanceTime(20_000);
    await fixture.emitFrame({ stable: false });
    await fixture.emitFrame({ ...pendingFrame, frameKey: 'B' });

    expect(fixture.getState().isMeasuringComposition).toBe(true);
  });

  it.each([
    ['a valid impedance', { frameKey: 'A' }],
    ['a failed impedance', { frameKey: 'A', impedanceOhm: null }],
    ['an unstable frame', { stable: false }],
  ])('ends with %s', async (_description, frame) => {
    await fixture.emitFrame(pendingFrame);
    await fixture.emitFrame(frame);

    expect(fixture.getState().isMeasuringComposition).toBe(false);
  });

  it('times out 15 s after the first stable frame', async () => {
    await fixture.emitFrame(pendingFrame);
    await advanceTime(14_000);
    await fixture.emitFrame(pendingFrame);
    await advanceTime(1000);

    expect(fixture.getState().isMeasuringComposition).toBe(false);
  });
});

it('shows no live weight for an awake scale without a load', async () => {
  await fixture.emitFrame({ weightKg: 0, stable: false, impedanceOhm: null });

  expect(fixture.getState().liveWeightKg).toBeNull();
});
