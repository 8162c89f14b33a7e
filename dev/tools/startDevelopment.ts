import { once } from 'node:events';

import { DEV_SUPPORT_EMAIL } from '../supportEmail';
import { startApiServer } from './apiServer';
import { DEV_DIRECTORY, spawnExpo } from './expoCli';
import { startGateway } from './gateway';
import { loadSampleCatalogue } from './loadSampleCatalogue';
import { startMailInbox } from './mailInbox';
import { findFreePort } from './ports';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './postgres';
import { runScript } from './runScript';

/** This computer's LAN address, for a phone. Without it, every server listens on loopback. */
const LAN_HOST = process.env.DEV_HOST;

/** Returns the port in the environment variable `variableName`. Rejects if it is unavailable. */
async function resolvePort(variableName: string, defaultPort: number): Promise<number> {
  const port = process.env[variableName] ?? defaultPort;
  return findFreePort(Number(port)).catch((error: NodeJS.ErrnoException) => {
    const problem = error.code === 'EADDRINUSE' ? 'is in use' : `is unusable (${error.code})`;
    throw new Error(`Port ${port} ${problem}. Set ${variableName} to a free port.`);
  });
}

/** Resolves when Metro exits or this process is interrupted. */
async function runDevEntry(port: number, gatewayUrl: string): Promise<void> {
  const args = [
    'start',
    '--web',
    '--dev-client',
    '--scheme',
    'kinscale',
    '--port',
    String(port),
    LAN_HOST ? '--lan' : '--localhost',
  ];
  const metro = spawnExpo(DEV_DIRECTORY, args, {
    BROWSER: 'none',
    EXPO_PUBLIC_DEV_GATEWAY_URL: gatewayUrl,
    EXPO_PUBLIC_SUPPORT_EMAIL: DEV_SUPPORT_EMAIL,
    // Headless mode disables discovery on the local network.
    EXPO_UNSTABLE_HEADLESS: LAN_HOST ? '0' : '1',
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill());
  await once(metro, 'exit');
  if (metro.exitCode && !metro.killed) throw new Error(`Metro exited with code ${metro.exitCode}.`);
}

async function startDevelopment(): Promise<void> {
  const apiPort = await resolvePort('PORT', 3000);
  const gatewayPort = await resolvePort('DEV_GATEWAY_PORT', 3001);
  const appPort = await resolvePort('DEV_APP_PORT', 8081);
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const mailInbox = await startMailInbox(({ email, code }) =>
    console.log(`Sign-in code for ${email}: ${code}`),
  );
  const apiServer = await startApiServer({
    databaseUrl,
    smtpUrl: mailInbox.smtpUrl,
    port: apiPort,
  });
  try {
    await loadSampleCatalogue(databaseUrl);
    const gateway = await startGateway({
      apiUrl: apiServer.url,
      mailInbox,
      port: gatewayPort,
      host: LAN_HOST,
    });
    console.log(`
  App         http://localhost:${appPort}
  API         ${apiServer.url}
  Mail inbox  ${gateway.url}/inbox/latest-code
`);
    await runDevEntry(appPort, gateway.url);
  } finally {
    await apiServer.stop();
  }
}

runScript(startDevelopment);
