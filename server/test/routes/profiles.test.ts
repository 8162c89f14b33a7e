import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { countConcurrentStatuses } from '../support/concurrency.js';
import { PROFILE } from '../support/fixtures.js';
import {
  createGoal,
  createMeasurement,
  createProfile,
  getChanges,
  getStoredRows,
} from '../support/healthData.js';
import { startTestServer } from '../support/testServer.js';

const { signIn } = await startTestServer();

async function createAccountAtProfileLimit() {
  const { client } = await signIn();
  await Promise.all(Array.from({ length: 15 }, () => createProfile(client)));
  return { client, member: await createProfile(client) };
}

describe('PUT /profiles/{id}', () => {
  it('makes one of two concurrent first profiles the owner', async () => {
    const { client } = await signIn();

    const profiles = await Promise.all([
      createProfile(client, { isOwner: true }),
      createProfile(client, { isOwner: true }),
    ]);

    expect(profiles.filter((profile) => profile.isOwner)).toHaveLength(1);
  });

  it('keeps isOwner and createdAt in an update', async () => {
    const { client } = await signIn();
    const createdAt = '2020-01-01T00:00:00.000Z';
    const { id } = await createProfile(client, { createdAt });

    const { body } = await client
      .put(`/profiles/${id}`)
      .send({ ...PROFILE, isOwner: false, createdAt: '2021-01-01T00:00:00.000Z' });

    expect(body).toMatchObject({ isOwner: true, createdAt });
  });

  it('counts the length of name in code points', async () => {
    const { client } = await signIn();
    const name = '😀'.repeat(20);

    expect(await createProfile(client, { name })).toMatchObject({ name });
  });

  it('creates 16 of 20 concurrent profiles', async () => {
    const { client } = await signIn();

    const counts = await countConcurrentStatuses(20, () =>
      client.put(`/profiles/${randomUUID()}`).send(PROFILE),
    );

    expect(counts).toEqual({ 200: 16, 409: 4 });
    expect(await getStoredRows(client)).toHaveLength(16);
  });

  it('allows an update at the profile limit', async () => {
    const { client, member } = await createAccountAtProfileLimit();

    await client.put(`/profiles/${member.id}`).send(PROFILE).expect(200);
  });

  it('does not count deleted profiles towards the limit', async () => {
    const { client, member } = await createAccountAtProfileLimit();
    await client.delete(`/profiles/${member.id}`);

    await client.put(`/profiles/${randomUUID()}`).send(PROFILE).expect(200);
  });
});

describe('DELETE /profiles/{id}', () => {
  it("rejects the owner's profile", async () => {
    const { client } = await signIn();
    const owner = await createProfile(client);

    const { body } = await client.delete(`/profiles/${owner.id}`).expect(409);

    expect(body.error.code).toBe('owner_profile_required');
  });

  it('gives each row of that profile a tombstone with its own revision', async () => {
    const { client } = await signIn();
    await createMeasurement(client, (await createProfile(client)).id);
    const member = await createProfile(client);
    const measurement = await createMeasurement(client, member.id);
    const goal = await createGoal(client, member.id);

    await client.delete(`/profiles/${member.id}`).expect(204);

    expect((await getChanges(client, goal.revision)).items).toEqual([
      { entity: 'profile', id: member.id, revision: 6, row: null },
      { entity: 'measurement', id: measurement.id, revision: 7, row: null },
      { entity: 'goal', id: goal.id, revision: 8, row: null },
    ]);
  });
});
