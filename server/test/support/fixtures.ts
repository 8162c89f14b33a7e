import { randomUUID } from 'node:crypto';
import { changePageSchema } from '../../src/schemas/change.js';
import { goalSchema } from '../../src/schemas/goal.js';
import { measurementSchema } from '../../src/schemas/measurement.js';
import { batchResponseSchema } from '../../src/schemas/measurementBatch.js';
import { profileSchema } from '../../src/schemas/profile.js';
import type { Client } from './testServer.js';

export const PROFILE = {
  name: 'Priya',
  sex: 'female',
  birthDate: '1958-04-12',
  heightCm: 175,
  activity: 'normal',
  photoThumb: null,
};

export const SCALE = {
  id: 'C8:47:8C:10:22:33',
  name: 'MIBFS',
  model: 'Mi Body Composition Scale 2',
  pairedAt: '2026-03-01T07:00:00.000Z',
};

export const MEASUREMENT = {
  takenAt: '2026-03-01T07:30:00.123Z',
  utcOffsetMinutes: 60,
  scaleId: SCALE.id,
  source: 'scale',
  weightKg: 72.45,
  impedanceOhm: 512,
  note: null,
  bmi: 23.7,
  fatPct: 21.3,
  musclePct: 74.6,
  waterPct: 54.1,
  boneKg: 2.9,
  visceralFat: 8,
  bmrKcal: 1642,
  proteinPct: 19.2,
  subcutaneousFatPct: 18.4,
  metabolicAge: 33,
  fatMassKg: 15.4,
  muscleKg: 54,
  waterKg: 39.2,
  leanMassKg: 57,
  proteinKg: null,
};

export const GOAL = {
  startKg: 80,
  targetKg: 70,
  startDate: '2026-03-01',
  targetDate: null,
  reachedAt: null,
};

export const NOTIFICATION_PREFS = {
  reminderOn: true,
  reminderTime: '07:30',
  communityOn: true,
  goalOn: true,
};

export const HEALTH_LINK = { enabled: true, lastWrittenAt: '2026-03-01T07:31:00.000Z' };

export const PRODUCT = {
  id: 'scale-2',
  title: 'Body composition scale',
  priceText: '$29.99',
  imageUrl: 'https://shop.example/scale-2.jpg',
  shopUrl: 'https://shop.example/scale-2',
};

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function generatePushToken() {
  return `ExponentPushToken[${randomUUID()}]`;
}

export async function createProfile(client: Client, overrides = {}) {
  const response = await client
    .put(`/profiles/${randomUUID()}`)
    .send({ ...PROFILE, ...overrides })
    .expect(200);
  return profileSchema.parse(response.body);
}

export async function createMeasurement(client: Client, profileId: string, overrides = {}) {
  const response = await client
    .put(`/measurements/${randomUUID()}`)
    .send({ ...MEASUREMENT, profileId, ...overrides })
    .expect(200);
  return measurementSchema.parse(response.body);
}

export async function createGoal(client: Client, profileId: string, overrides = {}) {
  const response = await client
    .put(`/goals/${randomUUID()}`)
    .send({ ...GOAL, profileId, ...overrides })
    .expect(200);
  return goalSchema.parse(response.body);
}

export function buildUpsertItem(profileId: string, overrides = {}, id: string = randomUUID()) {
  return { operation: 'upsert', id, measurement: { ...MEASUREMENT, profileId, ...overrides } };
}

export async function sendBatch(client: Client, items: unknown[]) {
  const response = await client.post('/measurements/batch').send({ items }).expect(200);
  return batchResponseSchema.parse(response.body).results;
}

/** Creates 1,200 measurements with the same `takenAt`, more than one page, and returns their ids. */
export async function createLongHistory(client: Client, profileId: string) {
  const items = Array.from({ length: 1200 }, () => buildUpsertItem(profileId));
  for (const offset of [0, 500, 1000]) await sendBatch(client, items.slice(offset, offset + 500));
  return items.map((item) => item.id);
}

export async function getChanges(client: Client, cursor: string | number = 0) {
  const response = await client.get('/changes').query({ cursor }).expect(200);
  return changePageSchema.parse(response.body);
}

/** Returns the account's rows in revision order, without tombstones. */
export async function getStoredRows(client: Client) {
  const { items } = await getChanges(client);
  return items.map((item) => item.row).filter((row) => row !== null);
}
