import { z } from 'zod';

/** The HTTP status of each error code. Clients depend on the codes: never rename one. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_image: 400,
  unauthorized: 401,
  forbidden: 403,
  account_suspended: 403,
  not_found: 404,
  profile_not_found: 404,
  profile_limit_reached: 409,
  owner_profile_required: 409,
  row_deleted: 410,
  revision_conflict: 412,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

const errorCodeSchema = z
  .enum(Object.keys(ERROR_STATUSES) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const errorDetailSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string().meta({ description: 'For developers. Names the field that is invalid.' }),
  })
  .meta({ id: 'ErrorDetail' });

export const errorResponseSchema = z
  .object({ error: errorDetailSchema })
  .meta({ id: 'ErrorResponse' });

/** The body of a 412 response: the error and the stored row. */
export function createConflictSchema(componentName: string, rowSchema: z.ZodType): z.ZodType {
  return z.object({ error: errorDetailSchema, current: rowSchema }).meta({ id: componentName });
}
