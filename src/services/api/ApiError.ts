import type { ApiSchemas } from './ApiSchemas';

export type ApiErrorCode =
  | ApiSchemas['ErrorCode']
  /** No response: offline, timed out or cancelled. */
  | 'network_error'
  /** A response that is not the API's, as a proxy or a captive portal sends. */
  | 'unexpected_response'
  /** The response belongs to a session that has ended. */
  | 'session_ended';

interface ApiErrorDetails {
  status: number | null;
  code: ApiErrorCode;
  message: string;
  body?: unknown;
}

export class ApiError extends Error {
  /** The HTTP status, or null if no usable response arrived. */
  readonly status: number | null;
  readonly code: ApiErrorCode;
  readonly body: unknown;

  constructor({ status, code, message, body }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.body = body;
  }

  /** True if the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status >= 500 || this.status === 408 || this.status === 429;
  }
}
