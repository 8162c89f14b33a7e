import { randomUUID } from 'node:crypto';

import * as storage from '@/services/database/measurements';
import { listProfiles } from '@/services/database/profiles';
import { assignReading, listUnassignedReadings } from '@/services/database/unassignedReadings';
import type { Measurement, MeasurementSource, Reading } from '@/types/measurement';

import { buildMeasurement } from '../../support/builders';
import { pickItem, type Action, type StepContext } from './StepContext';

const IMPEDANCE_OHM = 512;

/** A small id pool, so that both clients often receive the same weigh-in. */
const WEIGH_IN_IDS = Array.from({ length: 4 }, () => randomUUID());

async function pickProfile({ client, profileIndex }: StepContext) {
  return pickItem(await client.read(listProfiles), profileIndex);
}

async function pickMeasurement({ client, rowIndex }: StepContext, source?: MeasurementSource) {
  const measurements = await client.listMeasurements();
  return pickItem(
    measurements.filter((row) => !source || row.source === source),
    rowIndex,
  );
}

function recordCreation({ expected, clientIndex }: StepContext, measurement: Measurement) {
  expected.measurements.recordCreation(measurement.id, { ...measurement });
  expected.recordAssignment(measurement.id, { clientIndex, profileId: measurement.profileId });
}

function recordEdit({ expected, clientIndex }: StepContext, id: string, changes: object) {
  for (const [fieldName, value] of Object.entries(changes)) {
    expected.measurements.recordEdit(id, clientIndex, fieldName, value);
  }
}

async function saveReading(context: StepContext, reading: Partial<Reading>) {
  const profile = await pickProfile(context);
  if (!profile) return;
  const measurement = buildMeasurement(profile, { ...reading, takenAt: context.timestamp });
  const isInserted = await context.client.write(storage.insertMeasurement, measurement);
  if (isInserted) recordCreation(context, measurement);
  if (reading.impedanceOhm) recordEdit(context, measurement.id, { impedanceOhm: IMPEDANCE_OHM });
}

export const measurementActions = {
  receiveWeighIn(context) {
    const weighInIndex = context.rowIndex % WEIGH_IN_IDS.length;
    return saveReading(context, {
      id: WEIGH_IN_IDS[weighInIndex],
      weightKg: 70 + weighInIndex,
      impedanceOhm: context.hasImpedance ? IMPEDANCE_OHM : null,
    });
  },

  async receiveLateImpedance(context) {
    const measurement = await pickMeasurement(context, 'scale');
    if (!measurement) return;
    await context.client.write(storage.addMeasurementImpedance, measurement.id, IMPEDANCE_OHM);
    recordEdit(context, measurement.id, { impedanceOhm: IMPEDANCE_OHM });
  },

  typeWeight: (context) =>
    saveReading(context, { source: 'manual', scaleId: null, impedanceOhm: null }),

  async editWeight(context) {
    const measurement = await pickMeasurement(context, 'manual');
    if (!measurement) return;
    const changes = { weightKg: 80 + context.stepIndex / 4 };
    await context.client.write(storage.editManualMeasurement, measurement.id, changes);
    recordEdit(context, measurement.id, changes);
  },

  async setNote(context) {
    const measurement = await pickMeasurement(context);
    if (!measurement) return;
    const note = `Note ${context.stepIndex}`;
    await context.client.write(storage.setMeasurementNote, measurement.id, note);
    recordEdit(context, measurement.id, { note });
  },

  async moveMeasurement(context) {
    const { client, expected, clientIndex } = context;
    const measurement = await pickMeasurement(context);
    const profileId = (await pickProfile(context))?.id;
    if (!measurement || measurement.profileId === profileId) return;
    await client.write(storage.moveMeasurement, measurement.id, profileId);
    recordEdit(context, measurement.id, { profileId });
    expected.recordAssignment(measurement.id, { clientIndex, profileId });
  },

  async deleteMeasurement(context) {
    const measurement = await pickMeasurement(context);
    if (!measurement) return;
    await context.client.write(storage.deleteMeasurement, measurement.id);
    context.expected.measurements.recordDeletion(measurement.id);
  },

  async assignReading(context) {
    const [reading] = await context.client.read(listUnassignedReadings, new Date());
    if (!reading) return;
    const profile = await pickProfile(context);
    const measurement = await context.client.write(assignReading, reading.id, profile);
    if (measurement) recordCreation(context, measurement);
  },
} satisfies Record<string, Action>;
