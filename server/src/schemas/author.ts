import { z } from 'zod';
import { idSchema } from './common.js';

export const photoPathSchema = z.string().meta({
  description: "`/photos/{id}`, relative to the API's base URL. Requires the bearer token.",
});

/** The name and photo are those of the author's current owner profile. */
export const authorFields = {
  authorAccountId: idSchema,
  authorName: z.string(),
  authorThumb: photoPathSchema.nullable(),
};
