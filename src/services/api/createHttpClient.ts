import axios, {
  isAxiosError,
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type GenericAbortSignal,
  type InternalAxiosRequestConfig,
} from 'axios';

import { ApiError } from './ApiError';
import type { ApiSchemas } from './ApiSchemas';

const DEFAULT_TIMEOUT_MS = 10_000;

/** For bodies of several hundred kilobytes, which exceed the default on a slow connection. */
export const BULK_TIMEOUT_MS = 30_000;

/**
 * Rejects with `ApiError`. A request's `timeout` option is the deadline of the whole call, and its
 * `signal` option is overwritten.
 */
export type HttpClient = AxiosInstance;

type ErrorBody = Partial<ApiSchemas['ErrorResponse']> | null;

const deadlineTimers = new WeakMap<GenericAbortSignal, ReturnType<typeof setTimeout>>();

/** On iOS, `timeout` alone limits the idle time between packets, not the whole call. */
function startDeadline(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (!config.timeout) return config;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  deadlineTimers.set(controller.signal, setTimeout(abortRequest, config.timeout));
  config.signal = controller.signal;
  return config;
}

function clearDeadline(config: InternalAxiosRequestConfig | undefined): void {
  if (config?.signal) clearTimeout(deadlineTimers.get(config.signal));
}

function toApiError(error: AxiosError<ErrorBody>): ApiError {
  const { response } = error;
  const detail = response?.data?.error;
  return new ApiError({
    status: response?.status ?? null,
    code: response ? (detail?.code ?? 'unexpected_response') : 'network_error',
    message: detail?.message ?? error.message,
    body: response?.data,
  });
}

/** The API answers with JSON or status 204. A captive portal answers 200 with HTML. */
function assertApiResponse({ status, data, config }: AxiosResponse<unknown>): void {
  if (status === 204 || typeof data === 'object') return;
  const message = `The response to ${config.url} has status ${status} but no JSON body`;
  throw new ApiError({ status: null, code: 'unexpected_response', message });
}

export function createHttpClient(baseUrl: string): HttpClient {
  const client = axios.create({ baseURL: baseUrl, timeout: DEFAULT_TIMEOUT_MS });
  client.interceptors.request.use(startDeadline, null, { synchronous: true });
  client.interceptors.response.use(
    (response) => {
      clearDeadline(response.config);
      assertApiResponse(response);
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError<ErrorBody>(error)) throw error;
      clearDeadline(error.config);
      throw toApiError(error);
    },
  );
  return client;
}
