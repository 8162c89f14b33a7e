import { pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  stackFrames?: string[];
  cause?: SerializedError;
}

/**
 * Keeps only an error's type, code and stack frames. Messages and other properties contain request
 * data: Sequelize errors hold SQL parameters, and SMTP errors hold the recipient.
 */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const cause = 'original' in error ? error.original : error.cause;
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm) ?? undefined,
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

/** Log an error as `logger.error({ err }, 'Constant message')`, which applies `serializeError`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
