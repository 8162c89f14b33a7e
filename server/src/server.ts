import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import type { AppContext } from './context.js';
import { createHttpServer } from './http/createHttpServer.js';
import { scheduleCredentialCleanup } from './jobs/credentialCleanup.js';
import { routes } from './routes/index.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

interface RunningServer {
  port: number;
  /** Stops listening and waits for the requests in progress. */
  stop(): Promise<void>;
}

export async function startServer(context: AppContext): Promise<RunningServer> {
  const server = createHttpServer(createApp(context, routes));
  await once(server.listen(context.config.PORT, context.config.HOST), 'listening');
  const cleanupTimer = scheduleCredentialCleanup(context.logger);

  async function stop(): Promise<void> {
    clearInterval(cleanupTimer);
    // close() alone would wait for keep-alive connections that become idle after the call.
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(shutdownTimer);
  }

  return { port: (server.address() as AddressInfo).port, stop };
}
