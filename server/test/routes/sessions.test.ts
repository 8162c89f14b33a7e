import { afterEach, expect, it, vi } from 'vitest';
import { SessionModel } from '../../src/models/session.js';
import { deleteExpiredSessions } from '../../src/services/sessions.js';
import { dumpRows } from '../support/database.js';
import { startTestServer } from '../support/testServer.js';

const { anonymousClient, database, signIn } = await startTestServer();

function advanceDays(dayCount: number) {
  vi.setSystemTime(Date.now() + dayCount * 86_400_000);
}

afterEach(() => vi.useRealTimers());

it('rejects an unknown token', async () => {
  await anonymousClient.get('/account').auth('unknown', { type: 'bearer' }).expect(401);
});

it('does not store the token', async () => {
  const { token } = await signIn();

  expect((await dumpRows(database)).join()).not.toContain(token);
});

it('revokes only the token that signs out', async () => {
  const firstSession = await signIn();
  const secondSession = await signIn(firstSession.email);

  await firstSession.client.post('/auth/sign-out').expect(204);

  await firstSession.client.get('/account').expect(401);
  await secondSession.client.get('/account').expect(200);
});

it('expires a token after 180 days without use', async () => {
  const { client } = await signIn();
  advanceDays(180);

  await client.get('/account').expect(401);
});

it('renews a token when it is used', async () => {
  const { client } = await signIn();
  advanceDays(179);
  await client.get('/account').expect(200);
  advanceDays(179);

  await client.get('/account').expect(200);
});

it('deletes only expired sessions in the cleanup', async () => {
  const { account, email } = await signIn();
  advanceDays(180);
  const { client } = await signIn(email);

  await deleteExpiredSessions();

  expect(await SessionModel.count({ where: { accountId: account.id } })).toBe(1);
  await client.get('/account').expect(200);
});
