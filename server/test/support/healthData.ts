import { randomUUID } from 'node:crypto';
import { changePageSchema } from '../../src/schemas/change.js';
import { goalSchema } from '../../src/schemas/goal.js';
import { measurementSchema } from '../../src/schemas/measurement.js';
import { batchResponseSchema } from '../../src/schemas/measurementBatch.js';
import { profileSchema } from '../../src/schemas/profile.js';
import { buildUpsertItem, GOAL, MEASUREMENT, PROFILE } from './fixtures.js';
import type { Client } from './testServer.js';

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

export async function sendBatch(client: Client, items: unknown[]) {
  const response = await client.post('/measurements/batch').send({ items }).expect(200);
  return batchResponseSchema.parse(response.body).results;
}

/** Creates 1,200 measurements with the same `takenAt`, more than one page, and returns their ids. */
export async function createMultiPageHistory(client: Client, profileId: string) {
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
