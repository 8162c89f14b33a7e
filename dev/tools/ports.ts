import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the port that `server` listens on. Port 0 selects a free one. */
export async function startListening(
  server: Server,
  port = 0,
  host = LOOPBACK_HOST,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Returns `port`, or any free port for 0. Rejects with EADDRINUSE when `port` is taken. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer();
  const freePort = await startListening(server, port);
  await once(server.close(), 'close');
  return freePort;
}
