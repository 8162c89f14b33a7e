import { ERROR_STATUSES, type ErrorCode } from '../schemas/error.js';

interface ApiErrorOptions<Row> extends ErrorOptions {
  /** The stored row, for `revision_conflict`. */
  current?: Row;
  retryAfterSeconds?: number;
}

interface ErrorBody<Row> {
  error: { code: ErrorCode; message: string };
  current?: Row;
}

/** An error that is sent to the client. `code` determines the HTTP status. */
export class ApiError<Row = never> extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly options: ApiErrorOptions<Row> = {},
  ) {
    super(message, options);
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }

  toBody(): ErrorBody<Row> {
    return { error: { code: this.code, message: this.message }, current: this.options.current };
  }
}
