import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { lockAccounts } from './support/database.js';
import { pauseNextExpoRequest } from './support/fakeExpo.js';
import { SCALE } from './support/fixtures.js';
import { createReachedGoal, listJobNames, registerPushToken } from './support/push.js';
import { startTestServer } from './support/testServer.js';

const { context, createMember, environment, signIn } = await startTestServer();

async function spawnServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], { env: environment });
  onTestFinished(() => void child.kill('SIGKILL'));
  const logReader = createInterface(child.stdout);
  const [firstLine] = await once(logReader, 'line');
  return { child, logReader, url: `http://127.0.0.1:${JSON.parse(firstLine).port}` };
}

it('completes a request in progress after SIGTERM, then exits with code 0', async () => {
  const { token } = await signIn();
  const { child, logReader, url } = await spawnServer();
  const exit = once(child, 'exit');
  const lock = await lockAccounts(environment.DATABASE_URL);
  const pendingResponse = Promise.resolve(
    supertest(url).put('/scale').auth(token, { type: 'bearer' }).send(SCALE),
  );
  await lock.waitUntilContended();

  child.kill('SIGTERM');
  await once(logReader, 'line');
  await lock.release();

  expect((await pendingResponse).status).toBe(200);
  expect(await exit).toEqual([0, null]);
});

it('completes a push job in progress after SIGTERM, then exits with code 0', async () => {
  const member = await createMember();
  await registerPushToken(member.client);
  const { child, logReader } = await spawnServer();
  const exit = once(child, 'exit');
  const pausedRequest = pauseNextExpoRequest();
  await createReachedGoal(member);
  const resumeRequest = await pausedRequest;

  child.kill('SIGTERM');
  await once(logReader, 'line');
  resumeRequest();

  expect(await exit).toEqual([0, null]);
  expect(await listJobNames(context)).toEqual(['check_push_receipt']);
});
