import { ApiError, type ApiErrorCode } from '@/services/api/ApiError';
import { hasErrorCode } from '@/services/api/hasErrorCode';

const FAILURE_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  network_error: 'Can’t reach Kinscale. Check your connection and try again.',
  account_suspended:
    'Your account is suspended from posting and commenting. You can still read posts and use your scale.',
  owner_profile_required: 'Your profile hasn’t synced yet. Try again in a moment.',
  rate_limited: 'You’ve done that a lot in the last hour. Try again later.',
  invalid_image: 'One of the photos couldn’t be used. Remove it and try again.',
  not_found: 'This is no longer available.',
};

/** Resolves with null if `request` rejects with `not_found`. */
export async function catchNotFound<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** Returns the text that tells the user why a community request failed. */
export function getFailureMessage(error: Error): string {
  const message = error instanceof ApiError ? FAILURE_MESSAGES[error.code] : undefined;
  return message ?? 'Something went wrong. Please try again.';
}
