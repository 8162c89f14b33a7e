import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import { loadConfig } from '../../src/config.js';
import { createContext } from '../../src/context.js';
import { createLogger } from '../../src/logger.js';
import { runMigrations } from '../../src/migrations/index.js';
import type { Session } from '../../src/schemas/auth.js';
import { startServer } from '../../src/server.js';
import { createTestDatabase } from './database.js';
import { generateEmail } from './fixtures.js';
import { createProfile } from './healthData.js';
import { startInbox } from './inbox.js';

export type Client = ReturnType<typeof supertest.agent>;

type Environment = NodeJS.ProcessEnv & { DATABASE_URL: string; SMTP_URL: string };

/**
 * Starts the server with its own database and SMTP server, until the test file ends. Call it once
 * per file: the model classes are bound to one database.
 */
export async function startTestServer(
  getOverrides?: (environment: Environment) => NodeJS.ProcessEnv | Promise<NodeJS.ProcessEnv>,
) {
  const testDatabase = await createTestDatabase();
  afterAll(testDatabase.drop);
  await runMigrations(testDatabase.url);
  const inbox = await startInbox();
  afterAll(inbox.stop);

  const environment = {
    DATABASE_URL: testDatabase.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'sign-in@kinscale.example',
    AUTH_CODE_SECRET: randomUUID(),
    AUTH_IP_RATE_LIMIT: '100000',
    EXPO_ACCESS_TOKEN: 'test-access-token',
    EXPO_BASE_URL: process.env.EXPO_BASE_URL,
    PORT: '0',
  };
  const logLines: string[] = [];
  const context = createContext(
    loadConfig({ ...environment, ...(await getOverrides?.(environment)) }),
    createLogger('debug', { write: (line) => logLines.push(line) }),
  );
  const server = await startServer(context);
  afterAll(async () => {
    await server.stop();
    await context.database.close();
  });

  const url = `http://127.0.0.1:${server.port}`;
  const anonymousClient = supertest.agent(url);

  async function requestCode(email: string) {
    await anonymousClient.post('/auth/start').send({ email }).expect(204);
    return inbox.getLatestCode(email);
  }

  function verifyCode(email: string, code: string) {
    return anonymousClient.post('/auth/verify').send({ email, code });
  }

  async function signIn(email = generateEmail()) {
    const response = await verifyCode(email, await requestCode(email)).expect(200);
    const { token, account } = response.body as Session;
    return { email, token, account, client: supertest.agent(url).auth(token, { type: 'bearer' }) };
  }

  /** Signs in to a new account and creates its owner profile. */
  async function createMember(profileOverrides = {}) {
    const user = await signIn();
    return { ...user, profile: await createProfile(user.client, profileOverrides) };
  }

  function createMembers(memberCount: number) {
    return Promise.all(Array.from({ length: memberCount }, () => createMember()));
  }

  return {
    context,
    database: context.database,
    environment,
    inbox,
    logLines,
    url,
    anonymousClient,
    requestCode,
    verifyCode,
    signIn,
    createMember,
    createMembers,
  };
}
