import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { mountRoute } from './http/mountRoute.js';
import type { Route } from './http/route.js';
import { handleError, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';

export function createApp(context: AppContext, routes: Route[]): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY);
  app.disable('etag');

  app.use(createRequestLogger(context.logger), helmet(), compression());
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  for (const route of routes) mountRoute(app, context, route);
  app.use(rejectUnknownRoute, handleError);
  return app;
}
