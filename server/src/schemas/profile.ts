import { z } from 'zod';
import {
  baseRevisionSchema,
  createTextSchema,
  idSchema,
  revisionSchema,
  timestampSchema,
} from './common.js';
import { createConflictSchema } from './error.js';

export const MAX_PHOTO_THUMB_LENGTH = 150 * 1024;

const profileFields = {
  name: createTextSchema(1, 20),
  sex: z.enum(['male', 'female']),
  birthDate: z.iso
    .date({ abort: true })
    .refine((date) => date >= '1900' && date < '2101', 'Must be in the years 1900 to 2100'),
  heightCm: z.number().min(100).max(220),
  activity: z.enum(['low', 'normal', 'athlete']),
  photoThumb: z.base64().min(1).max(MAX_PHOTO_THUMB_LENGTH).nullable().meta({
    description: 'Base64 JPEG, PNG or WebP. Stored and returned as a JPEG without metadata.',
  }),
};

export const profileInputSchema = z
  .object({
    ...profileFields,
    createdAt: timestampSchema.optional().meta({ description: 'Ignored in an update.' }),
    baseRevision: baseRevisionSchema,
  })
  .meta({ id: 'ProfileInput' });

export const profileSchema = z
  .object({
    id: idSchema,
    ...profileFields,
    isOwner: z.boolean().meta({ description: "True for the account's first profile only." }),
    createdAt: timestampSchema,
    revision: revisionSchema,
  })
  .meta({ id: 'Profile' });

export const profileConflictSchema = createConflictSchema('ProfileConflict', profileSchema);

export type ProfileInput = z.infer<typeof profileInputSchema>;
export type Profile = z.infer<typeof profileSchema>;
