import { describe, expect, it } from 'vitest';
import { HEALTH_LINK, NOTIFICATION_PREFS, SCALE } from '../support/fixtures.js';
import { getChanges } from '../support/healthData.js';
import { startTestServer } from '../support/testServer.js';

const { signIn } = await startTestServer();

describe.each([
  { path: '/scale', entity: 'scale', fields: SCALE },
  { path: '/notification-prefs', entity: 'notificationPrefs', fields: NOTIFICATION_PREFS },
  { path: '/health-link', entity: 'healthLink', fields: HEALTH_LINK },
])('PUT $path', ({ path, entity, fields }) => {
  const row = { ...fields, revision: 1 };

  it("lists the row in the changes under the account's id", async () => {
    const { client, account } = await signIn();

    await client.put(path).send(fields).expect(200, row);

    expect((await getChanges(client)).items).toEqual([
      { entity, id: account.id, revision: 1, row },
    ]);
  });

  it('returns 412 with the current row if baseRevision is stale', async () => {
    const { client } = await signIn();
    await client.put(path).send(fields);

    const { body } = await client
      .put(path)
      .send({ ...fields, baseRevision: 0 })
      .expect(412);

    expect(body.current).toEqual(row);
  });
});

describe('pairing', () => {
  it('sets pairedScaleId to the latest scale', async () => {
    const { client } = await signIn();
    await client.put('/scale').send(SCALE);

    await client.put('/scale').send({ ...SCALE, id: 'replacement' });

    expect((await client.get('/account')).body.pairedScaleId).toBe('replacement');
  });

  it('leaves a tombstone after unpairing', async () => {
    const { client } = await signIn();
    await client.put('/scale').send(SCALE);

    await client.delete('/scale').expect(204);

    expect((await getChanges(client)).items).toMatchObject([{ entity: 'scale', row: null }]);
  });

  it('replaces the tombstone when the scale is paired again', async () => {
    const { client } = await signIn();
    await client.put('/scale').send(SCALE);
    await client.delete('/scale');

    await client
      .put('/scale')
      .send({ ...SCALE, baseRevision: 0 })
      .expect(200);

    expect((await getChanges(client)).items).toMatchObject([{ entity: 'scale', row: SCALE }]);
  });
});
