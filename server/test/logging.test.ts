import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { generateEmail, MEASUREMENT } from './support/fixtures.js';
import { createMeasurement, createProfile } from './support/healthData.js';
import { startTestServer } from './support/testServer.js';

const { anonymousClient, database, inbox, logLines, signIn } = await startTestServer();

/** Returns the log once it contains `text`. */
async function waitForLog(text: string) {
  await expect.poll(() => logLines.join('')).toContain(text);
  return logLines.join('');
}

beforeEach(() => {
  logLines.length = 0;
});

it('logs a sign-in and a weigh-in without token, code, address or weight', async () => {
  const { client, email, token } = await signIn();
  await createMeasurement(client, (await createProfile(client)).id);

  const log = await waitForLog('"route":"/measurements/{id}","status":200');

  for (const secret of [token, email, '127.0.0.1', String(MEASUREMENT.weightKg)]) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`\\b${inbox.getLatestCode(email)}\\b`));
});

it('logs the SQLSTATE of a failed query without its parameters', async () => {
  await database.query('ALTER TABLE measurements ADD CHECK (weight_kg <> 123.45)');
  const { client } = await signIn();
  const { id: profileId } = await createProfile(client);

  await client
    .put(`/measurements/${randomUUID()}`)
    .send({ ...MEASUREMENT, profileId, weightKg: 123.45 })
    .expect(500, { error: { code: 'internal_error', message: 'Internal server error' } });

  expect(await waitForLog('"code":"23514"')).not.toContain('123.45');
});

it('logs an SMTP rejection without the recipient', async () => {
  const email = generateEmail();
  inbox.rejectionsByRecipient.set(email, { responseCode: 550, message: `Rejected ${email}` });

  await anonymousClient.post('/auth/start').send({ email });

  expect(await waitForLog('"code":"EENVELOPE"')).not.toContain(email);
});

it('logs an unknown route without its URL', async () => {
  await anonymousClient.get('/secret-path?token=secret-query');

  expect(await waitForLog('"status":404')).not.toContain('secret');
});
