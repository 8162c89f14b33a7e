import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { GOAL } from '../support/fixtures.js';
import { createGoal, createProfile, getChanges, getStoredRows } from '../support/healthData.js';
import { startTestServer } from '../support/testServer.js';

const { signIn } = await startTestServer();
const { client } = await signIn();

it("deletes the profile's previous goal when a goal is created", async () => {
  const profile = await createProfile(client);
  const previousGoal = await createGoal(client, profile.id);

  const goal = await createGoal(client, profile.id);

  expect((await getChanges(client, profile.revision)).items).toMatchObject([
    { id: goal.id, row: goal },
    { id: previousGoal.id, row: null },
  ]);
});

it('keeps the goals of other profiles', async () => {
  const goal = await createGoal(client, (await createProfile(client)).id);

  await createGoal(client, (await createProfile(client)).id);

  expect(await getStoredRows(client)).toContainEqual(goal);
});

it('returns profile_not_found for an unknown profile', async () => {
  const { body } = await client
    .put(`/goals/${randomUUID()}`)
    .send({ ...GOAL, profileId: randomUUID() })
    .expect(404);

  expect(body.error.code).toBe('profile_not_found');
});
