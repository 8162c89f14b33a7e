import { DEV_SUPPORT_EMAIL } from '../../dev/supportEmail';
import { exportDevEntry } from '../../dev/tools/expoCli';
import { startGateway } from '../../dev/tools/gateway';
import { loadSampleCatalogue } from '../../dev/tools/loadSampleCatalogue';
import { startTestBackend } from '../../dev/tools/testBackend';

/** E2E_METRO_URL names a running Metro server to use in place of a new web export. */
export default async function startTestEnvironment() {
  process.env.EXPO_PUBLIC_SUPPORT_EMAIL = DEV_SUPPORT_EMAIL;
  const metroUrl = process.env.E2E_METRO_URL;
  const staticDirectory = metroUrl ? undefined : await exportDevEntry();
  const { apiUrl, databaseUrl, mailInbox, stop: stopBackend } = await startTestBackend();
  await loadSampleCatalogue(databaseUrl).catch(async (error) => {
    await stopBackend();
    throw error;
  });
  const gateway = await startGateway({ apiUrl, mailInbox, staticDirectory, metroUrl });

  process.env.E2E_GATEWAY_URL = gateway.url;
  process.env.E2E_DATABASE_URL = databaseUrl;

  return async () => {
    await gateway.stop();
    await stopBackend();
  };
}
