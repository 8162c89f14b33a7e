import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildUpsertItem } from '../support/fixtures.js';
import {
  createMeasurement,
  createProfile,
  getStoredRows,
  sendBatch,
} from '../support/healthData.js';
import { startTestServer } from '../support/testServer.js';

const { signIn } = await startTestServer();
const { client } = await signIn();
const { id: profileId } = await createProfile(client);

it('stores an upsert with the revision in its result', async () => {
  const item = buildUpsertItem(profileId);

  const [result] = await sendBatch(client, [item]);

  expect(await getStoredRows(client)).toContainEqual({
    ...item.measurement,
    id: item.id,
    revision: result?.revision,
  });
});

it('gives each item the result of the single route', async () => {
  const current = await createMeasurement(client, profileId);
  const deletedId = randomUUID();
  await client.delete(`/measurements/${deletedId}`);

  const results = await sendBatch(client, [
    null,
    buildUpsertItem(profileId, { weightKg: -1 }),
    buildUpsertItem(randomUUID()),
    buildUpsertItem(profileId, {}, deletedId),
    buildUpsertItem(profileId, { baseRevision: 0 }, current.id),
    { operation: 'delete', id: randomUUID() },
    buildUpsertItem(profileId),
  ]);

  expect(results).toMatchObject([
    { status: 400, error: { code: 'invalid_request' } },
    { status: 400, error: { message: expect.stringContaining('weightKg') } },
    { status: 404, error: { code: 'profile_not_found' } },
    { status: 410, error: { code: 'row_deleted' } },
    { status: 412, error: { code: 'revision_conflict' }, current },
    { status: 204 },
    { status: 200 },
  ]);
});

it('applies items with the same id in order, in either letter case', async () => {
  const id = randomUUID();

  const results = await sendBatch(client, [
    buildUpsertItem(profileId, { baseRevision: 0 }, id),
    buildUpsertItem(profileId, { baseRevision: 0 }, id.toUpperCase()),
    { operation: 'delete', id },
    buildUpsertItem(profileId, {}, id),
  ]);

  expect(results.map((result) => result.status)).toEqual([200, 412, 204, 410]);
});

it('accepts 500 items with notes of the maximum length', async () => {
  const items = Array.from({ length: 500 }, () =>
    buildUpsertItem(profileId, { note: '😀'.repeat(1000) }),
  );

  const results = await sendBatch(client, items);

  expect(results.filter((result) => result.status === 200)).toHaveLength(500);
});

it('rejects more than 500 items', async () => {
  const items = Array.from({ length: 501 }, () => buildUpsertItem(profileId));

  await client
    .post('/measurements/batch')
    .send({ items })
    .expect(400, /items: /);
});
