import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

/** Logs the method, route pattern, status and duration; never the URL, headers, body or IP address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method }),
      res: (response: Response<unknown, { routePath?: string }>) => ({
        route: response.locals.routePath,
        status: response.statusCode,
      }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
