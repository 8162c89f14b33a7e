import { describe, expect, it } from 'vitest';
import { countConcurrentStatuses } from './support/concurrency.js';
import { lockAccounts } from './support/database.js';
import { generateEmail, SCALE } from './support/fixtures.js';
import { createProfile, getStoredRows } from './support/healthData.js';
import { createTcpProxy } from './support/tcpProxy.js';
import { startTestServer } from './support/testServer.js';

const databaseProxy = createTcpProxy(5432);
const smtpProxy = createTcpProxy(25);
const { anonymousClient, environment, requestCode, signIn, verifyCode } = await startTestServer(
  async ({ DATABASE_URL, SMTP_URL }) => ({
    DATABASE_URL: await databaseProxy.start(DATABASE_URL),
    SMTP_URL: await smtpProxy.start(SMTP_URL),
  }),
);

function startSignIn(email = generateEmail()) {
  return anonymousClient.post('/auth/start').send({ email });
}

describe('a PostgreSQL outage', () => {
  it('makes the health check return database_unavailable', async () => {
    await databaseProxy.runDuringOutage(() =>
      anonymousClient.get('/health').expect(503, /database_unavailable/),
    );
  });

  it('makes sign-in return database_unavailable', async () => {
    await databaseProxy.runDuringOutage(() => startSignIn().expect(503, /database_unavailable/));
  });

  it('makes a write in progress return database_unavailable', async () => {
    const { client } = await signIn();
    const lock = await lockAccounts(environment.DATABASE_URL);
    const pendingResponse = Promise.resolve(client.put('/scale').send(SCALE));
    await lock.waitUntilContended();

    const response = await databaseProxy.runDuringOutage(() => pendingResponse);
    await lock.release();

    expect([response.status, response.body.error.code]).toEqual([503, 'database_unavailable']);
  });

  it('needs no server restart afterwards', async () => {
    const { client } = await signIn();
    await databaseProxy.runDuringOutage(() => client.get('/changes').expect(503));

    const profile = await createProfile(client);

    expect(await getStoredRows(client)).toEqual([profile]);
  });
});

describe('an SMTP outage', () => {
  it('makes sign-in return mail_unavailable', async () => {
    await smtpProxy.runDuringOutage(() => startSignIn().expect(503, /mail_unavailable/));
  });

  it('does not count towards the limit of codes', async () => {
    const email = generateEmail();
    await smtpProxy.runDuringOutage(() => countConcurrentStatuses(5, () => startSignIn(email)));

    await startSignIn(email).expect(204);
  });

  it('leaves the previous code valid', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await smtpProxy.runDuringOutage(() => startSignIn(email));

    await verifyCode(email, code).expect(200);
  });
});
