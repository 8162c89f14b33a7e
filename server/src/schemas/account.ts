import { z } from 'zod';
import { idSchema, timestampSchema } from './common.js';

export const accountSchema = z
  .object({
    id: idSchema,
    authSubject: z.string().meta({ description: 'The email address, trimmed and lowercased.' }),
    createdAt: timestampSchema,
    pairedScaleId: z.string().nullable(),
  })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;
