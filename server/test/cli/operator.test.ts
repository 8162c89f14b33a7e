import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { setUpOperator } from '../support/operator.js';
import { startTestServer } from '../support/testServer.js';

const { database, environment } = await startTestServer();
const { runOperator } = await setUpOperator(database);

function spawnOperator(...commandLine: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/operator.ts', ...commandLine],
    {
      env: { DATABASE_URL: environment.DATABASE_URL },
    },
  );
}

it('needs only DATABASE_URL', async () => {
  expect((await spawnOperator('list-reports')).stdout).toBe('No reported posts.\n');
});

it('prints one line and exits with code 1 for an invalid id', async () => {
  await expect(spawnOperator('remove-post', '7')).rejects.toMatchObject({
    code: 1,
    stderr: 'POST_ID must be a UUID, received "7".\n',
  });
});

it.each(['unknown', 'remove-post', 'list-reports extra'])(
  'prints the usage for "%s"',
  async (commandLine) => {
    await expect(runOperator(...commandLine.split(' '))).rejects.toThrow(/^Usage: /);
  },
);

it.each(['save-photos', 'restore-post', 'remove-post', 'suspend-account', 'unsuspend-account'])(
  'fails %s for an unknown id',
  async (commandName) => {
    await expect(runOperator(commandName, randomUUID())).rejects.toThrow(/^No \w+ has the id/);
  },
);
