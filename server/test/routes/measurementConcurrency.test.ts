import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { holdLocks } from '../support/database.js';
import { createMeasurement, getChanges, MEASUREMENT } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const { createMember, environment } = await startTestServer();
const { client, profile } = await createMember();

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

it('takes the next revision if another row changes while the PUT waits', async () => {
  const { latestRevision } = await getChanges(client);

  const response = await sendDuringWrite(
    'UPDATE profiles SET revision = (SELECT revision FROM accounts)',
    putMeasurement(randomUUID(), 0),
  );

  expect(response.body.revision).toBe(latestRevision + 2);
});
