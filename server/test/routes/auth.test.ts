import { afterEach, describe, expect, it, vi } from 'vitest';
import { countConcurrentStatuses } from '../support/concurrency.js';
import { dumpRows } from '../support/database.js';
import { generateEmail } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const { anonymousClient, database, inbox, requestCode, signIn, verifyCode } =
  await startTestServer();

function getIncorrectCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

afterEach(() => vi.useRealTimers());

describe('POST /auth/start', () => {
  it('trims and lowercases the address', async () => {
    await anonymousClient.post('/auth/start').send({ email: ' Priya@Example.COM ' }).expect(204);

    const response = await verifyCode(
      'PRIYA@example.com',
      inbox.getLatestCode('priya@example.com'),
    );

    expect(response.body.account.authSubject).toBe('priya@example.com');
  });

  it('responds identically whether or not the account exists', async () => {
    const { email } = await signIn();

    const knownEmailResponse = await anonymousClient.post('/auth/start').send({ email });
    const unknownEmailResponse = await anonymousClient
      .post('/auth/start')
      .send({ email: generateEmail() });

    expect([knownEmailResponse.status, knownEmailResponse.text]).toEqual([
      unknownEmailResponse.status,
      unknownEmailResponse.text,
    ]);
  });

  it('sends an address 5 codes an hour, also under concurrent requests', async () => {
    const email = generateEmail();

    const counts = await countConcurrentStatuses(8, () =>
      anonymousClient.post('/auth/start').send({ email }),
    );

    expect(counts).toEqual({ 204: 5, 429: 3 });
  });

  it.each([
    [550, '5.1.1 User unknown'],
    [553, 'Mailbox name not allowed'],
  ])('returns 400 naming email if SMTP replies %i %s', async (responseCode, message) => {
    const email = generateEmail();
    inbox.rejectionsByRecipient.set(email, { responseCode, message });

    await anonymousClient
      .post('/auth/start')
      .send({ email })
      .expect(400, /"email: /);
  });

  it('returns 400 naming email for an address that SMTP cannot express', async () => {
    await anonymousClient
      .post('/auth/start')
      .send({ email: '.@example.com' })
      .expect(400, /"email: /);
  });

  it.each([
    [450, '4.2.0 Try again later'],
    [530, 'Authentication required'],
    [550, '5.7.1 Relaying denied'],
  ])('returns mail_unavailable if SMTP replies %i %s', async (responseCode, message) => {
    const email = generateEmail();
    inbox.rejectionsByRecipient.set(email, { responseCode, message });

    await anonymousClient
      .post('/auth/start')
      .send({ email })
      .expect(503, /mail_unavailable/);
  });

  it('stores neither the code nor the address', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    expect((await dumpRows(database)).join()).not.toMatch(new RegExp(`"${code}"|${email}`));
  });
});

describe('POST /auth/verify', () => {
  it('returns the same account at each sign-in', async () => {
    const firstSession = await signIn("o'neil+$1@example.com");
    const secondSession = await signIn(firstSession.email);

    expect(secondSession.account).toEqual(firstSession.account);
  });

  it('rejects an incorrect code with invalid_code', async () => {
    const email = generateEmail();

    const response = await verifyCode(email, getIncorrectCode(await requestCode(email)));

    expect([response.status, response.body.error.code]).toEqual([400, 'invalid_code']);
  });

  it('rejects the code of another address', async () => {
    const code = await requestCode(generateEmail());

    await verifyCode(generateEmail(), code).expect(400);
  });

  it('accepts a code once, also under concurrent requests', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    expect(await countConcurrentStatuses(4, () => verifyCode(email, code))).toEqual({
      200: 1,
      400: 3,
    });
  });

  it.each([
    [200, 9],
    [400, 10],
  ])('returns %i for a code that is %i minutes old', async (expectedStatus, ageMinutes) => {
    const email = generateEmail();
    const code = await requestCode(email);
    vi.setSystemTime(Date.now() + ageMinutes * 60_000);

    await verifyCode(email, code).expect(expectedStatus);
  });

  it.each([
    [200, 4],
    [400, 5],
  ])(
    'returns %i for the correct code after %i failed attempts',
    async (expectedStatus, attemptCount) => {
      const email = generateEmail();
      const code = await requestCode(email);
      await countConcurrentStatuses(attemptCount, () => verifyCode(email, getIncorrectCode(code)));

      await verifyCode(email, code).expect(expectedStatus);
    },
  );

  it('allows an address 20 failed attempts a day', async () => {
    const email = generateEmail();

    expect(await countConcurrentStatuses(22, () => verifyCode(email, '000000'))).toEqual({
      400: 20,
      429: 2,
    });
  });

  it('does not count a successful attempt as failed', async () => {
    const { email } = await signIn();

    const counts = await countConcurrentStatuses(20, () => verifyCode(email, '000000'));

    expect(counts).toEqual({ 400: 20 });
  });
});
