import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to `targetUrl`, so that a test can simulate an outage of the target. */
export function createTcpProxy(defaultTargetPort: number) {
  const sockets = new Set<Socket>();
  const server = createServer().unref();
  let port = 0;

  async function resume() {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = (server.address() as AddressInfo).port;
  }

  /** Returns `targetUrl` with the proxy's host and port. */
  async function start(targetUrl: string) {
    const target = new URL(targetUrl);
    server.on('connection', (socket) => {
      sockets.add(socket);
      const upstream = connect(Number(target.port || defaultTargetPort), target.hostname);
      pipeline(socket, upstream, socket, () => sockets.delete(socket));
    });
    await resume();
    return Object.assign(new URL(targetUrl), { host: `127.0.0.1:${port}` }).href;
  }

  /** Drops the open connections and refuses new ones while `callback` runs. */
  async function runDuringOutage<Result>(callback: () => PromiseLike<Result>) {
    server.close();
    for (const socket of sockets) socket.destroy();
    try {
      return await callback();
    } finally {
      await resume();
    }
  }

  return { start, runDuringOutage };
}
