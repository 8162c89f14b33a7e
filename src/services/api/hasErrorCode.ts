import { ApiError, type ApiErrorCode } from './ApiError';

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
