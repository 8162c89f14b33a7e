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

const API_PORT = Number(process.env.PORT ?? 3000);
const GATEWAY_PORT = Number(process.env.DEV_GATEWAY_PORT ?? 3001);
const APP_PORT = Number(process.env.DEV_APP_PORT ?? 8081);
/** This computer's LAN address, for a phone. Without it, every server listens on loopback. */
const LAN_HOST = process.env.DEV_HOST;

/** Resolves when Metro exits or this process is interrupted. */
async function runDevEntry(gatewayUrl: string): Promise<void> {
  const args = [
    'start',
    '--web',
    '--dev-client',
    '--scheme',
    'kinscale',
    '--port',
    String(APP_PORT),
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
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  for (const port of [API_PORT, GATEWAY_PORT, APP_PORT]) await findFreePort(port);

  const mailInbox = await startMailInbox(({ email, code }) =>
    console.log(`Sign-in code for ${email}: ${code}`),
  );
  const apiServer = await startApiServer({
    databaseUrl,
    smtpUrl: mailInbox.smtpUrl,
    port: API_PORT,
  });
  try {
    await loadSampleCatalogue(databaseUrl);
    const gateway = await startGateway({
      apiUrl: apiServer.url,
      mailInbox,
      port: GATEWAY_PORT,
      host: LAN_HOST,
    });
    console.log(`
  App         http://localhost:${APP_PORT}
  API         ${apiServer.url}
  Mail inbox  ${gateway.url}/inbox/latest-code
`);
    await runDevEntry(gateway.url);
  } finally {
    await apiServer.stop();
  }
}

runScript(startDevelopment);
