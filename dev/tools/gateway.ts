import { once } from 'node:events';
import { createServer } from 'node:http';

import cors from 'cors';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { serveDemoPhoto } from '../demo/community/serveDemoPhoto';
import type { MailInbox } from './mailInbox';
import { LOOPBACK_HOST, startListening } from './ports';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

interface GatewayOptions {
  apiUrl: string;
  mailInbox: MailInbox;
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to loopback. */
  host?: string;
  /** A web export of the dev entry to serve at the root. */
  staticDirectory?: string;
  /** A running Metro server to proxy at the root, in place of `staticDirectory`. */
  metroUrl?: string;
}

export interface Gateway {
  url: string;
  stop(): Promise<void>;
}

/**
 * Serves the API at /api and the mail inbox at /inbox, with the CORS headers that only the
 * browser preview needs.
 */
export async function startGateway(options: GatewayOptions): Promise<Gateway> {
  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, maxAge: 600 }));
  app.use('/api', createProxyMiddleware({ target: options.apiUrl }));
  app.get('/inbox/latest-code', (request, response) => {
    const { email } = request.query;
    response.set('Cache-Control', 'no-store');
    response.json(options.mailInbox.findLatestCode(typeof email === 'string' ? email : undefined));
  });
  app.get('/demo/post-photos/:name', serveDemoPhoto);
  if (options.staticDirectory !== undefined) app.use(express.static(options.staticDirectory));
  if (options.metroUrl !== undefined) app.use(createProxyMiddleware({ target: options.metroUrl }));

  const server = createServer(app);
  const host = options.host ?? LOOPBACK_HOST;
  const port = await startListening(server, options.port, host);

  return {
    url: `http://${host}:${port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
