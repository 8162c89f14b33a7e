import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { deleteMeasurement, insertMeasurements } from '@/services/database/measurements';

import { advanceTime, buildMember, createWeighInFixture } from './weighInFixture';

const member = buildMember(72);

/** Every weigh-in has the same key, as on a scale whose clock does not advance. */
async function emitWeighIn(phone, overrides = {}) {
  await phone.emitFrame({ weightKg: 60, stable: false });
  await phone.emitFrame({ frameKey: 'A', ...overrides });
}

async function copyMeasurements(sourcePhone, targetPhone) {
  const measurements = await sourcePhone.listScaleMeasurements();
  await targetPhone.database.write((transaction) => insertMeasurements(transaction, measurements));
}

describe('a frame key of the previous day', () => {
  let phone;
  let otherPhone;

  beforeEach(async () => {
    phone = await createWeighInFixture([member]);
    otherPhone = await createWeighInFixture([member]);
    await emitWeighIn(phone, { impedanceOhm: null });
    await copyMeasurements(phone, otherPhone);
    await advanceTime(millisecondsInDay);
  });

  it('gives a new record in a live weigh-in', async () => {
    await emitWeighIn(phone);

    expect(await phone.listScaleMeasurements()).toHaveLength(2);
  });

  it('gives a new record on a phone that only synced the first one', async () => {
    await emitWeighIn(otherPhone);

    expect(await otherPhone.listScaleMeasurements()).toHaveLength(2);
  });

  it('gives a new record after the first one is deleted', async () => {
    const [{ id }] = await phone.listScaleMeasurements();
    await phone.database.write((transaction) => deleteMeasurement(transaction, id));

    await emitWeighIn(phone);

    expect(await phone.listScaleMeasurements()).toHaveLength(1);
  });

  it('gives the new record the same id on two phones', async () => {
    await emitWeighIn(phone);
    await advanceTime(2000);
    await emitWeighIn(otherPhone);

    const [, { id }] = await phone.listScaleMeasurements();
    expect((await otherPhone.listScaleMeasurements())[1].id).toBe(id);
  });

  it('adds a late impedance to the new record only', async () => {
    await emitWeighIn(phone, { impedanceOhm: null });
    await phone.emitFrame({ frameKey: 'A' });

    expect(await phone.listScaleMeasurements()).toMatchObject([
      { impedanceOhm: null },
      { impedanceOhm: 512 },
    ]);
  });

  it('gives no record if it is replayed without a load after an unstable frame', async () => {
    await emitWeighIn(phone, { isLoadRemoved: true });

    expect(await phone.listScaleMeasurements()).toHaveLength(1);
  });
});

it('keeps both unassigned readings of two weigh-ins with one frame key', async () => {
  const phone = await createWeighInFixture([buildMember(90)]);
  await emitWeighIn(phone);
  await advanceTime(millisecondsInHour);
  await emitWeighIn(phone);

  expect(phone.getState().pendingAssignments).toHaveLength(2);
});

it('keeps one record if another phone syncs it before the stable frame arrives', async () => {
  const phone = await createWeighInFixture([member]);
  const otherPhone = await createWeighInFixture([member]);
  await emitWeighIn(otherPhone);
  await copyMeasurements(otherPhone, phone);
  await advanceTime(10_000);

  await emitWeighIn(phone);

  expect(await phone.listScaleMeasurements()).toHaveLength(1);
});
