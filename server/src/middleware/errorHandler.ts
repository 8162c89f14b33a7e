import type { NextFunction, Request, Response } from 'express';
import { isDatabaseUnavailable } from '../database.js';
import { ApiError } from '../http/apiError.js';

function convertToApiError(error: unknown): ApiError<unknown> {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable. Retry later.', {
      cause: error,
    });
  }

  // Express and its body parser give their errors an HTTP status.
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  switch (status) {
    case 400:
      return new ApiError(
        'invalid_request',
        error instanceof URIError
          ? 'path: Invalid percent-encoding'
          : 'body: Must be a JSON object',
      );
    case 413:
      return new ApiError('payload_too_large', 'body: Exceeds the size limit of this route');
    case 415:
      return new ApiError(
        'unsupported_media_type',
        'body: Unsupported charset or Content-Encoding',
      );
    default:
      return new ApiError('internal_error', 'Internal server error', { cause: error });
  }
}

export function rejectUnknownRoute(): never {
  throw new ApiError('not_found', 'No route matches this method and path');
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  const apiError = convertToApiError(error);
  // The request logger logs `response.err`.
  if (apiError.status >= 500) response.err = apiError;
  if (response.headersSent) return next(apiError);

  const { retryAfterSeconds } = apiError.options;
  if (retryAfterSeconds !== undefined) response.setHeader('Retry-After', retryAfterSeconds);
  if (apiError.code === 'unauthorized') response.setHeader('WWW-Authenticate', 'Bearer');
  response.status(apiError.status).json(apiError.toBody());
}
