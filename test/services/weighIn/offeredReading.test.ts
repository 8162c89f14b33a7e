import { insertMeasurement } from '@/services/database/measurements';

import { buildMeasurement } from '../../support/builders';
import { advanceTime, buildMember, createWeighInFixture } from './weighInFixture';

it('never offers the result that a waking scale replays', async () => {
  const fixture = await createWeighInFixture();
  await fixture.stepOn({ hasRealTiming: true });

  expect(fixture.onStateChange.mock.calls.filter(([state]) => state.offeredReading)).toEqual([]);
});

describe('a result taken without the phone', () => {
  const member = buildMember(71);
  let fixture;

  beforeEach(async () => {
    fixture = await createWeighInFixture([member]);
    fixture.scaleLink.broadcastResult({ weightKg: 71.5 });
    await advanceTime(5000);
  });

  it('is offered instead of saved', async () => {
    expect(fixture.getState().offeredReading).toMatchObject({ weightKg: 71.5 });
    expect(await fixture.listScaleMeasurements()).toEqual([]);
  });

  it('is saved once with its impedance when accepted', async () => {
    fixture.controller.acceptOffer();
    await advanceTime(60_000);

    expect(await fixture.listScaleMeasurements()).toMatchObject([
      { weightKg: 71.5, impedanceOhm: 512, profileId: member.id },
    ]);
  });

  it('is offered again after a restart', async () => {
    await fixture.restartController();
    await advanceTime(5000);

    expect(fixture.getState().offeredReading).toMatchObject({ weightKg: 71.5 });
  });

  it('is offered after a restart although the scale has stopped advertising', async () => {
    fixture.scaleLink.stopPlayback();
    await fixture.restartController();
    await advanceTime(5000);

    expect(fixture.getState().offeredReading).toMatchObject({ weightKg: 71.5 });
  });

  it('stays dismissed after a restart', async () => {
    fixture.controller.dismissOffer();
    await fixture.restartController();
    await advanceTime(5000);

    expect(fixture.getState().offeredReading).toBeNull();
  });

  it('is withdrawn by a live weigh-in', async () => {
    await fixture.emitFrame({ stable: false });

    expect(fixture.getState().offeredReading).toBeNull();
  });

  it("is withdrawn when another phone's measurement with its id arrives", async () => {
    const { id } = fixture.getState().offeredReading;
    await fixture.database.write((transaction) =>
      insertMeasurement(transaction, buildMeasurement(member, { id })),
    );
    await advanceTime();

    expect(fixture.getState().offeredReading).toBeNull();
  });
});
