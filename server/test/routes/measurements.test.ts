import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { measurementPageSchema } from '../../src/schemas/measurement.js';
import { MEASUREMENT } from '../support/fixtures.js';
import { createMultiPageHistory, createMeasurement, createProfile } from '../support/healthData.js';
import { startTestServer } from '../support/testServer.js';

const TIMESTAMPS = [1, 2, 3, 4].map((day) => `2026-03-0${day}T00:00:00.000Z`);

const { database, signIn } = await startTestServer();
const { client } = await signIn();
const owner = await createProfile(client);

async function listMeasurements(query: object) {
  const response = await client.get('/measurements').query(query).expect(200);
  return measurementPageSchema.parse(response.body);
}

/** Returns the id of the profile. */
async function createProfileWithMeasurements(timestamps: string[]) {
  const { id } = await createProfile(client);
  for (const takenAt of timestamps) await createMeasurement(client, id, { takenAt });
  return id;
}

describe('PUT /measurements/{id}', () => {
  it('moves a measurement to another profile', async () => {
    const { id } = await createMeasurement(client, owner.id);
    const { id: profileId } = await createProfile(client);

    await client.put(`/measurements/${id}`).send({ ...MEASUREMENT, profileId });

    expect((await listMeasurements({ profileId })).items).toMatchObject([{ id }]);
  });

  it.each([
    ['1970-01-01T00:00:00Z', '1970-01-01T00:00:00.000Z'],
    ['2100-12-31T23:59:59+02:00', '2100-12-31T21:59:59.000Z'],
  ])('stores takenAt %s as %s', async (takenAt, expected) => {
    const { id: profileId } = await createProfile(client);

    await createMeasurement(client, profileId, { takenAt });

    expect((await listMeasurements({ profileId })).items).toMatchObject([{ takenAt: expected }]);
  });

  it('reads the session and writes the row in 2 queries', async () => {
    const querySpy = vi.spyOn(database, 'query');
    onTestFinished(() => querySpy.mockRestore());

    await createMeasurement(client, owner.id);

    expect(querySpy).toHaveBeenCalledTimes(2);
  });

  it('returns profile_not_found for a deleted profile', async () => {
    const { id: profileId } = await createProfile(client);
    await client.delete(`/profiles/${profileId}`);

    const { body } = await client
      .put(`/measurements/${randomUUID()}`)
      .send({ ...MEASUREMENT, profileId })
      .expect(404);

    expect(body.error.code).toBe('profile_not_found');
  });

  it('reports a stale baseRevision before a missing profile', async () => {
    const { id } = await createMeasurement(client, owner.id);

    await client
      .put(`/measurements/${id}`)
      .send({ ...MEASUREMENT, profileId: randomUUID(), baseRevision: 0 })
      .expect(412);
  });
});

describe('GET /measurements', () => {
  it('returns exactly the fields of the API', async () => {
    const { id: profileId } = await createProfile(client);
    const measurement = await createMeasurement(client, profileId);

    await client
      .get('/measurements')
      .query({ profileId })
      .expect(200, { items: [measurement], nextCursor: null });
  });

  it('lists the oldest measurement first', async () => {
    const profileId = await createProfileWithMeasurements(TIMESTAMPS.toReversed());

    const { items } = await listMeasurements({ profileId });

    expect(items.map((item) => item.takenAt)).toEqual(TIMESTAMPS);
  });

  it('returns the half-open range [from, to)', async () => {
    const profileId = await createProfileWithMeasurements(TIMESTAMPS);

    const { items } = await listMeasurements({ profileId, from: TIMESTAMPS[1], to: TIMESTAMPS[3] });

    expect(items.map((item) => item.takenAt)).toEqual([TIMESTAMPS[1], TIMESTAMPS[2]]);
  });

  it('paginates rows with equal takenAt without omitting or repeating one', async () => {
    const { id: profileId } = await createProfile(client);
    const expectedIds = await createMultiPageHistory(client, profileId);

    const firstPage = await listMeasurements({ profileId });
    const lastPage = await listMeasurements({ profileId, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items].map((item) => item.id)).toEqual(
      expectedIds.sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  it("returns 404 for another account's profile", async () => {
    const otherUser = await signIn();

    await otherUser.client.get('/measurements').query({ profileId: owner.id }).expect(404);
  });
});
