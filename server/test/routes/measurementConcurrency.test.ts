import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { AccountModel } from '../../src/models/account.js';
import type { Profile } from '../../src/schemas/profile.js';
import { holdLocks } from '../support/database.js';
import { MEASUREMENT } from '../support/fixtures.js';
import { createMeasurement, getChanges } from '../support/healthData.js';
import { startTestServer, type Client } from '../support/testServer.js';

const { createMember, environment } = await startTestServer();
let client: Client;
let profile: Profile;

function putMeasurement(id: string, baseRevision: number) {
  return client
    .put(`/measurements/${id}`)
    .send({ ...MEASUREMENT, profileId: profile.id, baseRevision });
}

/** Commits a write that runs `sql` while `request` waits for the account lock. */
async function sendDuringWrite<Response>(sql: string, request: PromiseLike<Response>) {
  const write = await holdLocks(
    environment.DATABASE_URL,
    `UPDATE accounts SET revision = revision + 1; ${sql}`,
  );
  const pendingResponse = Promise.resolve(request);
  await write.waitUntilContended();
  await write.commit();
  return pendingResponse;
}

// The SQL in these tests assumes that the database has one account.
beforeEach(async () => {
  await AccountModel.destroy({ where: {} });
  ({ client, profile } = await createMember());
});

it('returns 410 if the row is deleted while the PUT waits', async () => {
  const id = randomUUID();

  const response = await sendDuringWrite(
    `INSERT INTO tombstones SELECT id, '${id}', 'measurement', revision FROM accounts`,
    putMeasurement(id, 0),
  );

  expect(response.status).toBe(410);
});

it('returns 412 if the row changes while the PUT waits', async () => {
  const { id, revision } = await createMeasurement(client, profile.id);

  const response = await sendDuringWrite(
    `UPDATE measurements SET revision = (SELECT revision FROM accounts) WHERE id = '${id}'`,
    putMeasurement(id, revision),
  );

  expect(response.status).toBe(412);
});

it('returns 404 if the profile is deleted while the PUT waits', async () => {
  const response = await sendDuringWrite('DELETE FROM profiles', putMeasurement(randomUUID(), 0));

  expect(response.status).toBe(404);
});

it('returns 401 if the account is deleted while the PUT waits', async () => {
  const response = await sendDuringWrite('DELETE FROM accounts', putMeasurement(randomUUID(), 0));

  expect(response.status).toBe(401);
});

it('reserves the next revision if another row changes while the PUT waits', async () => {
  const { latestRevision } = await getChanges(client);

  const response = await sendDuringWrite(
    'UPDATE profiles SET revision = (SELECT revision FROM accounts)',
    putMeasurement(randomUUID(), 0),
  );

  expect(response.body.revision).toBe(latestRevision + 2);
});
