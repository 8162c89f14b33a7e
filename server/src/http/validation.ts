import type { z } from 'zod';
import { ApiError } from './apiError.js';

const MAX_REPORTED_ISSUE_COUNT = 30;

/** Names each invalid field, or `inputName` if the input as a whole is invalid. */
export function createValidationError(error: z.ZodError, inputName: string): ApiError {
  const descriptions = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || inputName}: ${issue.message}`);
  return new ApiError('invalid_request', descriptions.join('; '));
}

export function parseInput(
  schema: z.ZodType | undefined,
  input: unknown,
  inputName: string,
): unknown {
  const result = schema?.safeParse(input);
  if (result?.error) throw createValidationError(result.error, inputName);
  return result?.data;
}
