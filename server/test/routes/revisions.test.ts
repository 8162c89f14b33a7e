import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { countConcurrentStatuses } from '../support/concurrency.js';
import { GOAL, MEASUREMENT, PROFILE } from '../support/fixtures.js';
import { createProfile, getChanges, getStoredRows } from '../support/healthData.js';
import { startTestServer } from '../support/testServer.js';

const { signIn } = await startTestServer();

describe.each([
  { entity: 'profile', fields: PROFILE, edit: { heightCm: 180 } },
  { entity: 'measurement', fields: MEASUREMENT, edit: { note: `it's "$1" \\ :id 😀` } },
  { entity: 'goal', fields: GOAL, edit: { targetDate: '2026-12-31' } },
])('writes to a $entity', ({ entity, fields, edit }) => {
  async function setUpAccount(id = randomUUID()) {
    const { client } = await signIn();
    const owner = await createProfile(client);
    const path = `/${entity}s/${id}`;
    const putRow = (overrides = {}) =>
      client.put(path).send({ ...fields, profileId: owner.id, ...overrides });
    return { client, owner, id, putRow, deleteRow: () => client.delete(path) };
  }

  it('returns the row as it is stored', async () => {
    const { client, owner, id, putRow } = await setUpAccount();

    const { body } = await putRow({ baseRevision: 0 }).expect(200);

    expect(body).toMatchObject({ ...fields, id, revision: 2 });
    expect(await getStoredRows(client)).toEqual([owner, body]);
  });

  it.each([2, undefined])(
    'replaces the row at revision 2 if baseRevision is %s',
    async (baseRevision) => {
      const { client, owner, putRow } = await setUpAccount();
      const { body: original } = await putRow();

      await putRow({ ...edit, baseRevision }).expect(200);

      expect(await getStoredRows(client)).toEqual([owner, { ...original, ...edit, revision: 3 }]);
    },
  );

  it('returns 412 with the current row if baseRevision is stale', async () => {
    const { putRow } = await setUpAccount();
    const { body: current } = await putRow();

    const { body } = await putRow({ ...edit, baseRevision: 0 }).expect(412);

    expect(body).toEqual({
      error: expect.objectContaining({ code: 'revision_conflict' }),
      current,
    });
  });

  it('accepts one of several concurrent creations', async () => {
    const { putRow } = await setUpAccount();

    expect(await countConcurrentStatuses(5, () => putRow({ baseRevision: 0 }))).toEqual({
      200: 1,
      412: 4,
    });
  });

  it('leaves one tombstone after repeated deletions', async () => {
    const { client, owner, id, putRow, deleteRow } = await setUpAccount();
    await putRow();

    await deleteRow().expect(204);
    await deleteRow().expect(204);

    const { items } = await getChanges(client, owner.revision);
    expect(items).toEqual([{ entity, id, revision: 3, row: null }]);
  });

  it('returns 410 if the deletion arrived before the creation', async () => {
    const { putRow, deleteRow } = await setUpAccount();
    await deleteRow().expect(204);

    const { body } = await putRow().expect(410);

    expect(body.error.code).toBe('row_deleted');
  });

  it('keeps the rows of two accounts with the same id separate', async () => {
    const firstAccount = await setUpAccount();
    const secondAccount = await setUpAccount(firstAccount.id);
    const { body: original } = await firstAccount.putRow();

    await secondAccount.putRow({ ...edit, baseRevision: 0 }).expect(200);

    expect(await getStoredRows(firstAccount.client)).toEqual([firstAccount.owner, original]);
  });
});
