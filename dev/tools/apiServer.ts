import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { findFreePort, LOOPBACK_HOST } from './ports';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const STARTUP_TIMEOUT_MS = 90_000;
const HEALTH_POLL_INTERVAL_MS = 100;

interface ApiServerOptions {
  databaseUrl: string;
  smtpUrl: string;
  /** Defaults to a free port. */
  port?: number;
}

interface ApiServer {
  url: string;
  stop(): Promise<void>;
}

function spawnServerScript(
  scriptPath: string,
  env: NodeJS.ProcessEnv,
  args: string[] = [],
): ChildProcess {
  return spawn(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function runServerScript(
  scriptPath: string,
  env: NodeJS.ProcessEnv,
  args?: string[],
): Promise<void> {
  const child = spawnServerScript(scriptPath, env, args);
  await once(child, 'exit');
  if (child.exitCode !== 0)
    throw new Error(`server/${scriptPath} exited with code ${child.exitCode}.`);
}

export function runOperatorCommand(databaseUrl: string, args: string[]): Promise<void> {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return runServerScript('src/cli/operator.ts', env, args);
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function waitUntilHealthy(url: string, child: ChildProcess): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadlineMs) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  child.kill();
  throw new Error(`The API server did not start at ${url}.`);
}

/** Migrates the database at `databaseUrl`, then runs the server from source. */
export async function startApiServer(options: ApiServerOptions): Promise<ApiServer> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error('The server packages are missing: run "npm ci --prefix server".');
  }
  const port = await findFreePort(options.port);
  const env = {
    LOG_LEVEL: 'error',
    ...process.env,
    DATABASE_URL: options.databaseUrl,
    SMTP_URL: options.smtpUrl,
    MAIL_FROM: 'Kinscale <sign-in@kinscale.example>',
    AUTH_CODE_SECRET: 'development-only-secret-with-32-or-more-characters',
    // Every development and test client shares the loopback address.
    AUTH_IP_RATE_LIMIT: '100000',
    HOST: LOOPBACK_HOST,
    PORT: String(port),
  };

  await runServerScript('src/cli/migrate.ts', env);

  const child = spawnServerScript('src/main.ts', env);
  const url = `http://${LOOPBACK_HOST}:${port}`;
  await waitUntilHealthy(url, child);

  return {
    url,
    async stop() {
      if (!isRunning(child)) return;
      child.kill();
      await once(child, 'exit');
    },
  };
}
