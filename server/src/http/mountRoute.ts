import { promisify } from 'node:util';
import express, { type Express, type Request, type Response } from 'express';
import type { AppContext } from '../context.js';
import { authenticateSession } from '../services/sessions.js';
import { getSuccessStatus, type Route, type RouteDeclaration } from './route.js';
import { parseInput } from './validation.js';

const DEFAULT_BODY_LIMIT = '32kb';

function callHandler<Context>(
  route: RouteDeclaration<Context>,
  context: Context,
  request: Request,
): Promise<unknown> {
  return route.handle(context, {
    params: parseInput(route.params, request.params, 'path'),
    query: parseInput(route.query, request.query, 'query'),
    body: parseInput(route.body, request.body, 'body'),
    // A getter, because Express evaluates the proxy chain on each read.
    get ipAddress(): string {
      return request.ip ?? '';
    },
  });
}

function sendResult(route: Route, response: Response, result: unknown): void {
  response.status(getSuccessStatus(route));
  if (route.cacheControl) response.setHeader('Cache-Control', route.cacheControl);

  if (route.binaryContentType) response.type(route.binaryContentType).send(result);
  else if (route.response) response.json(result);
  else response.end();
}

/** Serves `route` in this order: authentication, body parsing, validation, handler. */
export function mountRoute(app: Express, context: AppContext, route: Route): void {
  const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
  const readBody = promisify(express.json({ limit: route.bodyLimit ?? DEFAULT_BODY_LIMIT }));

  async function processRequest(request: Request, response: Response): Promise<unknown> {
    if (route.isPublic) {
      if (route.body) await readBody(request, response);
      return callHandler(route, context, request);
    }
    const session = await authenticateSession(context.database, request.headers.authorization);
    if (route.body) await readBody(request, response);
    return callHandler(route, { ...context, ...session }, request);
  }

  app[route.method](expressPath, async (request, response) => {
    response.locals.routePath = route.path;
    sendResult(route, response, await processRequest(request, response));
  });
}
