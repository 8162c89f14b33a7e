import { millisecondsInDay } from 'date-fns/constants';

import { insertMeasurement } from '@/services/database/measurements';

import { buildMeasurement } from '../../support/builders';
import { advanceTime, buildMember, createWeighInFixture } from './weighInFixture';

it("leaves a visitor's reading unassigned, so that it does not affect later matching", async () => {
  const selectedMember = buildMember(88);
  const fixture = await createWeighInFixture([selectedMember, buildMember(81)]);
  await fixture.emitFrame({ weightKg: 22 });
  await advanceTime(120_000);
  await fixture.emitFrame({ weightKg: 88.2 });

  expect(fixture.getState().pendingAssignments).toMatchObject([{ reading: { weightKg: 22 } }]);
  expect(await fixture.listScaleMeasurements()).toMatchObject([
    { weightKg: 88.2, profileId: selectedMember.id },
  ]);
});

it("does not give a reading without impedance the previous person's composition", async () => {
  const child = buildMember(17, { birthDate: '2021-09-01', heightCm: 106 });
  const fixture = await createWeighInFixture([buildMember(82), child]);
  await fixture.emitFrame({ weightKg: 82, impedanceOhm: 480 });
  await advanceTime(10_000);
  await fixture.emitFrame({ weightKg: 17.2, impedanceOhm: null });

  const [, childMeasurement] = await fixture.listScaleMeasurements();
  expect(childMeasurement).toMatchObject({
    profileId: child.id,
    impedanceOhm: null,
    fatPct: null,
    leanMassKg: null,
  });
});

describe('a reading that matches two profiles', () => {
  const lighterMember = buildMember(72);
  const heavierMember = buildMember(74);
  const frame = { weightKg: 73.4, frameKey: 'A' };
  let fixture;
  let readingId;

  beforeEach(async () => {
    fixture = await createWeighInFixture([lighterMember, heavierMember]);
    await fixture.emitFrame({ ...frame, impedanceOhm: null });
    [readingId] = fixture.onReadingUnassigned.mock.lastCall;
  });

  it('is listed with the closest profile first', () => {
    expect(fixture.getState().pendingAssignments).toMatchObject([
      {
        reading: { id: readingId },
        rankedProfiles: [
          { profile: { id: heavierMember.id } },
          { profile: { id: lighterMember.id } },
        ],
      },
    ]);
  });

  it('becomes a measurement of the chosen profile', async () => {
    fixture.controller.assignReading(readingId, lighterMember.id);
    await advanceTime();

    expect(fixture.onMeasurementSaved).toHaveBeenCalledWith(
      expect.objectContaining({ id: readingId, profileId: lighterMember.id }),
      expect.objectContaining({ id: lighterMember.id }),
    );
    expect(fixture.getState().pendingAssignments).toEqual([]);
  });

  it('keeps an impedance that arrives before the choice', async () => {
    await fixture.emitFrame(frame);
    fixture.controller.assignReading(readingId, lighterMember.id);
    await advanceTime();

    expect(await fixture.listScaleMeasurements()).toMatchObject([{ impedanceOhm: 512 }]);
  });

  it('gains an impedance that arrives after the choice', async () => {
    fixture.controller.assignReading(readingId, lighterMember.id);
    await fixture.emitFrame(frame);

    expect(await fixture.listScaleMeasurements()).toMatchObject([{ impedanceOhm: 512 }]);
  });

  it('does not return with a repeat after it is discarded', async () => {
    fixture.controller.discardReading(readingId);
    await fixture.emitFrame(frame);

    expect(fixture.getState().pendingAssignments).toEqual([]);
  });

  it('is still listed after a restart just before 24 hours', async () => {
    await advanceTime(millisecondsInDay - 1);
    await fixture.restartController();

    expect(fixture.getState().pendingAssignments).toHaveLength(1);
  });

  it('expires after 24 hours', async () => {
    await advanceTime(millisecondsInDay);

    expect(fixture.getState().pendingAssignments).toEqual([]);
  });

  it("is removed when another phone's measurement with its id arrives", async () => {
    await fixture.database.write((transaction) =>
      insertMeasurement(transaction, buildMeasurement(heavierMember, { id: readingId })),
    );
    await advanceTime();

    expect(fixture.getState().pendingAssignments).toEqual([]);
  });
});
