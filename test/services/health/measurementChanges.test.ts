import { updateHealthLink } from '@/services/database/healthLink';
import {
  addMeasurementImpedance,
  deleteMeasurement,
  editManualMeasurement,
  moveMeasurement,
  setMeasurementNote,
} from '@/services/database/measurements';

import { alex, priya } from '../sync/syncFixture';
import { buildCurrentMeasurement, startHealthStoreClient } from './healthStoreFixture';

it('adds body fat when the impedance arrives after the weight', async () => {
  const { phone } = await startHealthStoreClient();
  const { id } = await phone.addMeasurement({ impedanceOhm: null });

  await phone.write(addMeasurementImpedance, id, 512);

  expect(phone.listValues('fatPct')).toEqual([
    buildCurrentMeasurement({ impedanceOhm: 512 }).fatPct,
  ]);
});

it('replaces the sample of an edited weight', async () => {
  const { phone } = await startHealthStoreClient();
  const { id } = await phone.addManualMeasurement({ weightKg: 79 });
  expect(phone.listValues('weightKg')).toEqual([79]);

  await phone.write(editManualMeasurement, id, { weightKg: 76 });

  expect(phone.listValues('weightKg')).toEqual([76]);
});

it('deletes the sample of an edited weight that is moved to a family member', async () => {
  const { phone } = await startHealthStoreClient();
  const { id } = await phone.addManualMeasurement({ weightKg: 79 });
  await phone.write(editManualMeasurement, id, { weightKg: 76 });

  await phone.write(moveMeasurement, id, priya.id);

  expect(phone.listValues('weightKg')).toEqual([]);
});

it('follows a change of time to before the link was enabled', async () => {
  const { phone } = await startHealthStoreClient();
  const { id } = await phone.addManualMeasurement();
  const takenAt = '2026-05-30T07:00:00.000Z';

  await phone.write(editManualMeasurement, id, { takenAt });

  expect(phone.sink.store.getState().samples).toMatchObject([{ takenAt }]);
});

it('writes a measurement that is moved to the owner', async () => {
  const { phone } = await startHealthStoreClient();
  const { id } = await phone.addMeasurement({ weightKg: 70 }, priya);

  await phone.write(moveMeasurement, id, alex.id);

  expect(phone.listValues('weightKg')).toEqual([70]);
});

it('deletes both samples of a deleted measurement and no others', async () => {
  const { phone } = await startHealthStoreClient();
  await phone.addMeasurement({ weightKg: 73, fatPct: 22 });
  const { id } = await phone.addMeasurement();

  await phone.write(deleteMeasurement, id);

  expect(phone.sink.store.getState().samples).toMatchObject([{ value: 73 }, { value: 22 }]);
});

it('follows an edit pulled from another phone', async () => {
  const { account, phone } = await startHealthStoreClient();
  const measurement = await phone.addManualMeasurement({ weightKg: 79 });
  await phone.sync();
  account.saveRow('measurement', measurement.id, { ...measurement, weightKg: 76 });

  await phone.sync();

  expect(phone.listValues('weightKg')).toEqual([76]);
});

it('follows a deletion pulled from another phone', async () => {
  const { account, phone } = await startHealthStoreClient();
  const { id } = await phone.addMeasurement();
  await phone.sync();
  account.deleteRow('measurement', id);

  await phone.sync();

  expect(phone.listValues('weightKg')).toEqual([]);
});

it('applies a deletion made while disconnected once the link is enabled again', async () => {
  const { phone } = await startHealthStoreClient();
  const { id } = await phone.addMeasurement({ weightKg: 72.4 });
  await phone.write(updateHealthLink, { enabled: false });
  await phone.write(deleteMeasurement, id);
  expect(phone.listValues('weightKg')).toEqual([72.4]);

  await phone.write(updateHealthLink, { enabled: true });

  expect(phone.listValues('weightKg')).toEqual([]);
});

it('does not write again when only the note changes', async () => {
  const { phone } = await startHealthStoreClient();
  const { id } = await phone.addMeasurement();
  const writeSample = jest.spyOn(phone.sink, 'writeSample');

  await phone.write(setMeasurementNote, id, 'After a run');

  expect(writeSample).not.toHaveBeenCalled();
});

it('replaces a sample after the clock is set back', async () => {
  const { phone } = await startHealthStoreClient();
  const { id } = await phone.addManualMeasurement({ weightKg: 79 });
  jest.setSystemTime(new Date('2026-06-01T07:00:00.000Z'));

  await phone.write(editManualMeasurement, id, { weightKg: 76 });

  expect(phone.listValues('weightKg')).toEqual([76]);
});

it('follows a deletion that is committed during the first write', async () => {
  const { phone } = await startHealthStoreClient();
  jest.spyOn(phone.sink, 'writeSample').mockImplementationOnce(async (sample) => {
    await phone.client.write(deleteMeasurement, sample.measurementId);
    await phone.sink.writeSample(sample);
  });

  await phone.addManualMeasurement();

  expect(await phone.client.listMeasurements()).toEqual([]);
  expect(phone.listValues('weightKg')).toEqual([]);
});
